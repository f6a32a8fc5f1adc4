package servertest

import (
	"fmt"
	"net/http"

	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
)

// NewReceipt returns the fake store's receipt for a subscription whose id is the user's id.
// The receipt for api.PlanFree is a lapsed subscription.
func (u *User) NewReceipt(plan api.Plan) string {
	return fmt.Sprintf("dev-receipt:%s:%s", u.ID, plan)
}

func (u *User) TrySubmitReceipt(receipt string) *Response {
	return u.Read(u.API.SubmitReceipt(u.T.Context(), api.ReceiptRequest{Receipt: receipt}))
}

func (u *User) UpgradePlan() api.PlanStatus {
	return Decode[api.PlanStatus](u.TrySubmitReceipt(u.NewReceipt(api.PlanPro)))
}

func (u *User) DowngradePlan() api.PlanStatus {
	return Decode[api.PlanStatus](u.TrySubmitReceipt(u.NewReceipt(api.PlanFree)))
}

func (u *User) GetPlan() api.PlanStatus {
	return Decode[api.PlanStatus](u.Read(u.API.GetPlan(u.T.Context())))
}

// RequirePlanLimit requires a 402 error that names limitName.
func (r *Response) RequirePlanLimit(limitName api.LimitName) {
	r.t.Helper()
	require.Equal(r.t, &limitName, r.RequireError(http.StatusPaymentRequired, api.ErrorCodePlanLimit).LimitName)
}

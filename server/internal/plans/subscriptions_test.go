package plans_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
	"understudy/server/internal/plans"
	"understudy/server/internal/server"
)

// failingVerifier answers successCount calls and fails every later one.
type failingVerifier struct {
	plans.ReceiptVerifier

	successCount int64
	callCount    atomic.Int64
}

func (v *failingVerifier) VerifyReceipt(ctx context.Context, receipt string) (plans.Subscription, error) {
	if v.callCount.Add(1) > v.successCount {
		return plans.Subscription{}, context.DeadlineExceeded
	}
	return v.ReceiptVerifier.VerifyReceipt(ctx, receipt)
}

func withStoreOutageAfter(successCount int64) servertest.Option {
	return servertest.WithDependencies(func(dependencies *server.Dependencies) {
		dependencies.ReceiptVerifier = &failingVerifier{
			ReceiptVerifier: dependencies.ReceiptVerifier,
			successCount:    successCount,
		}
	})
}

func TestValidReceiptUpgradesAccount(t *testing.T) {
	user := servertest.New(t).SignUp()

	status := user.UpgradePlan()

	require.Equal(t, api.PlanPro, status.Plan)
	require.Equal(t, api.PlanPro, user.GetMe().Plan)
}

func TestRestoringOwnReceiptKeepsPlan(t *testing.T) {
	user := servertest.New(t).SignUp()
	status := user.UpgradePlan()

	require.Equal(t, status, user.UpgradePlan())
}

func TestInvalidReceiptIsRefused(t *testing.T) {
	response := servertest.New(t).SignUp().TrySubmitReceipt("pro")
	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeReceiptInvalid)
}

func TestReceiptOfAnotherAccountIsRefused(t *testing.T) {
	testServer := servertest.New(t)
	owner := testServer.SignUp()
	owner.UpgradePlan()

	response := testServer.SignUp().TrySubmitReceipt(owner.NewReceipt(api.PlanPro))
	response.RequireError(http.StatusConflict, api.ErrorCodeReceiptInUse)
}

func TestConcurrentAccountsCannotShareReceipt(t *testing.T) {
	testServer := servertest.New(t)
	users := []*servertest.User{testServer.SignUp(), testServer.SignUp(), testServer.SignUp()}
	receipt := users[0].NewReceipt(api.PlanPro)

	countByStatus := servertest.RunConcurrently(len(users), func(index int) *servertest.Response {
		return users[index].TrySubmitReceipt(receipt)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, countByStatus)
}

func TestReceiptOfDeletedAccountCanBeRestored(t *testing.T) {
	testServer := servertest.New(t)
	owner := testServer.SignUp()
	owner.UpgradePlan()

	owner.DeleteAccount()

	testServer.SignUp().TrySubmitReceipt(owner.NewReceipt(api.PlanPro)).RequireSuccess()
}

func TestSubmitReceiptIsUnavailableWithoutProvider(t *testing.T) {
	user := servertest.New(t, servertest.WithoutProviders()).SignUp()

	response := user.TrySubmitReceipt(user.NewReceipt(api.PlanPro))
	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestSubmitReceiptIsUnavailableDuringStoreOutage(t *testing.T) {
	user := servertest.New(t, withStoreOutageAfter(0)).SignUp()

	response := user.TrySubmitReceipt(user.NewReceipt(api.PlanPro))
	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestSubscriptionRenewsAtExpiry(t *testing.T) {
	testServer := servertest.New(t)
	user := testServer.SignUp()
	expiresAt := *user.UpgradePlan().ExpiresAt

	testServer.AdvanceClockTo(expiresAt)

	require.Greater(t, *testServer.LogIn(user.Email).GetPlan().ExpiresAt, expiresAt)
}

func TestCancelledSubscriptionLapsesAtExpiry(t *testing.T) {
	testServer := servertest.New(t)
	user := testServer.SignUp()
	expiresAt := *user.UpgradePlan().ExpiresAt
	testServer.Receipts.CancelSubscription(user.ID.String())

	testServer.AdvanceClockTo(expiresAt)

	require.Equal(t, api.PlanFree, testServer.LogIn(user.Email).GetMe().Plan)
}

func TestSubscriptionSurvivesStoreOutageAtExpiry(t *testing.T) {
	testServer := servertest.New(t, withStoreOutageAfter(1))
	user := testServer.SignUp()
	testServer.Clock.Advance(user.UpgradePlan().ExpiresAt.Sub(servertest.StartTime))

	require.ErrorIs(t, testServer.RunSweeps(t.Context()), context.DeadlineExceeded)

	require.Equal(t, api.PlanPro, testServer.LogIn(user.Email).GetMe().Plan)
}

func TestSubscriptionLapsesAfter24HoursOfStoreOutage(t *testing.T) {
	testServer := servertest.New(t, withStoreOutageAfter(1))
	user := testServer.SignUp()

	testServer.AdvanceClockTo(user.UpgradePlan().ExpiresAt.Add(24 * time.Hour))

	require.Equal(t, api.PlanFree, testServer.LogIn(user.Email).GetMe().Plan)
}

func TestLapsedReceiptDoesNotEndAnotherSubscription(t *testing.T) {
	testServer := servertest.New(t)
	user := testServer.SignUp()
	user.TrySubmitReceipt(testServer.SignUp().NewReceipt(api.PlanPro)).RequireSuccess()

	user.DowngradePlan()

	require.Equal(t, api.PlanPro, user.GetMe().Plan)
}

func TestDowngradeEndsStandby(t *testing.T) {
	user := servertest.New(t).SignUp()
	user.StartStandby()

	user.DowngradePlan()
	user.UpgradePlan()

	require.False(t, user.GetMe().OnStandby)
}

func TestDowngradeKeepsExistingItems(t *testing.T) {
	user := servertest.New(t).SignUp()
	user.UpgradePlan()
	user.CreateVenue()
	user.CreateVenue()

	user.DowngradePlan()

	require.Len(t, user.ListVenues(), 2)
}

func TestDowngradeRefusesNewItems(t *testing.T) {
	user := servertest.New(t).SignUp()
	user.UpgradePlan()
	user.CreateVenue()

	user.DowngradePlan()

	user.TryPostVenue(servertest.NewVenueRequest()).RequirePlanLimit(api.LimitNameSavedVenues)
}

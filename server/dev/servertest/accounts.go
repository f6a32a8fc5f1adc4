package servertest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/accounts"
	"understudy/server/internal/api"
	"understudy/server/internal/postgres"
)

func (u *User) TryBlockUser(userID uuid.UUID) *Response {
	return u.Read(u.API.BlockUser(u.T.Context(), api.BlockRequest{UserID: userID}))
}

func (u *User) BlockUser(userID uuid.UUID) {
	u.TryBlockUser(userID).RequireSuccess()
}

func (u *User) UnblockUser(userID uuid.UUID) {
	u.Read(u.API.UnblockUser(u.T.Context(), userID)).RequireSuccess()
}

func (u *User) TryDeleteAccount() *Response {
	return u.Read(u.API.DeleteAccount(u.T.Context()))
}

func (u *User) DeleteAccount() {
	u.TryDeleteAccount().RequireSuccess()
}

// SuspendUser does what the operator's suspend-user command does.
func (s *Server) SuspendUser(userID uuid.UUID) {
	ctx := s.T.Context()
	require.NoError(
		s.T,
		s.Database.RunTx(ctx, func(tx *postgres.Tx) error { return accounts.SuspendUser(ctx, tx, userID) }),
	)
}

// ReinstateUser ends the suspension of userID, as the operator's tool does.
func (s *Server) ReinstateUser(userID uuid.UUID) {
	ctx := s.T.Context()
	require.NoError(
		s.T,
		s.Database.RunTx(ctx, func(tx *postgres.Tx) error { return accounts.ReinstateUser(ctx, tx, userID) }),
	)
}

// NewReportRequest returns a valid report of the profile of userID.
func NewReportRequest(userID uuid.UUID) api.ReportRequest {
	return api.ReportRequest{ID: uuid.New(), UserID: userID, Reason: api.ReportReasonSpam}
}

func (u *User) TryCreateReport(request api.ReportRequest) *Response {
	return u.Read(u.API.CreateReport(u.T.Context(), request))
}

// ReportUser returns the id of a new report of userID.
func (u *User) ReportUser(userID uuid.UUID, edits ...func(*api.ReportRequest)) uuid.UUID {
	request := NewReportRequest(userID)
	for _, editRequest := range edits {
		editRequest(&request)
	}
	u.TryCreateReport(request).RequireSuccess()
	return request.ID
}

func (u *User) GetDeletionPreview() api.DeletionPreview {
	return Decode[api.DeletionPreview](u.Read(u.API.GetDeletionPreview(u.T.Context())))
}

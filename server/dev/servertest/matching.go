package servertest

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/internal/api"
)

func (u *User) TryStartStandby(durationHours int32) *Response {
	return u.Read(u.API.StartStandby(u.T.Context(), api.StandbyRequest{DurationHours: durationHours}))
}

// StartStandby upgrades the user's plan and starts 24 hours of standby.
func (u *User) StartStandby() api.User {
	u.UpgradePlan()
	return Decode[api.User](u.TryStartStandby(24))
}

func (u *User) StopStandby() api.User {
	return Decode[api.User](u.Read(u.API.StopStandby(u.T.Context())))
}

func (u *User) TryAddFavorite(performerID uuid.UUID) *Response {
	return u.Read(u.API.AddFavorite(u.T.Context(), performerID))
}

func (u *User) AddFavorite(performerID uuid.UUID) {
	u.TryAddFavorite(performerID).RequireSuccess()
}

func (u *User) RemoveFavorite(performerID uuid.UUID) {
	u.Read(u.API.RemoveFavorite(u.T.Context(), performerID)).RequireSuccess()
}

func (u *User) ListFavorites() []api.UserSummary {
	return Decode[api.UserSummaryPage](u.Read(u.API.ListFavorites(u.T.Context(), nil))).Items
}

func (u *User) TryAddUnavailableDate(date types.Date) *Response {
	return u.Read(u.API.AddUnavailableDate(u.T.Context(), date))
}

func (u *User) AddUnavailableDate(date types.Date) {
	u.TryAddUnavailableDate(date).RequireSuccess()
}

func (u *User) RemoveUnavailableDate(date types.Date) {
	u.Read(u.API.RemoveUnavailableDate(u.T.Context(), date)).RequireSuccess()
}

func (u *User) ListUnavailableDates() []types.Date {
	return Decode[api.DateList](u.Read(u.API.ListUnavailableDates(u.T.Context()))).Items
}

func (u *User) TryListCandidates(jobID uuid.UUID) *Response {
	return u.Read(u.API.ListCandidates(u.T.Context(), jobID, nil))
}

func (u *User) ListCandidates(jobID uuid.UUID) []api.Candidate {
	return Decode[api.CandidatePage](u.TryListCandidates(jobID)).Items
}

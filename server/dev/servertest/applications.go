package servertest

import (
	"github.com/google/uuid"

	"understudy/server/internal/api"
)

func (u *User) TryApply(jobID uuid.UUID) *Response {
	return u.Read(u.API.CreateApplication(u.T.Context(), jobID, api.ApplicationRequest{ID: uuid.New()}))
}

func (u *User) Apply(jobID uuid.UUID) api.Application {
	return Decode[api.Application](u.TryApply(jobID))
}

func (u *User) TryCreateApplication(jobID uuid.UUID, request api.ApplicationRequest) *Response {
	return u.Read(u.API.CreateApplication(u.T.Context(), jobID, request))
}

func (u *User) CreateApplication(jobID uuid.UUID, request api.ApplicationRequest) api.Application {
	return Decode[api.Application](u.TryCreateApplication(jobID, request))
}

func (u *User) TryWithdrawApplication(applicationID uuid.UUID) *Response {
	return u.Read(u.API.WithdrawApplication(u.T.Context(), applicationID))
}

func (u *User) WithdrawApplication(applicationID uuid.UUID) api.Application {
	return Decode[api.Application](u.TryWithdrawApplication(applicationID))
}

func (u *User) TryDeclineApplication(applicationID uuid.UUID) *Response {
	return u.Read(u.API.DeclineApplication(u.T.Context(), applicationID))
}

func (u *User) DeclineApplication(applicationID uuid.UUID) api.Application {
	return Decode[api.Application](u.TryDeclineApplication(applicationID))
}

func (u *User) TryDeclineCandidate(jobID, performerID uuid.UUID) *Response {
	return u.Read(u.API.DeclineCandidate(u.T.Context(), jobID, performerID))
}

func (u *User) TryListApplications(jobID uuid.UUID) *Response {
	return u.Read(u.API.ListApplications(u.T.Context(), jobID, nil))
}

func (u *User) ListApplications(jobID uuid.UUID) []api.Application {
	return Decode[api.ApplicationPage](u.TryListApplications(jobID)).Items
}

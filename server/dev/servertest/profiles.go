package servertest

import (
	"github.com/google/uuid"

	"understudy/server/internal/api"
)

func (u *User) TryGetMe() *Response {
	return u.Read(u.API.GetCurrentUser(u.T.Context()))
}

func (u *User) GetMe() api.User {
	return Decode[api.User](u.TryGetMe())
}

func (u *User) TryUpdateMe(request api.UpdateUserRequest) *Response {
	return u.Read(u.API.UpdateCurrentUser(u.T.Context(), request))
}

func (u *User) UpdateMe(request api.UpdateUserRequest) api.User {
	return Decode[api.User](u.TryUpdateMe(request))
}

func (u *User) TryGetProfile(userID uuid.UUID) *Response {
	return u.Read(u.API.GetProfile(u.T.Context(), userID))
}

func (u *User) GetProfile(userID uuid.UUID) api.Profile {
	return Decode[api.Profile](u.TryGetProfile(userID))
}

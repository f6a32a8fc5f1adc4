package servertest

import (
	"github.com/google/uuid"

	"understudy/server/internal/api"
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

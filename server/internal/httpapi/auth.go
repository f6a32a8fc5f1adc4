package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.Accounts.SignUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(session), err
}

func (h *handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := h.Auth.LogIn(ctx, *request.Body)
	return api.LogIn200JSONResponse(session), err
}

func (h *handler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.Auth.LogOut(ctx, getSession(ctx).ID)
}

func (h *handler) RequestPhoneCode(
	ctx context.Context,
	request api.RequestPhoneCodeRequestObject,
) (api.RequestPhoneCodeResponseObject, error) {
	delivery, err := h.Auth.RequestPhoneCode(ctx, *request.Body)
	return api.RequestPhoneCode200JSONResponse(delivery), err
}

func (h *handler) VerifyPhoneCode(
	ctx context.Context,
	request api.VerifyPhoneCodeRequestObject,
) (api.VerifyPhoneCodeResponseObject, error) {
	verification, err := h.Auth.VerifyPhoneCode(ctx, *request.Body)
	return api.VerifyPhoneCode200JSONResponse(verification), err
}

func (h *handler) RequestPasswordReset(
	ctx context.Context,
	request api.RequestPasswordResetRequestObject,
) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(ctx, *request.Body)
}

func (h *handler) ResetPassword(
	ctx context.Context,
	request api.ResetPasswordRequestObject,
) (api.ResetPasswordResponseObject, error) {
	session, err := h.Auth.ResetPassword(ctx, *request.Body)
	return api.ResetPassword200JSONResponse(session), err
}

func (h *handler) ChangePassword(
	ctx context.Context,
	request api.ChangePasswordRequestObject,
) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getSession(ctx), *request.Body)
}

func (h *handler) SetPhone(ctx context.Context, request api.SetPhoneRequestObject) (api.SetPhoneResponseObject, error) {
	user, err := h.Auth.SetPhone(ctx, getUserID(ctx), *request.Body)
	return api.SetPhone200JSONResponse(user), err
}

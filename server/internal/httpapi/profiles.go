package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) GetCurrentUser(
	ctx context.Context,
	_ api.GetCurrentUserRequestObject,
) (api.GetCurrentUserResponseObject, error) {
	user, err := h.Profiles.GetUser(ctx, getUserID(ctx))
	return api.GetCurrentUser200JSONResponse(user), err
}

func (h *handler) UpdateCurrentUser(
	ctx context.Context,
	request api.UpdateCurrentUserRequestObject,
) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.Profiles.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return api.UpdateCurrentUser200JSONResponse(user), err
}

func (h *handler) DeleteProfilePhoto(
	ctx context.Context,
	_ api.DeleteProfilePhotoRequestObject,
) (api.DeleteProfilePhotoResponseObject, error) {
	user, err := h.Profiles.DeletePhoto(ctx, getUserID(ctx))
	return api.DeleteProfilePhoto200JSONResponse(user), err
}

func (h *handler) GetProfile(
	ctx context.Context,
	request api.GetProfileRequestObject,
) (api.GetProfileResponseObject, error) {
	profile, err := h.Profiles.GetProfile(ctx, getUserID(ctx), request.ID)
	return api.GetProfile200JSONResponse(profile), err
}

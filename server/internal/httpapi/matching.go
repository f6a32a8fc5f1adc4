package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListCandidates(
	ctx context.Context,
	request api.ListCandidatesRequestObject,
) (api.ListCandidatesResponseObject, error) {
	page, err := h.Matching.ListCandidates(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListCandidates200JSONResponse(page), err
}

func (h *handler) StartStandby(
	ctx context.Context,
	request api.StartStandbyRequestObject,
) (api.StartStandbyResponseObject, error) {
	user, err := h.Matching.StartStandby(ctx, getUserID(ctx), *request.Body)
	return api.StartStandby200JSONResponse(user), err
}

func (h *handler) StopStandby(
	ctx context.Context,
	_ api.StopStandbyRequestObject,
) (api.StopStandbyResponseObject, error) {
	user, err := h.Matching.StopStandby(ctx, getUserID(ctx))
	return api.StopStandby200JSONResponse(user), err
}

func (h *handler) ListUnavailableDates(
	ctx context.Context,
	_ api.ListUnavailableDatesRequestObject,
) (api.ListUnavailableDatesResponseObject, error) {
	dates, err := h.Matching.ListUnavailableDates(ctx, getUserID(ctx))
	return api.ListUnavailableDates200JSONResponse(dates), err
}

func (h *handler) AddUnavailableDate(
	ctx context.Context,
	request api.AddUnavailableDateRequestObject,
) (api.AddUnavailableDateResponseObject, error) {
	return api.AddUnavailableDate204Response{}, h.Matching.AddUnavailableDate(ctx, getUserID(ctx), request.Date.Time)
}

func (h *handler) RemoveUnavailableDate(
	ctx context.Context,
	request api.RemoveUnavailableDateRequestObject,
) (api.RemoveUnavailableDateResponseObject, error) {
	err := h.Matching.RemoveUnavailableDate(ctx, getUserID(ctx), request.Date.Time)
	return api.RemoveUnavailableDate204Response{}, err
}

func (h *handler) ListFavorites(
	ctx context.Context,
	request api.ListFavoritesRequestObject,
) (api.ListFavoritesResponseObject, error) {
	page, err := h.Matching.ListFavorites(ctx, getUserID(ctx), request.Params)
	return api.ListFavorites200JSONResponse(page), err
}

func (h *handler) AddFavorite(
	ctx context.Context,
	request api.AddFavoriteRequestObject,
) (api.AddFavoriteResponseObject, error) {
	return api.AddFavorite204Response{}, h.Matching.AddFavorite(ctx, getUserID(ctx), request.UserID)
}

func (h *handler) RemoveFavorite(
	ctx context.Context,
	request api.RemoveFavoriteRequestObject,
) (api.RemoveFavoriteResponseObject, error) {
	return api.RemoveFavorite204Response{}, h.Matching.RemoveFavorite(ctx, getUserID(ctx), request.UserID)
}

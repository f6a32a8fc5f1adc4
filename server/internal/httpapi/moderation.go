package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListBlocks(
	ctx context.Context,
	request api.ListBlocksRequestObject,
) (api.ListBlocksResponseObject, error) {
	page, err := h.Moderation.ListBlocks(ctx, getUserID(ctx), request.Params)
	return api.ListBlocks200JSONResponse(page), err
}

func (h *handler) BlockUser(
	ctx context.Context,
	request api.BlockUserRequestObject,
) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.Accounts.BlockUser(ctx, getUserID(ctx), request.Body.UserID)
}

func (h *handler) UnblockUser(
	ctx context.Context,
	request api.UnblockUserRequestObject,
) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.Moderation.UnblockUser(ctx, getUserID(ctx), request.UserID)
}

func (h *handler) CreateReport(
	ctx context.Context,
	request api.CreateReportRequestObject,
) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.Moderation.CreateReport(ctx, getUserID(ctx), *request.Body)
}

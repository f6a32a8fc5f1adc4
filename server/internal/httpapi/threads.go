package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListThreads(
	ctx context.Context,
	request api.ListThreadsRequestObject,
) (api.ListThreadsResponseObject, error) {
	page, err := h.Chat.ListThreads(ctx, getUserID(ctx), request.Params)
	return api.ListThreads200JSONResponse(page), err
}

func (h *handler) OpenThread(
	ctx context.Context,
	request api.OpenThreadRequestObject,
) (api.OpenThreadResponseObject, error) {
	thread, err := h.Chat.OpenThread(ctx, getUserID(ctx), *request.Body)
	return api.OpenThread200JSONResponse(thread), err
}

func (h *handler) GetThread(
	ctx context.Context,
	request api.GetThreadRequestObject,
) (api.GetThreadResponseObject, error) {
	thread, err := h.Chat.GetThread(ctx, getUserID(ctx), request.ID)
	return api.GetThread200JSONResponse(thread), err
}

func (h *handler) ListMessages(
	ctx context.Context,
	request api.ListMessagesRequestObject,
) (api.ListMessagesResponseObject, error) {
	page, err := h.Chat.ListMessages(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h *handler) MarkThreadRead(
	ctx context.Context,
	request api.MarkThreadReadRequestObject,
) (api.MarkThreadReadResponseObject, error) {
	err := h.Chat.MarkThreadRead(ctx, getUserID(ctx), request.ID, request.Body.Sequence)
	return api.MarkThreadRead204Response{}, err
}

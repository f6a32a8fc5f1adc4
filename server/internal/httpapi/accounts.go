package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) GetDeletionPreview(
	ctx context.Context,
	_ api.GetDeletionPreviewRequestObject,
) (api.GetDeletionPreviewResponseObject, error) {
	preview, err := h.Accounts.PreviewDeletion(ctx, getUserID(ctx))
	return api.GetDeletionPreview200JSONResponse(preview), err
}

func (h *handler) DeleteAccount(
	ctx context.Context,
	_ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getUserID(ctx))
}

func (h *handler) ExportData(ctx context.Context, _ api.ExportDataRequestObject) (api.ExportDataResponseObject, error) {
	export, err := h.Accounts.ExportData(ctx, getUserID(ctx))
	return api.ExportData200JSONResponse(export), err
}

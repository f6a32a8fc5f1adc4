package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) GetPlan(ctx context.Context, _ api.GetPlanRequestObject) (api.GetPlanResponseObject, error) {
	status, err := h.Plans.GetPlan(ctx, getUserID(ctx))
	return api.GetPlan200JSONResponse(status), err
}

func (h *handler) SubmitReceipt(
	ctx context.Context,
	request api.SubmitReceiptRequestObject,
) (api.SubmitReceiptResponseObject, error) {
	status, err := h.Plans.SubmitReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	return api.SubmitReceipt200JSONResponse(status), err
}

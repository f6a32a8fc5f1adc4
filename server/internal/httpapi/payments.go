package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListPayments(
	ctx context.Context,
	request api.ListPaymentsRequestObject,
) (api.ListPaymentsResponseObject, error) {
	page, err := h.Payments.ListPayments(ctx, getUserID(ctx), request.Params)
	return api.ListPayments200JSONResponse(page), err
}

func (h *handler) GetPayment(
	ctx context.Context,
	request api.GetPaymentRequestObject,
) (api.GetPaymentResponseObject, error) {
	payment, err := h.Payments.GetPayment(ctx, getUserID(ctx), request.ID)
	return api.GetPayment200JSONResponse(payment), err
}

func (h *handler) GetPaymentTotals(
	ctx context.Context,
	_ api.GetPaymentTotalsRequestObject,
) (api.GetPaymentTotalsResponseObject, error) {
	totals, err := h.Payments.GetTotals(ctx, getUserID(ctx))
	return api.GetPaymentTotals200JSONResponse(totals), err
}

func (h *handler) ExportPayments(
	ctx context.Context,
	request api.ExportPaymentsRequestObject,
) (api.ExportPaymentsResponseObject, error) {
	csv, err := h.Payments.ExportPayments(ctx, getUserID(ctx), request.Params)
	return api.ExportPayments200TextCsvResponse{Body: csv}, err
}

func (h *handler) SetPayoutAccount(
	ctx context.Context,
	request api.SetPayoutAccountRequestObject,
) (api.SetPayoutAccountResponseObject, error) {
	user, err := h.Payments.SetPayoutAccount(ctx, getUserID(ctx), *request.Body)
	return api.SetPayoutAccount200JSONResponse(user), err
}

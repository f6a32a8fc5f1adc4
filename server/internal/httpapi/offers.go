package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) CreateOffer(
	ctx context.Context,
	request api.CreateOfferRequestObject,
) (api.CreateOfferResponseObject, error) {
	offer, err := h.Hiring.CreateOffer(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CreateOffer201JSONResponse(offer), err
}

func (h *handler) GetOffer(ctx context.Context, request api.GetOfferRequestObject) (api.GetOfferResponseObject, error) {
	offer, err := h.Hiring.GetOffer(ctx, getUserID(ctx), request.ID)
	return api.GetOffer200JSONResponse(offer), err
}

func (h *handler) PayOffer(ctx context.Context, request api.PayOfferRequestObject) (api.PayOfferResponseObject, error) {
	offer, err := h.Hiring.PayOffer(ctx, getUserID(ctx), request.ID)
	return api.PayOffer200JSONResponse(offer), err
}

func (h *handler) AcceptOffer(
	ctx context.Context,
	request api.AcceptOfferRequestObject,
) (api.AcceptOfferResponseObject, error) {
	offer, err := h.Hiring.AcceptOffer(ctx, getUserID(ctx), request.ID)
	return api.AcceptOffer200JSONResponse(offer), err
}

func (h *handler) DeclineOffer(
	ctx context.Context,
	request api.DeclineOfferRequestObject,
) (api.DeclineOfferResponseObject, error) {
	offer, err := h.Hiring.DeclineOffer(ctx, getUserID(ctx), request.ID)
	return api.DeclineOffer200JSONResponse(offer), err
}

func (h *handler) CancelOffer(
	ctx context.Context,
	request api.CancelOfferRequestObject,
) (api.CancelOfferResponseObject, error) {
	offer, err := h.Hiring.CancelOffer(ctx, getUserID(ctx), request.ID)
	return api.CancelOffer200JSONResponse(offer), err
}

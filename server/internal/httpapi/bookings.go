package httpapi

import (
	"context"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

func (h *handler) ListBookings(
	ctx context.Context,
	request api.ListBookingsRequestObject,
) (api.ListBookingsResponseObject, error) {
	page, err := h.Hiring.ListBookings(ctx, getUserID(ctx), request.Params)
	return api.ListBookings200JSONResponse(page), err
}

func (h *handler) GetBooking(
	ctx context.Context,
	request api.GetBookingRequestObject,
) (api.GetBookingResponseObject, error) {
	booking, err := h.Hiring.GetBooking(ctx, getUserID(ctx), request.ID)
	return api.GetBooking200JSONResponse(booking), err
}

func (h *handler) CancelJob(
	ctx context.Context,
	request api.CancelJobRequestObject,
) (api.CancelJobResponseObject, error) {
	job, err := h.Hiring.CancelJob(ctx, getUserID(ctx), request.ID, convert.ValueOrZero(request.Body))
	return api.CancelJob200JSONResponse(job), err
}

func (h *handler) CancelBooking(
	ctx context.Context,
	request api.CancelBookingRequestObject,
) (api.CancelBookingResponseObject, error) {
	booking, err := h.Hiring.CancelBooking(ctx, getUserID(ctx), request.ID, convert.ValueOrZero(request.Body))
	return api.CancelBooking200JSONResponse(booking), err
}

func (h *handler) MarkEnRoute(
	ctx context.Context,
	request api.MarkEnRouteRequestObject,
) (api.MarkEnRouteResponseObject, error) {
	booking, err := h.Hiring.MarkEnRoute(ctx, getUserID(ctx), request.ID)
	return api.MarkEnRoute200JSONResponse(booking), err
}

func (h *handler) OpenDispute(
	ctx context.Context,
	request api.OpenDisputeRequestObject,
) (api.OpenDisputeResponseObject, error) {
	booking, err := h.Hiring.OpenDispute(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.OpenDispute200JSONResponse(booking), err
}

func (h *handler) ContestDispute(
	ctx context.Context,
	request api.ContestDisputeRequestObject,
) (api.ContestDisputeResponseObject, error) {
	booking, err := h.Hiring.ContestDispute(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.ContestDispute200JSONResponse(booking), err
}

func (h *handler) ConcedeDispute(
	ctx context.Context,
	request api.ConcedeDisputeRequestObject,
) (api.ConcedeDisputeResponseObject, error) {
	booking, err := h.Hiring.ConcedeDispute(ctx, getUserID(ctx), request.ID)
	return api.ConcedeDispute200JSONResponse(booking), err
}

func (h *handler) WithdrawDispute(
	ctx context.Context,
	request api.WithdrawDisputeRequestObject,
) (api.WithdrawDisputeResponseObject, error) {
	booking, err := h.Hiring.WithdrawDispute(ctx, getUserID(ctx), request.ID)
	return api.WithdrawDispute200JSONResponse(booking), err
}

func (h *handler) CreateRating(
	ctx context.Context,
	request api.CreateRatingRequestObject,
) (api.CreateRatingResponseObject, error) {
	rating, err := h.Hiring.CreateRating(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CreateRating201JSONResponse(rating), err
}

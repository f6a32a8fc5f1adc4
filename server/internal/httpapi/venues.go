package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListVenues(
	ctx context.Context,
	request api.ListVenuesRequestObject,
) (api.ListVenuesResponseObject, error) {
	page, err := h.Venues.ListVenues(ctx, getUserID(ctx), request.Params)
	return api.ListVenues200JSONResponse(page), err
}

func (h *handler) CreateVenue(
	ctx context.Context,
	request api.CreateVenueRequestObject,
) (api.CreateVenueResponseObject, error) {
	venue, err := h.Venues.CreateVenue(ctx, getUserID(ctx), *request.Body)
	return api.CreateVenue201JSONResponse(venue), err
}

func (h *handler) GetVenue(ctx context.Context, request api.GetVenueRequestObject) (api.GetVenueResponseObject, error) {
	venue, err := h.Venues.GetVenue(ctx, getUserID(ctx), request.ID)
	return api.GetVenue200JSONResponse(venue), err
}

func (h *handler) UpdateVenue(
	ctx context.Context,
	request api.UpdateVenueRequestObject,
) (api.UpdateVenueResponseObject, error) {
	venue, err := h.Venues.UpdateVenue(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateVenue200JSONResponse(venue), err
}

func (h *handler) DeleteVenue(
	ctx context.Context,
	request api.DeleteVenueRequestObject,
) (api.DeleteVenueResponseObject, error) {
	return api.DeleteVenue204Response{}, h.Venues.DeleteVenue(ctx, getUserID(ctx), request.ID)
}

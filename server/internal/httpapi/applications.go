package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListApplications(
	ctx context.Context,
	request api.ListApplicationsRequestObject,
) (api.ListApplicationsResponseObject, error) {
	page, err := h.Hiring.ListApplications(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListApplications200JSONResponse(page), err
}

func (h *handler) CreateApplication(
	ctx context.Context,
	request api.CreateApplicationRequestObject,
) (api.CreateApplicationResponseObject, error) {
	application, err := h.Hiring.CreateApplication(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CreateApplication201JSONResponse(application), err
}

func (h *handler) WithdrawApplication(
	ctx context.Context,
	request api.WithdrawApplicationRequestObject,
) (api.WithdrawApplicationResponseObject, error) {
	application, err := h.Hiring.WithdrawApplication(ctx, getUserID(ctx), request.ID)
	return api.WithdrawApplication200JSONResponse(application), err
}

func (h *handler) DeclineApplication(
	ctx context.Context,
	request api.DeclineApplicationRequestObject,
) (api.DeclineApplicationResponseObject, error) {
	application, err := h.Hiring.DeclineApplication(ctx, getUserID(ctx), request.ID)
	return api.DeclineApplication200JSONResponse(application), err
}

func (h *handler) DeclineCandidate(
	ctx context.Context,
	request api.DeclineCandidateRequestObject,
) (api.DeclineCandidateResponseObject, error) {
	return api.DeclineCandidate204Response{}, h.Hiring.DeclineCandidate(ctx, getUserID(ctx), request.ID, request.UserID)
}

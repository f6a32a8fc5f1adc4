package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) SearchJobs(
	ctx context.Context,
	request api.SearchJobsRequestObject,
) (api.SearchJobsResponseObject, error) {
	page, err := h.Jobs.SearchJobs(ctx, getSession(ctx), request.Params)
	return api.SearchJobs200JSONResponse(page), err
}

func (h *handler) CreateJob(
	ctx context.Context,
	request api.CreateJobRequestObject,
) (api.CreateJobResponseObject, error) {
	job, err := h.Jobs.CreateJob(ctx, getUserID(ctx), *request.Body)
	return api.CreateJob201JSONResponse(job), err
}

func (h *handler) GetJob(ctx context.Context, request api.GetJobRequestObject) (api.GetJobResponseObject, error) {
	job, err := h.Jobs.GetJob(ctx, getUserID(ctx), request.ID)
	return api.GetJob200JSONResponse(job), err
}

func (h *handler) UpdateJob(
	ctx context.Context,
	request api.UpdateJobRequestObject,
) (api.UpdateJobResponseObject, error) {
	job, err := h.Hiring.UpdateJob(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateJob200JSONResponse(job), err
}

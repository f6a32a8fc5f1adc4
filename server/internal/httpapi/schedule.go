package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListSchedule(
	ctx context.Context,
	request api.ListScheduleRequestObject,
) (api.ListScheduleResponseObject, error) {
	page, err := h.Schedule.ListSchedule(ctx, getUserID(ctx), request.Params)
	return api.ListSchedule200JSONResponse(page), err
}

func (h *handler) ListScheduleMonth(
	ctx context.Context,
	request api.ListScheduleMonthRequestObject,
) (api.ListScheduleMonthResponseObject, error) {
	list, err := h.Schedule.ListMonth(ctx, getUserID(ctx), request.Month)
	return api.ListScheduleMonth200JSONResponse(list), err
}

func (h *handler) GetDashboard(
	ctx context.Context,
	_ api.GetDashboardRequestObject,
) (api.GetDashboardResponseObject, error) {
	dashboard, err := h.Schedule.GetDashboard(ctx, getUserID(ctx))
	return api.GetDashboard200JSONResponse(dashboard), err
}

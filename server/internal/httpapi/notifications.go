package httpapi

import (
	"context"

	"understudy/server/internal/api"
)

func (h *handler) ListNotifications(
	ctx context.Context,
	request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, getUserID(ctx), request.Params)
	return api.ListNotifications200JSONResponse(page), err
}

func (h *handler) MarkNotificationRead(
	ctx context.Context,
	request api.MarkNotificationReadRequestObject,
) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, h.Notifications.MarkRead(ctx, getUserID(ctx), request.ID)
}

func (h *handler) MarkAllNotificationsRead(
	ctx context.Context,
	_ api.MarkAllNotificationsReadRequestObject,
) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, h.Notifications.MarkAllRead(ctx, getUserID(ctx))
}

func (h *handler) GetUnreadCounts(
	ctx context.Context,
	_ api.GetUnreadCountsRequestObject,
) (api.GetUnreadCountsResponseObject, error) {
	counts, err := h.Notifications.GetUnreadCounts(ctx, getUserID(ctx))
	return api.GetUnreadCounts200JSONResponse(counts), err
}

func (h *handler) SetPushToken(
	ctx context.Context,
	request api.SetPushTokenRequestObject,
) (api.SetPushTokenResponseObject, error) {
	return api.SetPushToken204Response{}, h.Notifications.SetPushToken(ctx, getSession(ctx).ID, *request.Body)
}

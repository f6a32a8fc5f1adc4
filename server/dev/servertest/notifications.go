package servertest

import (
	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

func (u *User) ListNotificationPage(params api.ListNotificationsParams) api.NotificationPage {
	return Decode[api.NotificationPage](u.Read(u.API.ListNotifications(u.T.Context(), &params)))
}

// ListNotifications returns the 50 newest notifications, newest first.
func (u *User) ListNotifications() []api.Notification {
	return u.ListNotificationPage(api.ListNotificationsParams{Limit: new(int32(50))}).Items
}

// ListNotificationTypes returns the type of each item of ListNotifications.
func (u *User) ListNotificationTypes() []api.NotificationType {
	return convert.Slice(u.ListNotifications(), func(notification api.Notification) api.NotificationType {
		return notification.Type
	})
}

func (u *User) TryMarkNotificationRead(notificationID uuid.UUID) *Response {
	return u.Read(u.API.MarkNotificationRead(u.T.Context(), notificationID))
}

func (u *User) MarkAllNotificationsRead() {
	u.Read(u.API.MarkAllNotificationsRead(u.T.Context())).RequireSuccess()
}

func (u *User) GetUnreadCounts() api.UnreadCounts {
	return Decode[api.UnreadCounts](u.Read(u.API.GetUnreadCounts(u.T.Context())))
}

func (u *User) TrySetPushToken(token string) *Response {
	request := api.PushTokenRequest{Token: token, Platform: api.DevicePlatformAndroid}
	return u.Read(u.API.SetPushToken(u.T.Context(), request))
}

// SetPushToken registers and returns a new push token.
func (u *User) SetPushToken() string {
	token := uuid.NewString()
	u.TrySetPushToken(token).RequireSuccess()
	return token
}

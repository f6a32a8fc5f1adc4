package notifications_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/notifications"
)

// pushAlert sends an alert to user, runs its task and returns every push that user has received.
func (f fixture) pushAlert(user *servertest.User) []notifications.Push {
	f.createAlert(user)
	f.DrainTasks()
	return f.Push.ListPushes(user.ID)
}

func newDevice(token string) notifications.Device {
	return notifications.Device{Token: token, Platform: api.DevicePlatformAndroid}
}

func TestPushCarriesNotificationTextAndTarget(t *testing.T) {
	f := newFixture(t)
	token := f.performer.SetPushToken()

	pushes := f.pushAlert(f.performer)

	notification := f.performer.ListNotifications()[0]
	require.Equal(t, []notifications.Push{{
		UserID: f.performer.ID,
		Title:  notification.Text,
		Body:   notification.Detail,
		Data: api.PushData{
			NotificationID: notification.ID,
			UserID:         f.performer.ID,
			RefType:        api.NotificationRefTypeJob,
			RefID:          f.job.ID,
		},
		Devices: []notifications.Device{newDevice(token)},
	}}, pushes)
}

func TestPushAddressesLatestTokenOfEachSession(t *testing.T) {
	f := newFixture(t)
	f.performer.SetPushToken()
	phoneToken, tabletToken := f.performer.SetPushToken(), f.LogIn(f.performer.Email).SetPushToken()

	pushes := f.pushAlert(f.performer)

	require.ElementsMatch(t, []notifications.Device{newDevice(phoneToken), newDevice(tabletToken)}, pushes[0].Devices)
}

func TestDisabledCategoryStopsPushButFillsFeed(t *testing.T) {
	f := newFixture(t)
	f.performer.SetPushToken()

	f.performer.UpdateMe(api.UpdateUserRequest{DisabledPushCategories: &[]api.PushCategory{api.PushCategoryJobAlerts}})

	require.Empty(t, f.pushAlert(f.performer))
	require.Len(t, f.performer.ListNotifications(), 1)
}

func TestDisabledCategoryDoesNotAffectOthers(t *testing.T) {
	f := newFixture(t)
	f.performer.SetPushToken()

	f.performer.UpdateMe(api.UpdateUserRequest{DisabledPushCategories: &[]api.PushCategory{api.PushCategoryMessages}})

	require.Len(t, f.pushAlert(f.performer), 1)
}

func TestReadNotificationIsNotPushed(t *testing.T) {
	f := newFixture(t)
	f.performer.SetPushToken()
	f.createAlert(f.performer)

	f.performer.MarkAllNotificationsRead()
	f.DrainTasks()

	require.Empty(t, f.Push.ListPushes(f.performer.ID))
}

func TestLogOutStopsQueuedPush(t *testing.T) {
	f := newFixture(t)
	f.performer.SetPushToken()
	f.createAlert(f.performer)

	f.performer.LogOut()
	f.DrainTasks()

	require.Empty(t, f.Push.ListPushes(f.performer.ID))
}

func TestCancellationStopsQueuedReminderPush(t *testing.T) {
	f := newFixture(t)
	f.booker.BookPerformer(f.job.ID, f.performer)
	f.performer.SetPushToken()
	f.AdvanceClockTo(f.job.StartsAt.Add(-24 * time.Hour))

	f.booker.CancelJob(f.job.ID)
	f.DrainTasks()

	titles := convert.Slice(f.Push.ListPushes(f.performer.ID), func(push notifications.Push) string {
		return push.Title
	})
	require.Equal(t, []string{"Add payout details to get your £200", "Rosa Hale cancelled your booking"}, titles)
}

func TestCancellationStopsQueuedAlertPush(t *testing.T) {
	f := newFixture(t)
	f.performer.SetPushToken()
	f.createAlert(f.performer)

	f.booker.CancelJob(f.job.ID)
	f.DrainTasks()

	require.Empty(t, f.Push.ListPushes(f.performer.ID))
}

func TestSharedPhoneReceivesPushesOfLatestAccountOnly(t *testing.T) {
	f := newFixture(t)
	token := f.performer.SetPushToken()

	f.booker.TrySetPushToken(token).RequireSuccess()

	require.Empty(t, f.pushAlert(f.performer))
	require.Len(t, f.pushAlert(f.booker), 1)
}

func TestFailedPushIsRetried(t *testing.T) {
	f := newFixture(t)
	f.performer.SetPushToken()
	f.Push.FailNextSend(f.performer.ID)
	require.Empty(t, f.pushAlert(f.performer))

	f.DrainTasks()

	require.Len(t, f.Push.ListPushes(f.performer.ID), 1)
}

func TestFailureInBatchRepeatsNoDeliveredPush(t *testing.T) {
	f := newFixture(t)
	f.booker.SetPushToken()
	f.performer.SetPushToken()
	f.Push.FailNextSend(f.performer.ID)

	f.createAlert(f.booker, f.performer)
	f.DrainTasks()
	f.DrainTasks()

	require.Len(t, f.Push.ListPushes(f.booker.ID), 1)
	require.Len(t, f.Push.ListPushes(f.performer.ID), 1)
}

func TestSetPushTokenIsUnavailableWithoutProvider(t *testing.T) {
	user := servertest.New(t, servertest.WithoutProviders()).SignUp()

	user.TrySetPushToken("token").RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

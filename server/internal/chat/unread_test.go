package chat_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
)

func TestMessagesAreUnreadForRecipientOnly(t *testing.T) {
	application := startWithApplication(t)

	application.Performer.SendMessage(application.ThreadID, "A")
	application.Performer.SendMessage(application.ThreadID, "B")

	require.EqualValues(t, 2, application.Booker.GetUnreadCounts().MessageCount)
	require.Zero(t, application.Performer.GetUnreadCounts().MessageCount)
}

func TestEventsAreNeverUnread(t *testing.T) {
	application := startWithApplication(t)

	application.Booker.CreateOffer(application.JobID, application.PerformerID)

	require.Zero(t, application.Performer.GetThread(application.ThreadID).UnreadCount)
}

func TestMarkThreadReadLeavesLaterMessagesUnread(t *testing.T) {
	application := startWithApplication(t)
	first := application.Booker.SendMessage(application.ThreadID, "A")
	application.Booker.SendMessage(application.ThreadID, "B")

	application.Performer.MarkThreadRead(application.ThreadID, first.Sequence)

	require.EqualValues(t, 1, application.Performer.GetThread(application.ThreadID).UnreadCount)
}

func TestMarkThreadReadIgnoresStaleSequence(t *testing.T) {
	application := startWithApplication(t)
	message := application.Performer.SendMessage(application.ThreadID, "A")
	application.Booker.MarkThreadRead(application.ThreadID, message.Sequence)

	application.Booker.MarkThreadRead(application.ThreadID, 0)

	require.Zero(t, application.Booker.GetThread(application.ThreadID).UnreadCount)
}

func TestMarkThreadReadDoesNotCoverFutureMessages(t *testing.T) {
	application := startWithApplication(t)
	application.Booker.MarkThreadRead(application.ThreadID, math.MaxInt32)

	application.Performer.SendMessage(application.ThreadID, "A")

	require.EqualValues(t, 1, application.Booker.GetThread(application.ThreadID).UnreadCount)
}

func TestMarkThreadReadMarksItsNotificationRead(t *testing.T) {
	application := startWithApplication(t)
	message := application.Booker.SendMessage(application.ThreadID, "A")

	application.Performer.MarkThreadRead(application.ThreadID, message.Sequence)

	require.True(t, application.Performer.ListNotifications()[0].Read)
}

func TestMessagesOfOneThreadCollapseIntoOneNotification(t *testing.T) {
	application := startWithApplication(t)

	application.Booker.SendMessage(application.ThreadID, "A")
	application.Booker.SendMessage(application.ThreadID, "B")

	notifications := application.Performer.ListNotifications()
	require.Len(t, notifications, 1)
	require.Equal(t, "2 new messages from "+application.Booker.DisplayName, notifications[0].Text)
}

func TestNewMessageReturnsReadNotificationToTopAsUnread(t *testing.T) {
	application := startWithApplication(t)
	application.Booker.SendMessage(application.ThreadID, "A")
	application.Booker.DeclineApplication(application.ID)
	application.Performer.MarkAllNotificationsRead()

	application.Booker.SendMessage(application.ThreadID, "B")

	notifications := application.Performer.ListNotifications()
	require.Len(t, notifications, 2)
	require.Equal(t, "New message from "+application.Booker.DisplayName, notifications[0].Text)
	require.False(t, notifications[0].Read)
}

func TestDeletionLeavesPeerNothingUnreadForErasedMessages(t *testing.T) {
	application := startWithApplication(t)
	application.Performer.SendMessage(application.ThreadID, "A")

	application.Performer.DeleteAccount()

	require.Zero(t, application.Booker.GetUnreadCounts().MessageCount)
	require.NotContains(t, application.Booker.ListNotificationTypes(), api.NotificationTypeMessageReceived)
}

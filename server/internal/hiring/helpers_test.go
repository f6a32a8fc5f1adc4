package hiring_test

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/dev/fakes"
	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

const day = 24 * time.Hour

var (
	defaultJob = servertest.JobOptions{}

	heldOnce        = []fakes.PaymentOperationType{fakes.PaymentHold}
	heldAndRefunded = []fakes.PaymentOperationType{fakes.PaymentHold, fakes.PaymentRefund}
	heldAndReleased = []fakes.PaymentOperationType{fakes.PaymentHold, fakes.PaymentRelease}
)

func getLatestNotification(user *servertest.User) api.Notification {
	notifications := user.ListNotifications()
	require.NotEmpty(user.T, notifications)
	return notifications[0]
}

func countNotifications(user *servertest.User, notificationType api.NotificationType) int {
	return len(slices.DeleteFunc(user.ListNotificationTypes(), func(other api.NotificationType) bool { return other != notificationType }))
}

func getOwnApplication(performer *servertest.User, jobID uuid.UUID) api.Application {
	application := performer.GetJob(jobID).Application
	require.NotNil(performer.T, application)
	return *application
}

func addApplicant(server *servertest.Server, jobID uuid.UUID) *servertest.User {
	applicant := server.SignUp()
	applicant.Apply(jobID)
	return applicant
}

func addFavorite(user *servertest.User) *servertest.User {
	favorite := user.Server.SignUp()
	user.AddFavorite(favorite.ID)
	return favorite
}

// createOverlappingBooking books performer for another booker's job at the time of defaultJob.
func createOverlappingBooking(performer *servertest.User) {
	booker := performer.Server.SignUp()
	booker.BookPerformer(booker.CreateJob(defaultJob).ID, performer)
}

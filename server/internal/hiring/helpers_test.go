package hiring_test

import (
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
	notificationCount := 0
	for _, notification := range user.ListNotifications() {
		if notification.Type == notificationType {
			notificationCount++
		}
	}
	return notificationCount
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

func createJobWithEarlyDeadline(booker *servertest.User) api.Job {
	request := booker.Server.NewJobRequest(defaultJob)
	request.ApplicationDeadlineDate, request.ApplicationDeadlineTime = &request.Date, new("00:00")
	return booker.PostJob(request)
}

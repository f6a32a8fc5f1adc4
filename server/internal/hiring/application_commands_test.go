package hiring_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

func TestWithdrawApplicationIsRepeatable(t *testing.T) {
	application := servertest.New(t).CreateApplication(defaultJob)

	application.Performer.WithdrawApplication(application.ID)

	require.Equal(t, api.ApplicationStatusWithdrawn, application.Performer.WithdrawApplication(application.ID).Status)
	require.Equal(t, 1, countNotifications(application.Booker, api.NotificationTypeApplicationWithdrawn))
}

func TestPerformerCanApplyAgainAfterWithdrawing(t *testing.T) {
	application := servertest.New(t).CreateApplication(defaultJob)
	application.Performer.WithdrawApplication(application.ID)

	application.Performer.Apply(application.JobID)

	applications := application.Booker.ListApplications(application.JobID)
	require.Len(t, applications, 1)
	require.Equal(t, api.ApplicationStatusApplied, applications[0].Status)
}

func TestApplicationWithAPendingOfferCannotBeWithdrawnOrDeclined(t *testing.T) {
	offer := servertest.New(t).CreateOffer(defaultJob)
	applicationID := getOwnApplication(offer.Performer, offer.JobID).ID

	offer.Performer.TryWithdrawApplication(applicationID).
		RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
	offer.Booker.TryDeclineApplication(applicationID).RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestApplicationCommandsBelongToOneParty(t *testing.T) {
	application := servertest.New(t).CreateApplication(defaultJob)

	application.Booker.TryWithdrawApplication(application.ID).RequireNotFound()
	application.Performer.TryDeclineApplication(application.ID).RequireNotFound()
}

func TestDeclineApplicationIsRepeatable(t *testing.T) {
	application := servertest.New(t).CreateApplication(defaultJob)

	application.Booker.DeclineApplication(application.ID)

	expected := new(api.DeclineReasonBookerDeclined)
	require.Equal(t, expected, application.Booker.DeclineApplication(application.ID).DeclineReason)
	require.Equal(t, 1, countNotifications(application.Performer, api.NotificationTypeApplicationDeclined))
}

func TestBookersDeclineIsFinal(t *testing.T) {
	application := servertest.New(t).CreateApplication(defaultJob)

	application.Booker.DeclineApplication(application.ID)

	application.Performer.TryApply(application.JobID).
		RequireError(http.StatusConflict, api.ErrorCodeApplicationDeclined)
}

func TestDeclineCandidateRemovesThemWithoutANotification(t *testing.T) {
	booker := servertest.New(t).SignUp()
	job, candidate := booker.CreateJob(defaultJob), addFavorite(booker)

	booker.TryDeclineCandidate(job.ID, candidate.ID).RequireSuccess()

	require.Empty(t, booker.ListCandidates(job.ID))
	require.Empty(t, booker.ListApplications(job.ID))
	require.Empty(t, candidate.ListNotifications())
}

func TestDeclineCandidateDeclinesAnApplicationMadeMeanwhile(t *testing.T) {
	application := servertest.New(t).CreateApplication(defaultJob)

	application.Booker.TryDeclineCandidate(application.JobID, application.PerformerID).RequireSuccess()

	require.Equal(t, api.NotificationTypeApplicationDeclined, getLatestNotification(application.Performer).Type)
}

func TestDeclineCandidateRefusesAnUnknownUser(t *testing.T) {
	booker := servertest.New(t).SignUp()

	response := booker.TryDeclineCandidate(booker.CreateJob(defaultJob).ID, uuid.New())

	response.RequireError(http.StatusConflict, api.ErrorCodePerformerUnavailable)
}

package faulttest

import (
	"time"

	"github.com/google/uuid"
	"pgregory.net/rapid"

	"understudy/server/dev/fakes"
	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

func (m *stateMachine) PostJob(t *rapid.T) {
	m.postJob(t)
}

func (m *stateMachine) OfferNewJob(t *rapid.T) {
	jobID, booker, performer := m.postJob(t)
	m.sendOffer(t, jobID, booker, performer)
}

func (m *stateMachine) BookNewJob(t *rapid.T) {
	jobID, booker, performer := m.postJob(t)
	requireNoServerError(t, performer.TryAcceptOffer(m.sendOffer(t, jobID, booker, performer)))
}

func (m *stateMachine) CloseNewOffer(t *rapid.T) {
	jobID, booker, performer := m.postJob(t)
	cancelJob := func(uuid.UUID) *servertest.Response { return booker.TryCancelJob(jobID, nil) }
	sendAnyRequest(
		t,
		m.sendOffer(t, jobID, booker, performer),
		performer.TryDeclineOffer,
		booker.TryCancelOffer,
		cancelJob,
	)
}

func (m *stateMachine) ChangeApplication(t *rapid.T) {
	application, booker, performer := m.drawTarget(t, "applications", "true")
	applyAgain := func(uuid.UUID) *servertest.Response { return performer.TryApply(application.JobID) }
	sendAnyRequest(t, application.ID, applyAgain, performer.TryWithdrawApplication, booker.TryDeclineApplication)
}

func (m *stateMachine) CreateOffer(t *rapid.T) {
	application, booker, performer := m.drawTarget(
		t,
		"applications",
		"target.status = 'applied' AND jobs.status = 'open'",
	)
	m.sendOffer(t, application.JobID, booker, performer)
}

func (m *stateMachine) AcceptOffer(t *rapid.T) {
	offer, booker, performer := m.drawTarget(t, "offers", "target.status = 'pending'")
	requireNoServerError(t, booker.TryPayOffer(offer.ID))
	requireNoServerError(t, performer.TryAcceptOffer(offer.ID))
}

func (m *stateMachine) ChangeOffer(t *rapid.T) {
	offer, booker, performer := m.drawTarget(t, "offers", "true")
	sendAnyRequest(
		t,
		offer.ID,
		performer.TryDeclineOffer,
		booker.TryCancelOffer,
		performer.TryAcceptOffer,
		booker.TryPayOffer,
	)
}

func (m *stateMachine) CancelJob(t *rapid.T) {
	application, booker, _ := m.drawTarget(t, "applications", "true")
	settlement := rapid.SampledFrom([]api.SettlementType{api.SettlementTypeRelease, api.SettlementTypeRefund}).
		Draw(t, "settlement")
	requireNoServerError(t, booker.TryCancelJob(application.JobID, &settlement))
}

func (m *stateMachine) ChangeBooking(t *rapid.T) {
	booking, booker, performer := m.drawTarget(t, "bookings", "true")
	rateBooking := func(id uuid.UUID) *servertest.Response { return booker.TryRateBooking(id, 4) }
	sendAnyRequest(t, booking.ID, performer.TryCancelBooking, performer.TryMarkEnRoute, rateBooking)
}

func (m *stateMachine) DisputeBooking(t *rapid.T) {
	booking, booker, _ := m.drawTarget(t, "bookings", "target.status = 'confirmed'")
	m.advanceClock(max(0, booking.StartsAt.Sub(m.server.Clock.Now())))
	requireNoServerError(t, booker.TryOpenDispute(booking.ID, ""))
}

func (m *stateMachine) ChangeDispute(t *rapid.T) {
	booking, booker, performer := m.drawTarget(t, "bookings", "target.id IN (SELECT booking_id FROM disputes)")
	contestDispute := func(id uuid.UUID) *servertest.Response { return performer.TryContestDispute(id, "I was there.") }
	sendAnyRequest(t, booking.ID, contestDispute, performer.TryConcedeDispute, booker.TryWithdrawDispute)
}

func (m *stateMachine) SetPayoutAccount(t *rapid.T) {
	requireNoServerError(t, m.users[drawIndex(t, m.users, "user")].TrySetPayoutAccount())
}

func (m *stateMachine) SetBlock(t *rapid.T) {
	blocker, blocked := m.drawUserPair(t)
	requireNoServerError(t, blocker.TryBlockUser(blocked.ID))
	if rapid.Bool().Draw(t, "isUnblocked") {
		blocker.UnblockUser(blocked.ID)
	}
}

// ReplaceUser deletes an account and signs up another.
func (m *stateMachine) ReplaceUser(t *rapid.T) {
	index := drawIndex(t, m.users, "user")
	m.users[index].DeleteAccount()
	m.users[index] = m.signUp(t)
}

func (m *stateMachine) MoveClock(t *rapid.T) {
	m.advanceClock(rapid.SampledFrom(clockJumps).Draw(t, "duration"))
	if rapid.Bool().Draw(t, "runsSweeps") {
		m.server.AdvanceClock(0)
	}
}

func (m *stateMachine) InjectProviderFault(t *rapid.T) {
	m.server.Payments.SetNextOutcome(
		rapid.SampledFrom(fakes.PaymentOperationTypes).Draw(t, "operation"),
		rapid.SampledFrom(providerFaults).Draw(t, "fault"),
		"",
	)
}

func (m *stateMachine) DrainTasks(*rapid.T) {
	m.server.DrainTasks()
}

// postJob posts a job for which everyone else applies, and returns it with one of the applicants.
func (m *stateMachine) postJob(t *rapid.T) (jobID uuid.UUID, booker, applicant *servertest.User) {
	m.jobCount++
	request := m.server.NewJobRequest(servertest.JobOptions{
		StartOffset: rapid.SampledFrom(startOffsets).Draw(t, "startOffset"),
		FeeMinor:    10000 + m.jobCount,
	})
	booker, applicant = m.drawUserPair(t)
	requireNoServerError(t, booker.TryPostJob(request))
	for _, user := range m.users {
		requireNoServerError(t, user.TryApply(request.ID))
	}
	return request.ID, booker, applicant
}

// sendOffer makes an offer with a random offer queue, and usually pays for it.
func (m *stateMachine) sendOffer(t *rapid.T, jobID uuid.UUID, booker, performer *servertest.User) uuid.UUID {
	offerID, queuedIDs := uuid.New(), []uuid.UUID{}
	for _, user := range m.users {
		if user != booker && user != performer && rapid.Bool().Draw(t, "isQueued") {
			queuedIDs = append(queuedIDs, user.ID)
		}
	}
	requireNoServerError(t, booker.TryCreateOffer(jobID, performer.ID, func(request *api.OfferRequest) {
		request.ID, request.QueuedPerformerIds = offerID, &queuedIDs
	}))
	if rapid.SampledFrom([]bool{true, true, true, false}).Draw(t, "isPaid") {
		requireNoServerError(t, booker.TryPayOffer(offerID))
	}
	return offerID
}

// advanceClock runs no sweep. It uses each session, which would otherwise expire after 30 days.
func (m *stateMachine) advanceClock(duration time.Duration) {
	m.server.Clock.Advance(duration)
	for _, user := range m.users {
		user.GetMe()
	}
}

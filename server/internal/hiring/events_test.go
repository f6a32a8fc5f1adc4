package hiring_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

// transitionCase describes what a transition adds to the thread and to each party's notifications.
type transitionCase struct {
	prepare, run      func(servertest.Offer)
	event             api.ThreadEventType
	booker, performer []string
}

func cancelOffer(offer servertest.Offer)  { offer.Booker.CancelOffer(offer.ID) }
func acceptOffer(offer servertest.Offer)  { offer.Performer.AcceptOffer(offer.ID) }
func declineOffer(offer servertest.Offer) { offer.Performer.DeclineOffer(offer.ID) }
func expireOffer(offer servertest.Offer)  { offer.Booker.Server.AdvanceClockTo(offer.ExpiresAt) }
func cancelJob(offer servertest.Offer)    { offer.Booker.CancelJob(offer.JobID) }
func startJob(offer servertest.Offer)     { offer.Booker.Server.AdvanceClockTo(offer.Job.StartsAt) }
func openDispute(offer servertest.Offer)  { offer.Booker.OpenDispute(offer.BookingID, "") }

func startBooking(offer servertest.Offer) {
	offer.Performer.SetPayoutAccount()
	acceptOffer(offer)
	startJob(offer)
}

func startDispute(offer servertest.Offer) {
	startBooking(offer)
	openDispute(offer)
}

// Each case starts from a paid offer.
var transitionCases = map[string]transitionCase{
	"apply": {
		prepare: declineOffer, run: func(offer servertest.Offer) { offer.Performer.Apply(offer.JobID) },
		event: "application_created", booker: []string{"application_received"},
	},
	"withdraw application": {
		prepare: cancelOffer,
		run: func(offer servertest.Offer) {
			offer.Performer.WithdrawApplication(getOwnApplication(offer.Performer, offer.JobID).ID)
		},
		event: "application_withdrawn", booker: []string{"application_withdrawn"},
	},
	"decline application": {
		prepare: cancelOffer,
		run: func(offer servertest.Offer) {
			offer.Booker.DeclineApplication(getOwnApplication(offer.Performer, offer.JobID).ID)
		},
		event: "application_declined", performer: []string{"application_declined"},
	},
	"create offer": {
		prepare: cancelOffer, run: func(offer servertest.Offer) {
			offer.Booker.CreateOffer(offer.JobID, offer.PerformerID)
		},
		event: "offer_sent", performer: []string{"offer_received"},
	},
	"accept offer":  {run: acceptOffer, event: "offer_accepted", booker: []string{"offer_accepted"}},
	"decline offer": {run: declineOffer, event: "offer_declined", booker: []string{"offer_declined"}},
	"cancel offer":  {run: cancelOffer, event: "offer_cancelled", performer: []string{"offer_cancelled"}},
	"expire offer": {
		run:   expireOffer,
		event: "offer_expired", booker: []string{"offer_expired"}, performer: []string{"offer_expired"},
	},
	"cancel unbooked job": {run: cancelJob, event: "job_cancelled", performer: []string{"job_cancelled"}},
	"cancel booked job": {
		prepare:   acceptOffer,
		run:       cancelJob,
		event:     "booking_cancelled",
		performer: []string{"booking_cancelled"},
	},
	"expire job": {
		run:       startJob,
		event:     "job_expired",
		booker:    []string{"job_expired"},
		performer: []string{"job_expired"},
	},
	"cancel booking": {
		prepare: acceptOffer, run: func(offer servertest.Offer) { offer.Performer.CancelBooking(offer.BookingID) },
		event: "booking_cancelled", booker: []string{"booking_cancelled"},
	},
	"mark en route": {
		prepare: startBooking, run: func(offer servertest.Offer) { offer.Performer.MarkEnRoute(offer.BookingID) },
		event: "performer_en_route", booker: []string{"performer_en_route"},
	},
	"complete booking": {
		prepare: startBooking, run: func(offer servertest.Offer) { offer.Booker.Server.AdvanceClock(2 * day) },
		event: "booking_completed", booker: []string{"rating_requested"}, performer: []string{"rating_requested"},
	},
	"open dispute": {
		prepare:   startBooking,
		run:       openDispute,
		event:     "dispute_opened",
		performer: []string{"dispute_opened"},
	},
	"contest dispute": {
		prepare: startDispute, run: func(offer servertest.Offer) {
			offer.Performer.ContestDispute(offer.BookingID, "I was there.")
		},
		event: "dispute_contested", booker: []string{"dispute_contested"},
	},
	"concede dispute": {
		prepare: startDispute, run: func(offer servertest.Offer) { offer.Performer.ConcedeDispute(offer.BookingID) },
		event: "dispute_refunded", booker: []string{"dispute_resolved"}, performer: []string{"dispute_resolved"},
	},
	"withdraw dispute": {
		prepare: startDispute, run: func(offer servertest.Offer) { offer.Booker.WithdrawDispute(offer.BookingID) },
		event:     "booking_completed",
		booker:    []string{"rating_requested", "dispute_resolved"},
		performer: []string{"rating_requested", "dispute_resolved"},
	},
}

func TestTransitionInformsBothParties(t *testing.T) {
	t.Parallel()
	for name, testCase := range transitionCases {
		t.Run(name, func(t *testing.T) {
			offer := servertest.New(t).CreatePaidOffer(defaultJob)
			if testCase.prepare != nil {
				testCase.prepare(offer)
			}
			offer.Booker.MarkAllNotificationsRead()
			offer.Performer.MarkAllNotificationsRead()
			socket := offer.Performer.ConnectSocket()

			testCase.run(offer)

			require.Equal(t, testCase.booker, listUnreadTypes(offer.Booker))
			require.Equal(t, testCase.performer, listUnreadTypes(offer.Performer))
			require.Equal(t, &testCase.event, offer.Booker.GetThread(offer.ThreadID).LastMessage.EventType)
			require.Equal(t, offer.JobID, socket.WaitForFrame("job.updated").JobID)
		})
	}
}

func listUnreadTypes(user *servertest.User) []string {
	var notificationTypes []string
	for _, notification := range user.ListNotifications() {
		if !notification.Read {
			notificationTypes = append(notificationTypes, string(notification.Type))
		}
	}
	return notificationTypes
}

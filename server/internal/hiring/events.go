package hiring

import (
	"context"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/chat"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
)

// appendBookerEvent records in the thread with performerID what the booker or a deadline did.
func appendBookerEvent(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	performerID uuid.UUID,
	eventType api.ThreadEventType,
) error {
	return chat.AppendEvent(ctx, tx, chat.Event{
		Job:         job,
		PerformerID: performerID,
		ActorID:     job.BookerID,
		Type:        eventType,
	})
}

// appendPerformerEvent records in their thread what performerID did.
func appendPerformerEvent(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	performerID uuid.UUID,
	eventType api.ThreadEventType,
) error {
	return chat.AppendEvent(ctx, tx, chat.Event{
		Job:         job,
		PerformerID: performerID,
		ActorID:     performerID,
		Type:        eventType,
	})
}

// appendOfferEvent records a transition of offer, with its fee.
func appendOfferEvent(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	offer db.Offer,
	actorID uuid.UUID,
	eventType api.ThreadEventType,
) error {
	return chat.AppendEvent(ctx, tx, chat.Event{
		Job: job, PerformerID: offer.PerformerID, ActorID: actorID, Type: eventType, FeeMinor: &offer.FeeMinor,
	})
}

// newJobNotification names the booker and opens the job.
func newJobNotification(notificationType api.NotificationType, job db.Job) notifications.Input {
	return notifications.Input{
		Type:    notificationType,
		RefType: api.NotificationRefTypeJob,
		RefID:   job.ID,
		JobID:   job.ID,
		ActorID: &job.BookerID,
	}
}

// newApplicantsNotification names performerID and opens the job's applicants.
func newApplicantsNotification(
	notificationType api.NotificationType,
	job db.Job,
	performerID uuid.UUID,
) notifications.Input {
	return notifications.Input{
		Type:    notificationType,
		RefType: api.NotificationRefTypeApplicants,
		RefID:   job.ID,
		JobID:   job.ID,
		ActorID: &performerID,
	}
}

// newOfferNotification names actorID and opens offer.
func newOfferNotification(
	notificationType api.NotificationType,
	job db.Job,
	offer db.Offer,
	actorID uuid.UUID,
) notifications.Input {
	return notifications.Input{
		Type:    notificationType,
		RefType: api.NotificationRefTypeOffer,
		RefID:   offer.ID,
		JobID:   job.ID,
		ActorID: &actorID,
		Parameters: notifications.Parameters{
			Amount:     &api.Money{AmountMinor: offer.FeeMinor, Currency: job.Currency},
			DeadlineAt: &offer.ExpiresAt,
		},
	}
}

// newBookingNotification states the fee of booking and opens it.
func newBookingNotification(notificationType api.NotificationType, booking db.Booking) notifications.Input {
	return notifications.Input{
		Type:    notificationType,
		RefType: api.NotificationRefTypeBooking,
		RefID:   booking.ID,
		JobID:   booking.JobID,
		Parameters: notifications.Parameters{
			Amount: &api.Money{AmountMinor: booking.FeeMinor, Currency: booking.Currency},
		},
	}
}

// notifyParties sends notification to each of recipientIDs, with the other party of booking as its actor.
func notifyParties(
	ctx context.Context,
	tx *postgres.Tx,
	booking db.Booking,
	notification notifications.Input,
	recipientIDs ...uuid.UUID,
) error {
	for _, recipientID := range recipientIDs {
		notification.ActorID = new(getOtherPartyID(booking, recipientID))
		if err := notifications.Create(ctx, tx, notification, recipientID); err != nil {
			return err
		}
	}
	return nil
}

func getOtherPartyID(booking db.Booking, userID uuid.UUID) uuid.UUID {
	if userID == booking.BookerID {
		return booking.PerformerID
	}
	return booking.BookerID
}

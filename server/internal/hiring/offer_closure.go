package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
)

// offerOutcome is one of the ways in which an offer ends without a booking.
type offerOutcome struct {
	status           db.OfferStatus
	eventType        api.ThreadEventType
	notificationType api.NotificationType
}

var (
	offerDecline = offerOutcome{
		status:           db.OfferStatusDeclined,
		eventType:        api.ThreadEventTypeOfferDeclined,
		notificationType: api.NotificationTypeOfferDeclined,
	}
	offerExpiry = offerOutcome{
		status:           db.OfferStatusExpired,
		eventType:        api.ThreadEventTypeOfferExpired,
		notificationType: api.NotificationTypeOfferExpired,
	}
	offerCancellation = offerOutcome{
		status:           db.OfferStatusCancelled,
		eventType:        api.ThreadEventTypeOfferCancelled,
		notificationType: api.NotificationTypeOfferCancelled,
	}
)

// closeOffer ends a pending offer and restores its application. The caller must then decide what
// happens to the job and the hold, with advanceOfferQueue or endOfferQueue.
func closeOffer(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	offer db.Offer,
	outcome offerOutcome,
	actorID uuid.UUID,
) error {
	if err := tx.SetOfferStatus(ctx, db.SetOfferStatusParams{ID: offer.ID, Status: outcome.status}); err != nil {
		return fmt.Errorf("close offer %s: %w", offer.ID, err)
	}
	err := tx.RestoreOfferedApplication(ctx, db.RestoreOfferedApplicationParams{
		JobID:       job.ID,
		PerformerID: offer.PerformerID,
	})
	if err != nil {
		return fmt.Errorf("restore application of offer %s: %w", offer.ID, err)
	}
	if err := appendOfferEvent(ctx, tx, job, offer, actorID, outcome.eventType); err != nil {
		return err
	}
	if actorID == offer.PerformerID {
		return nil
	}
	notification := newOfferNotification(outcome.notificationType, job, offer, job.BookerID)
	return notifications.Create(ctx, tx, notification, offer.PerformerID)
}

// removeRecipient ends a pending offer whose recipient leaves the job, and advances its offer queue.
func removeRecipient(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	offer db.Offer,
	outcome offerOutcome,
	actorID uuid.UUID,
) error {
	if err := closeOffer(ctx, tx, job, offer, outcome, actorID); err != nil {
		return err
	}
	if err := setApplicationStatus(ctx, tx, job.ID, offer.PerformerID, db.ApplicationStatusWithdrawn); err != nil {
		return err
	}
	return advanceOfferQueue(ctx, tx, job, offer, outcome)
}

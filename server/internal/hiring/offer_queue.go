package hiring

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/matching"
	"understudy/server/internal/notifications"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
)

// advanceOfferQueue passes the hold of a closed offer to the next eligible performer, or refunds it
// if there is none. Either way the booker gets one notification.
func advanceOfferQueue(ctx context.Context, tx *postgres.Tx, job db.Job, closed db.Offer, outcome offerOutcome) error {
	entries, err := listPaidQueueEntries(ctx, tx, closed.BookingID)
	if err != nil {
		return fmt.Errorf("list offer queue %s: %w", closed.BookingID, err)
	}
	recipientID, err := selectNextRecipient(ctx, tx, job, closed.BookingID, entries)
	if err != nil {
		return err
	}
	if recipientID != nil {
		return forwardOffer(ctx, tx, job, closed, *recipientID)
	}
	if err := endOfferQueue(ctx, tx, closed); err != nil {
		return err
	}
	notificationType := outcome.notificationType
	if len(entries) > 0 {
		notificationType = api.NotificationTypeOfferQueueExhausted
	}
	notification := newOfferNotification(notificationType, job, closed, closed.PerformerID)
	return notifications.Create(ctx, tx, notification, job.BookerID)
}

// endOfferQueue opens the job of a closed offer to a new one and refunds the hold.
func endOfferQueue(ctx context.Context, tx *postgres.Tx, closed db.Offer) error {
	if err := setJobStatus(ctx, tx, closed.JobID, db.JobStatusOpen); err != nil {
		return err
	}
	return payments.EnqueueSettlement(ctx, tx, closed.BookingID, db.SettlementTypeRefund)
}

// listPaidQueueEntries returns no entries for an unpaid offer, which nobody could accept.
func listPaidQueueEntries(
	ctx context.Context,
	tx *postgres.Tx,
	bookingID uuid.UUID,
) ([]db.ListOfferQueueEntriesRow, error) {
	isPaid, err := tx.HasActivePayment(ctx, bookingID)
	if err != nil {
		return nil, err
	}
	if !isPaid {
		return nil, nil
	}
	return tx.ListOfferQueueEntries(ctx, bookingID)
}

// selectNextRecipient returns the first waiting performer who can still receive the offer, or nil.
// It marks those before them as skipped.
func selectNextRecipient(
	ctx context.Context, tx *postgres.Tx, job db.Job, bookingID uuid.UUID, entries []db.ListOfferQueueEntriesRow,
) (*uuid.UUID, error) {
	for _, entry := range entries {
		if entry.Skipped || entry.OfferID != nil {
			continue
		}
		isEligible, err := isEligibleRecipient(ctx, tx, job, entry.PerformerID)
		if err != nil {
			return nil, err
		}
		if isEligible {
			return &entry.PerformerID, nil
		}
		err = tx.SkipOfferQueueEntry(ctx, db.SkipOfferQueueEntryParams{
			BookingID:   bookingID,
			PerformerID: entry.PerformerID,
		})
		if err != nil {
			return nil, fmt.Errorf("skip queued performer %s: %w", entry.PerformerID, err)
		}
	}
	return nil, nil
}

func isEligibleRecipient(ctx context.Context, tx *postgres.Tx, job db.Job, performerID uuid.UUID) (bool, error) {
	err := matching.CheckOfferRecipient(ctx, tx, job, performerID)
	if errors.Is(err, matching.ErrPerformerUnavailable) || errors.Is(err, matching.ErrBookingOverlap) {
		return false, nil
	}
	return err == nil, err
}

func forwardOffer(ctx context.Context, tx *postgres.Tx, job db.Job, closed db.Offer, recipientID uuid.UUID) error {
	offer, err := sendOffer(ctx, tx, job, db.CreateOfferParams{
		ID:               uuid.New(),
		PerformerID:      recipientID,
		BookingID:        closed.BookingID,
		FeeMinor:         closed.FeeMinor,
		ExpiresInMinutes: closed.ExpiresInMinutes,
	})
	if err != nil {
		return err
	}
	notification := newOfferNotification(api.NotificationTypeOfferQueueAdvanced, job, offer, closed.PerformerID)
	notification.PerformerID = &recipientID
	return notifications.Create(ctx, tx, notification, job.BookerID)
}

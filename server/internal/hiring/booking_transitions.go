package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/chat"
	"understudy/server/internal/db"
	"understudy/server/internal/matching"
	"understudy/server/internal/notifications"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
)

// confirmBooking accepts a pending offer whose fee is held, and declines the other applicants.
func confirmBooking(ctx context.Context, tx *postgres.Tx, job db.Job, offer db.Offer) error {
	booking, err := insertBooking(ctx, tx, job, offer)
	if err != nil {
		return fmt.Errorf("create booking %s: %w", offer.BookingID, err)
	}
	err = tx.SetOfferStatus(ctx, db.SetOfferStatusParams{ID: offer.ID, Status: db.OfferStatusAccepted})
	if err != nil {
		return fmt.Errorf("accept offer %s: %w", offer.ID, err)
	}
	if err := setApplicationStatus(ctx, tx, job.ID, offer.PerformerID, db.ApplicationStatusAccepted); err != nil {
		return err
	}
	if err := tx.SetJobBooked(ctx, db.SetJobBookedParams{ID: job.ID, PerformerID: offer.PerformerID}); err != nil {
		return fmt.Errorf("mark job %s as booked: %w", job.ID, err)
	}
	if err := declineApplicants(ctx, tx, job, jobFilled); err != nil {
		return err
	}
	if err := appendOfferEvent(ctx, tx, job, offer, offer.PerformerID, api.ThreadEventTypeOfferAccepted); err != nil {
		return err
	}
	notification := newBookingNotification(api.NotificationTypeOfferAccepted, booking)
	return notifyParties(ctx, tx, booking, notification, job.BookerID)
}

func insertBooking(ctx context.Context, tx *postgres.Tx, job db.Job, offer db.Offer) (db.Booking, error) {
	paymentID, err := tx.SetPaymentPayee(ctx, db.SetPaymentPayeeParams{
		BookingID: offer.BookingID,
		PayeeID:   offer.PerformerID,
	})
	if err != nil {
		return db.Booking{}, fmt.Errorf("set payee: %w", err)
	}
	return tx.CreateBooking(ctx, db.CreateBookingParams{
		ID:             offer.BookingID,
		JobID:          job.ID,
		BookerID:       job.BookerID,
		PerformerID:    offer.PerformerID,
		PaymentID:      paymentID,
		FeeMinor:       offer.FeeMinor,
		Currency:       job.Currency,
		StartsAt:       job.StartsAt,
		EndsAt:         job.EndsAt,
		NextReminderAt: getNextReminderTime(job.StartsAt, tx.Now),
		CreatedAt:      tx.Now,
	})
}

// cancelBooking cancels booking as one of its parties, actorID. The caller sets the job's status.
func cancelBooking(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	booking db.Booking,
	actorID uuid.UUID,
	settlement db.SettlementType,
) error {
	err := tx.SetBookingCancelled(ctx, db.SetBookingCancelledParams{
		ID:          booking.ID,
		CancelledBy: &actorID,
		CancelledAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("cancel booking %s: %w", booking.ID, err)
	}
	if err := payments.EnqueueSettlement(ctx, tx, booking.ID, settlement); err != nil {
		return err
	}
	event := chat.Event{
		Job:         job,
		PerformerID: booking.PerformerID,
		ActorID:     actorID,
		Type:        api.ThreadEventTypeBookingCancelled,
	}
	if err := chat.AppendEvent(ctx, tx, event); err != nil {
		return err
	}
	notification := newBookingNotification(api.NotificationTypeBookingCancelled, booking)
	notification.Parameters.Settlement = settlement
	return notifyParties(ctx, tx, booking, notification, getOtherPartyID(booking, actorID))
}

// cancelBookingAsPerformer refunds booking and reopens its job. The job of a suspended booker, who
// cannot fill it again, is cancelled instead.
func cancelBookingAsPerformer(ctx context.Context, tx *postgres.Tx, job db.Job, booking db.Booking) error {
	if err := cancelBooking(ctx, tx, job, booking, booking.PerformerID, db.SettlementTypeRefund); err != nil {
		return err
	}
	if err := setApplicationStatus(ctx, tx, job.ID, booking.PerformerID, db.ApplicationStatusWithdrawn); err != nil {
		return err
	}
	booker, err := tx.GetUser(ctx, job.BookerID)
	if err != nil {
		return fmt.Errorf("get booker of job %s: %w", job.ID, err)
	}
	if booker.SuspendedAt != nil {
		return setJobStatus(ctx, tx, job.ID, db.JobStatusCancelled)
	}
	return reopenJob(ctx, tx, job)
}

// reopenJob tells displaced applicants instead of restoring their applications, which could take
// them past the free plan's limit.
func reopenJob(ctx context.Context, tx *postgres.Tx, job db.Job) error {
	if err := tx.ReopenJob(ctx, db.ReopenJobParams{ID: job.ID, Now: tx.Now}); err != nil {
		return fmt.Errorf("reopen job %s: %w", job.ID, err)
	}
	if err := matching.EnqueueJobAlerts(ctx, tx, job.ID); err != nil {
		return err
	}
	performerIDs, err := tx.ListDisplacedApplicantIDs(ctx, job.ID)
	if err != nil {
		return fmt.Errorf("list displaced applicants of job %s: %w", job.ID, err)
	}
	return notifications.Create(ctx, tx, newJobNotification(api.NotificationTypeJobReopened, job), performerIDs...)
}

// completeBooking releases the fee of booking and asks both parties for a rating.
func completeBooking(ctx context.Context, tx *postgres.Tx, job db.Job, booking db.Booking) error {
	if err := tx.SetBookingCompleted(ctx, booking.ID); err != nil {
		return fmt.Errorf("complete booking %s: %w", booking.ID, err)
	}
	if err := setJobStatus(ctx, tx, job.ID, db.JobStatusCompleted); err != nil {
		return err
	}
	if err := payments.EnqueueSettlement(ctx, tx, booking.ID, db.SettlementTypeRelease); err != nil {
		return err
	}
	if err := appendBookerEvent(ctx, tx, job, booking.PerformerID, api.ThreadEventTypeBookingCompleted); err != nil {
		return err
	}
	notification := newBookingNotification(api.NotificationTypeRatingRequested, booking)
	return notifyParties(ctx, tx, booking, notification, booking.BookerID, booking.PerformerID)
}

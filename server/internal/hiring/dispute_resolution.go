package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
)

var resolvedDisputeStatuses = map[db.SettlementType]db.DisputeStatus{
	db.SettlementTypeRefund:  db.DisputeStatusRefunded,
	db.SettlementTypeRelease: db.DisputeStatusReleased,
}

// ConcedeDispute resolves a dispute as the performer, with a refund.
func (s *Service) ConcedeDispute(ctx context.Context, performerID, bookingID uuid.UUID) (api.Booking, error) {
	command := func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		return resolveDispute(ctx, tx, job, booking, db.SettlementTypeRefund)
	}
	return s.runBookingCommand(ctx, performerID, bookingID, api.BookingActionConcedeDispute, command)
}

// WithdrawDispute resolves a dispute as the booker, with a release.
func (s *Service) WithdrawDispute(ctx context.Context, bookerID, bookingID uuid.UUID) (api.Booking, error) {
	command := func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		return resolveDispute(ctx, tx, job, booking, db.SettlementTypeRelease)
	}
	return s.runBookingCommand(ctx, bookerID, bookingID, api.BookingActionWithdrawDispute, command)
}

// DecideDispute resolves the dispute of bookingID as the operator.
func DecideDispute(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID, settlement db.SettlementType) error {
	status, isValid := resolvedDisputeStatuses[settlement]
	if !isValid {
		return fmt.Errorf("settlement %q must be release or refund", settlement)
	}
	booking, err := tx.GetBooking(ctx, bookingID)
	if err != nil {
		return postgres.MapNotFound(err)
	}
	return runJobCommand(ctx, tx, booking.JobID, func(job db.Job) error {
		dispute, err := postgres.MapOptional(tx.GetDispute(ctx, bookingID))
		if err != nil {
			return fmt.Errorf("get dispute of booking %s: %w", bookingID, err)
		}
		if err := checkDisputeTransition(dispute, status, tx.Now); err != nil {
			return err
		}
		return resolveDispute(ctx, tx, job, booking, settlement)
	})
}

// getDefaultSettlement returns how an unresolved dispute ends at its deadline.
func getDefaultSettlement(dispute db.Dispute) db.SettlementType {
	if dispute.Status == db.DisputeStatusContested {
		return db.SettlementTypeRelease
	}
	return db.SettlementTypeRefund
}

func resolveDispute(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	booking db.Booking,
	settlement db.SettlementType,
) error {
	err := tx.SetDisputeStatus(ctx, db.SetDisputeStatusParams{
		BookingID: booking.ID,
		Status:    resolvedDisputeStatuses[settlement],
	})
	if err != nil {
		return fmt.Errorf("resolve dispute of booking %s: %w", booking.ID, err)
	}
	notification := newBookingNotification(api.NotificationTypeDisputeResolved, booking)
	notification.Parameters.Settlement = settlement
	if err := notifyParties(ctx, tx, booking, notification, booking.BookerID, booking.PerformerID); err != nil {
		return err
	}
	if settlement == db.SettlementTypeRelease {
		return completeBooking(ctx, tx, job, booking)
	}
	return refundDisputedBooking(ctx, tx, job, booking)
}

// refundDisputedBooking cancels booking and its job without counting against either party.
func refundDisputedBooking(ctx context.Context, tx *postgres.Tx, job db.Job, booking db.Booking) error {
	err := tx.SetBookingCancelled(ctx, db.SetBookingCancelledParams{ID: booking.ID, CancelledAt: tx.Now})
	if err != nil {
		return fmt.Errorf("cancel booking %s: %w", booking.ID, err)
	}
	if err := setJobStatus(ctx, tx, job.ID, db.JobStatusCancelled); err != nil {
		return err
	}
	if err := payments.EnqueueSettlement(ctx, tx, booking.ID, db.SettlementTypeRefund); err != nil {
		return err
	}
	return appendBookerEvent(ctx, tx, job, booking.PerformerID, api.ThreadEventTypeDisputeRefunded)
}

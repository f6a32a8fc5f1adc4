package hiring

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/mail"
	"understudy/server/internal/notifications"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
)

const (
	disputeResponseTimeout = 7 * 24 * time.Hour
	disputeDecisionTimeout = 14 * 24 * time.Hour
)

var resolvedDisputeStatuses = map[db.SettlementType]db.DisputeStatus{
	db.SettlementTypeRefund:  db.DisputeStatusRefunded,
	db.SettlementTypeRelease: db.DisputeStatusReleased,
}

// OpenDispute suspends the completion of a booking until the dispute is resolved.
func (s *Service) OpenDispute(ctx context.Context, bookerID, bookingID uuid.UUID, request api.OpenDisputeRequest) (api.Booking, error) {
	return s.runBookingCommand(ctx, bookerID, bookingID, api.BookingActionOpenDispute, func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		deadline := tx.Now.Add(disputeResponseTimeout)
		err := tx.CreateDispute(ctx, db.CreateDisputeParams{
			BookingID:   bookingID,
			Reason:      string(request.Reason),
			Description: strings.TrimSpace(convert.ValueOrZero(request.Description)),
			DeadlineAt:  deadline,
			CreatedAt:   tx.Now,
		})
		if err != nil {
			return fmt.Errorf("create dispute of booking %s: %w", bookingID, err)
		}
		if err := appendBookerEvent(ctx, tx, job, booking.PerformerID, api.ThreadEventTypeDisputeOpened); err != nil {
			return err
		}
		parameters := notifications.Parameters{DeadlineAt: &deadline}
		return notifyBookingParties(ctx, tx, booking, api.NotificationTypeDisputeOpened, parameters, booking.PerformerID)
	})
}

// ContestDispute records the performer's response and asks the operator for a decision.
func (s *Service) ContestDispute(ctx context.Context, performerID, bookingID uuid.UUID, request api.ContestDisputeRequest) (api.Booking, error) {
	response := strings.TrimSpace(request.Response)
	return s.runBookingCommand(ctx, performerID, bookingID, api.BookingActionContestDispute, func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		deadline := tx.Now.Add(disputeDecisionTimeout)
		if err := tx.SetDisputeContested(ctx, db.SetDisputeContestedParams{BookingID: bookingID, Response: response, DeadlineAt: deadline}); err != nil {
			return fmt.Errorf("contest dispute of booking %s: %w", bookingID, err)
		}
		err := tx.EnqueueTask(ctx, mail.OperatorTask{
			Subject: "Contested dispute on booking " + bookingID.String(),
			Body: fmt.Sprintf("The dispute on booking %s needs a decision. Without one, the fee is released to the performer on %s.",
				bookingID, deadline.Format(time.RFC1123)),
		})
		if err != nil {
			return err
		}
		if err := appendPerformerEvent(ctx, tx, job, performerID, api.ThreadEventTypeDisputeContested); err != nil {
			return err
		}
		parameters := notifications.Parameters{DeadlineAt: &deadline}
		return notifyBookingParties(ctx, tx, booking, api.NotificationTypeDisputeContested, parameters, booking.BookerID)
	})
}

// ConcedeDispute resolves a dispute as the performer, with a refund.
func (s *Service) ConcedeDispute(ctx context.Context, performerID, bookingID uuid.UUID) (api.Booking, error) {
	return s.runBookingCommand(ctx, performerID, bookingID, api.BookingActionConcedeDispute, func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		return resolveDispute(ctx, tx, job, booking, db.SettlementTypeRefund)
	})
}

// WithdrawDispute resolves a dispute as the booker, with a release.
func (s *Service) WithdrawDispute(ctx context.Context, bookerID, bookingID uuid.UUID) (api.Booking, error) {
	return s.runBookingCommand(ctx, bookerID, bookingID, api.BookingActionWithdrawDispute, func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		return resolveDispute(ctx, tx, job, booking, db.SettlementTypeRelease)
	})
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

func resolveDispute(ctx context.Context, tx *postgres.Tx, job db.Job, booking db.Booking, settlement db.SettlementType) error {
	err := tx.SetDisputeStatus(ctx, db.SetDisputeStatusParams{BookingID: booking.ID, Status: resolvedDisputeStatuses[settlement]})
	if err != nil {
		return fmt.Errorf("resolve dispute of booking %s: %w", booking.ID, err)
	}
	parameters := notifications.Parameters{Settlement: settlement}
	if err := notifyBookingParties(ctx, tx, booking, api.NotificationTypeDisputeResolved, parameters, booking.BookerID, booking.PerformerID); err != nil {
		return err
	}
	if settlement == db.SettlementTypeRelease {
		return completeBooking(ctx, tx, job, booking)
	}
	return refundDisputedBooking(ctx, tx, job, booking)
}

// refundDisputedBooking cancels booking and its job without counting against either party.
func refundDisputedBooking(ctx context.Context, tx *postgres.Tx, job db.Job, booking db.Booking) error {
	if err := tx.SetBookingCancelled(ctx, db.SetBookingCancelledParams{ID: booking.ID, CancelledAt: tx.Now}); err != nil {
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

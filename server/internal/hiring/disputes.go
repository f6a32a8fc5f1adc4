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
	"understudy/server/internal/postgres"
)

const (
	disputeResponseTimeout = 7 * 24 * time.Hour
	disputeDecisionTimeout = 14 * 24 * time.Hour
)

// OpenDispute suspends the completion of a booking until the dispute is resolved.
func (s *Service) OpenDispute(
	ctx context.Context,
	bookerID, bookingID uuid.UUID,
	request api.OpenDisputeRequest,
) (api.Booking, error) {
	command := func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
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
		notification := newBookingNotification(api.NotificationTypeDisputeOpened, booking)
		notification.Parameters.DeadlineAt = &deadline
		return notifyParties(ctx, tx, booking, notification, booking.PerformerID)
	}
	return s.runBookingCommand(ctx, bookerID, bookingID, api.BookingActionOpenDispute, command)
}

// ContestDispute records the performer's response and asks the operator for a decision.
func (s *Service) ContestDispute(
	ctx context.Context,
	performerID, bookingID uuid.UUID,
	request api.ContestDisputeRequest,
) (api.Booking, error) {
	command := func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		deadline := tx.Now.Add(disputeDecisionTimeout)
		err := tx.SetDisputeContested(ctx, db.SetDisputeContestedParams{
			BookingID:  bookingID,
			Response:   strings.TrimSpace(request.Response),
			DeadlineAt: deadline,
		})
		if err != nil {
			return fmt.Errorf("contest dispute of booking %s: %w", bookingID, err)
		}
		if err := requestOperatorDecision(ctx, tx, bookingID, deadline); err != nil {
			return err
		}
		if err := appendPerformerEvent(ctx, tx, job, performerID, api.ThreadEventTypeDisputeContested); err != nil {
			return err
		}
		notification := newBookingNotification(api.NotificationTypeDisputeContested, booking)
		notification.Parameters.DeadlineAt = &deadline
		return notifyParties(ctx, tx, booking, notification, booking.BookerID)
	}
	return s.runBookingCommand(ctx, performerID, bookingID, api.BookingActionContestDispute, command)
}

func requestOperatorDecision(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID, deadline time.Time) error {
	return tx.EnqueueTask(ctx, mail.OperatorTask{
		Subject: "Contested dispute on booking " + bookingID.String(),
		Body: fmt.Sprintf(
			"The dispute on booking %s needs a decision. Without one, the fee is released to the performer on %s.",
			bookingID,
			deadline.Format(time.RFC1123),
		),
	})
}

package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
)

var errSuggestionNotFavorite = apperror.NewFieldError(
	"suggestedPerformerId",
	api.FieldErrorCodeInvalid,
	"must be one of the caller's favorites",
)

// CancelBooking cancels a booking as its performer, refunds the fee and reopens the job.
func (s *Service) CancelBooking(
	ctx context.Context,
	performerID, bookingID uuid.UUID,
	request api.CancelBookingRequest,
) (api.Booking, error) {
	command := func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		if err := cancelBookingAsPerformer(ctx, tx, job, booking); err != nil {
			return err
		}
		if request.SuggestedPerformerID == nil {
			return nil
		}
		return suggestReplacement(ctx, tx, job, booking, *request.SuggestedPerformerID)
	}
	return s.runBookingCommand(ctx, performerID, bookingID, api.BookingActionCancel, command)
}

// MarkEnRoute tells the booker that the performer has set off.
func (s *Service) MarkEnRoute(ctx context.Context, performerID, bookingID uuid.UUID) (api.Booking, error) {
	command := func(tx *postgres.Tx, job db.Job, booking db.Booking) error {
		if err := tx.SetBookingEnRoute(ctx, db.SetBookingEnRouteParams{ID: bookingID, EnRouteAt: tx.Now}); err != nil {
			return fmt.Errorf("mark booking %s as en route: %w", bookingID, err)
		}
		if err := appendPerformerEvent(ctx, tx, job, performerID, api.ThreadEventTypePerformerEnRoute); err != nil {
			return err
		}
		notification := newBookingNotification(api.NotificationTypePerformerEnRoute, booking)
		return notifyParties(ctx, tx, booking, notification, booking.BookerID)
	}
	return s.runBookingCommand(ctx, performerID, bookingID, api.BookingActionMarkEnRoute, command)
}

// runBookingCommand runs command with the job locked if userID may perform action, and returns the
// resulting booking.
func (s *Service) runBookingCommand(
	ctx context.Context,
	userID, bookingID uuid.UUID,
	action api.BookingAction,
	command func(*postgres.Tx, db.Job, db.Booking) error,
) (api.Booking, error) {
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		booking, err := tx.GetUserBooking(ctx, db.GetUserBookingParams{ID: bookingID, UserID: userID})
		if err != nil {
			return postgres.MapNotFound(err)
		}
		if _, err := lockParties(ctx, tx, userID); err != nil {
			return err
		}
		return runJobCommand(ctx, tx, booking.JobID, func(job db.Job) error {
			state, err := loadBookingState(ctx, tx.Queries, tx.Now, userID, bookingID)
			if err != nil {
				return err
			}
			if err := state.checkAction(action); err != nil {
				return err
			}
			return command(tx, job, state.booking)
		})
	})
	if err != nil {
		return api.Booking{}, err
	}
	return s.GetBooking(ctx, userID, bookingID)
}

// suggestReplacement makes replacementID a candidate for job. A replacement who cannot take the job
// is left out silently: a refusal would reveal their blocks and schedule, and delay the cancellation.
func suggestReplacement(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	booking db.Booking,
	replacementID uuid.UUID,
) error {
	isFavorite, err := tx.IsFavoritePerformer(ctx, db.IsFavoritePerformerParams{
		UserID:      booking.PerformerID,
		PerformerID: replacementID,
	})
	if err != nil {
		return fmt.Errorf("check favorite %s: %w", replacementID, err)
	}
	if !isFavorite {
		return errSuggestionNotFavorite
	}
	err = tx.SetSuggestedPerformer(ctx, db.SetSuggestedPerformerParams{ID: booking.ID, PerformerID: replacementID})
	if err != nil {
		return fmt.Errorf("suggest replacement for booking %s: %w", booking.ID, err)
	}
	isEligible, err := isEligibleRecipient(ctx, tx, job, replacementID)
	if err != nil {
		return err
	}
	if !isEligible {
		return nil
	}
	notification := newApplicantsNotification(api.NotificationTypeReplacementSuggested, job, booking.PerformerID)
	notification.PerformerID = &replacementID
	return notifications.Create(ctx, tx, notification, job.BookerID)
}

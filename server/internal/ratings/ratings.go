// Package ratings lets each party of a completed booking rate the other once.
package ratings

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

var (
	errAlreadyRated = apperror.New(api.ErrorCodeAlreadyRated, "caller has already rated the booking")
	errNotCompleted = apperror.New(api.ErrorCodeInvalidTransition, "only a completed booking can be rated")
)

// CheckCanRate returns the reason why a party cannot rate booking, or nil.
func CheckCanRate(booking db.Booking, hasRated bool) error {
	switch {
	case booking.Status != db.BookingStatusCompleted:
		return errNotCompleted
	case hasRated:
		return errAlreadyRated
	default:
		return nil
	}
}

// CreateRating stores the rating that fromID gives the other party of booking, and maintains that
// party's rating_sum and rating_count. The caller has locked both users and the job.
func CreateRating(
	ctx context.Context,
	tx *postgres.Tx,
	booking db.Booking,
	fromID uuid.UUID,
	request api.RatingRequest,
) (api.Rating, error) {
	existing, err := postgres.MapOptional(tx.GetGivenRating(ctx, db.GetGivenRatingParams{
		FromID:    fromID,
		BookingID: booking.ID,
	}))
	if err != nil {
		return api.Rating{}, fmt.Errorf("get rating of booking %s: %w", booking.ID, err)
	}
	if existing != nil && existing.ID == request.ID {
		return toRating(*existing), nil
	}
	if err := CheckCanRate(booking, existing != nil); err != nil {
		return api.Rating{}, err
	}
	rating, err := insertRating(ctx, tx, booking, fromID, request)
	return toRating(rating), err
}

func toRating(rating db.Rating) api.Rating {
	return api.Rating{
		ID:        rating.ID,
		BookingID: rating.BookingID,
		FromID:    rating.FromID,
		ToID:      rating.ToID,
		Stars:     rating.Stars,
	}
}

func insertRating(
	ctx context.Context,
	tx *postgres.Tx,
	booking db.Booking,
	fromID uuid.UUID,
	request api.RatingRequest,
) (db.Rating, error) {
	toID := booking.BookerID
	if fromID == booking.BookerID {
		toID = booking.PerformerID
	}
	rating, err := tx.CreateRating(ctx, db.CreateRatingParams{
		ID: request.ID, BookingID: booking.ID, FromID: fromID, ToID: toID, Stars: request.Stars, CreatedAt: tx.Now,
	})
	if postgres.IsConstraintViolation(err, "ratings_pkey") {
		return rating, apperror.ErrIDConflict
	}
	if err != nil {
		return rating, fmt.Errorf("create rating %s: %w", request.ID, err)
	}
	if err := tx.AddUserRating(ctx, db.AddUserRatingParams{ID: toID, Stars: rating.Stars}); err != nil {
		return rating, fmt.Errorf("add rating to user %s: %w", toID, err)
	}
	return rating, notifications.Create(ctx, tx, notifications.Input{
		Type:       api.NotificationTypeRatingReceived,
		RefType:    api.NotificationRefTypeBooking,
		RefID:      booking.ID,
		JobID:      booking.JobID,
		ActorID:    &fromID,
		Parameters: notifications.Parameters{Stars: rating.Stars},
	}, toID)
}

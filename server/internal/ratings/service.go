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
	"understudy/server/internal/realtime"
)

var (
	errAlreadyRated = apperror.New(api.ErrorCodeAlreadyRated, "caller has already rated the booking")
	errNotCompleted = apperror.New(api.ErrorCodeInvalidTransition, "only a completed booking can be rated")
)

// Service stores ratings and maintains users.rating_sum and users.rating_count.
type Service struct {
	database *postgres.Database
}

// NewService returns a Service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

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

// CreateRating stores the rating that userID gives the other party of a booking.
func (s *Service) CreateRating(
	ctx context.Context,
	userID, bookingID uuid.UUID,
	request api.RatingRequest,
) (api.Rating, error) {
	rating, err := postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (db.Rating, error) {
		booking, err := tx.GetUserBooking(ctx, db.GetUserBookingParams{ID: bookingID, UserID: userID})
		if err != nil {
			return db.Rating{}, postgres.MapNotFound(err)
		}
		if _, err := tx.LockUsers(ctx, []uuid.UUID{booking.BookerID, booking.PerformerID}); err != nil {
			return db.Rating{}, fmt.Errorf("lock parties of booking %s: %w", bookingID, err)
		}
		existing, err := postgres.MapOptional(tx.GetGivenRating(ctx, db.GetGivenRatingParams{
			FromID:    userID,
			BookingID: bookingID,
		}))
		if err != nil {
			return db.Rating{}, fmt.Errorf("get rating of booking %s: %w", bookingID, err)
		}
		if existing != nil && existing.ID == request.ID {
			return *existing, nil
		}
		if err := CheckCanRate(booking, existing != nil); err != nil {
			return db.Rating{}, err
		}
		return insertRating(ctx, tx, booking, userID, request)
	})
	return api.Rating{
		ID:        rating.ID,
		BookingID: rating.BookingID,
		FromID:    rating.FromID,
		ToID:      rating.ToID,
		Stars:     rating.Stars,
	}, err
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
	err = notifications.Create(ctx, tx, notifications.Input{
		Type:       api.NotificationTypeRatingReceived,
		RefType:    api.NotificationRefTypeBooking,
		RefID:      booking.ID,
		JobID:      booking.JobID,
		ActorID:    &fromID,
		Parameters: notifications.Parameters{Stars: rating.Stars},
	}, toID)
	if err != nil {
		return rating, err
	}
	return rating, realtime.PublishJobUpdated(ctx, tx, booking.JobID)
}

package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
	"understudy/server/internal/ratings"
)

// CreateRating stores the rating that userID gives the other party of a booking. It runs as a job
// command, because the booking's completion may be due.
func (s *Service) CreateRating(
	ctx context.Context,
	userID, bookingID uuid.UUID,
	request api.RatingRequest,
) (rating api.Rating, err error) {
	bookingKey := db.GetUserBookingParams{ID: bookingID, UserID: userID}
	err = s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		booking, err := tx.GetUserBooking(ctx, bookingKey)
		if err != nil {
			return postgres.MapNotFound(err)
		}
		if _, err := lockParties(ctx, tx, userID, booking.BookerID, booking.PerformerID); err != nil {
			return err
		}
		return runJobCommand(ctx, tx, booking.JobID, func(db.Job) error {
			if booking, err = tx.GetUserBooking(ctx, bookingKey); err != nil {
				return fmt.Errorf("reload booking %s: %w", bookingID, err)
			}
			rating, err = ratings.CreateRating(ctx, tx, booking, userID, request)
			return err
		})
	})
	return rating, err
}

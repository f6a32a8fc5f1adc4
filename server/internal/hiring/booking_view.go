package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/chat"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/moderation"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

// ListBookings returns the bookings of userID in either role, latest start first.
func (s *Service) ListBookings(
	ctx context.Context,
	userID uuid.UUID,
	params api.ListBookingsParams,
) (api.BookingSummaryPage, error) {
	page, err := postgres.ParsePage(params.Cursor, params.Limit, postgres.NewestFirst)
	if err != nil {
		return api.BookingSummaryPage{}, err
	}
	rows, err := s.database.ListUserBookings(ctx, db.ListUserBookingsParams{
		UserID:    userID,
		Status:    convert.StringPointer[db.BookingStatus](params.Status),
		AfterTime: page.After.Time,
		AfterID:   page.After.ID,
		RowLimit:  page.RowLimit(),
	})
	if err != nil {
		return api.BookingSummaryPage{}, fmt.Errorf("list bookings of user %s: %w", userID, err)
	}
	rows, nextCursor := postgres.TrimPage(page, rows, func(row db.ListUserBookingsRow) postgres.TimeKey {
		return postgres.TimeKey{Time: row.Booking.StartsAt, ID: row.Booking.ID}
	})
	return api.BookingSummaryPage{Items: convert.Slice(rows, toBookingSummary), NextCursor: nextCursor}, nil
}

// GetBooking returns a booking to one of its two parties.
func (s *Service) GetBooking(ctx context.Context, userID, bookingID uuid.UUID) (api.Booking, error) {
	state, err := loadBookingState(ctx, s.database.Queries, s.database.Now(), userID, bookingID)
	if err != nil {
		return api.Booking{}, err
	}
	payment, err := s.payments.GetPayment(ctx, userID, state.booking.PaymentID)
	if err != nil {
		return api.Booking{}, err
	}
	response := toBooking(state, payment)
	if response.Job, err = s.jobs.GetJob(ctx, userID, response.JobID); err != nil {
		return api.Booking{}, err
	}
	response.JobVersion = response.Job.Version
	response.Performer, err = profiles.LoadSummary(ctx, s.database.Queries, state.now, response.PerformerID)
	if err != nil {
		return api.Booking{}, err
	}
	if state.isConfirmed() {
		response.ContactPhone, err = s.getSharedPhone(ctx, userID, getOtherPartyID(state.booking, userID))
	}
	return response, err
}

// getSharedPhone returns the number of ownerID if they share it and no block separates the two users.
func (s *Service) getSharedPhone(ctx context.Context, viewerID, ownerID uuid.UUID) (*string, error) {
	owner, err := s.database.GetUser(ctx, ownerID)
	if err != nil {
		return nil, fmt.Errorf("get user %s: %w", ownerID, err)
	}
	if !owner.SharePhone {
		return nil, nil
	}
	isBlocked, err := moderation.IsBlocked(ctx, s.database.Queries, viewerID, ownerID)
	if err != nil {
		return nil, err
	}
	if isBlocked {
		return nil, nil
	}
	return owner.Phone, nil
}

func toBookingSummary(row db.ListUserBookingsRow) api.BookingSummary {
	booking := row.Booking
	return api.BookingSummary{
		ID:          booking.ID,
		JobID:       booking.JobID,
		JobVersion:  row.JobVersion,
		BookerID:    booking.BookerID,
		PerformerID: booking.PerformerID,
		FeeMinor:    booking.FeeMinor,
		Currency:    booking.Currency,
		PaymentID:   booking.PaymentID,
		Status:      api.BookingStatus(booking.Status),
		StartsAt:    booking.StartsAt,
		EndsAt:      booking.EndsAt,
		CreatedAt:   booking.CreatedAt,
	}
}

func toBooking(state bookingState, payment api.Payment) api.Booking {
	booking := state.booking
	response := api.Booking{
		ID:                    booking.ID,
		JobID:                 booking.JobID,
		BookerID:              booking.BookerID,
		PerformerID:           booking.PerformerID,
		Role:                  getRole(booking, state.userID),
		ThreadID:              chat.DeriveThreadID(booking.JobID, booking.PerformerID),
		FeeMinor:              booking.FeeMinor,
		Currency:              booking.Currency,
		PaymentID:             payment.ID,
		PaymentStatus:         payment.Status,
		SettlementType:        payment.SettlementType,
		AwaitingPayoutAccount: payment.AwaitingPayoutAccount,
		Status:                api.BookingStatus(booking.Status),
		AllowedActions:        state.listAllowedActions(),
		StartsAt:              booking.StartsAt,
		EndsAt:                booking.EndsAt,
		EnRouteAt:             booking.EnRouteAt,
		CreatedAt:             booking.CreatedAt,
	}
	if booking.CancelledBy != nil {
		response.CancelledBy = new(getRole(booking, *booking.CancelledBy))
	}
	if state.rating != nil {
		response.RatingStars = &state.rating.Stars
	}
	if dispute := state.dispute; dispute != nil {
		response.Dispute = &api.Dispute{
			Status:      api.DisputeStatus(dispute.Status),
			Reason:      api.DisputeReason(dispute.Reason),
			Description: dispute.Description,
			Response:    dispute.Response,
			DeadlineAt:  dispute.DeadlineAt,
			CreatedAt:   dispute.CreatedAt,
		}
	}
	return response
}

func getRole(booking db.Booking, userID uuid.UUID) api.Role {
	if userID == booking.BookerID {
		return api.RoleBooker
	}
	return api.RolePerformer
}

package hiring

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
)

// PreviewDeletion lists what ApplyDeletion would do at now.
func PreviewDeletion(
	ctx context.Context,
	queries *db.Queries,
	now time.Time,
	userID uuid.UUID,
) (api.DeletionPreview, error) {
	usage, err := queries.GetPlanUsage(ctx, db.GetPlanUsageParams{UserID: userID, Now: now})
	if err != nil {
		return api.DeletionPreview{}, fmt.Errorf("count jobs and applications of user %s: %w", userID, err)
	}
	pendingOfferCount, err := queries.CountPendingUserOffers(ctx, userID)
	if err != nil {
		return api.DeletionPreview{}, fmt.Errorf("count offers of user %s: %w", userID, err)
	}
	bookings, err := queries.ListConfirmedUserBookings(ctx, userID)
	if err != nil {
		return api.DeletionPreview{}, fmt.Errorf("list bookings of user %s: %w", userID, err)
	}
	payouts, err := queries.SumForfeitedPayouts(ctx, db.SumForfeitedPayoutsParams{PayeeID: userID, Now: now})
	if err != nil {
		return api.DeletionPreview{}, fmt.Errorf("sum payouts of user %s: %w", userID, err)
	}
	return api.DeletionPreview{
		OpenJobCount:           usage.OpenJobCount,
		ActiveApplicationCount: usage.ActiveApplicationCount,
		PendingOfferCount:      pendingOfferCount,
		Bookings: convert.Slice(bookings, func(row db.ListConfirmedUserBookingsRow) api.DeletionEffect {
			return toDeletionEffect(row.Job, row.Booking, userID, now)
		}),
		ForfeitedPayouts: convert.Slice(payouts, func(row db.SumForfeitedPayoutsRow) api.Money {
			return api.Money(row)
		}),
	}, nil
}

func toDeletionEffect(job db.Job, booking db.Booking, userID uuid.UUID, now time.Time) api.DeletionEffect {
	effect := api.DeletionEffect{
		BookingID: booking.ID,
		Job:       jobmodel.ToSummary(job),
		Role:      getRole(booking, userID),
		FeeMinor:  booking.FeeMinor,
	}
	if !jobmodel.IsCancellable(job, now) {
		return effect
	}
	settlement := db.SettlementTypeRefund
	if effect.Role == api.RoleBooker {
		settlement = jobmodel.GetCancellationSettlement(job.StartsAt, now)
	}
	effect.CancellationSettlement = new(api.SettlementType(settlement))
	return effect
}

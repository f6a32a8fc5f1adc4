package hiring

import (
	"context"
	"fmt"
	"time"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

// reminderOffsets are the times before the start at which both parties are reminded, earliest first.
var reminderOffsets = []time.Duration{24 * time.Hour, 3 * time.Hour}

// getNextReminderTime returns the first reminder time after now, or nil.
func getNextReminderTime(startsAt, now time.Time) *time.Time {
	for _, offset := range reminderOffsets {
		if reminderTime := startsAt.Add(-offset); reminderTime.After(now) {
			return &reminderTime
		}
	}
	return nil
}

// sendReminder sends the due reminder of booking, unless it has started, and schedules the next.
func sendReminder(ctx context.Context, tx *postgres.Tx, booking db.Booking) error {
	err := tx.SetNextReminder(ctx, db.SetNextReminderParams{
		ID:             booking.ID,
		NextReminderAt: getNextReminderTime(booking.StartsAt, tx.Now),
	})
	if err != nil {
		return fmt.Errorf("schedule reminder of booking %s: %w", booking.ID, err)
	}
	if !tx.Now.Before(booking.StartsAt) {
		return nil
	}
	notification := newBookingNotification(api.NotificationTypeBookingReminder, booking)
	return notifyParties(ctx, tx, booking, notification, booking.BookerID, booking.PerformerID)
}

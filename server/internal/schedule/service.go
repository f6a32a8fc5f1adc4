// Package schedule lists a user's jobs, applications and bookings together. The SQL view
// schedule_entries derives each item's status.
package schedule

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
)

// activeStatuses are listed first, in this order.
var activeStatuses = convert.Strings[string]([]api.ScheduleStatus{
	api.ScheduleStatusOffered,
	api.ScheduleStatusDisputed,
	api.ScheduleStatusBooked,
	api.ScheduleStatusOpen,
	api.ScheduleStatusApplied,
})

var errInvalidMonth = apperror.NewFieldError("month", api.FieldErrorCodeInvalid, "must have the format YYYY-MM")

// Service reads schedules.
type Service struct {
	database *postgres.Database
}

// entry is a job in a user's schedule, before its details are loaded.
type entry struct {
	JobID  uuid.UUID
	Status string
}

// entryKey is the schedule's sort key. The zero value precedes every entry.
type entryKey struct {
	StatusIndex int32     `json:"statusIndex"`
	StartKey    int64     `json:"startKey"`
	JobID       uuid.UUID `json:"jobId"`
}

// NewService returns a Service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

// ListSchedule returns the active items by status and start, and then the rest, latest start first.
func (s *Service) ListSchedule(
	ctx context.Context,
	userID uuid.UUID,
	params api.ListScheduleParams,
) (api.ScheduleItemPage, error) {
	page, err := postgres.ParsePage(params.Cursor, params.Limit, entryKey{})
	if err != nil {
		return api.ScheduleItemPage{}, err
	}
	rows, err := s.database.ListScheduleEntries(ctx, db.ListScheduleEntriesParams{
		UserID: userID, ActiveStatuses: activeStatuses, RowLimit: page.RowLimit(),
		AfterStatusIndex: page.After.StatusIndex, AfterStartKey: page.After.StartKey, AfterID: page.After.JobID,
	})
	if err != nil {
		return api.ScheduleItemPage{}, fmt.Errorf("list schedule entries: %w", err)
	}
	rows, nextCursor := postgres.TrimPage(page, rows, func(row db.ListScheduleEntriesRow) entryKey {
		return entryKey{StatusIndex: row.StatusIndex, StartKey: row.StartKey, JobID: row.JobID}
	})
	items, err := s.loadItems(ctx, userID, convert.Slice(rows, func(row db.ListScheduleEntriesRow) entry {
		return entry{JobID: row.JobID, Status: row.Status}
	}))
	return api.ScheduleItemPage{Items: items, NextCursor: nextCursor}, err
}

// ListMonth returns the items whose venue-local date is in month, given as YYYY-MM, by start.
func (s *Service) ListMonth(ctx context.Context, userID uuid.UUID, month string) (api.ScheduleItemList, error) {
	firstDate, err := time.Parse("2006-01", month)
	if err != nil {
		return api.ScheduleItemList{}, errInvalidMonth
	}
	rows, err := s.database.ListScheduleEntriesByDate(ctx, db.ListScheduleEntriesByDateParams{
		UserID: userID, DateFrom: firstDate, DateBefore: firstDate.AddDate(0, 1, 0),
	})
	if err != nil {
		return api.ScheduleItemList{}, fmt.Errorf("list schedule entries of %s: %w", month, err)
	}
	entries := convert.Slice(rows, func(row db.ListScheduleEntriesByDateRow) entry { return entry(row) })
	items, err := s.loadItems(ctx, userID, entries)
	return api.ScheduleItemList{Items: items}, err
}

// loadItems adds the details of all entries in one query and keeps their order.
func (s *Service) loadItems(ctx context.Context, userID uuid.UUID, entries []entry) ([]api.ScheduleItem, error) {
	rows, err := s.database.ListJobParticipations(ctx, db.ListJobParticipationsParams{
		ViewerID: userID,
		JobIDs:   convert.Slice(entries, func(entry entry) uuid.UUID { return entry.JobID }),
	})
	if err != nil {
		return nil, fmt.Errorf("list job participations: %w", err)
	}
	rowsByJobID := make(map[uuid.UUID]db.ListJobParticipationsRow, len(rows))
	for _, row := range rows {
		rowsByJobID[row.Job.ID] = row
	}

	return convert.Slice(entries, func(entry entry) api.ScheduleItem {
		row, role := rowsByJobID[entry.JobID], api.RolePerformer
		if row.Job.BookerID == userID {
			role = api.RoleBooker
		}
		return api.ScheduleItem{
			Job:            jobmodel.ToSummary(row.Job),
			Role:           role,
			Status:         api.ScheduleStatus(entry.Status),
			FeeMinor:       row.AgreedFeeMinor,
			OfferID:        row.OfferID,
			BookingID:      row.BookingID,
			PaymentStatus:  convert.StringPointer[api.PaymentStatus](row.PaymentStatus),
			ApplicantCount: row.ApplicantCount,
			PerformerName:  row.PerformerName,
		}
	}), nil
}

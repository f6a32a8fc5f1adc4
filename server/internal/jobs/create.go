package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/matching"
	"understudy/server/internal/plans"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

// CreateJob publishes a job. Repeating request.ID returns the job to its booker unchanged.
func (s *Service) CreateJob(ctx context.Context, bookerID uuid.UUID, request api.JobRequest) (api.Job, error) {
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) error { return createJob(ctx, tx, bookerID, request) })
	if err != nil {
		return api.Job{}, err
	}
	return s.GetJob(ctx, bookerID, request.ID)
}

func createJob(ctx context.Context, tx *postgres.Tx, bookerID uuid.UUID, request api.JobRequest) error {
	booker, err := profiles.LockActiveUser(ctx, tx, bookerID)
	if err != nil {
		return err
	}
	existing, err := postgres.MapOptional(tx.GetJob(ctx, request.ID))
	if err != nil {
		return fmt.Errorf("get job %s: %w", request.ID, err)
	}
	if existing != nil {
		if existing.BookerID != bookerID {
			return apperror.ErrIDConflict
		}
		return nil
	}

	job, err := applyRequest(ctx, tx, db.Job{ID: request.ID, BookerID: bookerID}, request)
	if err != nil {
		return err
	}
	if err := plans.CheckLimit(ctx, tx, booker, api.LimitNameOpenJobs); err != nil {
		return err
	}
	if err := saveRequestedVenue(ctx, tx, booker, &job, request); err != nil {
		return err
	}
	return saveJob(ctx, tx, job)
}

// saveJob inserts job, or updates it and increments its version, and alerts the performers who now match.
func saveJob(ctx context.Context, tx *postgres.Tx, job db.Job) error {
	rowCount, err := tx.UpsertJob(ctx, db.UpsertJobParams{
		ID: job.ID, BookerID: job.BookerID, CreatedAt: tx.Now,
		VenueID: job.VenueID, VenueName: job.VenueName, Address: job.Address, AccessNotes: job.AccessNotes,
		Lat: job.Lat, Lng: job.Lng, Town: job.Town, TimeZone: job.TimeZone,
		Title: job.Title, ActKind: job.ActKind, Skill: job.Skill,
		LocalDate: job.LocalDate, StartTime: job.StartTime, EndTime: job.EndTime, EndsNextDay: job.EndsNextDay,
		ArrivalTime:         job.ArrivalTime,
		StartsAt:            job.StartsAt,
		EndsAt:              job.EndsAt,
		ApplicationDeadline: job.ApplicationDeadline,
		FeeMinor:            job.FeeMinor, Currency: job.Currency, PaymentTerms: job.PaymentTerms,
		Bring: job.Bring, Notes: job.Notes, DressCode: job.DressCode,
	})
	if err != nil {
		return fmt.Errorf("upsert job %s: %w", job.ID, err)
	}
	if rowCount == 0 {
		return apperror.ErrIDConflict
	}
	return matching.EnqueueJobAlerts(ctx, tx, job.ID)
}

package hiring

import (
	"context"
	"errors"
	"fmt"

	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
)

// RunSweep applies every deadline that has been reached, in one transaction per job, so that a
// job that fails does not delay the others.
func (s *Service) RunSweep(ctx context.Context) error {
	now := s.database.Now()
	jobIDs, err := s.database.ListJobIDsWithDueDeadlines(ctx, db.ListJobIDsWithDueDeadlinesParams{
		Now:                now,
		LatestCompletedEnd: now.Add(-jobmodel.ReleaseDelay),
	})
	if err != nil {
		return fmt.Errorf("list jobs with due deadlines: %w", err)
	}
	var sweepErrors []error
	for _, jobID := range jobIDs {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		err := s.database.RunTx(ctx, func(tx *postgres.Tx) error {
			// Every command begins by applying the deadlines, so an empty one suffices.
			return runJobCommand(ctx, tx, jobID, func(db.Job) error { return nil })
		})
		if err != nil {
			sweepErrors = append(sweepErrors, err)
		}
	}
	return errors.Join(sweepErrors...)
}

// applyDeadlines performs the transition, if any, that the clock has triggered for a locked job.
func applyDeadlines(ctx context.Context, tx *postgres.Tx, job db.Job) error {
	isUnfilled := job.Status == db.JobStatusOpen || job.Status == db.JobStatusOffered
	switch {
	case isUnfilled && !tx.Now.Before(job.StartsAt):
		return expireJob(ctx, tx, job)
	case job.Status == db.JobStatusOffered:
		return applyOfferDeadline(ctx, tx, job)
	case job.Status == db.JobStatusBooked:
		return applyBookingDeadlines(ctx, tx, job)
	default:
		return nil
	}
}

func applyOfferDeadline(ctx context.Context, tx *postgres.Tx, job db.Job) error {
	offer, err := tx.GetPendingOffer(ctx, job.ID)
	if err != nil {
		return fmt.Errorf("get pending offer: %w", err)
	}
	if tx.Now.Before(offer.ExpiresAt) {
		return nil
	}
	if err := closeOffer(ctx, tx, job, offer, offerExpiry, job.BookerID); err != nil {
		return err
	}
	return advanceOfferQueue(ctx, tx, job, offer, offerExpiry)
}

func applyBookingDeadlines(ctx context.Context, tx *postgres.Tx, job db.Job) error {
	booking, err := tx.GetJobBooking(ctx, job.ID)
	if err != nil {
		return fmt.Errorf("get booking: %w", err)
	}
	if booking.NextReminderAt != nil && !tx.Now.Before(*booking.NextReminderAt) {
		if err := sendReminder(ctx, tx, booking); err != nil {
			return err
		}
	}
	dispute, err := postgres.MapOptional(tx.GetDispute(ctx, booking.ID))
	switch {
	case err != nil:
		return fmt.Errorf("get dispute: %w", err)
	case dispute != nil && !tx.Now.Before(dispute.DeadlineAt):
		return resolveDispute(ctx, tx, job, booking, getDefaultSettlement(*dispute))
	case dispute == nil && isCompletionDue(booking, tx.Now):
		return completeBooking(ctx, tx, job, booking)
	default:
		return nil
	}
}

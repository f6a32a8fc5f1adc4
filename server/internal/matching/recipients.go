package matching

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

// The refusals of CheckOfferRecipient. ErrPerformerUnavailable hides its cause, which may be a block.
var (
	ErrPerformerUnavailable = apperror.New(
		api.ErrorCodePerformerUnavailable,
		"performer cannot receive an offer for the job",
	)
	ErrBookingOverlap = apperror.New(
		api.ErrorCodeBookingOverlap,
		"performer has a confirmed booking that overlaps the job",
	)
)

// CheckOfferRecipient returns nil if performerID is an active applicant, a standby match, a favorite
// or a suggested replacement for job, and is free at its time. It does not check the job's status.
func CheckOfferRecipient(ctx context.Context, tx *postgres.Tx, job db.Job, performerID uuid.UUID) error {
	performer, err := tx.GetJobPerformer(ctx, db.GetJobPerformerParams{JobID: job.ID, PerformerID: performerID})
	switch {
	case postgres.IsNoRows(err):
		return ErrPerformerUnavailable
	case err != nil:
		return fmt.Errorf("get performer %s for job %s: %w", performerID, job.ID, err)
	}
	if !performer.IsApplicant {
		isCandidate, err := tx.IsJobCandidate(ctx, db.IsJobCandidateParams{
			JobID:       job.ID,
			PerformerID: performerID,
			Now:         tx.Now,
		})
		if err != nil {
			return fmt.Errorf("check candidate %s for job %s: %w", performerID, job.ID, err)
		}
		if !isCandidate {
			return ErrPerformerUnavailable
		}
	}
	if performer.HasOverlappingBooking {
		return ErrBookingOverlap
	}
	return nil
}

package hiring

import (
	"context"

	"github.com/google/uuid"

	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

// findApplication returns the application of performerID for jobID, or nil.
func findApplication(ctx context.Context, tx *postgres.Tx, jobID, performerID uuid.UUID) (*db.Application, error) {
	return postgres.MapOptional(tx.GetViewerApplication(ctx, db.GetViewerApplicationParams{
		JobID:    jobID,
		ViewerID: performerID,
	}))
}

func setApplicationStatus(
	ctx context.Context,
	tx *postgres.Tx,
	jobID, performerID uuid.UUID,
	status db.ApplicationStatus,
) error {
	return tx.SetApplicationStatus(ctx, db.SetApplicationStatusParams{
		JobID:       jobID,
		PerformerID: performerID,
		Status:      status,
	})
}

func recordBookerDecline(ctx context.Context, tx *postgres.Tx, jobID, performerID uuid.UUID) error {
	return tx.UpsertBookerDecision(ctx, db.UpsertBookerDecisionParams{
		JobID:         jobID,
		PerformerID:   performerID,
		Status:        db.ApplicationStatusDeclined,
		DeclineReason: new(db.DeclineReasonBookerDeclined),
		CreatedAt:     tx.Now,
	})
}

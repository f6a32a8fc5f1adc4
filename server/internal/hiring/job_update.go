package hiring

import (
	"context"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/jobs"
	"understudy/server/internal/postgres"
)

// UpdateJob edits a job of bookerID. It runs as a job command, because an expired offer unlocks the
// job's terms.
func (s *Service) UpdateJob(ctx context.Context, bookerID, jobID uuid.UUID, request api.JobRequest) (api.Job, error) {
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.GetBookerJob(ctx, db.GetBookerJobParams{ID: jobID, BookerID: bookerID}); err != nil {
			return postgres.MapNotFound(err)
		}
		booker, err := lockParties(ctx, tx, bookerID)
		if err != nil {
			return err
		}
		return runJobCommand(ctx, tx, jobID, func(job db.Job) error {
			return jobs.UpdateJob(ctx, tx, booker, job, request)
		})
	})
	if err != nil {
		return api.Job{}, err
	}
	return s.jobs.GetJob(ctx, bookerID, jobID)
}

// Package jobs publishes, edits, shows and searches jobs. Package hiring changes their status.
package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
)

// Service reads and writes jobs.
type Service struct {
	database  *postgres.Database
	publicURL string
}

// NewService returns a Service. publicURL is the origin of share links.
func NewService(database *postgres.Database, publicURL string) *Service {
	return &Service{database: database, publicURL: publicURL}
}

// EraseUserData removes all text that the user wrote from their jobs. Each title becomes the act's
// name, which still identifies the job in the other party's payment history.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	acts, err := tx.ListBookerJobActs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list acts of jobs: %w", err)
	}
	for _, act := range acts {
		err := tx.EraseBookerJobText(ctx, db.EraseBookerJobTextParams{
			BookerID: userID,
			ActKind:  act.ActKind,
			Skill:    act.Skill,
			Title:    jobmodel.GetActName(act.ActKind, act.Skill),
		})
		if err != nil {
			return fmt.Errorf("erase text of %s jobs: %w", act.ActKind, err)
		}
	}
	return nil
}

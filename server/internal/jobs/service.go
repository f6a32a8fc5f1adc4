// Package jobs publishes, edits, shows and searches jobs. Package hiring changes their status.
package jobs

import (
	"context"

	"github.com/google/uuid"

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

// EraseUserData blanks the addresses and free text of the user's jobs. Titles and venue names stay,
// because they identify a job in the other party's payment history.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	return tx.EraseBookerJobText(ctx, userID)
}

package schedule

import (
	"understudy/server/internal/postgres"
)

// Service implements the schedule operations.
type Service struct {
	database *postgres.Database
}

// NewService returns the service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

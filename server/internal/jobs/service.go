package jobs

import (
	"understudy/server/internal/postgres"
)

// Service implements the jobs operations.
type Service struct {
	database *postgres.Database
}

// NewService returns the service.
func NewService(database *postgres.Database, _ string) *Service {
	return &Service{database: database}
}

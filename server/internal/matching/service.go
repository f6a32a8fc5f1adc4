package matching

import (
	"context"
	"github.com/riverqueue/river"
	"understudy/server/internal/postgres"
)

// Service implements the matching operations.
type Service struct {
	database *postgres.Database
}

// NewService returns the service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

// RegisterWorkers adds the task workers.
func (s *Service) RegisterWorkers(*river.Workers) {}

// RunSweep applies the deadlines that have passed.
func (s *Service) RunSweep(context.Context) error { return nil }

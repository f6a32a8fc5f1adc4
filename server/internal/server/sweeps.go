package server

import (
	"context"
	"errors"
	"fmt"
	"time"

	"understudy/server/internal/httpapi"
)

const sweepInterval = 15 * time.Second

// sweep applies the deadlines that have passed. Every instance runs it, so it is idempotent.
type sweep struct {
	name string
	run  func(ctx context.Context) error
}

func listSweeps(services httpapi.Services) []sweep {
	return []sweep{
		{name: "hiring", run: services.Hiring.RunSweep},
		{name: "plans", run: services.Plans.RunSweep},
		{name: "matching", run: services.Matching.RunSweep},
		{name: "auth", run: services.Auth.RunSweep},
		{name: "photos", run: services.Photos.RunSweep},
	}
}

// RunSweeps runs every sweep once. A failed sweep does not prevent the later ones.
func (s *Server) RunSweeps(ctx context.Context) error {
	var errs []error
	for _, sweep := range listSweeps(s.Services) {
		if err := sweep.run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run %s sweep: %w", sweep.name, err))
		}
	}
	return errors.Join(errs...)
}

// repeatSweep runs sweep at once and then every sweepInterval, until ctx is cancelled.
func (s *Server) repeatSweep(ctx context.Context, sweep sweep) {
	ticker := time.NewTicker(sweepInterval)
	defer ticker.Stop()
	for {
		if err := sweep.run(ctx); err == nil {
			s.metrics.sweepSuccessTimes.WithLabelValues(sweep.name).SetToCurrentTime()
		} else if ctx.Err() == nil {
			s.Logger.ErrorContext(ctx, "sweep failed", "sweep", sweep.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

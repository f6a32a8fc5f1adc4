// Package hiring performs every status transition of jobs, applications, offers, bookings and
// disputes. docs/product-rules.md has the transition table.
//
// The job's row lock serialises all of them. A transaction locks users before jobs, each in id order.
package hiring

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/jobs"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
	"understudy/server/internal/realtime"
)

// errRepeated is a guard's result for a transition that has already happened. The command
// succeeds without an effect, and the action is not among the allowed actions.
var errRepeated = errors.New("transition has already happened")

// Service begins the transactions of users' commands and builds their responses.
type Service struct {
	database *postgres.Database
	jobs     *jobs.Service
	payments *payments.Service
}

// NewService returns a Service.
func NewService(database *postgres.Database, jobsService *jobs.Service, paymentsService *payments.Service) *Service {
	return &Service{database: database, jobs: jobsService, payments: paymentsService}
}

// runJobCommand locks a job, applies the deadlines that it has reached, runs command on the
// result, and publishes job.updated. No command therefore depends on when the last sweep ran.
func runJobCommand(ctx context.Context, tx *postgres.Tx, jobID uuid.UUID, command func(job db.Job) error) error {
	job, err := tx.LockJob(ctx, jobID)
	if err != nil {
		return postgres.MapNotFound(err)
	}
	if err := applyDeadlines(ctx, tx, job); err != nil {
		return fmt.Errorf("apply deadlines of job %s: %w", jobID, err)
	}
	if job, err = tx.GetJob(ctx, jobID); err != nil {
		return fmt.Errorf("reload job %s: %w", jobID, err)
	}
	if err := command(job); err != nil && !errors.Is(err, errRepeated) {
		return err
	}
	return realtime.PublishJobUpdated(ctx, tx, jobID)
}

// lockParties locks the caller and otherIDs, and returns the caller's row. It refuses a caller
// who was deleted or suspended after the request was authenticated.
func lockParties(ctx context.Context, tx *postgres.Tx, callerID uuid.UUID, otherIDs ...uuid.UUID) (db.User, error) {
	if _, err := tx.LockUsers(ctx, append([]uuid.UUID{callerID}, otherIDs...)); err != nil {
		return db.User{}, fmt.Errorf("lock users: %w", err)
	}
	return profiles.LockActiveUser(ctx, tx, callerID)
}

// listAllowedActions returns the actions that checkAction accepts.
func listAllowedActions[Action any](checkAction func(Action) error, actions ...Action) []Action {
	allowedActions := []Action{}
	for _, action := range actions {
		if checkAction(action) == nil {
			allowedActions = append(allowedActions, action)
		}
	}
	return allowedActions
}

func newTransitionError(message string) error {
	return apperror.New(api.ErrorCodeInvalidTransition, message)
}

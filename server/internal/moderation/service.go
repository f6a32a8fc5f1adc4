// Package moderation stores blocks and reports.
package moderation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

var errTargetIsCaller = apperror.NewFieldError("userId", api.FieldErrorCodeInvalid, "must not be the caller's own id")

// Service implements reports, and the block operations that have no effect on jobs.
type Service struct {
	database *postgres.Database
}

// NewService returns the service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

// EraseUserData deletes the blocks of userID and their content in reports. The reports remain.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := tx.DeleteUserBlocks(ctx, userID); err != nil {
		return fmt.Errorf("delete blocks of user %s: %w", userID, err)
	}
	if err := tx.LockUserReports(ctx, userID); err != nil {
		return fmt.Errorf("lock reports of user %s: %w", userID, err)
	}
	if err := tx.EraseReportsByUser(ctx, userID); err != nil {
		return fmt.Errorf("erase reports by user %s: %w", userID, err)
	}
	if err := tx.EraseReportsAboutUser(ctx, userID); err != nil {
		return fmt.Errorf("erase reports about user %s: %w", userID, err)
	}
	return nil
}

// lockTarget locks the caller and the user whom they block or report, and returns the latter.
func lockTarget(ctx context.Context, tx *postgres.Tx, callerID, targetID uuid.UUID) (db.User, error) {
	if callerID == targetID {
		return db.User{}, errTargetIsCaller
	}
	users, err := tx.LockUsers(ctx, []uuid.UUID{callerID, targetID})
	if err != nil {
		return db.User{}, fmt.Errorf("lock users %s and %s: %w", callerID, targetID, err)
	}
	if len(users) < 2 || slices.ContainsFunc(users, func(user db.User) bool { return user.DeletedAt != nil }) {
		return db.User{}, apperror.ErrNotFound
	}
	if users[0].ID == targetID {
		return users[0], nil
	}
	return users[1], nil
}

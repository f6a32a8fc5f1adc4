package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/postgres"
)

// ApplyBlock deletes the notifications of the jobs that a block hides from either user.
func ApplyBlock(ctx context.Context, tx *postgres.Tx, blockerID, blockedID uuid.UUID) error {
	if err := tx.DeleteHiddenJobNotifications(ctx, []uuid.UUID{blockerID, blockedID}); err != nil {
		return fmt.Errorf("delete notifications between users %s and %s: %w", blockerID, blockedID, err)
	}
	return nil
}

// EraseUserData deletes the feed of userID. It also deletes other users' notifications of userID's
// messages and job edits, since an edit stores venue names.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := tx.DeleteUserNotifications(ctx, userID); err != nil {
		return fmt.Errorf("delete notifications of user %s: %w", userID, err)
	}
	if err := tx.DeleteBookerJobChangeNotifications(ctx, userID); err != nil {
		return fmt.Errorf("delete job_changed notifications of booker %s: %w", userID, err)
	}
	return tx.DeletePeerMessageNotifications(ctx, userID)
}

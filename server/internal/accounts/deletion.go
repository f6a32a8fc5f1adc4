package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/auth"
	"understudy/server/internal/chat"
	"understudy/server/internal/db"
	"understudy/server/internal/hiring"
	"understudy/server/internal/jobs"
	"understudy/server/internal/matching"
	"understudy/server/internal/moderation"
	"understudy/server/internal/notifications"
	"understudy/server/internal/photos"
	"understudy/server/internal/plans"
	"understudy/server/internal/postgres"
	"understudy/server/internal/venues"
)

const deletedDisplayName = "Deleted user"

// deletionSteps run in order. Hiring is first, because its cancellations create messages and
// notifications. Chat precedes photos, because messages reference them.
var deletionSteps = []func(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error{
	hiring.ApplyDeletion,
	jobs.EraseUserData,
	venues.EraseUserData,
	matching.EraseUserData,
	plans.EraseUserData,
	chat.EraseUserData,
	notifications.EraseUserData,
	photos.EraseUserData,
	moderation.EraseUserData,
	auth.EraseUserData,
}

// PreviewDeletion lists what DeleteAccount would do now to userID's bookings and money.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (api.DeletionPreview, error) {
	return hiring.PreviewDeletion(ctx, s.database.Queries, s.database.Now(), userID)
}

// DeleteAccount runs DeleteUser to completion, even if the client stops waiting for a large account.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	ctx = context.WithoutCancel(ctx)
	return s.database.RunTx(ctx, func(tx *postgres.Tx) error { return DeleteUser(ctx, tx, userID) })
}

// DeleteUser erases the personal data of userID and leaves an anonymised row, which keeps the other
// parties' bookings and payments valid. Deleting a deleted user changes nothing.
func DeleteUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	user, err := tx.LockUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock user %s: %w", userID, postgres.MapNotFound(err))
	}
	if user.DeletedAt != nil {
		return nil
	}
	for _, runStep := range deletionSteps {
		if err := runStep(ctx, tx, userID); err != nil {
			return err
		}
	}
	err = tx.AnonymizeUser(ctx, db.AnonymizeUserParams{ID: userID, DisplayName: deletedDisplayName, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("anonymise user %s: %w", userID, err)
	}
	return nil
}

package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/db"
)

// IsBlocked reports whether either of the two users has blocked the other.
func IsBlocked(ctx context.Context, queries *db.Queries, userID, otherUserID uuid.UUID) (bool, error) {
	isBlocked, err := queries.IsBlocked(ctx, db.IsBlockedParams{UserID: userID, OtherUserID: otherUserID})
	if err != nil {
		return false, fmt.Errorf("get block between users %s and %s: %w", userID, otherUserID, err)
	}
	return isBlocked, nil
}

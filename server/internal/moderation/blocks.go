package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

// IsBlocked reports whether either of the two users has blocked the other.
func IsBlocked(ctx context.Context, queries *db.Queries, userID, otherUserID uuid.UUID) (bool, error) {
	isBlocked, err := queries.IsBlocked(ctx, db.IsBlockedParams{UserID: userID, OtherUserID: otherUserID})
	if err != nil {
		return false, fmt.Errorf("get block between users %s and %s: %w", userID, otherUserID, err)
	}
	return isBlocked, nil
}

// CreateBlock locks both users and stores the block, unless it exists.
func CreateBlock(ctx context.Context, tx *postgres.Tx, blockerID, blockedID uuid.UUID) error {
	if _, err := lockTarget(ctx, tx, blockerID, blockedID); err != nil {
		return err
	}
	err := tx.CreateBlock(ctx, db.CreateBlockParams{BlockerID: blockerID, BlockedID: blockedID, CreatedAt: tx.Now})
	if err != nil {
		return fmt.Errorf("create block of user %s: %w", blockedID, err)
	}
	return nil
}

// UnblockUser removes blockerID's block, if any. A block in the other direction remains.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	err := s.database.DeleteBlock(ctx, db.DeleteBlockParams{BlockerID: blockerID, BlockedID: blockedID})
	if err != nil {
		return fmt.Errorf("delete block of user %s: %w", blockedID, err)
	}
	return nil
}

// ListBlocks returns the users whom blockerID has blocked, latest first.
func (s *Service) ListBlocks(
	ctx context.Context,
	blockerID uuid.UUID,
	params api.ListBlocksParams,
) (api.UserSummaryPage, error) {
	page, err := postgres.ParsePage(params.Cursor, params.Limit, postgres.NewestFirst)
	if err != nil {
		return api.UserSummaryPage{}, err
	}
	blocks, err := s.database.ListBlocks(ctx, db.ListBlocksParams{
		BlockerID: blockerID,
		AfterTime: page.After.Time,
		AfterID:   page.After.ID,
		RowLimit:  page.RowLimit(),
	})
	if err != nil {
		return api.UserSummaryPage{}, fmt.Errorf("list blocks of user %s: %w", blockerID, err)
	}
	blocks, nextCursor := postgres.TrimPage(page, blocks, func(block db.Block) postgres.TimeKey {
		return postgres.TimeKey{Time: block.CreatedAt, ID: block.BlockedID}
	})
	userIDs := convert.Slice(blocks, func(block db.Block) uuid.UUID { return block.BlockedID })
	summaries, err := profiles.ListSummaries(ctx, s.database.Queries, s.database.Now(), userIDs)
	return api.UserSummaryPage{Items: summaries, NextCursor: nextCursor}, err
}

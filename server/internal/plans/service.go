// Package plans enforces the free plan's limits and derives each user's plan from store receipts.
package plans

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/postgres"
)

// Service reads and changes plans.
type Service struct {
	database *postgres.Database
	verifier ReceiptVerifier
}

// NewService returns a Service. verifier is nil when no billing provider is configured.
func NewService(database *postgres.Database, verifier ReceiptVerifier) *Service {
	return &Service{database: database, verifier: verifier}
}

// GetPlan returns the user's plan and their usage of each free limit.
func (s *Service) GetPlan(ctx context.Context, userID uuid.UUID) (api.PlanStatus, error) {
	limits, err := listLimits(ctx, s.database.Queries, s.database.Now(), userID)
	if err != nil {
		return api.PlanStatus{}, err
	}
	subscription, err := s.database.GetLatestActiveSubscription(ctx, userID)
	if postgres.IsNoRows(err) {
		return api.PlanStatus{Plan: api.PlanFree, Limits: limits}, nil
	}
	if err != nil {
		return api.PlanStatus{}, fmt.Errorf("get subscription of user %s: %w", userID, err)
	}
	return api.PlanStatus{Plan: api.PlanPro, ExpiresAt: &subscription.ExpiresAt, Limits: limits}, nil
}

// EraseUserData deletes the user's subscriptions, which lets a new account restore their receipts.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := tx.DeleteUserSubscriptions(ctx, userID); err != nil {
		return fmt.Errorf("delete subscriptions: %w", err)
	}
	return tx.DowngradeUserWithoutSubscription(ctx, userID)
}

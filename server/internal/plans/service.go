package plans

import (
	"context"
	"time"
	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/postgres"
)

// Service implements the plans operations.
type Service struct {
	database *postgres.Database
}

// NewService returns the service.
func NewService(database *postgres.Database, _ ReceiptVerifier) *Service {
	return &Service{database: database}
}

// ErrReceiptInvalid is returned for a receipt that the store does not know.
var ErrReceiptInvalid = apperror.New(api.ErrorCodeReceiptInvalid, "receipt is not valid")

// Subscription is what the store reports about a receipt.
type Subscription struct {
	ID        string
	ExpiresAt time.Time
}

// ReceiptVerifier checks a receipt with the store.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Subscription, error)
}

// RunSweep applies the deadlines that have passed.
func (s *Service) RunSweep(context.Context) error { return nil }

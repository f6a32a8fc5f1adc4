// Package payments holds, releases and refunds fees through a provider, and reports on them.
//
// Every provider call follows a committed record of the intent and runs outside any transaction.
// A task repeats the call until its outcome is recorded. A payment row changes only under the lock
// of its job.
package payments

import (
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
)

// providerTimeout is shorter than the app's request timeout of 15 s.
const providerTimeout = 10 * time.Second

var errProviderUnavailable = apperror.NewProviderUnavailable("payments")

// Service calls the provider and reads payments.
type Service struct {
	database *postgres.Database
	provider PaymentsService
}

// NewService returns a Service. With a nil provider, whatever would move money returns 503.
func NewService(database *postgres.Database, provider PaymentsService) *Service {
	return &Service{database: database, provider: provider}
}

func newTransferRequest(payment db.Payment, operation string, userID uuid.UUID) TransferRequest {
	return TransferRequest{
		IdempotencyKey: payment.ID.String() + ":" + operation,
		BookingID:      payment.BookingID,
		UserID:         userID,
		AmountMinor:    payment.AmountMinor,
		Currency:       payment.Currency,
	}
}

func newNotification(notificationType api.NotificationType, payment db.Payment) notifications.Input {
	return notifications.Input{
		Type:       notificationType,
		RefType:    api.NotificationRefTypePayment,
		RefID:      payment.ID,
		JobID:      payment.JobID,
		Parameters: notifications.Parameters{Amount: &api.Money{AmountMinor: payment.AmountMinor, Currency: payment.Currency}},
	}
}

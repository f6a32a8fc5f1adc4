package payments

import (
	"context"

	"github.com/google/uuid"
)

// PaymentsService moves money through a payment provider.
//
// A *DeclinedError means that the call had no effect. Any other error, a timeout included, means
// that the outcome is unknown, and the call is repeated with the same IdempotencyKey. Once a call
// has taken effect, every call with its key must return the same result and move no more money.
// A declined Hold must stay declined for its key; a declined Release or Refund may succeed later.
type PaymentsService interface { //nolint:revive // Service is the package's own service.
	// Hold captures the amount from the payer and returns the provider's reference to it.
	// A card authorisation is not enough, because it lapses within a week.
	Hold(ctx context.Context, request TransferRequest) (providerRef string, err error)
	// Release pays the hold providerRef out to the account payoutAccountID.
	Release(ctx context.Context, request TransferRequest, providerRef, payoutAccountID string) error
	// Refund returns the hold providerRef to its payer.
	Refund(ctx context.Context, request TransferRequest, providerRef string) error
	// AddPayout stores bank details with the provider and returns the id of the payout account.
	AddPayout(ctx context.Context, request PayoutAccountRequest) (payoutAccountID string, err error)
}

// TransferRequest describes one movement of a booking's fee.
type TransferRequest struct {
	IdempotencyKey string
	BookingID      uuid.UUID
	// UserID is the payee of a release, and the payer of a hold or a refund.
	UserID      uuid.UUID
	AmountMinor int64
	Currency    string
}

// PayoutAccountRequest carries bank details, which the server neither stores nor logs.
// AccountNumber and BankCode hold only digits and upper-case letters.
type PayoutAccountRequest struct {
	IdempotencyKey string
	UserID         uuid.UUID
	AccountHolder  string
	AccountNumber  string
	BankCode       string
}

// DeclinedError is a provider's definite refusal. Reason is shown to the user.
type DeclinedError struct {
	Reason string
}

func (e *DeclinedError) Error() string {
	return "provider declined the request: " + e.Reason
}

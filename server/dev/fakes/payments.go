package fakes

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"understudy/server/internal/payments"
)

// PaymentOperationType names a method of payments.PaymentsService.
type PaymentOperationType string

// The operations of the provider.
const (
	PaymentHold      PaymentOperationType = "hold"
	PaymentRelease   PaymentOperationType = "release"
	PaymentRefund    PaymentOperationType = "refund"
	PaymentAddPayout PaymentOperationType = "add_payout"
)

// PaymentOutcome selects how the fake answers a call.
type PaymentOutcome string

// The outcomes of a call. A timeout happens before or after the call takes effect.
const (
	PaymentSuccess       PaymentOutcome = "succeed"
	PaymentFailure       PaymentOutcome = "fail"
	PaymentTimeoutBefore PaymentOutcome = "timeout_before"
	PaymentTimeoutAfter  PaymentOutcome = "timeout_after"
)

// Every value of the two types above.
var (
	PaymentOperationTypes = []PaymentOperationType{PaymentHold, PaymentRelease, PaymentRefund, PaymentAddPayout}
	PaymentOutcomes       = []PaymentOutcome{PaymentSuccess, PaymentFailure, PaymentTimeoutBefore, PaymentTimeoutAfter}
)

const defaultFailureReason = "Your card was declined."

var errPaymentTimeout = fmt.Errorf("fake payment provider: %w", context.DeadlineExceeded)

type paymentFault struct {
	outcome       PaymentOutcome
	failureReason string
}

// PaymentsService is an idempotent payments.PaymentsService. Its ledger is a table that it writes
// through its own connections, so it outlives a rollback, a restart or a crash of the server.
type PaymentsService struct {
	pool *pgxpool.Pool

	mutex      sync.Mutex
	nextFaults map[PaymentOperationType]paymentFault
}

// NewPaymentsService connects to databaseURL and creates the ledger if it is missing.
func NewPaymentsService(ctx context.Context, databaseURL string) (*PaymentsService, error) {
	pool, err := openLedger(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("open fake payment ledger: %w", err)
	}
	return &PaymentsService{pool: pool, nextFaults: map[PaymentOperationType]paymentFault{}}, nil
}

// Close closes the ledger's connections.
func (p *PaymentsService) Close() {
	p.pool.Close()
}

// SetNextOutcome sets the outcome of the next call of operationType. Later calls succeed.
// failureReason applies to PaymentFailure and has a default.
func (p *PaymentsService) SetNextOutcome(
	operationType PaymentOperationType,
	outcome PaymentOutcome,
	failureReason string,
) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.nextFaults[operationType] = paymentFault{
		outcome:       outcome,
		failureReason: cmp.Or(failureReason, defaultFailureReason),
	}
}

// Hold implements payments.PaymentsService.
func (p *PaymentsService) Hold(ctx context.Context, request payments.TransferRequest) (string, error) {
	return p.runOperation(ctx, newTransfer(PaymentHold, request, newProviderRef("hold")))
}

// Release implements payments.PaymentsService.
func (p *PaymentsService) Release(
	ctx context.Context,
	request payments.TransferRequest,
	providerRef, payoutAccountID string,
) error {
	if payoutAccountID == "" {
		return &payments.DeclinedError{Reason: "The payout account is missing."}
	}
	return p.settleHold(ctx, newTransfer(PaymentRelease, request, providerRef))
}

// Refund implements payments.PaymentsService.
func (p *PaymentsService) Refund(ctx context.Context, request payments.TransferRequest, providerRef string) error {
	return p.settleHold(ctx, newTransfer(PaymentRefund, request, providerRef))
}

// AddPayout implements payments.PaymentsService.
func (p *PaymentsService) AddPayout(ctx context.Context, request payments.PayoutAccountRequest) (string, error) {
	return p.runOperation(ctx, PaymentOperation{
		IdempotencyKey: request.IdempotencyKey,
		Type:           PaymentAddPayout,
		ProviderRef:    newProviderRef("account"),
		UserID:         request.UserID,
	})
}

func (p *PaymentsService) settleHold(ctx context.Context, settlement PaymentOperation) error {
	if err := p.checkHold(ctx, settlement); err != nil {
		return err
	}
	_, err := p.runOperation(ctx, settlement)
	return err
}

func (p *PaymentsService) runOperation(ctx context.Context, operation PaymentOperation) (string, error) {
	fault := p.takeFault(operation.Type)
	if fault.outcome == PaymentTimeoutBefore {
		return "", errPaymentTimeout
	}
	if fault.outcome == PaymentFailure {
		operation.FailureReason = fault.failureReason
	}
	recorded, err := p.recordOperation(ctx, operation)
	switch {
	case err != nil:
		return "", fmt.Errorf("record %s %s: %w", operation.Type, operation.IdempotencyKey, err)
	case fault.outcome == PaymentTimeoutAfter:
		return "", errPaymentTimeout
	case recorded.FailureReason != "":
		return "", &payments.DeclinedError{Reason: recorded.FailureReason}
	}
	return recorded.ProviderRef, nil
}

func (p *PaymentsService) takeFault(operationType PaymentOperationType) paymentFault {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	fault := p.nextFaults[operationType]
	delete(p.nextFaults, operationType)
	return fault
}

func newTransfer(
	operationType PaymentOperationType,
	request payments.TransferRequest,
	providerRef string,
) PaymentOperation {
	return PaymentOperation{
		IdempotencyKey: request.IdempotencyKey,
		Type:           operationType,
		ProviderRef:    providerRef,
		BookingID:      request.BookingID,
		UserID:         request.UserID,
		AmountMinor:    request.AmountMinor,
		Currency:       request.Currency,
	}
}

func newProviderRef(prefix string) string {
	return prefix + "_" + strings.ReplaceAll(uuid.NewString(), "-", "")[:16]
}

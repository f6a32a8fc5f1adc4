package fakes

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"understudy/server/internal/payments"
)

const ledgerConnectionLimit = 2

// No constraint limits the holds of one booking, because a real provider would charge twice too.
const createLedgerSQL = `
SELECT pg_advisory_xact_lock(hashtext('dev_payment_operations'));
CREATE TABLE IF NOT EXISTS dev_payment_operations (
    sequence        bigint GENERATED ALWAYS AS IDENTITY,
    idempotency_key text PRIMARY KEY,
    type            text NOT NULL,
    provider_ref    text NOT NULL,
    booking_id      uuid NOT NULL,
    user_id         uuid NOT NULL,
    amount_minor    bigint NOT NULL,
    currency        text NOT NULL,
    failure_reason  text NOT NULL
);
CREATE INDEX IF NOT EXISTS dev_payment_operations_provider_ref_idx ON dev_payment_operations (provider_ref)`

const ledgerColumns = "idempotency_key, type, provider_ref, booking_id, user_id, amount_minor, currency, failure_reason"

// PaymentOperation is a ledger row: the result of all calls with one idempotency key.
type PaymentOperation struct {
	IdempotencyKey string               `json:"idempotencyKey"`
	Type           PaymentOperationType `json:"type"`
	ProviderRef    string               `json:"providerRef"`
	BookingID      uuid.UUID            `json:"bookingId"`
	UserID         uuid.UUID            `json:"userId"`
	AmountMinor    int64                `json:"amountMinor"`
	Currency       string               `json:"currency"`
	// FailureReason is empty if the operation took effect.
	FailureReason string `json:"failureReason,omitempty"`
}

// ListOperations returns the operations that took effect, oldest first.
func (p *PaymentsService) ListOperations(ctx context.Context) ([]PaymentOperation, error) {
	rows, _ := p.pool.Query(
		ctx,
		"SELECT "+ledgerColumns+" FROM dev_payment_operations WHERE failure_reason = '' ORDER BY sequence",
	)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[PaymentOperation])
}

func openLedger(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	poolConfig.MaxConns = ledgerConnectionLimit
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, err
	}
	if _, err := pool.Exec(ctx, createLedgerSQL); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// recordOperation stores operation unless its key already has a final result, and returns the
// stored row. Only a declined hold or an operation that took effect is final.
func (p *PaymentsService) recordOperation(ctx context.Context, operation PaymentOperation) (PaymentOperation, error) {
	rows, _ := p.pool.Query(ctx, `
		INSERT INTO dev_payment_operations AS stored (`+ledgerColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
		ON CONFLICT (idempotency_key) DO UPDATE SET failure_reason =
			CASE WHEN stored.type = 'hold' OR stored.failure_reason = ''
				THEN stored.failure_reason ELSE excluded.failure_reason END
		RETURNING `+ledgerColumns,
		operation.IdempotencyKey, operation.Type, operation.ProviderRef, operation.BookingID,
		operation.UserID, operation.AmountMinor, operation.Currency, operation.FailureReason)
	return pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[PaymentOperation])
}

// checkHold declines a settlement whose hold is unknown, has another amount, or was settled under
// another idempotency key.
func (p *PaymentsService) checkHold(ctx context.Context, settlement PaymentOperation) error {
	var balanceMinor int64
	err := p.pool.QueryRow(ctx, `
		SELECT coalesce(sum(CASE type WHEN 'hold' THEN amount_minor ELSE -amount_minor END), 0)
		FROM dev_payment_operations
		WHERE provider_ref = $1 AND currency = $2 AND idempotency_key <> $3 AND failure_reason = ''`,
		settlement.ProviderRef, settlement.Currency, settlement.IdempotencyKey).Scan(&balanceMinor)
	if err != nil {
		return fmt.Errorf("read balance of hold %s: %w", settlement.ProviderRef, err)
	}
	if balanceMinor != settlement.AmountMinor {
		return &payments.DeclinedError{Reason: "This amount is not being held."}
	}
	return nil
}

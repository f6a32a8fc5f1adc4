package fakes

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// PaymentTotals sums the ledger in one currency. HeldMinor excludes what has been settled.
type PaymentTotals struct {
	Currency      string `json:"currency"`
	HeldMinor     int64  `json:"heldMinor"`
	ReleasedMinor int64  `json:"releasedMinor"`
	RefundedMinor int64  `json:"refundedMinor"`
}

// GetTotals returns the provider's totals, ordered by currency.
func (p *PaymentsService) GetTotals(ctx context.Context) ([]PaymentTotals, error) {
	rows, _ := p.pool.Query(ctx, `
		SELECT currency,
			sum(CASE type WHEN 'hold' THEN amount_minor ELSE -amount_minor END),
			coalesce(sum(amount_minor) FILTER (WHERE type = 'release'), 0),
			coalesce(sum(amount_minor) FILTER (WHERE type = 'refund'), 0)
		FROM dev_payment_operations
		WHERE failure_reason = '' AND type <> 'add_payout'
		GROUP BY currency ORDER BY currency`)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[PaymentTotals])
}

// GetServerTotals sums the server's payments table. With no task left, it must equal GetTotals.
func (p *PaymentsService) GetServerTotals(ctx context.Context) ([]PaymentTotals, error) {
	rows, _ := p.pool.Query(ctx, `
		SELECT currency,
			coalesce(sum(amount_minor) FILTER (WHERE status = 'held'), 0),
			coalesce(sum(amount_minor) FILTER (WHERE status = 'released'), 0),
			coalesce(sum(amount_minor) FILTER (WHERE status = 'refunded'), 0)
		FROM payments
		WHERE status IN ('held', 'released', 'refunded')
		GROUP BY currency ORDER BY currency`)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[PaymentTotals])
}

-- name: GetPayment :one
SELECT * FROM payments WHERE id = @id;

-- name: CreatePayment :one
INSERT INTO payments (id, job_id, booking_id, payer_id, amount_minor, currency, created_at)
VALUES (@id, @job_id, @booking_id, @payer_id, @amount_minor, @currency, @created_at)
RETURNING *;

-- name: HasActivePayment :one
SELECT EXISTS (SELECT FROM payments WHERE booking_id = @booking_id AND status <> 'failed');

-- name: SetPaymentHeld :exec
UPDATE payments SET status = 'held', provider_ref = @provider_ref WHERE id = @id;

-- name: SetPaymentFailed :exec
UPDATE payments SET status = 'failed', settlement_type = NULL, failure_reason = @failure_reason::text WHERE id = @id;

-- name: SetPaymentPayee :one
UPDATE payments SET payee_id = @payee_id::uuid WHERE booking_id = @booking_id AND status = 'held' RETURNING id;

-- name: SetSettlementType :one
UPDATE payments SET settlement_type = @settlement_type::settlement_type
WHERE booking_id = @booking_id AND status <> 'failed' AND settlement_type IS NULL
RETURNING *;

-- name: ConvertReleaseToRefund :exec
UPDATE payments SET settlement_type = 'refund', failure_reason = NULL WHERE id = @id;

-- name: SetSettlementFailure :exec
UPDATE payments SET failure_reason = @failure_reason::text WHERE id = @id;

-- name: SetPaymentSettled :exec
UPDATE payments
SET status = @status, settlement_type = @settlement_type, settled_at = @settled_at::timestamptz, failure_reason = NULL
WHERE id = @id;

-- name: ClearReleaseFailures :exec
UPDATE payments SET failure_reason = NULL
WHERE payee_id = @payee_id::uuid AND status = 'held' AND settlement_type = 'release';

-- name: ListDueReleaseIDs :many
SELECT id FROM payments WHERE payee_id = @payee_id::uuid AND status = 'held' AND settlement_type = 'release';

-- name: SumForfeitedPayouts :many
-- What a payee without a working payout account is owed, or has earned with a booking that has started.
SELECT sum(payments.amount_minor)::bigint AS amount_minor, payments.currency FROM payments
JOIN users ON users.id = payments.payee_id
JOIN jobs ON jobs.id = payments.job_id
WHERE users.id = @payee_id AND payments.status = 'held'
    AND (users.payout_account_id IS NULL OR payments.failure_reason IS NOT NULL)
    AND (payments.settlement_type = 'release' OR (payments.settlement_type IS NULL AND jobs.starts_at <= @now))
GROUP BY payments.currency
ORDER BY payments.currency;

-- name: SetPayoutAccount :exec
UPDATE users SET payout_account_id = @account_id::text, payout_last_four = @last_four::text WHERE id = @id;

-- name: ErasePayoutAccount :exec
-- Keeps the provider's account id while a held fee may still be released to it.
UPDATE users
SET payout_last_four = NULL,
    payout_account_id = CASE WHEN EXISTS (
        SELECT FROM payments
        WHERE payments.payee_id = users.id AND payments.status = 'held'
            AND payments.settlement_type IS DISTINCT FROM 'refund'
    ) THEN users.payout_account_id END
WHERE users.id = @id;

-- name: GetPaymentDetail :one
SELECT * FROM payment_details WHERE id = @id AND @user_id::uuid IN (payer_id, payee_id);

-- name: ListPaymentDetails :many
-- Each branch reads one page from its own index.
SELECT * FROM payment_details
WHERE payment_details.id IN (
    (
        SELECT spent.id FROM payments AS spent
        WHERE @include_spent::boolean AND spent.payer_id = @user_id
            AND (spent.created_at, spent.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY spent.created_at DESC, spent.id DESC
        LIMIT @row_limit
    )
    UNION ALL
    (
        SELECT earned.id FROM payments AS earned
        WHERE @include_earned::boolean AND earned.payee_id = @user_id
            AND (earned.created_at, earned.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY earned.created_at DESC, earned.id DESC
        LIMIT @row_limit
    )
)
ORDER BY payment_details.created_at DESC, payment_details.id DESC
LIMIT @row_limit;

-- name: ListPaymentDetailsByJobDate :many
SELECT * FROM payment_details
WHERE (payer_id = @user_id OR payee_id = @user_id) AND job_date BETWEEN @date_from AND @date_to
    AND status IN ('held', 'released', 'refunded')
ORDER BY job_date, created_at, id;

-- name: SumUserPayments :many
-- month_number is the 1-based index into month_starts of a release, and 0 for fees that are held.
SELECT (payer_id = @user_id)::boolean AS is_payer, currency,
    coalesce(width_bucket(settled_at, @month_starts::timestamptz[]), 0)::integer AS month_number,
    sum(amount_minor)::bigint AS amount_minor
FROM payments
WHERE (payer_id = @user_id OR payee_id = @user_id)
    AND (
        (status = 'held' AND settlement_type IS DISTINCT FROM 'refund')
        OR (status = 'released' AND settled_at >= (@month_starts::timestamptz[])[1])
    )
GROUP BY is_payer, currency, month_number
ORDER BY currency;

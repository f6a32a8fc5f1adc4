-- name: GetOffer :one
SELECT * FROM offers WHERE id = @id;

-- name: GetPendingOffer :one
SELECT * FROM offers WHERE job_id = @job_id AND status = 'pending';

-- name: GetPendingOfferByBooking :one
SELECT * FROM offers WHERE booking_id = @booking_id AND status = 'pending';

-- name: GetOfferState :one
-- Returns the offer to its two parties, with the latest payment and the state of its offer queue.
SELECT sqlc.embed(offers), sqlc.embed(jobs),
    payments.status AS payment_status, payments.failure_reason AS payment_failure_reason,
    EXISTS (
        SELECT FROM offers AS queued WHERE queued.booking_id = offers.booking_id AND queued.status = 'pending'
    ) AS is_queue_pending,
    EXISTS (
        SELECT FROM offers AS queued WHERE queued.job_id = offers.job_id AND queued.booking_id = offers.booking_id
        HAVING bool_or(queued.status = 'cancelled') AND NOT bool_or(queued.status IN ('pending', 'accepted'))
    ) AS is_queue_cancelled,
    EXISTS (
        SELECT FROM job_performers
        WHERE job_performers.job_id = offers.job_id AND job_performers.performer_id = offers.performer_id
            AND job_performers.has_overlapping_booking
    ) AS has_overlapping_booking
FROM offers
JOIN jobs ON jobs.id = offers.job_id
LEFT JOIN payments ON payments.job_id = offers.job_id AND payments.booking_id = offers.booking_id
WHERE offers.id = @id AND @user_id::uuid IN (offers.performer_id, jobs.booker_id)
ORDER BY payments.status = 'failed', payments.created_at DESC, payments.id DESC
LIMIT 1;

-- name: CreateOffer :one
INSERT INTO offers (
    id, job_id, performer_id, booking_id, fee_minor, currency, expires_in_minutes, expires_at, created_at
)
VALUES (@id, @job_id, @performer_id, @booking_id, @fee_minor, @currency, @expires_in_minutes, @expires_at, @created_at)
RETURNING *;

-- name: SetOfferStatus :exec
UPDATE offers SET status = @status WHERE id = @id;

-- name: CreateOfferQueue :exec
-- The first entry is the recipient of the first offer.
INSERT INTO offer_queue_entries (booking_id, job_id, performer_id, position)
SELECT @booking_id, @job_id, unnest(@performer_ids::uuid[]), generate_subscripts(@performer_ids::uuid[], 1);

-- name: ListOfferQueueEntries :many
SELECT entries.performer_id, entries.skipped, offers.id AS offer_id, offers.status AS offer_status
FROM offer_queue_entries AS entries
LEFT JOIN offers ON offers.booking_id = entries.booking_id AND offers.performer_id = entries.performer_id
WHERE entries.booking_id = @booking_id
ORDER BY entries.position;

-- name: SkipOfferQueueEntry :exec
UPDATE offer_queue_entries SET skipped = true WHERE booking_id = @booking_id AND performer_id = @performer_id;

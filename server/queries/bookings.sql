-- name: GetBooking :one
SELECT * FROM bookings WHERE id = @id;

-- name: GetUserBooking :one
SELECT * FROM bookings WHERE id = @id AND @user_id::uuid IN (booker_id, performer_id);

-- name: GetJobBooking :one
SELECT * FROM bookings WHERE job_id = @job_id AND status <> 'cancelled';

-- name: CreateBooking :one
INSERT INTO bookings (
    id, job_id, booker_id, performer_id, payment_id, fee_minor, currency, starts_at, ends_at,
    next_reminder_at, created_at
) VALUES (
    @id, @job_id, @booker_id, @performer_id, @payment_id, @fee_minor, @currency, @starts_at,
    @ends_at, @next_reminder_at, @created_at
)
RETURNING *;

-- name: SetBookingCompleted :exec
UPDATE bookings SET status = 'completed' WHERE id = @id;

-- name: SetBookingCancelled :exec
UPDATE bookings SET status = 'cancelled', cancelled_by = @cancelled_by, cancelled_at = @cancelled_at::timestamptz
WHERE id = @id;

-- name: SetSuggestedPerformer :exec
UPDATE bookings SET suggested_performer_id = @performer_id::uuid WHERE id = @id;

-- name: SetBookingEnRoute :exec
UPDATE bookings SET en_route_at = @en_route_at::timestamptz WHERE id = @id;

-- name: SetNextReminder :exec
UPDATE bookings SET next_reminder_at = @next_reminder_at WHERE id = @id;

-- name: ListUserBookings :many
-- Each branch reads one page from its own index.
SELECT sqlc.embed(bookings), jobs.version AS job_version FROM bookings
JOIN jobs ON jobs.id = bookings.job_id
WHERE bookings.id IN (
    (
        SELECT booked.id FROM bookings AS booked
        WHERE booked.booker_id = @user_id
            AND (sqlc.narg(status)::booking_status IS NULL OR booked.status = sqlc.narg(status))
            AND (booked.starts_at, booked.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY booked.starts_at DESC, booked.id DESC
        LIMIT @row_limit
    )
    UNION ALL
    (
        SELECT performed.id FROM bookings AS performed
        WHERE performed.performer_id = @user_id
            AND (sqlc.narg(status)::booking_status IS NULL OR performed.status = sqlc.narg(status))
            AND (performed.starts_at, performed.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY performed.starts_at DESC, performed.id DESC
        LIMIT @row_limit
    )
)
ORDER BY bookings.starts_at DESC, bookings.id DESC
LIMIT @row_limit;

-- name: ListConfirmedUserBookings :many
SELECT sqlc.embed(bookings), sqlc.embed(jobs) FROM bookings
JOIN jobs ON jobs.id = bookings.job_id
WHERE bookings.status = 'confirmed' AND (bookings.booker_id = @user_id OR bookings.performer_id = @user_id)
ORDER BY bookings.starts_at, bookings.id;

-- name: CountPendingUserOffers :one
SELECT (
    (SELECT count(*) FROM offers WHERE offers.performer_id = @user_id AND offers.status = 'pending')
    + (SELECT count(*) FROM jobs WHERE jobs.booker_id = @user_id AND jobs.status = 'offered')
)::integer;

-- name: GetDispute :one
SELECT * FROM disputes WHERE booking_id = @booking_id;

-- name: CreateDispute :exec
INSERT INTO disputes (booking_id, reason, description, deadline_at, created_at)
VALUES (@booking_id, @reason, @description, @deadline_at, @created_at);

-- name: SetDisputeContested :exec
UPDATE disputes SET status = 'contested', response = @response, deadline_at = @deadline_at
WHERE booking_id = @booking_id;

-- name: SetDisputeStatus :exec
UPDATE disputes SET status = @status WHERE booking_id = @booking_id;

-- name: EraseDisputeTexts :exec
UPDATE disputes
SET description = CASE WHEN bookings.booker_id = @user_id THEN '' ELSE disputes.description END,
    response = CASE WHEN bookings.performer_id = @user_id THEN '' ELSE disputes.response END
FROM bookings
WHERE bookings.id = disputes.booking_id AND (bookings.booker_id = @user_id OR bookings.performer_id = @user_id);

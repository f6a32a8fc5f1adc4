-- name: CreateThread :exec
INSERT INTO threads (id, job_id, booker_id, performer_id, updated_at)
VALUES (@id, @job_id, @booker_id, @performer_id, @now)
ON CONFLICT DO NOTHING;

-- name: GetThreadPeerID :one
SELECT peer_id FROM thread_members WHERE thread_id = @thread_id AND user_id = @user_id;

-- name: GetThreadState :one
SELECT job_id, is_thread_read_only(booker_id, performer_id)::boolean AS read_only FROM threads WHERE id = @id;

-- name: LockMemberThread :one
SELECT id FROM threads WHERE id = @id AND @user_id::uuid IN (booker_id, performer_id) FOR NO KEY UPDATE;

-- name: LockUserThreads :exec
SELECT FROM threads WHERE booker_id = @user_id OR performer_id = @user_id ORDER BY id FOR NO KEY UPDATE;

-- name: ListThreadKeys :many
SELECT thread_id, updated_at FROM thread_members
WHERE user_id = @user_id AND last_sequence > 0
    AND (updated_at, thread_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY updated_at DESC, thread_id DESC
LIMIT @row_limit;

-- name: ListThreadDetails :many
SELECT threads.id, threads.performer_id, thread_members.peer_id, thread_members.unread_count, sqlc.embed(jobs),
    applications.status AS application_status, offers.id AS offer_id, bookings.id AS booking_id,
    coalesce(bookings.fee_minor, offers.fee_minor, jobs.fee_minor)::bigint AS agreed_fee_minor,
    is_thread_read_only(threads.booker_id, threads.performer_id)::boolean AS read_only,
    (thread_members.user_id = threads.performer_id
        AND EXISTS (
            SELECT FROM block_pairs
            WHERE block_pairs.user_id = threads.performer_id AND block_pairs.other_user_id = threads.booker_id
        )
        AND NOT EXISTS (
            SELECT FROM bookings AS own WHERE own.job_id = jobs.id AND own.performer_id = threads.performer_id
        ))::boolean AS is_job_hidden
FROM thread_members
JOIN threads ON threads.id = thread_members.thread_id
JOIN jobs ON jobs.id = threads.job_id
LEFT JOIN applications ON applications.job_id = jobs.id AND applications.performer_id = threads.performer_id
LEFT JOIN offers ON offers.job_id = jobs.id AND offers.performer_id = threads.performer_id AND offers.status = 'pending'
LEFT JOIN bookings ON bookings.job_id = jobs.id AND bookings.performer_id = threads.performer_id
    AND bookings.status <> 'cancelled'
WHERE thread_members.thread_id = ANY(@thread_ids::uuid[]) AND thread_members.user_id = @user_id
ORDER BY threads.updated_at DESC, threads.id DESC;

-- name: MarkThreadRead :one
-- Returns the caller's remaining unread count. A stale sequence never raises it.
WITH remaining AS (
    SELECT count(*)::integer AS message_count FROM messages
    WHERE messages.thread_id = @id AND messages.sequence > @sequence
        AND messages.sender_id <> @user_id AND messages.event_type IS NULL
)
UPDATE threads
SET booker_unread_count = CASE
        WHEN booker_id = @user_id THEN least(booker_unread_count, remaining.message_count) ELSE booker_unread_count
    END,
    performer_unread_count = CASE
        WHEN performer_id = @user_id THEN least(performer_unread_count, remaining.message_count)
        ELSE performer_unread_count
    END
FROM remaining
WHERE threads.id = @id
RETURNING (CASE WHEN booker_id = @user_id THEN booker_unread_count
    ELSE performer_unread_count END)::integer AS unread_count;

-- name: ClearUserThreadUnreadCounts :exec
UPDATE threads SET booker_unread_count = 0, performer_unread_count = 0
WHERE booker_id = @user_id OR performer_id = @user_id;

-- name: AppendMessages :many
-- Adds one message to each thread. The thread's lock makes sequence numbers follow commit order.
-- id requires a single thread.
WITH advanced AS (
    UPDATE threads
    SET last_sequence = last_sequence + 1, updated_at = @now,
        booker_unread_count = booker_unread_count
            + (sqlc.narg(event_type)::text IS NULL AND booker_id <> @sender_id::uuid)::integer,
        performer_unread_count = performer_unread_count
            + (sqlc.narg(event_type)::text IS NULL AND performer_id <> @sender_id::uuid)::integer
    WHERE threads.id IN (
        SELECT locked.id FROM threads AS locked
        WHERE locked.id = ANY(@thread_ids::uuid[]) ORDER BY locked.id FOR NO KEY UPDATE
    )
    RETURNING *
), inserted AS (
    INSERT INTO messages (id, thread_id, sequence, sender_id, text, photo_id, event_type, fee_minor, currency, sent_at)
    SELECT coalesce(sqlc.narg(id)::uuid, gen_random_uuid()), advanced.id, advanced.last_sequence,
        @sender_id::uuid, @text::text,
        sqlc.narg(photo_id)::uuid, sqlc.narg(event_type)::text, sqlc.narg(fee_minor)::bigint,
        sqlc.narg(currency)::text, advanced.updated_at
    FROM advanced
    RETURNING messages.id, messages.thread_id
)
SELECT inserted.id, advanced.booker_id, advanced.performer_id
FROM inserted
JOIN advanced ON advanced.id = inserted.thread_id;

-- name: GetMessage :one
SELECT * FROM message_details WHERE id = @id;

-- name: ListMessages :many
SELECT * FROM message_details
WHERE thread_id = @thread_id AND sequence < @before_sequence
ORDER BY sequence DESC
LIMIT @row_limit;

-- name: ListLastMessages :many
SELECT * FROM message_details
WHERE id = ANY(ARRAY(
    SELECT (SELECT messages.id FROM messages
        WHERE messages.thread_id = threads.id ORDER BY messages.sequence DESC LIMIT 1)
    FROM threads
    WHERE threads.id = ANY(@thread_ids::uuid[])
));

-- name: DeleteUserMessages :exec
DELETE FROM messages WHERE sender_id = @user_id AND event_type IS NULL;

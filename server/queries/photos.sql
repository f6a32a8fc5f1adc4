-- name: ReservePhoto :one
-- A repeated id returns the existing row to its owner and no row to anyone else.
INSERT INTO photos (id, owner_id, width, height, orphan_check_at, created_at)
VALUES (@id, @owner_id, @width, @height, @orphan_check_at::timestamptz, @now)
ON CONFLICT (id) DO UPDATE SET orphan_check_at = excluded.orphan_check_at
WHERE photos.owner_id = excluded.owner_id
RETURNING *;

-- name: MarkPhotoStored :one
UPDATE photos SET stored = true, width = @width, height = @height WHERE id = @id RETURNING *;

-- name: LockOwnedPhoto :one
-- Keeps the sweep from deleting the photo before the row that references it has committed.
SELECT id FROM photos WHERE id = @id AND owner_id = @owner_id AND stored FOR KEY SHARE;

-- name: IsPhotoVisible :one
SELECT EXISTS (
    SELECT FROM photos
    WHERE photos.id = @id AND photos.stored AND (
        photos.owner_id = @viewer_id
        OR EXISTS (SELECT FROM users WHERE users.photo_id = photos.id)
        OR EXISTS (
            SELECT FROM messages
            JOIN threads ON threads.id = messages.thread_id
            WHERE messages.photo_id = photos.id AND @viewer_id IN (threads.booker_id, threads.performer_id)
        )
    )
);

-- name: SchedulePhotoOrphanCheck :exec
UPDATE photos SET orphan_check_at = @orphan_check_at::timestamptz WHERE id = @id;

-- name: ClaimDuePhotos :many
-- A reported profile photo stays due until its reports are resolved.
UPDATE photos SET orphan_check_at = NULL
WHERE id IN (
    SELECT due.id FROM photos AS due
    WHERE due.orphan_check_at <= @now::timestamptz AND NOT EXISTS (
        SELECT FROM reports
        WHERE reports.reported_id = due.owner_id AND reports.resolved_at IS NULL
            AND reports.snapshot -> 'profile' ->> 'photoId' = due.id::text
    )
    LIMIT @row_limit
    FOR UPDATE SKIP LOCKED
)
RETURNING id;

-- name: DeleteUnreferencedPhotos :many
DELETE FROM photos
WHERE photos.id = ANY(@ids::uuid[])
    AND NOT EXISTS (SELECT FROM users WHERE users.photo_id = photos.id)
    AND NOT EXISTS (SELECT FROM messages WHERE messages.photo_id = photos.id)
RETURNING id;

-- name: DeleteUserPhotos :many
DELETE FROM photos WHERE owner_id = @owner_id RETURNING id;

-- name: IsBlocked :one
SELECT EXISTS (SELECT FROM block_pairs WHERE user_id = @user_id AND other_user_id = @other_user_id);

-- name: CreateBlock :exec
INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (@blocker_id, @blocked_id, @created_at)
ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;

-- name: ListBlocks :many
SELECT * FROM blocks
WHERE blocker_id = @blocker_id AND (created_at, blocked_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, blocked_id DESC
LIMIT @row_limit;

-- name: DeleteUserBlocks :exec
DELETE FROM blocks WHERE blocker_id = @user_id OR blocked_id = @user_id;

-- name: GetReporterID :one
SELECT reporter_id FROM reports WHERE id = @id;

-- name: CreateReport :execrows
INSERT INTO reports (id, reporter_id, reported_id, reason, details, snapshot, created_at)
VALUES (@id, @reporter_id, @reported_id, @reason, @details, @snapshot, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: IsThreadBetweenUsers :one
SELECT EXISTS (SELECT FROM thread_members WHERE thread_id = @thread_id AND user_id = @user_id AND peer_id = @peer_id);

-- name: ListReportedMessages :many
SELECT sender_id, text, photo_id, sent_at FROM messages
WHERE thread_id = @thread_id AND event_type IS NULL
ORDER BY sequence DESC
LIMIT @row_limit;

-- name: ResolveReport :execrows
UPDATE reports SET resolved_at = coalesce(resolved_at, @now::timestamptz) WHERE id = @id;

-- name: LockUserReports :exec
-- Locks in id order, because two users who reported each other may be deleted at once.
SELECT id FROM reports WHERE reporter_id = @user_id OR reported_id = @user_id ORDER BY id FOR NO KEY UPDATE;

-- name: EraseReportsAboutUser :exec
UPDATE reports SET details = '', snapshot = '{}' WHERE reported_id = @user_id;

-- name: EraseReportsByUser :exec
-- The reported user's content stays for the operator.
UPDATE reports
SET details = '',
    snapshot = jsonb_set(snapshot, '{messages}', jsonb_path_query_array(
        snapshot, '$.messages[*] ? (@.senderId != $reporter)', jsonb_build_object('reporter', reporter_id)
    ), false)
WHERE reporter_id = @user_id;

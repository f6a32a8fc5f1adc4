-- name: CreateNotifications :many
INSERT INTO notifications (user_id, type, ref_type, ref_id, job_id, actor_id, performer_id, parameters, created_at)
SELECT users.id, @type, @ref_type, @ref_id, @job_id, @actor_id, @performer_id, @parameters, @now
FROM users
WHERE users.id = ANY(@user_ids::uuid[]) AND users.deleted_at IS NULL
ON CONFLICT (user_id, ref_id) WHERE type = 'message_received' DO UPDATE
SET sequence = excluded.sequence, created_at = excluded.created_at, read = false,
    event_count = CASE WHEN notifications.read THEN 1 ELSE notifications.event_count + 1 END
RETURNING notifications.id, notifications.user_id, notifications.job_id, EXISTS (
    SELECT FROM sessions
    JOIN push_tokens ON push_tokens.session_id = sessions.id
    WHERE sessions.user_id = notifications.user_id
) AS has_push_token;

-- name: CreateJobAlertNotifications :many
-- The soonest job is inserted last, so that it heads the feed.
INSERT INTO notifications (user_id, type, ref_type, ref_id, job_id, actor_id, parameters, created_at)
SELECT users.id, 'job_alert', 'job', jobs.id, jobs.id, jobs.booker_id, '{}', @now
FROM jobs, users
WHERE jobs.id = ANY(@job_ids::uuid[]) AND users.id = @user_id AND users.deleted_at IS NULL
ORDER BY jobs.starts_at DESC
RETURNING notifications.id, notifications.user_id, notifications.job_id, EXISTS (
    SELECT FROM sessions
    JOIN push_tokens ON push_tokens.session_id = sessions.id
    WHERE sessions.user_id = notifications.user_id
) AS has_push_token;

-- name: ListNotificationKeys :many
SELECT id, sequence FROM notifications
WHERE user_id = @user_id AND sequence < @before_sequence
ORDER BY sequence DESC
LIMIT @row_limit;

-- name: ListNotificationDetails :many
SELECT sqlc.embed(notifications), sqlc.embed(jobs),
    readers.country, readers.time_zone, readers.home_lat, readers.home_lng, readers.distance_unit,
    readers.disabled_push_categories,
    actors.display_name AS actor_name, performers.display_name AS performer_name
FROM notifications
JOIN jobs ON jobs.id = notifications.job_id
JOIN users AS readers ON readers.id = notifications.user_id
LEFT JOIN users AS actors ON actors.id = notifications.actor_id
LEFT JOIN users AS performers ON performers.id = notifications.performer_id
WHERE notifications.id = ANY(@ids::uuid[])
ORDER BY notifications.sequence DESC;

-- name: MarkNotificationRead :execrows
UPDATE notifications SET read = true WHERE id = @id AND user_id = @user_id;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET read = true WHERE user_id = @user_id AND NOT read;

-- name: MarkThreadNotificationRead :exec
UPDATE notifications SET read = true
WHERE user_id = @user_id AND ref_id = @thread_id AND type = 'message_received' AND NOT read;

-- name: GetUnreadCounts :one
SELECT
    (
        SELECT count(*) FROM notifications WHERE notifications.user_id = @user_id AND NOT notifications.read
    )::integer AS notification_count,
    (
        SELECT coalesce(sum(unread_count), 0) FROM thread_members
        WHERE thread_members.user_id = @user_id AND unread_count > 0
    )::integer AS message_count;

-- name: DeleteUserNotifications :exec
DELETE FROM notifications WHERE user_id = @user_id;

-- name: DeletePeerMessageNotifications :exec
DELETE FROM notifications
USING thread_members
WHERE thread_members.user_id = @user_id AND notifications.type = 'message_received'
    AND notifications.user_id = thread_members.peer_id AND notifications.ref_id = thread_members.thread_id;

-- name: DeleteBookerJobChangeNotifications :exec
DELETE FROM notifications
USING jobs, applications
WHERE jobs.booker_id = @booker_id AND applications.job_id = jobs.id AND notifications.type = 'job_changed'
    AND notifications.user_id = applications.performer_id AND notifications.job_id = jobs.id;

-- name: DeleteSessionPushTokens :exec
DELETE FROM push_tokens WHERE session_id = @session_id;

-- name: UpsertPushToken :exec
INSERT INTO push_tokens (token, session_id, platform)
VALUES (@token, @session_id, @platform)
ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform;

-- name: ListPushTokens :many
SELECT sessions.user_id, push_tokens.token, push_tokens.platform
FROM sessions
JOIN push_tokens ON push_tokens.session_id = sessions.id
WHERE sessions.user_id = ANY(@user_ids::uuid[]);

-- name: DeleteHiddenJobNotifications :exec
-- Deletes what each of the users was told about the other's jobs, unless they were booked for the job.
DELETE FROM notifications USING jobs
WHERE jobs.id = notifications.job_id AND notifications.user_id <> jobs.booker_id
    AND notifications.user_id = ANY(@user_ids::uuid[]) AND jobs.booker_id = ANY(@user_ids::uuid[])
    AND NOT EXISTS (
        SELECT FROM bookings WHERE bookings.job_id = jobs.id AND bookings.performer_id = notifications.user_id
    );

-- name: SetStandbyUntil :exec
UPDATE users SET standby_until = @standby_until WHERE id = @id;

-- name: ClearExpiredStandby :exec
-- Keeps users_standby_idx small. A locked row waits for the next sweep, which avoids a deadlock.
UPDATE users SET standby_until = NULL
WHERE users.id = ANY(ARRAY(
    SELECT expired.id FROM users AS expired
    WHERE expired.standby_until <= sqlc.arg(now)::timestamptz
    FOR NO KEY UPDATE SKIP LOCKED
));

-- name: AddUnavailableDate :exec
INSERT INTO unavailable_dates (user_id, local_date) VALUES (@user_id, @local_date) ON CONFLICT DO NOTHING;

-- name: RemoveUnavailableDate :exec
DELETE FROM unavailable_dates WHERE user_id = @user_id AND local_date = @local_date;

-- name: ListUnavailableDates :many
SELECT local_date FROM unavailable_dates WHERE user_id = @user_id AND local_date >= @date_from ORDER BY local_date;

-- name: DeleteUserUnavailableDates :exec
DELETE FROM unavailable_dates WHERE user_id = @user_id;

-- name: GetPlanUsage :one
-- A job stops counting at its start, even if no sweep has expired it yet.
SELECT
    (
        SELECT count(*) FROM applications
        JOIN jobs ON jobs.id = applications.job_id
        WHERE applications.performer_id = @user_id AND applications.initiated_by = 'performer'
            AND applications.status IN ('applied', 'offered') AND jobs.starts_at > @now
    )::integer AS active_application_count,
    (
        SELECT count(*) FROM jobs
        WHERE jobs.booker_id = @user_id AND jobs.status IN ('open', 'offered') AND jobs.starts_at > @now
    )::integer AS open_job_count,
    (SELECT count(*) FROM venues WHERE venues.owner_id = @user_id)::integer AS saved_venue_count,
    (SELECT count(*) FROM users WHERE users.id = @user_id AND users.standby_until > @now)::integer AS standby_count;

-- name: GetLatestActiveSubscription :one
SELECT * FROM subscriptions WHERE user_id = @user_id AND active ORDER BY expires_at DESC LIMIT 1;

-- name: UpsertSubscription :execrows
-- Affects no row when the subscription belongs to another user.
INSERT INTO subscriptions (id, user_id, receipt, active, expires_at)
VALUES (@id, @user_id, @receipt, @active, @expires_at)
ON CONFLICT (id) DO UPDATE
SET receipt = excluded.receipt, active = excluded.active, expires_at = excluded.expires_at
WHERE subscriptions.user_id = excluded.user_id;

-- name: ListDueSubscriptions :many
SELECT * FROM subscriptions WHERE active AND expires_at <= @now ORDER BY expires_at;

-- name: UpgradeUser :exec
UPDATE users SET plan = 'pro' WHERE id = @id;

-- name: DowngradeUserWithoutSubscription :exec
UPDATE users SET plan = 'free', standby_until = NULL
WHERE users.id = @id
    AND NOT EXISTS (SELECT FROM subscriptions WHERE subscriptions.user_id = users.id AND subscriptions.active);

-- name: DeleteUserSubscriptions :exec
DELETE FROM subscriptions WHERE user_id = @user_id;

-- name: SuspendUser :exec
UPDATE users SET suspended_at = coalesce(suspended_at, @now::timestamptz), standby_until = NULL WHERE id = @id;

-- name: ReinstateUser :exec
UPDATE users SET suspended_at = NULL WHERE id = @id;

-- name: AnonymizeUser :exec
-- ErasePayoutAccount clears the payout columns once no release is outstanding.
UPDATE users
SET email = NULL, phone = NULL, password_hash = NULL, display_name = @display_name, dob = NULL,
    roles = '{}', act_kinds = '{}', skills = '{}', bio = '', recording_urls = '{}', photo_id = NULL,
    home_lat = 0, home_lng = 0, home_town = '', country = '', time_zone = 'UTC',
    share_phone = false, disabled_push_categories = '{}', rating_sum = 0, rating_count = 0,
    deleted_at = @now::timestamptz
WHERE id = @id;

-- name: ExportUserData :one
-- One statement reads one snapshot. Keys are table names. Secrets, and rows that the user may not
-- see (who blocked, reported, saved or queued them), are left out.
WITH records AS (
    SELECT 'sessions' AS kind, to_jsonb(t) - 'token_hash' AS record FROM sessions t WHERE t.user_id = @user_id
    UNION ALL SELECT 'push_tokens', to_jsonb(t) - 'token' FROM push_tokens t
        JOIN sessions ON sessions.id = t.session_id WHERE sessions.user_id = @user_id
    UNION ALL SELECT 'subscriptions', to_jsonb(t) - 'receipt' FROM subscriptions t WHERE t.user_id = @user_id
    UNION ALL SELECT 'venues', to_jsonb(t) FROM venues t WHERE t.owner_id = @user_id
    UNION ALL SELECT 'jobs', to_jsonb(t) FROM jobs t WHERE t.booker_id = @user_id
    UNION ALL SELECT 'job_alerts', to_jsonb(t) FROM job_alerts t WHERE t.performer_id = @user_id
    UNION ALL SELECT 'applications', to_jsonb(t) FROM applications t
        WHERE t.performer_id = @user_id AND t.initiated_by = 'performer'
    UNION ALL SELECT 'offers', to_jsonb(t) FROM offers t WHERE t.performer_id = @user_id
    UNION ALL SELECT 'offers', to_jsonb(t) FROM offers t JOIN jobs ON jobs.id = t.job_id WHERE jobs.booker_id = @user_id
    UNION ALL SELECT 'offer_queue_entries', to_jsonb(t) FROM offer_queue_entries t WHERE t.booking_id IN (
        SELECT offers.booking_id FROM offers JOIN jobs ON jobs.id = offers.job_id WHERE jobs.booker_id = @user_id
    )
    UNION ALL SELECT 'bookings', to_jsonb(t) FROM bookings t WHERE t.booker_id = @user_id OR t.performer_id = @user_id
    UNION ALL SELECT 'disputes', to_jsonb(t) FROM disputes t
        JOIN bookings ON bookings.id = t.booking_id
        WHERE bookings.booker_id = @user_id OR bookings.performer_id = @user_id
    UNION ALL SELECT 'payments', to_jsonb(t) - 'failure_reason' FROM payments t
        WHERE t.payer_id = @user_id OR t.payee_id = @user_id
    UNION ALL SELECT 'ratings', to_jsonb(t) FROM ratings t WHERE t.from_id = @user_id OR t.to_id = @user_id
    UNION ALL SELECT 'favorites', to_jsonb(t) FROM favorites t WHERE t.user_id = @user_id
    UNION ALL SELECT 'unavailable_dates', to_jsonb(t) FROM unavailable_dates t WHERE t.user_id = @user_id
    UNION ALL SELECT 'threads', to_jsonb(t) - 'booker_unread_count' - 'performer_unread_count' FROM threads t
        WHERE t.booker_id = @user_id OR t.performer_id = @user_id
    UNION ALL SELECT 'messages', to_jsonb(t) FROM messages t WHERE t.sender_id = @user_id
    UNION ALL SELECT 'photos', to_jsonb(t) FROM photos t WHERE t.owner_id = @user_id
    UNION ALL SELECT 'notifications', to_jsonb(t) FROM notifications t WHERE t.user_id = @user_id
    UNION ALL SELECT 'blocks', to_jsonb(t) FROM blocks t WHERE t.blocker_id = @user_id
    UNION ALL SELECT 'reports', to_jsonb(t) - 'snapshot' FROM reports t WHERE t.reporter_id = @user_id
)
SELECT (
    jsonb_build_object('account', to_jsonb(users) - 'password_hash')
    || (SELECT coalesce(jsonb_object_agg(kind, items), '{}')
        FROM (SELECT kind, jsonb_agg(record) AS items FROM records GROUP BY kind) AS kinds)
)::jsonb AS data
FROM users
WHERE users.id = @user_id;

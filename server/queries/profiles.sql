-- name: CreateUser :one
INSERT INTO users (
    id, email, phone, password_hash, display_name, dob, roles, act_kinds, skills,
    home_lat, home_lng, home_town, country, time_zone, radius_km, created_at
) VALUES (
    @id, @email, @phone, @password_hash, @display_name, @dob, @roles, @act_kinds, @skills,
    @home_lat, @home_lng, @home_town, @country, @time_zone, @radius_km, @created_at
)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: LockUsers :many
-- Locks in id order, so that two transactions on the same users cannot deadlock.
SELECT * FROM users WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: UpdateProfile :exec
-- Standby ends with the performer role.
UPDATE users
SET display_name = @display_name, bio = @bio, recording_urls = @recording_urls,
    roles = @roles, act_kinds = @act_kinds, skills = @skills,
    home_lat = @home_lat, home_lng = @home_lng, home_town = @home_town, country = @country, time_zone = @time_zone,
    radius_km = @radius_km, distance_unit = @distance_unit, share_phone = @share_phone,
    disabled_push_categories = @disabled_push_categories,
    standby_until = CASE WHEN 'performer' = ANY(@roles::text[]) THEN standby_until END
WHERE id = @id;

-- name: SetProfilePhoto :exec
UPDATE users SET photo_id = @photo_id WHERE id = @id;

-- name: ListUserSummaries :many
SELECT users.id, users.display_name, users.photo_id, users.home_town, users.act_kinds, users.skills,
    users.rating_sum, users.rating_count, users.deleted_at,
    (
        (SELECT count(*) FROM bookings WHERE bookings.performer_id = users.id AND bookings.status = 'completed')
        + (SELECT count(*) FROM bookings WHERE bookings.booker_id = users.id AND bookings.status = 'completed')
    )::integer AS completed_booking_count,
    (
        SELECT count(*) FROM bookings
        WHERE bookings.cancelled_by = users.id AND bookings.cancelled_at > @cancelled_after::timestamptz
    )::integer AS cancelled_booking_count
FROM users
WHERE users.id = ANY(@ids::uuid[]);

-- name: GetVisibleProfile :one
-- A block hides the profile, except between the two parties of a confirmed booking.
SELECT users.roles, users.bio, users.recording_urls, users.created_at,
    EXISTS (SELECT FROM favorites
        WHERE favorites.user_id = @viewer_id AND favorites.performer_id = users.id) AS is_favorite
FROM users
WHERE users.id = @id AND users.deleted_at IS NULL AND users.suspended_at IS NULL
    AND (
        NOT EXISTS (SELECT FROM block_pairs
            WHERE block_pairs.user_id = @viewer_id AND block_pairs.other_user_id = users.id)
        OR EXISTS (
            SELECT FROM bookings
            WHERE bookings.status = 'confirmed'
                AND (bookings.booker_id, bookings.performer_id) IN ((@viewer_id, users.id), (users.id, @viewer_id))
        )
    );

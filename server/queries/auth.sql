-- name: CreateSession :exec
INSERT INTO sessions (id, token_hash, user_id, created_at, last_used_at)
VALUES (@id, @token_hash, @user_id, @now, @now);

-- name: GetSessionByToken :one
SELECT sessions.id, sessions.user_id, sessions.last_used_at, users.home_lat, users.home_lng, users.radius_km,
    users.country
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE sessions.token_hash = @token_hash AND sessions.last_used_at > @idle_cutoff;

-- name: RenewSession :exec
UPDATE sessions SET last_used_at = @now WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @excluded_id;

-- name: DeleteIdleSessions :exec
DELETE FROM sessions WHERE last_used_at <= @idle_cutoff;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email::text;

-- name: LockUserByEmail :one
SELECT * FROM users WHERE email = @email::text FOR NO KEY UPDATE;

-- name: LockUserByPhone :one
SELECT * FROM users WHERE phone = @phone::text FOR NO KEY UPDATE;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = @password_hash::text WHERE id = @id;

-- name: SetPhone :exec
UPDATE users SET phone = @phone::text WHERE id = @id;

-- name: ReserveVerificationCode :execrows
-- Affects no row while the previous request is later than resend_cutoff.
INSERT INTO verification_codes (recipient, attempts_reset_at, requested_at, expires_at)
VALUES (@recipient, @now, @now, @expires_at)
ON CONFLICT (recipient) DO UPDATE
SET code_hash = NULL, requested_at = excluded.requested_at, expires_at = excluded.expires_at
WHERE verification_codes.requested_at <= @resend_cutoff;

-- name: GetVerificationCode :one
SELECT * FROM verification_codes WHERE recipient = @recipient;

-- name: SetVerificationCodeHash :execrows
UPDATE verification_codes SET code_hash = @code_hash::text WHERE recipient = @recipient AND expires_at > @now;

-- name: CountVerificationAttempt :one
UPDATE verification_codes
SET attempt_count     = CASE WHEN attempts_reset_at > @now THEN attempt_count + 1 ELSE 1 END,
    attempts_reset_at = CASE WHEN attempts_reset_at > @now THEN attempts_reset_at ELSE @next_reset_at END
WHERE recipient = @recipient AND expires_at > @now
RETURNING code_hash, attempt_count;

-- name: DeleteVerificationCode :execrows
DELETE FROM verification_codes WHERE recipient = @recipient AND code_hash = @code_hash::text;

-- name: DeleteExpiredVerificationCodes :exec
DELETE FROM verification_codes WHERE expires_at <= @now AND attempts_reset_at <= @now;

-- name: UpsertSignupToken :exec
INSERT INTO signup_tokens (token_hash, phone, expires_at)
VALUES (@token_hash, @phone, @expires_at)
ON CONFLICT (phone) DO UPDATE SET token_hash = excluded.token_hash, expires_at = excluded.expires_at;

-- name: ConsumeSignupToken :one
DELETE FROM signup_tokens WHERE token_hash = @token_hash AND expires_at > @now RETURNING phone;

-- name: DeleteExpiredSignupTokens :exec
DELETE FROM signup_tokens WHERE expires_at <= @now;

-- name: DeleteUserVerificationCodes :exec
DELETE FROM verification_codes USING users WHERE users.id = @user_id AND recipient IN (users.email, users.phone);

-- name: DeleteUserSignupTokens :exec
DELETE FROM signup_tokens USING users WHERE users.id = @user_id AND signup_tokens.phone = users.phone;

CREATE TYPE plan AS ENUM ('free', 'pro');

-- A deleted user keeps an anonymised row, so that bookings and payments stay valid.
CREATE TABLE users (
    id                       uuid PRIMARY KEY,
    email                    text,
    phone                    text,
    password_hash            text,
    display_name             text NOT NULL,
    dob                      date,
    roles                    text[] NOT NULL,
    act_kinds                text[] NOT NULL DEFAULT '{}',
    skills                   text[] NOT NULL DEFAULT '{}',
    bio                      text NOT NULL DEFAULT '',
    recording_urls           text[] NOT NULL DEFAULT '{}',
    photo_id                 uuid,
    home_lat                 double precision NOT NULL,
    home_lng                 double precision NOT NULL,
    home_town                text NOT NULL,
    country                  text NOT NULL,
    time_zone                text NOT NULL,
    radius_km                integer NOT NULL CHECK (radius_km BETWEEN 1 AND 200),
    distance_unit            text NOT NULL DEFAULT 'km',
    share_phone              boolean NOT NULL DEFAULT false,
    disabled_push_categories text[] NOT NULL DEFAULT '{}',
    plan                     plan NOT NULL DEFAULT 'free',
    standby_until            timestamptz,
    payout_account_id        text,
    payout_last_four         text,
    rating_sum               integer NOT NULL DEFAULT 0,
    rating_count             integer NOT NULL DEFAULT 0,
    created_at               timestamptz NOT NULL,
    suspended_at             timestamptz,
    deleted_at               timestamptz
);
-- These indexes are partial so that PostgreSQL does not treat their columns as keys. Updating a key
-- takes FOR UPDATE, which blocks foreign key checks and can deadlock with a job's transaction.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE email IS NOT NULL;
CREATE UNIQUE INDEX users_phone_key ON users (phone) WHERE phone IS NOT NULL;

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    token_hash   bytea NOT NULL UNIQUE,
    user_id      uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);
CREATE INDEX sessions_last_used_idx ON sessions (last_used_at);

-- One row per phone number or email address. code_hash is null until a code is generated.
-- A new code keeps attempt_count, which applies until attempts_reset_at.
CREATE TABLE verification_codes (
    recipient         text PRIMARY KEY,
    code_hash         text,
    attempt_count     integer NOT NULL DEFAULT 0,
    attempts_reset_at timestamptz NOT NULL,
    requested_at      timestamptz NOT NULL,
    expires_at        timestamptz NOT NULL
);
CREATE INDEX verification_codes_expiry_idx ON verification_codes (expires_at);

CREATE TABLE signup_tokens (
    token_hash bytea PRIMARY KEY,
    phone      text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX signup_tokens_expiry_idx ON signup_tokens (expires_at);

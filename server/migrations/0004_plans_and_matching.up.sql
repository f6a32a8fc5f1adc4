-- id is the store's subscription id, so one receipt belongs to one account.
CREATE TABLE subscriptions (
    id         text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    receipt    text NOT NULL,
    active     boolean NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX subscriptions_user_idx ON subscriptions (user_id);
CREATE INDEX subscriptions_expiry_idx ON subscriptions (expires_at) WHERE active;

CREATE INDEX users_standby_idx ON users (home_lat, home_lng)
    INCLUDE (id, radius_km, standby_until, act_kinds, skills)
    WHERE standby_until IS NOT NULL;
CREATE INDEX users_standby_expiry_idx ON users (standby_until) WHERE standby_until IS NOT NULL;

CREATE TABLE favorites (
    user_id      uuid NOT NULL REFERENCES users,
    performer_id uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, performer_id)
);
CREATE INDEX favorites_performer_idx ON favorites (performer_id);

CREATE TABLE unavailable_dates (
    user_id    uuid NOT NULL REFERENCES users,
    local_date date NOT NULL,
    PRIMARY KEY (user_id, local_date)
);

-- The primary key limits alerts to one per job, performer and reopening.
CREATE TABLE job_alerts (
    job_id       uuid NOT NULL REFERENCES jobs,
    reopen_count integer NOT NULL,
    performer_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (job_id, reopen_count, performer_id)
);
CREATE INDEX job_alerts_performer_idx ON job_alerts (performer_id);

-- A job waits here until it enters the standby window.
CREATE TABLE scheduled_job_alerts (
    job_id uuid PRIMARY KEY REFERENCES jobs,
    due_at timestamptz NOT NULL
);
CREATE INDEX scheduled_job_alerts_due_idx ON scheduled_job_alerts (due_at);

-- The great-circle distance, as geo.DistanceKm computes it. The planner inlines the body.
CREATE FUNCTION distance_km(lat1 double precision, lng1 double precision, lat2 double precision, lng2 double precision)
RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT 2 * 6371 * asin(sqrt(least(1,
        sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
    )))
$$;

CREATE TABLE venues (
    id            uuid PRIMARY KEY,
    owner_id      uuid NOT NULL REFERENCES users,
    name          text NOT NULL,
    address       text NOT NULL,
    lat           double precision NOT NULL,
    lng           double precision NOT NULL,
    town          text NOT NULL,
    country       text NOT NULL,
    time_zone     text NOT NULL,
    access_notes  text NOT NULL,
    default_bring text NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX venues_owner_idx ON venues (owner_id, created_at, id);

CREATE TYPE job_status AS ENUM ('open', 'offered', 'booked', 'completed', 'cancelled', 'expired');

-- The columns from venue_name to time_zone are the venue snapshot, which is authoritative.
-- Times of day are venue-local HH:MM text for display; rules use the instants.
CREATE TABLE jobs (
    id                   uuid PRIMARY KEY,
    booker_id            uuid NOT NULL REFERENCES users,
    venue_id             uuid REFERENCES venues ON DELETE SET NULL,
    venue_name           text NOT NULL,
    address              text NOT NULL,
    access_notes         text NOT NULL,
    lat                  double precision NOT NULL,
    lng                  double precision NOT NULL,
    town                 text NOT NULL,
    time_zone            text NOT NULL,
    title                text NOT NULL,
    act_kind             text NOT NULL,
    skill                text,
    local_date           date NOT NULL,
    start_time           text NOT NULL,
    end_time             text NOT NULL,
    ends_next_day        boolean NOT NULL,
    arrival_time         text,
    starts_at            timestamptz NOT NULL,
    ends_at              timestamptz NOT NULL CHECK (ends_at > starts_at),
    application_deadline timestamptz NOT NULL CHECK (application_deadline <= starts_at),
    fee_minor            bigint NOT NULL CHECK (fee_minor > 0),
    currency             text NOT NULL,
    payment_terms        text NOT NULL,
    bring                text NOT NULL,
    notes                text NOT NULL,
    dress_code           text NOT NULL,
    status               job_status NOT NULL DEFAULT 'open',
    booked_performer_id  uuid REFERENCES users,
    reopen_count         integer NOT NULL DEFAULT 0,
    version              integer NOT NULL DEFAULT 1,
    created_at           timestamptz NOT NULL
);
CREATE INDEX jobs_feed_idx ON jobs (local_date, lat, lng, act_kind, fee_minor)
    INCLUDE (id, booker_id, skill, currency, starts_at, application_deadline)
    WHERE status IN ('open', 'offered');
CREATE INDEX jobs_booker_idx ON jobs (booker_id, starts_at, id);
CREATE INDEX jobs_venue_idx ON jobs (venue_id) WHERE venue_id IS NOT NULL;
CREATE INDEX jobs_listed_start_idx ON jobs (starts_at) WHERE status IN ('open', 'offered');
CREATE INDEX jobs_booked_start_idx ON jobs (starts_at) WHERE status = 'booked';

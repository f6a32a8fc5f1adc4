CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE role AS ENUM ('performer', 'booker');
CREATE TYPE application_status AS ENUM ('applied', 'offered', 'accepted', 'declined', 'withdrawn');
CREATE TYPE decline_reason AS ENUM ('booker_declined', 'job_filled', 'job_cancelled', 'job_expired');

CREATE TABLE applications (
    id             uuid PRIMARY KEY,
    job_id         uuid NOT NULL REFERENCES jobs,
    performer_id   uuid NOT NULL REFERENCES users,
    initiated_by   role NOT NULL,
    message        text NOT NULL,
    status         application_status NOT NULL,
    decline_reason decline_reason,
    created_at     timestamptz NOT NULL,
    UNIQUE (job_id, performer_id)
);
CREATE INDEX applications_performer_idx ON applications (performer_id, status);

CREATE TYPE offer_status AS ENUM ('pending', 'accepted', 'declined', 'expired', 'cancelled');

-- booking_id is reserved before the booking exists. The offers of one offer queue share it.
CREATE TABLE offers (
    id                 uuid PRIMARY KEY,
    job_id             uuid NOT NULL REFERENCES jobs,
    performer_id       uuid NOT NULL REFERENCES users,
    booking_id         uuid NOT NULL,
    fee_minor          bigint NOT NULL CHECK (fee_minor > 0),
    status             offer_status NOT NULL DEFAULT 'pending',
    expires_in_minutes integer NOT NULL,
    expires_at         timestamptz NOT NULL,
    created_at         timestamptz NOT NULL
);
CREATE UNIQUE INDEX offers_pending_job_key ON offers (job_id) WHERE status = 'pending';
CREATE INDEX offers_pending_expiry_idx ON offers (expires_at) WHERE status = 'pending';
CREATE INDEX offers_job_idx ON offers (job_id);
CREATE INDEX offers_performer_idx ON offers (performer_id, job_id, created_at);
CREATE INDEX offers_booking_idx ON offers (booking_id);

CREATE TABLE offer_queue_entries (
    booking_id   uuid NOT NULL,
    position     integer NOT NULL,
    job_id       uuid NOT NULL REFERENCES jobs,
    performer_id uuid NOT NULL REFERENCES users,
    skipped      boolean NOT NULL DEFAULT false,
    PRIMARY KEY (booking_id, position)
);
CREATE INDEX offer_queue_entries_performer_idx ON offer_queue_entries (performer_id);

CREATE TYPE payment_status AS ENUM ('pending', 'held', 'released', 'refunded', 'failed');
CREATE TYPE settlement_type AS ENUM ('release', 'refund');

-- settlement_type is set once by a transition; status follows when the provider confirms.
CREATE TABLE payments (
    id              uuid PRIMARY KEY,
    job_id          uuid NOT NULL REFERENCES jobs,
    booking_id      uuid NOT NULL,
    payer_id        uuid NOT NULL REFERENCES users,
    payee_id        uuid REFERENCES users,
    amount_minor    bigint NOT NULL CHECK (amount_minor > 0),
    currency        text NOT NULL,
    status          payment_status NOT NULL DEFAULT 'pending',
    settlement_type settlement_type,
    provider_ref    text NOT NULL DEFAULT '',
    failure_reason  text,
    created_at      timestamptz NOT NULL,
    settled_at      timestamptz
);
CREATE UNIQUE INDEX payments_active_booking_key ON payments (booking_id) WHERE status <> 'failed';
CREATE INDEX payments_job_idx ON payments (job_id);
CREATE INDEX payments_payer_idx ON payments (payer_id, created_at, id);
CREATE INDEX payments_payee_idx ON payments (payee_id, created_at, id);
CREATE INDEX payments_unsettled_idx ON payments (payee_id) WHERE status IN ('pending', 'held');

CREATE TYPE booking_status AS ENUM ('confirmed', 'completed', 'cancelled');

-- starts_at and ends_at repeat the job's instants for the exclusion constraint.
CREATE TABLE bookings (
    id                     uuid PRIMARY KEY,
    job_id                 uuid NOT NULL REFERENCES jobs,
    booker_id              uuid NOT NULL REFERENCES users,
    performer_id           uuid NOT NULL REFERENCES users,
    payment_id             uuid NOT NULL REFERENCES payments,
    fee_minor              bigint NOT NULL,
    currency               text NOT NULL,
    starts_at              timestamptz NOT NULL,
    ends_at                timestamptz NOT NULL,
    status                 booking_status NOT NULL DEFAULT 'confirmed',
    cancelled_by           uuid REFERENCES users,
    cancelled_at           timestamptz,
    suggested_performer_id uuid REFERENCES users,
    next_reminder_at       timestamptz,
    en_route_at            timestamptz,
    created_at             timestamptz NOT NULL,
    CONSTRAINT bookings_no_overlap EXCLUDE USING gist (performer_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (status = 'confirmed')
);
CREATE UNIQUE INDEX bookings_active_job_key ON bookings (job_id) WHERE status <> 'cancelled';
CREATE INDEX bookings_job_idx ON bookings (job_id);
CREATE INDEX bookings_booker_idx ON bookings (booker_id, starts_at, id) INCLUDE (status);
CREATE INDEX bookings_performer_idx ON bookings (performer_id, starts_at, id) INCLUDE (status);
CREATE INDEX bookings_cancelled_by_idx ON bookings (cancelled_by, cancelled_at) WHERE cancelled_by IS NOT NULL;
CREATE INDEX bookings_confirmed_end_idx ON bookings (ends_at) WHERE status = 'confirmed';
CREATE INDEX bookings_reminder_idx ON bookings (next_reminder_at) WHERE status = 'confirmed';

CREATE TYPE dispute_status AS ENUM ('open', 'contested', 'refunded', 'released');

CREATE TABLE disputes (
    booking_id  uuid PRIMARY KEY REFERENCES bookings,
    status      dispute_status NOT NULL DEFAULT 'open',
    reason      text NOT NULL,
    description text NOT NULL,
    response    text NOT NULL DEFAULT '',
    deadline_at timestamptz NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX disputes_deadline_idx ON disputes (deadline_at) WHERE status IN ('open', 'contested');

CREATE TABLE ratings (
    id         uuid PRIMARY KEY,
    booking_id uuid NOT NULL REFERENCES bookings,
    from_id    uuid NOT NULL REFERENCES users,
    to_id      uuid NOT NULL REFERENCES users,
    stars      integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    created_at timestamptz NOT NULL,
    UNIQUE (from_id, booking_id)
);
CREATE INDEX ratings_to_idx ON ratings (to_id);

CREATE VIEW payment_details AS
    SELECT payments.id, payments.job_id, payments.booking_id, payments.payer_id, payments.payee_id,
        payments.amount_minor, payments.currency, payments.status, payments.settlement_type, payments.provider_ref,
        payments.failure_reason, payments.created_at, payments.settled_at,
        jobs.title AS job_title, jobs.venue_name, jobs.local_date AS job_date, jobs.ends_at AS job_ends_at, jobs.time_zone,
        payers.display_name AS payer_name, payees.display_name AS payee_name,
        coalesce(disputes.status IN ('open', 'contested'), false)::boolean AS disputed,
        coalesce(
            payments.status = 'held' AND payments.settlement_type = 'release'
                AND (payees.payout_account_id IS NULL OR payments.failure_reason IS NOT NULL),
            false
        )::boolean AS awaiting_payout_account
    FROM payments
    JOIN jobs ON jobs.id = payments.job_id
    JOIN users AS payers ON payers.id = payments.payer_id
    LEFT JOIN users AS payees ON payees.id = payments.payee_id
    LEFT JOIN disputes ON disputes.booking_id = payments.booking_id;

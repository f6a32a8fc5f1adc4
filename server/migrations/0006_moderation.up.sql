CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocker_created_idx ON blocks (blocker_id, created_at, blocked_id);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);

-- A block applies in both directions.
CREATE VIEW block_pairs AS
    SELECT blocker_id AS user_id, blocked_id AS other_user_id FROM blocks
    UNION ALL
    SELECT blocked_id AS user_id, blocker_id AS other_user_id FROM blocks;

CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    reported_id uuid NOT NULL REFERENCES users,
    reason      text NOT NULL,
    details     text NOT NULL,
    snapshot    jsonb NOT NULL,
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz
);
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_reported_idx ON reports (reported_id);
CREATE INDEX reports_open_idx ON reports (created_at) WHERE resolved_at IS NULL;

CREATE TABLE admin_actions (
    id         bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    operator   text NOT NULL,
    action     text NOT NULL,
    target_id  uuid NOT NULL,
    note       text NOT NULL,
    created_at timestamptz NOT NULL
);

-- name: ListScheduleEntries :many
-- Active entries are ordered by their index in active_statuses and then by start. All others share
-- the last status_index and are ordered by negated start.
WITH indexed AS (
    SELECT entries.job_id, entries.status,
        array_position(sqlc.arg(active_statuses)::text[], entries.status) AS active_index,
        date_part('epoch', entries.starts_at)::bigint AS start_seconds
    FROM schedule_entries AS entries
    WHERE entries.user_id = @user_id
    -- Keeps the subquery from being flattened, so that each status is computed once.
    OFFSET 0
), keyed AS (
    SELECT indexed.job_id, indexed.status,
        coalesce(indexed.active_index, cardinality(sqlc.arg(active_statuses)::text[]) + 1)::integer AS status_index,
        (CASE WHEN indexed.active_index IS NULL THEN -indexed.start_seconds
            ELSE indexed.start_seconds END)::bigint AS start_key
    FROM indexed
)
SELECT keyed.job_id, keyed.status, keyed.status_index, keyed.start_key FROM keyed
WHERE (keyed.status_index, keyed.start_key, keyed.job_id)
    > (@after_status_index::integer, @after_start_key::bigint, @after_id::uuid)
ORDER BY keyed.status_index, keyed.start_key, keyed.job_id
LIMIT @row_limit;

-- name: ListScheduleEntriesByDate :many
SELECT job_id, status FROM schedule_entries
WHERE user_id = @user_id AND local_date >= @date_from AND local_date < @date_before
ORDER BY starts_at, job_id;

-- name: ListActiveBookerEntries :many
SELECT job_id, status FROM schedule_entries
WHERE user_id = @user_id AND role = 'booker' AND status = ANY(@active_statuses::text[])
ORDER BY starts_at, job_id
LIMIT @row_limit;

-- name: ListJobApplicantIDs :many
SELECT performer_id FROM applications
WHERE job_id = @job_id AND status = 'applied'
ORDER BY created_at, id
LIMIT @row_limit;

-- name: ListRecentDistinctJobs :many
-- Returns the latest job of each title and venue, among those that are no longer listed.
SELECT jobs.* FROM jobs
WHERE jobs.id IN (
    SELECT DISTINCT ON (recent.title, recent.venue_name) recent.id
    FROM (
        SELECT closed.id, closed.title, closed.venue_name, closed.starts_at FROM jobs AS closed
        WHERE closed.booker_id = @booker_id AND closed.status NOT IN ('open', 'offered')
        ORDER BY closed.starts_at DESC
        LIMIT 100
    ) AS recent
    ORDER BY recent.title, recent.venue_name, recent.starts_at DESC
)
ORDER BY jobs.starts_at DESC, jobs.id
LIMIT @row_limit;

-- name: GetJobPerformer :one
-- Returns no row for the job's booker, or for a deleted, suspended or blocked user.
SELECT job_performers.has_overlapping_booking, job_performers.has_unavailable_date,
    EXISTS (
        SELECT FROM applications
        WHERE applications.job_id = @job_id AND applications.performer_id = @performer_id
            AND applications.status IN ('applied', 'offered')
    ) AS is_applicant
FROM job_performers
WHERE job_performers.job_id = @job_id AND job_performers.performer_id = @performer_id;

-- name: IsJobCandidate :one
SELECT EXISTS (
    SELECT FROM job_candidates
    WHERE job_id = @job_id AND performer_id = @performer_id AND valid_from <= @now AND valid_until > @now
);

-- name: ListJobCandidates :many
-- A favorite of another act may still receive the offer, but is not listed.
SELECT job_id, performer_id, rating_sum,
    bool_or(source = 'suggestion') AS is_suggested,
    bool_or(source = 'favorite') AS is_favorite,
    bool_or(source = 'standby') AS on_standby
FROM job_candidates
WHERE job_id = ANY(@job_ids::uuid[]) AND valid_from <= @now AND valid_until > @now AND NOT has_overlapping_booking
GROUP BY job_id, performer_id, rating_sum
HAVING bool_or(has_matching_act OR source = 'suggestion');

-- name: CreateJobAlerts :many
-- Returns the performers who had not been alerted since the job was last opened.
WITH recipients AS (
    SELECT matches.job_id, matches.reopen_count, matches.performer_id, bool_or(matches.source = 'favorite') AS is_favorite
    FROM job_alert_recipients AS matches
    WHERE matches.job_id = @job_id AND matches.valid_from <= @now AND matches.valid_until > @now
    GROUP BY matches.job_id, matches.reopen_count, matches.performer_id
), inserted AS (
    INSERT INTO job_alerts (job_id, reopen_count, performer_id)
    SELECT recipients.job_id, recipients.reopen_count, recipients.performer_id FROM recipients
    ORDER BY recipients.performer_id
    ON CONFLICT DO NOTHING
    RETURNING job_alerts.performer_id
)
SELECT recipients.performer_id, recipients.is_favorite
FROM recipients
WHERE recipients.performer_id = ANY(ARRAY(SELECT inserted.performer_id FROM inserted));

-- name: CreateStandbyAlerts :many
-- Returns the jobs of which the performer had not been alerted since they were last opened.
WITH inserted AS (
    INSERT INTO job_alerts (job_id, reopen_count, performer_id)
    SELECT matches.job_id, matches.reopen_count, matches.performer_id
    FROM job_alert_recipients AS matches
    WHERE matches.performer_id = @performer_id AND matches.source = 'standby' AND matches.valid_until > @now
        AND matches.starts_at > @now AND matches.starts_at <= sqlc.arg(now)::timestamptz + standby_window()
    ORDER BY matches.job_id
    ON CONFLICT DO NOTHING
    RETURNING job_alerts.job_id
)
SELECT jobs.* FROM inserted JOIN jobs ON jobs.id = inserted.job_id ORDER BY jobs.starts_at DESC;

-- name: ScheduleJobAlerts :exec
INSERT INTO scheduled_job_alerts (job_id, due_at)
SELECT jobs.id, jobs.starts_at - standby_window() FROM jobs
WHERE jobs.id = @job_id AND jobs.starts_at - standby_window() > sqlc.arg(now)::timestamptz
ON CONFLICT (job_id) DO UPDATE SET due_at = excluded.due_at;

-- name: ClaimDueJobAlerts :many
DELETE FROM scheduled_job_alerts WHERE due_at <= @now RETURNING job_id;

-- name: DeleteUserJobAlerts :exec
DELETE FROM job_alerts WHERE performer_id = @performer_id;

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
-- Returns up to row_limit candidates of each job. Performers are ranked first, so that the costly
-- eligibility check stops when the page is full. OFFSET 0 keeps the planner to that order.
-- rating_score is the average rating in hundredths of a star.
SELECT jobs.id AS job_id, page.performer_id, page.source_rank, page.rating_score,
    page.is_suggested, page.is_favorite, page.on_standby, offers.status AS latest_offer_status
FROM jobs
CROSS JOIN LATERAL (
    SELECT ranked.performer_id, ranked.source_rank, ranked.rating_score, ranked.is_suggested, ranked.is_favorite,
        ranked.on_standby
    FROM (
        SELECT users.id AS performer_id,
            (100 * users.rating_sum / greatest(users.rating_count, 1))::integer AS rating_score,
            min(array_position(ARRAY['suggestion', 'favorite', 'standby'], sources.source))::integer AS source_rank,
            bool_or(sources.source = 'suggestion') AS is_suggested,
            bool_or(sources.source = 'favorite') AS is_favorite,
            bool_or(sources.source = 'standby') AS on_standby
        FROM job_candidate_sources AS sources
        JOIN users ON users.id = sources.performer_id
        WHERE sources.job_id = jobs.id AND sources.valid_from <= @now AND sources.valid_until > @now
        GROUP BY users.id
        ORDER BY source_rank, rating_score DESC, users.id
        OFFSET 0
    ) AS ranked
    -- The two rating_score values change sides because that column descends.
    WHERE (ranked.source_rank, @after_rating_score::integer, ranked.performer_id)
        > (@after_source_rank::integer, ranked.rating_score, @after_id::uuid)
        AND EXISTS (
            SELECT FROM job_eligible_performers AS eligible
            WHERE eligible.job_id = jobs.id AND eligible.performer_id = ranked.performer_id
                AND NOT eligible.has_overlapping_booking
                -- A favorite of another act may still receive the offer, but is not listed.
                AND (eligible.has_matching_act OR ranked.is_suggested)
            OFFSET 0
        )
    ORDER BY ranked.source_rank, ranked.rating_score DESC, ranked.performer_id
    LIMIT @row_limit
) AS page
LEFT JOIN offers ON offers.id = (
    SELECT latest.id FROM offers AS latest
    WHERE latest.performer_id = page.performer_id AND latest.job_id = jobs.id
    ORDER BY latest.created_at DESC
    LIMIT 1
)
-- The subquery hides the array's length from the planner, which then reuses one cached plan.
WHERE jobs.id = ANY((SELECT @job_ids::uuid[])::uuid[])
ORDER BY page.source_rank, page.rating_score DESC, page.performer_id;

-- name: CreateJobAlerts :many
-- Returns the performers who had not been alerted since the job was last opened.
WITH recipients AS (
    SELECT matches.job_id, matches.reopen_count, matches.performer_id,
        bool_or(matches.source = 'favorite') AS is_favorite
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
INSERT INTO job_alerts (job_id, reopen_count, performer_id)
SELECT matches.job_id, matches.reopen_count, matches.performer_id
FROM job_alert_recipients AS matches
WHERE matches.performer_id = @performer_id AND matches.source = 'standby' AND matches.valid_until > @now
    AND matches.starts_at > @now AND matches.starts_at <= sqlc.arg(now)::timestamptz + standby_window()
ORDER BY matches.job_id
ON CONFLICT DO NOTHING
RETURNING job_alerts.job_id;

-- name: ScheduleJobAlerts :exec
INSERT INTO scheduled_job_alerts (job_id, due_at)
SELECT jobs.id, jobs.starts_at - standby_window() FROM jobs
WHERE jobs.id = @job_id AND jobs.starts_at - standby_window() > sqlc.arg(now)::timestamptz
ON CONFLICT (job_id) DO UPDATE SET due_at = excluded.due_at;

-- name: ClaimDueJobAlerts :many
DELETE FROM scheduled_job_alerts WHERE due_at <= @now RETURNING job_id;

-- name: DeleteUserJobAlerts :exec
DELETE FROM job_alerts WHERE performer_id = @performer_id;

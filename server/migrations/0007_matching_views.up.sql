-- Standby applies to jobs that start within this interval.
CREATE FUNCTION standby_window() RETURNS interval LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT interval '48 hours'
$$;

-- A job with a skill matches performers who have that skill, or who list none under its act kind.
-- A skill's name starts with its act kind and an underscore.
CREATE FUNCTION matches_act(user_act_kinds text[], user_skills text[], job_act_kind text, job_skill text)
RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT job_act_kind = ANY(user_act_kinds) AND (
        job_skill IS NULL
        OR job_skill = ANY(user_skills)
        OR strpos(' ' || array_to_string(user_skills, ' '), ' ' || job_act_kind || '_') = 0
    )
$$;

-- Every pair of a job and a user who could be hired for it. Queries select specific pairs.
CREATE VIEW job_performers AS
    SELECT jobs.id AS job_id, users.id AS performer_id, users.roles,
        matches_act(users.act_kinds, users.skills, jobs.act_kind, jobs.skill) AS has_matching_act,
        distance_km(users.home_lat, users.home_lng, jobs.lat, jobs.lng) <= users.radius_km AS is_in_range,
        EXISTS (
            SELECT FROM bookings
            WHERE bookings.performer_id = users.id AND bookings.status = 'confirmed' AND bookings.job_id <> jobs.id
                AND tstzrange(bookings.starts_at, bookings.ends_at) && tstzrange(jobs.starts_at, jobs.ends_at)
        ) AS has_overlapping_booking,
        EXISTS (
            SELECT FROM unavailable_dates
            WHERE unavailable_dates.user_id = users.id AND unavailable_dates.local_date = jobs.local_date
        ) AS has_unavailable_date
    FROM jobs
    JOIN users ON users.id <> jobs.booker_id
    WHERE users.deleted_at IS NULL AND users.suspended_at IS NULL
        AND NOT EXISTS (
            SELECT FROM block_pairs WHERE block_pairs.user_id = jobs.booker_id AND block_pairs.other_user_id = users.id
        );

-- Each reason for which a performer may be offered a job without applying. A row applies while
-- valid_from <= now < valid_until.
CREATE VIEW job_candidate_sources AS
    SELECT jobs.id AS job_id, jobs.starts_at, users.id AS performer_id, 'standby'::text AS source,
        (jobs.starts_at - standby_window())::timestamptz AS valid_from, users.standby_until::timestamptz AS valid_until
    FROM jobs
    -- 1.8° of latitude covers the largest radius, 200 km, and bounds the scan of users_standby_idx.
    JOIN users ON users.home_lat BETWEEN jobs.lat - 1.8 AND jobs.lat + 1.8
    WHERE jobs.status IN ('open', 'offered') AND users.standby_until IS NOT NULL
        AND matches_act(users.act_kinds, users.skills, jobs.act_kind, jobs.skill)
        AND distance_km(users.home_lat, users.home_lng, jobs.lat, jobs.lng) <= users.radius_km
    UNION ALL
    SELECT jobs.id, jobs.starts_at, favorites.performer_id, 'favorite', '-infinity', 'infinity'
    FROM jobs
    JOIN favorites ON favorites.user_id = jobs.booker_id
    UNION ALL
    SELECT bookings.job_id, bookings.starts_at, bookings.suggested_performer_id, 'suggestion', '-infinity', 'infinity'
    FROM bookings
    WHERE bookings.suggested_performer_id IS NOT NULL;

-- The rows of job_performers whose performer works on the job's date, has no active application,
-- was not declined by the booker, and has not cancelled a booking of the job.
CREATE VIEW job_eligible_performers AS
    SELECT pairs.job_id, pairs.performer_id, pairs.has_matching_act, pairs.is_in_range, pairs.has_overlapping_booking
    FROM job_performers AS pairs
    WHERE 'performer' = ANY(pairs.roles) AND NOT pairs.has_unavailable_date
        AND NOT EXISTS (
            SELECT FROM applications
            WHERE applications.job_id = pairs.job_id AND applications.performer_id = pairs.performer_id
                AND (applications.status IN ('applied', 'offered') OR applications.decline_reason = 'booker_declined')
        )
        AND NOT EXISTS (
            SELECT FROM bookings WHERE bookings.job_id = pairs.job_id AND bookings.performer_id = pairs.performer_id
        );

CREATE VIEW job_candidates AS
    SELECT sources.job_id, sources.starts_at, sources.performer_id, sources.source, sources.valid_from,
        sources.valid_until,
        eligible.has_matching_act, eligible.is_in_range, eligible.has_overlapping_booking
    FROM job_candidate_sources AS sources
    JOIN job_eligible_performers AS eligible ON eligible.job_id = sources.job_id
        AND eligible.performer_id = sources.performer_id;

-- The rows of job_candidates that warrant an alert. Earlier applicants get job_reopened instead.
CREATE VIEW job_alert_recipients AS
    SELECT candidates.job_id, candidates.starts_at, jobs.reopen_count, candidates.performer_id, candidates.source,
        candidates.valid_from, least(candidates.valid_until, jobs.application_deadline)::timestamptz AS valid_until
    FROM job_candidates AS candidates
    JOIN jobs ON jobs.id = candidates.job_id
    WHERE jobs.status IN ('open', 'offered')
        AND candidates.source <> 'suggestion' AND candidates.has_matching_act AND candidates.is_in_range
        AND NOT candidates.has_overlapping_booking
        AND NOT EXISTS (
            SELECT FROM applications
            WHERE applications.job_id = candidates.job_id AND applications.performer_id = candidates.performer_id
                AND applications.initiated_by = 'performer'
        );

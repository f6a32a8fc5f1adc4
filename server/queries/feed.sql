-- name: SearchJobs :many
-- Probes jobs_feed_idx one day at a time and stops after the day that fills the page. Ordering by
-- the series' ordinality needs no sort, so later days are never read. Only the rows of the final
-- page are joined to the table, and their long text columns are not read.
WITH probed AS (
    SELECT nearby.id, nearby.local_date, nearby.distance_km, nearby.starts_at
    FROM generate_series(
        0,
        least(sqlc.narg(date_to)::date, (SELECT max(local_date) FROM jobs WHERE status IN ('open', 'offered')))
            - sqlc.arg(date_from)::date
    ) WITH ORDINALITY AS days (day_offset, day_number)
    CROSS JOIN LATERAL (
        SELECT listed.id, listed.local_date, listed.distance_km, listed.starts_at
        FROM (
            SELECT jobs.id, jobs.local_date, jobs.starts_at,
                distance_km(sqlc.arg(lat)::float8, sqlc.arg(lng)::float8, jobs.lat, jobs.lng) AS distance_km
            FROM jobs
            WHERE jobs.status IN ('open', 'offered')
                AND jobs.local_date = sqlc.arg(date_from)::date + days.day_offset
                AND jobs.lat >= sqlc.arg(min_lat)::float8 AND jobs.lat <= sqlc.arg(max_lat)::float8
                AND jobs.lng >= sqlc.arg(min_lng)::float8 AND jobs.lng <= sqlc.arg(max_lng)::float8
                AND jobs.application_deadline > sqlc.arg(now)::timestamptz
                AND jobs.fee_minor >= sqlc.arg(min_fee_minor)::bigint
                AND (sqlc.narg(currency)::text IS NULL OR jobs.currency = sqlc.narg(currency)::text)
                AND (cardinality(sqlc.arg(act_kinds)::text[]) = 0 OR jobs.act_kind = ANY(sqlc.arg(act_kinds)::text[]))
                AND (cardinality(sqlc.arg(skills)::text[]) = 0 OR jobs.skill IS NULL
                    OR jobs.skill = ANY(sqlc.arg(skills)::text[]))
                AND jobs.booker_id <> sqlc.arg(viewer_id)::uuid
                AND jobs.booker_id <> ALL(ARRAY(
                    SELECT block_pairs.other_user_id FROM block_pairs
                    WHERE block_pairs.user_id = sqlc.arg(viewer_id)::uuid
                ))
            -- Keeps the subquery from being flattened, so that each distance is computed once.
            OFFSET 0
        ) AS listed
        WHERE listed.distance_km <= sqlc.arg(radius_km)::float8
            AND (listed.local_date, listed.distance_km, listed.starts_at, listed.id) > (
                sqlc.arg(after_date)::date, sqlc.arg(after_distance_km)::float8,
                sqlc.arg(after_starts_at)::timestamptz, sqlc.arg(after_id)::uuid
            )
        ORDER BY listed.distance_km, listed.starts_at, listed.id
        LIMIT sqlc.arg(row_limit)::integer
    ) AS nearby
    ORDER BY days.day_number
    -- The subquery hides the limit from the planner. A known limit would make every custom plan look
    -- cheaper than the cached one, and planning takes longer than the query.
    FETCH FIRST (SELECT sqlc.arg(row_limit)::integer) ROWS WITH TIES
), page AS (
    SELECT probed.id, probed.distance_km FROM probed
    ORDER BY probed.local_date, probed.distance_km, probed.starts_at, probed.id
    LIMIT sqlc.arg(row_limit)::integer
)
SELECT jobs.id, jobs.booker_id, jobs.title, jobs.act_kind, jobs.skill, jobs.venue_name, jobs.town, jobs.lat, jobs.lng,
    jobs.local_date, jobs.start_time, jobs.end_time, jobs.ends_next_day, jobs.arrival_time, jobs.starts_at,
    jobs.ends_at, jobs.application_deadline, jobs.time_zone, jobs.fee_minor, jobs.currency, jobs.status,
    jobs.created_at, page.distance_km::float8 AS distance_km, applications.status AS application_status
FROM page
JOIN jobs ON jobs.id = page.id
LEFT JOIN applications ON applications.job_id = page.id AND applications.performer_id = sqlc.arg(viewer_id)::uuid
    AND (applications.initiated_by = 'performer' OR applications.status <> 'withdrawn')
ORDER BY jobs.local_date, page.distance_km, jobs.starts_at, jobs.id;

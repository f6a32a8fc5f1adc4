-- One row per user and job in which they take part, with the job's status from their side.
CREATE VIEW schedule_entries AS
    SELECT members.user_id, members.job_id, members.local_date, members.starts_at, members.role,
        CASE
            WHEN members.status = 'booked' AND EXISTS (
                SELECT FROM bookings
                JOIN disputes ON disputes.booking_id = bookings.id
                WHERE bookings.job_id = members.job_id AND disputes.status IN ('open', 'contested')
            ) THEN 'disputed'
            ELSE members.status
        END::text AS status
    FROM (
        SELECT jobs.booker_id AS user_id, jobs.id AS job_id, jobs.local_date, jobs.starts_at, 'booker'::role AS role,
            jobs.status::text AS status
        FROM jobs
        UNION ALL
        SELECT applications.performer_id, jobs.id, jobs.local_date, jobs.starts_at, 'performer',
            CASE
                WHEN applications.status IN ('applied', 'offered') THEN applications.status::text
                WHEN jobs.booked_performer_id = applications.performer_id THEN jobs.status::text
                WHEN applications.decline_reason = 'job_cancelled' THEN 'cancelled'
                WHEN applications.decline_reason = 'job_expired' THEN 'expired'
                WHEN applications.status = 'declined' THEN 'declined'
                WHEN EXISTS (
                    SELECT FROM bookings
                    WHERE bookings.job_id = jobs.id AND bookings.performer_id = applications.performer_id
                ) THEN 'cancelled'
                ELSE 'withdrawn'
            END
        FROM applications
        -- OFFSET 0 forces a primary key lookup. A plain join scans every job for a long history.
        CROSS JOIN LATERAL (SELECT * FROM jobs WHERE jobs.id = applications.job_id OFFSET 0) AS jobs
        -- A candidate whom the booker declined has an application row but never took part.
        WHERE (applications.initiated_by = 'performer' OR EXISTS (
            SELECT FROM offers WHERE offers.performer_id = applications.performer_id
                AND offers.job_id = applications.job_id
        ))
        -- A block hides a job from a performer who has no booking of it.
        AND (jobs.booked_performer_id = applications.performer_id OR NOT EXISTS (
            SELECT FROM block_pairs
            WHERE block_pairs.user_id = applications.performer_id AND block_pairs.other_user_id = jobs.booker_id
                AND NOT EXISTS (
                    SELECT FROM bookings WHERE bookings.job_id = jobs.id
                        AND bookings.performer_id = applications.performer_id
                )
        ))
    ) AS members;

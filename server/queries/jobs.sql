-- name: GetJob :one
SELECT * FROM jobs WHERE id = @id;

-- name: GetBookerJob :one
SELECT * FROM jobs WHERE id = @id AND booker_id = @booker_id;

-- name: LockJob :one
SELECT * FROM jobs WHERE id = @id FOR NO KEY UPDATE;

-- name: UpsertJob :execrows
-- Affects no row when id belongs to another booker's job.
INSERT INTO jobs (
    id, booker_id, venue_id, venue_name, address, access_notes, lat, lng, town, time_zone, title, act_kind, skill,
    local_date, start_time, end_time, ends_next_day, arrival_time, starts_at, ends_at, application_deadline,
    fee_minor, currency, payment_terms, bring, notes, dress_code, created_at
) VALUES (
    @id, @booker_id, @venue_id, @venue_name, @address, @access_notes, @lat, @lng, @town, @time_zone, @title, @act_kind, @skill,
    @local_date, @start_time, @end_time, @ends_next_day, @arrival_time, @starts_at, @ends_at, @application_deadline,
    @fee_minor, @currency, @payment_terms, @bring, @notes, @dress_code, @created_at
)
ON CONFLICT (id) DO UPDATE
SET venue_id = @venue_id, venue_name = @venue_name, address = @address, access_notes = @access_notes,
    lat = @lat, lng = @lng, town = @town, time_zone = @time_zone, title = @title, act_kind = @act_kind, skill = @skill,
    local_date = @local_date, start_time = @start_time, end_time = @end_time, ends_next_day = @ends_next_day,
    arrival_time = @arrival_time, starts_at = @starts_at, ends_at = @ends_at, application_deadline = @application_deadline,
    fee_minor = @fee_minor, currency = @currency, payment_terms = @payment_terms, bring = @bring, notes = @notes,
    dress_code = @dress_code, version = jobs.version + 1
WHERE jobs.booker_id = @booker_id;

-- name: ListBookerJobActs :many
SELECT DISTINCT act_kind, skill FROM jobs WHERE booker_id = @booker_id;

-- name: EraseBookerJobText :exec
UPDATE jobs
SET title = @title, venue_name = 'Removed venue', address = '', access_notes = '',
    payment_terms = '', bring = '', notes = '', dress_code = ''
WHERE booker_id = @booker_id AND act_kind = @act_kind AND skill IS NOT DISTINCT FROM @skill;

-- name: ListJobEditRecipients :many
SELECT performer_id FROM applications WHERE job_id = @job_id AND status IN ('applied', 'offered', 'accepted');

-- name: GetViewerApplication :one
SELECT * FROM applications WHERE job_id = @job_id AND performer_id = @viewer_id;

-- name: ListJobParticipations :many
-- Returns each job with the viewer's pending offer and booking. A booking that its performer
-- cancelled is history for the booker, and for that performer once they apply again.
SELECT sqlc.embed(jobs), offers.id AS offer_id, bookings.id AS booking_id, payments.status AS payment_status,
    -- A reopened job may have changed its currency since the booking was cancelled.
    coalesce(offers.fee_minor, CASE WHEN bookings.currency = jobs.currency THEN bookings.fee_minor END,
        jobs.fee_minor)::bigint AS agreed_fee_minor,
    (
        SELECT count(*) FROM applications
        WHERE jobs.booker_id = @viewer_id AND applications.job_id = jobs.id
            AND applications.initiated_by = 'performer' AND applications.status IN ('applied', 'offered')
    )::integer AS applicant_count,
    performers.display_name AS performer_name
FROM jobs
LEFT JOIN offers ON offers.job_id = jobs.id AND offers.status = 'pending'
    AND (jobs.booker_id = @viewer_id OR offers.performer_id = @viewer_id)
LEFT JOIN bookings ON bookings.id = (
    SELECT latest.id FROM bookings AS latest
    JOIN applications ON applications.job_id = latest.job_id AND applications.performer_id = latest.performer_id
    WHERE latest.job_id = jobs.id AND applications.status NOT IN ('applied', 'offered')
        AND latest.performer_id = CASE WHEN jobs.booker_id = @viewer_id THEN jobs.booked_performer_id ELSE @viewer_id END
    ORDER BY latest.cancelled_at DESC NULLS FIRST
    LIMIT 1
)
LEFT JOIN payments ON payments.id = bookings.payment_id
LEFT JOIN users AS performers ON jobs.booker_id = @viewer_id
    AND performers.id = coalesce(offers.performer_id, bookings.performer_id) AND performers.deleted_at IS NULL
WHERE jobs.id = ANY(@job_ids::uuid[]);

-- name: GetJobViewerContext :one
SELECT distance_km(users.home_lat, users.home_lng, jobs.lat, jobs.lng) AS distance_km,
    EXISTS (
        SELECT FROM block_pairs WHERE block_pairs.user_id = users.id AND block_pairs.other_user_id = jobs.booker_id
    ) AS is_blocked,
    (
        SELECT count(DISTINCT job_alerts.performer_id) FROM job_alerts
        WHERE jobs.booker_id = users.id AND job_alerts.job_id = jobs.id
    )::integer AS alerted_count
FROM jobs, users
WHERE jobs.id = @job_id AND users.id = @viewer_id;

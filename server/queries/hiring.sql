-- name: SetJobStatus :exec
UPDATE jobs SET status = @status WHERE id = @id;

-- name: SetJobBooked :exec
UPDATE jobs SET status = 'booked', booked_performer_id = @performer_id::uuid WHERE id = @id;

-- name: ReopenJob :exec
-- An application deadline that has passed moves to the start, so that performers can apply again.
UPDATE jobs
SET status = 'open', booked_performer_id = NULL, reopen_count = reopen_count + 1,
    application_deadline = CASE WHEN application_deadline <= @now THEN starts_at ELSE application_deadline END
WHERE id = @id;

-- name: ListJobIDsWithDueDeadlines :many
SELECT jobs.id FROM jobs WHERE jobs.status IN ('open', 'offered') AND jobs.starts_at <= @now
UNION
SELECT offers.job_id FROM offers WHERE offers.status = 'pending' AND offers.expires_at <= @now
UNION
SELECT bookings.job_id FROM bookings WHERE bookings.status = 'confirmed' AND bookings.next_reminder_at <= @now
UNION
SELECT bookings.job_id FROM bookings
WHERE bookings.status = 'confirmed' AND bookings.ends_at <= @latest_completed_end
    AND NOT EXISTS (SELECT FROM disputes WHERE disputes.booking_id = bookings.id)
UNION
SELECT bookings.job_id FROM disputes
JOIN bookings ON bookings.id = disputes.booking_id
WHERE disputes.status IN ('open', 'contested') AND disputes.deadline_at <= @now;

-- name: LockUserJobs :many
-- Locks the unfinished jobs that the user posted, applied for or is queued for.
SELECT jobs.id FROM jobs
WHERE jobs.status IN ('open', 'offered', 'booked') AND jobs.id IN (
    SELECT posted.id FROM jobs AS posted
    WHERE posted.booker_id = @user_id AND posted.status IN ('open', 'offered', 'booked')
    UNION ALL
    SELECT applications.job_id FROM applications
    WHERE applications.performer_id = @user_id AND applications.status IN ('applied', 'offered', 'accepted')
    UNION ALL
    SELECT entries.job_id FROM offer_queue_entries AS entries WHERE entries.performer_id = @user_id
)
ORDER BY jobs.id
FOR NO KEY UPDATE;

-- name: LockJobsBetweenUsers :many
-- Locks the unfilled jobs that one of the users posted and another applied for or is queued for.
SELECT jobs.id FROM jobs
WHERE jobs.status IN ('open', 'offered') AND jobs.booker_id = ANY(@user_ids::uuid[]) AND jobs.id IN (
    SELECT applications.job_id FROM applications WHERE applications.performer_id = ANY(@user_ids::uuid[])
    UNION ALL
    SELECT entries.job_id FROM offer_queue_entries AS entries WHERE entries.performer_id = ANY(@user_ids::uuid[])
)
ORDER BY jobs.id
FOR NO KEY UPDATE;

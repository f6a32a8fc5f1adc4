-- The rows of job_candidates that warrant an alert. A performer who applied gets none, unless they
-- withdrew and the job has since reopened. Those whom a booking displaced get job_reopened instead.
CREATE OR REPLACE VIEW job_alert_recipients AS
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
                AND (applications.decline_reason = 'job_filled' OR NOT EXISTS (
                    SELECT FROM bookings
                    WHERE bookings.job_id = jobs.id AND bookings.cancelled_at >= applications.created_at
                ))
        );

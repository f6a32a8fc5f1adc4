-- name: GetApplication :one
SELECT * FROM applications WHERE id = @id;

-- name: UpsertApplication :one
-- Applying again reuses the row under the new request's id, so that a retry of that request finds it.
INSERT INTO applications (id, job_id, performer_id, initiated_by, message, status, created_at)
VALUES (@id, @job_id, @performer_id, 'performer', @message, 'applied', @created_at)
ON CONFLICT (job_id, performer_id) DO UPDATE
SET id = excluded.id, initiated_by = excluded.initiated_by, message = excluded.message, status = excluded.status,
    decline_reason = NULL, created_at = excluded.created_at
RETURNING *;

-- name: UpsertBookerDecision :exec
-- Records an offer to, or the decline of, a performer who may have no active application.
INSERT INTO applications (id, job_id, performer_id, initiated_by, message, status, decline_reason, created_at)
VALUES (gen_random_uuid(), @job_id, @performer_id, 'booker', '', @status, @decline_reason, @created_at)
ON CONFLICT (job_id, performer_id) DO UPDATE
SET status = excluded.status, decline_reason = excluded.decline_reason,
    initiated_by = CASE
        WHEN applications.status = 'applied' THEN applications.initiated_by
        ELSE excluded.initiated_by
    END;

-- name: SetApplicationStatus :exec
UPDATE applications SET status = @status WHERE job_id = @job_id AND performer_id = @performer_id;

-- name: RestoreOfferedApplication :exec
UPDATE applications
SET status = (CASE initiated_by WHEN 'performer' THEN 'applied' ELSE 'withdrawn' END)::application_status
WHERE job_id = @job_id AND performer_id = @performer_id AND status = 'offered';

-- name: DeclineActiveApplications :many
UPDATE applications SET status = 'declined', decline_reason = @decline_reason::decline_reason
WHERE job_id = @job_id AND status IN ('applied', 'offered')
RETURNING performer_id;

-- name: ListDisplacedApplicantIDs :many
SELECT applications.performer_id FROM applications
JOIN job_performers ON job_performers.job_id = applications.job_id
    AND job_performers.performer_id = applications.performer_id
WHERE applications.job_id = @job_id AND applications.decline_reason = 'job_filled'
    AND NOT job_performers.has_overlapping_booking;

-- name: ListJobApplications :many
-- Leaves out blocked, deleted and suspended performers, and those who never applied and hold no offer.
SELECT sqlc.embed(applications), offers.status AS latest_offer_status,
    coalesce(job_performers.has_overlapping_booking, false)::boolean AS has_overlapping_booking,
    EXISTS (
        SELECT FROM favorites
        WHERE favorites.user_id = @booker_id AND favorites.performer_id = applications.performer_id
    ) AS is_favorite
FROM applications
LEFT JOIN job_performers
    ON job_performers.job_id = applications.job_id AND job_performers.performer_id = applications.performer_id
LEFT JOIN offers ON offers.id = (
    SELECT latest.id FROM offers AS latest
    WHERE latest.performer_id = applications.performer_id AND latest.job_id = applications.job_id
    ORDER BY latest.created_at DESC
    LIMIT 1
)
WHERE applications.job_id = @job_id
    AND (
        applications.status IN ('offered', 'accepted')
        OR (applications.initiated_by = 'performer' AND job_performers.performer_id IS NOT NULL)
    )
    AND (applications.created_at, applications.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY applications.created_at, applications.id
LIMIT @row_limit;

-- name: IsFavoritePerformer :one
SELECT EXISTS (SELECT FROM favorites WHERE user_id = @user_id AND performer_id = @performer_id);

-- name: EraseApplicationMessages :exec
UPDATE applications SET message = '' WHERE performer_id = @performer_id AND message <> '';

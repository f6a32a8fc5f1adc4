-- name: PublishEvents :exec
SELECT pg_notify(@channel::text, payload) FROM unnest(@payloads::text[]) AS payload;

-- name: ListJobParticipantIDs :many
SELECT jobs.booker_id AS user_id FROM jobs WHERE jobs.id = @job_id
UNION
SELECT applications.performer_id FROM applications WHERE applications.job_id = @job_id
UNION
SELECT threads.performer_id FROM threads WHERE threads.job_id = @job_id;

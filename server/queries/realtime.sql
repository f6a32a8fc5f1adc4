-- name: PublishEvents :exec
SELECT pg_notify(@channel::text, payload) FROM unnest(@payloads::text[]) AS payload;

-- name: ListJobParticipants :many
SELECT jobs.id AS job_id, jobs.booker_id AS user_id FROM jobs WHERE jobs.id = ANY(@job_ids::uuid[])
UNION
SELECT applications.job_id, applications.performer_id FROM applications WHERE applications.job_id = ANY(@job_ids::uuid[])
UNION
SELECT threads.job_id, threads.performer_id FROM threads WHERE threads.job_id = ANY(@job_ids::uuid[]);

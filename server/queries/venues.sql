-- name: CreateVenue :one
INSERT INTO venues (id, owner_id, name, address, lat, lng, town, country, time_zone, access_notes, default_bring, created_at)
VALUES (@id, @owner_id, @name, @address, @lat, @lng, @town, @country, @time_zone, @access_notes, @default_bring, @created_at)
RETURNING *;

-- name: GetVenue :one
SELECT * FROM venues WHERE id = @id AND owner_id = @owner_id;

-- name: ListVenues :many
SELECT * FROM venues
WHERE owner_id = @owner_id AND (created_at, id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at, id
LIMIT @row_limit;

-- name: UpdateVenue :one
UPDATE venues
SET name = @name, address = @address, lat = @lat, lng = @lng, town = @town, country = @country, time_zone = @time_zone,
    access_notes = @access_notes, default_bring = @default_bring
WHERE id = @id
RETURNING *;

-- name: DeleteVenue :execrows
DELETE FROM venues WHERE id = @id AND owner_id = @owner_id;

-- name: DeleteUserVenues :exec
DELETE FROM venues WHERE owner_id = @owner_id;

-- name: LockVenueReference :one
-- Delays the venue's deletion until the job that refers to it has committed.
SELECT * FROM venues WHERE id = @id AND owner_id = @owner_id FOR KEY SHARE;

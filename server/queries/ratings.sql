-- name: GetGivenRating :one
SELECT * FROM ratings WHERE from_id = @from_id AND booking_id = @booking_id;

-- name: CreateRating :one
INSERT INTO ratings (id, booking_id, from_id, to_id, stars, created_at)
VALUES (@id, @booking_id, @from_id, @to_id, @stars, @created_at)
RETURNING *;

-- name: AddUserRating :exec
UPDATE users SET rating_sum = rating_sum + @stars, rating_count = rating_count + 1
WHERE id = @id AND deleted_at IS NULL;

-- name: AddFavorite :exec
INSERT INTO favorites (user_id, performer_id, created_at) VALUES (@user_id, @performer_id, @created_at)
ON CONFLICT DO NOTHING;

-- name: RemoveFavorite :exec
DELETE FROM favorites WHERE user_id = @user_id AND performer_id = @performer_id;

-- name: ListFavorites :many
SELECT favorites.* FROM favorites
JOIN users ON users.id = favorites.performer_id AND users.suspended_at IS NULL
WHERE favorites.user_id = @user_id
    AND (favorites.created_at, favorites.performer_id) < (@after_time::timestamptz, @after_id::uuid)
    AND NOT EXISTS (
        SELECT FROM block_pairs
        WHERE block_pairs.user_id = favorites.user_id AND block_pairs.other_user_id = favorites.performer_id
    )
ORDER BY favorites.created_at DESC, favorites.performer_id DESC
LIMIT @row_limit;

-- name: DeleteUserFavorites :exec
DELETE FROM favorites WHERE user_id = @user_id OR performer_id = @user_id;

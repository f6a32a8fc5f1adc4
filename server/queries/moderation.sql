-- name: IsBlocked :one
SELECT EXISTS (SELECT FROM block_pairs WHERE user_id = @user_id AND other_user_id = @other_user_id);

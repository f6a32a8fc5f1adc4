package profiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/photos"
	"understudy/server/internal/postgres"
)

// DeletePhoto removes the photo from userID's profile.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (api.User, error) {
		user, err := LockActiveUser(ctx, tx, userID)
		if err != nil {
			return api.User{}, err
		}
		if err := replacePhoto(ctx, tx, user, nil); err != nil {
			return api.User{}, err
		}
		return LoadUser(ctx, tx.Queries, tx.Now, userID)
	})
}

// replacePhoto sets or, with a nil photoID, removes the profile photo. A sweep deletes the previous one.
func replacePhoto(ctx context.Context, tx *postgres.Tx, user db.User, photoID *uuid.UUID) error {
	if err := tx.SetProfilePhoto(ctx, db.SetProfilePhotoParams{ID: user.ID, PhotoID: photoID}); err != nil {
		return fmt.Errorf("set photo of user %s: %w", user.ID, err)
	}
	if user.PhotoID == nil {
		return nil
	}
	return photos.ScheduleOrphanCheck(ctx, tx, *user.PhotoID)
}

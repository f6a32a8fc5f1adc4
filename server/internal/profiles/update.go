package profiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/photos"
	"understudy/server/internal/postgres"
)

// UpdateUser changes the fields that request sets.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, request api.UpdateUserRequest) (api.User, error) {
	return postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (api.User, error) {
		user, err := LockActiveUser(ctx, tx, userID)
		if err != nil {
			return api.User{}, err
		}
		var fieldErrors apperror.FieldErrors
		ApplyChanges(&user, request, &fieldErrors)
		if err := fieldErrors.Err(); err != nil {
			return api.User{}, err
		}
		if request.PhotoID != nil {
			if err := checkPhotoOwner(ctx, tx, *request.PhotoID, userID); err != nil {
				return api.User{}, err
			}
			if err := replacePhoto(ctx, tx, user, request.PhotoID); err != nil {
				return api.User{}, err
			}
		}
		if err := saveProfile(ctx, tx, user); err != nil {
			return api.User{}, fmt.Errorf("update profile %s: %w", userID, err)
		}
		return LoadUser(ctx, tx.Queries, tx.Now, userID)
	})
}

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

func checkPhotoOwner(ctx context.Context, tx *postgres.Tx, photoID, userID uuid.UUID) error {
	isOwner, err := tx.IsPhotoOwner(ctx, db.IsPhotoOwnerParams{PhotoID: photoID, UserID: userID})
	if err != nil {
		return fmt.Errorf("get owner of photo %s: %w", photoID, err)
	}
	if !isOwner {
		return apperror.NewFieldError("photoId", api.FieldErrorCodeInvalid, "must identify a photo that the caller uploaded")
	}
	return nil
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

func saveProfile(ctx context.Context, tx *postgres.Tx, user db.User) error {
	return tx.UpdateProfile(ctx, db.UpdateProfileParams{
		ID:                     user.ID,
		DisplayName:            user.DisplayName,
		Bio:                    user.Bio,
		RecordingUrls:          user.RecordingUrls,
		Roles:                  user.Roles,
		ActKinds:               user.ActKinds,
		Skills:                 user.Skills,
		HomeLat:                user.HomeLat,
		HomeLng:                user.HomeLng,
		HomeTown:               user.HomeTown,
		Country:                user.Country,
		TimeZone:               user.TimeZone,
		RadiusKm:               user.RadiusKm,
		DistanceUnit:           user.DistanceUnit,
		SharePhone:             user.SharePhone,
		DisabledPushCategories: user.DisabledPushCategories,
	})
}

package profiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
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
		if request.PhotoID != nil {
			isOwner, err := tx.IsPhotoOwner(ctx, db.IsPhotoOwnerParams{PhotoID: *request.PhotoID, UserID: userID})
			if err != nil {
				return api.User{}, fmt.Errorf("get owner of photo %s: %w", request.PhotoID, err)
			}
			if !isOwner {
				fieldErrors.Add("photoId", api.FieldErrorCodeInvalid, "must identify a photo that the caller uploaded")
			}
			user.PhotoID = request.PhotoID
		}
		if err := fieldErrors.Err(); err != nil {
			return api.User{}, err
		}
		if err := saveProfile(ctx, tx, user); err != nil {
			return api.User{}, fmt.Errorf("update profile %s: %w", userID, err)
		}
		return LoadUser(ctx, tx.Queries, tx.Now, userID)
	})
}

// DeletePhoto removes the photo from userID's profile.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) (api.User, error) {
	if err := s.database.ClearProfilePhoto(ctx, userID); err != nil {
		return api.User{}, fmt.Errorf("clear photo of user %s: %w", userID, err)
	}
	return s.GetUser(ctx, userID)
}

func saveProfile(ctx context.Context, tx *postgres.Tx, user db.User) error {
	return tx.UpdateProfile(ctx, db.UpdateProfileParams{
		ID:                     user.ID,
		DisplayName:            user.DisplayName,
		Bio:                    user.Bio,
		RecordingUrls:          user.RecordingUrls,
		PhotoID:                user.PhotoID,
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

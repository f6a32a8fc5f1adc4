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
			if err := photos.LockOwnedPhoto(ctx, tx, userID, *request.PhotoID); err != nil {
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

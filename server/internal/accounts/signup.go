package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/auth"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

const (
	minAgeYears     = 18
	minBirthYear    = 1900
	defaultRadiusKm = 25
)

// SignUp creates an account and its first session. A refused request stores nothing and leaves its
// sign-up token valid.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	user, err := buildUser(request, s.database.Now())
	if err != nil {
		return api.Session{}, err
	}
	if request.SignupToken == nil {
		email, err := auth.NormalizeEmail(*request.Email)
		if err != nil {
			return api.Session{}, err
		}
		passwordHash, err := auth.HashSecret(ctx, *request.Password)
		if err != nil {
			return api.Session{}, err
		}
		user.Email, user.PasswordHash = &email, &passwordHash
	}
	return postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (api.Session, error) {
		if request.SignupToken != nil {
			phone, err := auth.ConsumeSignupToken(ctx, tx, *request.SignupToken)
			if err != nil {
				return api.Session{}, err
			}
			user.Phone = &phone
		}
		createdUser, err := insertUser(ctx, tx, user)
		if err != nil {
			return api.Session{}, fmt.Errorf("create user: %w", auth.MapTakenIdentifier(err))
		}
		return auth.StartSession(ctx, tx, createdUser)
	})
}

// buildUser validates request and returns its profile, without credentials.
func buildUser(request api.SignUpRequest, now time.Time) (db.User, error) {
	user := db.User{Dob: &request.Dob.Time, RadiusKm: defaultRadiusKm, ActKinds: []string{}, Skills: []string{}}
	var fieldErrors apperror.FieldErrors
	profiles.ApplyChanges(&user, api.UpdateUserRequest{
		DisplayName: &request.DisplayName,
		Roles:       &request.Roles,
		ActKinds:    request.ActKinds,
		Skills:      request.Skills,
		HomeLat:     &request.HomeLat,
		HomeLng:     &request.HomeLng,
		RadiusKm:    request.RadiusKm,
	}, &fieldErrors)
	checkAge(request.Dob.Time, geo.GetLocalDate(now, user.TimeZone), &fieldErrors)
	checkCredentialFields(request, &fieldErrors)
	return user, fieldErrors.Err()
}

// checkAge relies on AddDate, which moves a 29 February birthday to 1 March in a common year.
func checkAge(dob, today time.Time, fieldErrors *apperror.FieldErrors) {
	if dob.Year() < minBirthYear {
		fieldErrors.Add("dob", api.FieldErrorCodeInvalid, fmt.Sprintf("must be in %d or later", minBirthYear))
	}
	if dob.AddDate(minAgeYears, 0, 0).After(today) {
		fieldErrors.Add(
			"dob",
			api.FieldErrorCodeUnderage,
			fmt.Sprintf("must give an age of at least %d years", minAgeYears),
		)
	}
}

func checkCredentialFields(request api.SignUpRequest, fieldErrors *apperror.FieldErrors) {
	if request.SignupToken != nil {
		if request.Email != nil || request.Password != nil {
			fieldErrors.Add("signupToken", api.FieldErrorCodeInvalid, "must not be combined with email or password")
		}
		return
	}
	if request.Email == nil {
		fieldErrors.Add("email", api.FieldErrorCodeRequired, "is required without signupToken")
	}
	if request.Password == nil {
		fieldErrors.Add("password", api.FieldErrorCodeRequired, "is required without signupToken")
	}
}

func insertUser(ctx context.Context, tx *postgres.Tx, user db.User) (db.User, error) {
	return tx.CreateUser(ctx, db.CreateUserParams{
		ID:           uuid.New(),
		Email:        user.Email,
		Phone:        user.Phone,
		PasswordHash: user.PasswordHash,
		DisplayName:  user.DisplayName,
		Dob:          user.Dob,
		Roles:        user.Roles,
		ActKinds:     user.ActKinds,
		Skills:       user.Skills,
		HomeLat:      user.HomeLat,
		HomeLng:      user.HomeLng,
		HomeTown:     user.HomeTown,
		Country:      user.Country,
		TimeZone:     user.TimeZone,
		RadiusKm:     user.RadiusKm,
		CreatedAt:    tx.Now,
	})
}

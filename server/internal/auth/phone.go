package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/locale"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

const signupTokenLifetime = 15 * time.Minute

var (
	errSMSUnavailable     = apperror.NewProviderUnavailable("sms")
	errSignupTokenExpired = apperror.NewFieldError(
		"signupToken",
		api.FieldErrorCodeExpired,
		"has expired, was already used or is unknown",
	)
)

// RequestPhoneCode sends a code by SMS. The response is the same for known and unknown numbers.
func (s *Service) RequestPhoneCode(ctx context.Context, request api.PhoneCodeRequest) (api.CodeDelivery, error) {
	if s.codeSender == nil {
		return api.CodeDelivery{}, errSMSUnavailable
	}
	phone, err := normalizePhone(request.Phone, request.Country)
	if err != nil {
		return api.CodeDelivery{}, err
	}
	err = s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		if err := reserveCode(ctx, tx, phone); err != nil {
			return err
		}
		// All clients share this limit, which bounds the cost of requests from many addresses.
		return s.smsLimiter.TakeToken("all")
	})
	if err != nil {
		return api.CodeDelivery{}, err
	}
	code, err := s.generateCode(ctx, phone)
	if err != nil {
		return api.CodeDelivery{}, err
	}
	if err := s.codeSender.SendCode(ctx, phone, code); err != nil {
		return api.CodeDelivery{}, fmt.Errorf("%w: %w", errSMSUnavailable, err)
	}
	return api.CodeDelivery{
		Phone:            phone,
		FormattedPhone:   locale.FormatPhone(phone),
		ResendInSeconds:  int32(codeResendInterval / time.Second),
		ExpiresInSeconds: int32(codeLifetime / time.Second),
	}, nil
}

// VerifyPhoneCode exchanges a code for a session, or for a sign-up token if the number is unknown.
func (s *Service) VerifyPhoneCode(ctx context.Context, request api.VerifyPhoneRequest) (api.PhoneVerification, error) {
	code, err := s.verifyPhoneRequest(ctx, request)
	if err != nil {
		return api.PhoneVerification{}, err
	}
	return postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (api.PhoneVerification, error) {
		user, err := tx.LockUserByPhone(ctx, code.recipient)
		isUnknown := postgres.IsNoRows(err)
		if err != nil && !isUnknown {
			return api.PhoneVerification{}, fmt.Errorf("lock user by phone: %w", err)
		}
		if err := consumeCode(ctx, tx, code); err != nil {
			return api.PhoneVerification{}, err
		}
		if isUnknown {
			token, err := createSignupToken(ctx, tx, code.recipient)
			return api.PhoneVerification{SignupToken: &token}, err
		}
		session, err := StartSession(ctx, tx, user)
		return api.PhoneVerification{Token: &session.Token, User: &session.User}, err
	})
}

// SetPhone adds or replaces userID's number after verifying the code that was sent to it.
func (s *Service) SetPhone(ctx context.Context, userID uuid.UUID, request api.VerifyPhoneRequest) (api.User, error) {
	code, err := s.verifyPhoneRequest(ctx, request)
	if err != nil {
		return api.User{}, err
	}
	return postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (api.User, error) {
		if _, err := profiles.LockActiveUser(ctx, tx, userID); err != nil {
			return api.User{}, err
		}
		if err := consumeCode(ctx, tx, code); err != nil {
			return api.User{}, err
		}
		if err := tx.SetPhone(ctx, db.SetPhoneParams{ID: userID, Phone: code.recipient}); err != nil {
			return api.User{}, fmt.Errorf("set phone of user %s: %w", userID, MapTakenIdentifier(err))
		}
		return profiles.LoadUser(ctx, tx.Queries, tx.Now, userID)
	})
}

// ConsumeSignupToken deletes token and returns the phone number that it was issued for.
func ConsumeSignupToken(ctx context.Context, tx *postgres.Tx, token string) (string, error) {
	phone, err := tx.ConsumeSignupToken(ctx, db.ConsumeSignupTokenParams{TokenHash: hashToken(token), Now: tx.Now})
	if postgres.IsNoRows(err) {
		return "", errSignupTokenExpired
	}
	return phone, err
}

func (s *Service) verifyPhoneRequest(ctx context.Context, request api.VerifyPhoneRequest) (verifiedCode, error) {
	phone, err := normalizePhone(request.Phone, request.Country)
	if err != nil {
		return verifiedCode{}, err
	}
	return s.verifyCode(ctx, phone, request.Code)
}

func createSignupToken(ctx context.Context, tx *postgres.Tx, phone string) (string, error) {
	token := generateToken()
	err := tx.UpsertSignupToken(ctx, db.UpsertSignupTokenParams{
		TokenHash: hashToken(token),
		Phone:     phone,
		ExpiresAt: tx.Now.Add(signupTokenLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("create sign-up token: %w", err)
	}
	return token, nil
}

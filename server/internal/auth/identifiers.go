package auth

import (
	"net/mail"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/postgres"
)

// MapTakenIdentifier converts a duplicate email address or phone number to its 409 error and
// returns any other err unchanged.
func MapTakenIdentifier(err error) error {
	switch {
	case postgres.IsConstraintViolation(err, "users_email_key"):
		return newTakenError(api.ErrorCodeEmailTaken, "email")
	case postgres.IsConstraintViolation(err, "users_phone_key"):
		return newTakenError(api.ErrorCodePhoneTaken, "phone")
	default:
		return err
	}
}

func newTakenError(code api.ErrorCode, field string) *apperror.Error {
	err := apperror.NewFieldError(field, api.FieldErrorCodeTaken, "belongs to another account")
	err.Code = code
	return err
}

// NormalizeEmail returns the trimmed, lower-case form under which an address is stored.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.NewFieldError(
			"email",
			api.FieldErrorCodeInvalid,
			"must be an address such as name@example.com",
		)
	}
	return email, nil
}

// normalizePhone returns input in E.164 format. country applies to a number in national format.
// The prefix 00 is accepted for every country, also where it is not the international prefix.
func normalizePhone(input string, country *string) (string, error) {
	region := strings.ToUpper(strings.TrimSpace(convert.ValueOrZero(country)))
	candidates := []string{input}
	if digits, ok := strings.CutPrefix(strings.TrimSpace(input), "00"); ok {
		candidates = append(candidates, "+"+digits)
	}
	for _, candidate := range candidates {
		if number, err := phonenumbers.Parse(candidate, region); err == nil && phonenumbers.IsValidNumber(number) {
			return phonenumbers.Format(number, phonenumbers.E164), nil
		}
	}
	return "", apperror.NewFieldError("phone", api.FieldErrorCodeInvalid,
		"must be a valid number in international format, or in national format with country")
}

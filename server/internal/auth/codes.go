package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

const (
	codeLifetime       = 10 * time.Minute
	codeResendInterval = time.Minute

	// A recipient has maxCodeAttempts per codeAttemptWindow, however many codes it requests.
	maxCodeAttempts   = 5
	codeAttemptWindow = time.Hour
)

var (
	errCodeIncorrect = apperror.NewFieldError("code", api.FieldErrorCodeIncorrect, "is incorrect")
	errCodeExpired   = apperror.NewFieldError(
		"code",
		api.FieldErrorCodeExpired,
		"has expired, was already used or was not requested",
	)
	errCodeAttemptsExhausted = apperror.NewFieldError("code", api.FieldErrorCodeAttemptsExhausted,
		fmt.Sprintf("allows at most %d attempts per hour", maxCodeAttempts))
)

// verifiedCode is a correctly entered code that consumeCode has not yet deleted.
type verifiedCode struct {
	recipient string
	hash      string
}

// reserveCode invalidates recipient's previous code and starts the lifetime of the next one.
// It returns a 429 error within the resend interval and while no attempt remains.
func reserveCode(ctx context.Context, tx *postgres.Tx, recipient string) error {
	rowCount, err := tx.ReserveVerificationCode(ctx, db.ReserveVerificationCodeParams{
		Recipient:    recipient,
		Now:          tx.Now,
		ExpiresAt:    tx.Now.Add(codeLifetime),
		ResendCutoff: tx.Now.Add(-codeResendInterval),
	})
	if err != nil {
		return fmt.Errorf("reserve code: %w", err)
	}
	row, err := tx.GetVerificationCode(ctx, recipient)
	if err != nil {
		return fmt.Errorf("get code: %w", err)
	}
	if row.AttemptCount >= maxCodeAttempts && tx.Now.Before(row.AttemptsResetAt) {
		return apperror.NewRateLimited("code attempts", row.AttemptsResetAt.Sub(tx.Now))
	}
	if rowCount == 0 {
		return apperror.NewRateLimited("code resends", row.RequestedAt.Add(codeResendInterval).Sub(tx.Now))
	}
	return nil
}

// generateCode stores the hash of a new code in recipient's reservation and returns the code.
func (s *Service) generateCode(ctx context.Context, recipient string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	hash, err := HashSecret(ctx, code)
	if err != nil {
		return "", err
	}
	rowCount, err := s.database.SetVerificationCodeHash(ctx, db.SetVerificationCodeHashParams{
		Recipient: recipient,
		CodeHash:  hash,
		Now:       s.database.Now(),
	})
	if err != nil {
		return "", fmt.Errorf("store code hash: %w", err)
	}
	if rowCount == 0 {
		return "", errCodeExpired
	}
	return code, nil
}

// verifyCode commits the attempt before it compares, so concurrent guesses cannot exceed the limit.
func (s *Service) verifyCode(ctx context.Context, recipient, input string) (verifiedCode, error) {
	now := s.database.Now()
	row, err := s.database.CountVerificationAttempt(ctx, db.CountVerificationAttemptParams{
		Recipient:   recipient,
		Now:         now,
		NextResetAt: now.Add(codeAttemptWindow),
	})
	if postgres.IsNoRows(err) {
		return verifiedCode{}, errCodeExpired
	}
	if err != nil {
		return verifiedCode{}, fmt.Errorf("count code attempt: %w", err)
	}
	if row.AttemptCount > maxCodeAttempts {
		return verifiedCode{}, errCodeAttemptsExhausted
	}
	isCorrect, err := verifySecret(ctx, strings.Join(strings.Fields(input), ""), row.CodeHash)
	if err != nil {
		return verifiedCode{}, err
	}
	if !isCorrect {
		return verifiedCode{}, errCodeIncorrect
	}
	return verifiedCode{recipient: recipient, hash: *row.CodeHash}, nil
}

// consumeCode makes code single-use: of two concurrent transactions, one deletes the row.
func consumeCode(ctx context.Context, tx *postgres.Tx, code verifiedCode) error {
	rowCount, err := tx.DeleteVerificationCode(ctx, db.DeleteVerificationCodeParams{
		Recipient: code.recipient,
		CodeHash:  code.hash,
	})
	if err != nil {
		return fmt.Errorf("delete code: %w", err)
	}
	if rowCount == 0 {
		return errCodeExpired
	}
	return nil
}

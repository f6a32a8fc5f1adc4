// Package auth verifies passwords and six-digit codes, and manages sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"understudy/server/internal/config"
	"understudy/server/internal/mail"
	"understudy/server/internal/postgres"
	"understudy/server/internal/ratelimit"
)

// CodeSender delivers a verification code by SMS to phone, which is in E.164 format.
type CodeSender interface {
	SendCode(ctx context.Context, phone, code string) error
}

// Service implements sign-in and changes of credentials.
type Service struct {
	database        *postgres.Database
	codeSender      CodeSender
	mailSender      mail.Sender
	passwordLimiter *ratelimit.Limiter
	smsLimiter      *ratelimit.Limiter
}

// NewService returns the service. A nil sender makes the operations that need it unavailable.
func NewService(
	database *postgres.Database,
	codeSender CodeSender,
	mailSender mail.Sender,
	limits config.RateLimits,
) *Service {
	return &Service{
		database:        database,
		codeSender:      codeSender,
		mailSender:      mailSender,
		passwordLimiter: ratelimit.New("password attempts", limits.PasswordAttemptsPerHour, time.Hour, database.Now),
		smsLimiter:      ratelimit.New("text messages", limits.SMSPerHour, time.Hour, database.Now),
	}
}

// RegisterWorkers adds the worker that mails password reset codes.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.sendPasswordResetCode))
}

// RunSweep deletes expired codes, sign-up tokens and sessions.
func (s *Service) RunSweep(ctx context.Context) error {
	now := s.database.Now()
	return errors.Join(
		s.database.DeleteExpiredVerificationCodes(ctx, now),
		s.database.DeleteExpiredSignupTokens(ctx, now),
		s.database.DeleteIdleSessions(ctx, now.Add(-sessionIdleTimeout)),
	)
}

// EraseUserData deletes the sessions of userID and the codes and tokens of their email address and
// phone number, which the user row must still hold.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := tx.DeleteUserVerificationCodes(ctx, userID); err != nil {
		return fmt.Errorf("delete codes of user %s: %w", userID, err)
	}
	if err := tx.DeleteUserSignupTokens(ctx, userID); err != nil {
		return fmt.Errorf("delete sign-up tokens of user %s: %w", userID, err)
	}
	return EndAllSessions(ctx, tx, userID)
}

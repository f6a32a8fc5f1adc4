package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

// PushSender delivers pushes through a provider.
type PushSender interface {
	// Send delivers push to each of its Devices. It must be safe for concurrent use. An error causes
	// a retry, so a device that the provider no longer knows is not an error.
	Send(ctx context.Context, push Push) error
}

// Push is one notification for the devices of one user.
type Push struct {
	UserID  uuid.UUID
	Title   string
	Body    string
	Data    api.PushData
	Devices []Device
}

// Device is the push address of one signed-in phone.
type Device struct {
	Token    string
	Platform api.DevicePlatform
}

// SetPushToken replaces the push token of sessionID. A token belongs to one session at a time, so a
// phone that changes accounts without signing out stops receiving the previous account's pushes.
func (s *Service) SetPushToken(ctx context.Context, sessionID uuid.UUID, request api.PushTokenRequest) error {
	if s.pushSender == nil {
		return apperror.NewProviderUnavailable("push")
	}
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.DeleteSessionPushTokens(ctx, sessionID); err != nil {
			return fmt.Errorf("delete push tokens of session %s: %w", sessionID, err)
		}
		return tx.UpsertPushToken(ctx, db.UpsertPushTokenParams{
			Token:     request.Token,
			SessionID: sessionID,
			Platform:  string(request.Platform),
		})
	})
	if postgres.IsConstraintViolation(err, "push_tokens_session_id_fkey") {
		return apperror.ErrUnauthenticated
	}
	return err
}

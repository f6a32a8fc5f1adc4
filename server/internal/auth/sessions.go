package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

const (
	sessionIdleTimeout = 30 * 24 * time.Hour

	// sessionRenewalInterval keeps most authenticated requests free of writes.
	sessionRenewalInterval = time.Hour
)

var errAccountSuspended = apperror.New(api.ErrorCodeAccountSuspended, "account is suspended")

// Session identifies a signed-in device. Deleting its row also deletes its push token and, through
// a trigger, closes its sockets.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// Home is read with the session, which saves the feed a round trip to the database.
	Home HomeArea
}

// HomeArea holds a user's search defaults.
type HomeArea struct {
	Lat, Lng float64
	RadiusKm int32
	Country  string
}

// Authenticate returns the session of token and postpones its expiry. Deletion and suspension end
// a user's sessions, so a session always belongs to an active user.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	now := s.database.Now()
	row, err := s.database.GetSessionByToken(ctx, db.GetSessionByTokenParams{
		TokenHash:  hashToken(token),
		IdleCutoff: now.Add(-sessionIdleTimeout),
	})
	if postgres.IsNoRows(err) {
		return Session{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return Session{}, fmt.Errorf("get session: %w", err)
	}
	if now.Sub(row.LastUsedAt) >= sessionRenewalInterval {
		if err := s.database.RenewSession(ctx, db.RenewSessionParams{ID: row.ID, Now: now}); err != nil {
			return Session{}, fmt.Errorf("renew session %s: %w", row.ID, err)
		}
	}
	home := HomeArea{Lat: row.HomeLat, Lng: row.HomeLng, RadiusKm: row.RadiusKm, Country: row.Country}
	return Session{ID: row.ID, UserID: row.UserID, Home: home}, nil
}

// LogOut ends the session sessionID.
func (s *Service) LogOut(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.database.DeleteSession(ctx, sessionID); err != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	return nil
}

// StartSession signs in user, whose row the caller has locked or inserted.
func StartSession(ctx context.Context, tx *postgres.Tx, user db.User) (api.Session, error) {
	if user.SuspendedAt != nil {
		return api.Session{}, errAccountSuspended
	}
	token := generateToken()
	err := tx.CreateSession(ctx, db.CreateSessionParams{
		ID:        uuid.New(),
		TokenHash: hashToken(token),
		UserID:    user.ID,
		Now:       tx.Now,
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	account, err := profiles.LoadUser(ctx, tx.Queries, tx.Now, user.ID)
	return api.Session{Token: token, User: account}, err
}

// EndAllSessions signs userID out on every device.
func EndAllSessions(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	return endOtherSessions(ctx, tx, Session{ID: uuid.Nil, UserID: userID})
}

func endOtherSessions(ctx context.Context, tx *postgres.Tx, current Session) error {
	err := tx.DeleteUserSessions(ctx, db.DeleteUserSessionsParams{UserID: current.UserID, ExcludedID: current.ID})
	if err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", current.UserID, err)
	}
	return nil
}

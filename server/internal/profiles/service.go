// Package profiles reads and edits what users say about themselves.
package profiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

// Service implements the account and profile operations.
type Service struct {
	database  *postgres.Database
	publicURL string
}

// NewService returns the service. publicURL is the origin of share links.
func NewService(database *postgres.Database, publicURL string) *Service {
	return &Service{database: database, publicURL: publicURL}
}

// GetUser returns userID's own account.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return LoadUser(ctx, s.database.Queries, s.database.Now(), userID)
}

// GetProfile returns the public profile of userID. A deleted, suspended or blocked user is not found.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (api.Profile, error) {
	row, err := s.database.GetVisibleProfile(ctx, db.GetVisibleProfileParams{ID: userID, ViewerID: viewerID})
	if err != nil {
		return api.Profile{}, fmt.Errorf("get profile %s: %w", userID, postgres.MapNotFound(err))
	}
	summary, err := LoadSummary(ctx, s.database.Queries, s.database.Now(), userID)
	if err != nil {
		return api.Profile{}, err
	}
	return api.Profile{
		User:          summary,
		Roles:         convert.Strings[api.Role](row.Roles),
		Bio:           row.Bio,
		RecordingUrls: row.RecordingUrls,
		IsFavorite:    row.IsFavorite,
		ShareURL:      s.publicURL + "/share/users/" + userID.String(),
		CreatedAt:     row.CreatedAt,
	}, nil
}

// LockActiveUser locks the authenticated user's row. It returns a 401 error if a deletion or
// suspension committed after the request was authenticated, so that the request stores nothing.
func LockActiveUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) (db.User, error) {
	user, err := tx.LockUser(ctx, userID)
	if err != nil {
		return db.User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	if user.DeletedAt != nil || user.SuspendedAt != nil {
		return db.User{}, apperror.ErrUnauthenticated
	}
	return user, nil
}

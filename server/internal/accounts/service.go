// Package accounts implements what spans the feature packages: sign-up, blocking, suspension,
// deletion and data export.
package accounts

import "understudy/server/internal/postgres"

// Service implements the operations on whole accounts.
type Service struct {
	database *postgres.Database
}

// NewService returns the service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

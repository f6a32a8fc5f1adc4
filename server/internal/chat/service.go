// Package chat stores the thread between a job's booker and each performer, with its messages,
// transition events and unread counts.
package chat

import (
	"understudy/server/internal/postgres"
	"understudy/server/internal/ratelimit"
)

// Service reads threads and accepts their members' messages.
type Service struct {
	database       *postgres.Database
	messageLimiter *ratelimit.Limiter
}

// NewService returns a Service that limits each sender with messageLimiter.
func NewService(database *postgres.Database, messageLimiter *ratelimit.Limiter) *Service {
	return &Service{database: database, messageLimiter: messageLimiter}
}

package seed

import (
	"context"

	"understudy/server/dev/fakes"
	"understudy/server/internal/server"
)

// Login is a seeded account that the dev menu offers.
type Login struct {
	DisplayName string `json:"displayName"`
	Email       string `json:"email"`
	Password    string `json:"password"`
	Description string `json:"description"`
}

// Logins lists the seeded accounts.
var Logins = []Login{}

// Run fills an empty database.
func Run(context.Context, *server.Server, *fakes.Providers) error { return nil }

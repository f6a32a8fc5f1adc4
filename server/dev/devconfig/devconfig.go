// Package devconfig prepares the configuration and the database of a local server.
package devconfig

import (
	"context"
	"fmt"
	"maps"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"understudy/server/internal/config"
)

// A test suite signs up all of its users from one address.
const rateLimit = "1000000"

// Load applies overrides, which are environment variables, to the development defaults.
func Load(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":                          "postgres:///understudy_dev",
		"OPERATOR_EMAIL":                        "operator@example.com",
		"RATE_LIMIT_SIGN_INS_PER_MINUTE":        rateLimit,
		"RATE_LIMIT_PASSWORD_ATTEMPTS_PER_HOUR": rateLimit,
		"RATE_LIMIT_CODES_PER_HOUR":             rateLimit,
		"RATE_LIMIT_SMS_PER_HOUR":               rateLimit,
		"RATE_LIMIT_UPLOADS_PER_HOUR":           rateLimit,
		"RATE_LIMIT_MESSAGES_PER_MINUTE":        rateLimit,
		"RATE_LIMIT_REPORTS_PER_HOUR":           rateLimit,
	}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := poolConfig.ConnConfig.Database
	poolConfig.ConnConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return fmt.Errorf(
			"%w\n\nStart PostgreSQL, or set DATABASE_URL to a server and a role that may create databases:\n"+
				"  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/%s",
			err,
			name,
		)
	}
	defer conn.Close(ctx)
	return CreateMissingDatabase(ctx, conn, name)
}

// CreateMissingDatabase is CreateDatabase on an open connection to the same server.
func CreateMissingDatabase(ctx context.Context, conn *pgx.Conn, name string) error {
	var exists bool
	err := conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil {
		return fmt.Errorf("look up database %s: %w", name, err)
	}
	if exists {
		return nil
	}
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s (role %s needs CREATEDB): %w", name, conn.Config().User, err)
	}
	return nil
}

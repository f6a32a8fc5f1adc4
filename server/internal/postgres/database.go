// Package postgres provides the connection pool, migrations, transactions, task insertion and
// keyset paging.
package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"understudy/server/internal/db"
)

// Database runs each of its Queries on the pool, outside any transaction.
type Database struct {
	*db.Queries

	Pool *pgxpool.Pool

	now   func() time.Time
	tasks *river.Client[pgx.Tx]
}

// Open creates the pool for databaseURL. now is the clock behind every product rule.
func Open(ctx context.Context, databaseURL string, now func() time.Time) (*Database, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.AfterConnect = configureConn
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	// This client only inserts tasks, so it can exist before the services that work them.
	tasks, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return &Database{Queries: db.New(pool), Pool: pool, now: now, tasks: tasks}, nil
}

// configureConn encodes UUID parameters in binary and makes timestamps UTC in SQL and in Go. It also
// disables JIT compilation, which takes longer than any of our queries.
func configureConn(ctx context.Context, conn *pgx.Conn) error {
	pgxuuid.Register(conn.TypeMap())
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	_, err := conn.Exec(ctx, "SET TIME ZONE 'UTC'; SET jit = off")
	return err
}

// Now reads the injected clock in UTC, at PostgreSQL's microsecond precision.
func (d *Database) Now() time.Time {
	return d.now().UTC().Truncate(time.Microsecond)
}

// Close waits for acquired connections to be released and closes the pool.
func (d *Database) Close() {
	d.Pool.Close()
}

package servertest

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io/fs"
	"maps"
	"net/url"
	"os"
	"runtime"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"understudy/server/dev/devconfig"
	"understudy/server/internal/postgres"
	"understudy/server/migrations"
)

// go test runs GOMAXPROCS packages at once. Together they lease about maxLeaseCount databases, whose
// small pools stay within PostgreSQL's default of 100 connections.
const maxLeaseCount = 12

const (
	lockFreeIndexSQL = `SELECT n FROM generate_series(1, 1000) AS n
		WHERE pg_try_advisory_lock(hashtext('understudy tests'), n) LIMIT 1`

	// One statement empties every table, so foreign keys are checked only at its end.
	deleteRowsSQL = `DO $$ BEGIN EXECUTE (
		SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ')
			|| ' SELECT'
		FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('schema_migrations', 'river_migration')
	); END $$`
	schemaCommentSQL = `SELECT coalesce(obj_description('public'::regnamespace, 'pg_namespace'), '')`
	dropSchemaSQL    = `DROP SCHEMA public CASCADE; CREATE SCHEMA public`
)

var leaseSlots = make(chan struct{}, max(1, maxLeaseCount/runtime.GOMAXPROCS(0)))

// LeaseDatabase returns the URL of a migrated database without rows, which only t uses until it ends.
// Databases are reused, because dropping one forces a checkpoint that takes longer than most tests.
func LeaseDatabase(t TB) string {
	t.Helper()
	databaseURL := lockFreeDatabase(t)
	conn := connect(t, databaseURL)
	defer conn.Close(t.Context())

	// The schema's comment identifies the migrations that it was built from.
	var storedHash string
	require.NoError(t, conn.QueryRow(t.Context(), schemaCommentSQL).Scan(&storedHash))
	if hash := hashMigrations(t); hash == storedHash {
		executeSQL(t, conn, deleteRowsSQL)
	} else {
		executeSQL(t, conn, dropSchemaSQL)
		require.NoError(t, postgres.Migrate(t.Context(), databaseURL))
		executeSQL(t, conn, "COMMENT ON SCHEMA public IS '"+hash+"'")
	}
	return databaseURL + "&pool_max_conns=4"
}

// LeaseUnmigratedDatabase is LeaseDatabase for a database without tables.
func LeaseUnmigratedDatabase(t TB) string {
	t.Helper()
	databaseURL := lockFreeDatabase(t)
	conn := connect(t, databaseURL)
	defer conn.Close(t.Context())
	executeSQL(t, conn, dropSchemaSQL)
	return databaseURL
}

// lockFreeDatabase uses the server and role of DATABASE_URL, but never the database that it names.
func lockFreeDatabase(t TB) string {
	t.Helper()
	leaseSlots <- struct{}{}
	t.Cleanup(func() { <-leaseSlots })

	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"))
	require.NoError(t, err, "parse DATABASE_URL")
	query := databaseURL.Query()
	maps.DeleteFunc(query, func(name string, _ []string) bool {
		return name == "dbname" || name == "database" || strings.HasPrefix(name, "pool_")
	})
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()

	databaseURL.Path = "/postgres"
	lockConn := connect(t, databaseURL.String())
	t.Cleanup(func() { require.NoError(t, lockConn.Close(context.Background())) })
	var index int
	require.NoError(t, lockConn.QueryRow(t.Context(), lockFreeIndexSQL).Scan(&index))

	name := fmt.Sprintf("understudy_test_%d_%s", index, lockConn.Config().User)
	require.NoError(t, devconfig.CreateMissingDatabase(t.Context(), lockConn, name))
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func connect(t TB, databaseURL string) *pgx.Conn {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err, "start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases")
	return conn
}

func executeSQL(t TB, conn *pgx.Conn, sql string) {
	t.Helper()
	_, err := conn.Exec(t.Context(), sql)
	require.NoError(t, err)
}

func hashMigrations(t TB) string {
	t.Helper()
	names, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil))
}

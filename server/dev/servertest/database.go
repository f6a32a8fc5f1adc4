package servertest

import (
	"context"
	"database/sql"
	"net/url"
	"os"
	"runtime"
	"strconv"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/postgres"
	"understudy/server/migrations"
)

// go test runs GOMAXPROCS packages at once. Together they keep about maxOpenDatabases open, whose
// small pools stay within PostgreSQL's default of 100 connections.
const maxOpenDatabases = 12

var databaseSlots = make(chan struct{}, max(1, maxOpenDatabases/runtime.GOMAXPROCS(0)))

// CloneDatabase returns the URL of a migrated database that is dropped when t ends.
func CloneDatabase(t TB) string {
	t.Helper()
	return createDatabase(t, templateMigrator{})
}

// CreateEmptyDatabase is CloneDatabase without the migrations.
func CreateEmptyDatabase(t TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

// createDatabase uses the server and role of DATABASE_URL, or else libpq's defaults.
func createDatabase(t TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	databaseSlots <- struct{}{}
	t.Cleanup(func() { <-databaseSlots })

	connConfig, err := pgconn.ParseConfig(os.Getenv("DATABASE_URL"))
	require.NoError(t, err, "parse DATABASE_URL")
	// pgtestdb does not escape its URL's fields, so the password and a socket path go in the query.
	options := url.Values{
		"host":               {connConfig.Host},
		"password":           {connConfig.Password},
		"synchronous_commit": {"off"},
	}
	database := pgtestdb.Custom(alwaysDrop{t}, pgtestdb.Config{
		DriverName:                "pgx",
		Port:                      strconv.Itoa(int(connConfig.Port)),
		User:                      connConfig.User,
		Database:                  "postgres",
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: connConfig.User},
		ForceTerminateConnections: true,
	}, migrator)
	return database.URL() + "&pool_max_conns=4"
}

// alwaysDrop stops pgtestdb from keeping the database of a failed test and logging its URL.
type alwaysDrop struct{ TB }

func (alwaysDrop) Failed() bool        { return false }
func (alwaysDrop) Logf(string, ...any) {}

type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return postgres.Migrate(ctx, template.URL())
}

package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"understudy/server/dev/servertest"
	"understudy/server/internal/postgres"
)

func TestConcurrentMigrationsOfEmptyDatabaseAllSucceed(t *testing.T) {
	databaseURL := servertest.LeaseUnmigratedDatabase(t)

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return postgres.Migrate(t.Context(), databaseURL) })
	}

	require.NoError(t, group.Wait())
}

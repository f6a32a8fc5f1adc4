package photos_test

import (
	"io"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/config"
	"understudy/server/internal/photos"
)

// newStore returns a disk store. With TEST_S3_ENDPOINT, TEST_S3_BUCKET, TEST_S3_ACCESS_KEY and
// TEST_S3_SECRET_KEY set, the same tests run against that bucket.
func newStore(t *testing.T) photos.Store {
	t.Helper()
	cfg, err := env.ParseAsWithOptions[config.Photos](env.Options{Prefix: "TEST_"})
	require.NoError(t, err)
	cfg.Directory = t.TempDir()
	store, err := photos.NewStore(cfg)
	require.NoError(t, err)
	return store
}

func TestStoreReturnsWrittenFile(t *testing.T) {
	store, photoID := newStore(t), uuid.New()
	require.NoError(t, store.PutFile(t.Context(), photoID, []byte("content")))

	file, err := store.OpenFile(t.Context(), photoID)

	require.NoError(t, err)
	defer file.Close()
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	require.Equal(t, "content", string(content))
	require.EqualValues(t, 7, file.Size)
}

func TestStoreCannotOpenDeletedFile(t *testing.T) {
	store, photoID := newStore(t), uuid.New()
	require.NoError(t, store.PutFile(t.Context(), photoID, []byte("content")))

	require.NoError(t, store.DeleteFile(t.Context(), photoID))

	_, err := store.OpenFile(t.Context(), photoID)
	require.Error(t, err)
}

func TestStoreDeletesAbsentFileWithoutError(t *testing.T) {
	require.NoError(t, newStore(t).DeleteFile(t.Context(), uuid.New()))
}

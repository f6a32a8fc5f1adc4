package photos

import (
	"context"
	"io"
	"path"

	"github.com/google/uuid"

	"understudy/server/internal/config"
)

// Store keeps one JPEG file per photo.
type Store interface {
	// PutFile writes the file atomically.
	PutFile(ctx context.Context, photoID uuid.UUID, content []byte) error
	// OpenFile returns the file, which the caller must close.
	OpenFile(ctx context.Context, photoID uuid.UUID) (File, error)
	// DeleteFile succeeds if the file is already absent.
	DeleteFile(ctx context.Context, photoID uuid.UUID) error
}

// File is an open photo of Size bytes.
type File struct {
	io.ReadCloser

	Size int64
}

// NewStore returns the S3 store if cfg names an endpoint, and the disk store otherwise.
func NewStore(cfg config.Photos) (Store, error) {
	if cfg.S3Endpoint != "" {
		return newS3Store(cfg)
	}
	return newDiskStore(cfg.Directory)
}

// formatKey spreads files over 256 directories by the first byte of photoID.
func formatKey(photoID uuid.UUID) string {
	name := photoID.String()
	return path.Join(name[:2], name+".jpg")
}

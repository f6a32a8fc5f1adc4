package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

const directoryMode = 0o700

type diskStore struct {
	directory string
}

func newDiskStore(directory string) (*diskStore, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	return &diskStore{directory: directory}, nil
}

func (s *diskStore) PutFile(_ context.Context, photoID uuid.UUID, content []byte) error {
	path := s.getPath(photoID)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	tempFile, err := os.CreateTemp(filepath.Dir(path), "upload-*")
	if err != nil {
		return err
	}
	defer os.Remove(tempFile.Name())
	_, err = tempFile.Write(content)
	if err := errors.Join(err, tempFile.Sync(), tempFile.Close()); err != nil {
		return err
	}
	return os.Rename(tempFile.Name(), path)
}

func (s *diskStore) OpenFile(_ context.Context, photoID uuid.UUID) (File, error) {
	info, err := os.Stat(s.getPath(photoID))
	if err != nil {
		return File{}, err
	}
	file, err := os.Open(s.getPath(photoID))
	if err != nil {
		return File{}, err
	}
	return File{ReadCloser: file, Size: info.Size()}, nil
}

func (s *diskStore) DeleteFile(_ context.Context, photoID uuid.UUID) error {
	if err := os.Remove(s.getPath(photoID)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (s *diskStore) getPath(photoID uuid.UUID) string {
	return filepath.Join(s.directory, formatKey(photoID))
}

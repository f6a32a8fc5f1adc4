// Package photos re-encodes uploaded images, stores them on disk or in an S3-compatible bucket, and
// serves each to the users who may see it.
package photos

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

var errUnknownPhoto = apperror.NewFieldError("photoId", api.FieldErrorCodeInvalid, "must be one of the caller's photos")

// Service uploads, serves and deletes photos.
type Service struct {
	database    *postgres.Database
	store       Store
	pixelBudget *semaphore.Weighted
}

// NewService returns a Service that keeps its files in store.
func NewService(database *postgres.Database, store Store) *Service {
	return &Service{database: database, store: store, pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// FormatURL returns the path from which photoID is downloaded.
func FormatURL(photoID uuid.UUID) string {
	return "/photos/" + photoID.String()
}

// LockOwnedPhoto keeps photoID until tx ends, so that a profile or message can reference it. It
// returns a 422 error unless ownerID has uploaded the photo.
func LockOwnedPhoto(ctx context.Context, tx *postgres.Tx, ownerID, photoID uuid.UUID) error {
	_, err := tx.LockOwnedPhoto(ctx, db.LockOwnedPhotoParams{ID: photoID, OwnerID: ownerID})
	if postgres.IsNoRows(err) {
		return errUnknownPhoto
	}
	if err != nil {
		return fmt.Errorf("lock photo %s: %w", photoID, err)
	}
	return nil
}

// UploadPhoto stores the image in upload as photoID. A stored photo never changes: repeating
// photoID returns the first upload to its owner.
func (s *Service) UploadPhoto(ctx context.Context, ownerID, photoID uuid.UUID, upload io.Reader) (api.Photo, error) {
	encoded, err := s.transcodeImage(ctx, upload)
	if err != nil {
		return api.Photo{}, err
	}
	now := s.database.Now()
	photo, err := s.database.ReservePhoto(ctx, db.ReservePhotoParams{
		ID:            photoID,
		OwnerID:       ownerID,
		Width:         encoded.width,
		Height:        encoded.height,
		OrphanCheckAt: now.Add(orphanRetention),
		Now:           now,
	})
	if postgres.IsNoRows(err) {
		return api.Photo{}, apperror.ErrIDConflict
	}
	if err != nil {
		return api.Photo{}, fmt.Errorf("reserve photo %s: %w", photoID, err)
	}
	if !photo.Stored {
		if photo, err = s.storeImage(ctx, photoID, encoded); err != nil {
			return api.Photo{}, fmt.Errorf("store photo %s: %w", photoID, err)
		}
	}
	return api.Photo{ID: photo.ID, URL: FormatURL(photo.ID), Width: photo.Width, Height: photo.Height}, nil
}

func (s *Service) storeImage(ctx context.Context, photoID uuid.UUID, encoded encodedImage) (db.Photo, error) {
	if err := s.store.PutFile(ctx, photoID, encoded.content); err != nil {
		return db.Photo{}, err
	}
	photo, err := s.database.MarkPhotoStored(ctx, db.MarkPhotoStoredParams{
		ID:     photoID,
		Width:  encoded.width,
		Height: encoded.height,
	})
	if postgres.IsNoRows(err) {
		// The owner's account was deleted during the upload, so nothing else will delete the file.
		return db.Photo{}, errors.Join(apperror.ErrUnauthenticated, s.store.DeleteFile(ctx, photoID))
	}
	return photo, err
}

// OpenPhoto returns the file of photoID. A profile photo is visible to any user, a message's photo to
// the members of its thread, and any other photo to its owner alone.
func (s *Service) OpenPhoto(ctx context.Context, viewerID, photoID uuid.UUID) (File, error) {
	isVisible, err := s.database.IsPhotoVisible(ctx, db.IsPhotoVisibleParams{ID: photoID, ViewerID: viewerID})
	if err != nil {
		return File{}, fmt.Errorf("check visibility of photo %s: %w", photoID, err)
	}
	if !isVisible {
		return File{}, apperror.ErrNotFound
	}
	file, err := s.store.OpenFile(ctx, photoID)
	if err != nil {
		return File{}, fmt.Errorf("open photo %s: %w", photoID, err)
	}
	return file, nil
}

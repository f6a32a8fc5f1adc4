package servertest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
)

// EncodeJPEG returns a black JPEG of the given size.
func EncodeJPEG(t TB, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

func (u *User) TryUploadPhoto(photoID uuid.UUID, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(u.T, err)
	_, err = file.Write(content)
	require.NoError(u.T, err)
	require.NoError(u.T, form.Close())
	return u.Read(u.API.UploadPhotoWithBody(u.T.Context(), photoID, form.FormDataContentType(), &body))
}

// UploadPhoto uploads a JPEG of 40 by 30 pixels under a new id.
func (u *User) UploadPhoto() api.Photo {
	return Decode[api.Photo](u.TryUploadPhoto(uuid.New(), EncodeJPEG(u.T, 40, 30)))
}

func (u *User) TryGetPhoto(photoID uuid.UUID) *Response {
	return u.Read(u.API.GetPhoto(u.T.Context(), photoID))
}

// ListPhotoFiles runs the waiting tasks and returns the paths in the disk store.
func (s *Server) ListPhotoFiles() []string {
	s.DrainTasks()
	paths, err := filepath.Glob(filepath.Join(s.Config.Photos.Directory, "*", "*"))
	require.NoError(s.T, err)
	return paths
}

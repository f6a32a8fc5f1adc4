package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

func (h *handler) UploadPhoto(
	ctx context.Context,
	request api.UploadPhotoRequestObject,
) (api.UploadPhotoResponseObject, error) {
	file, err := findFormPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	photo, err := h.Photos.UploadPhoto(ctx, getUserID(ctx), request.ID, file)
	return api.UploadPhoto200JSONResponse(photo), err
}

func (h *handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	file, err := h.Photos.OpenPhoto(ctx, getUserID(ctx), request.ID)
	return api.GetPhoto200ImageJpegResponse{Body: file, ContentLength: file.Size}, err
}

func findFormPart(form *multipart.Reader, name string) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewFieldError(name, api.FieldErrorCodeRequired, "is required")
		}
		if err != nil {
			return nil, toDecodingError(err)
		}
		if part.FormName() == name {
			return part, nil
		}
	}
}

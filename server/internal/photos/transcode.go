package photos

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/disintegration/imaging"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

const (
	maxUploadBytes = 10 << 20
	maxPixelCount  = 50_000_000
	// Resampling allocates per row and per column, so a pixel count alone does not bound its memory.
	maxSourceSide = 30_000
	// Each upload holds at least this share of the pixel budget, which allows four at a time.
	minPixelWeight = maxPixelCount / 4
	maxStoredSide  = 2048
	jpegQuality    = 85
)

var (
	errUploadTooLarge = apperror.New(api.ErrorCodePayloadTooLarge, "photo exceeds 10 MiB")
	errTooManyPixels  = apperror.New(
		api.ErrorCodePayloadTooLarge,
		"photo exceeds 50 megapixels or 30,000 pixels on one side",
	)
	errUnsupportedFormat = apperror.New(api.ErrorCodeInvalidPhoto, "photo is not a complete JPEG or PNG image")
)

type encodedImage struct {
	content []byte
	width   int32
	height  int32
}

// transcodeImage returns upload as an upright JPEG without metadata. It checks the dimensions in the
// header before decoding, and concurrent calls together decode at most maxPixelCount pixels.
func (s *Service) transcodeImage(ctx context.Context, upload io.Reader) (encodedImage, error) {
	content, err := io.ReadAll(io.LimitReader(upload, maxUploadBytes+1))
	if len(content) > maxUploadBytes {
		return encodedImage{}, errUploadTooLarge
	}
	if err != nil {
		return encodedImage{}, fmt.Errorf("%w: %w", errUnsupportedFormat, err)
	}
	pixelCount, err := checkImageHeader(content)
	if err != nil {
		return encodedImage{}, err
	}
	weight := max(pixelCount, minPixelWeight)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return encodedImage{}, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer s.pixelBudget.Release(weight)

	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return encodedImage{}, errUnsupportedFormat
	}
	return encodeJPEG(imaging.Fit(decoded, maxStoredSide, maxStoredSide, imaging.Lanczos))
}

// checkImageHeader returns the pixel count of an image whose format and dimensions are acceptable.
func checkImageHeader(content []byte) (int64, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || (format != "jpeg" && format != "png") || pixelCount == 0 {
		return 0, errUnsupportedFormat
	}
	if pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSourceSide {
		return 0, errTooManyPixels
	}
	return pixelCount, nil
}

// encodeJPEG composites source onto white, since JPEG would render transparent pixels black.
func encodeJPEG(source image.Image) (encodedImage, error) {
	size := source.Bounds().Size()
	opaque := imaging.Overlay(imaging.New(size.X, size.Y, color.White), source, image.Point{}, 1)
	var content bytes.Buffer
	if err := jpeg.Encode(&content, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return encodedImage{}, fmt.Errorf("encode %dx%d photo: %w", size.X, size.Y, err)
	}
	return encodedImage{content: content.Bytes(), width: int32(size.X), height: int32(size.Y)}, nil
}

package photos

import (
	"bytes"
	"context"
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"understudy/server/internal/config"
)

type s3Store struct {
	client *minio.Core
	bucket string
}

func newS3Store(cfg config.Photos) (*s3Store, error) {
	endpoint, err := url.Parse(cfg.S3Endpoint)
	if err != nil {
		return nil, fmt.Errorf("parse S3_ENDPOINT: %w", err)
	}
	client, err := minio.NewCore(endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(cfg.S3AccessKey, cfg.S3SecretKey, ""),
		Secure: endpoint.Scheme == "https",
		Region: cfg.S3Region,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_ENDPOINT: %w", err)
	}
	return &s3Store{client: client, bucket: cfg.S3Bucket}, nil
}

func (s *s3Store) PutFile(ctx context.Context, photoID uuid.UUID, content []byte) error {
	options := minio.PutObjectOptions{ContentType: "image/jpeg"}
	reader := bytes.NewReader(content)
	_, err := s.client.Client.PutObject(ctx, s.bucket, formatKey(photoID), reader, reader.Size(), options)
	return err
}

// OpenFile uses the low-level GetObject, which returns the body and its size from one request.
func (s *s3Store) OpenFile(ctx context.Context, photoID uuid.UUID) (File, error) {
	body, info, _, err := s.client.GetObject(ctx, s.bucket, formatKey(photoID), minio.GetObjectOptions{})
	if err != nil {
		return File{}, err
	}
	return File{ReadCloser: body, Size: info.Size}, nil
}

func (s *s3Store) DeleteFile(ctx context.Context, photoID uuid.UUID) error {
	return s.client.RemoveObject(ctx, s.bucket, formatKey(photoID), minio.RemoveObjectOptions{})
}

// Package storage keeps bundles in an S3-compatible object store.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/feature/s3/transfermanager"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"adduce/server/internal/config"
)

// ErrUnavailable means that the store did not serve an object.
var ErrUnavailable = errors.New("the object store did not serve the bundle")

// Bucket reads and writes the objects of one bucket.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket returns a Bucket. It does not connect.
func NewBucket(settings config.Storage) *Bucket {
	options := s3.Options{
		Region:      settings.Region,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		// Several S3-compatible stores reject the SDK's default checksums. Tablets verify the SHA-256.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = &settings.Endpoint
		options.UsePathStyle = true
	}
	return &Bucket{client: s3.New(options), name: settings.Bucket}
}

// UploadObject stores content under key, as a multipart upload if it is large.
func (b *Bucket) UploadObject(ctx context.Context, key string, content io.Reader) error {
	uploader := transfermanager.New(b.client, func(options *transfermanager.Options) {
		options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
	})
	_, err := uploader.UploadObject(ctx, &transfermanager.UploadObjectInput{Bucket: &b.name, Key: &key, Body: content})
	if err != nil {
		return fmt.Errorf("upload object %s: %w", key, err)
	}
	return nil
}

// OpenRange streams length bytes of an object, starting at offset. The caller closes the reader.
func (b *Bucket) OpenRange(ctx context.Context, key string, offset, length int64) (io.ReadCloser, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{
		Bucket: &b.name,
		Key:    &key,
		Range:  aws.String(fmt.Sprintf("bytes=%d-%d", offset, offset+length-1)),
	})
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	if actualLength := aws.ToInt64(output.ContentLength); actualLength != length {
		output.Body.Close()
		return nil, fmt.Errorf("%w: expected %d bytes of %s, got %d", ErrUnavailable, length, key, actualLength)
	}
	return output.Body, nil
}

// DeleteObject deletes an object. A missing object is not an error.
func (b *Bucket) DeleteObject(ctx context.Context, key string) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

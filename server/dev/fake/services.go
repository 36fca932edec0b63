// Package fake runs in-process S3, SMTP and Redis servers on loopback.
package fake

import (
	"net/http/httptest"
	"os"
	"strconv"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"adduce/server/internal/config"
)

// BucketName is the bucket that StartServices creates.
const BucketName = "adduce"

// Services holds the server's dependencies other than PostgreSQL.
type Services struct {
	Mailbox *Mailbox
	Redis   *miniredis.Miniredis
	S3      *httptest.Server
	// Objects is the content of S3, which is kept in a temporary directory.
	Objects gofakes3.Backend

	objectDirectory string
}

// StartServices starts the fakes. onMessage, unless nil, is called for each mailed code.
func StartServices(onMessage func(Message)) (*Services, error) {
	objectDirectory, err := os.MkdirTemp("", "adduce-s3-")
	if err != nil {
		return nil, err
	}
	objects, err := createObjectBackend(objectDirectory)
	if err != nil {
		return nil, err
	}
	mailbox, err := startMailbox(onMessage)
	if err != nil {
		return nil, err
	}
	redis, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	return &Services{
		Mailbox:         mailbox,
		Redis:           redis,
		S3:              httptest.NewServer(gofakes3.New(objects).Server()),
		Objects:         objects,
		objectDirectory: objectDirectory,
	}, nil
}

// GetEnvironment returns the settings with which a server uses the fakes and databaseURL.
func (s *Services) GetEnvironment(databaseURL string) config.Environment {
	return config.Environment{
		"DATABASE_URL":         databaseURL,
		"AUTH_SECRET":          "development-only-secret-0123456789",
		"S3_ENDPOINT":          s.S3.URL,
		"S3_BUCKET":            BucketName,
		"S3_ACCESS_KEY_ID":     "development",
		"S3_SECRET_ACCESS_KEY": "development",
		"SMTP_HOST":            "127.0.0.1",
		"SMTP_PORT":            strconv.Itoa(s.Mailbox.port),
		"SMTP_SECURITY":        config.SecurityNone,
		"MAIL_FROM":            "Adduce <adduce@example.com>",
		"REDIS_URL":            "redis://" + s.Redis.Addr(),
	}
}

// Close stops the fakes and deletes the stored objects.
func (s *Services) Close() error {
	s.S3.Close()
	s.Redis.Close()
	s.Mailbox.Close()
	return os.RemoveAll(s.objectDirectory)
}

// RaiseRateLimits lets automated clients sign in without limit from one IP address.
func RaiseRateLimits(environment config.Environment) {
	for _, name := range []string{"CODES_PER_ADDRESS_PER_HOUR", "CODES_PER_ADDRESS_PER_DAY", "AUTH_REQUESTS_PER_IP_PER_HOUR"} {
		environment[name] = "1000000"
	}
}

func createObjectBackend(directory string) (gofakes3.Backend, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreate)
	if err != nil {
		return nil, err
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, err
	}
	return backend, backend.CreateBucket(BucketName)
}

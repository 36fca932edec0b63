// Package integration tests whole server instances over HTTP, with a temporary PostgreSQL database
// for each test and in-process SMTP, S3 and Redis servers.
package integration

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/dev/fake"
	"adduce/server/dev/localdb"
	"adduce/server/dev/samplebundle"
	"adduce/server/internal/app"
	"adduce/server/internal/config"
	"adduce/server/internal/database"
	"adduce/server/internal/matter"
	"adduce/server/internal/openapi"
)

const (
	aliceEmail = "alice@example.com"
	bobEmail   = "bob@example.com"
	carolEmail = "carol@example.com"

	day          = 24 * time.Hour
	waitTimeout  = 20 * time.Second
	pollInterval = 20 * time.Millisecond
)

// fixtureSemaphore keeps parallel tests within PostgreSQL's default of 100 connections.
var fixtureSemaphore = make(chan struct{}, 5)

// fixture is a database, the fakes, a manual clock and one server instance.
type fixture struct {
	*instance
	t            *testing.T
	services     *fake.Services
	environment  config.Environment
	db           *database.Database
	dropDatabase func() error
	httpClient   *http.Client
	clockMs      atomic.Int64
	logs         logBuffer
}

type instance struct {
	app  *app.App
	url  string
	stop func()
}

// newFixture marks the test as parallel. The overrides replace variables of the environment.
func newFixture(t *testing.T, overrides ...config.Environment) *fixture {
	f := newUnmigratedFixture(t)
	for _, override := range overrides {
		maps.Copy(f.environment, override)
	}
	_, err := f.db.Migrate(t.Context())
	require.NoError(t, err)
	f.instance = f.startInstance()
	return f
}

// newUnmigratedFixture is newFixture with an empty database and no instance.
func newUnmigratedFixture(t *testing.T) *fixture {
	t.Parallel()
	fixtureSemaphore <- struct{}{}
	t.Cleanup(func() { <-fixtureSemaphore })

	databaseURL, dropDatabase, err := localdb.CreateTemporaryDatabase()
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	services, err := fake.StartServices(nil)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, services.Close()) })

	f := &fixture{t: t, services: services, dropDatabase: dropDatabase, environment: services.GetEnvironment(databaseURL)}
	f.environment["DATABASE_MAX_CONNECTIONS"] = "5"
	f.db = f.openDatabase(config.Database{URL: databaseURL, MaxConnections: 1})
	f.httpClient = &http.Client{Transport: newValidatingTransport(t)}
	f.clockMs.Store(time.Now().UnixMilli())
	return f
}

func (f *fixture) openDatabase(settings config.Database) *database.Database {
	db, err := database.Open(f.t.Context(), settings)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { db.Pool.Close() })
	return db
}

// startInstance starts another instance with its own connection pool.
func (f *fixture) startInstance() *instance {
	settings, err := config.Load[config.Server](f.environment)
	require.NoError(f.t, err)
	db := f.openDatabase(settings.Database)
	application, err := app.New(f.t.Context(), settings, db, slog.New(slog.NewJSONHandler(&f.logs, nil)), f.getTime)
	require.NoError(f.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(f.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error)
	go func() { serveErrors <- application.Serve(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		f.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(f.t, <-serveErrors)
		db.Pool.Close()
	})
	f.t.Cleanup(stop)
	return &instance{app: application, url: "http://" + listener.Addr().String(), stop: stop}
}

func (f *fixture) getTime() time.Time {
	return time.UnixMilli(f.clockMs.Load())
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.clockMs.Add(duration.Milliseconds())
}

func (f *fixture) newClient() *client.Client {
	return &client.Client{HTTP: f.httpClient, BaseURL: f.url}
}

func (f *fixture) signIn(email string) *client.Client {
	tablet := f.newClient()
	require.NoError(f.t, tablet.SignIn(email, f.services.Mailbox))
	return tablet
}

func newMetadata() matter.Metadata {
	return matter.Metadata{ID: uuid.New(), Title: "Alder v. Birch", CaseNumber: "ARB/1", Revision: 1}
}

type bundleWriter = func(path string, metadata matter.Metadata, contentBytes int64) error

func (f *fixture) writeBundle(write bundleWriter, metadata matter.Metadata) (path string) {
	path = filepath.Join(f.t.TempDir(), "matter.adduce")
	require.NoError(f.t, write(path, metadata, 1000))
	return path
}

// publishBundle publishes a plain bundle and returns its bytes.
func (f *fixture) publishBundle(metadata matter.Metadata, members ...string) []byte {
	return f.publishFile(f.writeBundle(samplebundle.WritePlain, metadata), members...)
}

func (f *fixture) publishFile(path string, members ...string) []byte {
	bundle, err := matter.InspectBundleFile(path)
	require.NoError(f.t, err)
	_, err = f.app.Publisher.PublishBundle(f.t.Context(), bundle)
	require.NoError(f.t, err)
	require.NoError(f.t, f.app.Matters.AddMembers(f.t.Context(), bundle.ID, members))
	content, err := os.ReadFile(path)
	require.NoError(f.t, err)
	return content
}

func (f *fixture) createMatter(members ...string) uuid.UUID {
	metadata := newMetadata()
	f.publishBundle(metadata, members...)
	return metadata.ID
}

// countRows returns the row count of a FROM clause.
func (f *fixture) countRows(fromClause string, args ...any) (rowCount int) {
	assert.NoError(f.t, f.db.ORM.Raw("SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount).Error)
	return rowCount
}

func (f *fixture) countObjects() int {
	objects, err := f.services.Objects.ListBucket(fake.BucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(f.t, err)
	return len(objects.Contents)
}

// terminateConnections cuts every instance's connections to the database.
func (f *fixture) terminateConnections() {
	require.NoError(f.t, f.db.ORM.Exec(`
		SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`).Error)
}

func requireErrorReply(t *testing.T, err error, expectedStatus int, expectedCode openapi.ErrorCode) *client.Error {
	t.Helper()
	var reply *client.Error
	require.ErrorAs(t, err, &reply)
	require.Equal(t, expectedCode, reply.Body.Code)
	require.Equal(t, expectedStatus, reply.Status)
	return reply
}

// countOutcomes runs call concurrently and counts the error codes. Success counts as "".
func countOutcomes(t *testing.T, callCount int, call func(index int) error) map[openapi.ErrorCode]int {
	errs := make([]error, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { errs[index] = call(index) })
	}
	group.Wait()
	counts := map[openapi.ErrorCode]int{}
	for _, err := range errs {
		reply := &client.Error{}
		if err != nil {
			require.ErrorAs(t, err, &reply)
		}
		counts[reply.Body.Code]++
	}
	return counts
}

// logBuffer is a bytes.Buffer that is safe for concurrent use.
type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(content)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// Package app wires one server instance from its settings, and runs it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"adduce/server/internal/api"
	"adduce/server/internal/auth"
	"adduce/server/internal/config"
	"adduce/server/internal/database"
	"adduce/server/internal/events"
	"adduce/server/internal/jobs"
	"adduce/server/internal/licence"
	"adduce/server/internal/mail"
	"adduce/server/internal/matter"
	"adduce/server/internal/ratelimit"
	"adduce/server/internal/storage"
	"adduce/server/internal/syncrecord"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute
	writeTimeout      = 3 * time.Minute
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// shutdownTimeout is how long requests in progress may continue. Tablets resume cut downloads.
	shutdownTimeout = 15 * time.Second
)

// App is one server instance. It keeps no state outside its database and object store.
type App struct {
	// Handler may be wrapped before Serve is called.
	Handler   http.Handler
	Licences  *licence.Service
	Matters   *matter.Service
	Publisher *matter.Publisher

	api         *api.API
	jobSettings config.Jobs
}

// New returns an App that uses db, which must have no pending migrations.
func New(
	ctx context.Context, settings config.Server, db *database.Database, logger *slog.Logger, now func() time.Time,
) (*App, error) {
	if err := db.CheckSchema(ctx); err != nil {
		return nil, err
	}
	mailer, err := mail.NewSender(settings.Mail)
	if err != nil {
		return nil, err
	}
	limiter := ratelimit.NewLimiter(db.ORM, now)
	services := &api.API{
		Auth:           auth.NewService(db.ORM, mailer, limiter, settings.Auth, now),
		Licences:       licence.NewService(db.ORM, now),
		Matters:        matter.NewService(db.ORM),
		Records:        syncrecord.NewService(db.ORM, now),
		Bucket:         storage.NewBucket(settings.Storage),
		Hub:            events.NewHub(settings.Database.URL, logger),
		Limiter:        limiter,
		Pool:           db.Pool,
		IPRule:         ratelimit.Rule{Name: "ip-hour", MaxCount: settings.Auth.RequestsPerIPPerHour, Window: time.Hour},
		TrustedProxies: settings.TrustedProxies,
		Logger:         logger,
		Now:            now,
	}
	handler, err := services.NewHandler()
	if err != nil {
		return nil, err
	}
	return &App{
		Handler:     handler,
		Licences:    services.Licences,
		Matters:     services.Matters,
		Publisher:   matter.NewPublisher(db.ORM, services.Bucket, now),
		api:         services,
		jobSettings: settings.Jobs,
	}, nil
}

// Serve handles requests and runs the jobs until ctx is cancelled, and then shuts down gracefully.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	logger := a.api.Logger
	stopJobs, err := jobs.Start(a.jobSettings, logger, []jobs.Job{
		{Name: "delete-expired-credentials", Run: a.api.Auth.DeleteExpiredCredentials},
		{Name: "delete-expired-rate-limits", Run: a.api.Limiter.DeleteExpiredWindows},
		{Name: "delete-expired-sync-state", Run: a.api.Records.DeleteExpiredClamps},
		{Name: "delete-superseded-bundles", Run: a.Publisher.DeleteUnreferencedObjects},
	})
	if err != nil {
		return err
	}
	defer stopJobs()

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go a.api.Hub.Run(ctx)

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	serveErrors := make(chan error, 1)
	go func() {
		serveErrors <- server.Serve(listener)
		cancel()
	}()
	logger.Info("listening", "address", listener.Addr().String())

	<-ctx.Done()
	shutdownErr := shutDownServer(server)
	<-a.api.Hub.Done()
	a.api.WaitForSockets()
	if err := <-serveErrors; !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return shutdownErr
}

func shutDownServer(server *http.Server) error {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		return server.Close()
	}
	return err
}

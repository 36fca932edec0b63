// Command dev runs the real server on loopback, with PostgreSQL and in-process fakes of S3, SMTP
// and Redis. It is not part of the release.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"
	"time"

	"adduce/server/dev/fake"
	"adduce/server/dev/localdb"
	"adduce/server/internal/app"
	"adduce/server/internal/config"
	"adduce/server/internal/database"
)

type options struct {
	port            int
	bundlePaths     []string
	isTestMode      bool
	exitsOnStdinEOF bool
}

func main() {
	var options options
	flag.IntVar(&options.port, "port", 8787, "TCP port on 127.0.0.1; 0 selects a free one")
	flag.Func("bundle", "`path` of a bundle to publish for the seeded colleagues; repeatable", func(path string) error {
		options.bundlePaths = append(options.bundlePaths, path)
		return nil
	})
	flag.BoolVar(&options.isTestMode, "test", false, "use a temporary database, dropped on exit, and no rate limits")
	flag.BoolVar(&options.exitsOnStdinEOF, "exit-on-stdin-eof", false, "shut down when the parent process closes standard input")
	flag.Parse()

	// A parent that has exited closes the output pipes, which must not interrupt the clean-up.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	if options.exitsOnStdinEOF {
		go func() {
			_, _ = io.Copy(io.Discard, os.Stdin)
			stop()
		}()
	}
	if err := runServer(ctx, options); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, options options) (err error) {
	listener, err := net.Listen("tcp", net.JoinHostPort("127.0.0.1", strconv.Itoa(options.port)))
	if err != nil {
		return err
	}
	databaseURL, releaseDatabase, err := prepareDatabase(options.isTestMode)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, releaseDatabase()) }()
	services, err := fake.StartServices(func(message fake.Message) {
		fmt.Printf("Sign-in code for %s: %s\n", message.Email, message.Code)
	})
	if err != nil {
		return err
	}
	defer services.Close()

	environment := services.GetEnvironment(databaseURL)
	if options.isTestMode {
		fake.RaiseRateLimits(environment)
	}
	settings, err := config.Load[config.Server](environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	if _, err := db.Migrate(ctx); err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	dataInspector := &inspector{db: db.ORM}
	if options.isTestMode {
		logger = dataInspector.wrapLogger(logger)
	}
	instance, err := app.New(ctx, settings, db, logger, time.Now)
	if err != nil {
		return err
	}
	if err := seedData(ctx, instance, db, options.bundlePaths); err != nil {
		return err
	}
	instance.Handler = newDevHandler(instance, services.Mailbox, dataInspector)
	fmt.Printf("Colleagues: %s, %s\nFirm licence key: %s\n", colleagueEmails[0], colleagueEmails[1], firmLicenceKey)
	fmt.Printf("Server listening on http://%s\n", listener.Addr())
	return instance.Serve(ctx, listener)
}

func prepareDatabase(isTemporary bool) (databaseURL string, release func() error, err error) {
	if isTemporary {
		return localdb.CreateTemporaryDatabase()
	}
	databaseURL, err = localdb.EnsureDatabase()
	return databaseURL, func() error { return nil }, err
}

// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"adduce/server/internal/config"
	"adduce/server/migrations"
)

const connectTimeout = 10 * time.Second

// ErrPendingMigrations means that the schema is older than the program.
var ErrPendingMigrations = errors.New(`the database has pending migrations: run "adduce-server migrate"`)

// Database is a connection pool with its GORM handle.
type Database struct {
	ORM  *gorm.DB
	Pool *sql.DB
}

// Open connects to the database. The caller closes its Pool.
func Open(ctx context.Context, settings config.Database) (*Database, error) {
	orm, err := gorm.Open(postgres.Open(settings.URL), &gorm.Config{
		// GORM's logger prints SQL parameters, which include payloads and addresses.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return &Database{ORM: orm, Pool: pool}, nil
}

// Migrate applies the pending migrations and returns their count. Concurrent calls are serialised.
func (d *Database) Migrate(ctx context.Context) (int, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return 0, err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, d.Pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	return len(results), err
}

// CheckSchema returns ErrPendingMigrations unless every migration is applied.
func (d *Database) CheckSchema(ctx context.Context) error {
	provider, err := goose.NewProvider(goose.DialectPostgres, d.Pool, migrations.Files)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return err
	}
	if hasPending {
		return ErrPendingMigrations
	}
	return nil
}

// Package localdb creates databases for development and tests on the PostgreSQL server of DATABASE_URL.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL          = "postgres://postgres:postgres@127.0.0.1:5432/adduce_dev?sslmode=disable"
	maintenanceDatabase = "postgres"
	statementTimeout    = time.Minute
	// invalidCatalogName is the SQLSTATE of a connection to a database that does not exist.
	invalidCatalogName = "3D000"
)

// EnsureDatabase returns DATABASE_URL or its default, after creating its database if it is missing.
func EnsureDatabase() (databaseURL string, err error) {
	baseURL, err := getBaseURL()
	if err != nil {
		return "", err
	}
	err = executeStatement(baseURL, "SELECT")
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == invalidCatalogName {
		name := strings.TrimPrefix(baseURL.Path, "/")
		err = executeStatement(withDatabase(baseURL, maintenanceDatabase), "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	}
	return baseURL.String(), err
}

// CreateTemporaryDatabase creates an empty database, and returns its URL and a function that drops it.
func CreateTemporaryDatabase() (databaseURL string, drop func() error, err error) {
	baseURL, err := getBaseURL()
	if err != nil {
		return "", nil, err
	}
	name := "adduce_test_" + strings.ToLower(rand.Text())
	maintenanceURL := withDatabase(baseURL, maintenanceDatabase)
	if err := executeStatement(maintenanceURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, err
	}
	drop = func() error { return executeStatement(maintenanceURL, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") }
	return withDatabase(baseURL, name).String(), drop, nil
}

func getBaseURL() (*url.URL, error) {
	baseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(baseURL.Scheme, "postgres") {
		return nil, fmt.Errorf("DATABASE_URL must be a URL such as %s", defaultURL)
	}
	return baseURL, nil
}

func withDatabase(baseURL *url.URL, name string) *url.URL {
	databaseURL := *baseURL
	databaseURL.Path = "/" + name
	return &databaseURL
}

func executeStatement(databaseURL *url.URL, statement string) error {
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return fmt.Errorf(
			"cannot connect to PostgreSQL at %s\n"+
				"Start PostgreSQL, or set DATABASE_URL to a server and a role that can create databases:\n"+
				"  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/adduce_dev\n"+
				"Cause: %w",
			databaseURL.Redacted(), err,
		)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

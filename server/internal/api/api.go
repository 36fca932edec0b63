// Package api implements the HTTP interface that is generated from openapi.yaml.
package api

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	validator "github.com/oapi-codegen/echo-middleware"

	"adduce/server/internal/auth"
	"adduce/server/internal/events"
	"adduce/server/internal/licence"
	"adduce/server/internal/matter"
	"adduce/server/internal/openapi"
	"adduce/server/internal/ratelimit"
	"adduce/server/internal/storage"
	"adduce/server/internal/syncrecord"
)

const (
	maxBodySize = "4MiB"
	// operationTimeout bounds the work of a request, apart from streaming a bundle or a WebSocket.
	operationTimeout = 30 * time.Second
	readinessTimeout = 2 * time.Second
)

// API implements openapi.StrictServerInterface. Every exported field is required, except
// TrustedProxies.
type API struct {
	Auth           *auth.Service
	Licences       *licence.Service
	Matters        *matter.Service
	Records        *syncrecord.Service
	Bucket         *storage.Bucket
	Hub            *events.Hub
	Limiter        *ratelimit.Limiter
	Pool           *sql.DB
	IPRule         ratelimit.Rule
	TrustedProxies []netip.Prefix
	Logger         *slog.Logger
	Now            func() time.Time

	sockets sync.WaitGroup
}

// NewHandler returns the routes with their middleware. Which operations need a token, and what
// their requests may contain, is taken from openapi.yaml.
func (a *API) NewHandler() (http.Handler, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	router := echo.New()
	router.IPExtractor = newIPExtractor(a.TrustedProxies)
	router.HTTPErrorHandler = writeError
	router.Use(
		newRequestLogger(a.Logger),
		middleware.RecoverWithConfig(middleware.RecoverConfig{
			DisableStackAll:     true,
			DisableErrorHandler: true,
			LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
				return fmt.Errorf("panic: %w\n%s", err, stack)
			},
		}),
		disableCaching,
		middleware.BodyLimit(maxBodySize),
		validator.OapiRequestValidatorWithOptions(spec, &validator.Options{
			Options: openapi3filter.Options{AuthenticationFunc: a.authenticateRequest},
		}),
	)
	openapi.RegisterHandlers(router, openapi.NewStrictHandler(a, []openapi.StrictMiddlewareFunc{prepareContext}))
	return router, nil
}

// GetHealth implements GET /health.
func (a *API) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, nil
}

// GetReadiness implements GET /ready. It checks only PostgreSQL, because sync works without the rest.
func (a *API) GetReadiness(
	ctx context.Context, _ openapi.GetReadinessRequestObject,
) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := a.Pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return openapi.GetReadiness204Response{}, nil
}

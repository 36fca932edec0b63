package api

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	validator "github.com/oapi-codegen/echo-middleware"

	"adduce/server/internal/auth"
	"adduce/server/internal/openapi"
)

const (
	sessionKey = "session"
	// ipv6SubscriberBits is the prefix length that one IPv6 subscriber usually controls.
	ipv6SubscriberBits = 64
)

type echoContextKey struct{}

// prepareContext gives an operation's context a timeout and access to the Echo context.
func prepareContext(next openapi.StrictHandlerFunc, operationID string) openapi.StrictHandlerFunc {
	isStreaming := operationID == "DownloadBundle" || operationID == "SubscribeToMatter"
	return func(c echo.Context, request any) (any, error) {
		ctx := context.WithValue(c.Request().Context(), echoContextKey{}, c)
		if !isStreaming {
			var cancel context.CancelFunc
			ctx, cancel = context.WithTimeout(ctx, operationTimeout)
			defer cancel()
		}
		originalRequest := c.Request()
		defer c.SetRequest(originalRequest)
		c.SetRequest(originalRequest.WithContext(ctx))
		return next(c, request)
	}
}

func getEchoContext(ctx context.Context) echo.Context {
	return ctx.Value(echoContextKey{}).(echo.Context)
}

// getSession returns the session of an operation that openapi.yaml secures.
func getSession(ctx context.Context) auth.Session {
	return getEchoContext(ctx).Get(sessionKey).(auth.Session)
}

// authenticateRequest is called by the request validator for each secured operation.
func (a *API) authenticateRequest(validatorCtx context.Context, _ *openapi3filter.AuthenticationInput) error {
	c := validator.GetEchoContext(validatorCtx)
	ctx, cancel := context.WithTimeout(c.Request().Context(), operationTimeout)
	defer cancel()
	token := strings.TrimPrefix(c.Request().Header.Get(echo.HeaderAuthorization), "Bearer ")
	session, err := a.Auth.Authenticate(ctx, token)
	if err != nil {
		// The validator passes on only an *echo.HTTPError. writeError classifies its cause.
		return echo.ErrInternalServerError.WithInternal(err)
	}
	c.Set(sessionKey, session)
	return nil
}

// countRequestFromIP applies the limit per IP address.
func (a *API) countRequestFromIP(ctx context.Context) error {
	subject := getEchoContext(ctx).RealIP()
	if address, err := netip.ParseAddr(subject); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return a.Limiter.CountRequest(ctx, a.IPRule, subject)
}

// newIPExtractor trusts X-Forwarded-For only from trustedProxies, not from Echo's default ranges.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func disableCaching(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		return next(c)
	}
}

// newRequestLogger logs the route pattern, never the URL, a header or a body. It omits the text of
// client errors, because validation errors quote the request.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError: true, LogError: true, LogLatency: true, LogMethod: true, LogRoutePath: true, LogStatus: true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			level, status := slog.LevelInfo, c.Response().Status
			attributes := []slog.Attr{
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", status),
				slog.Int64("durationMs", values.Latency.Milliseconds()),
			}
			if session, isSignedIn := c.Get(sessionKey).(auth.Session); isSignedIn {
				attributes = append(attributes, slog.String("userId", session.UserID.String()))
			}
			isClientError := status >= http.StatusBadRequest && status < http.StatusInternalServerError
			hasDisconnected := c.Request().Context().Err() != nil
			if values.Error != nil && !isClientError && !hasDisconnected {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", values.Error.Error()))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}

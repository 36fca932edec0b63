package api

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"

	"adduce/server/internal/auth"
	"adduce/server/internal/emailaddress"
	"adduce/server/internal/licence"
	"adduce/server/internal/mail"
	"adduce/server/internal/matter"
	"adduce/server/internal/openapi"
	"adduce/server/internal/ratelimit"
	"adduce/server/internal/storage"
)

var errDatabaseUnavailable = errors.New("the database is unreachable")

var errorMappings = []struct {
	err    error
	status int
	code   openapi.ErrorCode
}{
	{auth.ErrUnauthorized, http.StatusUnauthorized, openapi.ErrorCodeUnauthorized},
	{auth.ErrInvalidCode, http.StatusForbidden, openapi.ErrorCodeInvalidCode},
	{auth.ErrTooManyAttempts, http.StatusTooManyRequests, openapi.ErrorCodeTooManyAttempts},
	{emailaddress.ErrInvalid, http.StatusBadRequest, openapi.ErrorCodeInvalidEmail},
	{licence.ErrInvalidKey, http.StatusNotFound, openapi.ErrorCodeInvalidLicenceKey},
	{licence.ErrKeyExpired, http.StatusGone, openapi.ErrorCodeLicenceKeyExpired},
	{licence.ErrNoSeats, http.StatusConflict, openapi.ErrorCodeNoSeatsAvailable},
	{matter.ErrNotFound, http.StatusNotFound, openapi.ErrorCodeMatterNotFound},
	{mail.ErrUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeMailUnavailable},
	{storage.ErrUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeStorageUnavailable},
	{errDatabaseUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeDatabaseUnavailable},
	{echo.ErrStatusRequestEntityTooLarge, http.StatusRequestEntityTooLarge, openapi.ErrorCodeRequestTooLarge},
}

// writeError gives every error the Error shape of openapi.yaml.
func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body := classifyError(err)
	if status == http.StatusUnauthorized {
		c.Response().Header().Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		seconds := int(math.Ceil(exceeded.RetryAfter.Seconds()))
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(seconds))
	}
	// A write error means that the client has disconnected.
	_ = c.JSON(status, body)
}

// classifyError never copies the text of a dependency's error into the reply.
func classifyError(err error) (status int, body openapi.Error) {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.err) {
			return mapping.status, openapi.Error{Code: mapping.code, Message: mapping.err.Error()}
		}
	}
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		return http.StatusTooManyRequests, openapi.Error{Code: openapi.ErrorCodeTooManyRequests, Message: exceeded.Error()}
	}
	httpError, isHTTPError := errors.AsType[*echo.HTTPError](err)
	switch {
	case !isHTTPError || httpError.Code >= http.StatusInternalServerError:
		return http.StatusInternalServerError, openapi.Error{Code: openapi.ErrorCodeInternalError, Message: "internal error"}
	case httpError.Code == http.StatusNotFound || httpError.Code == http.StatusMethodNotAllowed:
		return httpError.Code, openapi.Error{Code: openapi.ErrorCodeNotFound, Message: "no such operation"}
	default:
		return http.StatusBadRequest, openapi.Error{Code: openapi.ErrorCodeInvalidRequest, Message: fmt.Sprint(httpError.Message)}
	}
}

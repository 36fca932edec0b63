package main

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"adduce/server/dev/fake"
	"adduce/server/internal/app"
	"adduce/server/internal/licence"
	"adduce/server/internal/matter"
)

// devRoutes lets the preview and the tests act as the mailbox and as the administrator.
type devRoutes struct {
	instance *app.App
	mailbox  *fake.Mailbox
}

// newDevHandler adds CORS for loopback origins, and the /dev routes, to the instance's handler.
func newDevHandler(instance *app.App, mailbox *fake.Mailbox, dataInspector *inspector) http.Handler {
	router := echo.New()
	router.Debug = true // Error replies include the error's text.
	router.Use(requireLoopback, middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOriginFunc: func(origin string) (bool, error) { return isLoopbackURL(origin), nil },
		ExposeHeaders:   []string{"Accept-Ranges", "Content-Range", "ETag", "Retry-After"},
		MaxAge:          600,
	}))
	routes := devRoutes{instance: instance, mailbox: mailbox}
	router.GET("/dev/codes", routes.listCodes)
	router.GET("/dev/dump", dataInspector.dumpData)
	router.POST("/dev/licences", routes.createLicence)
	router.POST("/dev/matters", routes.publishBundle)
	router.POST("/dev/matters/:id/add-members", newMemberHandler(instance.Matters.AddMembers))
	router.POST("/dev/matters/:id/remove-members", newMemberHandler(instance.Matters.RemoveMembers))
	router.Any("/*", echo.WrapHandler(instance.Handler))
	return router
}

// requireLoopback keeps other web sites in the developer's browser from using the /dev routes.
func requireLoopback(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		origin := c.Request().Header.Get(echo.HeaderOrigin)
		if !isLoopbackURL("http://"+c.Request().Host) || (origin != "" && !isLoopbackURL(origin)) {
			return echo.NewHTTPError(http.StatusForbidden, "Host and Origin must be loopback addresses")
		}
		return next(c)
	}
}

func isLoopbackURL(rawURL string) bool {
	parsedURL, err := url.Parse(rawURL)
	return err == nil && slices.Contains([]string{"localhost", "127.0.0.1", "::1"}, parsedURL.Hostname())
}

func (r devRoutes) listCodes(c echo.Context) error {
	return c.JSON(http.StatusOK, r.mailbox.ListMessages(c.QueryParam("email")))
}

func (r devRoutes) createLicence(c echo.Context) error {
	request := struct {
		SeatCount int   `json:"seatCount"`
		ExpiresAt int64 `json:"expiresAt"`
	}{SeatCount: 10, ExpiresAt: time.Now().AddDate(1, 0, 0).UnixMilli()}
	if err := c.Bind(&request); err != nil {
		return err
	}
	key := licence.GenerateKey()
	terms := licence.Terms{FirmName: "Test LLP", SeatCount: request.SeatCount, ExpiresAt: time.UnixMilli(request.ExpiresAt)}
	if err := r.instance.Licences.CreateFirmLicence(c.Request().Context(), key, terms); err != nil {
		return err
	}
	return c.JSON(http.StatusOK, echo.Map{"key": key})
}

func (r devRoutes) publishBundle(c echo.Context) error {
	var request struct {
		Path    string   `json:"path"`
		Members []string `json:"members"`
	}
	if err := c.Bind(&request); err != nil {
		return err
	}
	bundle, err := matter.InspectBundleFile(request.Path)
	if err != nil {
		return err
	}
	metadata, err := publishForMembers(c.Request().Context(), r.instance, bundle, request.Members)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, metadata)
}

func newMemberHandler(update func(ctx context.Context, id uuid.UUID, emails []string) error) echo.HandlerFunc {
	return func(c echo.Context) error {
		var request struct {
			ID      uuid.UUID `param:"id"`
			Members []string  `json:"members"`
		}
		if err := c.Bind(&request); err != nil {
			return err
		}
		if err := update(c.Request().Context(), request.ID, request.Members); err != nil {
			return err
		}
		return c.NoContent(http.StatusNoContent)
	}
}

package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"adduce/server/internal/auth"
	"adduce/server/internal/matter"
	"adduce/server/internal/openapi"
)

const (
	socketAuthenticationTimeout = 10 * time.Second
	socketWriteTimeout          = 10 * time.Second
	socketPingInterval          = 30 * time.Second
	socketPongTimeout           = 75 * time.Second
	maxSocketMessageBytes       = 4096

	closeCodeUnauthorized   = 4401
	closeCodeMatterNotFound = 4404
)

var (
	errDisconnected = errors.New("the client disconnected")
	errShutdown     = errors.New("the server is shutting down")
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: socketWriteTimeout,
	// The token is sent in a message and never in a cookie, so another origin gains no authority.
	CheckOrigin: func(*http.Request) bool { return true },
	// The error of a failed upgrade is written by writeError.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// SubscribeToMatter implements GET /matters/{id}/events. It returns when the socket is closed.
func (a *API) SubscribeToMatter(
	ctx context.Context, request openapi.SubscribeToMatterRequestObject,
) (openapi.SubscribeToMatterResponseObject, error) {
	a.sockets.Add(1)
	defer a.sockets.Done()

	c := getEchoContext(ctx)
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil, echo.NewHTTPError(http.StatusBadRequest, err.Error())
	}
	defer connection.Close()
	c.Response().Status = http.StatusSwitchingProtocols
	connection.SetReadLimit(maxSocketMessageBytes)

	err = a.announceRevisions(ctx, connection, request.ID)
	closeCode := getCloseCode(err)
	if closeCode == websocket.CloseInternalServerErr {
		a.Logger.Error("WebSocket failed", "error", err)
	}
	// A write error means that the client has disconnected.
	_ = connection.WriteControl(
		websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout),
	)
	return nil, nil
}

// WaitForSockets blocks until every WebSocket is closed. http.Server.Shutdown does not wait for them.
func (a *API) WaitForSockets() {
	a.sockets.Wait()
}

// announceRevisions is the connection's only writer. It returns the reason to close the socket.
func (a *API) announceRevisions(ctx context.Context, connection *websocket.Conn, matterID uuid.UUID) error {
	token, err := readToken(connection)
	if err != nil {
		return err
	}
	session, _, err := a.authorizeSocket(ctx, token, matterID)
	if err != nil {
		return err
	}
	subscription := a.Hub.Subscribe(matterID, session.ID)
	defer a.Hub.Unsubscribe(subscription)
	// An event may have been published before the subscription, so the state is read again.
	_, revision, err := a.authorizeSocket(ctx, token, matterID)

	disconnected := watchForDisconnect(connection)
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	announcedRevision := int64(-1)
	for err == nil {
		if revision > announcedRevision {
			if err := writeAnnouncement(connection, revision); err != nil {
				return err
			}
			announcedRevision = revision
		}
		select {
		case revision = <-subscription.Revisions:
		case <-subscription.Invalidations:
			_, revision, err = a.authorizeSocket(ctx, token, matterID)
		case <-pingTicker.C:
			err = wrapConnectionError(connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)))
		case <-disconnected:
			err = errDisconnected
		case <-a.Hub.Done():
			err = errShutdown
		}
	}
	return err
}

// authorizeSocket returns the token's session and the matter's sync revision.
func (a *API) authorizeSocket(ctx context.Context, token string, matterID uuid.UUID) (auth.Session, int64, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	session, err := a.Auth.Authenticate(ctx, token)
	if err != nil {
		return auth.Session{}, 0, err
	}
	current, err := a.Matters.GetForMember(ctx, matterID, session.User.Email)
	return session, current.SyncRevision, err
}

// readToken reads the first message. A timeout is not an authentication failure, because
// a tablet discards its token on close code 4401.
func readToken(connection *websocket.Conn) (string, error) {
	if err := connection.SetReadDeadline(time.Now().Add(socketAuthenticationTimeout)); err != nil {
		return "", wrapConnectionError(err)
	}
	_, message, err := connection.ReadMessage()
	if err != nil {
		return "", wrapConnectionError(err)
	}
	var authentication openapi.SocketAuthentication
	if err := json.Unmarshal(message, &authentication); err != nil {
		return "", auth.ErrUnauthorized
	}
	return authentication.Token, nil
}

func writeAnnouncement(connection *websocket.Conn, revision int64) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return wrapConnectionError(err)
	}
	return wrapConnectionError(connection.WriteJSON(openapi.RevisionAnnouncement{Revision: revision}))
}

// watchForDisconnect processes control frames. The channel is closed when the client closes the
// connection or stops answering pings.
func watchForDisconnect(connection *websocket.Conn) <-chan struct{} {
	disconnected := make(chan struct{})
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	go func() {
		defer close(disconnected)
		err := extendDeadline("")
		for err == nil {
			_, _, err = connection.NextReader()
		}
	}()
	return disconnected
}

func wrapConnectionError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", errDisconnected, err)
}

func getCloseCode(err error) int {
	switch {
	case errors.Is(err, auth.ErrUnauthorized):
		return closeCodeUnauthorized
	case errors.Is(err, matter.ErrNotFound):
		return closeCodeMatterNotFound
	case errors.Is(err, errShutdown), errors.Is(err, errDisconnected):
		return websocket.CloseGoingAway
	default:
		return websocket.CloseInternalServerErr
	}
}

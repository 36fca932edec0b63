// Package client calls the API as a tablet does, for tests and benchmarks.
package client

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"adduce/server/dev/fake"
	"adduce/server/internal/openapi"
)

// Error is an error reply.
type Error struct {
	Status int
	Header http.Header
	Body   openapi.Error
}

func (e *Error) Error() string {
	return fmt.Sprintf("status %d, code %s: %s", e.Status, e.Body.Code, e.Body.Message)
}

// Client is one tablet's connection to one server instance.
type Client struct {
	HTTP    *http.Client
	BaseURL string
	Session openapi.Session
}

// SendRequest sends body, unless it is nil, as JSON. The caller closes the response's body.
func (c *Client) SendRequest(method, path string, header http.Header, body any) (*http.Response, error) {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequest(method, c.BaseURL+path, &content)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Session.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Session.Token)
	}
	maps.Copy(request.Header, header)
	return c.HTTP.Do(request)
}

// CallOperation decodes a successful reply into result, unless it is nil. It returns an *Error for
// an error reply.
func (c *Client) CallOperation(method, path string, body, result any) error {
	response, err := c.SendRequest(method, path, nil, body)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusBadRequest {
		replyError := &Error{Status: response.StatusCode, Header: response.Header}
		if err := json.Unmarshal(content, &replyError.Body); err != nil {
			return fmt.Errorf("decode reply with status %d: %w", response.StatusCode, err)
		}
		return replyError
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(content, result)
}

// RequestCode calls POST /auth/code.
func (c *Client) RequestCode(email string) error {
	return c.CallOperation(http.MethodPost, "/auth/code", openapi.CodeRequest{Email: email}, nil)
}

// VerifyCode calls POST /auth/verify.
func (c *Client) VerifyCode(email, code string) (session openapi.Session, err error) {
	err = c.CallOperation(http.MethodPost, "/auth/verify", openapi.VerifyRequest{Email: email, Code: code}, &session)
	return session, err
}

// SignIn requests a code, reads it from mailbox, and stores the session.
func (c *Client) SignIn(email string, mailbox *fake.Mailbox) (err error) {
	if err := c.RequestCode(email); err != nil {
		return err
	}
	c.Session, err = c.VerifyCode(email, mailbox.GetLatestCode(email))
	return err
}

// SyncMatter calls POST /matters/{id}/sync.
func (c *Client) SyncMatter(
	matterID uuid.UUID, sinceRevision int64, changes ...openapi.RecordChange,
) (response openapi.SyncResponse, err error) {
	request := openapi.SyncRequest{SinceRevision: sinceRevision, Records: append([]openapi.RecordChange{}, changes...)}
	err = c.CallOperation(http.MethodPost, GetMatterPath(matterID, "sync"), request, &response)
	return response, err
}

// OpenSocket connects to a matter's WebSocket and sends the token.
func (c *Client) OpenSocket(matterID uuid.UUID) (*websocket.Conn, error) {
	socketURL := strings.Replace(c.BaseURL, "http", "ws", 1) + GetMatterPath(matterID, "events")
	socket, _, err := websocket.DefaultDialer.Dial(socketURL, nil)
	if err != nil {
		return nil, err
	}
	return socket, socket.WriteJSON(openapi.SocketAuthentication{Token: c.Session.Token})
}

// GetMatterPath returns the path of one of a matter's resources.
func GetMatterPath(matterID uuid.UUID, resource string) string {
	return fmt.Sprintf("/matters/%s/%s", matterID, resource)
}

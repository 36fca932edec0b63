package integration

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptrace"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/internal/openapi"
)

// newSyncRequest returns a request by Alice whose body has no Content-Length.
func (f *syncFixture) newSyncRequest(body io.Reader) *http.Request {
	request, err := http.NewRequest(http.MethodPost, f.url+client.GetMatterPath(f.matterID, "sync"), io.NopCloser(body))
	require.NoError(f.t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+f.alice.Session.Token)
	return request
}

func TestReadinessFollowsDatabaseAndHealthDoesNot(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.newClient().CallOperation(http.MethodGet, "/ready", nil, nil))

	require.NoError(t, f.dropDatabase())

	err := f.newClient().CallOperation(http.MethodGet, "/ready", nil, nil)
	requireErrorReply(t, err, http.StatusServiceUnavailable, openapi.ErrorCodeDatabaseUnavailable)
	assert.NoError(t, f.newClient().CallOperation(http.MethodGet, "/health", nil, nil))
}

func TestDatabaseFailureIsNotReportedAsInvalidToken(t *testing.T) {
	f := newSyncFixture(t)

	require.NoError(t, f.dropDatabase())

	_, err := f.alice.SyncMatter(f.matterID, 0)
	reply := requireErrorReply(t, err, http.StatusInternalServerError, openapi.ErrorCodeInternalError)
	assert.Equal(t, "internal error", reply.Body.Message)
	requireCloseCode(t, f.openSocket(f.alice, f.matterID), 1011)
}

func TestMalformedRequestsGetInvalidRequest(t *testing.T) {
	f := newSyncFixture(t)
	syncPath := client.GetMatterPath(f.matterID, "sync")
	requests := []struct {
		path string
		body any
	}{
		{"/auth/code", nil},
		{"/auth/code", map[string]any{"email": 1}},
		{"/auth/verify", openapi.VerifyRequest{Email: aliceEmail, Code: "12345"}},
		{"/matters/not-a-uuid/sync", openapi.SyncRequest{Records: []openapi.RecordChange{}}},
		{syncPath, openapi.SyncRequest{SinceRevision: -1, Records: []openapi.RecordChange{}}},
		{syncPath, json.RawMessage(`{"sinceRevision": 1e30, "records": []}`)},
		{syncPath, openapi.SyncRequest{Records: newChanges("a", 201, "text")}},
	}

	for _, request := range requests {
		err := f.alice.CallOperation(http.MethodPost, request.path, request.body, nil)
		requireErrorReply(t, err, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	}
}

func TestUnknownPathGetsErrorShape(t *testing.T) {
	f := newFixture(t)

	err := f.newClient().CallOperation(http.MethodGet, "/unknown", nil, nil)

	requireErrorReply(t, err, http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestBodyOverLimitIsRejectedWithoutContentLength(t *testing.T) {
	f := newSyncFixture(t)

	response, err := f.httpClient.Do(f.newSyncRequest(strings.NewReader(strings.Repeat(" ", 4<<20+1))))

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestLogsContainNoContentCodeOrToken(t *testing.T) {
	const marker = "privileged-marker"
	f := newSyncFixture(t)
	f.pushChanges(f.alice, newChange("a", 1, marker))
	readRevision(t, f.openSocket(f.alice, f.matterID))
	invalidBody := map[string]any{"sinceRevision": marker, "records": marker}
	require.Error(t, f.alice.CallOperation(http.MethodPost, client.GetMatterPath(f.matterID, "sync")+"?"+marker, invalidBody, nil))
	// PostgreSQL's error for a violated constraint quotes the row in its detail field.
	require.NoError(t, f.db.ORM.Exec("ALTER TABLE sync_records ADD CONSTRAINT reject_all CHECK (false) NOT VALID").Error)
	_, err := f.alice.SyncMatter(f.matterID, 0, newChange(marker, 1, marker))
	require.Error(t, err)

	f.stop()

	logs := strings.ReplaceAll(f.logs.String(), f.alice.Session.User.ID.String(), "")
	assert.Contains(t, logs, "reject_all")
	assert.NotContains(t, logs, marker)
	assert.NotContains(t, logs, f.alice.Session.Token)
	assert.NotContains(t, logs, aliceEmail)
	// A point precedes the fractional seconds of a timestamp, which may equal the code.
	assert.NotRegexp(t, `[^.\d]`+f.services.Mailbox.GetLatestCode(aliceEmail)+`\b`, logs)
}

func TestShutdownCompletesRequestInProgress(t *testing.T) {
	f := newSyncFixture(t)
	bodyReader, bodyWriter := io.Pipe()
	request := f.newSyncRequest(bodyReader)
	request.Header.Set("Expect", "100-continue")
	// The server sends 100 Continue when the handler starts to read the body.
	shutDownThenSendBody := func() {
		go f.stop()
		assert.Eventually(t, func() bool {
			return f.newClient().CallOperation(http.MethodGet, "/health", nil, nil) != nil
		}, waitTimeout, pollInterval)
		assert.NoError(t, json.NewEncoder(bodyWriter).Encode(openapi.SyncRequest{Records: newChanges("a", 1, "text")}))
		bodyWriter.Close()
	}
	trace := &httptrace.ClientTrace{Got100Continue: func() { go shutDownThenSendBody() }}

	response, err := f.httpClient.Do(request.WithContext(httptrace.WithClientTrace(t.Context(), trace)))

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.Equal(t, 1, f.countRows("sync_records"))
}

package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/internal/openapi"
)

func (f *fixture) openSocket(tablet *client.Client, matterID uuid.UUID) *websocket.Conn {
	socket, err := tablet.OpenSocket(matterID)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { socket.Close() })
	require.NoError(f.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket
}

// openRemoteSocket subscribes on a second instance, and consumes the first announcement.
func (f *syncFixture) openRemoteSocket(tablet *client.Client) *websocket.Conn {
	remoteTablet := *tablet
	remoteTablet.BaseURL = f.startInstance().url
	socket := f.openSocket(&remoteTablet, f.matterID)
	readRevision(f.t, socket)
	return socket
}

func readRevision(t *testing.T, socket *websocket.Conn) int64 {
	t.Helper()
	var announcement openapi.RevisionAnnouncement
	require.NoError(t, socket.ReadJSON(&announcement))
	return announcement.Revision
}

func requireCloseCode(t *testing.T, socket *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	require.Equal(t, expectedCode, closeError.Code)
}

func TestSocketAnnouncesCurrentRevisionOnConnect(t *testing.T) {
	f := newSyncFixture(t)
	f.pushChanges(f.alice, newChanges("a", 3, "text")...)

	assert.EqualValues(t, 3, readRevision(t, f.openSocket(f.bob, f.matterID)))
}

func TestSocketAnnouncesChangeFromAnotherInstance(t *testing.T) {
	f := newSyncFixture(t)
	socket := f.openRemoteSocket(f.bob)

	response := f.pushChanges(f.alice, newChange("a", 1, "text"))

	assert.Equal(t, response.Revision, readRevision(t, socket))
}

func TestSocketDoesNotAnnounceOtherMatters(t *testing.T) {
	f := newSyncFixture(t)
	socket := f.openRemoteSocket(f.bob)

	_, err := f.alice.SyncMatter(f.createMatter(aliceEmail), 0, newChanges("a", 5, "text")...)
	require.NoError(t, err)
	f.pushChanges(f.alice, newChange("a", 1, "text"))

	assert.EqualValues(t, 1, readRevision(t, socket))
}

func TestSocketAnnouncesChangeMadeWhileListenerWasDisconnected(t *testing.T) {
	f := newSyncFixture(t)
	socket := f.openSocket(f.bob, f.matterID)
	readRevision(t, socket)
	listeners := "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"
	require.Eventually(t, func() bool { return f.countRows(listeners) == 1 }, waitTimeout, pollInterval)

	require.NoError(t, f.db.ORM.Exec("SELECT pg_terminate_backend(pid, 5000) FROM "+listeners).Error)
	f.pushChanges(f.alice, newChange("a", 1, "text"))

	assert.EqualValues(t, 1, readRevision(t, socket))
}

func TestSocketTreatsNonMemberAsMissingMatter(t *testing.T) {
	f := newSyncFixture(t)
	carol := f.signIn(carolEmail)

	requireCloseCode(t, f.openSocket(carol, f.matterID), 4404)
	requireCloseCode(t, f.openSocket(carol, uuid.New()), 4404)
}

func TestRemovingMemberClosesOnlyTheirSocket(t *testing.T) {
	f := newSyncFixture(t)
	aliceSocket, bobSocket := f.openSocket(f.alice, f.matterID), f.openRemoteSocket(f.bob)
	readRevision(t, aliceSocket)

	require.NoError(t, f.app.Matters.RemoveMembers(t.Context(), f.matterID, []string{bobEmail}))

	requireCloseCode(t, bobSocket, 4404)
	f.pushChanges(f.alice, newChange("a", 1, "text"))
	assert.EqualValues(t, 1, readRevision(t, aliceSocket))
}

func TestSignOutClosesSocket(t *testing.T) {
	f := newSyncFixture(t)
	socket := f.openRemoteSocket(f.bob)

	signOut(t, f.bob)

	requireCloseCode(t, socket, 4401)
}

func TestShutdownClosesSocketAsGoingAway(t *testing.T) {
	f := newSyncFixture(t)
	socket := f.openSocket(f.bob, f.matterID)
	readRevision(t, socket)

	f.stop()

	requireCloseCode(t, socket, websocket.CloseGoingAway)
}

func TestSocketPathRejectsPlainRequest(t *testing.T) {
	f := newFixture(t)

	err := f.newClient().CallOperation(http.MethodGet, client.GetMatterPath(uuid.New(), "events"), nil, nil)

	requireErrorReply(t, err, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

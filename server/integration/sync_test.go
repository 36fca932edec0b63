package integration

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/internal/openapi"
)

const maxPayloadBytes = 256 << 10

// syncFixture is a matter with two signed-in members.
type syncFixture struct {
	*fixture
	matterID   uuid.UUID
	alice, bob *client.Client
}

func newSyncFixture(t *testing.T) *syncFixture {
	f := newFixture(t)
	return &syncFixture{f, f.createMatter(aliceEmail, bobEmail), f.signIn(aliceEmail), f.signIn(bobEmail)}
}

func (f *syncFixture) pushChanges(tablet *client.Client, changes ...openapi.RecordChange) openapi.SyncResponse {
	response, err := tablet.SyncMatter(f.matterID, 0, changes...)
	require.NoError(f.t, err)
	return response
}

func (f *syncFixture) pullPage(sinceRevision int64) openapi.SyncResponse {
	response, err := f.bob.SyncMatter(f.matterID, sinceRevision)
	require.NoError(f.t, err)
	return response
}

func (f *syncFixture) getOnlyRecord() openapi.SyncRecord {
	records := f.pullPage(0).Records
	require.Len(f.t, records, 1)
	return records[0]
}

func newChange(id string, updatedAt int64, payload string) openapi.RecordChange {
	return openapi.RecordChange{ID: id, Kind: "note", UpdatedAt: updatedAt, Payload: &payload}
}

func newDeletion(id string, updatedAt int64) openapi.RecordChange {
	return openapi.RecordChange{ID: id, Kind: "note", UpdatedAt: updatedAt, Deleted: true}
}

func newChanges(idPrefix string, count int, payload string) []openapi.RecordChange {
	changes := make([]openapi.RecordChange, count)
	for index := range changes {
		changes[index] = newChange(fmt.Sprint(idPrefix, index), 1, payload)
	}
	return changes
}

func newRefusal(id string, code openapi.SyncResultCode) openapi.SyncResult {
	return openapi.SyncResult{ID: id, Status: openapi.SyncResultStatusRefused, Code: &code}
}

func TestColleagueReceivesRecordWithAuthor(t *testing.T) {
	f := newSyncFixture(t)
	payload := "'); DROP TABLE users; -- \x00 <é> 😀 ?"

	f.pushChanges(f.alice, newChange("a", 10, payload))

	assert.Equal(t, openapi.SyncRecord{
		ID: "a", Kind: "note", AuthorID: f.alice.Session.User.ID, AuthorEmail: aliceEmail, UpdatedAt: 10, Payload: &payload,
	}, f.getOnlyRecord())
}

func TestRecordsStayInTheirMatter(t *testing.T) {
	f := newSyncFixture(t)
	f.pushChanges(f.alice, newChange("a", 10, "first matter"))

	response, err := f.bob.SyncMatter(f.createMatter(bobEmail), 0, newChange("a", 20, "second matter"))

	require.NoError(t, err)
	require.Len(t, response.Records, 1)
	assert.Equal(t, "second matter", *response.Records[0].Payload)
	assert.Equal(t, "first matter", *f.getOnlyRecord().Payload)
}

func TestRepeatedRequestChangesNothing(t *testing.T) {
	f := newSyncFixture(t)
	changes := []openapi.RecordChange{newChange("a", 10, "text"), newDeletion("b", 10)}
	firstResponse := f.pushChanges(f.alice, changes...)

	assert.Equal(t, firstResponse, f.pushChanges(f.alice, changes...))
}

func TestOlderVersionIsSupersededByStoredRecord(t *testing.T) {
	f := newSyncFixture(t)
	f.pushChanges(f.alice, newChange("a", 20, "newer"))

	results := f.pushChanges(f.alice, newChange("a", 10, "older")).Results

	stored := f.getOnlyRecord()
	assert.Equal(t, "newer", *stored.Payload)
	assert.Equal(t, []openapi.SyncResult{{ID: "a", Status: openapi.SyncResultStatusSuperseded, Record: &stored}}, results)
}

func TestLastVersionInOneRequestWins(t *testing.T) {
	f := newSyncFixture(t)

	f.pushChanges(f.alice, newChange("a", 10, "first"), newChange("a", 11, "second"))

	assert.Equal(t, "second", *f.getOnlyRecord().Payload)
}

func TestDeletedRecordNeverComesBack(t *testing.T) {
	f := newSyncFixture(t)
	f.pushChanges(f.alice, newDeletion("a", 10))

	f.pushChanges(f.alice, newChange("a", 20, "later edit"))

	assert.True(t, f.getOnlyRecord().Deleted)
}

func TestTombstoneLosesItsPayload(t *testing.T) {
	f := newSyncFixture(t)
	change := newChange("a", 10, "privileged")
	f.pushChanges(f.alice, change)

	change.Deleted = true
	f.pushChanges(f.alice, change)

	assert.Nil(t, f.getOnlyRecord().Payload)
	assert.Zero(t, f.countRows("sync_records WHERE length(payload) > 0"))
}

func TestOnlyAuthorChangesRecord(t *testing.T) {
	f := newSyncFixture(t)
	expectedRecords := f.pushChanges(f.alice, newChange("a", 10, "text")).Records

	response := f.pushChanges(f.bob, newChange("a", 20, "edited"), newDeletion("a", 30))

	refusal := newRefusal("a", openapi.SyncResultCodeNotAuthor)
	assert.Equal(t, []openapi.SyncResult{refusal, refusal}, response.Results)
	assert.Equal(t, expectedRecords, response.Records)
}

func TestKindCannotChange(t *testing.T) {
	f := newSyncFixture(t)
	change := newChange("a", 10, "text")
	f.pushChanges(f.alice, change)

	change.Kind, change.UpdatedAt = "markup", 20

	assert.Equal(t, newRefusal("a", openapi.SyncResultCodeInvalidRecord), f.pushChanges(f.alice, change).Results[0])
}

func TestRefusedRecordsDoNotBlockTheRest(t *testing.T) {
	f := newSyncFixture(t)

	response := f.pushChanges(f.alice,
		newChange("large", 1, strings.Repeat("x", maxPayloadBytes+1)),
		newChange("bad\x00id", 1, "text"),
		newChange("negative", -1, "text"),
		openapi.RecordChange{ID: "no-payload", Kind: "note"},
		openapi.RecordChange{ID: "bad-kind", Kind: "stop", Deleted: true},
		newChange("valid", 1, strings.Repeat("x", maxPayloadBytes)),
	)

	assert.Equal(t, []openapi.SyncResult{
		newRefusal("large", openapi.SyncResultCodePayloadTooLarge),
		newRefusal("bad\x00id", openapi.SyncResultCodeInvalidRecord),
		newRefusal("negative", openapi.SyncResultCodeInvalidRecord),
		newRefusal("no-payload", openapi.SyncResultCodeInvalidRecord),
		newRefusal("bad-kind", openapi.SyncResultCodeInvalidRecord),
		{ID: "valid", Status: openapi.SyncResultStatusAccepted, UpdatedAt: new(int64(1))},
	}, response.Results)
	assert.Equal(t, "valid", f.getOnlyRecord().ID)
}

func TestRequestWithOnlyRefusedRecordsKeepsRevision(t *testing.T) {
	f := newSyncFixture(t)

	assert.Zero(t, f.pushChanges(f.alice, newChange("", 1, "text")).Revision)
}

func TestFutureTimestampIsClamped(t *testing.T) {
	f := newSyncFixture(t)

	response := f.pushChanges(f.alice, newChange("a", f.getTime().Add(365*day).UnixMilli(), "text"))

	assert.Equal(t, f.getTime().UnixMilli(), *response.Results[0].UpdatedAt)
	assert.Equal(t, f.getTime().UnixMilli(), f.getOnlyRecord().UpdatedAt)
}

func TestSecondClampedEditInSameMillisecondWins(t *testing.T) {
	f := newSyncFixture(t)
	futureMs := f.getTime().Add(time.Hour).UnixMilli()
	f.pushChanges(f.alice, newChange("a", futureMs, "z"))

	f.pushChanges(f.alice, newChange("a", futureMs+1, "a"))

	assert.Equal(t, "a", *f.getOnlyRecord().Payload)
}

func TestRetryOfClampedEditDoesNotOverwriteLaterEdit(t *testing.T) {
	f := newSyncFixture(t)
	clampedChange := newChange("a", f.getTime().Add(time.Hour).UnixMilli(), "fast clock")
	f.pushChanges(f.alice, clampedChange)
	f.advanceClock(time.Minute)
	f.pushChanges(f.alice, newChange("a", f.getTime().UnixMilli(), "later edit"))

	for _, delay := range []time.Duration{time.Minute, day} {
		f.advanceClock(delay)
		f.pushChanges(f.alice, clampedChange)
		assert.Equal(t, "later edit", *f.getOnlyRecord().Payload)
	}
}

func TestPageIsLimitedByRecordCount(t *testing.T) {
	f := newSyncFixture(t)
	for _, idPrefix := range []string{"a", "b", "c"} {
		f.pushChanges(f.alice, newChanges(idPrefix, 200, "text")...)
	}

	firstPage := f.pullPage(0)
	secondPage := f.pullPage(firstPage.Revision)

	require.Len(t, firstPage.Records, 500)
	assert.True(t, firstPage.HasMore)
	require.Len(t, secondPage.Records, 100)
	assert.Equal(t, "c100", secondPage.Records[0].ID)
	assert.False(t, secondPage.HasMore)
	assert.Empty(t, f.pullPage(secondPage.Revision).Records)
}

func TestPageIsLimitedByPayloadBytes(t *testing.T) {
	f := newSyncFixture(t)

	firstPage := f.pushChanges(f.alice, newChanges("a", 10, strings.Repeat("x", maxPayloadBytes))...)

	assert.Equal(t, 9, len(firstPage.Records))
	assert.True(t, firstPage.HasMore)
	assert.Equal(t, 1, len(f.pullPage(firstPage.Revision).Records))
}

func TestCursorAheadOfServerRestartsFromFirstRecord(t *testing.T) {
	f := newSyncFixture(t)
	f.pushChanges(f.alice, newChange("a", 10, "text"))

	assert.Equal(t, f.pullPage(0), f.pullPage(1000))
}

// The restore procedure in docs/server.md moves the revision past every tablet's cursor.
func TestCursorFromBeforeRestoreReceivesNewChanges(t *testing.T) {
	const cursorBeforeRestore = 2
	f := newSyncFixture(t)
	require.NoError(t, f.db.ORM.Exec("UPDATE matters SET sync_revision = (extract(epoch FROM now()) * 1000)::bigint").Error)

	f.pushChanges(f.alice, newChanges("a", 3, "text")...)

	assert.Len(t, f.pullPage(cursorBeforeRestore).Records, 3)
}

func TestNewBundleRevisionKeepsRecordsAndCursor(t *testing.T) {
	f := newSyncFixture(t)
	f.pushChanges(f.alice, newChange("a", 10, "text"))
	expectedPage := f.pullPage(0)

	metadata := newMetadata()
	metadata.ID, metadata.Revision = f.matterID, 2
	f.publishBundle(metadata)

	assert.Equal(t, expectedPage, f.pullPage(0))
}

package integration

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/internal/openapi"
)

const (
	writerCount      = 20
	changesPerWriter = 30
	recordsPerWriter = 15
)

// recordState is the comparable content of a record.
type recordState struct {
	updatedAt int64
	deleted   bool
	payload   string
}

func newRecordState(updatedAt int64, deleted bool, payload *string) recordState {
	if deleted {
		return recordState{updatedAt: updatedAt, deleted: true}
	}
	return recordState{updatedAt: updatedAt, payload: *payload}
}

// replica is a tablet that follows its cursor and never rereads from revision 0.
type replica struct {
	t            *testing.T
	tablet       *client.Client
	matterID     uuid.UUID
	instanceURLs *[2]atomic.Value
	random       *rand.Rand
	revision     int64
	received     map[string]recordState
	acknowledged map[string]recordState
}

// syncWithRetries sends each attempt to a random instance, and discards a fifth of the replies.
func (r *replica) syncWithRetries(changes ...openapi.RecordChange) (response openapi.SyncResponse, isSuccessful bool) {
	if r.t.Failed() {
		return response, false
	}
	var err error
	for deadline := time.Now().Add(waitTimeout); time.Now().Before(deadline); time.Sleep(pollInterval) {
		r.tablet.BaseURL = r.instanceURLs[r.random.IntN(2)].Load().(string)
		response, err = r.tablet.SyncMatter(r.matterID, r.revision, changes...)
		if isReplyLost := r.random.IntN(5) == 0; err != nil || isReplyLost {
			continue
		}
		for _, record := range response.Records {
			r.received[record.ID] = newRecordState(record.UpdatedAt, record.Deleted, record.Payload)
		}
		r.revision = response.Revision
		return response, true
	}
	return response, assert.Fail(r.t, "no sync succeeded within waitTimeout", "last error: %v", err)
}

// writeRandomChange creates, edits or deletes one of the replica's own records.
func (r *replica) writeRandomChange(updatedAt int64) {
	id := fmt.Sprintf("%s:%d", r.tablet.Session.User.ID, r.random.IntN(recordsPerWriter))
	change := newChange(id, updatedAt, fmt.Sprint("text ", updatedAt))
	if r.acknowledged[id].deleted || r.random.IntN(8) == 0 {
		change = newDeletion(id, updatedAt)
	}
	response, isSuccessful := r.syncWithRetries(change)
	if isSuccessful && assert.Equal(r.t, openapi.SyncResultStatusAccepted, response.Results[0].Status) {
		r.acknowledged[id] = newRecordState(*response.Results[0].UpdatedAt, change.Deleted, change.Payload)
	}
}

func TestConcurrentWritersConvergeAcrossInstancesRetriesAndRestart(t *testing.T) {
	f := newFixture(t)
	matterID, secondInstance := f.createMatter(), f.startInstance()
	var instanceURLs [2]atomic.Value
	instanceURLs[0].Store(f.url)
	instanceURLs[1].Store(secondInstance.url)
	replicas := make([]*replica, writerCount)
	for index := range replicas {
		email := fmt.Sprintf("writer%d@example.com", index)
		require.NoError(t, f.app.Matters.AddMembers(t.Context(), matterID, []string{email}))
		replicas[index] = &replica{
			t: t, tablet: f.signIn(email), matterID: matterID, instanceURLs: &instanceURLs,
			random:   rand.New(rand.NewPCG(1, uint64(index))),
			received: map[string]recordState{}, acknowledged: map[string]recordState{},
		}
		// Replies that the restart truncates would fail the fixture's response validation.
		replicas[index].tablet.HTTP = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	}

	// The writers pause before their last change until the restart is complete, so it is never late.
	var writers, firstThird sync.WaitGroup
	restarted := make(chan struct{})
	firstThird.Add(writerCount)
	for index, writer := range replicas {
		skewedTime := f.getTime().Add(time.Duration(index-writerCount/2) * time.Hour)
		writers.Go(func() {
			for changeIndex := range changesPerWriter {
				switch changeIndex {
				case changesPerWriter / 3:
					firstThird.Done()
				case changesPerWriter - 1:
					<-restarted
				}
				f.advanceClock(time.Millisecond)
				writer.writeRandomChange(skewedTime.UnixMilli() + int64(changeIndex))
			}
		})
	}
	firstThird.Wait()
	f.terminateConnections()
	secondInstance.stop()
	instanceURLs[1].Store(f.startInstance().url)
	close(restarted)
	writers.Wait()

	expectedRecords := map[string]recordState{}
	for _, writer := range replicas {
		maps.Copy(expectedRecords, writer.acknowledged)
	}
	require.Greater(t, len(expectedRecords), writerCount*recordsPerWriter/2)
	for _, reader := range replicas {
		lastPage, _ := reader.syncWithRetries()
		require.False(t, lastPage.HasMore)
		require.Equal(t, expectedRecords, reader.received)
	}
}

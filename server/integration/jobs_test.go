package integration

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/internal/config"
)

var frequentJobs = config.Environment{"JOB_INTERVAL": "1s"}

func (f *fixture) waitForRowCount(table string, expectedCount int) {
	require.Eventually(f.t, func() bool { return f.countRows(table) == expectedCount }, waitTimeout, pollInterval,
		"table %s never had %d rows", table, expectedCount)
}

func TestJobDeletesOnlyExpiredCodesAndSessions(t *testing.T) {
	f := newFixture(t, frequentJobs)
	f.signIn(aliceEmail)
	f.requestCode(aliceEmail)
	f.advanceClock(182 * day)
	bob, carolCode := f.signIn(bobEmail), f.requestCode(carolEmail)

	f.waitForRowCount("sign_in_codes", 1)
	f.waitForRowCount("sessions", 1)

	assert.NoError(t, f.verifyCode(carolEmail, carolCode))
	assert.Empty(t, listMatters(t, bob))
}

func TestJobDeletesOnlyExpiredRateLimitWindows(t *testing.T) {
	f := newFixture(t, frequentJobs)
	f.requestCode(aliceEmail)

	f.advanceClock(time.Hour)

	f.waitForRowCount("rate_limit_windows", 1)
	assert.Equal(t, 1, f.countRows("rate_limit_windows WHERE rule = 'address-day'"))
}

func TestSyncCleanUpKeepsTombstones(t *testing.T) {
	f := newFixture(t, frequentJobs)
	matterID, alice := f.createMatter(aliceEmail), f.signIn(aliceEmail)
	_, err := alice.SyncMatter(matterID, 0, newDeletion("a", f.getTime().Add(time.Hour).UnixMilli()))
	require.NoError(t, err)
	require.Equal(t, 1, f.countRows("clamped_timestamps"))

	f.advanceClock(90 * day)

	f.waitForRowCount("clamped_timestamps", 0)
	assert.Equal(t, 1, f.countRows("sync_records WHERE deleted"))
}

func TestJobDeletesOnlyBundlesSupersededForOneDay(t *testing.T) {
	f := newFixture(t, frequentJobs)
	metadata := newMetadata()
	f.publishBundle(metadata, aliceEmail)
	metadata.Revision = 2
	f.publishBundle(metadata)
	f.advanceClock(day - time.Minute)
	metadata.Revision = 3
	expectedContent := f.publishBundle(metadata)

	f.advanceClock(time.Minute)

	f.waitForRowCount("unreferenced_objects", 1)
	assert.Equal(t, 2, f.countObjects())
	_, content := downloadBundle(t, f.signIn(aliceEmail), metadata.ID, nil)
	assert.Equal(t, expectedContent, content)
}

func TestInstanceStartsSignsInAndSyncsWhileRedisIsDown(t *testing.T) {
	f := newFixture(t, frequentJobs)
	f.stop()
	f.services.Redis.Close()
	f.instance = f.startInstance()

	response, err := f.signIn(aliceEmail).SyncMatter(f.createMatter(aliceEmail), 0, newChange("a", 1, "text"))

	require.NoError(t, err)
	assert.Len(t, response.Records, 1)
}

func TestJobsResumeWhenRedisRecovers(t *testing.T) {
	f := newFixture(t, frequentJobs)
	f.services.Redis.SetError("ERR unavailable")
	f.requestCode(aliceEmail)
	f.advanceClock(time.Hour)
	require.Eventually(t, func() bool { return strings.Contains(f.logs.String(), "unavailable") }, waitTimeout, pollInterval)

	f.services.Redis.SetError("")

	f.waitForRowCount("sign_in_codes", 0)
}

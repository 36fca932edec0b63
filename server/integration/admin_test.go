package integration

import (
	"io"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/samplebundle"
	"adduce/server/internal/cli"
	"adduce/server/internal/database"
	"adduce/server/internal/emailaddress"
	"adduce/server/internal/matter"
)

func (f *fixture) runCommand(args ...string) (output string, err error) {
	var stdout strings.Builder
	command := cli.NewCommand(f.environment)
	command.SetArgs(args)
	command.SetOut(&stdout)
	command.SetErr(io.Discard)
	err = command.ExecuteContext(f.t.Context())
	return stdout.String(), err
}

func (f *fixture) mustRunCommand(args ...string) string {
	output, err := f.runCommand(args...)
	require.NoError(f.t, err)
	return output
}

func TestServeRefusesUnmigratedDatabase(t *testing.T) {
	f := newUnmigratedFixture(t)

	_, err := f.runCommand("serve")

	assert.ErrorIs(t, err, database.ErrPendingMigrations)
}

func TestMigrateIsIdempotent(t *testing.T) {
	f := newUnmigratedFixture(t)

	f.mustRunCommand("migrate")

	assert.NoError(t, f.db.CheckSchema(t.Context()))
	assert.Equal(t, "Applied 0 migrations.\n", f.mustRunCommand("migrate"))
}

func TestCreatedLicenceLastsThroughItsLastDay(t *testing.T) {
	f := newFixture(t)
	alice := f.signIn(aliceEmail)

	key := f.mustRunCommand("create-licence", "--firm", "Example LLP", "--seats", "2", "--last-day", "2099-12-31")

	require.NoError(t, redeemKey(alice, key))
	assert.Equal(t, time.Date(2100, 1, 1, 0, 0, 0, 0, time.UTC).UnixMilli()-1, getLicence(t, alice).LicenceExpiresAt)
}

func TestCreateLicenceRejectsInvalidTerms(t *testing.T) {
	f := newFixture(t)
	argsByError := map[string][]string{
		"firm name":  {"--firm", " ", "--seats", "1", "--last-day", "2099-12-31"},
		"seat count": {"--firm", "A", "--seats", "0", "--last-day", "2099-12-31"},
		"future":     {"--firm", "A", "--seats", "1", "--last-day", "2020-12-31"},
		"--last-day": {"--firm", "A", "--seats", "1", "--last-day", "31/12/2099"},
	}

	for expectedError, args := range argsByError {
		_, err := f.runCommand(append([]string{"create-licence"}, args...)...)
		assert.ErrorContains(t, err, expectedError)
	}
}

func TestPublishReplacesEncryptedRevisionAndKeepsMembers(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	f.mustRunCommand("publish", f.writeBundle(samplebundle.WriteEncrypted, metadata))
	f.mustRunCommand("add-members", metadata.ID.String(), aliceEmail)

	metadata.Revision, metadata.Title, metadata.CaseNumber = 2, "Alder v. Cedar", ""
	f.mustRunCommand("publish", f.writeBundle(samplebundle.WriteEncrypted, metadata))

	matters := listMatters(t, f.signIn(aliceEmail))
	require.Len(t, matters, 1)
	listed := matters[0]
	assert.Equal(t, metadata, matter.Metadata{ID: listed.ID, Title: listed.Title, CaseNumber: listed.CaseNumber, Revision: listed.Revision})
}

func TestPublishRefusesPlaintextRevisionOfEncryptedMatterBeforeUpload(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	f.mustRunCommand("publish", f.writeBundle(samplebundle.WriteEncrypted, metadata))

	metadata.Revision = 2
	_, err := f.runCommand("publish", f.writeBundle(samplebundle.WritePlain, metadata))

	assert.ErrorIs(t, err, matter.ErrPlaintextRevision)
	assert.Equal(t, 1, f.countObjects())
}

func TestPublishRefusesSameRevision(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	f.publishBundle(metadata)

	_, err := f.runCommand("publish", f.writeBundle(samplebundle.WritePlain, metadata))

	assert.ErrorIs(t, err, matter.ErrStaleRevision)
}

func TestFailedUploadKeepsCurrentRevision(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	f.publishBundle(metadata, aliceEmail)

	metadata.Revision = 2
	f.environment["S3_BUCKET"] = "missing"
	_, err := f.runCommand("publish", f.writeBundle(samplebundle.WritePlain, metadata))

	assert.ErrorContains(t, err, "NoSuchBucket")
	assert.Equal(t, 1, listMatters(t, f.signIn(aliceEmail))[0].Revision)
}

func TestMemberCommandsNormalizeAddresses(t *testing.T) {
	f := newFixture(t)
	matterID := f.createMatter(aliceEmail).String()

	f.mustRunCommand("add-members", matterID, " Carol@Example.com", bobEmail, aliceEmail)
	f.mustRunCommand("remove-members", matterID, "BOB@example.com")

	assert.Equal(t, aliceEmail+"\n"+carolEmail+"\n", f.mustRunCommand("list-members", matterID))
}

func TestAddMembersAddsNoneIfOneAddressIsInvalid(t *testing.T) {
	f := newFixture(t)

	_, err := f.runCommand("add-members", f.createMatter().String(), aliceEmail, "bob")

	assert.ErrorIs(t, err, emailaddress.ErrInvalid)
	assert.Zero(t, f.countRows("matter_members"))
}

func TestRemoveMembersReportsMistypedAddress(t *testing.T) {
	f := newFixture(t)

	_, err := f.runCommand("remove-members", f.createMatter(aliceEmail).String(), "alcie@example.com")

	assert.ErrorContains(t, err, "alcie@example.com is not a member")
}

func TestListMembersReportsUnknownMatter(t *testing.T) {
	f := newFixture(t)

	_, err := f.runCommand("list-members", uuid.NewString())

	assert.ErrorIs(t, err, matter.ErrNotFound)
}

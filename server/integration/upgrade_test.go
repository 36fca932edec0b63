package integration

import (
	_ "embed"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/dev/fake"
	"adduce/server/internal/openapi"
	"adduce/server/migrations"
)

//go:embed testdata/version1.sql
var version1Rows string

const (
	version1LastMigration = 3
	version1AuthSecret    = "version-1-fixture-secret-0123456789"
	version1LicenceKey    = "7K2MD-QX4TB-NW6RA-3FHZC"
	version1CarolCode     = "230647"
	version1AliceToken    = "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9." +
		"eyJzdWIiOiI2NjEzYTNmZC1jMmM0LTViYzItYTZkZS0zZGMwYjI1MjdkZDYiLCJpYXQiOjE3OTkwNTMyMDAsImp0aSI6IjE3Njg3NGU4LTJkOTctNGY4Ny05MGRjLWZhOTAyODUyYTQ3NSJ9." +
		"N2oF9z0ZFJSlZgE4-G2VSCofj-ejh7-9RJDYsoH401U"
	version1ObjectKey     = "matters/0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01/2-9d4c9d43-022c-4bf7-9d37-2249fbeef948.adduce"
	version1ObjectContent = "revision 2"
)

var (
	version1Time     = time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)
	version1MatterID = uuid.MustParse("0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01")
	version1AliceID  = uuid.MustParse("6613a3fd-c2c4-5bc2-a6de-3dc0b2527dd6")
	version1BobID    = uuid.MustParse("b1c51b78-4720-546f-b8b4-b7d925d6b1b9")
)

// newUpgradedFixture loads version1.sql into the schema of its release, applies every later
// migration and starts an instance one minute after version1Time. alice has her stored session.
func newUpgradedFixture(t *testing.T) (f *fixture, alice *client.Client) {
	f = newUnmigratedFixture(t)
	provider, err := goose.NewProvider(goose.DialectPostgres, f.db.Pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version1LastMigration)
	require.NoError(t, err)
	_, err = f.db.Pool.ExecContext(t.Context(), version1Rows)
	require.NoError(t, err)

	f.mustRunCommand("migrate")

	f.environment["AUTH_SECRET"] = version1AuthSecret
	f.clockMs.Store(version1Time.Add(time.Minute).UnixMilli())
	f.instance = f.startInstance()
	alice = f.newClient()
	alice.Session.Token = version1AliceToken
	return f, alice
}

func TestUpgradeKeepsSessionAndLicence(t *testing.T) {
	f, alice := newUpgradedFixture(t)

	assert.Equal(t, openapi.Licence{
		LicenceType:      openapi.LicenceTypeFirm,
		TrialStartedAt:   version1Time.UnixMilli(),
		LicenceExpiresAt: version1Time.Add(365 * day).UnixMilli(),
		ServerTime:       f.getTime().UnixMilli(),
	}, getLicence(t, alice))
}

func TestUpgradeKeepsUserID(t *testing.T) {
	f, _ := newUpgradedFixture(t)

	assert.Equal(t, version1BobID, f.signIn(bobEmail).Session.User.ID)
}

func TestUpgradeKeepsSignInCode(t *testing.T) {
	f, _ := newUpgradedFixture(t)

	assert.NoError(t, f.verifyCode(carolEmail, version1CarolCode))
}

func TestUpgradeKeepsLicenceKey(t *testing.T) {
	f, _ := newUpgradedFixture(t)

	assert.NoError(t, redeemKey(f.signIn(bobEmail), version1LicenceKey))
}

func TestUpgradeKeepsMatterOfMemberWithoutAccount(t *testing.T) {
	f, _ := newUpgradedFixture(t)

	assert.Equal(t, []openapi.Matter{{
		ID:         version1MatterID,
		Title:      "Alder v. Birch",
		CaseNumber: "ARB/1",
		Revision:   2,
		SizeBytes:  int64(len(version1ObjectContent)),
		Sha256:     hashContent([]byte(version1ObjectContent)),
		Encrypted:  true,
		UpdatedAt:  version1Time.UnixMilli(),
	}}, listMatters(t, f.signIn(carolEmail)))
}

func TestUpgradeKeepsBundle(t *testing.T) {
	f, alice := newUpgradedFixture(t)
	object := strings.NewReader(version1ObjectContent)
	_, err := f.services.Objects.PutObject(fake.BucketName, version1ObjectKey, map[string]string{}, object, object.Size(), nil)
	require.NoError(t, err)

	response, content := downloadBundle(t, alice, version1MatterID, nil)

	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.Equal(t, version1ObjectContent, string(content))
}

func TestUpgradeKeepsRecords(t *testing.T) {
	_, alice := newUpgradedFixture(t)
	timeMs := version1Time.UnixMilli()

	response, err := alice.SyncMatter(version1MatterID, 0)

	require.NoError(t, err)
	assert.Equal(t, []openapi.SyncRecord{
		{ID: "markup-1", Kind: "markup", AuthorID: version1AliceID, AuthorEmail: aliceEmail, UpdatedAt: timeMs - 3000, Payload: new("a marking")},
		{ID: "note-2", Kind: "note", AuthorID: version1AliceID, AuthorEmail: aliceEmail, UpdatedAt: timeMs - 1000, Deleted: true},
		{ID: "note-1", Kind: "note", AuthorID: version1BobID, AuthorEmail: bobEmail, UpdatedAt: timeMs, Payload: new("Ask about the café")},
	}, response.Records)
}

func TestUpgradeKeepsSyncCursorValid(t *testing.T) {
	_, alice := newUpgradedFixture(t)
	const storedRevision = 4

	response, err := alice.SyncMatter(version1MatterID, storedRevision, newChange("note-3", 1, "new"))

	require.NoError(t, err)
	require.Len(t, response.Records, 1)
	assert.Equal(t, "note-3", response.Records[0].ID)
}

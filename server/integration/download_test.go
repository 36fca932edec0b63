package integration

import (
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/dev/samplebundle"
	"adduce/server/internal/openapi"
)

func listMatters(t *testing.T, tablet *client.Client) []openapi.Matter {
	var list openapi.MatterList
	require.NoError(t, tablet.CallOperation(http.MethodGet, "/matters", nil, &list))
	return list.Matters
}

func downloadBundle(t *testing.T, tablet *client.Client, matterID uuid.UUID, header http.Header) (*http.Response, []byte) {
	response, err := tablet.SendRequest(http.MethodGet, client.GetMatterPath(matterID, "bundle"), header, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response, content
}

func hashContent(content []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(content))
}

func formatETag(content []byte) string {
	return `"` + hashContent(content) + `"`
}

func TestListDescribesOnlyOwnMatters(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	content := f.publishFile(f.writeBundle(samplebundle.WriteEncrypted, metadata), aliceEmail)
	f.createMatter(bobEmail)

	assert.Equal(t, []openapi.Matter{{
		ID:         metadata.ID,
		Title:      metadata.Title,
		CaseNumber: metadata.CaseNumber,
		Revision:   1,
		SizeBytes:  int64(len(content)),
		Sha256:     hashContent(content),
		Encrypted:  true,
		UpdatedAt:  f.getTime().UnixMilli(),
	}}, listMatters(t, f.signIn(aliceEmail)))
}

func TestDownloadReturnsWholeBundleWithETag(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	expectedContent := f.publishBundle(metadata, aliceEmail)

	response, content := downloadBundle(t, f.signIn(aliceEmail), metadata.ID, nil)

	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.Equal(t, formatETag(expectedContent), response.Header.Get("ETag"))
	assert.Equal(t, expectedContent, content)
}

func TestMultipartUploadKeepsBytesAndHash(t *testing.T) {
	f := newFixture(t)
	metadata, path := newMetadata(), filepath.Join(t.TempDir(), "large.adduce")
	require.NoError(t, samplebundle.WriteEncrypted(path, metadata, 20<<20))
	expectedETag := formatETag(f.publishFile(path, aliceEmail))

	response, content := downloadBundle(t, f.signIn(aliceEmail), metadata.ID, nil)

	assert.Equal(t, expectedETag, formatETag(content))
	assert.Equal(t, expectedETag, response.Header.Get("ETag"))
}

func TestDownloadResumesWithMatchingIfRange(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	bundle := f.publishBundle(metadata, aliceEmail)

	header := http.Header{"Range": {"bytes=100-299"}, "If-Range": {formatETag(bundle)}}
	response, content := downloadBundle(t, f.signIn(aliceEmail), metadata.ID, header)

	assert.Equal(t, http.StatusPartialContent, response.StatusCode)
	assert.Equal(t, fmt.Sprintf("bytes 100-299/%d", len(bundle)), response.Header.Get("Content-Range"))
	assert.Equal(t, bundle[100:300], content)
}

func TestResumeAfterNewRevisionReturnsWholeNewBundle(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	firstBundle := f.publishBundle(metadata, aliceEmail)
	metadata.Revision = 2
	secondBundle := f.publishBundle(metadata)

	header := http.Header{"Range": {"bytes=100-"}, "If-Range": {formatETag(firstBundle)}}
	response, content := downloadBundle(t, f.signIn(aliceEmail), metadata.ID, header)

	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.Equal(t, secondBundle, content)
}

func TestRangeAtEndIsNotSatisfiable(t *testing.T) {
	f := newFixture(t)
	metadata := newMetadata()
	sizeBytes := len(f.publishBundle(metadata, aliceEmail))

	response, _ := downloadBundle(t, f.signIn(aliceEmail), metadata.ID, http.Header{"Range": {fmt.Sprintf("bytes=%d-", sizeBytes)}})

	assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, response.StatusCode)
	assert.Equal(t, fmt.Sprintf("bytes */%d", sizeBytes), response.Header.Get("Content-Range"))
}

func TestDownloadReportsUnreachableStore(t *testing.T) {
	f := newFixture(t)
	matterID := f.createMatter(aliceEmail)
	f.services.S3.Close()

	err := f.signIn(aliceEmail).CallOperation(http.MethodGet, client.GetMatterPath(matterID, "bundle"), nil, nil)

	requireErrorReply(t, err, http.StatusServiceUnavailable, openapi.ErrorCodeStorageUnavailable)
}

func TestCancelledDownloadIsNotLoggedAsError(t *testing.T) {
	f := newFixture(t)
	metadata, path := newMetadata(), filepath.Join(t.TempDir(), "large.adduce")
	require.NoError(t, samplebundle.WriteEncrypted(path, metadata, 32<<20))
	f.publishFile(path, aliceEmail)
	tablet := f.signIn(aliceEmail)
	// The fixture's transport would read the whole body to validate it.
	tablet.HTTP = &http.Client{}
	response, err := tablet.SendRequest(http.MethodGet, client.GetMatterPath(metadata.ID, "bundle"), nil, nil)
	require.NoError(t, err)

	require.NoError(t, response.Body.Close())

	f.stop()
	assert.Regexp(t, `"level":"INFO".*"route":"/matters/:id/bundle"`, f.logs.String())
}

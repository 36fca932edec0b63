package matter_test

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/internal/matter"
)

const (
	matterJSON    = `{"id": "6f1c2a90-7b55-4c3e-9d41-0a8e5b7c2d13", "title": "Alder v. Birch", "caseNumber": "ARB/1", "revision": 3}`
	manifestJSON  = `{"formatVersion": 1, "matter": ` + matterJSON + `}`
	encryptedFile = "age-encryption.org/v1\n-> scrypt c2FtcGxlc2FtcGxlc2FtcA 18\nciphertext"
)

var expectedMetadata = matter.Metadata{
	ID: uuid.MustParse("6f1c2a90-7b55-4c3e-9d41-0a8e5b7c2d13"), Title: "Alder v. Birch", CaseNumber: "ARB/1", Revision: 3,
}

// createArchive returns a ZIP archive with one uncompressed entry.
func createArchive(t *testing.T, entryName, content string) string {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: entryName, Method: zip.Store})
	require.NoError(t, err)
	_, err = entry.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.String()
}

// inspectContent writes a metadata file unless metadataJSON is "".
func inspectContent(t *testing.T, bundleContent, metadataJSON string) (matter.BundleFile, error) {
	path := filepath.Join(t.TempDir(), "matter.adduce")
	require.NoError(t, os.WriteFile(path, []byte(bundleContent), 0o600))
	if metadataJSON != "" {
		require.NoError(t, os.WriteFile(path+".metadata.json", []byte(metadataJSON), 0o600))
	}
	return matter.InspectBundleFile(path)
}

func TestPlainBundleUsesManifestDespiteMetadataFile(t *testing.T) {
	bundle, err := inspectContent(t, createArchive(t, "manifest.json", manifestJSON), `{"revision": 9}`)

	require.NoError(t, err)
	assert.Equal(t, expectedMetadata, bundle.Metadata)
	assert.False(t, bundle.Encrypted)
}

func TestEncryptedBundleUsesMetadataFile(t *testing.T) {
	bundle, err := inspectContent(t, encryptedFile, matterJSON)

	require.NoError(t, err)
	assert.Equal(t, expectedMetadata, bundle.Metadata)
	assert.True(t, bundle.Encrypted)
}

func TestInvalidBundleErrorNamesCause(t *testing.T) {
	validArchive := createArchive(t, "manifest.json", manifestJSON)
	cases := map[string]struct{ bundleContent, metadataJSON, expectedError string }{
		"empty file":             {"", "", "neither a ZIP archive nor an age file"},
		"truncated archive":      {validArchive[:len(validArchive)-10], "", "neither a ZIP archive nor an age file"},
		"corrupt entry":          {strings.Replace(validArchive, "Alder", "Elder", 1), "", "is corrupt"},
		"no manifest":            {createArchive(t, "other.json", "{}"), "", "manifest.json"},
		"newer format":           {createArchive(t, "manifest.json", `{"formatVersion": 2}`), "", "formatVersion must be 1, got 2"},
		"no metadata file":       {encryptedFile, "", "matter.adduce.metadata.json"},
		"malformed metadata":     {encryptedFile, "{", "decode metadata file"},
		"metadata without id":    {encryptedFile, `{"title": "A", "revision": 1}`, "id is missing"},
		"metadata without title": {encryptedFile, strings.Replace(matterJSON, "Alder v. Birch", " ", 1), "title is missing"},
		"revision 0":             {encryptedFile, strings.Replace(matterJSON, ": 3", ": 0", 1), "revision must be positive"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := inspectContent(t, testCase.bundleContent, testCase.metadataJSON)

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

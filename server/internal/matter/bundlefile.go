package matter

import (
	"archive/zip"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/google/uuid"
)

const (
	supportedFormatVersion = 1
	manifestName           = "manifest.json"
	metadataSuffix         = ".metadata.json"
	// agePassphraseHeader starts every age v1 file that is encrypted with a passphrase.
	agePassphraseHeader = "age-encryption.org/v1\n-> scrypt "
)

// BundleFile is a bundle on disk that InspectBundleFile accepted.
type BundleFile struct {
	Metadata
	Path      string
	Encrypted bool
}

// InspectBundleFile reads the metadata of a plain bundle from its manifest, and that of an
// encrypted bundle from the file <path>.metadata.json.
func InspectBundleFile(path string) (BundleFile, error) {
	isEncrypted, err := hasAgeHeader(path)
	if err != nil {
		return BundleFile{}, err
	}
	readMetadata := readManifestMetadata
	if isEncrypted {
		readMetadata = readMetadataFile
	}
	metadata, err := readMetadata(path)
	if err == nil {
		err = metadata.validate()
	}
	if err != nil {
		return BundleFile{}, fmt.Errorf("%s: %w", path, err)
	}
	return BundleFile{Metadata: metadata, Path: path, Encrypted: isEncrypted}, nil
}

func hasAgeHeader(path string) (bool, error) {
	file, err := os.Open(path)
	if err != nil {
		return false, err
	}
	defer file.Close()
	header, err := io.ReadAll(io.LimitReader(file, int64(len(agePassphraseHeader))))
	return string(header) == agePassphraseHeader, err
}

func readMetadataFile(bundlePath string) (Metadata, error) {
	content, err := os.ReadFile(bundlePath + metadataSuffix)
	if err != nil {
		return Metadata{}, fmt.Errorf("an encrypted bundle needs the companion's metadata file beside it: %w", err)
	}
	var metadata Metadata
	if err := json.Unmarshal(content, &metadata); err != nil {
		return Metadata{}, fmt.Errorf("decode metadata file: %w", err)
	}
	return metadata, nil
}

func readManifestMetadata(bundlePath string) (Metadata, error) {
	archive, err := zip.OpenReader(bundlePath)
	if err != nil {
		return Metadata{}, fmt.Errorf("neither a ZIP archive nor an age file with a passphrase: %w", err)
	}
	defer archive.Close()
	for _, entry := range archive.File {
		if err := verifyChecksum(entry); err != nil {
			return Metadata{}, fmt.Errorf("archive entry %q is corrupt: %w", entry.Name, err)
		}
	}

	manifestFile, err := archive.Open(manifestName)
	if err != nil {
		return Metadata{}, err
	}
	defer manifestFile.Close()
	var manifest struct {
		FormatVersion int      `json:"formatVersion"`
		Matter        Metadata `json:"matter"`
	}
	if err := json.NewDecoder(manifestFile).Decode(&manifest); err != nil {
		return Metadata{}, fmt.Errorf("decode %s: %w", manifestName, err)
	}
	if manifest.FormatVersion != supportedFormatVersion {
		return Metadata{}, fmt.Errorf("formatVersion must be %d, got %d", supportedFormatVersion, manifest.FormatVersion)
	}
	return manifest.Matter, nil
}

// verifyChecksum reads an entry to its end, where archive/zip compares the CRC-32.
func verifyChecksum(entry *zip.File) error {
	reader, err := entry.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	_, err = io.Copy(io.Discard, reader)
	return err
}

func (m Metadata) validate() error {
	switch {
	case m.ID == uuid.Nil:
		return errors.New("matter id is missing")
	case strings.TrimSpace(m.Title) == "":
		return errors.New("matter title is missing")
	case m.Revision < 1:
		return fmt.Errorf("matter revision must be positive, got %d", m.Revision)
	}
	return nil
}

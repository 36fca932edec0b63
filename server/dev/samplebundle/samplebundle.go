// Package samplebundle writes files that the server accepts as bundles, for tests and benchmarks.
// Their content is random, so a tablet cannot import them.
package samplebundle

import (
	"archive/zip"
	"crypto/rand"
	"encoding/json"
	"errors"
	"io"
	"os"
	"strings"

	"adduce/server/internal/matter"
)

// WritePlain writes a ZIP archive with a manifest and one document of contentBytes.
func WritePlain(path string, metadata matter.Metadata, contentBytes int64) error {
	return writeFile(path, func(file io.Writer) error {
		archive := zip.NewWriter(file)
		manifest, err := archive.Create("manifest.json")
		if err != nil {
			return err
		}
		if err := json.NewEncoder(manifest).Encode(map[string]any{"formatVersion": 1, "matter": metadata}); err != nil {
			return err
		}
		document, err := archive.CreateHeader(&zip.FileHeader{Name: "documents/sample.pdf", Method: zip.Store})
		if err != nil {
			return err
		}
		_, err = io.CopyN(document, rand.Reader, contentBytes)
		return errors.Join(err, archive.Close())
	})
}

// WriteEncrypted writes an age header followed by contentBytes, and the metadata file beside it.
func WriteEncrypted(path string, metadata matter.Metadata, contentBytes int64) error {
	header := strings.NewReader("age-encryption.org/v1\n-> scrypt c2FtcGxlc2FtcGxlc2FtcA 18\n")
	return errors.Join(
		writeFile(path, func(file io.Writer) error {
			_, err := io.Copy(file, io.MultiReader(header, io.LimitReader(rand.Reader, contentBytes)))
			return err
		}),
		writeFile(path+".metadata.json", func(file io.Writer) error { return json.NewEncoder(file).Encode(metadata) }),
	)
}

func writeFile(path string, writeContent func(io.Writer) error) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	return errors.Join(writeContent(file), file.Close())
}

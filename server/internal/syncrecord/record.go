// Package syncrecord stores the markings and notes that a matter's team shares. Payloads are opaque.
// The rules are documented at POST /matters/{id}/sync in openapi.yaml.
package syncrecord

import (
	"cmp"
	"regexp"
	"slices"
	"unicode/utf16"

	"github.com/google/uuid"
)

const maxPayloadBytes = 256 << 10

var (
	idPattern = regexp.MustCompile(`^[A-Za-z0-9:_-]{1,128}$`)
	kinds     = []string{"markup", "note"}
)

// Version is the content of a record at one time. A tombstone has an empty payload.
type Version struct {
	ID          string `gorm:"primaryKey"`
	Kind        string
	UpdatedAtMs int64
	Deleted     bool
	Payload     []byte
}

// Record is the stored version of a record.
type Record struct {
	MatterID uuid.UUID `gorm:"primaryKey"`
	Version
	AuthorID    uuid.UUID
	AuthorEmail string `gorm:"->"`
	Revision    int64
}

// TableName implements GORM's schema.Tabler.
func (Record) TableName() string {
	return "sync_records"
}

// Status is the outcome of one submitted version.
type Status string

// The values of Status.
const (
	StatusAccepted   Status = "accepted"
	StatusSuperseded Status = "superseded"
	StatusRefused    Status = "refused"
)

// RefusalCode is the reason for StatusRefused.
type RefusalCode string

// The values of RefusalCode.
const (
	RefusalInvalidRecord   RefusalCode = "invalid_record"
	RefusalPayloadTooLarge RefusalCode = "payload_too_large"
	RefusalNotAuthor       RefusalCode = "not_author"
)

// Result is the outcome of one submitted version. Stored is set unless it was refused.
type Result struct {
	ID          string
	Status      Status
	RefusalCode RefusalCode
	Stored      Record
}

// validateVersion returns the reason to refuse a version, or "".
func validateVersion(version Version) RefusalCode {
	switch {
	case !idPattern.MatchString(version.ID),
		!slices.Contains(kinds, version.Kind),
		version.UpdatedAtMs < 0,
		!version.Deleted && len(version.Payload) == 0:
		return RefusalInvalidRecord
	case !version.Deleted && len(version.Payload) > maxPayloadBytes:
		return RefusalPayloadTooLarge
	}
	return ""
}

// compareVersions returns a positive number if a wins, a negative one if b wins, and 0 if they are
// equal. The order is total, so the winner does not depend on the order of arrival.
func compareVersions(a, b Version) int {
	switch {
	case a.Deleted && !b.Deleted:
		return 1
	case b.Deleted && !a.Deleted:
		return -1
	case a.UpdatedAtMs != b.UpdatedAtMs:
		return cmp.Compare(a.UpdatedAtMs, b.UpdatedAtMs)
	}
	// UTF-16 order is the order of JavaScript's string comparison on the tablet.
	return slices.Compare(encodeUTF16(a.Payload), encodeUTF16(b.Payload))
}

func encodeUTF16(text []byte) []uint16 {
	return utf16.Encode([]rune(string(text)))
}

package syncrecord

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"adduce/server/internal/auth"
	"adduce/server/internal/events"
	"adduce/server/internal/matter"
)

// clampRetention is how long a retry of a clamped version remains idempotent.
const clampRetention = 90 * 24 * time.Hour

// clampedTimestamp records the value that replaced a future timestamp. Without it a retry would be
// clamped to a later time, and would overwrite the edits made since the first attempt.
type clampedTimestamp struct {
	MatterID    uuid.UUID
	RecordID    string
	SubmittedMs int64
	ClampedMs   int64
	ExpiresAt   time.Time
}

type clampKey struct {
	recordID    string
	submittedMs int64
}

// batch merges one request's versions in memory, while the matter's row is locked.
type batch struct {
	matterID uuid.UUID
	author   auth.User
	now      time.Time
	revision int64
	records  map[string]Record
	clamps   map[clampKey]int64

	changedRecords map[string]Record
	newClamps      []clampedTimestamp
}

// loadBatch reads the stored state of the records that versions refer to.
func loadBatch(tx *gorm.DB, lockedMatter matter.Matter, author auth.User, versions []Version, now time.Time) (*batch, error) {
	var ids []string
	var submittedTimes []int64
	for _, version := range versions {
		if validateVersion(version) == "" {
			ids = append(ids, version.ID)
			submittedTimes = append(submittedTimes, version.UpdatedAtMs)
		}
	}
	var records []Record
	if err := tx.Find(&records, "matter_id = ? AND id IN ?", lockedMatter.ID, ids).Error; err != nil {
		return nil, err
	}
	var clamps []clampedTimestamp
	err := tx.Find(&clamps, "matter_id = ? AND record_id IN ? AND submitted_ms IN ?", lockedMatter.ID, ids, submittedTimes).Error
	if err != nil {
		return nil, err
	}

	b := &batch{
		matterID:       lockedMatter.ID,
		author:         author,
		now:            now,
		revision:       lockedMatter.SyncRevision,
		records:        map[string]Record{},
		clamps:         map[clampKey]int64{},
		changedRecords: map[string]Record{},
	}
	for _, record := range records {
		b.records[record.ID] = record
	}
	for _, clamp := range clamps {
		b.clamps[clampKey{clamp.RecordID, clamp.SubmittedMs}] = clamp.ClampedMs
	}
	return b, nil
}

func (b *batch) mergeVersion(version Version) Result {
	if code := b.checkVersion(version); code != "" {
		return Result{ID: version.ID, Status: StatusRefused, RefusalCode: code}
	}
	version.UpdatedAtMs = b.clampTimestamp(version)
	if version.Deleted {
		version.Payload = []byte{}
	}

	stored, exists := b.records[version.ID]
	order := compareVersions(version, stored.Version)
	if !exists || order > 0 {
		b.revision++
		stored = Record{MatterID: b.matterID, Version: version, AuthorID: b.author.ID, Revision: b.revision}
		b.records[version.ID] = stored
		b.changedRecords[version.ID] = stored
	}
	stored.AuthorEmail = b.author.Email
	if exists && order < 0 {
		return Result{ID: version.ID, Status: StatusSuperseded, Stored: stored}
	}
	return Result{ID: version.ID, Status: StatusAccepted, Stored: stored}
}

// checkVersion returns the reason to refuse a version, or "".
func (b *batch) checkVersion(version Version) RefusalCode {
	stored, exists := b.records[version.ID]
	switch {
	case exists && stored.AuthorID != b.author.ID:
		return RefusalNotAuthor
	case exists && stored.Kind != version.Kind:
		return RefusalInvalidRecord
	}
	return validateVersion(version)
}

// clampTimestamp returns the timestamp to store for a version.
func (b *batch) clampTimestamp(version Version) int64 {
	key := clampKey{version.ID, version.UpdatedAtMs}
	if clampedMs, exists := b.clamps[key]; exists {
		return clampedMs
	}
	// The limit exceeds the stored timestamp, so that a second edit in the same millisecond wins.
	limitMs := max(b.now.UnixMilli(), b.records[version.ID].UpdatedAtMs+1)
	if version.UpdatedAtMs <= limitMs {
		return version.UpdatedAtMs
	}
	b.clamps[key] = limitMs
	b.newClamps = append(b.newClamps, clampedTimestamp{
		MatterID:    b.matterID,
		RecordID:    version.ID,
		SubmittedMs: version.UpdatedAtMs,
		ClampedMs:   limitMs,
		ExpiresAt:   b.now.Add(clampRetention),
	})
	return limitMs
}

// saveChanges writes the merged records and announces the matter's new revision.
func (b *batch) saveChanges(tx *gorm.DB) error {
	if len(b.newClamps) > 0 {
		if err := tx.Create(b.newClamps).Error; err != nil {
			return err
		}
	}
	if len(b.changedRecords) == 0 {
		return nil
	}
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "matter_id"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"updated_at_ms", "deleted", "payload", "revision"}),
	}
	if err := tx.Clauses(upsert).Create(slices.Collect(maps.Values(b.changedRecords))).Error; err != nil {
		return err
	}
	if err := tx.Exec("UPDATE matters SET sync_revision = ? WHERE id = ?", b.revision, b.matterID).Error; err != nil {
		return err
	}
	return events.PublishRevision(tx, b.matterID, b.revision)
}

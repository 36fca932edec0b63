package syncrecord

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adduce/server/internal/auth"
	"adduce/server/internal/matter"
)

const (
	maxPageRecordCount = 500
	maxPageBytes       = 2 << 20
)

// Page is a sequence of changes. Revision is the cursor for the next page.
type Page struct {
	Records  []Record
	Revision int64
	HasMore  bool
}

// Service writes and reads sync records.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// MergeVersions stores the versions that win, and returns one result for each. Revisions are
// assigned under the matter's row lock, so they commit in order and a cursor never skips one.
func (s *Service) MergeVersions(
	ctx context.Context, matterID uuid.UUID, author auth.User, versions []Version,
) ([]Result, error) {
	if len(versions) == 0 {
		return nil, nil
	}
	results := make([]Result, len(versions))
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockedMatter, err := matter.LockForMember(tx, matterID, author.Email)
		if err != nil {
			return err
		}
		batch, err := loadBatch(tx, lockedMatter, author, versions, s.now())
		if err != nil {
			return err
		}
		for index, version := range versions {
			results[index] = batch.mergeVersion(version)
		}
		return batch.saveChanges(tx)
	})
	return results, err
}

// pageQuery repeats "revision > 0", the predicate of the index on revisions.
const pageQuery = `
	SELECT page.*, (SELECT email FROM users WHERE id = author_id) AS author_email
	FROM (
		SELECT *, sum(octet_length(payload)) OVER (ORDER BY revision) - octet_length(payload) AS preceding_bytes
		FROM sync_records
		WHERE matter_id = ? AND revision > 0 AND revision > ? AND revision <= ?
		ORDER BY revision
		LIMIT ?
	) AS page
	WHERE preceding_bytes <= ?
	ORDER BY revision`

// GetPage returns the first page of the changes after sinceRevision, up to the matter's SyncRevision.
func (s *Service) GetPage(ctx context.Context, current matter.Matter, sinceRevision int64) (Page, error) {
	page := Page{Revision: current.SyncRevision}
	if sinceRevision == current.SyncRevision {
		return page, nil
	}
	if sinceRevision > current.SyncRevision {
		// The cursor is from before a restore of the database, so it says nothing about this history.
		sinceRevision = 0
	}
	err := s.db.WithContext(ctx).
		Raw(pageQuery, current.ID, sinceRevision, current.SyncRevision, maxPageRecordCount, maxPageBytes).
		Scan(&page.Records).Error
	if err != nil {
		return Page{}, err
	}
	if len(page.Records) > 0 {
		page.Revision = page.Records[len(page.Records)-1].Revision
		page.HasMore = page.Revision < current.SyncRevision
	}
	return page, nil
}

// DeleteExpiredClamps deletes old retry state. Records and tombstones are never deleted.
func (s *Service) DeleteExpiredClamps(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&clampedTimestamp{}, "expires_at <= ?", s.now()).Error
}

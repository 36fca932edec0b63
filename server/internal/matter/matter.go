// Package matter manages matters, their members and their published bundles.
package matter

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ErrNotFound is the result both for a matter that does not exist and for a non-member.
var ErrNotFound = errors.New("matter not found")

// Metadata identifies a bundle. It is the only part of an encrypted bundle that the server sees.
type Metadata struct {
	ID         uuid.UUID `json:"id"`
	Title      string    `json:"title"`
	CaseNumber string    `json:"caseNumber"`
	Revision   int       `json:"revision"`
}

// Matter is a matter with its current bundle.
type Matter struct {
	Metadata
	Encrypted   bool
	ObjectKey   string
	SizeBytes   int64
	SHA256      string `gorm:"column:sha256"`
	PublishedAt time.Time
	// SyncRevision is the number of the latest sync change. Only package syncrecord writes it.
	SyncRevision int64 `gorm:"->"`
}

// Service reads matters and manages their members.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListForMember returns the matters of which email is a member, by title.
func (s *Service) ListForMember(ctx context.Context, email string) ([]Matter, error) {
	var matters []Matter
	err := filterByMember(s.db.WithContext(ctx), email).Order("lower(title), id").Find(&matters).Error
	return matters, err
}

// GetForMember returns a matter, or ErrNotFound unless email is one of its members.
func (s *Service) GetForMember(ctx context.Context, id uuid.UUID, email string) (Matter, error) {
	return findMatter(filterByMember(s.db.WithContext(ctx), email), id)
}

// LockForMember is GetForMember with a row lock that lasts until tx ends.
func LockForMember(tx *gorm.DB, id uuid.UUID, email string) (Matter, error) {
	return lockMatter(filterByMember(tx, email), id)
}

func filterByMember(db *gorm.DB, email string) *gorm.DB {
	return db.Where("EXISTS (SELECT FROM matter_members WHERE matter_id = matters.id AND email = ?)", email)
}

func lockMatter(tx *gorm.DB, id uuid.UUID) (Matter, error) {
	return findMatter(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id)
}

func findMatter(db *gorm.DB, id uuid.UUID) (Matter, error) {
	var matter Matter
	err := db.Take(&matter, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Matter{}, ErrNotFound
	}
	return matter, err
}

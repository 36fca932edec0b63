// Package licence derives a user's licence from their trial and their seats of firm licences.
package licence

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"adduce/server/internal/auth"
)

const trialDuration = 14 * 24 * time.Hour

// Errors of RedeemKey.
var (
	ErrInvalidKey = errors.New("key matches no firm licence")
	ErrKeyExpired = errors.New("the firm licence has expired")
	ErrNoSeats    = errors.New("every seat of the firm licence is taken")
)

// Type is the entitlement in force.
type Type string

// The values of Type.
const (
	TypeTrial Type = "trial"
	TypeFirm  Type = "firm"
	TypeNone  Type = "none"
)

// Licence is a user's entitlement. ExpiresAt is when their last entitlement ends or ended.
type Licence struct {
	Type      Type
	ExpiresAt time.Time
}

// Terms describes a firm licence.
type Terms struct {
	FirmName  string
	SeatCount int
	ExpiresAt time.Time
}

type firmLicence struct {
	ID      uuid.UUID
	KeyHash []byte
	Terms
}

type licenceSeat struct {
	UserID    uuid.UUID
	LicenceID uuid.UUID
}

// Service reads licences, and creates and redeems firm licences.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetLicence returns the user's current licence.
func (s *Service) GetLicence(ctx context.Context, user auth.User) (Licence, error) {
	var firmExpiry sql.NullTime
	err := s.db.WithContext(ctx).Model(&firmLicence{}).Select("max(expires_at)").
		Joins("JOIN licence_seats ON licence_id = id").Where("user_id = ?", user.ID).Scan(&firmExpiry).Error
	if err != nil {
		return Licence{}, err
	}

	now := s.now()
	licence := Licence{Type: TypeNone, ExpiresAt: user.TrialStartedAt.Add(trialDuration)}
	if now.Before(licence.ExpiresAt) {
		licence.Type = TypeTrial
	}
	if now.Before(firmExpiry.Time) {
		licence.Type = TypeFirm
	}
	if firmExpiry.Time.After(licence.ExpiresAt) {
		licence.ExpiresAt = firmExpiry.Time
	}
	return licence, nil
}

// CreateFirmLicence stores a licence under the hash of key.
func (s *Service) CreateFirmLicence(ctx context.Context, key string, terms Terms) error {
	switch {
	case strings.TrimSpace(terms.FirmName) == "":
		return errors.New("firm name must not be empty")
	case terms.SeatCount < 1:
		return fmt.Errorf("seat count must be positive, got %d", terms.SeatCount)
	case !terms.ExpiresAt.After(s.now()):
		return fmt.Errorf("expiry must be in the future, got %s", terms.ExpiresAt.Format(time.RFC3339))
	}
	return s.db.WithContext(ctx).Create(&firmLicence{ID: uuid.New(), KeyHash: hashKey(key), Terms: terms}).Error
}

// RedeemKey gives the user a seat of the licence with that key, unless they hold one.
func (s *Service) RedeemKey(ctx context.Context, userID uuid.UUID, key string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The row lock serialises the seat count.
		var licence firmLicence
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&licence, "key_hash = ?", hashKey(key)).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrInvalidKey
		}
		if err != nil {
			return err
		}
		if !licence.ExpiresAt.After(s.now()) {
			return ErrKeyExpired
		}

		var otherSeatCount int64
		err = tx.Model(&licenceSeat{}).Where("licence_id = ? AND user_id <> ?", licence.ID, userID).
			Count(&otherSeatCount).Error
		if err != nil {
			return err
		}
		if otherSeatCount >= int64(licence.SeatCount) {
			return ErrNoSeats
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).
			Create(&licenceSeat{UserID: userID, LicenceID: licence.ID}).Error
	})
}

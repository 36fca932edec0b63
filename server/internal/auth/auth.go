// Package auth signs users in with one-time codes and manages their sessions.
package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"adduce/server/internal/config"
	"adduce/server/internal/mail"
	"adduce/server/internal/ratelimit"
)

// User is an account. It is created by the first verified code of its address.
type User struct {
	ID             uuid.UUID
	Email          string
	TrialStartedAt time.Time
}

// Service issues codes and sessions.
type Service struct {
	db           *gorm.DB
	mailer       *mail.Sender
	limiter      *ratelimit.Limiter
	addressRules []ratelimit.Rule
	secret       []byte
	now          func() time.Time
}

// NewService returns a Service.
func NewService(
	db *gorm.DB, mailer *mail.Sender, limiter *ratelimit.Limiter, settings config.Auth, now func() time.Time,
) *Service {
	return &Service{
		db:      db,
		mailer:  mailer,
		limiter: limiter,
		addressRules: []ratelimit.Rule{
			{Name: "address-hour", MaxCount: settings.CodesPerAddressPerHour, Window: time.Hour},
			{Name: "address-day", MaxCount: settings.CodesPerAddressPerDay, Window: 24 * time.Hour},
		},
		secret: []byte(settings.Secret),
		now:    now,
	}
}

// DeleteExpiredCredentials deletes expired codes and sessions. Both are rejected before this runs.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Delete(&signInCode{}, "expires_at <= ?", s.now()).Error; err != nil {
		return err
	}
	return db.Delete(&Session{}, "expires_at <= ?", s.now()).Error
}

// findOrCreateUser derives the ID from email. A tablet stores its matters under the user's ID, so
// an account that is created again after a restore of the database must get the same one.
func (s *Service) findOrCreateUser(tx *gorm.DB, email string) (User, error) {
	newUser := User{ID: uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+email)), Email: email, TrialStartedAt: s.now()}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return User{}, err
	}
	var user User
	err := tx.Take(&user, "email = ?", email).Error
	return user, err
}

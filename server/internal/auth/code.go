package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"adduce/server/internal/emailaddress"
)

const (
	codeLifetime      = 10 * time.Minute
	maxFailedAttempts = 5
)

// Errors of VerifyCode.
var (
	ErrInvalidCode     = errors.New("code is incorrect, used or expired")
	ErrTooManyAttempts = errors.New("code has too many failed attempts, request a new one")
)

type signInCode struct {
	Email              string `gorm:"primaryKey"`
	CodeHash           []byte
	FailedAttemptCount int
	ExpiresAt          time.Time
}

// SendCode mails a new code to an address. It does not read the users table, so neither its result
// nor its duration depends on whether the address has an account.
func (s *Service) SendCode(ctx context.Context, rawEmail string) error {
	email, err := emailaddress.Normalize(rawEmail)
	if err != nil {
		return err
	}
	for _, rule := range s.addressRules {
		if err := s.limiter.CountRequest(ctx, rule, email); err != nil {
			return err
		}
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	// The code is stored after it is mailed, so that a failed delivery leaves the previous one valid.
	if err := s.mailer.SendCode(ctx, email, code, codeLifetime); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&signInCode{
		Email:     email,
		CodeHash:  s.hashCode(email, code),
		ExpiresAt: s.now().Add(codeLifetime),
	}).Error
}

// VerifyCode consumes a code, and returns its user and a new session token.
func (s *Service) VerifyCode(ctx context.Context, rawEmail, code string) (user User, token string, err error) {
	email, err := emailaddress.Normalize(rawEmail)
	if err != nil {
		return User{}, "", err
	}
	isMatch := false
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// A mismatch returns nil, so that the incremented attempt count is committed.
		if isMatch, err = s.consumeCode(tx, email, code); err != nil || !isMatch {
			return err
		}
		if user, err = s.findOrCreateUser(tx, email); err != nil {
			return err
		}
		token, err = s.createSession(tx, user)
		return err
	})
	if err != nil {
		return User{}, "", err
	}
	if !isMatch {
		return User{}, "", ErrInvalidCode
	}
	return user, token, nil
}

// consumeCode deletes the address's code if it matches, and otherwise counts a failed attempt.
// The row lock serialises concurrent attempts.
func (s *Service) consumeCode(tx *gorm.DB, email, code string) (isMatch bool, err error) {
	var stored signInCode
	err = tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&stored, "email = ? AND expires_at > ?", email, s.now()).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return false, nil
	case err != nil:
		return false, err
	case stored.FailedAttemptCount >= maxFailedAttempts:
		return false, ErrTooManyAttempts
	case hmac.Equal(stored.CodeHash, s.hashCode(email, code)):
		return true, tx.Delete(&stored).Error
	default:
		return false, tx.Model(&stored).Update("failed_attempt_count", stored.FailedAttemptCount+1).Error
	}
}

// hashCode is keyed, because an unkeyed hash of six digits is trivial to invert.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("sign-in code\x00" + email + "\x00" + code))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%06d", number), nil
}

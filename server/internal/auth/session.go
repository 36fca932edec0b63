package auth

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"adduce/server/internal/events"
)

const (
	sessionIdleTimeout = 180 * 24 * time.Hour
	// sessionRenewalInterval limits the writes caused by renewal to one per session and day.
	sessionRenewalInterval = 24 * time.Hour
	sessionLifetime        = sessionIdleTimeout + sessionRenewalInterval
)

// ErrUnauthorized means that a token does not identify a current session.
var ErrUnauthorized = errors.New("session token is missing, revoked or expired")

// Session is a signed-in tablet. Its token is a JWT that carries its ID. The expiry is in the
// database and not in the token, so that use extends it and sign-out takes effect at once.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	User      User
	ExpiresAt time.Time
}

func (s *Service) createSession(tx *gorm.DB, user User) (token string, err error) {
	session := Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:       session.ID.String(),
		Subject:  user.ID.String(),
		IssuedAt: jwt.NewNumericDate(s.now()),
	}).SignedString(s.secret)
}

// Authenticate returns the session of a token, and extends its expiry.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return Session{}, ErrUnauthorized
	}

	db, now := s.db.WithContext(ctx), s.now()
	var session Session
	err = db.InnerJoins("User").Take(&session, "sessions.id = ? AND sessions.expires_at > ?", claims.ID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, err
	}
	if session.ExpiresAt.Sub(now) < sessionIdleTimeout {
		err = db.Model(&Session{ID: session.ID}).Update("expires_at", now.Add(sessionLifetime)).Error
	}
	return session, err
}

// RevokeSession ends a session and closes its WebSockets on every instance.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&Session{ID: sessionID}).Error; err != nil {
			return err
		}
		return events.PublishInvalidation(tx, sessionID)
	})
}

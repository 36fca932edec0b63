// Package ratelimit counts requests in fixed windows in PostgreSQL, so that a limit holds across
// instances and restarts.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Rule allows each subject MaxCount requests per Window.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// ExceededError reports a request over the limit.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded, retry after %s", e.RetryAfter.Round(time.Second))
}

type rateLimitWindow struct {
	RequestCount int
	ExpiresAt    time.Time
}

// Limiter applies rules.
type Limiter struct {
	db  *gorm.DB
	now func() time.Time
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, now func() time.Time) *Limiter {
	return &Limiter{db: db, now: now}
}

const countRequestQuery = `
	INSERT INTO rate_limit_windows AS stored (rule, subject, request_count, expires_at)
	VALUES (@rule, @subject, 1, @expiresAt)
	ON CONFLICT (rule, subject) DO UPDATE SET
		request_count = CASE WHEN stored.expires_at > @now THEN stored.request_count + 1 ELSE 1 END,
		expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
	RETURNING request_count, expires_at`

// CountRequest atomically counts one request by subject, and returns an *ExceededError if it is
// over the rule's limit.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	now := l.now()
	var window rateLimitWindow
	err := l.db.WithContext(ctx).Raw(countRequestQuery, map[string]any{
		"rule": rule.Name, "subject": subject, "now": now, "expiresAt": now.Add(rule.Window),
	}).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count request for rule %s: %w", rule.Name, err)
	}
	if window.RequestCount > rule.MaxCount {
		return &ExceededError{RetryAfter: window.ExpiresAt.Sub(now)}
	}
	return nil
}

// DeleteExpiredWindows deletes the counters whose window has ended.
func (l *Limiter) DeleteExpiredWindows(ctx context.Context) error {
	return l.db.WithContext(ctx).Delete(&rateLimitWindow{}, "expires_at <= ?", l.now()).Error
}

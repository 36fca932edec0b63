package matter

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"adduce/server/internal/emailaddress"
	"adduce/server/internal/events"
)

type matterMember struct {
	MatterID uuid.UUID
	Email    string
}

// AddMembers gives the addresses access to a matter: all of them, or none if one is invalid.
// An address needs no account yet.
func (s *Service) AddMembers(ctx context.Context, id uuid.UUID, rawEmails []string) error {
	return s.updateMembers(ctx, id, rawEmails, func(tx *gorm.DB, email string) error {
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&matterMember{MatterID: id, Email: email}).Error
	})
}

// RemoveMembers ends the addresses' access to a matter and closes their WebSockets. Their records
// remain. An address that is not a member is an error, so that a typing mistake is noticed.
func (s *Service) RemoveMembers(ctx context.Context, id uuid.UUID, rawEmails []string) error {
	return s.updateMembers(ctx, id, rawEmails, func(tx *gorm.DB, email string) error {
		result := tx.Delete(&matterMember{}, "matter_id = ? AND email = ?", id, email)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return fmt.Errorf("%s is not a member of matter %s", email, id)
		}
		return events.PublishInvalidation(tx, id)
	})
}

// ListMembers returns the addresses of a matter's members, sorted.
func (s *Service) ListMembers(ctx context.Context, id uuid.UUID) ([]string, error) {
	db := s.db.WithContext(ctx)
	if _, err := findMatter(db, id); err != nil {
		return nil, err
	}
	var emails []string
	err := db.Model(&matterMember{}).Where("matter_id = ?", id).Order("email").Pluck("email", &emails).Error
	return emails, err
}

// updateMembers calls update for each normalised address, in one transaction.
func (s *Service) updateMembers(
	ctx context.Context, id uuid.UUID, rawEmails []string, update func(tx *gorm.DB, email string) error,
) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := findMatter(tx, id); err != nil {
			return err
		}
		for _, rawEmail := range rawEmails {
			email, err := emailaddress.Normalize(rawEmail)
			if err != nil {
				return fmt.Errorf("%w, got %q", err, rawEmail)
			}
			if err := update(tx, email); err != nil {
				return err
			}
		}
		return nil
	})
}

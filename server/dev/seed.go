package main

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"adduce/server/internal/app"
	"adduce/server/internal/database"
	"adduce/server/internal/licence"
	"adduce/server/internal/matter"
)

const firmLicenceKey = "ADDUC-EDEMO-FIRMS-SEATS"

var colleagueEmails = []string{"amara.okafor@example.com", "tom.lindqvist@example.com"}

// seedData is idempotent, and keeps the accounts and sync records of earlier runs.
func seedData(ctx context.Context, instance *app.App, db *database.Database, bundlePaths []string) error {
	terms := licence.Terms{FirmName: "Example LLP", SeatCount: 10_000, ExpiresAt: time.Now().AddDate(3, 0, 0)}
	err := instance.Licences.CreateFirmLicence(ctx, firmLicenceKey, terms)
	if err != nil && !errors.Is(err, gorm.ErrDuplicatedKey) {
		return err
	}
	for _, path := range bundlePaths {
		bundle, err := matter.InspectBundleFile(path)
		if err != nil {
			return err
		}
		// The fake object store starts empty, so the same revision has to be published again.
		if err := db.ORM.WithContext(ctx).Exec("UPDATE matters SET revision = 0 WHERE id = ?", bundle.ID).Error; err != nil {
			return err
		}
		if _, err := publishForMembers(ctx, instance, bundle, colleagueEmails); err != nil {
			return err
		}
	}
	return nil
}

func publishForMembers(ctx context.Context, instance *app.App, bundle matter.BundleFile, emails []string) (matter.Metadata, error) {
	published, err := instance.Publisher.PublishBundle(ctx, bundle)
	if err != nil {
		return matter.Metadata{}, err
	}
	return published.Metadata, instance.Matters.AddMembers(ctx, published.ID, emails)
}

package matter

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adduce/server/internal/storage"
)

// unreferencedObjectRetention lets downloads and uploads in progress finish.
const unreferencedObjectRetention = 24 * time.Hour

// Errors of PublishBundle.
var (
	ErrStaleRevision     = errors.New("revision must be greater than the published one")
	ErrPlaintextRevision = errors.New("a plaintext bundle cannot replace an encrypted one")
)

type unreferencedObject struct {
	ObjectKey string `gorm:"primaryKey"`
	ExpiresAt time.Time
}

// Publisher stores bundles. Each has its own immutable object, so a download in progress never
// mixes two revisions.
type Publisher struct {
	db     *gorm.DB
	bucket *storage.Bucket
	now    func() time.Time
}

// NewPublisher returns a Publisher.
func NewPublisher(db *gorm.DB, bucket *storage.Bucket, now func() time.Time) *Publisher {
	return &Publisher{db: db, bucket: bucket, now: now}
}

// PublishBundle creates the bundle's matter, or makes the bundle its current revision.
func (p *Publisher) PublishBundle(ctx context.Context, bundle BundleFile) (Matter, error) {
	db := p.db.WithContext(ctx)
	// This check precedes the upload, so that refused plaintext never reaches the store.
	if current, err := findMatter(db, bundle.ID); err == nil {
		if err := checkReplacement(current, bundle); err != nil {
			return Matter{}, err
		}
	} else if !errors.Is(err, ErrNotFound) {
		return Matter{}, err
	}

	matter, err := p.uploadBundle(ctx, bundle)
	if err != nil {
		return Matter{}, err
	}
	return matter, db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&unreferencedObject{ObjectKey: matter.ObjectKey}).Error; err != nil {
			return err
		}
		current, err := lockMatter(tx, bundle.ID)
		if errors.Is(err, ErrNotFound) {
			return tx.Create(&matter).Error
		}
		if err != nil {
			return err
		}
		// Another publication may have finished during the upload.
		if err := checkReplacement(current, bundle); err != nil {
			return err
		}
		if err := p.markUnreferenced(tx, current.ObjectKey); err != nil {
			return err
		}
		return tx.Save(&matter).Error
	})
}

// DeleteUnreferencedObjects deletes superseded bundles and the objects of failed publications.
func (p *Publisher) DeleteUnreferencedObjects(ctx context.Context) error {
	db := p.db.WithContext(ctx)
	var objects []unreferencedObject
	if err := db.Find(&objects, "expires_at <= ?", p.now()).Error; err != nil {
		return err
	}
	var errs []error
	for _, object := range objects {
		err := p.bucket.DeleteObject(ctx, object.ObjectKey)
		if err == nil {
			err = db.Delete(&object).Error
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}

// uploadBundle stores the bundle as an unreferenced object, and returns the matter to save.
func (p *Publisher) uploadBundle(ctx context.Context, bundle BundleFile) (Matter, error) {
	file, err := os.Open(bundle.Path)
	if err != nil {
		return Matter{}, err
	}
	defer file.Close()

	objectKey := fmt.Sprintf("matters/%s/%d-%s.adduce", bundle.ID, bundle.Revision, uuid.New())
	if err := p.markUnreferenced(p.db.WithContext(ctx), objectKey); err != nil {
		return Matter{}, err
	}
	hash := sha256.New()
	if err := p.bucket.UploadObject(ctx, objectKey, io.TeeReader(file, hash)); err != nil {
		return Matter{}, err
	}
	sizeBytes, err := file.Seek(0, io.SeekCurrent)
	return Matter{
		Metadata:    bundle.Metadata,
		Encrypted:   bundle.Encrypted,
		ObjectKey:   objectKey,
		SizeBytes:   sizeBytes,
		SHA256:      hex.EncodeToString(hash.Sum(nil)),
		PublishedAt: p.now(),
	}, err
}

func (p *Publisher) markUnreferenced(db *gorm.DB, objectKey string) error {
	return db.Create(&unreferencedObject{ObjectKey: objectKey, ExpiresAt: p.now().Add(unreferencedObjectRetention)}).Error
}

func checkReplacement(current Matter, bundle BundleFile) error {
	if current.Encrypted && !bundle.Encrypted {
		return fmt.Errorf("%w: matter %s is encrypted", ErrPlaintextRevision, current.ID)
	}
	if bundle.Revision <= current.Revision {
		return fmt.Errorf("%w: published %d, got %d", ErrStaleRevision, current.Revision, bundle.Revision)
	}
	return nil
}

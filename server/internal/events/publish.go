// Package events carries announcements between server instances through PostgreSQL's
// LISTEN and NOTIFY. An event's topic is the ID of a matter or of a session.
package events

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const channelName = "adduce_events"

type event struct {
	Topic          uuid.UUID `json:"topic"`
	Revision       int64     `json:"revision,omitempty"`
	IsInvalidation bool      `json:"isInvalidation,omitempty"`
}

// PublishRevision announces a matter's new sync revision when tx commits.
func PublishRevision(tx *gorm.DB, matterID uuid.UUID, revision int64) error {
	return publishEvent(tx, event{Topic: matterID, Revision: revision})
}

// PublishInvalidation makes the topic's subscribers check their access again when tx commits.
func PublishInvalidation(tx *gorm.DB, topic uuid.UUID) error {
	return publishEvent(tx, event{Topic: topic, IsInvalidation: true})
}

func publishEvent(tx *gorm.DB, event event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, ?)", channelName, string(payload)).Error
}

// Package migrations embeds the SQL migrations, in goose's format.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS

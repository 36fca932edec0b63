package main

import (
	"log/slog"
	"net/http"
	"strings"
	"sync"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// inspector lets a test search everything that the server has stored or logged.
type inspector struct {
	db       *gorm.DB
	logMutex sync.Mutex
	log      strings.Builder
}

// Write implements io.Writer for the log handler.
func (i *inspector) Write(line []byte) (int, error) {
	i.logMutex.Lock()
	defer i.logMutex.Unlock()
	return i.log.Write(line)
}

// wrapLogger returns a logger that also records the messages of every level.
func (i *inspector) wrapLogger(logger *slog.Logger) *slog.Logger {
	recorder := slog.NewTextHandler(i, &slog.HandlerOptions{Level: slog.LevelDebug})
	return slog.New(slog.NewMultiHandler(logger.Handler(), recorder))
}

// dumpData answers with the log and with each table's rows as text, in which bytea is hexadecimal.
func (i *inspector) dumpData(c echo.Context) error {
	db := i.db.WithContext(c.Request().Context())
	tables, err := db.Migrator().GetTables()
	if err != nil {
		return err
	}
	rows := []string{}
	for _, table := range tables {
		var tableRows []string
		if err := db.Raw("SELECT t::text FROM ? AS t", clause.Table{Name: table}).Scan(&tableRows).Error; err != nil {
			return err
		}
		rows = append(rows, tableRows...)
	}
	i.logMutex.Lock()
	defer i.logMutex.Unlock()
	return c.JSON(http.StatusOK, echo.Map{"rows": rows, "log": i.log.String()})
}

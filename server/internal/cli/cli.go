// Package cli defines the adduce-server command and its subcommands.
package cli

import (
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/spf13/cobra"

	"adduce/server/internal/app"
	"adduce/server/internal/config"
	"adduce/server/internal/database"
	"adduce/server/internal/jobs"
)

// runFunc is the type of cobra.Command.RunE.
type runFunc = func(command *cobra.Command, args []string) error

// databaseRunFunc is a runFunc that needs the database.
type databaseRunFunc = func(command *cobra.Command, args []string, db *database.Database) error

// NewCommand returns the root command. Each subcommand reads only the settings that it needs.
func NewCommand(environment config.Environment) *cobra.Command {
	root := &cobra.Command{
		Use:               "adduce-server",
		Short:             "Run and administer the firm's Adduce server",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(environment),
		newMigrateCommand(environment),
		newCreateLicenceCommand(environment),
		newPublishCommand(environment),
	)
	root.AddCommand(newMemberCommands(environment)...)
	return root
}

func newServeCommand(environment config.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load[config.Server](environment)
			if err != nil {
				return err
			}
			db, err := database.Open(command.Context(), settings.Database)
			if err != nil {
				return err
			}
			defer db.Pool.Close()

			logger := slog.New(slog.NewJSONHandler(command.OutOrStdout(), nil))
			instance, err := app.New(command.Context(), settings, db, logger, time.Now)
			if err != nil {
				return err
			}
			listener, err := net.Listen("tcp", settings.ListenAddress)
			if err != nil {
				return fmt.Errorf("LISTEN_ADDRESS: %w", err)
			}
			jobs.SetRedisLogger(logger)
			return instance.Serve(command.Context(), listener)
		},
	}
}

func newMigrateCommand(environment config.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: withDatabase(environment, func(command *cobra.Command, _ []string, db *database.Database) error {
			migrationCount, err := db.Migrate(command.Context())
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Applied %d migrations.\n", migrationCount)
			return err
		}),
	}
}

func withDatabase(environment config.Environment, run databaseRunFunc) runFunc {
	return func(command *cobra.Command, args []string) error {
		settings, err := config.Load[config.Database](environment)
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), settings)
		if err != nil {
			return err
		}
		defer db.Pool.Close()
		return run(command, args, db)
	}
}

func withMigratedDatabase(environment config.Environment, run databaseRunFunc) runFunc {
	return withDatabase(environment, func(command *cobra.Command, args []string, db *database.Database) error {
		if err := db.CheckSchema(command.Context()); err != nil {
			return err
		}
		return run(command, args, db)
	})
}

package cli

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"adduce/server/internal/config"
	"adduce/server/internal/database"
	"adduce/server/internal/licence"
	"adduce/server/internal/matter"
	"adduce/server/internal/storage"
)

func newCreateLicenceCommand(environment config.Environment) *cobra.Command {
	var terms licence.Terms
	var lastDay time.Time
	command := &cobra.Command{
		Use:   "create-licence --firm NAME --seats COUNT --last-day YYYY-MM-DD",
		Short: "Create a firm licence and print its key, which is not stored",
		Args:  cobra.NoArgs,
		RunE: withMigratedDatabase(environment, func(command *cobra.Command, _ []string, db *database.Database) error {
			terms.ExpiresAt = lastDay.AddDate(0, 0, 1).Add(-time.Millisecond)
			key := licence.GenerateKey()
			if err := licence.NewService(db.ORM, time.Now).CreateFirmLicence(command.Context(), key, terms); err != nil {
				return err
			}
			_, err := fmt.Fprintln(command.OutOrStdout(), key)
			return err
		}),
	}
	command.Flags().StringVar(&terms.FirmName, "firm", "", "name of the firm")
	command.Flags().IntVar(&terms.SeatCount, "seats", 0, "number of users who can redeem the key")
	command.Flags().TimeVar(&lastDay, "last-day", time.Time{}, []string{time.DateOnly}, "last day of validity, in UTC")
	for _, name := range []string{"firm", "seats", "last-day"} {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
	return command
}

func newPublishCommand(environment config.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "publish BUNDLE",
		Short: "Publish a bundle as a new matter or as its next revision",
		Long: "Publish a bundle as a new matter or as its next revision.\n" +
			"An encrypted bundle needs the companion's BUNDLE.metadata.json beside it, and no passphrase.",
		Args: cobra.ExactArgs(1),
		RunE: withMigratedDatabase(environment, func(command *cobra.Command, args []string, db *database.Database) error {
			settings, err := config.Load[config.Storage](environment)
			if err != nil {
				return err
			}
			bundle, err := matter.InspectBundleFile(args[0])
			if err != nil {
				return err
			}
			publisher := matter.NewPublisher(db.ORM, storage.NewBucket(settings), time.Now)
			published, err := publisher.PublishBundle(command.Context(), bundle)
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Published revision %d of %q as matter %s.\n",
				published.Revision, published.Title, published.ID)
			return err
		}),
	}
}

// memberUpdate is a method of matter.Service that changes a matter's members.
type memberUpdate = func(matters *matter.Service, ctx context.Context, id uuid.UUID, emails []string) error

func newMemberCommands(environment config.Environment) []*cobra.Command {
	return []*cobra.Command{
		{
			Use:   "add-members MATTER_ID EMAIL...",
			Short: "Give addresses access to a matter, and print its members",
			Args:  cobra.MinimumNArgs(2),
			RunE:  withMigratedDatabase(environment, newMemberRunFunc((*matter.Service).AddMembers)),
		},
		{
			Use:   "remove-members MATTER_ID EMAIL...",
			Short: "End addresses' access to a matter, and print its members",
			Args:  cobra.MinimumNArgs(2),
			RunE:  withMigratedDatabase(environment, newMemberRunFunc((*matter.Service).RemoveMembers)),
		},
		{
			Use:   "list-members MATTER_ID",
			Short: "Print a matter's members",
			Args:  cobra.ExactArgs(1),
			RunE:  withMigratedDatabase(environment, newMemberRunFunc(nil)),
		},
	}
}

// newMemberRunFunc applies update, unless it is nil, and then prints the matter's members.
func newMemberRunFunc(update memberUpdate) databaseRunFunc {
	return func(command *cobra.Command, args []string, db *database.Database) error {
		matterID, err := uuid.Parse(args[0])
		if err != nil {
			return fmt.Errorf("MATTER_ID must be a UUID, got %q", args[0])
		}
		matters := matter.NewService(db.ORM)
		if update != nil {
			if err := update(matters, command.Context(), matterID, args[1:]); err != nil {
				return err
			}
		}
		emails, err := matters.ListMembers(command.Context(), matterID)
		if err != nil {
			return err
		}
		for _, email := range emails {
			if _, err := fmt.Fprintln(command.OutOrStdout(), email); err != nil {
				return err
			}
		}
		return nil
	}
}

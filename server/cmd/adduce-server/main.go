// Command adduce-server runs and administers the firm's server.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"adduce/server/internal/cli"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := cli.NewCommand(env.ToMap(os.Environ())).ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

// Command devserver runs the server with fake providers, seed data and the /dev endpoints.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/rs/cors"

	"understudy/server/dev/devconfig"
	"understudy/server/dev/fakes"
	"understudy/server/dev/seed"
	"understudy/server/internal/postgres"
	"understudy/server/internal/server"
)

// The browser preview of the app runs on another origin.
var corsOptions = cors.Options{
	AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
	AllowedHeaders: []string{"*"},
	ExposedHeaders: []string{"Content-Disposition", "Date", "Retry-After"},
	MaxAge:         3600,
}

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runDevServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := devconfig.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if err := devconfig.CreateDatabase(ctx, cfg.DatabaseURL); err != nil {
		return err
	}
	if err := postgres.Migrate(ctx, cfg.DatabaseURL); err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel}))
	providers, err := fakes.NewProviders(ctx, cfg.DatabaseURL, fakes.NewRunningClock(), logger)
	if err != nil {
		return err
	}
	defer providers.Close()
	srv, err := server.New(ctx, cfg, providers.ToDependencies())
	if err != nil {
		return err
	}
	defer srv.Close()

	if os.Getenv("SEED_DATABASE") != "false" {
		if err := seedEmptyDatabase(ctx, srv, providers); err != nil {
			return fmt.Errorf("seed database: %w", err)
		}
	}
	srv.Handler = cors.New(corsOptions).Handler(addDevEndpoints(srv, providers))
	return srv.Run(ctx)
}

func seedEmptyDatabase(ctx context.Context, srv *server.Server, providers *fakes.Providers) error {
	var hasUsers bool
	if err := srv.Database.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers); err != nil {
		return err
	}
	if hasUsers {
		return nil
	}
	// An interrupted seed would leave partial data that the next start treats as complete.
	return seed.Run(context.WithoutCancel(ctx), srv, providers)
}

// Package app wires the server together. The entry points and the tests hand in what differs.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"awning/server/internal/announcements"
	"awning/server/internal/config"
	"awning/server/internal/httpapi"
	"awning/server/internal/jobs"
	"awning/server/internal/mail"
	"awning/server/internal/postgres"
)

const shutdownTimeout = 20 * time.Second

// App is one replica of the server.
type App struct {
	database    *postgres.Database
	redisClient *redis.Client
	announcer   *announcements.Announcer
	jobRunner   *jobs.Runner
	httpServer  *httpapi.Server
}

// New connects to PostgreSQL and migrates it. It does not need Redis to be up.
func New(ctx context.Context, settings config.Server, mailer mail.Sender, logger *slog.Logger) (*App, error) {
	redisClient, err := newRedisClient(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}
	app := &App{database: database, redisClient: redisClient}
	if err := database.Migrate(ctx); err != nil {
		return nil, errors.Join(err, app.closeConnections())
	}
	if err := app.wireComponents(settings, mailer, logger); err != nil {
		return nil, errors.Join(err, app.closeConnections())
	}
	return app, nil
}

// Mount serves GET requests to a path outside the contract. It must be called before Run.
func (app *App) Mount(path string, handler http.Handler) {
	app.httpServer.Mount(path, handler)
}

// Run serves until ctx is done, then finishes running requests and closes every connection.
func (app *App) Run(ctx context.Context, listener net.Listener) error {
	// Background work outlives ctx, so that requests which finish during shutdown are announced.
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	var jobError error
	background.Go(func() { app.announcer.Run(backgroundCtx) })
	background.Go(func() { jobError = app.jobRunner.Run(backgroundCtx) })

	err := app.serveHTTP(ctx, listener)
	stopBackground()
	background.Wait()
	return errors.Join(err, jobError, app.closeConnections())
}

func (app *App) serveHTTP(ctx context.Context, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.httpServer.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := app.httpServer.Shutdown(shutdownCtx)
	// Shutdown does not know the listener if it ran before Serve began.
	_ = listener.Close()
	return errors.Join(err, <-serveResult)
}

func (app *App) closeConnections() error {
	return errors.Join(app.redisClient.Close(), app.database.Close())
}

// Command server is the production entry point. docs/deployment.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"awning/server/internal/app"
	"awning/server/internal/config"
	"awning/server/internal/mail"
)

func main() {
	if err := runServer(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	environment := env.ToMap(os.Environ())
	settings, settingsError := config.LoadServer(environment)
	smtpSettings, smtpError := config.LoadSMTP(environment)
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	app.SetProcessLogger(logger)
	if err := errors.Join(settingsError, smtpError); err != nil {
		return err
	}
	mailer, err := mail.NewSMTPSender(smtpSettings)
	if err != nil {
		return err
	}

	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	// A second signal then ends the process at once.
	context.AfterFunc(ctx, stop)

	application, err := app.New(ctx, settings, mailer, logger)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Run(ctx, listener)
}

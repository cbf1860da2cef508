// Command server is the development entry point. It hands in stand-ins for mail and, when
// REDIS_URL is unset, for Redis. It must never serve real users: /dev/mail reveals sign-in codes.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"awning/server/internal/app"
	"awning/server/internal/config"
)

// unlimited is high enough for load tests and simulations that come from one address.
const unlimited = "1000000000"

var defaultEnvironment = map[string]string{
	"DATABASE_URL":                              "postgres://postgres@127.0.0.1:5432/awning_dev",
	"JWT_SECRET":                                "awning-development-secret-0123456789",
	"FEEDBACK_ADDRESS":                          "developer@example.com",
	"CORS_ALLOWED_HOSTS":                        "localhost,127.0.0.1",
	"JOB_INTERVAL":                              "5s",
	"LOG_LEVEL":                                 "warn",
	"LIMIT_REQUESTS_PER_CLIENT_PER_MINUTE":      unlimited,
	"LIMIT_CODES_PER_EMAIL_PER_HOUR":            unlimited,
	"LIMIT_CODES_PER_CLIENT_PER_HOUR":           unlimited,
	"LIMIT_REFERRAL_CLAIMS_PER_USER_PER_HOUR":   unlimited,
	"LIMIT_REFERRAL_CLAIMS_PER_CLIENT_PER_HOUR": unlimited,
	"LIMIT_FEEDBACK_PER_USER_PER_HOUR":          unlimited,
	"LIMIT_PHOTOS_PER_USER_PER_HOUR":            unlimited,
}

func main() {
	shouldDropDatabase := flag.Bool("drop-database", false, "drop the database of DATABASE_URL and exit")
	flag.Parse()

	environment := env.ToMap(os.Environ())
	for name, value := range defaultEnvironment {
		environment[name] = cmp.Or(environment[name], value)
	}

	var err error
	if *shouldDropDatabase {
		err = dropDatabase(context.Background(), environment["DATABASE_URL"])
	} else {
		err = runServer(environment)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()

	if environment["REDIS_URL"] == "" {
		redisStandIn, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start in-memory Redis: %w", err)
		}
		defer redisStandIn.Close()
		environment["REDIS_URL"] = "redis://" + redisStandIn.Addr()
	}
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	app.SetProcessLogger(logger)
	mailer := &consoleMailer{output: os.Stdout}
	application, err := app.New(ctx, settings, mailer, logger)
	if err != nil {
		return err
	}
	application.Mount("/dev/mail", mailer)

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	// Scripts read the address from this line.
	fmt.Printf("Awning server listening on http://%s\n", listener.Addr())
	return application.Run(ctx, listener)
}

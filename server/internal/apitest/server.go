// Package apitest runs the whole server on loopback for tests, and calls it as a phone does.
package apitest

import (
	"context"
	"database/sql"
	"io"
	"log/slog"
	"maps"
	"net"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"awning/server/internal/app"
	"awning/server/internal/config"
	"awning/server/internal/mail/mailtest"
	"awning/server/internal/postgres/postgrestest"
)

// Settings that every test server has, unless its environment replaces them.
const (
	JWTSecret       = "test-secret-that-has-32-characters"
	FeedbackAddress = "developer@example.com"
)

// Environment holds environment variables, as docs/deployment.md lists them.
type Environment map[string]string

// Server is a running replica.
type Server struct {
	URL         string
	Environment Environment
	// SQL is for the test's own statements on the server's database.
	SQL   *sql.DB
	Inbox *mailtest.Inbox
	// Stop shuts the server down gracefully. It also runs when the test ends.
	Stop func()

	t    testing.TB
	logs *logBuffer
}

// StartServer starts a server with a new database and an in-memory Redis, unless an override
// names DATABASE_URL or REDIS_URL.
func StartServer(t testing.TB, overrides ...Environment) *Server {
	t.Helper()
	environment := Environment{
		"JWT_SECRET":                           JWTSecret,
		"FEEDBACK_ADDRESS":                     FeedbackAddress,
		"DATABASE_MAX_CONNECTIONS":             "4",
		"LIMIT_REQUESTS_PER_CLIENT_PER_MINUTE": "1000000",
		"LIMIT_CODES_PER_EMAIL_PER_HOUR":       "1000000",
		"LIMIT_CODES_PER_CLIENT_PER_HOUR":      "1000000",
	}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	if environment["DATABASE_URL"] == "" {
		environment["DATABASE_URL"] = postgrestest.CreateDatabase(t)
	}
	if environment["REDIS_URL"] == "" {
		environment["REDIS_URL"] = "redis://" + miniredis.RunT(t).Addr()
	}
	return startReplica(t, environment, &mailtest.Inbox{})
}

// StartReplica starts another server on the same database, Redis and inbox.
func (server *Server) StartReplica() *Server {
	server.t.Helper()
	return startReplica(server.t, server.Environment, server.Inbox)
}

func startReplica(t testing.TB, environment Environment, inbox *mailtest.Inbox) *Server {
	t.Helper()
	settings, err := config.LoadServer(environment)
	require.NoError(t, err)
	logs := &logBuffer{}
	logger := slog.New(slog.NewMultiHandler(
		slog.NewTextHandler(logs, nil),
		slog.NewTextHandler(getErrorOutput(t), &slog.HandlerOptions{Level: slog.LevelError}),
	))
	application, err := app.New(t.Context(), settings, inbox, logger)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	runResult := make(chan error, 1)
	go func() { runResult <- application.Run(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-runResult)
	})
	t.Cleanup(stop)

	return &Server{
		URL:         "http://" + listener.Addr().String(),
		Environment: environment,
		SQL:         postgrestest.Connect(t, settings.DatabaseURL),
		Inbox:       inbox,
		Stop:        stop,
		t:           t,
		logs:        logs,
	}
}

// getErrorOutput returns a writer whose content is printed if the test fails.
func getErrorOutput(t testing.TB) io.Writer {
	output := &logBuffer{}
	t.Cleanup(func() {
		if t.Failed() && output.String() != "" {
			t.Logf("server errors:\n%s", output)
		}
	})
	return output
}

// ReadLogs returns everything that the server has logged.
func (server *Server) ReadLogs() string {
	return server.logs.String()
}

// Exec runs a statement on the server's database.
func (server *Server) Exec(statement string, args ...any) {
	server.t.Helper()
	_, err := server.SQL.ExecContext(server.t.Context(), statement, args...)
	require.NoError(server.t, err)
}

// QueryValue returns the single value that a query on the server's database yields.
func QueryValue[T any](server *Server, query string, args ...any) T {
	server.t.Helper()
	var value T
	require.NoError(server.t, server.SQL.QueryRowContext(server.t.Context(), query, args...).Scan(&value))
	return value
}

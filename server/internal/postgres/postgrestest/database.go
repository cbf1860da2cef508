// Package postgrestest gives tests databases of their own.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"
)

const defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres"

// CreateDatabase creates an empty database on TEST_DATABASE_URL, and returns its URL. The database
// is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL)
	databaseURL, err := url.Parse(serverURL)
	require.NoError(t, err, "TEST_DATABASE_URL must be a postgres:// URL")
	name := "awning_test_" + strings.ToLower(rand.Text())
	databaseURL.Path = name

	server := Connect(t, serverURL)
	_, err = server.ExecContext(t.Context(), "CREATE DATABASE "+name)
	require.NoError(t, err, "create a database on TEST_DATABASE_URL")
	t.Cleanup(func() {
		_, err := server.ExecContext(context.Background(), "DROP DATABASE "+name+" WITH (FORCE)")
		require.NoError(t, err)
	})
	return databaseURL.String()
}

// Connect returns a pool for a test's own SQL. It holds no idle connection.
func Connect(t testing.TB, databaseURL string) *sql.DB {
	t.Helper()
	pool, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	pool.SetMaxIdleConns(0)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return pool
}

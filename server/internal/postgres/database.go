// Package postgres holds the repositories. It is the only package that imports GORM.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"awning/server/migrations"
)

const (
	defaultConnectTimeout = 5 * time.Second
	// idleTransactionTimeout releases the row locks of a replica that vanished mid-transaction.
	idleTransactionTimeout = "60s"

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 600
)

// Database is a connection pool.
type Database struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects to PostgreSQL, and returns an error if it does not answer.
func Open(ctx context.Context, databaseURL string, maxConnectionCount int) (*Database, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	if connectionConfig.ValidateConnect == nil {
		// A server that is still recovering accepts connections, but cannot serve any request.
		connectionConfig.ValidateConnect = pgconn.ValidateConnectTargetSessionAttrsReadWrite
	}
	connectionConfig.RuntimeParams["idle_in_transaction_session_timeout"] = idleTransactionTimeout

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}

	orm, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		// The default logger prints failed and slow statements with their values.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return &Database{orm: orm, pool: pool}, nil
}

// Migrate applies pending migrations. Replicas that start together wait on an advisory lock.
func (database *Database) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	// The provider is never closed, because its Close would close the shared pool.
	provider, err := goose.NewProvider(goose.DialectPostgres, database.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Ping returns an error if PostgreSQL does not answer.
func (database *Database) Ping(ctx context.Context) error {
	return database.pool.PingContext(ctx)
}

// Close closes every connection.
func (database *Database) Close() error {
	return database.pool.Close()
}

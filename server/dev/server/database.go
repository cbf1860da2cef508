package main

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	connectTimeout      = 5 * time.Second
	maintenanceDatabase = "postgres"

	sqlStateUnknownDatabase   = "3D000"
	sqlStateDuplicateDatabase = "42P04"
	sqlStateUniqueViolation   = "23505"
)

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasSQLState(err, sqlStateUnknownDatabase) {
		return describeConnectError(connectionConfig, err)
	}
	err = runMaintenanceStatement(ctx, connectionConfig, "CREATE DATABASE %s")
	// Another server that started at the same time may have created it.
	if hasSQLState(err, sqlStateDuplicateDatabase, sqlStateUniqueViolation) {
		return nil
	}
	return err
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	return runMaintenanceStatement(ctx, connectionConfig, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// runMaintenanceStatement runs statementFormat, which takes the name of the configured database.
func runMaintenanceStatement(ctx context.Context, connectionConfig *pgx.ConnConfig, statementFormat string) error {
	maintenanceConfig := connectionConfig.Copy()
	maintenanceConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return describeConnectError(connectionConfig, err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{connectionConfig.Database}.Sanitize())
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}

func parseDatabaseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil || connectionConfig.Database == "" {
		return nil, errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	connectionConfig.ConnectTimeout = connectTimeout
	return connectionConfig, nil
}

func describeConnectError(connectionConfig *pgx.ConnConfig, err error) error {
	problem := "is unreachable. Start it"
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		problem = fmt.Sprintf("refused the connection (%s). Fix that", serverError.Message)
	}
	return fmt.Errorf("PostgreSQL at %s:%d %s, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/%s",
		connectionConfig.Host, connectionConfig.Port, problem, connectionConfig.Database)
}

func hasSQLState(err error, states ...string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(states, serverError.Code)
}

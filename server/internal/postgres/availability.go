package postgres

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientSQLStatePrefixes are the SQLSTATE classes and codes that describe the server's
// condition, and not the statement.
var transientSQLStatePrefixes = []string{
	"08",    // connection exception
	"25006", // read-only transaction, on a demoted primary
	"25P03", // idle-in-transaction timeout
	"40",    // deadlock or serialization failure
	"53",    // insufficient resources
	"55P03", // lock not available
	"57",    // shutdown or cancellation
	"58",    // I/O error
}

var transientErrors = []error{
	context.Canceled, context.DeadlineExceeded, driver.ErrBadConn, io.EOF, io.ErrUnexpectedEOF,
	pgconn.ErrConnClosed, sql.ErrConnDone, sql.ErrTxDone,
}

// IsUnavailable reports whether err is an outage or a timeout, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientSQLStatePrefixes, func(prefix string) bool {
			return strings.HasPrefix(serverError.Code, prefix)
		})
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	return slices.ContainsFunc(transientErrors, func(target error) bool { return errors.Is(err, target) })
}

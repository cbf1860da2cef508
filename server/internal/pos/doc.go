// Package pos holds the domain rules, and does no I/O.
//
// A push is decoded and validated row by row (row.go, validate_*.go), then merged in memory
// (push.go, merge_*.go) on a workspace of the records that it reads. The result is a list of
// writes, which the caller stores in one database transaction.
package pos

package postgres

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

// bulkTable describes how values of T become rows of a table whose first column is store_id.
type bulkTable[T any] struct {
	name string
	// conflictKey names the primary key if a row replaces the stored row with the same key.
	conflictKey string
	columns     []bulkColumn[T]
}

type bulkColumn[T any] struct {
	name string
	// arrayCast is the SQL that gives the column's parameter its array type.
	arrayCast string
	getValue  func(row *T) any
}

// bulkStatement joins the writes to several tables of one store into one round trip. It sends one
// array for each column, so its text and parameter count do not depend on the number of rows.
type bulkStatement struct {
	clauses []string
	// arguments starts with the store's id, which is $1.
	arguments []any
}

func newBulkStatement(storeID uuid.UUID) *bulkStatement {
	return &bulkStatement{arguments: []any{encodeUUID(storeID)}}
}

// bind adds an argument, and returns its placeholder.
func (statement *bulkStatement) bind(argument any) string {
	statement.arguments = append(statement.arguments, argument)
	return fmt.Sprintf("$%d", len(statement.arguments))
}

func (statement *bulkStatement) addClause(sql string) {
	statement.clauses = append(statement.clauses, fmt.Sprintf("write_%d AS (%s)", len(statement.clauses), sql))
}

func (statement *bulkStatement) execute(tx *gorm.DB) error {
	if len(statement.clauses) == 0 {
		return nil
	}
	return tx.Exec("WITH "+strings.Join(statement.clauses, ", ")+" SELECT", statement.arguments...).Error
}

func (table bulkTable[T]) addInsert(statement *bulkStatement, rows []T) {
	if len(rows) == 0 {
		return
	}
	var names, arrays, assignments []string
	for _, column := range table.columns {
		values := make(pgtype.FlatArray[any], len(rows))
		for index := range rows {
			values[index] = column.getValue(&rows[index])
		}
		names = append(names, column.name)
		arrays = append(arrays, "unnest("+statement.bind(values)+column.arrayCast+")")
		assignments = append(assignments, column.name+" = excluded."+column.name)
	}
	// In a FROM clause, each unnest would first copy its array into a temporary table.
	sql := fmt.Sprintf("INSERT INTO %s (store_id, %s) SELECT $1::uuid, %s",
		table.name, strings.Join(names, ", "), strings.Join(arrays, ", "))
	if table.conflictKey != "" {
		sql += fmt.Sprintf(" ON CONFLICT (%s) DO UPDATE SET %s", table.conflictKey, strings.Join(assignments, ", "))
	}
	statement.addClause(sql)
}

// encodeUUID lets pgx send the 16 bytes. It would format a uuid.UUID as text and parse that again.
func encodeUUID(id uuid.UUID) pgtype.UUID {
	return pgtype.UUID{Bytes: id, Valid: true}
}

func encodeOptionalUUID(id *uuid.UUID) any {
	if id == nil {
		return nil
	}
	return encodeUUID(*id)
}

// encodeOptional returns the value, or an untyped nil for NULL.
func encodeOptional[T any](value *T) any {
	if value == nil {
		return nil
	}
	return *value
}

// encodeNonZero returns the value, or an untyped nil for NULL if it is the zero value.
func encodeNonZero[T comparable](value T) any {
	var zero T
	if value == zero {
		return nil
	}
	return value
}

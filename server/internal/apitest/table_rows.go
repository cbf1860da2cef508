package apitest

import (
	"encoding/json"

	"github.com/stretchr/testify/require"
)

// ListRowsContaining returns, by table, the text of every row that contains one of values. It
// reads the tables from the catalog, so it also covers those of later migrations.
func (server *Server) ListRowsContaining(values ...string) map[string][]string {
	server.t.Helper()
	rowsByTable := map[string][]string{}
	for _, table := range server.ListTables() {
		rows := server.queryTexts(`SELECT stored::text FROM `+table+` stored WHERE EXISTS (
			SELECT FROM unnest($1::text[]) value WHERE strpos(stored::text, value) > 0)`, values)
		if len(rows) > 0 {
			rowsByTable[table] = rows
		}
	}
	return rowsByTable
}

// ListTables returns the quoted names of all tables.
func (server *Server) ListTables() []string {
	server.t.Helper()
	return server.queryTexts(`SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'`)
}

// GetStoreID returns the id of the client's store, which the API never reveals.
func (server *Server) GetStoreID(client *Client) string {
	server.t.Helper()
	return QueryValue[string](server, `SELECT id FROM stores WHERE owner_id = $1`, client.Account.UserID)
}

// queryTexts returns the sorted values of a query with one text column.
func (server *Server) queryTexts(query string, args ...any) []string {
	server.t.Helper()
	document := QueryValue[[]byte](server, `SELECT coalesce(json_agg(value ORDER BY value), '[]') FROM (`+query+`) result (value)`, args...)
	var texts []string
	require.NoError(server.t, json.Unmarshal(document, &texts))
	return texts
}

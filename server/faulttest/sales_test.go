package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

const ownerEmail = "sari@example.com"

var tea = postest.NewProduct("Es Teh", 5_000)

// newSaleRows returns rows that each sell one tea.
func newSaleRows(count int) []api.PushRow {
	actions := make([]api.Action, count)
	for index := range actions {
		actions[index] = postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 1)))
	}
	return postest.NewRows(actions...)
}

// openStore returns a device of a store that has 100 teas.
func openStore(server *apitest.Server) *apitest.Client {
	client := server.SignInWithStore(ownerEmail)
	client.Apply(postest.SaveProduct(tea, postest.NewRestock(tea, 100)))
	return client
}

func sendPush(client *apitest.Client, rows []api.PushRow) apitest.Response {
	return client.Post("/sync/push", api.PushRequest{SyncEpoch: client.SyncEpoch, Rows: rows})
}

func requireSaleCount(t *testing.T, client *apitest.Client, expected int) {
	t.Helper()
	records := client.Pull(0)
	require.Len(t, records.Sales, expected)
	require.EqualValues(t, (100-expected)*1000, records.StockThousandths[tea.ID])
}

// blockedPush is a push that has begun to write, and waits for a table lock.
type blockedPush struct {
	// response has status 0 if the connection broke.
	response <-chan apitest.Response
	release  func()
}

func startBlockedPush(t *testing.T, server *apitest.Server, client *apitest.Client, rows []api.PushRow) blockedPush {
	t.Helper()
	tx, err := server.SQL.BeginTx(t.Context(), nil)
	require.NoError(t, err)
	_, err = tx.ExecContext(t.Context(), `LOCK TABLE applied_rows IN SHARE MODE`)
	require.NoError(t, err)

	responses := make(chan apitest.Response, 1)
	go func() {
		response, _ := client.TrySend(http.MethodPost, "/sync/push", api.PushRequest{SyncEpoch: client.SyncEpoch, Rows: rows})
		responses <- response
	}()
	apitest.WaitUntil(t, "the push waits for the lock", func() bool {
		return apitest.QueryValue[bool](server,
			`SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation')`)
	})
	return blockedPush{response: responses, release: func() { _ = tx.Rollback() }}
}

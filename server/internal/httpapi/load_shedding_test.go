package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

func TestSyncRequestsPastTheConcurrencyLimitAreRefused(t *testing.T) {
	server := apitest.StartServer(t, apitest.Environment{"LIMIT_CONCURRENT_SYNC_REQUESTS": "1"})
	phone := server.SignInWithStore(sariEmail)
	pullPath := "/sync/pull?since=0&syncEpoch=" + phone.SyncEpoch
	tx, err := server.SQL.BeginTx(t.Context(), nil)
	require.NoError(t, err)
	_, err = tx.ExecContext(t.Context(), `SELECT FROM stores FOR UPDATE`)
	require.NoError(t, err)
	pushStatus := make(chan int, 1)
	go func() {
		rows := postest.NewRows(postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 1))))
		response, _ := phone.TrySend(http.MethodPost, "/sync/push", api.PushRequest{SyncEpoch: phone.SyncEpoch, Rows: rows})
		pushStatus <- response.Status
	}()
	apitest.WaitUntil(t, "the push waits for the store's lock", func() bool {
		return apitest.QueryValue[bool](server, `SELECT EXISTS (
			SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')`)
	})

	phone.Get(pullPath).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	phone.Get("/devices").RequireStatus(http.StatusOK)

	require.NoError(t, tx.Rollback())
	assert.Equal(t, http.StatusOK, <-pushStatus)
	phone.Get(pullPath).RequireStatus(http.StatusOK)
}

package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

// encodeSaleRow returns the JSON of a new sale's row, with the first occurrence of a text replaced.
func encodeSaleRow(t *testing.T, original, replacement string) json.RawMessage {
	document, err := json.Marshal(postest.NewRows(postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 1))))[0])
	require.NoError(t, err)
	require.Contains(t, string(document), original)
	return json.RawMessage(strings.Replace(string(document), original, replacement, 1))
}

func TestMalformedRowIsRejectedAlone(t *testing.T) {
	phone := startStore(t)
	paidAt := postest.GetTime(60).Format(`"2006-01-02T15:04:05Z"`)
	malformedRows := []json.RawMessage{
		[]byte(`null`), []byte(`7`), []byte(`[]`), []byte(`{}`),
		encodeSaleRow(t, `"Tea"`, `"Te\u0000a"`),
		encodeSaleRow(t, `"number":1`, `"number":99999999999999999999`),
		encodeSaleRow(t, `"number":1`, `"number":"1"`),
		encodeSaleRow(t, `"number":1`, `"number":null`),
		encodeSaleRow(t, `"completeSale"`, `"unknownAction"`),
		encodeSaleRow(t, postest.GetDate(0), "2026-02-30"),
		encodeSaleRow(t, paidAt, `"0000-01-01T00:00:00Z"`),
		encodeSaleRow(t, paidAt, `"2026-01-01T00:00:00+24:00"`),
	}

	for _, row := range malformedRows {
		results := apitest.PushRows(phone, row, encodeSaleRow(t, "", ""))

		assert.Equal(t, new(api.RejectionCodeInvalidRow), results[0].Code, "%s", row)
		assert.Equal(t, api.PushResultStatusApplied, results[1].Status, "%s", row)
	}
	assert.Len(t, phone.Pull(0).Sales, len(malformedRows))
}

func TestUnusualButValidSaleIsStored(t *testing.T) {
	phone := startStore(t)
	paidAt := postest.GetTime(60).Format(`"2006-01-02T15:04:05Z"`)

	results := apitest.PushRows(phone,
		encodeSaleRow(t, `"Tea"`, `"Tea \ud83c"`),
		encodeSaleRow(t, `"Tea"`, `"\\u0000"`),
		encodeSaleRow(t, `"number":1`, `"number":1,"propertyOfALaterVersion":{}`),
		encodeSaleRow(t, paidAt, `"1900-01-01T00:00:00.123456789+23:59"`),
		encodeSaleRow(t, paidAt, `"2999-12-31T23:59:59.999999999-23:59"`),
	)

	assert.Equal(t, slices.Repeat([]api.PushResult{{Status: api.PushResultStatusApplied}}, 5), results)
	assert.Len(t, listSales(phone, "").Sales, 5)
}

func TestMalformedEnvelopeIsRefused(t *testing.T) {
	phone := startStore(t)
	withRows := func(rows string) string { return fmt.Sprintf(`{"syncEpoch":%q,"rows":%s}`, phone.SyncEpoch, rows) }

	for _, body := range []string{"", "{", "null", `{"rows":[]}`, withRows("null"), withRows("{}"), withRows("[" + strings.Repeat("0,", 500) + "0]")} {
		phone.Post("/sync/push", body).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestPushWithAStaleEpochAppliesNothing(t *testing.T) {
	phone := startStore(t)

	response := phone.Post("/sync/push", api.PushRequest{SyncEpoch: "stale", Rows: postest.NewRows(postest.SaveProduct(tea))})

	assert.Equal(t, &phone.SyncEpoch, response.RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged).SyncEpoch)
	assert.Empty(t, phone.Pull(0).Products)
}

func TestPushWithMoreValuesThanPostgreSQLHasParameters(t *testing.T) {
	phone := startStore(t)
	actions := make([]api.Action, 500)
	for index := range actions {
		lines := make([]api.Line, 30)
		for lineIndex := range lines {
			lines[lineIndex] = postest.NewLine(tea, 1)
		}
		actions[index] = postest.CompleteSale(postest.NewSale(lines...))
	}

	phone.Apply(actions...)

	assert.EqualValues(t, -15_000_000, phone.Pull(0).StockThousandths[tea.ID])
}

func TestProStoreKeepsAFourthEmployeeActive(t *testing.T) {
	server := apitest.StartServer(t)
	phone := server.SignInWithStore("owner@example.com")
	server.Exec("UPDATE users SET pro_until = now() + interval '1 day'")

	for range 4 {
		phone.Apply(api.Action{SaveEmployee: new(postest.NewEmployee("Sari"))})
	}

	assert.True(t, phone.Pull(0).Employees[4].IsActive)
}

func TestPaymentOfACancelledOrderDeletesItsLog(t *testing.T) {
	phone := startStore(t)
	order := postest.NewOrder(postest.NewLine(tea, 1))
	phone.Apply(postest.SaveOrder(order), postest.CancelOrder(order, order.Lines...))
	require.Len(t, phone.Pull(0).DeletionLogs, 1)

	phone.Apply(postest.PayOrder(postest.NewOrderSale(order, order.Lines...)))

	assert.Empty(t, phone.Pull(0).DeletionLogs)
}

// pushConcurrently sends each batch at once through alternating replicas, and counts the results.
func pushConcurrently(t *testing.T, server *apitest.Server, phone *apitest.Client, batches [][]api.PushRow) map[api.PushResultStatus]int {
	clients := []*apitest.Client{phone, phone.WithBaseURL(server.StartReplica().URL)}
	responses, errs := make([]apitest.Response, len(batches)), make([]error, len(batches))
	var requests sync.WaitGroup
	for index, rows := range batches {
		requests.Go(func() {
			responses[index], errs[index] = clients[index%2].TrySend(http.MethodPost, "/sync/push", api.PushRequest{SyncEpoch: phone.SyncEpoch, Rows: rows})
		})
	}
	requests.Wait()

	countByStatus := map[api.PushResultStatus]int{}
	for index, response := range responses {
		require.NoError(t, errs[index])
		for _, result := range apitest.Decode[api.PushResponse](response).Results {
			countByStatus[result.Status]++
		}
	}
	return countByStatus
}

func TestConcurrentPushesApplyEachRowOnce(t *testing.T) {
	server := apitest.StartServer(t)
	phone := server.SignInWithStore("owner@example.com")
	var batches [][]api.PushRow
	for range 20 {
		rows := postest.NewRows(postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 1))))
		batches = append(batches, rows, rows)
	}

	countByStatus := pushConcurrently(t, server, phone, batches)

	assert.Equal(t, map[api.PushResultStatus]int{api.PushResultStatusApplied: 20, api.PushResultStatusDuplicate: 20}, countByStatus)
	pulled := phone.Pull(0, "limit=3")
	assert.Len(t, pulled.Sales, 20)
	assert.EqualValues(t, -20_000, pulled.StockThousandths[tea.ID])
}

func TestConcurrentPaymentsOfOneOrderMoveStockOnce(t *testing.T) {
	server := apitest.StartServer(t)
	phone := server.SignInWithStore("owner@example.com")
	order := postest.NewOrder(postest.NewLine(tea, 1))
	phone.Apply(postest.SaveOrder(order))
	var batches [][]api.PushRow
	for range 8 {
		batches = append(batches, postest.NewRows(postest.PayOrder(postest.NewOrderSale(order, order.Lines...))))
	}

	pushConcurrently(t, server, phone, batches)

	assert.Len(t, listSales(phone, "&isPaidTwice=true").Sales, 7)
	assert.EqualValues(t, -1_000, phone.Pull(0).StockThousandths[tea.ID])
}

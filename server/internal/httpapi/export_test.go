package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

func requestExport(phone *apitest.Client, from, to string) apitest.Response {
	return phone.Get(fmt.Sprintf("/exports/transactions?from=%s&to=%s", from, to))
}

// readExportedRows returns the formatted cells below the header.
func readExportedRows(t testing.TB, response apitest.Response) [][]string {
	t.Helper()
	response.RequireStatus(http.StatusOK)
	file, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	defer func() { assert.NoError(t, file.Close()) }()
	rows, err := file.GetRows("Transactions")
	require.NoError(t, err)
	return rows[1:]
}

func startProStore(t testing.TB) *apitest.Client {
	t.Helper()
	server := apitest.StartServer(t)
	phone := server.SignInWithStore("owner@example.com")
	server.Exec(`UPDATE users SET pro_until = now() + interval '1 day'`)
	return phone
}

func TestExportHasTheSalesOfTheRangeOldestFirst(t *testing.T) {
	phone := startStore(t)
	for _, dayOffset := range []int{-100, -102, -101, -103} {
		pushSales(phone, 1, dayOffset)
	}

	rows := readExportedRows(t, requestExport(phone, postest.GetDate(-102), postest.GetDate(-101)))

	require.Len(t, rows, 2)
	assert.Equal(t, []string{postest.GetDate(-102), postest.GetDate(-101)}, []string{rows[0][0], rows[1][0]})
}

func TestExportIsNotLimitedToAPageOfHistory(t *testing.T) {
	phone := startStore(t)
	pushSales(phone, 230, 0)

	assert.Len(t, readExportedRows(t, requestExport(phone, postest.GetDate(0), postest.GetDate(0))), 230)
}

func TestExportMarksAVoidedSale(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewSale(postest.NewLine(postest.NewProduct("Sate", 20_000), 2))
	phone.Apply(postest.CompleteSale(sale), postest.VoidSale(sale, 0))

	rows := readExportedRows(t, requestExport(phone, sale.BusinessDate, sale.BusinessDate))

	assert.Equal(t, [][]string{{sale.BusinessDate, "1", "2 × Sate", "40,000", "cash", "voided"}}, rows)
}

func TestExportOver31DaysNeedsPro(t *testing.T) {
	phone := startStore(t)

	requestExport(phone, "2026-01-01", "2026-01-31").RequireStatus(http.StatusOK)
	requestExport(phone, "2026-01-01", "2026-02-01").RequireError(http.StatusForbidden, api.ErrorCodeProRequired)
}

func TestProExportsUpToFiveYears(t *testing.T) {
	phone := startProStore(t)

	requestExport(phone, "2020-01-01", "2024-12-31").RequireStatus(http.StatusOK)
	requestExport(phone, "2020-01-01", "2025-01-01").RequireError(http.StatusBadRequest, api.ErrorCodeRangeTooLong)
	requestExport(phone, "1900-01-01", "2999-12-31").RequireError(http.StatusBadRequest, api.ErrorCodeRangeTooLong)
}

func TestExportRefusesAMalformedRange(t *testing.T) {
	phone := startStore(t)

	requestExport(phone, "2026-02-02", "2026-02-01").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	requestExport(phone, "2026-02-01", "2026-02-30").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

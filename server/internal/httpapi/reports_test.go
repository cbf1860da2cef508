package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

func TestReportSumsOnlyTheSalesOfTheRange(t *testing.T) {
	phone := apitest.StartServer(t).SignInWithStore("owner@example.com")
	tea := postest.NewProduct("Tea", 5000)
	earlierSale := postest.NewSale(postest.NewLine(tea, 7))
	earlierSale.BusinessDate = postest.GetDate(-2)
	phone.Apply(postest.CompleteSale(earlierSale), postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 2))))

	response := phone.Get(fmt.Sprintf("/reports/sales?from=%s&to=%s", postest.GetDate(-1), postest.GetDate(0)))

	assert.EqualValues(t, 10_000, apitest.Decode[api.SalesReport](response).Revenue)
}

func TestReportRefusesMoreThanFiveYears(t *testing.T) {
	phone := apitest.StartServer(t).SignInWithStore("owner@example.com")

	response := phone.Get("/reports/sales?from=2020-01-01&to=2026-01-01")

	response.RequireError(http.StatusBadRequest, api.ErrorCodeRangeTooLong)
}

func TestReportIsRenderedAsPDF(t *testing.T) {
	phone := apitest.StartServer(t).SignInWithStore("owner@example.com")
	crepe := postest.NewProduct("Crêpe 🥞", 5000)
	phone.Apply(postest.SaveProduct(crepe), postest.CompleteSale(postest.NewSale(postest.NewLine(crepe, 2))))

	response := phone.Get(fmt.Sprintf("/reports/sales.pdf?language=id&from=%[1]s&to=%[1]s&previousFrom=%[2]s&previousTo=%[2]s", postest.GetDate(0), postest.GetDate(-1)))

	response.RequireStatus(http.StatusOK)
	assert.True(t, bytes.HasPrefix(response.Body, []byte("%PDF-")))
}

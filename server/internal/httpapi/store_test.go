package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

func TestStoreSetupIsPulledAndARepeatChangesNothing(t *testing.T) {
	phone := apitest.StartServer(t).SignIn("owner@example.com")
	setup, repeat := postest.NewStoreSetup(), postest.NewStoreSetup()
	repeat.Store.Name = "Another name"

	assert.True(t, apitest.Decode[api.Account](phone.Post("/store", setup)).HasStore)
	assert.True(t, apitest.Decode[api.Account](phone.Post("/store", repeat)).HasStore)

	pulled := phone.Pull(0)
	assert.Equal(t, &setup.Store, pulled.Store)
	assert.Equal(t, []api.Employee{setup.Owner}, pulled.Employees)
	assert.Equal(t, setup.Positions, pulled.Positions)
}

func TestStoreSetupRefusesTextThatCannotBeStored(t *testing.T) {
	phone := apitest.StartServer(t).SignIn("owner@example.com")
	setup := postest.NewStoreSetup()
	setup.Store.Name = "Wa\x00rung"

	phone.Post("/store", setup).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestStoreSeesNothingOfAnotherStore(t *testing.T) {
	server := apitest.StartServer(t)
	owner, stranger := server.SignInWithStore("owner@example.com"), server.SignInWithStore("stranger@example.com")
	expected := stranger.Pull(0)
	sale := postest.NewCreditSale("Budi", postest.NewLine(tea, 1))

	owner.Apply(append(listEveryKindOfChange(), postest.CompleteSale(sale), postest.VoidSale(sale, 1))...)

	assert.Equal(t, expected, stranger.Pull(0))
	assert.Empty(t, listSales(stranger, "&search=1").Sales)
	assert.Empty(t, listMovements(stranger, tea))
	assert.Empty(t, apitest.Decode[api.ReceivablePage](stranger.Get("/receivables?to=2999-01-01")).Receivables)
	assert.Empty(t, apitest.Decode[api.DeletionLogPage](stranger.Get("/deletion-logs?to=2999-01-01")).DeletionLogs)
	assert.Empty(t, readExportedRows(t, requestExport(stranger, sale.BusinessDate, sale.BusinessDate)))
	lookup := stranger.Post("/sync/lookup", api.LookupRequest{Ids: []api.ID{sale.ID, tea.ID}})
	assert.Equal(t, api.Changes{Store: expected.Store}, apitest.Decode[api.Changes](lookup))
}

func TestStoreCannotChangeAnotherStoreThroughItsIDs(t *testing.T) {
	server := apitest.StartServer(t)
	owner, stranger := server.SignInWithStore("owner@example.com"), server.SignInWithStore("stranger@example.com")
	sale := postest.NewSale(postest.NewLine(tea, 1))
	rows := postest.NewRows(postest.SaveProduct(tea), postest.CompleteSale(sale))
	apitest.PushRows(owner, rows...)
	expected, expectedPage := owner.Pull(0), listSales(owner, "")

	stranger.RequireRejection(postest.VoidSale(sale, 0), api.RejectionCodeUnknownRecord)
	assert.Equal(t, api.PushResultStatusApplied, apitest.PushRows(stranger, rows...)[1].Status)
	stranger.Apply(postest.DeleteProduct(tea), postest.VoidSale(sale, 0), postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 1))))

	assert.Equal(t, expected, owner.Pull(0))
	assert.Equal(t, expectedPage, listSales(owner, ""))
}

func TestDeletingAUserDeletesOnlyThatStoreData(t *testing.T) {
	server := apitest.StartServer(t)
	countRows := func() int {
		return apitest.QueryValue[int](server, `SELECT (SELECT count(*) FROM records) + (SELECT count(*) FROM sales) +
			(SELECT count(*) FROM stock_movements) + (SELECT count(*) FROM applied_rows)`)
	}
	server.SignInWithStore("kept@example.com").Apply(listEveryKindOfChange()...)
	expected := countRows()
	deleted := server.SignInWithStore("deleted@example.com")
	deleted.Apply(listEveryKindOfChange()...)

	server.Exec("DELETE FROM users WHERE id = $1", deleted.Account.UserID)

	assert.Equal(t, expected, countRows())
}

package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

// pushSales stores saleCount sales of one tea, dated dayOffset days from today.
func pushSales(phone *apitest.Client, saleCount, dayOffset int) []api.Sale {
	sales := make([]api.Sale, saleCount)
	actions := make([]api.Action, saleCount)
	for index := range sales {
		sales[index] = postest.NewSale(postest.NewLine(tea, 1))
		sales[index].BusinessDate = postest.GetDate(dayOffset)
		actions[index] = postest.CompleteSale(sales[index])
	}
	phone.Apply(actions...)
	return sales
}

// listEveryKindOfChange returns actions that leave a store with records of every pulled kind.
func listEveryKindOfChange() []api.Action {
	order := postest.NewOrder(postest.NewLine(tea, 1))
	sale := postest.NewCreditSale("Budi", postest.NewLine(satay, 1))
	option := api.ModifierOption{ID: uuid.New(), Name: "Hot"}
	return []api.Action{
		{SaveCategory: &api.Category{ID: uuid.New(), Name: "Drinks", UpdatedAt: postest.GetTime(0)}},
		{SaveModifierGroup: &api.ModifierGroup{ID: uuid.New(), Name: "Spice", Options: []api.ModifierOption{option}, UpdatedAt: postest.GetTime(0)}},
		postest.SaveProduct(tea, postest.NewRestock(tea, 5)),
		postest.SaveOrder(order),
		postest.CompleteSale(sale),
		postest.RecordRepayment(postest.NewRepayment(sale, 1_000)),
		postest.DeleteProduct(tea),
	}
}

func TestPullMatchesTheContractForEveryKind(t *testing.T) {
	phone := startStore(t)
	phone.Apply(listEveryKindOfChange()...)
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	body := apitest.Decode[map[string]any](phone.Get("/sync/pull?since=0&syncEpoch=" + phone.SyncEpoch))

	require.NoError(t, spec.Components.Schemas["PullResponse"].Value.VisitJSON(body))
	assert.Len(t, body["changes"], len(spec.Components.Schemas["Changes"].Value.Properties))
}

func TestPagesOfAnySizeHoldTheSameRecords(t *testing.T) {
	phone := startStore(t)
	phone.Apply(listEveryKindOfChange()...)
	for _, dayOffset := range []int{-3, 0, -20, 400, -3} {
		pushSales(phone, 4, dayOffset)
	}
	expected := phone.Pull(0)
	require.Len(t, expected.Sales, 21)

	for _, limit := range []int{1, 2, 7} {
		assert.Equal(t, expected, phone.Pull(0, fmt.Sprint("limit=", limit)), "limit %d", limit)
	}
}

func TestPageStopsAtItsLimit(t *testing.T) {
	phone := startStore(t)
	revision := phone.GetRevision()
	pushSales(phone, 5, 0)

	page := phone.PullPage(revision, "limit=3")

	assert.True(t, page.HasMore)
	assert.Equal(t, revision+3, page.Revision)
}

func TestPageStopsNear500Kilobytes(t *testing.T) {
	phone := startStore(t)
	for range 8 {
		lines := make([]api.Line, 200)
		for index := range lines {
			lines[index] = postest.NewLine(tea, 1)
			lines[index].Note = new(strings.Repeat("n", 500))
		}
		phone.Apply(postest.CompleteSale(postest.NewSale(lines...)))
	}

	response := phone.Get("/sync/pull?since=0&syncEpoch=" + phone.SyncEpoch)

	assert.Less(t, len(response.Body), 510_000)
	assert.Len(t, phone.Pull(0).Sales, 8)
}

func TestPullAtTheCurrentRevisionIsEmpty(t *testing.T) {
	phone := startStore(t)
	revision := phone.GetRevision()

	page := phone.PullPage(revision)

	assert.Equal(t, api.Changes{}, page.Changes)
	assert.Equal(t, revision, page.Revision)
	assert.False(t, page.HasMore)
	assert.Equal(t, phone.Account, page.Account)
}

func TestWindowCovers35DaysOfSalesCashEntriesAndLogs(t *testing.T) {
	phone := startStore(t)
	// The day -34 starts the window if midnight has passed since GetDate's base time.
	for _, dayOffset := range []int{-36, -35, -34} {
		void := postest.VoidSale(pushSales(phone, 1, dayOffset)[0], 4_000)
		void.VoidSale.Deletion.BusinessDate = postest.GetDate(dayOffset)
		phone.Apply(void)
	}

	page := phone.PullPage(0)

	windowStartDate := page.ServerTime.UTC().AddDate(0, 0, -35).Format(time.DateOnly)
	assert.Equal(t, windowStartDate, page.WindowStartDate)
	assert.Equal(t, windowStartDate, (*page.Changes.Sales)[0].BusinessDate)
	assert.Equal(t, windowStartDate, (*page.Changes.CashEntries)[0].BusinessDate)
	assert.Equal(t, windowStartDate, (*page.Changes.DeletionLogs)[0].Deletion.BusinessDate)
}

// pushOldOpenItems stores an open order and an open receivable of 90 days ago, and returns the
// actions that close both on that date.
func pushOldOpenItems(phone *apitest.Client) []api.Action {
	order := postest.NewOrder(postest.NewLine(tea, 1))
	creditSale := postest.NewCreditSale("Budi", postest.NewLine(tea, 1))
	payment, repayment := postest.NewOrderSale(order, order.Lines...), postest.NewRepayment(creditSale, creditSale.Total)
	date := postest.GetDate(-90)
	order.BusinessDate, creditSale.BusinessDate, payment.BusinessDate, repayment.BusinessDate = date, date, date, date
	phone.Apply(postest.SaveOrder(order), postest.CompleteSale(creditSale))
	return []api.Action{postest.PayOrder(payment), postest.RecordRepayment(repayment)}
}

func TestFirstPullHasOpenItemsOfAnyAge(t *testing.T) {
	phone := startStore(t)
	pushOldOpenItems(phone)

	pulled := phone.Pull(0)

	assert.Len(t, pulled.Orders, 1)
	assert.Len(t, pulled.Receivables, 1)
	assert.Empty(t, pulled.Sales)
}

func TestFirstPullHasAnOldPaidOrderThatIsInProgress(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 1))
	sale.BusinessDate = postest.GetDate(-90)

	phone.Apply(api.Action{CompleteSale: &api.SaleCompletion{Sale: sale, IsInProgress: new(true)}})

	assert.Len(t, phone.Pull(0).Orders, 1)
}

func TestFirstPullOmitsItemsClosedBeforeTheWindow(t *testing.T) {
	phone := startStore(t)
	phone.Apply(pushOldOpenItems(phone)...)

	pulled := phone.Pull(0, "limit=1")

	assert.Empty(t, pulled.Orders)
	assert.Empty(t, pulled.Receivables)
}

func TestPhoneThatSawAnItemOpenLearnsOfItsBackdatedClosing(t *testing.T) {
	phone := startStore(t)
	closingActions := pushOldOpenItems(phone)
	firstPage := phone.PullPage(0)

	phone.Apply(closingActions...)

	changes := phone.PullPage(firstPage.Revision, fmt.Sprint("baselineRevision=", firstPage.BaselineRevision)).Changes
	assert.Equal(t, api.OrderStatusPaid, requireOnly(t, *changes.Orders).Status)
	assert.Equal(t, api.ReceivableStatusPaid, requireOnly(t, *changes.Receivables).Status)
}

func TestPullWithAStaleEpochReturnsTheCurrentOne(t *testing.T) {
	phone := startStore(t)

	failure := phone.Get("/sync/pull?since=0&syncEpoch=stale").RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)

	assert.Equal(t, &phone.SyncEpoch, failure.SyncEpoch)
}

func TestLookupReturnsEveryKindWithAnIDAndTheStore(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewCreditSale("Budi", postest.NewLine(tea, 1))
	sale.BusinessDate = postest.GetDate(-90)
	phone.Apply(postest.SaveProduct(tea), postest.SaveProduct(rice), postest.CompleteSale(sale), postest.VoidSale(sale, 1_000))

	response := phone.Post("/sync/lookup", api.LookupRequest{Ids: []api.ID{sale.ID, sale.ID, tea.ID, uuid.New()}})

	changes := apitest.Decode[map[string]json.RawMessage](response)
	assert.Len(t, changes, 7)
	assert.Contains(t, changes, "store")
	for _, kind := range []string{"products", "stockLevels", "sales", "receivables", "cashEntries", "deletionLogs"} {
		var records []any
		require.NoError(t, json.Unmarshal(changes[kind], &records), kind)
		assert.Len(t, records, 1, kind)
	}
}

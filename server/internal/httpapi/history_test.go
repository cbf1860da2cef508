package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

// listSales requests the last 400 days. parameters is empty or starts with an ampersand.
func listSales(phone *apitest.Client, parameters string) api.SalePage {
	return apitest.Decode[api.SalePage](phone.Get(fmt.Sprintf("/sales?from=%s&to=%s%s", postest.GetDate(-400), postest.GetDate(0), parameters)))
}

// readAllPages follows nextCursor from path, which must end where a parameter can start.
func readAllPages[Page, Item any](phone *apitest.Client, path string, splitPage func(Page) ([]Item, *string)) []Item {
	items, cursor := splitPage(apitest.Decode[Page](phone.Get(path)))
	for cursor != nil {
		var nextItems []Item
		nextItems, cursor = splitPage(apitest.Decode[Page](phone.Get(path + "cursor=" + url.QueryEscape(*cursor))))
		items = append(items, nextItems...)
	}
	return items
}

func TestSalesArePagedNewestFirstWithinTheRange(t *testing.T) {
	phone := startStore(t)
	var sales []api.Sale
	for index := range 200 {
		sale := postest.NewSale(postest.NewLine(tea, 1))
		// Later dates have earlier times, so the date must lead the sort.
		sale.BusinessDate, sale.PaidAt = postest.GetDate(-100-index/40), postest.GetTime(index/40*100-index%40)
		sales = append(sales, sale)
		phone.Apply(postest.CompleteSale(sale))
	}

	path := fmt.Sprintf("/sales?from=%s&to=%s&", postest.GetDate(-103), postest.GetDate(-101))
	actual := readAllPages(phone, path, func(page api.SalePage) ([]api.Sale, *string) { return page.Sales, page.NextCursor })

	assert.Equal(t, sales[40:160], actual)
}

func TestSalesWithOneTimeAreEachListedOnce(t *testing.T) {
	phone := startStore(t)
	sales := pushSales(phone, 120, 0)

	path := fmt.Sprintf("/sales?from=%[1]s&to=%[1]s&", postest.GetDate(0))
	actual := readAllPages(phone, path, func(page api.SalePage) ([]api.Sale, *string) { return page.Sales, page.NextCursor })

	assert.ElementsMatch(t, sales, actual)
}

func TestDayTotalsCoverTheWholeDayWithoutVoidedSales(t *testing.T) {
	phone := startStore(t)
	sales := pushSales(phone, 60, 0)
	phone.Apply(postest.VoidSale(sales[0], 0))

	page := listSales(phone, "")

	assert.Len(t, page.Sales, 50)
	assert.Equal(t, []api.GroupTotals{{Key: postest.GetDate(0), Revenue: 59 * 4_000, SaleCount: 59}}, page.Days)
}

func TestMethodFilterTotalsOnlyThatPartOfASplitSale(t *testing.T) {
	phone := startStore(t)
	split := postest.NewSale(postest.NewLine(satay, 1))
	split.Transactions = []api.Transaction{
		{Method: api.PaymentMethodEwallet, Amount: 5_000},
		{Method: api.PaymentMethodTransfer, Amount: 13_000},
		{Method: api.PaymentMethodEwallet, Amount: 2_000},
	}
	phone.Apply(postest.CompleteSale(split), postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 1))))

	page := listSales(phone, "&method=ewallet")

	assert.Equal(t, []api.Sale{split}, page.Sales)
	assert.Equal(t, []api.GroupTotals{{Key: postest.GetDate(0), Revenue: 7_000, SaleCount: 1}}, page.Days)
}

func TestSalesSearchMatchesNumbersAndNames(t *testing.T) {
	phone := startStore(t)
	plain, lettered, credit := postest.NewSale(postest.NewLine(tea, 1)), postest.NewSale(postest.NewLine(tea, 1)), postest.NewCreditSale("André  Wijaya", postest.NewLine(tea, 1))
	plain.Number = 12
	lettered.Number, lettered.DeviceLetter, lettered.Name = 12, new("B"), new("Terrace")
	outsideRange := postest.NewCreditSale("Andre Wijaya", postest.NewLine(tea, 1))
	outsideRange.BusinessDate = postest.GetDate(-500)
	phone.Apply(postest.CompleteSale(plain), postest.CompleteSale(lettered), postest.CompleteSale(credit), postest.CompleteSale(outsideRange))

	for search, expected := range map[string][]api.Sale{
		"12":        {plain, lettered},
		"#12":       {plain, lettered},
		"B-12":      {lettered},
		" b12 ":     {lettered},
		"A-12":      {},
		"TERR":      {lettered},
		"andre wij": {credit},
		"%":         {},
	} {
		assert.ElementsMatch(t, expected, listSales(phone, "&search="+url.QueryEscape(search)).Sales, search)
	}
}

func TestPaidTwiceFilterFindsTheSecondPayment(t *testing.T) {
	phone := startStore(t)
	order := postest.NewOrder(postest.NewLine(tea, 1))
	first, second := postest.NewOrderSale(order, order.Lines...), postest.NewOrderSale(order, order.Lines...)
	phone.Apply(postest.PayOrder(first), postest.PayOrder(second))

	assert.Equal(t, second.ID, requireOnly(t, listSales(phone, "&isPaidTwice=true").Sales).ID)
	assert.Equal(t, first.ID, requireOnly(t, listSales(phone, "&isPaidTwice=false").Sales).ID)
}

func TestClosedReceivablesArePagedUpToADate(t *testing.T) {
	phone := startStore(t)
	var closedIDs []api.ID
	for index := range 60 {
		sale := postest.NewCreditSale("Budi", postest.NewLine(tea, 1))
		repayment := postest.NewRepayment(sale, sale.Total)
		repayment.BusinessDate = postest.GetDate(-index)
		phone.Apply(postest.CompleteSale(sale), postest.RecordRepayment(repayment))
		closedIDs = append(closedIDs, sale.ID)
	}
	phone.Apply(postest.CompleteSale(postest.NewCreditSale("Open debt", postest.NewLine(tea, 1))))

	actualIDs := readAllPages(phone, "/receivables?to="+postest.GetDate(-5)+"&", func(page api.ReceivablePage) (ids []api.ID, cursor *string) {
		for _, receivable := range page.Receivables {
			ids = append(ids, receivable.ID)
		}
		return ids, page.NextCursor
	})

	assert.Equal(t, closedIDs[5:], actualIDs)
}

func TestDeletionLogsArePagedUpToADate(t *testing.T) {
	phone := startStore(t)
	var names []string
	for index := range 60 {
		product := postest.NewProduct(fmt.Sprint("Product ", index), 1_000)
		deletion := postest.DeleteProduct(product)
		deletion.DeleteProduct.Deletion.BusinessDate = postest.GetDate(-index)
		phone.Apply(postest.SaveProduct(product), deletion)
		names = append(names, product.Name)
	}

	actualNames := readAllPages(phone, "/deletion-logs?to="+postest.GetDate(-5)+"&", func(page api.DeletionLogPage) (titles []string, cursor *string) {
		for _, log := range page.DeletionLogs {
			titles = append(titles, log.Title)
		}
		return titles, page.NextCursor
	})

	assert.Equal(t, names[5:], actualNames)
}

func listMovements(phone *apitest.Client, product api.Product) []api.StockMovement {
	return readAllPages(phone, fmt.Sprintf("/products/%s/movements?", product.ID), func(page api.StockMovementPage) ([]api.StockMovement, *string) {
		return page.Movements, page.NextCursor
	})
}

func TestMovementsOfAProductArePagedNewestFirst(t *testing.T) {
	phone := startStore(t)
	var movements []api.StockMovement
	for index := range 60 {
		movement := postest.NewRestock(tea, 1)
		movement.At = postest.GetTime(index)
		phone.Apply(api.Action{AdjustStock: &movement}, api.Action{AdjustStock: new(postest.NewRestock(rice, 1))})
		movements = append(movements, movement)
	}
	slices.Reverse(movements)

	assert.Equal(t, movements, listMovements(phone, tea))
}

func TestSaleAndVoidWriteOppositeMovements(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 3))
	phone.Apply(postest.CompleteSale(sale), postest.VoidSale(sale, 0))

	var actual []string
	for _, movement := range listMovements(phone, tea) {
		actual = append(actual, fmt.Sprint(movement.Reason, " ", movement.DeltaThousandths, " ", *movement.SaleID))
	}

	assert.Equal(t, []string{"void 3000 " + sale.ID.String(), "sale -3000 " + sale.ID.String()}, actual)
}

func TestHistoryRefusesBadParameters(t *testing.T) {
	phone := startStore(t)

	for _, path := range []string{
		"/sales?from=2026-02-30&to=2026-03-01",
		"/sales?from=0000-01-01&to=2026-03-01",
		"/sales?from=2026-03-02&to=2026-03-01",
		"/sales?from=2026-03-01&to=2026-03-01&search=%00",
		"/sales?from=2026-03-01&to=2026-03-01&search=%ff",
		"/sales?from=2026-03-01&to=2026-03-01&method=barter",
		"/sales?from=2026-03-01&to=2026-03-01&cursor=nonsense",
		"/receivables?to=2026-13-01",
		"/deletion-logs?to=2026-03-01&cursor=2026-02-30_2026-03-01T00:00:00Z_" + tea.ID.String(),
		"/products/" + tea.ID.String() + "/movements?cursor=__",
		"/products/not-an-id/movements",
	} {
		phone.Get(path).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

var (
	tea   = postest.NewProduct("Tea", 4_000)
	satay = postest.NewProduct("Satay", 20_000)
	rice  = postest.NewProduct("Rice", 5_000)
)

// startStore returns the first phone of a new store on a new server.
func startStore(t testing.TB) *apitest.Client {
	t.Helper()
	return apitest.StartServer(t).SignInWithStore("owner@example.com")
}

// requireOnly returns the single item of a list.
func requireOnly[T any](t *testing.T, items []T) T {
	t.Helper()
	require.Len(t, items, 1)
	return items[0]
}

func TestSaleReachesASecondDeviceUnchanged(t *testing.T) {
	server := apitest.StartServer(t)
	sale := postest.NewSale(postest.NewLine(tea, 2), postest.NewLine(satay, 1))
	sale.Name, sale.Note = new(`Bu "Sri" <é> ? @x $1`), new("🌶️\n'; --")

	server.SignInWithStore("owner@example.com").Apply(postest.CompleteSale(sale))

	pulled := server.SignIn("owner@example.com").Pull(0)
	assert.Equal(t, []api.Sale{sale}, pulled.Sales)
	assert.Empty(t, pulled.Orders)
}

func TestResentSaleIsStoredOnce(t *testing.T) {
	phone := startStore(t)
	phone.Apply(postest.SaveProduct(tea, postest.NewRestock(tea, 10)))
	rows := postest.NewRows(postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 2))))
	apitest.PushRows(phone, rows...)

	results := apitest.PushRows(phone, rows...)

	assert.Equal(t, api.PushResultStatusDuplicate, results[0].Status)
	pulled := phone.Pull(0)
	assert.Len(t, pulled.Sales, 1)
	assert.EqualValues(t, 8_000, pulled.StockThousandths[tea.ID])
}

func TestStoredSaleIDInANewRowOnlyCorrectsTheSender(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 2))
	phone.Apply(postest.CompleteSale(sale))
	revision := phone.GetRevision()
	changed := sale
	changed.Number = 99

	phone.Apply(postest.CompleteSale(changed))

	pulled := phone.Pull(revision)
	assert.Equal(t, []api.Sale{sale}, pulled.Sales)
	assert.EqualValues(t, -2_000, pulled.StockThousandths[tea.ID])
}

func TestFirstSalesOfTwoOfflinePhonesAreBothKept(t *testing.T) {
	phone := startStore(t)
	first := postest.NewSale(postest.NewLine(postest.NewProduct("Soup", 8_000), 1))
	second := postest.NewSale(postest.NewLine(postest.NewProduct("Noodles", 11_000), 1))
	first.DeviceLetter, second.DeviceLetter = new("A"), new("B")

	phone.Apply(postest.CompleteSale(first))
	phone.Apply(postest.CompleteSale(second))

	page := listSales(phone, "")
	assert.ElementsMatch(t, []api.Sale{first, second}, page.Sales)
	assert.EqualValues(t, 19_000, requireOnly(t, page.Days).Revenue)
}

func TestSaleDrawsOnTheStockThatEachLineNames(t *testing.T) {
	phone := startStore(t)
	ownStock, sharedStock, untracked := postest.NewLine(tea, 1), postest.NewLine(tea, 2), postest.NewLine(rice, 3)
	ownStock.VariantID, ownStock.StockSource = new(uuid.New()), new(api.LineStockSourceVariant)
	sharedStock.VariantID = new(uuid.New())
	untracked.StockSource = nil

	phone.Apply(postest.CompleteSale(postest.NewSale(ownStock, sharedStock, untracked)))

	assert.Equal(t, map[api.ID]int64{*ownStock.VariantID: -1_000, tea.ID: -2_000}, phone.Pull(0).StockThousandths)
}

func TestSaleOfADeletedProductIsAccepted(t *testing.T) {
	phone := startStore(t)
	phone.Apply(postest.SaveProduct(tea), postest.DeleteProduct(tea))

	phone.Apply(postest.CompleteSale(postest.NewSale(postest.NewLine(tea, 1))))

	assert.Len(t, phone.Pull(0).Sales, 1)
}

func TestLineTotalMustRoundHalfUp(t *testing.T) {
	phone := startStore(t)
	line := api.Line{ID: uuid.New(), Name: "Rice", UnitLabel: new(api.UnitLabelKg), UnitPrice: 12_500, QuantityThousandths: 1_005}

	line.LineTotal = 12_562
	phone.RequireRejection(postest.CompleteSale(postest.NewSale(line)), api.RejectionCodeInvalidRow)
	line.LineTotal = 12_563
	phone.Apply(postest.CompleteSale(postest.NewSale(line)))
}

func TestPhoneCannotSetTheServerPropertiesOfASale(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 1))
	pushed := sale
	pushed.IsPaidTwice, pushed.Void = new(true), new(postest.NewDeletion("Forged"))

	phone.Apply(postest.CompleteSale(pushed))

	assert.Equal(t, []api.Sale{sale}, phone.Pull(0).Sales)
}

func TestVoidOnTwoPhonesRestoresStockOnce(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 4))
	phone.Apply(postest.SaveProduct(tea, postest.NewRestock(tea, 20)), postest.CompleteSale(sale))
	first, second := postest.VoidSale(sale, 16_000), postest.VoidSale(sale, 15_000)
	second.VoidSale.Deletion.Reason = "Second reason"
	phone.Apply(first)
	revision := phone.GetRevision()

	phone.Apply(second)

	pulled := phone.Pull(revision)
	assert.EqualValues(t, 20_000, pulled.StockThousandths[tea.ID])
	assert.Equal(t, &first.VoidSale.Deletion, requireOnly(t, pulled.Sales).Void)
	assert.EqualValues(t, 16_000, requireOnly(t, pulled.CashEntries).Amount)
	assert.Equal(t, api.DeletionLog{
		ID: sale.ID, Entity: api.DeletionLogEntityTransaction, Title: "1", Amount: 16_000,
		Lines: sale.Lines, Deletion: first.VoidSale.Deletion,
	}, requireOnly(t, pulled.DeletionLogs))
}

func TestRefundOfASecondVoidIsKeptWhenTheFirstRefundedNothing(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewCreditSale("Budi", postest.NewLine(satay, 1))
	phone.Apply(postest.CompleteSale(sale), postest.VoidSale(sale, 0))
	require.Empty(t, phone.Pull(0).CashEntries)

	phone.Apply(postest.VoidSale(sale, 5_000))

	entry := requireOnly(t, phone.Pull(0).CashEntries)
	assert.Equal(t, sale.ID, entry.ID)
	assert.Equal(t, api.CashEntryKindRefund, entry.Kind)
	assert.EqualValues(t, 5_000, entry.Amount)
}

func TestVoidCancelsTheOrderAndEndsItsPreparation(t *testing.T) {
	phone := startStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 1))
	phone.Apply(api.Action{CompleteSale: &api.SaleCompletion{Sale: sale, IsInProgress: new(true)}})
	require.True(t, requireOnly(t, phone.Pull(0).Orders).IsInProgress)

	phone.Apply(postest.VoidSale(sale, 0))

	order := requireOnly(t, phone.Pull(0).Orders)
	assert.Equal(t, api.OrderStatusCancelled, order.Status)
	assert.False(t, order.IsInProgress)
}

func TestVoidOfAnUnknownSaleIsRejected(t *testing.T) {
	sale := postest.NewSale(postest.NewLine(tea, 1))

	startStore(t).RequireRejection(postest.VoidSale(sale, 0), api.RejectionCodeUnknownRecord)
}

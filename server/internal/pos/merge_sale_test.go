package pos_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

func TestOpenOrderMovesStockOnlyWhenPaid(t *testing.T) {
	store := newMemoryStore(t)
	order := postest.NewOrder(postest.NewLine(tea, 3))

	store.apply(postest.SaveProduct(tea, postest.NewRestock(tea, 12)), postest.SaveOrder(order))
	assert.EqualValues(t, 12_000, store.getStockThousandths(tea))

	store.apply(postest.PayOrder(postest.NewOrderSale(order, order.Lines...)))
	assert.EqualValues(t, 9_000, store.getStockThousandths(tea))
}

func TestUnpaidLinesMoveToANewOrderWithTheSameNumberAndName(t *testing.T) {
	table := newOpenTable(t)

	sale := table.pay(table.teaLine)

	paidOrder, newOrder := table.getOrder(table.order.ID), requireOnly(t, table.listOpenOrders())
	assert.Equal(t, []api.Line{table.teaLine}, paidOrder.Lines)
	assert.Equal(t, &sale.ID, paidOrder.SaleID)
	expected := table.order
	expected.ID, expected.UpdatedAt, expected.Lines = newOrder.ID, newOrder.UpdatedAt, []api.Line{table.satayLine}
	assert.Equal(t, expected, newOrder)
}

func TestLineRemovedAtPaymentDoesNotMove(t *testing.T) {
	table := newOpenTable(t)
	payment := postest.PayOrder(postest.NewOrderSale(table.order, table.teaLine))
	payment.CompleteSale.RemovedLineIds = &[]api.ID{table.satayLine.ID}

	table.apply(payment)

	assert.Empty(t, table.listOpenOrders())
}

func TestPaymentKeepsTheOrderInProgress(t *testing.T) {
	store := newMemoryStore(t)
	order := postest.NewOrder(postest.NewLine(tea, 1), postest.NewLine(rice, 1))
	order.IsInProgress = true

	store.apply(postest.SaveOrder(order), postest.PayOrder(postest.NewOrderSale(order, order.Lines[0])))

	assert.True(t, store.getOrder(order.ID).IsInProgress)
	assert.True(t, requireOnly(t, store.listOpenOrders()).IsInProgress)
}

func TestPaymentThatArrivesBeforeItsOrderCreatesItPaid(t *testing.T) {
	store := newMemoryStore(t)
	order := postest.NewOrder(postest.NewLine(tea, 1))

	store.apply(postest.PayOrder(postest.NewOrderSale(order, order.Lines...)))
	store.apply(postest.SaveOrder(order))

	assert.Equal(t, api.OrderStatusPaid, requireOnly(t, listRecords[api.Order](store, pos.KindOrder)).Status)
}

func TestPaymentBeatsALaterEdit(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine, table.satayLine)
	expected := table.getOrder(table.order.ID)
	edit := postest.SaveLines(table.order, 900, withQuantity(table.teaLine, 5))
	edit.SaveOrder.RemovedLineIds, edit.SaveOrder.Order.Name = postest.ListLineIDs(table.satayLine), new("Renamed")

	table.apply(edit)

	assert.Equal(t, expected, table.getOrder(table.order.ID))
	assert.Contains(t, table.changedKeys, pos.Key{Kind: pos.KindOrder, ID: table.order.ID})
}

func TestPaymentBeatsALaterCancellation(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine, table.satayLine)

	table.apply(postest.CancelOrder(table.order, table.teaLine, table.satayLine))

	assert.Equal(t, api.OrderStatusPaid, table.getOrder(table.order.ID).Status)
	assert.Contains(t, table.changedKeys, pos.Key{Kind: pos.KindOrder, ID: table.order.ID})
	assert.Empty(t, table.listLogs())
}

func TestPaymentBeatsAnEarlierCancellation(t *testing.T) {
	table := newOpenTable(t)
	table.apply(postest.CancelOrder(table.order, table.teaLine, table.satayLine))

	sale := table.pay(table.teaLine, table.satayLine)

	assert.Nil(t, sale.IsPaidTwice)
	assert.Equal(t, api.OrderStatusPaid, table.getOrder(table.order.ID).Status)
	assert.Empty(t, table.listLogs())
}

func TestCancelledLineOutsideALaterPaymentStaysLogged(t *testing.T) {
	table := newOpenTable(t)
	table.apply(postest.CancelOrder(table.order, table.teaLine, table.satayLine))

	table.pay(table.teaLine)

	log := requireOnly(t, table.listLogs())
	assert.Equal(t, []api.Line{table.satayLine}, log.Lines)
	assert.NotEqual(t, table.order.ID, log.ID)
	assert.Empty(t, table.listOpenOrders())
}

func TestSecondPaymentBecomesItsOwnFlaggedOrder(t *testing.T) {
	table := newOpenTable(t)
	first := table.pay(table.teaLine, table.satayLine)

	second := table.pay(table.teaLine, table.satayLine)

	assert.Equal(t, new(true), second.IsPaidTwice)
	assert.Equal(t, &second.ID, table.getOrder(second.OrderID).SaleID)
	assert.Equal(t, &first.ID, table.getOrder(table.order.ID).SaleID)
	assert.Equal(t, first, table.getSale(first.ID))
}

func TestSecondPaymentCorrectsTheOrderAndStockOfItsSender(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)

	table.pay(table.teaLine)

	assert.Subset(t, table.changedKeys, []pos.Key{{Kind: pos.KindOrder, ID: table.order.ID}, {Kind: pos.KindStockLevel, ID: tea.ID}})
}

func TestSecondPaymentMovesStockOnlyForUnpaidLines(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)

	table.pay(table.teaLine, table.satayLine)

	assert.EqualValues(t, -1_000, table.getStockThousandths(tea))
	assert.EqualValues(t, -1_000, table.getStockThousandths(satay))
	assert.Empty(t, table.listOpenOrders())
}

func TestMovedLinePaidUnderBothOrderIDsIsPaidTwice(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)
	newOrder := requireOnly(t, table.listOpenOrders())
	table.pay(table.teaLine, table.satayLine)
	sale := postest.NewOrderSale(newOrder, table.satayLine)

	table.apply(postest.PayOrder(sale))

	assert.Equal(t, new(true), table.getSale(sale.ID).IsPaidTwice)
	assert.EqualValues(t, -1_000, table.getStockThousandths(satay))
}

func TestMovedLinePaidInANewCartClosesItsOrder(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)
	sale := postest.NewSale(table.satayLine)

	table.apply(postest.CompleteSale(sale))

	assert.Nil(t, table.getSale(sale.ID).IsPaidTwice)
	assert.Empty(t, table.listOpenOrders())
}

func TestVoidOfASecondPaymentRestoresOnlyTheStockThatItMoved(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)
	second := table.pay(table.teaLine, table.satayLine)

	table.apply(postest.VoidSale(second, 0))

	assert.EqualValues(t, -1_000, table.getStockThousandths(tea))
	assert.EqualValues(t, 0, table.getStockThousandths(satay))
	assert.Equal(t, api.OrderStatusPaid, table.getOrder(table.order.ID).Status)
	assert.Equal(t, api.OrderStatusCancelled, table.getOrder(second.OrderID).Status)
}

func TestVoidOfASecondPaymentCorrectsTheOrderThatItNamed(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)
	second := table.pay(table.teaLine)

	table.apply(postest.VoidSale(second, 0))

	assert.Contains(t, table.changedKeys, pos.Key{Kind: pos.KindOrder, ID: table.order.ID})
}

func TestPaymentAfterAVoidIsNotPaidTwice(t *testing.T) {
	table := newOpenTable(t)
	table.apply(postest.VoidSale(table.pay(table.teaLine), 0))

	second := table.pay(table.teaLine)

	assert.Nil(t, second.IsPaidTwice)
	assert.EqualValues(t, -1_000, table.getStockThousandths(tea))
}

func TestBatchOfNewSalesTakesOneLoad(t *testing.T) {
	store := newMemoryStore(t)
	store.apply(postest.SaveProduct(tea, postest.NewRestock(tea, 5)))
	store.loadCount = 0

	store.apply(postest.CompleteSale(postest.NewSale(createLines(3)...)), postest.CompleteSale(postest.NewCreditSale("Budi", createLines(3)...)))

	require.Equal(t, 1, store.loadCount)
}

func TestOrderCreatedByASaleKeepsTheDateOfItsNumber(t *testing.T) {
	store := newMemoryStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 1))
	sale.OrderDate = new(postest.GetDate(-1))

	store.apply(postest.PayOrder(sale))

	assert.Equal(t, postest.GetDate(-1), store.getOrder(sale.OrderID).BusinessDate)
}

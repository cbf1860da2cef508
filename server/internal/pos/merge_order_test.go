package pos_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

// openTable is a saved order of tea, to which one phone has added satay that another has not seen.
type openTable struct {
	*memoryStore
	order     api.Order
	teaLine   api.Line
	satayLine api.Line
}

func newOpenTable(t *testing.T) openTable {
	table := openTable{memoryStore: newMemoryStore(t), teaLine: postest.NewLine(tea, 1), satayLine: postest.NewLine(satay, 1)}
	table.order = postest.NewOrder(table.teaLine)
	table.apply(postest.SaveOrder(table.order), postest.SaveLines(table.order, 10, table.satayLine))
	return table
}

// pay pushes a payment of the order by a phone that knows only the given lines.
func (table openTable) pay(lines ...api.Line) api.Sale {
	sale := postest.NewOrderSale(table.order, lines...)
	table.apply(postest.PayOrder(sale))
	return table.getSale(sale.ID)
}

func withQuantity(line api.Line, unitCount int64) api.Line {
	line.QuantityThousandths, line.LineTotal = unitCount*1000, unitCount*line.UnitPrice
	return line
}

func createLines(lineCount int) []api.Line {
	lines := make([]api.Line, lineCount)
	for index := range lines {
		lines[index] = postest.NewLine(tea, 1)
	}
	return lines
}

func TestAdditionsOfTwoPhonesBothSurvive(t *testing.T) {
	table := newOpenTable(t)
	riceLine := postest.NewLine(rice, 1)

	table.apply(postest.SaveLines(table.order, 5, riceLine))

	assert.Equal(t, []api.Line{table.teaLine, table.satayLine, riceLine}, table.getOrder(table.order.ID).Lines)
}

func TestEachLineKeepsItsLatestEdit(t *testing.T) {
	table := newOpenTable(t)
	table.apply(postest.SaveLines(table.order, 30, withQuantity(table.teaLine, 3)))

	table.apply(postest.SaveLines(table.order, 20, withQuantity(table.teaLine, 2), withQuantity(table.satayLine, 2)))

	assert.Equal(t, []api.Line{withQuantity(table.teaLine, 3), withQuantity(table.satayLine, 2)}, table.getOrder(table.order.ID).Lines)
}

func TestOrderKeepsItsLatestNameAndItsFirstNumber(t *testing.T) {
	table := newOpenTable(t)
	newer, older := table.order, table.order
	newer.Name, newer.Number, older.Name = new("Newer"), 99, new("Older")

	table.apply(postest.SaveLines(newer, 30), postest.SaveLines(older, 20))

	assert.Equal(t, "Newer", *table.getOrder(table.order.ID).Name)
	assert.Equal(t, table.order.Number, table.getOrder(table.order.ID).Number)
}

func TestRemovedLineStaysRemoved(t *testing.T) {
	table := newOpenTable(t)

	table.apply(postest.RemoveLines(table.order, 20, table.teaLine), postest.SaveLines(table.order, 30, withQuantity(table.teaLine, 2)))

	assert.Equal(t, []api.Line{table.satayLine}, table.getOrder(table.order.ID).Lines)
}

func TestOrderLeftWithoutLinesCloses(t *testing.T) {
	table := newOpenTable(t)

	table.apply(postest.RemoveLines(table.order, 20, table.teaLine), postest.RemoveLines(table.order, 21, table.satayLine))

	assert.Equal(t, api.OrderStatusCancelled, table.getOrder(table.order.ID).Status)
	assert.Empty(t, table.listLogs())
}

func TestEmptiedOrderReopensForAnAddition(t *testing.T) {
	table := newOpenTable(t)
	riceLine := postest.NewLine(rice, 1)
	table.apply(postest.RemoveLines(table.order, 20, table.teaLine, table.satayLine))

	table.apply(postest.SaveLines(table.order, 15, riceLine))

	order := requireOnly(t, table.listOpenOrders())
	assert.Equal(t, table.order.ID, order.ID)
	assert.Equal(t, []api.Line{riceLine}, order.Lines)
}

func TestAdditionsPast200LinesSplitTheOrder(t *testing.T) {
	store := newMemoryStore(t)
	lines := createLines(230)
	order := postest.NewOrder(lines[:190]...)

	store.apply(postest.SaveOrder(order), postest.SaveLines(order, 1, lines[190:200]...), postest.SaveLines(order, 2, lines[200:]...))

	var actual [][]api.Line
	for _, openOrder := range store.listOpenOrders() {
		actual = append(actual, openOrder.Lines)
	}
	assert.ElementsMatch(t, [][]api.Line{lines[:200], lines[200:]}, actual)
}

func TestAdditionPastTheMaximumTotalSplitsTheOrder(t *testing.T) {
	store := newMemoryStore(t)
	gold := postest.NewProduct("Gold", pos.MaxPrice)
	order := postest.NewOrder(postest.NewLine(gold, 9_999))

	store.apply(postest.SaveOrder(order), postest.SaveLines(order, 1, postest.NewLine(gold, 9_999)))

	assert.Len(t, store.listOpenOrders(), 2)
}

func TestOnlyAnAddedLineRestartsPreparation(t *testing.T) {
	store := newMemoryStore(t)
	order := postest.NewOrder(postest.NewLine(tea, 1))
	order.IsInProgress = true
	store.apply(postest.SaveOrder(order), postest.MarkOrderReady(order.ID))

	store.apply(postest.SaveLines(order, 10, withQuantity(order.Lines[0], 2)))
	assert.False(t, store.getOrder(order.ID).IsInProgress)

	store.apply(postest.SaveLines(order, 20, postest.NewLine(rice, 1)))
	assert.True(t, store.getOrder(order.ID).IsInProgress)
}

func TestCancellationLogsTheDiscountedTotalOnce(t *testing.T) {
	store := newMemoryStore(t)
	order := postest.NewOrder(postest.NewLine(postest.NewProduct("Wrap", 1_235), 1))
	order.Discount, order.IsInProgress = &api.Discount{Kind: api.DiscountKindPercent, Value: 1_000}, true
	first, second := postest.CancelOrder(order, order.Lines...), postest.CancelOrder(order, order.Lines...)
	second.CancelOrder.Deletion.Reason = "Second reason"
	store.apply(postest.SaveOrder(order), first)

	store.apply(second)

	assert.Equal(t, api.DeletionLog{
		ID: order.ID, Entity: api.DeletionLogEntityOrder, Title: "B-7", Amount: 1_111,
		Lines: order.Lines, Deletion: first.CancelOrder.Deletion,
	}, requireOnly(t, store.listLogs()))
	assert.False(t, store.getOrder(order.ID).IsInProgress)
	assert.Subset(t, store.changedKeys, []pos.Key{{Kind: pos.KindOrder, ID: order.ID}, {Kind: pos.KindDeletionLog, ID: order.ID}})
}

func TestCancellationBeatsALaterEdit(t *testing.T) {
	table := newOpenTable(t)
	table.apply(postest.CancelOrder(table.order, table.teaLine, table.satayLine))
	expected := table.getOrder(table.order.ID)
	table.order.Name = new("Renamed")

	table.apply(postest.SaveLines(table.order, 900, withQuantity(table.teaLine, 5)))

	assert.Equal(t, expected, table.getOrder(table.order.ID))
}

func TestCancellationKeepsTheLinesThatItDidNotCover(t *testing.T) {
	table := newOpenTable(t)

	table.apply(postest.CancelOrder(table.order, table.teaLine))

	assert.Equal(t, []api.Line{table.teaLine}, requireOnly(t, table.listLogs()).Lines)
	assert.Equal(t, []api.Line{table.satayLine}, requireOnly(t, table.listOpenOrders()).Lines)
}

func TestCancellationFindsALineThatMoved(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)

	table.apply(postest.CancelOrder(table.order, table.teaLine, table.satayLine))

	assert.Empty(t, table.listOpenOrders())
	assert.Equal(t, api.OrderStatusPaid, table.getOrder(table.order.ID).Status)
	assert.Equal(t, []api.Line{table.satayLine}, requireOnly(t, table.listLogs()).Lines)
}

func TestEditFindsALineThatMoved(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine)

	table.apply(postest.SaveLines(table.order, 20, withQuantity(table.satayLine, 2)))

	assert.Equal(t, []api.Line{withQuantity(table.satayLine, 2)}, requireOnly(t, table.listOpenOrders()).Lines)
}

func TestAdditionsToAPaidOrderShareOneNewOrder(t *testing.T) {
	table := newOpenTable(t)
	table.pay(table.teaLine, table.satayLine)
	lines := createLines(2)

	table.apply(postest.SaveLines(table.order, 20, lines[0]))
	table.apply(postest.SaveLines(table.order, 30, lines[1]))

	assert.Equal(t, lines, requireOnly(t, table.listOpenOrders()).Lines)
}

func TestCancellationThatArrivesBeforeItsOrderStillApplies(t *testing.T) {
	store := newMemoryStore(t)
	lines := createLines(2)
	order := postest.NewOrder(lines[0])
	store.apply(postest.CancelOrder(order, lines...))

	store.apply(postest.SaveOrder(order), postest.SaveLines(order, 10, lines[1]))

	assert.Empty(t, store.listOpenOrders())
	assert.Equal(t, order.ID, requireOnly(t, store.listLogs()).ID)
}

func TestReadyMarkThatArrivesBeforeItsSaleStillApplies(t *testing.T) {
	store := newMemoryStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 1))
	store.apply(postest.MarkOrderReady(sale.OrderID))

	store.apply(api.Action{CompleteSale: &api.SaleCompletion{Sale: sale, IsInProgress: new(true)}})

	assert.False(t, store.getOrder(sale.OrderID).IsInProgress)
}

func TestOpenOrderLimitRefusesANewOrderButNoSale(t *testing.T) {
	table := newOpenTable(t)
	for range 199 {
		table.apply(postest.SaveOrder(postest.NewOrder(postest.NewLine(rice, 1))))
	}
	extraOrder := postest.NewOrder(postest.NewLine(rice, 1))

	table.requireRejection(postest.SaveOrder(extraOrder), api.RejectionCodeLimitExceeded)

	table.pay(table.teaLine)
	table.requireRejection(postest.SaveOrder(extraOrder), api.RejectionCodeLimitExceeded)
	table.apply(postest.CancelOrder(table.order, table.satayLine), postest.SaveOrder(extraOrder))
}

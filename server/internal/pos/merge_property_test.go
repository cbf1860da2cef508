package pos_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

// drawConflictingRows returns actions of phones that each know an arbitrary part of two orders.
func drawConflictingRows(t *rapid.T) []api.PushRow {
	orders := []api.Order{postest.NewOrder(createLines(4)...), postest.NewOrder(createLines(4)...)}
	var sales []api.Sale
	var actions []api.Action
	for second := range rapid.IntRange(1, 14).Draw(t, "actionCount") {
		order := rapid.SampledFrom(orders).Draw(t, "order")
		order.IsInProgress = rapid.Bool().Draw(t, "isInProgress")
		lines := rapid.SliceOfNDistinct(rapid.SampledFrom(order.Lines), 1, 4, func(line api.Line) api.ID { return line.ID }).Draw(t, "lines")
		sale := postest.NewOrderSale(order, lines...)
		sales = append(sales, sale)
		action := rapid.SampledFrom([]api.Action{
			postest.SaveLines(order, second, lines...),
			postest.PayOrder(sale),
			postest.RemoveLines(order, second, lines...),
			postest.CancelOrder(order, lines...),
			postest.MarkOrderReady(order.ID),
			postest.VoidSale(rapid.SampledFrom(sales).Draw(t, "voidedSale"), 1_000),
		}).Draw(t, "action")
		actions = append(actions, action)
	}
	return postest.NewRows(actions...)
}

func TestResultDoesNotDependOnBatchSize(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rows := drawConflictingRows(t)
		batched, single := newMemoryStore(t), newMemoryStore(t)

		batched.pushRows(rows...)
		for _, row := range rows {
			single.pushRows(row)
		}

		require.Len(t, batched.records, len(single.records))
		for key, expected := range single.records {
			require.Equal(t, expected.Value, batched.records[key].Value, key)
			require.Equal(t, expected.WindowDate, batched.records[key].WindowDate, key)
		}
		require.Equal(t, single.movements, batched.movements)
	})
}

func TestStockEqualsTheSumOfMovementsAndNoLineIsSoldTwice(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		store := newMemoryStore(t)
		store.apply(postest.SaveProduct(tea, postest.NewRestock(tea, 8)))

		store.pushRows(drawConflictingRows(t)...)

		var movementSum int64
		for _, movement := range store.movements {
			movementSum += movement.DeltaThousandths
		}
		require.Equal(t, movementSum, store.getStockThousandths(tea))
		require.GreaterOrEqual(t, movementSum, int64(0))

		for _, sale := range listRecords[api.Sale](store, pos.KindSale) {
			store.apply(postest.VoidSale(sale, 0))
		}
		require.EqualValues(t, 8_000, store.getStockThousandths(tea))
	})
}

func TestLineIsOpenOnceUnlessSomeActionClosedIt(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		store := newMemoryStore(t)
		rows := drawConflictingRows(t)

		store.pushRows(rows...)

		var savedIDs, closedIDs, actualIDs []api.ID
		for _, row := range rows {
			save := pos.GetValueOrZero(row.Action.SaveOrder)
			savedIDs = append(savedIDs, postest.ListLineIDs(save.Order.Lines...)...)
			closedIDs = slices.Concat(closedIDs, save.RemovedLineIds, pos.GetValueOrZero(row.Action.CancelOrder).LineIds,
				postest.ListLineIDs(pos.GetValueOrZero(row.Action.CompleteSale).Sale.Lines...))
		}
		var expectedIDs []api.ID
		for _, id := range savedIDs {
			if !slices.Contains(closedIDs, id) && !slices.Contains(expectedIDs, id) {
				expectedIDs = append(expectedIDs, id)
			}
		}
		for _, order := range store.listOpenOrders() {
			require.NotEmpty(t, order.Lines)
			actualIDs = append(actualIDs, postest.ListLineIDs(order.Lines...)...)
		}
		require.ElementsMatch(t, expectedIDs, actualIDs)
	})
}

func TestOrdersAgreeWithTheirSalesAndLogs(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		store := newMemoryStore(t)

		store.pushRows(drawConflictingRows(t)...)

		for _, order := range listRecords[api.Order](store, pos.KindOrder) {
			isPaid := order.SaleID != nil && store.getSale(*order.SaleID).Void == nil
			require.Equal(t, isPaid, order.Status == api.OrderStatusPaid)
			if _, isLogged := store.records[pos.Key{Kind: pos.KindDeletionLog, ID: order.ID}]; isLogged {
				require.Equal(t, api.OrderStatusCancelled, order.Status)
			}
		}
	})
}

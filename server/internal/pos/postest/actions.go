package postest

import (
	"github.com/google/uuid"

	"awning/server/api"
)

// NewRows returns one row for each action. No row depends on another.
func NewRows(actions ...api.Action) []api.PushRow {
	rows := make([]api.PushRow, len(actions))
	for index, action := range actions {
		rows[index] = api.PushRow{ID: uuid.New(), RecordID: uuid.New(), Action: action}
	}
	return rows
}

// ListLineIDs returns a non-nil slice, as the contract requires.
func ListLineIDs(lines ...api.Line) []api.ID {
	ids := []api.ID{}
	for _, line := range lines {
		ids = append(ids, line.ID)
	}
	return ids
}

// SaveProduct saves a product with its stock movements.
func SaveProduct(product api.Product, movements ...api.StockMovement) api.Action {
	return api.Action{SaveProduct: &api.ProductSave{Product: product, Movements: append([]api.StockMovement{}, movements...)}}
}

// DeleteProduct deletes a product.
func DeleteProduct(product api.Product) api.Action {
	return api.Action{DeleteProduct: &api.ProductDeletion{ProductID: product.ID, Deletion: NewDeletion("Off the menu")}}
}

// SaveOrder saves an order with all of its lines.
func SaveOrder(order api.Order) api.Action {
	return api.Action{SaveOrder: &api.OrderSave{Order: order, RemovedLineIds: []api.ID{}}}
}

// SaveLines adds or changes lines of an order at GetTime(second).
func SaveLines(order api.Order, second int, lines ...api.Line) api.Action {
	order.Lines, order.UpdatedAt = append([]api.Line{}, lines...), GetTime(second)
	return SaveOrder(order)
}

// RemoveLines removes lines of an order at GetTime(second).
func RemoveLines(order api.Order, second int, lines ...api.Line) api.Action {
	action := SaveLines(order, second)
	action.SaveOrder.RemovedLineIds = ListLineIDs(lines...)
	return action
}

// CancelOrder cancels an order as a phone that knows the given lines.
func CancelOrder(order api.Order, lines ...api.Line) api.Action {
	return api.Action{CancelOrder: &api.OrderCancellation{OrderID: order.ID, LineIds: ListLineIDs(lines...), Deletion: NewDeletion("Customer left")}}
}

// MarkOrderReady ends an order's preparation.
func MarkOrderReady(orderID api.ID) api.Action {
	return api.Action{MarkOrderReady: &api.OrderReady{OrderID: orderID}}
}

// CompleteSale completes a sale whose order was never saved.
func CompleteSale(sale api.Sale) api.Action {
	return api.Action{CompleteSale: &api.SaleCompletion{Sale: sale}}
}

// PayOrder completes the sale of a saved order.
func PayOrder(sale api.Sale) api.Action {
	return api.Action{CompleteSale: &api.SaleCompletion{Sale: sale, IsSavedOrder: new(true)}}
}

// VoidSale voids a sale.
func VoidSale(sale api.Sale, cashRefund int64) api.Action {
	return api.Action{VoidSale: &api.SaleVoid{SaleID: sale.ID, CashRefund: cashRefund, Deletion: NewDeletion("Wrong item")}}
}

// RecordRepayment records a repayment.
func RecordRepayment(repayment api.Repayment) api.Action {
	return api.Action{RecordRepayment: &repayment}
}

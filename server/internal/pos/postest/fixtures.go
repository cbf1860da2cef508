// Package postest builds valid records and actions for tests.
package postest

import (
	"time"

	"github.com/google/uuid"

	"awning/server/api"
	"awning/server/internal/pos"
)

// EmployeeID is the owner of every test store, and the actor of every action.
var EmployeeID = uuid.MustParse("00000000-0000-4000-8000-000000000001")

// baseTime is far enough in the past that the server clamps no time that GetTime returns.
var baseTime = time.Now().UTC().Add(-24 * time.Hour).Truncate(time.Second)

// GetTime returns the given second of a fixed past day.
func GetTime(second int) time.Time {
	return baseTime.Add(time.Duration(second) * time.Second)
}

// GetDate returns the business date that is dayOffset days from today.
func GetDate(dayOffset int) string {
	return baseTime.AddDate(0, 0, dayOffset+1).Format(time.DateOnly)
}

// NewStoreSetup returns a rupiah store with an owner and one position.
func NewStoreSetup() api.StoreSetup {
	return api.StoreSetup{
		Store:     api.Store{Name: "Warung Uji", Currency: "IDR", Locale: "id-ID", UpdatedAt: GetTime(0)},
		Owner:     api.Employee{ID: EmployeeID, Name: "Owner", IsOwner: true, IsActive: true, UpdatedAt: GetTime(0)},
		Positions: []api.Position{{ID: uuid.New(), Name: "Cashier", CanSell: true, UpdatedAt: GetTime(0)}},
	}
}

// NewEmployee returns an active employee.
func NewEmployee(name string) api.Employee {
	return api.Employee{ID: uuid.New(), Name: name, IsActive: true, UpdatedAt: GetTime(0)}
}

// NewProduct returns a piece product that tracks stock.
func NewProduct(name string, price int64) api.Product {
	return api.Product{
		ID: uuid.New(), Name: name, Price: price, TracksStock: true, UpdatedAt: GetTime(0),
		UnitType: api.UnitTypePiece, UnitLabel: api.UnitLabelPcs,
		Variants: []api.Variant{}, ModifierGroupIds: []api.ID{},
	}
}

// NewRestock returns a movement that adds whole units.
func NewRestock(product api.Product, unitCount int64) api.StockMovement {
	return api.StockMovement{
		ID: uuid.New(), ProductID: product.ID, DeltaThousandths: unitCount * 1000,
		Reason: api.StockMovementReasonRestock, EmployeeID: EmployeeID, At: GetTime(0),
	}
}

// NewLine returns a line of whole units that draws on the product's stock.
func NewLine(product api.Product, unitCount int64) api.Line {
	return api.Line{
		ID: uuid.New(), ProductID: &product.ID, Name: product.Name, UnitPrice: product.Price,
		QuantityThousandths: unitCount * 1000, LineTotal: pos.CalculateLineTotal(product.Price, unitCount*1000),
		StockSource: new(api.LineStockSourceProduct),
	}
}

// NewOrder returns an open order of today.
func NewOrder(lines ...api.Line) api.Order {
	return api.Order{
		ID: uuid.New(), Number: 7, DeviceLetter: new("B"), Name: new("Table 4"), Status: api.OrderStatusOpen,
		Lines: append([]api.Line{}, lines...), EmployeeID: EmployeeID, BusinessDate: GetDate(0),
		CreatedAt: GetTime(0), UpdatedAt: GetTime(0),
	}
}

// NewSale returns a sale of today, paid in exact cash.
func NewSale(lines ...api.Line) api.Sale {
	var total int64
	for _, line := range lines {
		total += line.LineTotal
	}
	return api.Sale{
		ID: uuid.New(), OrderID: uuid.New(), Number: 1, Lines: lines, Subtotal: total, Total: total,
		Transactions: []api.Transaction{{Method: api.PaymentMethodCash, Amount: total, CashReceived: &total}},
		EmployeeID:   EmployeeID, BusinessDate: GetDate(0), UtcOffsetMinutes: 420, PaidAt: GetTime(60),
	}
}

// NewCreditSale returns a sale of today whose whole total the customer owes.
func NewCreditSale(customerName string, lines ...api.Line) api.Sale {
	sale := NewSale(lines...)
	sale.Transactions = []api.Transaction{{Method: api.PaymentMethodReceivable, Amount: sale.Total, CustomerName: &customerName}}
	return sale
}

// NewOrderSale returns a cash sale that pays the given lines of an order.
func NewOrderSale(order api.Order, lines ...api.Line) api.Sale {
	sale := NewSale(lines...)
	sale.OrderID, sale.Number, sale.DeviceLetter, sale.Name = order.ID, order.Number, order.DeviceLetter, order.Name
	return sale
}

// NewRepayment returns a cash repayment of today.
func NewRepayment(sale api.Sale, amount int64) api.Repayment {
	return api.Repayment{
		ID: uuid.New(), ReceivableID: sale.ID, Amount: amount, Method: api.PaymentMethodCash,
		EmployeeID: EmployeeID, BusinessDate: GetDate(0), At: GetTime(120),
	}
}

// NewCashEntry returns an entry of today.
func NewCashEntry(kind api.CashEntryKind, amount int64) api.CashEntry {
	return api.CashEntry{ID: uuid.New(), Kind: kind, Amount: amount, EmployeeID: EmployeeID, BusinessDate: GetDate(0), At: GetTime(0)}
}

// NewDeletion returns a deletion of today.
func NewDeletion(reason string) api.Deletion {
	return api.Deletion{Reason: reason, EmployeeID: EmployeeID, BusinessDate: GetDate(0), At: GetTime(180)}
}

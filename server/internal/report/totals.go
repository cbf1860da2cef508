// Package report sums sales into the API's SalesReport, and renders that as a PDF.
package report

import (
	"maps"
	"slices"
	"time"

	"awning/server/api"
	"awning/server/internal/pos"
)

// customAmountKey stands in byProduct for the lines that have no product.
const customAmountKey = "custom"

type groupsByKey map[string]api.GroupTotals

func (groups groupsByKey) addSale(key string, revenue int64) {
	group := groups[key]
	groups[key] = api.GroupTotals{Key: key, Revenue: group.Revenue + revenue, SaleCount: group.SaleCount + 1}
}

type accumulator struct {
	report                               api.SalesReport
	byDate, byMethod, byEmployee, byHour groupsByKey
	byProduct                            map[string]api.ProductTotals
}

// SumSales returns the totals of the sales that forEachSale visits, without keeping them.
func SumSales(forEachSale func(visit func(*api.Sale) error) error) (api.SalesReport, error) {
	sums := accumulator{
		byDate: groupsByKey{}, byMethod: groupsByKey{}, byEmployee: groupsByKey{}, byHour: groupsByKey{},
		byProduct: map[string]api.ProductTotals{},
	}
	err := forEachSale(func(sale *api.Sale) error {
		sums.addSale(sale)
		return nil
	})
	sums.report.ByDate = listByKey(sums.byDate)
	sums.report.ByMethod = listByKey(sums.byMethod)
	sums.report.ByEmployee = listByKey(sums.byEmployee)
	sums.report.ByHour = listByKey(sums.byHour)
	sums.report.ByProduct = listByKey(sums.byProduct)
	return sums.report, err
}

func (sums *accumulator) addSale(sale *api.Sale) {
	if sale.Void != nil {
		sums.report.VoidCount++
		sums.report.VoidTotal += sale.Total
		return
	}
	sums.report.Revenue += sale.Total
	sums.report.SaleCount++
	sums.report.DiscountTotal += sale.Subtotal - sale.Total

	wallClock := sale.PaidAt.UTC().Add(time.Duration(sale.UtcOffsetMinutes) * time.Minute)
	sums.byHour.addSale(wallClock.Format("15"), sale.Total)
	sums.byDate.addSale(sale.BusinessDate, sale.Total)
	sums.byEmployee.addSale(sale.EmployeeID.String(), sale.Total)

	amountByMethod := map[api.PaymentMethod]int64{}
	for _, transaction := range sale.Transactions {
		amountByMethod[transaction.Method] += transaction.Amount
	}
	for method, amount := range amountByMethod {
		sums.byMethod.addSale(string(method), amount)
	}
	for index := range sale.Lines {
		sums.addLine(&sale.Lines[index])
	}
}

func (sums *accumulator) addLine(line *api.Line) {
	key := customAmountKey
	if line.ProductID != nil {
		key = line.ProductID.String()
	}
	totals, exists := sums.byProduct[key]
	if !exists {
		totals = api.ProductTotals{Key: key, Name: line.Name}
	}
	totals.QuantityThousandths += line.QuantityThousandths
	totals.Revenue += line.LineTotal
	if line.UnitCost == nil {
		totals.UncostedTotal += line.LineTotal
		sums.report.UncostedTotal += line.LineTotal
	} else {
		cost := pos.CalculateLineTotal(*line.UnitCost, line.QuantityThousandths)
		totals.Cost += cost
		sums.report.Cost += cost
	}
	sums.byProduct[key] = totals
}

// listByKey returns a non-nil slice, as the contract requires.
func listByKey[Totals any](totalsByKey map[string]Totals) []Totals {
	list := make([]Totals, 0, len(totalsByKey))
	for _, key := range slices.Sorted(maps.Keys(totalsByKey)) {
		list = append(list, totalsByKey[key])
	}
	return list
}

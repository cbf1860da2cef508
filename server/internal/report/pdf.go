package report

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"awning/server/api"
	"awning/server/internal/pos"
)

// Period is an inclusive range of valid business dates with its totals.
type Period struct {
	From, To string
	Totals   api.SalesReport
}

// Input is what a PDF shows.
type Input struct {
	Store             api.Store
	Language          api.Language
	Current, Previous Period
	Names             pos.Names
}

type document struct {
	Input
	labels
	formatter
	canvas *canvas
}

// RenderPDF returns the report of the current period, with the previous one beside it.
func RenderPDF(input Input) ([]byte, error) {
	text := labelsByLanguage[input.Language]
	canvas, err := newCanvas(func(pageNumber int) string {
		return fmt.Sprintf("%s · %s · "+text.pageNumber, input.Store.Name, text.title, pageNumber)
	})
	if err != nil {
		return nil, err
	}
	d := document{Input: input, labels: text, formatter: newFormatter(input.Store, text.monthNames), canvas: canvas}
	d.drawHeader()
	d.drawSummary()
	if input.Current.Totals.SaleCount > 0 {
		d.drawCharts()
		d.drawBreakdowns()
	}
	return canvas.encode()
}

func (d document) drawHeader() {
	d.canvas.drawAwning()
	d.canvas.drawLine(d.Store.Name, titleStyle)
	d.canvas.drawLine(d.title+" · "+d.formatPeriod(d.Current), headingStyle)
	comparison := fmt.Sprintf(d.comparison, d.formatPeriod(d.Previous))
	d.canvas.drawLine(comparison+" · "+fmt.Sprintf(d.currencyNote, d.Store.Currency), captionStyle)
}

func (d document) drawSummary() {
	current, previous := d.Current.Totals, d.Previous.Totals
	d.canvas.drawFigures([]figure{
		{d.revenue, d.formatAmount(current.Revenue)},
		{d.grossProfit, d.formatAmount(current.Revenue - current.Cost)},
		{d.sales, d.formatCount(current.SaleCount)},
	})
	if current.UncostedTotal > 0 {
		d.canvas.drawLine(fmt.Sprintf(d.incompleteProfit, d.formatAmount(current.UncostedTotal)), warningStyle)
	}
	if current.SaleCount == 0 {
		d.canvas.drawLine(d.noSales, bodyStyle)
	}
	compareAmounts := func(label string, currentAmount, previousAmount int64) []string {
		return []string{label, d.formatAmount(currentAmount), d.formatAmount(previousAmount)}
	}
	d.canvas.drawTable(table{
		header: []string{d.summary, d.thisPeriod, d.previousPeriod},
		rows: [][]string{
			compareAmounts(d.revenue, current.Revenue, previous.Revenue),
			compareAmounts(d.cost, current.Cost, previous.Cost),
			compareAmounts(d.grossProfit, current.Revenue-current.Cost, previous.Revenue-previous.Cost),
			compareAmounts(d.discounts, current.DiscountTotal, previous.DiscountTotal),
			compareAmounts(d.voids, current.VoidTotal, previous.VoidTotal),
			{d.sales, d.formatCount(current.SaleCount), d.formatCount(previous.SaleCount)},
		},
	})
}

func (d document) drawCharts() {
	drawChart := func(title string, bars []bar) {
		d.canvas.drawBarChart(title, fmt.Sprintf(d.peak, d.formatAmount(findMaxValue(bars))), bars)
	}
	if d.Current.From != d.Current.To {
		revenueByDate := indexRevenue(d.Current.Totals.ByDate)
		var bars []bar
		for date := parseDate(d.Current.From); !date.After(parseDate(d.Current.To)); date = date.AddDate(0, 0, 1) {
			bars = append(bars, bar{d.formatDayAndMonth(date), revenueByDate[date.Format(time.DateOnly)]})
		}
		drawChart(d.byDate, bars)
	}
	revenueByHour := indexRevenue(d.Current.Totals.ByHour)
	bars := make([]bar, 24)
	for index := range bars {
		hour := fmt.Sprintf("%02d", (d.Store.DayStartHour+index)%len(bars))
		bars[index] = bar{hour + ":00", revenueByHour[hour]}
	}
	drawChart(d.byHour, bars)
}

func (d document) drawBreakdowns() {
	current, previous := d.Current.Totals, d.Previous.Totals
	d.drawGroups(d.byMethod, current.ByMethod, previous.ByMethod, func(key string) string { return d.methods[key] })
	d.drawGroups(d.byEmployee, current.ByEmployee, previous.ByEmployee, func(key string) string {
		return cmp.Or(d.Names.ByID[key], d.unknownEmployee)
	})
	d.drawGroups(d.byCategory, d.sumByCategory(current), d.sumByCategory(previous), func(key string) string {
		return cmp.Or(d.Names.ByID[key], d.noCategory)
	})
	d.drawProducts()
	d.canvas.drawLine("", captionStyle)
	d.canvas.drawLine(d.beforeDiscounts, captionStyle)
}

func (d document) drawGroups(title string, groups, previousGroups []api.GroupTotals, getName func(key string) string) {
	previousRevenue := indexRevenue(previousGroups)
	content := table{header: []string{title, d.thisPeriod, d.previousPeriod}}
	for _, group := range slices.SortedStableFunc(slices.Values(groups), func(a, b api.GroupTotals) int { return cmp.Compare(b.Revenue, a.Revenue) }) {
		content.rows = append(content.rows, []string{getName(group.Key), d.formatAmount(group.Revenue), d.formatAmount(previousRevenue[group.Key])})
	}
	d.canvas.drawTable(content)
}

func (d document) drawProducts() {
	products := slices.Clone(d.Current.Totals.ByProduct)
	slices.SortStableFunc(products, func(a, b api.ProductTotals) int { return cmp.Compare(b.Revenue, a.Revenue) })
	content := table{header: []string{d.byProduct, d.quantity, d.revenue, d.grossProfit}}
	for _, product := range products {
		name, profit := cmp.Or(d.Names.ByID[product.Key], product.Name), d.formatAmount(product.Revenue-product.Cost)
		if product.Key == customAmountKey {
			name = d.customAmount
		}
		if product.UncostedTotal > 0 {
			profit = d.noCost
		}
		content.rows = append(content.rows, []string{name, d.formatQuantity(product.QuantityThousandths), d.formatAmount(product.Revenue), profit})
	}
	d.canvas.drawTable(content)
}

// sumByCategory uses the empty key for products without a current category.
func (d document) sumByCategory(totals api.SalesReport) []api.GroupTotals {
	groups := groupsByKey{}
	for _, product := range totals.ByProduct {
		categoryID := d.Names.CategoryIDByProductID[product.Key]
		if _, exists := d.Names.ByID[categoryID]; !exists {
			categoryID = ""
		}
		groups.addSale(categoryID, product.Revenue)
	}
	return listByKey(groups)
}

func indexRevenue(groups []api.GroupTotals) map[string]int64 {
	revenueByKey := make(map[string]int64, len(groups))
	for _, group := range groups {
		revenueByKey[group.Key] = group.Revenue
	}
	return revenueByKey
}

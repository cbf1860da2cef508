package postgres

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/api"
	"awning/server/internal/pos"
)

// dayTotalsSQL takes the store ($1), the dates ($2), and the name of the column to sum. The
// ORDER BY makes the planner read each date through the index that has it.
const dayTotalsSQL = `
	SELECT requested.date AS key, totals.* FROM unnest($2::text[]) AS requested (date), LATERAL (
		SELECT least(coalesce(sum(amount), 0), 9223372036854775807)::bigint AS revenue, count(amount) AS sale_count
		FROM (
			SELECT %s AS amount FROM sales
			WHERE store_id = $1 AND business_date = requested.date::date AND NOT is_voided
			ORDER BY revision) AS day) AS totals`

// ListSales returns the page of sales that follows cursor. The filter must have passed
// pos.CheckSalesFilter, and cursor must not be later than its last date.
func (repository *StoreRepository) ListSales(ctx context.Context, storeID uuid.UUID, filter api.ListSalesParams, cursor pos.Cursor) (page api.SalePage, err error) {
	err = repository.readSnapshot(ctx, storeID, func(tx *gorm.DB, _ int64) (err error) {
		page, err = readSalesHistory(tx, storeID, filter, cursor)
		return err
	})
	return page, err
}

func readSalesHistory(tx *gorm.DB, storeID uuid.UUID, filter api.ListSalesParams, cursor pos.Cursor) (page api.SalePage, err error) {
	query := tx.Table("sales").Where("store_id = ? AND business_date >= ?", storeID, filter.From)
	amountColumn := "total"
	if filter.Method != nil {
		amountColumn = getMethodColumnName(*filter.Method)
		query = query.Where(amountColumn + " IS NOT NULL")
	}
	if filter.IsPaidTwice != nil {
		// A literal lets the planner use the partial index.
		query = query.Where(fmt.Sprintf("is_paid_twice = %t", *filter.IsPaidTwice))
	}
	if filter.Search != nil {
		deviceLetter, number := pos.ParseOrderNumber(*filter.Search)
		query = query.Where("(number = ? AND ? IN ('', device_letter)) OR strpos(search_text, ?) > 0",
			number, deviceLetter, pos.NormalizeSearchText(*filter.Search))
	}
	if page.Sales, page.NextCursor, err = readDocumentPage[api.Sale](query, "business_date", "paid_at", cursor); err != nil {
		return api.SalePage{}, err
	}

	var dates []string
	for _, sale := range page.Sales {
		dates = append(dates, sale.BusinessDate)
	}
	page.Days = []api.GroupTotals{}
	if err := tx.Raw(fmt.Sprintf(dayTotalsSQL, amountColumn), storeID, slices.Compact(dates)).Scan(&page.Days).Error; err != nil {
		return api.SalePage{}, fmt.Errorf("sum the sales of each date: %w", err)
	}
	return page, nil
}

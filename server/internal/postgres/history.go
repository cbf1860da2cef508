package postgres

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/api"
	"awning/server/internal/pos"
)

// ListClosedReceivables returns the page of paid and cancelled receivables that follows cursor.
func (repository *StoreRepository) ListClosedReceivables(ctx context.Context, storeID uuid.UUID, cursor pos.Cursor) (page api.ReceivablePage, err error) {
	err = repository.readSnapshot(ctx, storeID, func(tx *gorm.DB, _ int64) (err error) {
		page.Receivables, page.NextCursor, err = readRecordHistory[api.Receivable](tx, storeID, pos.KindReceivable, cursor)
		return err
	})
	return page, err
}

// ListDeletionLogs returns the page of log entries that follows cursor.
func (repository *StoreRepository) ListDeletionLogs(ctx context.Context, storeID uuid.UUID, cursor pos.Cursor) (page api.DeletionLogPage, err error) {
	err = repository.readSnapshot(ctx, storeID, func(tx *gorm.DB, _ int64) (err error) {
		page.DeletionLogs, page.NextCursor, err = readRecordHistory[api.DeletionLog](tx, storeID, pos.KindDeletionLog, cursor)
		return err
	})
	return page, err
}

// ListStockMovements returns the page of a product's movements that follows cursor.
func (repository *StoreRepository) ListStockMovements(ctx context.Context, storeID, productID uuid.UUID, cursor pos.Cursor) (page api.StockMovementPage, err error) {
	err = repository.readSnapshot(ctx, storeID, func(tx *gorm.DB, _ int64) (err error) {
		page, err = readMovementHistory(tx, storeID, productID, cursor)
		return err
	})
	return page, err
}

func readMovementHistory(tx *gorm.DB, storeID, productID uuid.UUID, cursor pos.Cursor) (page api.StockMovementPage, err error) {
	query := tx.Table("stock_movements").
		Select("id, occurred_at, variant_id, delta_thousandths, reason, sale_id, employee_id").
		Where("store_id = ? AND product_id = ?", storeID, productID).
		Where("(occurred_at, id) < (?, ?)", cursor.OccurredAt, cursor.ID).
		Order("occurred_at DESC, id DESC")
	page.Movements, page.NextCursor, err = readPage(query, func(rows *sql.Rows) (api.StockMovement, pos.Cursor, error) {
		movement := api.StockMovement{ProductID: productID}
		err := rows.Scan(&movement.ID, &movement.At, &movement.VariantID, &movement.DeltaThousandths,
			&movement.Reason, &movement.SaleID, &movement.EmployeeID)
		movement.At = movement.At.UTC()
		return movement, pos.Cursor{OccurredAt: movement.At, ID: movement.ID}, err
	})
	return page, err
}

func readRecordHistory[T any](tx *gorm.DB, storeID uuid.UUID, kind pos.Kind, cursor pos.Cursor) ([]T, *string, error) {
	query := tx.Table("records").Where("store_id = ? AND kind = ? AND occurred_at IS NOT NULL", storeID, kind)
	return readDocumentPage[T](query, "window_date", "occurred_at", cursor)
}

// readDocumentPage pages through the documents of query, newest first by date and then time.
func readDocumentPage[T any](query *gorm.DB, dateColumn, timeColumn string, cursor pos.Cursor) ([]T, *string, error) {
	sortKey := dateColumn + ", " + timeColumn + ", id"
	query = query.Select(sortKey+", document").
		Where("("+sortKey+") < (?, ?, ?)", cursor.Date, cursor.OccurredAt, cursor.ID).
		Order(dateColumn + " DESC, " + timeColumn + " DESC, id DESC")
	return readPage(query, func(rows *sql.Rows) (item T, itemCursor pos.Cursor, err error) {
		var date time.Time
		var document sql.RawBytes
		if err = rows.Scan(&date, &itemCursor.OccurredAt, &itemCursor.ID, &document); err == nil {
			itemCursor.Date = date.Format(time.DateOnly)
			err = json.Unmarshal(document, &item)
		}
		return item, itemCursor, err
	})
}

// readPage returns the first page of a sorted query, and the next cursor if more items follow.
func readPage[T any](query *gorm.DB, scanItem func(rows *sql.Rows) (T, pos.Cursor, error)) (items []T, nextCursor *string, err error) {
	items = []T{}
	var lastCursor pos.Cursor
	err = forEachRow(query.Limit(pos.HistoryPageSize+1), func(rows *sql.Rows) (bool, error) {
		if len(items) == pos.HistoryPageSize {
			nextCursor = new(lastCursor.Encode())
			return false, nil
		}
		item, itemCursor, err := scanItem(rows)
		items, lastCursor = append(items, item), itemCursor
		return true, err
	})
	if err != nil {
		return nil, nil, fmt.Errorf("read a page of history: %w", err)
	}
	return items, nextCursor, nil
}

package postgres

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/api"
)

// ForEachSale streams the sales with a business date in [from, to] to visit, oldest first and from
// one snapshot. It stops at the first error of visit, and returns it.
func (repository *StoreRepository) ForEachSale(ctx context.Context, storeID uuid.UUID, from, to string, visit func(*api.Sale) error) error {
	return repository.readSnapshot(ctx, storeID, func(tx *gorm.DB, _ int64) error {
		query := tx.Table("sales").Select("document").
			Where("store_id = ? AND business_date BETWEEN ? AND ?", storeID, from, to).
			Order("business_date, paid_at, id")
		return forEachRow(query, func(rows *sql.Rows) (bool, error) {
			var document []byte
			if err := rows.Scan(&document); err != nil {
				return false, fmt.Errorf("read sale: %w", err)
			}
			var sale api.Sale
			if err := json.Unmarshal(document, &sale); err != nil {
				return false, fmt.Errorf("decode sale: %w", err)
			}
			return true, visit(&sale)
		})
	})
}

package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"awning/server/internal/pos"
)

// ListNames returns the current names of the store's employees, products and categories.
func (repository *StoreRepository) ListNames(ctx context.Context, storeID uuid.UUID) (pos.Names, error) {
	var rows []struct{ ID, Name, CategoryID string }
	err := repository.database.orm.WithContext(ctx).Table("records").
		Select("id, document->>'name' AS name, coalesce(document->>'categoryId', '') AS category_id").
		Where("store_id = ? AND window_date = 'infinity' AND revision IS NOT NULL", storeID).
		Where("kind IN ? AND document->>'deletedAt' IS NULL", []pos.Kind{pos.KindEmployee, pos.KindProduct, pos.KindCategory}).
		Scan(&rows).Error
	if err != nil {
		return pos.Names{}, fmt.Errorf("list names of store %s: %w", storeID, err)
	}
	names := pos.Names{ByID: map[string]string{}, CategoryIDByProductID: map[string]string{}}
	for _, row := range rows {
		names.ByID[row.ID], names.CategoryIDByProductID[row.ID] = row.Name, row.CategoryID
	}
	return names, nil
}

package pos

import (
	"time"

	"awning/server/api"
)

// saveDeletable applies last-write-wins to a record that a save can also delete. A deletion is
// final, and the later arrival wins a tie.
func saveDeletable[T any](w *workspace, key Key, pushed T, getVersion func(*T) (updatedAt *time.Time, isDeleted bool)) {
	pushedUpdatedAt, isDeletion := getVersion(&pushed)
	if stored := getRecord[T](w, key.Kind, key.ID); stored != nil {
		storedUpdatedAt, isDeleted := getVersion(stored)
		if isDeleted || (!isDeletion && pushedUpdatedAt.Before(*storedUpdatedAt)) {
			w.touchRecord(key.Kind, key.ID)
			return
		}
	}
	*pushedUpdatedAt = w.clampTime(*pushedUpdatedAt)
	w.putPermanent(key.Kind, key.ID, &pushed)
}

func (w *workspace) saveCategory(pushed api.Category) {
	saveDeletable(w, Key{KindCategory, pushed.ID}, pushed, func(category *api.Category) (*time.Time, bool) {
		return &category.UpdatedAt, category.DeletedAt != nil
	})
}

func (w *workspace) saveModifierGroup(pushed api.ModifierGroup) {
	saveDeletable(w, Key{KindModifierGroup, pushed.ID}, pushed, func(group *api.ModifierGroup) (*time.Time, bool) {
		return &group.UpdatedAt, group.DeletedAt != nil
	})
}

func (w *workspace) saveProduct(save api.ProductSave) *rejection {
	for _, movement := range save.Movements {
		if refusal := w.checkStockRange(movement); refusal != nil {
			return refusal
		}
	}
	if refusal := w.mergeProduct(save.Product); refusal != nil {
		return refusal
	}
	for _, movement := range save.Movements {
		w.applyPushedMovement(movement)
	}
	return nil
}

func (w *workspace) mergeProduct(pushed api.Product) *rejection {
	stored := getRecord[api.Product](w, KindProduct, pushed.ID)
	if stored != nil && (stored.DeletedAt != nil || pushed.UpdatedAt.Before(stored.UpdatedAt)) {
		w.touchRecord(KindProduct, pushed.ID)
		return nil
	}

	updated := w.getCounts()
	updated.VariantCount += len(pushed.Variants) - len(GetValueOrZero(stored).Variants)
	if stored == nil {
		updated.ProductCount++
	}
	if updated.ProductCount > MaxProductCount {
		return newRejection(api.RejectionCodeLimitExceeded, "a store holds at most %d products", MaxProductCount)
	}
	if updated.VariantCount > MaxVariantCount {
		return newRejection(api.RejectionCodeLimitExceeded, "a store holds at most %d variants, got %d", MaxVariantCount, updated.VariantCount)
	}
	w.putCounts(updated)
	w.lockCurrency()

	pushed.DeletedAt = nil
	pushed.UpdatedAt = w.clampTime(pushed.UpdatedAt)
	w.putPermanent(KindProduct, pushed.ID, &pushed)
	w.applyDeferredActions(pushed.ID)
	return nil
}

func (w *workspace) deleteProduct(request api.ProductDeletion) {
	product := getRecord[api.Product](w, KindProduct, request.ProductID)
	if product == nil {
		w.deferAction(request.ProductID, api.Action{DeleteProduct: &request})
		return
	}
	if product.DeletedAt == nil {
		product.DeletedAt = &request.Deletion.At
		updated := w.getCounts()
		updated.ProductCount--
		updated.VariantCount -= len(product.Variants)
		w.putCounts(updated)
	}
	w.touchRecord(KindProduct, product.ID)
	w.logDeletion(api.DeletionLog{
		ID:       product.ID,
		Entity:   api.DeletionLogEntityProduct,
		Title:    product.Name,
		Amount:   product.Price,
		Lines:    []api.Line{},
		Deletion: request.Deletion,
	})
}

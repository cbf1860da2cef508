package pos_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

func renameProduct(product api.Product, name string, second int) api.Product {
	product.Name, product.UpdatedAt = name, postest.GetTime(second)
	return product
}

func withVariants(product api.Product, variantCount int) api.Product {
	product.Variants = make([]api.Variant, variantCount)
	for index := range product.Variants {
		product.Variants[index] = api.Variant{ID: uuid.New(), Name: "Large"}
	}
	return product
}

func (store *memoryStore) getProduct(id api.ID) api.Product {
	return readRecord[api.Product](store, pos.KindProduct, id)
}

func TestStaleProductLosesAndCorrectsItsSender(t *testing.T) {
	store := newMemoryStore(t)
	store.apply(postest.SaveProduct(renameProduct(tea, "Newer", 20)))

	store.apply(postest.SaveProduct(renameProduct(tea, "Older", 10)))

	assert.Equal(t, "Newer", store.getProduct(tea.ID).Name)
	assert.Contains(t, store.changedKeys, pos.Key{Kind: pos.KindProduct, ID: tea.ID})
}

func TestLaterArrivalWinsATie(t *testing.T) {
	store := newMemoryStore(t)

	store.apply(postest.SaveProduct(renameProduct(tea, "First", 10)), postest.SaveProduct(renameProduct(tea, "Second", 10)))

	assert.Equal(t, "Second", store.getProduct(tea.ID).Name)
}

func TestFutureTimeIsClampedSoALaterEditWins(t *testing.T) {
	store := newMemoryStore(t)
	store.now = postest.GetTime(100)
	store.apply(postest.SaveProduct(renameProduct(tea, "Wrong clock", 9_000_000)))
	store.now = postest.GetTime(200)

	store.apply(postest.SaveProduct(renameProduct(tea, "Right clock", 150)))

	assert.Equal(t, "Right clock", store.getProduct(tea.ID).Name)
}

func TestMovementsApplyWhenTheirProductLoses(t *testing.T) {
	store := newMemoryStore(t)
	store.apply(postest.SaveProduct(renameProduct(tea, "Newer", 20), postest.NewRestock(tea, 10)))

	store.apply(postest.SaveProduct(renameProduct(tea, "Older", 10), postest.NewRestock(tea, 5)))

	assert.EqualValues(t, 15_000, store.getStockThousandths(tea))
}

func TestMovementBeforeItsProductIsKept(t *testing.T) {
	store := newMemoryStore(t)
	store.apply(api.Action{AdjustStock: new(postest.NewRestock(tea, 3))})

	store.apply(postest.SaveProduct(tea, postest.NewRestock(tea, 10)))

	assert.EqualValues(t, 13_000, store.getStockThousandths(tea))
}

func TestMovementIDCountsOnce(t *testing.T) {
	store := newMemoryStore(t)
	adjustment := api.Action{AdjustStock: new(postest.NewRestock(tea, 3))}

	store.apply(adjustment, adjustment)

	assert.EqualValues(t, 3_000, store.getStockThousandths(tea))
}

func TestMovementThatWouldOverflowIsRejected(t *testing.T) {
	store := newMemoryStore(t)
	for range 1_000 {
		store.apply(api.Action{AdjustStock: new(postest.NewRestock(tea, 1_000_000_000))})
	}

	store.requireRejection(postest.SaveProduct(tea, postest.NewRestock(tea, 1)), api.RejectionCodeInvalidRow)
}

func TestProductDeletionIsFinalAndLoggedOnce(t *testing.T) {
	store := newMemoryStore(t)
	deletion := postest.DeleteProduct(tea)
	store.apply(postest.SaveProduct(tea), deletion)

	store.apply(postest.SaveProduct(renameProduct(tea, "Revived", 900)), postest.DeleteProduct(tea))

	expected := tea
	expected.DeletedAt = &deletion.DeleteProduct.Deletion.At
	assert.Equal(t, expected, store.getProduct(tea.ID))
	assert.Equal(t, api.DeletionLog{
		ID: tea.ID, Entity: api.DeletionLogEntityProduct, Title: "Tea", Amount: 4_000,
		Lines: []api.Line{}, Deletion: deletion.DeleteProduct.Deletion,
	}, requireOnly(t, store.listLogs()))
}

func TestProductDeletionThatArrivesFirstStillApplies(t *testing.T) {
	store := newMemoryStore(t)
	store.apply(postest.DeleteProduct(tea))

	store.apply(postest.SaveProduct(tea))

	assert.NotNil(t, store.getProduct(tea.ID).DeletedAt)
	assert.Len(t, store.listLogs(), 1)
}

func TestProductSaveCannotDeleteWithoutALog(t *testing.T) {
	store := newMemoryStore(t)
	pushed := tea
	pushed.DeletedAt = new(postest.GetTime(0))

	store.apply(postest.SaveProduct(pushed))

	assert.Nil(t, store.getProduct(tea.ID).DeletedAt)
}

func TestStaleCategoryLoses(t *testing.T) {
	store := newMemoryStore(t)
	newer := api.Category{ID: uuid.New(), Name: "Newer", UpdatedAt: postest.GetTime(20)}
	older := api.Category{ID: newer.ID, Name: "Older", UpdatedAt: postest.GetTime(10)}

	store.apply(api.Action{SaveCategory: &newer}, api.Action{SaveCategory: &older})

	assert.Equal(t, newer, readRecord[api.Category](store, pos.KindCategory, newer.ID))
}

func TestDeletionBeatsALaterEditInEitherSequence(t *testing.T) {
	id, deletedAt, editedAt := uuid.New(), postest.GetTime(10), postest.GetTime(20)
	options := []api.ModifierOption{{ID: uuid.New(), Name: "Hot"}}
	for kind, actions := range map[pos.Kind][2]api.Action{
		pos.KindCategory: {
			{SaveCategory: &api.Category{ID: id, Name: "Old", UpdatedAt: deletedAt, DeletedAt: &deletedAt}},
			{SaveCategory: &api.Category{ID: id, Name: "New", UpdatedAt: editedAt}},
		},
		pos.KindPosition: {
			{SavePosition: &api.Position{ID: id, Name: "Old", UpdatedAt: deletedAt, DeletedAt: &deletedAt}},
			{SavePosition: &api.Position{ID: id, Name: "New", UpdatedAt: editedAt}},
		},
		pos.KindModifierGroup: {
			{SaveModifierGroup: &api.ModifierGroup{ID: id, Name: "Old", Options: options, UpdatedAt: deletedAt, DeletedAt: &deletedAt}},
			{SaveModifierGroup: &api.ModifierGroup{ID: id, Name: "New", Options: options, UpdatedAt: editedAt}},
		},
	} {
		for firstIndex := range 2 {
			store := newMemoryStore(t)

			store.apply(actions[firstIndex], actions[1-firstIndex])

			assert.Contains(t, readRecord[map[string]any](store, kind, id), "deletedAt", kind)
		}
	}
}

func TestProductLimitCountsOnlyProductsThatAreNotDeleted(t *testing.T) {
	store := newMemoryStore(t)
	store.apply(postest.SaveProduct(tea))
	for range pos.MaxProductCount - 1 {
		store.apply(postest.SaveProduct(postest.NewProduct("Filler", 1)))
	}

	store.requireRejection(postest.SaveProduct(rice, postest.NewRestock(rice, 1)), api.RejectionCodeLimitExceeded)
	store.apply(postest.SaveProduct(renameProduct(tea, "Edited", 10)), postest.DeleteProduct(tea), postest.SaveProduct(rice))
}

func TestVariantLimitAppliesAcrossProducts(t *testing.T) {
	store := newMemoryStore(t)
	store.apply(postest.SaveProduct(withVariants(tea, 50)))
	for range pos.MaxVariantCount/50 - 1 {
		store.apply(postest.SaveProduct(withVariants(postest.NewProduct("Filler", 1), 50)))
	}

	store.requireRejection(postest.SaveProduct(withVariants(rice, 1)), api.RejectionCodeLimitExceeded)
	store.apply(postest.SaveProduct(withVariants(tea, 49)), postest.SaveProduct(withVariants(rice, 1)))
}

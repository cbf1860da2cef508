package pos

import (
	"slices"

	"github.com/google/uuid"

	"awning/server/api"
)

var unitTypesByLabel = map[api.UnitLabel][]api.UnitType{
	api.UnitLabelPcs: {api.UnitTypePiece},
	api.UnitLabelKg:  {api.UnitTypeWeight},
	api.UnitLabelG:   {api.UnitTypeWeight},
	api.UnitLabelM:   {api.UnitTypeLength, api.UnitTypeWidth},
	api.UnitLabelCm:  {api.UnitTypeLength, api.UnitTypeWidth},
}

func (v *validator) checkStore(store *api.Store) {
	v.checkText("name", &store.Name, 1, maxStoreNameLength)
	v.checkNote("receiptFooter", &store.ReceiptFooter)
	v.checkCapitals("currency", &store.Currency, 3, 3)
	v.checkRange("currencyExponent", int64(store.CurrencyExponent), 0, 3)
	v.checkText("locale", &store.Locale, 2, 35)
	v.checkRange("dayStartHour", int64(store.DayStartHour), 0, 23)
	v.checkTime("updatedAt", &store.UpdatedAt)
}

func (v *validator) checkPosition(position *api.Position) {
	v.checkID("id", &position.ID)
	v.checkName("name", &position.Name)
	v.checkTime("updatedAt", &position.UpdatedAt)
	v.checkTime("deletedAt", position.DeletedAt)
}

func (v *validator) checkEmployee(employee *api.Employee) {
	v.checkID("id", &employee.ID)
	v.checkName("name", &employee.Name)
	v.checkText("pinHash", employee.PinHash, 0, 200)
	v.checkTime("updatedAt", &employee.UpdatedAt)
}

func (v *validator) checkCategory(category *api.Category) {
	v.checkID("id", &category.ID)
	v.checkName("name", &category.Name)
	v.checkRange("sort", int64(category.Sort), 0, 1_000_000)
	v.checkTime("updatedAt", &category.UpdatedAt)
	v.checkTime("deletedAt", category.DeletedAt)
}

func (v *validator) checkModifierGroup(group *api.ModifierGroup) {
	v.checkID("id", &group.ID)
	v.checkName("name", &group.Name)
	v.checkItemCount("options", len(group.Options), 1, maxOptionsPerModifierGroup)
	for _, option := range group.Options {
		v.checkID("options.id", &option.ID)
		v.checkName("options.name", &option.Name)
		v.checkRange("options.price", option.Price, 0, MaxPrice)
	}
	v.checkTime("updatedAt", &group.UpdatedAt)
	v.checkTime("deletedAt", group.DeletedAt)
}

func (v *validator) checkProductSave(save *api.ProductSave) {
	v.checkProduct(&save.Product)
	v.checkItemCount("movements", len(save.Movements), 0, MaxVariantsPerProduct+1)
	for index := range save.Movements {
		v.checkMovement(&save.Movements[index])
	}
}

func (v *validator) checkProduct(product *api.Product) {
	v.checkID("id", &product.ID)
	v.checkName("name", &product.Name)
	v.checkText("icon", product.Icon, 0, 40)
	v.checkText("tint", product.Tint, 0, 20)
	v.checkRange("price", product.Price, 0, MaxPrice)
	v.checkOptionalRange("cost", product.Cost, 0, MaxPrice)
	if !slices.Contains(unitTypesByLabel[product.UnitLabel], product.UnitType) {
		v.fail("unitLabel %.20q is not a unit of unitType %.20q", product.UnitLabel, product.UnitType)
	}
	v.checkRange("lowStockThousandths", product.LowStockThousandths, 0, MaxStockThousandths)
	v.checkItemCount("modifierGroupIds", len(product.ModifierGroupIds), 0, maxModifierGroupsPerProduct)
	v.checkTime("updatedAt", &product.UpdatedAt)

	v.checkItemCount("variants", len(product.Variants), 0, MaxVariantsPerProduct)
	variantIDs := make([]uuid.UUID, len(product.Variants))
	for index, variant := range product.Variants {
		variantIDs[index] = variant.ID
		v.checkID("variants.id", &variant.ID)
		v.checkName("variants.name", &variant.Name)
		v.checkRange("variants.priceDelta", variant.PriceDelta, -MaxPrice, MaxPrice)
	}
	v.checkUniqueIDs("variants", variantIDs)
}

func (v *validator) checkProductDeletion(deletion *api.ProductDeletion) {
	v.checkID("productId", &deletion.ProductID)
	v.checkDeletion(&deletion.Deletion)
}

func (v *validator) checkMovement(movement *api.StockMovement) {
	v.checkID("id", &movement.ID)
	v.checkID("productId", &movement.ProductID)
	v.checkID("variantId", movement.VariantID)
	v.checkRange("deltaThousandths", movement.DeltaThousandths, -maxDeltaThousandths, maxDeltaThousandths)
	checkEnum(v, "reason", &movement.Reason)
	if movement.Reason == api.StockMovementReasonSale || movement.Reason == api.StockMovementReasonVoid {
		v.fail("reason %q cannot be pushed", movement.Reason)
	}
	v.checkID("employeeId", &movement.EmployeeID)
	v.checkTime("at", &movement.At)
}

package menuimport

import (
	"cmp"
	"slices"

	"awning/server/api"
	"awning/server/internal/pos"
)

// menuBuilder groups entries into products, and collects the errors of their rows.
type menuBuilder struct {
	groups        []*productGroup
	groupsByKey   map[productKey]*productGroup
	categoryNames map[string]string
	variantCount  int
	errors        []api.MenuError
}

type productKey struct{ category, name string }

// productGroup holds a product and the names of its rows. The row of the product itself has the
// empty variant name.
type productGroup struct {
	product     api.MenuProduct
	variantKeys []string
}

func newMenuBuilder() menuBuilder {
	return menuBuilder{
		groupsByKey:   map[productKey]*productGroup{},
		categoryNames: map[string]string{},
		errors:        []api.MenuError{},
	}
}

func (m *menuBuilder) addError(rowNumber int, productName string, cause *problem) {
	m.errors = append(m.errors, cause.toMenuError(rowNumber, api.MenuErrorSeverityError, productName))
}

func (m *menuBuilder) addWarning(rowNumber int, productName string, cause *problem) {
	m.errors = append(m.errors, cause.toMenuError(rowNumber, api.MenuErrorSeverityWarning, productName))
}

func (m *menuBuilder) addEntry(row entry) {
	group := m.findOrAddGroup(row)
	variantKey := getNameKey(row.variantName)
	if slices.Contains(group.variantKeys, variantKey) {
		cause := newProblem(api.MenuErrorCodeDuplicateRow).withValue(api.MenuFieldName, row.name)
		if row.variantName != "" {
			cause = cause.withValue(api.MenuFieldVariant, row.variantName)
		}
		m.addError(row.rowNumber, row.name, cause)
		return
	}

	product := &group.product
	switch variants := pos.GetValueOrZero(product.Variants); {
	case row.variantName == "":
		product.Price, product.StockThousandths = row.price, row.stockThousandths
	case len(variants) == pos.MaxVariantsPerProduct:
		cause := newLimitProblem(api.MenuErrorCodeTooManyProductVariants, pos.MaxVariantsPerProduct)
		m.addError(row.rowNumber, row.name, cause.withValue(api.MenuFieldVariant, row.variantName))
		return
	default:
		variant := api.MenuVariant{Name: row.variantName, Price: row.price, StockThousandths: row.stockThousandths}
		product.Variants = new(append(variants, variant))
		m.variantCount++
	}
	group.variantKeys = append(group.variantKeys, variantKey)

	if row.tracksStock != nil {
		product.TracksStock = new(*row.tracksStock || pos.GetValueOrZero(product.TracksStock))
	}
	mergeSharedValue(&product.Cost, row.cost, api.MenuFieldCost, &row)
	mergeSharedValue(&product.LowStockThousandths, row.lowStockThousandths, api.MenuFieldLowStock, &row)
	mergeSharedValue(&product.UnitLabel, getPointerOrNil(row.unitLabel), api.MenuFieldUnit, &row)
	for _, warning := range row.warnings {
		m.addWarning(row.rowNumber, row.name, warning)
	}
}

// mergeSharedValue keeps the first value of a field that a product has once for all its variants.
func mergeSharedValue[T comparable](productValue **T, rowValue *T, field api.MenuField, row *entry) {
	if *productValue == nil {
		*productValue = rowValue
	} else if rowValue != nil && *rowValue != **productValue {
		row.addWarning(api.MenuErrorCodeVariantValueIgnored, field, row.variantName)
	}
}

func (m *menuBuilder) findOrAddGroup(row entry) *productGroup {
	key := productKey{category: getNameKey(row.category), name: getNameKey(row.name)}
	if group, exists := m.groupsByKey[key]; exists {
		return group
	}
	// A category keeps the spelling of its first row.
	m.categoryNames[key.category] = cmp.Or(m.categoryNames[key.category], row.category)
	group := &productGroup{product: api.MenuProduct{
		Row:      row.rowNumber,
		Name:     row.name,
		Category: getPointerOrNil(m.categoryNames[key.category]),
	}}
	m.groupsByKey[key] = group
	m.groups = append(m.groups, group)
	return group
}

func (m *menuBuilder) buildPreview() (api.MenuPreview, *problem) {
	switch {
	case len(m.groups) > pos.MaxProductCount:
		return api.MenuPreview{}, newLimitProblem(api.MenuErrorCodeTooManyProducts, pos.MaxProductCount)
	case m.variantCount > pos.MaxVariantCount:
		return api.MenuPreview{}, newLimitProblem(api.MenuErrorCodeTooManyVariants, pos.MaxVariantCount)
	case len(m.groups) == 0 && len(m.errors) == 0:
		return api.MenuPreview{}, newProblem(api.MenuErrorCodeEmptyFile)
	}

	products := make([]api.MenuProduct, len(m.groups))
	for index, group := range m.groups {
		products[index] = withLowestVariantPrice(group.product)
	}
	return api.MenuPreview{Status: api.MenuPreviewStatusRead, Products: products, Errors: m.errors}, nil
}

// withLowestVariantPrice prices a product that has no price of its own by its cheapest variant.
func withLowestVariantPrice(product api.MenuProduct) api.MenuProduct {
	if product.Price != nil {
		return product
	}
	for _, variant := range pos.GetValueOrZero(product.Variants) {
		if variant.Price != nil && (product.Price == nil || *variant.Price < *product.Price) {
			product.Price, product.IsPriceFromVariants = variant.Price, new(true)
		}
	}
	return product
}

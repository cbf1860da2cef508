package menuimport

import (
	"strings"

	"awning/server/api"
)

// record holds the non-empty, cleaned cells of one table row or list line.
type record map[api.MenuField]cell

// entry is the product or variant that one record describes. Zero values were not stated.
type entry struct {
	rowNumber           int
	handle              string
	name                string
	category            string
	variantName         string
	unitLabel           api.UnitLabel
	price               *int64
	cost                *int64
	tracksStock         *bool
	stockThousandths    *int64
	lowStockThousandths *int64
	warnings            []*problem
}

// readEntry returns the record's first problem, together with the names that identify it.
func (v valueReader) readEntry(rowNumber int, cells record) (entry, *problem) {
	result := entry{
		rowNumber:   rowNumber,
		handle:      cells[api.MenuFieldHandle].text,
		name:        cells[api.MenuFieldName].text,
		category:    cells[api.MenuFieldCategory].text,
		variantName: joinVariantName(cells),
	}
	if isTotalWord[getWordKey(result.name)] {
		return result, newProblem(api.MenuErrorCodeTotalRow).withValue(api.MenuFieldName, result.name)
	}
	for _, failure := range []*problem{
		checkName(api.MenuFieldName, result.name),
		checkName(api.MenuFieldCategory, result.category),
		checkName(api.MenuFieldVariant, result.variantName),
	} {
		if failure != nil {
			return result, failure
		}
	}

	// The unit comes first, because the price and the quantities are checked against it.
	for _, step := range []struct {
		field api.MenuField
		read  func(*entry, cell) *problem
	}{
		{api.MenuFieldSoldByWeight, readSoldByWeight},
		{api.MenuFieldUnit, readUnit},
		{api.MenuFieldPrice, v.readPrice},
		{api.MenuFieldCost, v.readCost},
		{api.MenuFieldTracksStock, readTracksStock},
		{api.MenuFieldStock, v.readStock},
		{api.MenuFieldLowStock, v.readLowStock},
	} {
		if fieldCell, isFilled := cells[step.field]; isFilled {
			if failure := step.read(&result, fieldCell); failure != nil {
				return result, failure.withValue(step.field, fieldCell.text)
			}
		}
	}
	return result, nil
}

func (e *entry) addWarning(code api.MenuErrorCode, field api.MenuField, value string) {
	e.warnings = append(e.warnings, newProblem(code).withValue(field, value))
}

func joinVariantName(cells record) string {
	var options []string
	for _, field := range []api.MenuField{api.MenuFieldVariant, api.MenuFieldVariant2, api.MenuFieldVariant3} {
		if option, isFilled := cells[field]; isFilled {
			options = append(options, option.text)
		}
	}
	return strings.Join(options, " / ")
}

func readFlag(flagCell cell) (bool, *problem) {
	flag, isFlag := flagsByWord[getWordKey(flagCell.text)]
	if !isFlag {
		return false, newProblem(api.MenuErrorCodeInvalidFlag)
	}
	return flag, nil
}

func readSoldByWeight(result *entry, flagCell cell) *problem {
	isSoldByWeight, failure := readFlag(flagCell)
	result.unitLabel = api.UnitLabelPcs
	if isSoldByWeight {
		result.unitLabel = api.UnitLabelKg
	}
	return failure
}

func readTracksStock(result *entry, flagCell cell) *problem {
	tracksStock, failure := readFlag(flagCell)
	result.tracksStock = &tracksStock
	return failure
}

func readUnit(result *entry, unitCell cell) *problem {
	unitLabel, isKnown := unitsByWord[getWordKey(unitCell.text)]
	switch {
	case !isKnown:
		result.addWarning(api.MenuErrorCodeUnknownUnit, api.MenuFieldUnit, unitCell.text)
	case result.unitLabel != "" && result.unitLabel != unitLabel:
		return newProblem(api.MenuErrorCodeUnitMismatch)
	default:
		result.unitLabel = unitLabel
	}
	return nil
}

func (v valueReader) readPrice(result *entry, priceCell cell) *problem {
	if isOpenPriceWord[getWordKey(priceCell.text)] {
		return nil
	}
	price, failure := v.readAmount(priceCell)
	if failure == nil && price.perUnit != "" {
		failure = readUnit(result, cell{text: price.perUnit})
	}
	if failure != nil {
		return failure
	}

	isSmallUnit := result.unitLabel == api.UnitLabelG || result.unitLabel == api.UnitLabelCm
	if price.minorUnits > 0 && price.minorUnits < v.currency.minPlausiblePrice && !isSmallUnit {
		return newProblem(api.MenuErrorCodeMissingThousands)
	}
	if !price.isExact {
		return newLimitProblem(api.MenuErrorCodeTooManyDecimals, int64(v.currency.exponent))
	}
	result.price = &price.minorUnits
	return nil
}

func (v valueReader) readCost(result *entry, costCell cell) *problem {
	cost, failure := v.readAmount(costCell)
	switch {
	case failure != nil:
		return failure
	case cost.perUnit != "" && unitsByWord[cost.perUnit] != result.unitLabel:
		return newProblem(api.MenuErrorCodeUnitMismatch)
	case v.isLoyverse && cost.minorUnits == 0:
		// Loyverse writes 0 for a cost that was never entered.
		return nil
	case !cost.isExact:
		// A cost is often a calculated average.
		result.addWarning(api.MenuErrorCodeCostRounded, api.MenuFieldCost, costCell.text)
	}
	result.cost = &cost.minorUnits
	return nil
}

func (v valueReader) readStock(result *entry, stockCell cell) *problem {
	thousandths, failure := v.readQuantity(stockCell, result.unitLabel)
	if result.tracksStock == nil {
		result.tracksStock = new(true)
	}
	if *result.tracksStock {
		result.stockThousandths = &thousandths
	}
	return failure
}

func (v valueReader) readLowStock(result *entry, lowStockCell cell) *problem {
	thousandths, failure := v.readQuantity(lowStockCell, result.unitLabel)
	if thousandths < 0 {
		return newProblem(api.MenuErrorCodeNegativeNumber)
	}
	result.lowStockThousandths = &thousandths
	return failure
}

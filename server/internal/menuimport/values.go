package menuimport

import (
	"awning/server/api"
	"awning/server/internal/pos"
)

const quantityDecimalCount = 3

// valueReader turns the cells of one source into amounts and quantities.
type valueReader struct {
	currency currencyRules
	// decimalSeparator decides ambiguous numbers. It is "" when the source does not show which it uses.
	decimalSeparator api.MenuDecimalSeparator
	// isLoyverse is true for a Loyverse export, which never separates thousands.
	isLoyverse bool
}

// amount is money in minor units.
type amount struct {
	minorUnits int64
	isExact    bool
	perUnit    string
}

// inferDecimalSeparator returns the separator that all the unambiguous numbers agree on, or "".
func (v valueReader) inferDecimalSeparator(records []record) api.MenuDecimalSeparator {
	isUsed := map[api.MenuDecimalSeparator]bool{}
	for _, cells := range records {
		for _, field := range []api.MenuField{api.MenuFieldPrice, api.MenuFieldCost, api.MenuFieldStock, api.MenuFieldLowStock} {
			parsed, isNumeral := parseNumeral(cells[field].text)
			if !isNumeral || cells[field].isNumber {
				continue
			}
			if isAmountField(field) && !v.isLoyverse {
				parsed = v.resolveWholeAmount(parsed)
			}
			isUsed[parsed.getDecimalSeparator()] = true
		}
	}
	switch usesPoint := isUsed[api.MenuDecimalSeparatorPoint]; {
	case usesPoint == isUsed[api.MenuDecimalSeparatorComma]:
		return ""
	case usesPoint:
		return api.MenuDecimalSeparatorPoint
	default:
		return api.MenuDecimalSeparatorComma
	}
}

// resolveWholeAmount reads 18.000 and 18,000 as thousands in a currency that has no decimals.
func (v valueReader) resolveWholeAmount(parsed numeral) numeral {
	if v.currency.exponent == 0 && !parsed.hasMultiplier {
		return parsed.assumeThousands()
	}
	return parsed
}

func (v valueReader) parseCell(numberCell cell) (numeral, *problem) {
	parsed, isNumeral := parseNumeral(numberCell.text)
	if !isNumeral {
		return numeral{}, newProblem(api.MenuErrorCodeInvalidNumber)
	}
	if numberCell.isNumber {
		parsed = parsed.assumeDecimalSeparator(api.MenuDecimalSeparatorPoint)
	}
	return parsed, nil
}

func (v valueReader) readAmount(amountCell cell) (amount, *problem) {
	parsed, failure := v.parseCell(amountCell)
	switch {
	case failure != nil:
		return amount{}, failure
	case parsed.affix != "" && !v.currency.isAnySign(parsed.affix):
		return amount{}, newProblem(api.MenuErrorCodeInvalidNumber)
	case parsed.affix != "" && !v.currency.isOwnSign(parsed.affix):
		return amount{}, newProblem(api.MenuErrorCodeWrongCurrency)
	}

	parsed = v.resolveWholeAmount(parsed).assumeDecimalSeparator(v.decimalSeparator)
	minorUnits, isExact, failure := parsed.scale(v.currency.exponent, pos.MaxPrice)
	if failure != nil {
		return amount{}, failure
	}
	if minorUnits < 0 {
		return amount{}, newProblem(api.MenuErrorCodeNegativeNumber)
	}
	return amount{minorUnits: minorUnits, isExact: isExact, perUnit: parsed.perUnit}, nil
}

// readQuantity returns thousandths of unitLabel, which is "" when the row does not state a unit.
func (v valueReader) readQuantity(quantityCell cell, unitLabel api.UnitLabel) (int64, *problem) {
	parsed, failure := v.parseCell(quantityCell)
	if failure != nil {
		return 0, failure
	}
	writtenUnit, isUnit := unitsByWord[parsed.affix]
	switch {
	case parsed.perUnit != "" || parsed.affix != "" && !isUnit:
		return 0, newProblem(api.MenuErrorCodeInvalidNumber)
	case isUnit && writtenUnit != unitLabel && (unitLabel != "" || writtenUnit != api.UnitLabelPcs):
		return 0, newProblem(api.MenuErrorCodeUnitMismatch)
	}

	parsed = parsed.assumeDecimalSeparator(v.decimalSeparator)
	if v.isLoyverse {
		parsed = parsed.assumeDecimals()
	}
	thousandths, isExact, failure := parsed.scale(quantityDecimalCount, pos.MaxStockThousandths)
	if failure == nil && !isExact {
		return 0, newLimitProblem(api.MenuErrorCodeTooManyDecimals, quantityDecimalCount)
	}
	return thousandths, failure
}

func isAmountField(field api.MenuField) bool {
	return field == api.MenuFieldPrice || field == api.MenuFieldCost
}

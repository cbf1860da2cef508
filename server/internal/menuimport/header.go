package menuimport

import (
	"regexp"
	"slices"

	"awning/server/api"
)

// maxHeaderRowIndex bounds the search for a header below titles and export details.
const maxHeaderRowIndex = 20

var (
	// titleQualifierPattern matches the "[Store]" of a Loyverse title, and the "(Rp)" of "Harga (Rp)".
	titleQualifierPattern = regexp.MustCompile(`[\[(].*|[ _](?:rp|idr|usd)\.?$`)
	nonAlphanumericRun    = regexp.MustCompile(`[^\pL\d]+`)
	// priceUnitPattern matches the unit of "Harga/kg" and "Price (per kg)".
	priceUnitPattern = regexp.MustCompile(`(?:/|\bper[ _]) ?(\pL+)\)?$`)
	// thousandsTitlePattern matches "Harga (ribu)" and "Price ('000)".
	thousandsTitlePattern = regexp.MustCompile(`\(.*\b(?:k|rb|ribu|ribuan|thousands?|000)\)`)
)

// findField returns the field that a column title names.
func findField(title string) (api.MenuField, bool) {
	if len(title) > maxQuotedLength {
		return "", false
	}
	title = titleQualifierPattern.ReplaceAllString(foldText(cleanText(title)), "")
	if field, isKnown := fieldsByTitle[nonAlphanumericRun.ReplaceAllString(title, "")]; isKnown {
		return field, true
	}
	title = nonAlphanumericRun.ReplaceAllString(priceUnitPattern.ReplaceAllString(title, ""), "")
	return api.MenuFieldPrice, fieldsByTitle[title] == api.MenuFieldPrice
}

// findKnownColumns returns the columns whose title names a field, which can occur more than once.
func findKnownColumns(header row) []api.MenuColumn {
	var columns []api.MenuColumn
	for index, title := range header.cells {
		if field, isKnown := findField(title.text); isKnown {
			columns = append(columns, api.MenuColumn{Field: field, Index: index})
		}
	}
	return columns
}

// findHeader returns the index of the first row that names the most fields, and at least two.
func findHeader(rows []row) (headerIndex int, isFound bool) {
	bestFieldCount := 1
	for index, candidate := range rows[:min(len(rows), maxHeaderRowIndex)] {
		if fieldCount := len(keepFirstPerField(findKnownColumns(candidate))); fieldCount > bestFieldCount {
			headerIndex, bestFieldCount, isFound = index, fieldCount, true
		}
	}
	return headerIndex, isFound
}

// findTableStart returns the index of the header or, without a known one, of the first row that
// has more than a title in it.
func findTableStart(rows []row) int {
	if headerIndex, isFound := findHeader(rows); isFound {
		return headerIndex
	}
	hasSeveralCells := func(candidate row) bool { return candidate.countFilledCells() > 1 }
	return max(slices.IndexFunc(rows, hasSeveralCells), 0)
}

// suggestLayout returns the layout of a table that starts at rows[0], and whether it is certain.
func suggestLayout(rows []row) (layout api.MenuLayout, isCertain bool) {
	knownColumns := findKnownColumns(rows[0])
	layout = api.MenuLayout{
		HasHeader: len(knownColumns) > 1 || !slices.ContainsFunc(rows[0].cells, isNumeralCell),
		Columns:   keepFirstPerField(knownColumns),
	}
	return layout, len(layout.Columns) == len(knownColumns) && isUsableLayout(layout)
}

func keepFirstPerField(columns []api.MenuColumn) []api.MenuColumn {
	firstColumns := []api.MenuColumn{}
	for _, column := range columns {
		if !hasField(firstColumns, column.Field) {
			firstColumns = append(firstColumns, column)
		}
	}
	return firstColumns
}

func isUsableLayout(layout api.MenuLayout) bool {
	return hasField(layout.Columns, api.MenuFieldName) &&
		hasField(layout.Columns, api.MenuFieldPrice, api.MenuFieldCost, api.MenuFieldStock, api.MenuFieldLowStock)
}

func hasField(columns []api.MenuColumn, fields ...api.MenuField) bool {
	return slices.ContainsFunc(columns, func(column api.MenuColumn) bool { return slices.Contains(fields, column.Field) })
}

func isNumeralCell(candidate cell) bool {
	parsed, isNumeral := parseNumeral(cleanText(candidate.text))
	return isNumeral && (parsed.affix == "" || currencySignPattern.MatchString(parsed.affix))
}

// applyTitle adds to the cells of an amount column what its title states for all of them: the
// thousands of "Harga (ribu)" and the unit of "Harga/kg".
func applyTitle(title string, amountCell cell) cell {
	title = foldText(cleanText(truncateText(title, maxQuotedLength)))
	isInThousands, unitMatch := thousandsTitlePattern.MatchString(title), priceUnitPattern.FindStringSubmatch(title)
	if !isInThousands && unitMatch == nil {
		return amountCell
	}
	parsed, isNumeral := parseNumeral(amountCell.text)
	if !isNumeral || parsed.perUnit != "" {
		return amountCell
	}
	if isInThousands && !parsed.hasMultiplier {
		amountCell.text += "k"
	}
	if unitMatch != nil {
		amountCell.text += "/" + unitMatch[1]
	}
	return amountCell
}

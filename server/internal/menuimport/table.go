package menuimport

import (
	"cmp"
	"slices"
	"strings"

	"awning/server/api"
	"awning/server/internal/pos"
)

const (
	sampleRowCount      = 4
	maxSampleCellLength = 60
)

type cell struct {
	text string
	// isNumber is true for a numeric workbook cell, whose text always has a decimal point.
	isNumber bool
	// spansRows is true for a quoted CSV cell that holds what look like several rows.
	spansRows bool
}

// row is a row of a table that has at least one non-empty cell.
type row struct {
	// number is one-based, as a spreadsheet shows it.
	number int
	cells  []cell
	// failure is set when the row could not be split into cells.
	failure *problem
}

func (r row) getCell(columnIndex int) cell {
	if columnIndex < 0 || columnIndex >= len(r.cells) {
		return cell{}
	}
	return r.cells[columnIndex]
}

func (r row) countFilledCells() (filledCount int) {
	for _, candidate := range r.cells {
		if strings.TrimSpace(candidate.text) != "" {
			filledCount++
		}
	}
	return filledCount
}

func (r row) joinCells() string {
	var texts []string
	for _, filled := range r.cells {
		if text := cleanText(truncateText(filled.text, maxQuotedLength)); text != "" {
			texts = append(texts, text)
		}
	}
	return strings.Join(texts, ", ")
}

func (r *menuReader) readTable(rows []row) (api.MenuPreview, *problem) {
	if len(rows) == 0 {
		return api.MenuPreview{}, newProblem(api.MenuErrorCodeEmptyFile)
	}
	startIndex := findTableStart(rows)
	titleRows, tableRows := rows[:startIndex], rows[startIndex:]

	layout, isUsable := suggestLayout(tableRows)
	if r.source.Layout != nil {
		layout, isUsable = *r.source.Layout, isUsableLayout(*r.source.Layout)
	}
	table := &api.MenuTable{Layout: layout, SampleRows: getSampleRows(tableRows)}
	if !isUsable {
		preview := newRefusal(newProblem(api.MenuErrorCodeUnknownColumns).withValue("", tableRows[0].joinCells()))
		preview.Table = table
		return preview, nil
	}

	for _, title := range titleRows {
		if title.countFilledCells() > 1 && slices.ContainsFunc(title.cells, isNumeralCell) {
			r.menu.addWarning(title.number, "", newProblem(api.MenuErrorCodeTitleSkipped).withValue("", title.joinCells()))
		}
	}
	r.readProductRows(tableRows, layout)
	preview, failure := r.menu.buildPreview()
	preview.Table = table
	return preview, failure
}

func (r *menuReader) readProductRows(rows []row, layout api.MenuLayout) {
	var header row
	if layout.HasHeader {
		header, rows = rows[0], rows[1:]
		// A long printed menu repeats its header.
		rows = slices.DeleteFunc(slices.Clone(rows), func(candidate row) bool { return slices.Equal(candidate.cells, header.cells) })
	}
	records := make([]record, len(rows))
	for index, productRow := range rows {
		records[index] = toRecord(productRow, header, layout.Columns)
	}
	isLoyverse := hasField(layout.Columns, api.MenuFieldHandle) && hasField(layout.Columns, api.MenuFieldSoldByWeight)
	values := r.newValueReader(records, isLoyverse)

	var previous entry
	for index, productRow := range rows {
		current, valueFailure := values.readEntry(productRow.number, records[index])
		current = inheritProduct(current, previous)
		previous = current
		if failure := cmp.Or(checkRow(productRow, records[index], current), valueFailure); failure != nil {
			r.menu.addError(productRow.number, current.name, failure)
			continue
		}
		if current.price == nil && hasField(layout.Columns, api.MenuFieldPrice) {
			current.addWarning(api.MenuErrorCodeMissingPrice, api.MenuFieldPrice, records[index][api.MenuFieldPrice].text)
		}
		r.menu.addEntry(current)
	}
}

func (r *menuReader) newValueReader(records []record, isLoyverse bool) valueReader {
	values := valueReader{currency: r.currency, isLoyverse: isLoyverse, decimalSeparator: pos.GetValueOrZero(r.source.DecimalSeparator)}
	if values.decimalSeparator == "" {
		values.decimalSeparator = values.inferDecimalSeparator(records)
	}
	return values
}

func toRecord(productRow, header row, columns []api.MenuColumn) record {
	cells := record{}
	for _, column := range columns {
		fieldCell := productRow.getCell(column.Index)
		fieldCell.text = cleanText(fieldCell.text)
		if fieldCell.text == "" || isEmptyValueWord[fieldCell.text] {
			continue
		}
		if isAmountField(column.Field) {
			fieldCell = applyTitle(header.getCell(column.Index).text, fieldCell)
		}
		cells[column.Field] = fieldCell
	}
	return cells
}

// inheritProduct names a variant row after the row above it, since only a product's first row
// needs a name.
func inheritProduct(current, previous entry) entry {
	isSameProduct := current.handle == previous.handle && (current.name == "" || current.name == previous.name)
	if current.variantName != "" && isSameProduct {
		current.name = previous.name
		current.category = cmp.Or(current.category, previous.category)
	}
	return current
}

func checkRow(productRow row, cells record, current entry) *problem {
	if productRow.failure != nil {
		return productRow.failure
	}
	for _, field := range []api.MenuField{api.MenuFieldName, api.MenuFieldCategory, api.MenuFieldVariant} {
		if cells[field].spansRows {
			return newProblem(api.MenuErrorCodeUnclosedQuote).withValue(field, cells[field].text)
		}
	}
	if current.name == "" {
		return newProblem(api.MenuErrorCodeMissingName).withValue(api.MenuFieldName, productRow.joinCells())
	}
	// An inherited name has not been checked for this row.
	return cmp.Or(checkName(api.MenuFieldName, current.name), checkName(api.MenuFieldCategory, current.category))
}

func getSampleRows(rows []row) [][]string {
	rows = rows[:min(len(rows), sampleRowCount)]
	columnCount := 0
	for _, sample := range rows {
		columnCount = max(columnCount, len(sample.cells))
	}
	samples := make([][]string, len(rows))
	for rowIndex, sample := range rows {
		samples[rowIndex] = make([]string, columnCount)
		for columnIndex, sampleCell := range sample.cells {
			samples[rowIndex][columnIndex] = cleanText(truncateText(sampleCell.text, maxSampleCellLength))
		}
	}
	return samples
}

package menuimport

import (
	"slices"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"
	"github.com/xuri/nfp"
)

// spreadsheetDigitCount is the precision that spreadsheets show: 4.0999999999999996 is 4.1.
const spreadsheetDigitCount = 15

// typeNumberCells tells numbers from text that looks like one: the number 1.125 is never 1125.
func (w *workbook) typeNumberCells(menuSheet sheet) error {
	for _, sheetRow := range menuSheet.rows {
		for columnIndex, rawCell := range sheetRow.cells {
			value, err := strconv.ParseFloat(rawCell.text, 64)
			if err != nil {
				continue
			}
			cellName, err := excelize.CoordinatesToCellName(columnIndex+1, sheetRow.number)
			if err != nil {
				return err
			}
			cellType, err := w.file.GetCellType(menuSheet.name, cellName)
			if err != nil {
				return err
			}
			if cellType == excelize.CellTypeNumber || cellType == excelize.CellTypeUnset {
				sheetRow.cells[columnIndex] = w.toNumberCell(menuSheet.name, cellName, value)
			}
		}
	}
	return nil
}

// toNumberCell writes a date as a date. A spreadsheet turns a typed 1.5 into the first of May in
// some locales, and its serial number must not become a price.
func (w *workbook) toNumberCell(sheetName, cellName string, value float64) cell {
	if date, err := excelize.ExcelDateToTime(value, false); err == nil && w.hasDateFormat(sheetName, cellName) {
		return cell{text: date.Format(time.DateOnly)}
	}
	value, _ = strconv.ParseFloat(strconv.FormatFloat(value, 'g', spreadsheetDigitCount, 64), 64)
	return cell{text: strconv.FormatFloat(value, 'f', -1, 64), isNumber: true}
}

func (w *workbook) hasDateFormat(sheetName, cellName string) bool {
	styleID, err := w.file.GetCellStyle(sheetName, cellName)
	if err != nil {
		return false
	}
	isDate, isKnown := w.isDateFormat[styleID]
	if !isKnown {
		style, err := w.file.GetStyle(styleID)
		isDate = err == nil && isDateStyle(style)
		w.isDateFormat[styleID] = isDate
	}
	return isDate
}

func isDateStyle(style *excelize.Style) bool {
	if style.CustomNumFmt == nil {
		// The built-in date and time formats of ECMA-376, section 18.8.30.
		id := style.NumFmt
		return id >= 14 && id <= 22 || id >= 27 && id <= 36 || id >= 45 && id <= 47 || id >= 50 && id <= 58
	}
	parser := nfp.NumberFormatParser()
	hasDateToken, hasDigitToken := false, false
	for _, section := range parser.Parse(truncateText(*style.CustomNumFmt, maxQuotedLength)) {
		for _, token := range section.Items {
			hasDateToken = hasDateToken || token.TType == nfp.TokenTypeDateTimes
			hasDigitToken = hasDigitToken || token.TType == nfp.TokenTypeZeroPlaceHolder || token.TType == nfp.TokenTypeHashPlaceHolder
		}
	}
	// The M of an unquoted currency sign, as in RM0.00, is not a month.
	return hasDateToken && !hasDigitToken
}

// fillMergedCells repeats the value of a cell that is merged over several rows, such as a category.
func (w *workbook) fillMergedCells(menuSheet sheet) error {
	const withoutValues = true
	ranges, err := w.file.GetMergeCells(menuSheet.name, withoutValues)
	if err != nil {
		return err
	}
	rows := menuSheet.rows
	for _, merged := range ranges {
		columnNumber, firstRowNumber, err := excelize.CellNameToCoordinates(merged.GetStartAxis())
		if err != nil {
			return err
		}
		_, lastRowNumber, err := excelize.CellNameToCoordinates(merged.GetEndAxis())
		if err != nil {
			return err
		}
		firstIndex := slices.IndexFunc(rows, func(candidate row) bool { return candidate.number == firstRowNumber })
		if firstIndex < 0 || columnNumber > len(rows[firstIndex].cells) {
			continue
		}
		value := rows[firstIndex].cells[columnNumber-1]
		value.text = truncateText(value.text, maxQuotedLength)
		for index := firstIndex + 1; index < len(rows) && rows[index].number <= lastRowNumber; index++ {
			missingCount := max(columnNumber-len(rows[index].cells), 0)
			rows[index].cells = append(rows[index].cells, make([]cell, missingCount)...)
			rows[index].cells[columnNumber-1] = value
		}
	}
	return nil
}

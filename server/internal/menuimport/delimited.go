package menuimport

import (
	"encoding/csv"
	"errors"
	"iter"
	"regexp"
	"slices"
	"strings"

	"awning/server/api"
)

const (
	separators = "\t;|,"
	// maxSampleBytes bounds the text that findSeparator splits once per separator.
	maxSampleBytes = 64_000
)

// numberCommaPattern matches a comma that can be part of a number, as in "Tea 4,50".
var numberCommaPattern = regexp.MustCompile(`\d,[\d-]`)

// findSeparator returns the cell separator of text, or false when text is a list.
func findSeparator(text string) (separator rune, isTable bool) {
	text = text[:min(len(text), maxSampleBytes)]
	samples := map[rune][]row{}
	for _, candidate := range separators {
		for sample := range iterateRows(text, candidate) {
			if samples[candidate] = append(samples[candidate], sample); len(samples[candidate]) == maxHeaderRowIndex {
				break
			}
		}
		if _, hasHeader := findHeader(samples[candidate]); hasHeader {
			return candidate, true
		}
	}
	for _, candidate := range separators {
		if isUnknownTable(samples[candidate], candidate) {
			return candidate, true
		}
	}
	return 0, false
}

// isUnknownTable reports rows that hold a text and a number in cells of their own, and that are
// not merely a list with a separator between each name and its price.
func isUnknownTable(rows []row, separator rune) bool {
	var splitRows []row
	numberRowCount := 0
	for _, candidate := range rows {
		if candidate.countFilledCells() < 2 || separator == ',' && hasOnlyNumberCommas(candidate) {
			continue
		}
		splitRows = append(splitRows, candidate)
		if slices.ContainsFunc(candidate.cells, isNumeralCell) {
			numberRowCount++
		}
	}
	if numberRowCount == 0 || numberRowCount*2 < len(rows) {
		return false
	}
	hasHeader := !strings.ContainsAny(splitRows[0].joinCells(), "0123456789")
	return hasHeader || slices.ContainsFunc(splitRows, func(candidate row) bool {
		return countSeparatedValues(candidate, separator) > 2
	})
}

func hasOnlyNumberCommas(commaRow row) bool {
	return countSeparatedValues(commaRow, ',') < 2
}

// countSeparatedValues counts the filled cells, taking "4,50" as one value.
func countSeparatedValues(candidate row, separator rune) int {
	valueCount := candidate.countFilledCells()
	for index := 1; separator == ',' && index < len(candidate.cells); index++ {
		left, right := candidate.cells[index-1].text, candidate.cells[index].text
		if left != "" && right != "" && numberCommaPattern.MatchString(left[len(left)-1:]+","+right[:1]) {
			valueCount--
		}
	}
	return valueCount
}

func splitDelimitedText(text string, separator rune) ([]row, *problem) {
	if strings.Count(text, string(separator)) > maxCellCount {
		return nil, newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxCellCount)
	}
	var rows []row
	for next := range iterateRows(text, separator) {
		if len(rows) == maxRowCount {
			return nil, newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxRowCount)
		}
		if len(next.cells) > maxColumnCount {
			return nil, newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxColumnCount)
		}
		rows = append(rows, next)
	}
	if len(rows) > 0 {
		markExtraCells(rows[findTableStart(rows):])
	}
	return rows, nil
}

// markExtraCells marks the rows that an unquoted separator has shifted, as in `Tea,4,50`. A row
// whose extra cells are empty is accepted when the other rows end in a separator too.
func markExtraCells(rows []row) {
	columnCount := len(rows[0].cells)
	for index := 1; index < len(rows); index++ {
		cells := rows[index].cells
		if len(cells) <= columnCount {
			continue
		}
		hasExtraValue := row{cells: cells[columnCount:]}.countFilledCells() > 0
		isUsualLength := !slices.ContainsFunc(rows[1:min(len(rows), maxHeaderRowIndex)], func(other row) bool {
			return len(other.cells) == columnCount
		})
		if hasExtraValue || !isUsualLength {
			rows[index].failure = newProblem(api.MenuErrorCodeExtraCells).withValue("", rows[index].joinCells())
		}
	}
}

// iterateRows yields the non-empty rows of text. Empty lines count towards the row numbers.
func iterateRows(text string, separator rune) iter.Seq[row] {
	return func(yield func(row) bool) {
		for rowNumber, rest := 1, text; rest != ""; rowNumber++ {
			line, afterLine, _ := strings.Cut(rest, "\n")
			if strings.Trim(line, ` "`+string(separator)) == "" || isCodeFence(line) {
				rest = afterLine
				continue
			}

			next := row{number: rowNumber}
			fields, byteCount, err := readRecord(rest, separator, false)
			if errors.Is(err, csv.ErrBareQuote) {
				// An inch mark, as in `Pizza 12"`. Lazy quoting is limited to this line, because it
				// would swallow the rows below.
				fields, _, err = readRecord(line, separator, true)
				byteCount = len(rest) - len(afterLine)
			}
			if err != nil {
				next.failure = newProblem(api.MenuErrorCodeUnclosedQuote).withValue("", cleanText(line))
				fields, byteCount = nil, len(rest)-len(afterLine)
			}
			rest = rest[byteCount:]

			for _, field := range fields {
				spansRows := strings.Contains(field, "\n") && strings.ContainsRune(field, separator)
				next.cells = append(next.cells, cell{text: field, spansRows: spansRows})
			}
			if (next.failure != nil || next.countFilledCells() > 0) && !yield(next) {
				return
			}
		}
	}
}

// readRecord returns the first record of text and its length in bytes.
func readRecord(text string, separator rune, allowsLazyQuotes bool) (fields []string, byteCount int, err error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = allowsLazyQuotes
	// Trimming would also drop empty tab-separated fields.
	reader.TrimLeadingSpace = separator != '\t'
	fields, err = reader.Read()
	return fields, int(reader.InputOffset()), err
}

// Package menuimport reads a menu from a CSV file, an .xlsx workbook or a list as people write it
// in a chat. It stores nothing. Whatever it cannot read is reported with its row and cause.
package menuimport

import (
	"bytes"
	"strings"

	"awning/server/api"
	"awning/server/internal/pos"
)

const (
	// MaxSourceBytes is the size of the largest file or pasted text that Read accepts.
	MaxSourceBytes = 5_000_000

	maxRowCount    = 10_000
	maxColumnCount = 256
	maxCellCount   = 250_000
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts an .xls workbook and a password-protected .xlsx workbook.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// Read returns the products of source, with amounts in minor units of currency. Bad input is
// reported in the preview. source.Text takes precedence over source.Base64.
func Read(source api.MenuSource, currency Currency) api.MenuPreview {
	reader := menuReader{source: source, currency: newCurrencyRules(currency), menu: newMenuBuilder()}
	preview, failure := reader.readSource()
	if failure != nil {
		return newRefusal(failure)
	}
	return preview
}

type menuReader struct {
	source   api.MenuSource
	currency currencyRules
	menu     menuBuilder
}

func (r *menuReader) readSource() (api.MenuPreview, *problem) {
	if r.source.Text != nil {
		if len(*r.source.Text) > MaxSourceBytes {
			return api.MenuPreview{}, newLimitProblem(api.MenuErrorCodeFileTooLarge, MaxSourceBytes)
		}
		return r.readText(*r.source.Text)
	}

	data := pos.GetValueOrZero(r.source.Base64)
	switch {
	case len(data) > MaxSourceBytes:
		return api.MenuPreview{}, newLimitProblem(api.MenuErrorCodeFileTooLarge, MaxSourceBytes)
	case bytes.HasPrefix(data, zipSignature):
		return r.readWorkbook(data)
	case bytes.HasPrefix(data, compoundFileSignature):
		return api.MenuPreview{}, newProblem(api.MenuErrorCodeUnsupportedFile)
	}

	text, failure := decodeText(data, r.source.Encoding)
	if failure != nil {
		return api.MenuPreview{}, failure
	}
	return r.readText(text)
}

func (r *menuReader) readText(text string) (api.MenuPreview, *problem) {
	text = normalizeLineEnds(strings.TrimPrefix(text, "\ufeff"))
	if firstLine, _, _ := strings.Cut(text, "\n"); strings.Contains(firstLine, "\x00") {
		return api.MenuPreview{}, newProblem(api.MenuErrorCodeUnsupportedFile)
	}

	separator, isTable := findSeparator(text)
	if !isTable {
		return r.readList(text)
	}
	rows, failure := splitDelimitedText(text, separator)
	if failure != nil {
		return api.MenuPreview{}, failure
	}
	return r.readTable(rows)
}

func getPointerOrNil[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

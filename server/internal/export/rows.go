// Package export writes a store's transactions as an .xlsx workbook. The app writes small exports
// itself, and test-vectors/export.json holds both writers to the same cells.
package export

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"
	"unicode/utf16"

	"awning/server/api"
	"awning/server/internal/pos"
)

const (
	// maxItemsLength counts UTF-16 code units, and stays below a cell's limit of 32,767.
	maxItemsLength = 32_000
	itemSeparator  = "; "
	secondsPerDay  = 24 * 60 * 60
	// unixEpochSerial is 1970-01-01 as a spreadsheet's date serial number.
	unixEpochSerial = 25_569
)

// row is one transaction. dateSerial is the sale's business date, and total is in major units.
type row struct {
	dateSerial int64
	number     string
	items      string
	total      float64
	method     string
	status     string
}

// buildRows returns one row for each transaction of sale, with that transaction's own amount.
func buildRows(sale *api.Sale, currencyExponent int) ([]row, error) {
	date, err := time.Parse(time.DateOnly, sale.BusinessDate)
	if err != nil {
		return nil, fmt.Errorf("parse businessDate of sale %s: %w", sale.ID, err)
	}
	saleRow := row{
		dateSerial: date.Unix()/secondsPerDay + unixEpochSerial,
		number:     pos.FormatOrderNumber(sale.DeviceLetter, sale.Number),
		items:      formatItems(sale.Lines),
		status:     "completed",
	}
	if sale.Void != nil {
		saleRow.status = "voided"
	}
	rows := make([]row, len(sale.Transactions))
	for index, transaction := range sale.Transactions {
		rows[index] = saleRow
		rows[index].total = float64(transaction.Amount) / math.Pow10(currencyExponent)
		rows[index].method = string(transaction.Method)
	}
	return rows, nil
}

// formatItems joins the lines that fit in a cell, and ends with an ellipsis if some do not.
func formatItems(lines []api.Line) string {
	items := make([]string, 0, len(lines))
	length := 0
	for index := range lines {
		item := formatItem(&lines[index])
		length += len(utf16.Encode([]rune(item))) + len(itemSeparator)
		if length > maxItemsLength {
			items = append(items, "…")
			break
		}
		items = append(items, item)
	}
	return strings.Join(items, itemSeparator)
}

// formatItem returns "2 × Noodles (Large, Egg)" or "0.25 kg × Crackers".
func formatItem(line *api.Line) string {
	quantity := strconv.FormatFloat(float64(line.QuantityThousandths)/1000, 'f', -1, 64)
	if line.UnitLabel != nil {
		quantity += " " + string(*line.UnitLabel)
	}
	item := quantity + " × " + line.Name
	options := pos.GetValueOrZero(line.ModifierNames)
	if line.VariantName != nil {
		options = append([]string{*line.VariantName}, options...)
	}
	if len(options) > 0 {
		item += " (" + strings.Join(options, ", ") + ")"
	}
	return item
}

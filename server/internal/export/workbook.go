package export

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"awning/server/api"
	"awning/server/internal/pos"
)

const (
	sheetName  = "Transactions"
	dateFormat = "yyyy-mm-dd"
)

var columns = []struct {
	header string
	width  float64
}{{"date", 12}, {"number", 10}, {"items", 60}, {"total", 16}, {"method", 12}, {"status", 12}}

// SaleSource calls visit with each sale in order, and returns the first error.
type SaleSource func(visit func(*api.Sale) error) error

// BuildWorkbook returns the .xlsx file of the sales. Rows go to a temporary file as they arrive, so
// only the compressed result is held in memory.
func BuildWorkbook(forEachSale SaleSource, currencyExponent int) (content *bytes.Buffer, err error) {
	file := excelize.NewFile()
	// Close removes the temporary file.
	defer func() { err = errors.Join(err, file.Close()) }()

	sheet, err := startSheet(file, currencyExponent)
	if err != nil {
		return nil, fmt.Errorf("start sheet: %w", err)
	}
	if err := forEachSale(sheet.writeSale); err != nil {
		return nil, err
	}
	if err := sheet.stream.Flush(); err != nil {
		return nil, fmt.Errorf("finish sheet: %w", err)
	}
	return file.WriteToBuffer()
}

type sheetWriter struct {
	stream           *excelize.StreamWriter
	currencyExponent int
	dateStyleID      int
	amountStyleID    int
	rowCount         int
}

func startSheet(file *excelize.File, currencyExponent int) (sheet *sheetWriter, err error) {
	sheet = &sheetWriter{currencyExponent: currencyExponent}
	if err := file.SetSheetName(file.GetSheetName(0), sheetName); err != nil {
		return nil, err
	}
	if sheet.dateStyleID, err = file.NewStyle(&excelize.Style{CustomNumFmt: new(dateFormat)}); err != nil {
		return nil, err
	}
	if sheet.amountStyleID, err = file.NewStyle(&excelize.Style{CustomNumFmt: new(getAmountFormat(currencyExponent))}); err != nil {
		return nil, err
	}
	if sheet.stream, err = file.NewStreamWriter(sheetName); err != nil {
		return nil, err
	}
	headers := make([]any, len(columns))
	for index, column := range columns {
		headers[index] = column.header
		if err := sheet.stream.SetColWidth(index+1, index+1, column.width); err != nil {
			return nil, err
		}
	}
	return sheet, sheet.appendRow(headers)
}

func getAmountFormat(currencyExponent int) string {
	if currencyExponent == 0 {
		return "#,##0"
	}
	return "#,##0." + strings.Repeat("0", currencyExponent)
}

func (sheet *sheetWriter) writeSale(sale *api.Sale) error {
	rows, err := buildRows(sale, sheet.currencyExponent)
	if err != nil {
		return err
	}
	for _, row := range rows {
		date := excelize.Cell{StyleID: sheet.dateStyleID, Value: row.dateSerial}
		total := excelize.Cell{StyleID: sheet.amountStyleID, Value: row.total}
		if err := sheet.appendRow([]any{date, row.number, row.items, total, row.method, row.status}); err != nil {
			return err
		}
	}
	return nil
}

func (sheet *sheetWriter) appendRow(cells []any) error {
	if sheet.rowCount == excelize.TotalRows {
		return pos.Errorf(api.ErrorCodeRangeTooLong, "the range has more transactions than a sheet's %d rows", excelize.TotalRows)
	}
	sheet.rowCount++
	if err := sheet.stream.SetRow("A"+strconv.Itoa(sheet.rowCount), cells); err != nil {
		return fmt.Errorf("write row %d: %w", sheet.rowCount, err)
	}
	return nil
}

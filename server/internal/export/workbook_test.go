package export_test

import (
	"encoding/json"
	"errors"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"awning/server/api"
	"awning/server/internal/export"
	"awning/server/internal/pos/postest"
)

type vectorFile struct {
	SheetName  string
	Header     []any
	DateFormat string
	Cases      []struct {
		Name             string
		CurrencyExponent int
		AmountFormat     string
		Sales            []api.Sale
		ExpectedRows     [][]any
	}
}

func buildWorkbook(t *testing.T, sales []api.Sale, currencyExponent int) *excelize.File {
	t.Helper()
	content, err := export.BuildWorkbook(func(visit func(*api.Sale) error) error {
		for index := range sales {
			require.NoError(t, visit(&sales[index]))
		}
		return nil
	}, currencyExponent)
	require.NoError(t, err)
	file, err := excelize.OpenReader(content, excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	return file
}

// readCells returns a string for each text cell, and a float64 for each other cell.
func readCells(t *testing.T, file *excelize.File, sheetName string) [][]any {
	t.Helper()
	rows, err := file.GetRows(sheetName)
	require.NoError(t, err)
	cells := make([][]any, len(rows))
	for rowIndex, row := range rows {
		for columnIndex, text := range row {
			cellName, err := excelize.CoordinatesToCellName(columnIndex+1, rowIndex+1)
			require.NoError(t, err)
			cellType, err := file.GetCellType(sheetName, cellName)
			require.NoError(t, err)
			var value any = text
			if cellType != excelize.CellTypeInlineString {
				value, err = strconv.ParseFloat(text, 64)
				require.NoError(t, err)
			}
			cells[rowIndex] = append(cells[rowIndex], value)
		}
	}
	return cells
}

func readNumberFormat(t *testing.T, file *excelize.File, sheetName, cellName string) string {
	t.Helper()
	styleID, err := file.GetCellStyle(sheetName, cellName)
	require.NoError(t, err)
	style, err := file.GetStyle(styleID)
	require.NoError(t, err)
	require.NotNil(t, style.CustomNumFmt)
	return *style.CustomNumFmt
}

func TestWorkbookMatchesTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../../test-vectors/export.json")
	require.NoError(t, err)
	var vectors vectorFile
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors.Cases)

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			file := buildWorkbook(t, vector.Sales, vector.CurrencyExponent)

			assert.Equal(t, append([][]any{vectors.Header}, vector.ExpectedRows...), readCells(t, file, vectors.SheetName))
			if len(vector.Sales) > 0 {
				assert.Equal(t, vectors.DateFormat, readNumberFormat(t, file, vectors.SheetName, "A2"))
				assert.Equal(t, vector.AmountFormat, readNumberFormat(t, file, vectors.SheetName, "D2"))
			}
		})
	}
}

func TestItemsPastTheCellLimitEndWithAnEllipsis(t *testing.T) {
	name := strings.Repeat("🍜", 80)
	line := postest.NewLine(postest.NewProduct(name, 1000), 1)

	file := buildWorkbook(t, []api.Sale{postest.NewSale(slices.Repeat([]api.Line{line}, 200)...)}, 0)

	assert.Equal(t, strings.Repeat("1 × "+name+"; ", 192)+"…", readCells(t, file, "Transactions")[1][2])
}

func TestAFailedReadReturnsNoWorkbook(t *testing.T) {
	readErr := errors.New("connection lost")

	content, err := export.BuildWorkbook(func(func(*api.Sale) error) error { return readErr }, 0)

	require.ErrorIs(t, err, readErr)
	assert.Nil(t, content)
}

package menuimport_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"awning/server/internal/menuimport"
)

const firstSheet = "Sheet1"

func newWorkbook(t testing.TB, rows ...[]any) *excelize.File {
	t.Helper()
	file := excelize.NewFile()
	t.Cleanup(func() { require.NoError(t, file.Close()) })
	addSheet(t, file, firstSheet, rows...)
	return file
}

func addSheet(t testing.TB, file *excelize.File, sheetName string, rows ...[]any) {
	t.Helper()
	_, err := file.NewSheet(sheetName)
	require.NoError(t, err)
	for index, cells := range rows {
		require.NoError(t, file.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &cells))
	}
}

func saveWorkbook(t testing.TB, file *excelize.File) []byte {
	t.Helper()
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func setCellFormat(t *testing.T, file *excelize.File, cellName string, style excelize.Style) {
	t.Helper()
	styleID, err := file.NewStyle(&style)
	require.NoError(t, err)
	require.NoError(t, file.SetCellStyle(firstSheet, cellName, cellName, styleID))
}

func TestWorkbookReadsNumberAndTextCells(t *testing.T) {
	file := newWorkbook(t, []any{"Price list"}, nil, []any{"Nama", "Harga"}, []any{"Teh", 5000}, []any{"Kopi", "8.000"})

	requireProducts(t, readFile(saveWorkbook(t, file), rupiah), "Teh=5000", "Kopi=8000")
}

func TestNumberCellIsNeverAmbiguous(t *testing.T) {
	file := newWorkbook(t, []any{"name", "price", "stock"}, []any{"Rice", "14.000/kg", 1.125})

	actual := readFile(saveWorkbook(t, file), rupiah)

	assert.Equal(t, int64(1_125), *actual.Products[0].StockThousandths)
}

func TestBinaryFractionIsReadAsShown(t *testing.T) {
	content := newRawWorkbook(t, headerRowXML+`<row><c t="str"><v>Tea</v></c><c><v>4.0999999999999996</v></c></row>`, nil)

	requireProducts(t, readFile(content, dollar), "Tea=410")
}

func TestCurrencyFormatDoesNotChangeThePrice(t *testing.T) {
	file := newWorkbook(t, []any{"name", "price"}, []any{"Tea", 5000})
	setCellFormat(t, file, "B2", excelize.Style{CustomNumFmt: new(`"Rp"#,##0.00`)})

	requireProducts(t, readFile(saveWorkbook(t, file), rupiah), "Tea=5000")
}

func TestDateIsNotAPrice(t *testing.T) {
	for name, style := range map[string]excelize.Style{"built-in": {NumFmt: 16}, "custom": {CustomNumFmt: new("dd.mmm")}} {
		t.Run(name, func(t *testing.T) {
			file := newWorkbook(t, []any{"name", "price"}, []any{"Tee", 46143})
			setCellFormat(t, file, "B2", style)

			assert.Equal(t, []string{"2:invalid_number"}, formatErrors(readFile(saveWorkbook(t, file), euro)))
		})
	}
}

func TestMergedCategoryCoversItsRows(t *testing.T) {
	file := newWorkbook(t, []any{"name", "price", "category"}, []any{"Tea", 5000, "Drinks"}, []any{"Coffee", 8000}, []any{"Rice", 6000})
	require.NoError(t, file.MergeCell(firstSheet, "C2", "C3"))

	requireProducts(t, readFile(saveWorkbook(t, file), rupiah), "Drinks/Tea=5000", "Drinks/Coffee=8000", "Rice=6000")
}

func TestSheetWithAHeaderIsReadAndTheOthersAreReported(t *testing.T) {
	file := newWorkbook(t, []any{"Notes"})
	addSheet(t, file, "Drinks", []any{"name", "price"}, []any{"Tea", 5000})
	addSheet(t, file, "Empty")

	actual := readFile(saveWorkbook(t, file), rupiah)

	assert.Equal(t, []string{"Tea=5000"}, formatProducts(actual))
	assert.Equal(t, []string{"0:sheet_not_read"}, formatErrors(actual))
}

func TestChosenSheetIsRead(t *testing.T) {
	file := newWorkbook(t, []any{"name", "price"}, []any{"Rice", 6000})
	addSheet(t, file, "Drinks", []any{"name", "price"}, []any{"Tea", 5000})
	source := newFileSource(saveWorkbook(t, file))
	source.SheetName = new("Drinks")

	assert.Equal(t, []string{"Tea=5000"}, formatProducts(menuimport.Read(source, rupiah)))
}

package menuimport

import (
	"bytes"
	"slices"

	"github.com/xuri/excelize/v2"

	"awning/server/api"
	"awning/server/internal/pos"
)

// maxWorkbookTextBytes bounds the text of all cells, since many can share one long string.
const maxWorkbookTextBytes = 10_000_000

type workbook struct {
	file         *excelize.File
	textBytes    int
	isDateFormat map[int]bool
}

type sheet struct {
	name string
	rows []row
}

func (r *menuReader) readWorkbook(data []byte) (api.MenuPreview, *problem) {
	menuSheet, otherSheetNames, failure := loadMenuSheet(data, pos.GetValueOrZero(r.source.SheetName))
	if failure != nil {
		return api.MenuPreview{}, failure
	}
	for _, name := range otherSheetNames {
		r.menu.addWarning(0, "", newProblem(api.MenuErrorCodeSheetNotRead).withValue("", name))
	}
	return r.readTable(menuSheet.rows)
}

// loadMenuSheet returns the sheet called sheetName, or else the first with a known header, or else
// the first. It also names the other visible sheets that are not empty.
func loadMenuSheet(data []byte, sheetName string) (menuSheet sheet, otherSheetNames []string, failure *problem) {
	checkedData, failure := checkWorkbook(data)
	if failure != nil {
		return sheet{}, nil, failure
	}
	// excelize indexes its tables with numbers from the file, and does not check all of them.
	defer func() {
		if recover() != nil {
			failure = newProblem(api.MenuErrorCodeDamagedFile)
		}
	}()
	// Equal limits keep every part in memory, so that no temporary file is written.
	file, err := excelize.OpenReader(bytes.NewReader(checkedData),
		excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes})
	if err != nil || len(file.GetSheetList()) == 0 {
		return sheet{}, nil, newProblem(api.MenuErrorCodeDamagedFile)
	}
	defer func() { _ = file.Close() }()

	book := workbook{file: file, isDateFormat: map[int]bool{}}
	sheets, failure := book.readSheets()
	if failure != nil {
		return sheet{}, nil, failure
	}
	menuIndex := slices.IndexFunc(sheets, func(candidate sheet) bool { return candidate.name == sheetName })
	if menuIndex < 0 {
		menuIndex = max(slices.IndexFunc(sheets, hasKnownHeader), 0)
	}
	for index, other := range sheets {
		if index != menuIndex {
			otherSheetNames = append(otherSheetNames, other.name)
		}
	}
	menuSheet = sheets[menuIndex]
	if book.typeNumberCells(menuSheet) != nil || book.fillMergedCells(menuSheet) != nil {
		return sheet{}, nil, newProblem(api.MenuErrorCodeDamagedFile)
	}
	return menuSheet, otherSheetNames, nil
}

func hasKnownHeader(candidate sheet) bool {
	_, isFound := findHeader(candidate.rows)
	return isFound
}

// readSheets returns at least one sheet, and none that is hidden or empty.
func (w *workbook) readSheets() ([]sheet, *problem) {
	var sheets []sheet
	for _, name := range w.file.GetSheetList() {
		if isVisible, _ := w.file.GetSheetVisible(name); !isVisible {
			continue
		}
		rows, failure := w.readRows(name)
		if failure != nil {
			return nil, failure
		}
		if len(rows) > 0 {
			sheets = append(sheets, sheet{name: name, rows: rows})
		}
	}
	if len(sheets) == 0 {
		return nil, newProblem(api.MenuErrorCodeEmptyFile)
	}
	return sheets, nil
}

func (w *workbook) readRows(sheetName string) ([]row, *problem) {
	iterator, err := w.file.Rows(sheetName)
	if err != nil {
		return nil, newProblem(api.MenuErrorCodeDamagedFile)
	}
	defer func() { _ = iterator.Close() }()

	var rows []row
	for rowNumber := 1; iterator.Next(); rowNumber++ {
		texts, err := iterator.Columns()
		if err != nil {
			return nil, newProblem(api.MenuErrorCodeDamagedFile)
		}
		next := row{number: rowNumber, cells: make([]cell, len(texts))}
		for index, text := range texts {
			next.cells[index].text = text
			w.textBytes += len(text) + 1
		}
		if w.textBytes > maxWorkbookTextBytes {
			return nil, newLimitProblem(api.MenuErrorCodeFileTooLarge, maxWorkbookTextBytes)
		}
		if next.countFilledCells() > 0 {
			rows = append(rows, next)
		}
	}
	return rows, nil
}

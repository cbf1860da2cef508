package menuimport

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"path"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"awning/server/api"
)

// excelize builds a structure for every XML element, and for every position left of or above a
// cell, so a small workbook can exhaust memory. These limits are checked on the streamed XML first.
const (
	maxUnpackedBytes = 50_000_000
	maxPartCount     = 500
	// maxElementBytes and maxStringElementCount bound one tag, one cell and one shared string.
	maxElementBytes       = 128_000
	maxStringElementCount = 1_000
	// maxOtherElementCount bounds all the elements that elementLimits does not list.
	maxOtherElementCount = 150_000
)

// elementLimits bounds the cell data, and the lists that excelize searches once for each cell.
var elementLimits = map[string]int{
	"c": maxCellCount, "v": maxCellCount, "f": maxCellCount, "is": maxCellCount, "t": maxCellCount, "si": maxCellCount / 4,
	"row": 2 * maxRowCount, "col": 2_000, "mergeCell": 1_000, "sheet": 30,
}

// checkWorkbook returns an archive that holds only the XML parts of data, all within the limits.
func checkWorkbook(data []byte) ([]byte, *problem) {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, newProblem(api.MenuErrorCodeDamagedFile)
	}
	var xmlParts []*zip.File
	var unpackedBytes uint64
	for _, part := range archive.File {
		// archive/zip fails a part that is longer than it declares.
		if unpackedBytes += min(part.UncompressedSize64, maxUnpackedBytes+1); unpackedBytes > maxUnpackedBytes {
			return nil, newLimitProblem(api.MenuErrorCodeFileTooLarge, maxUnpackedBytes)
		}
		if extension := strings.ToLower(path.Ext(part.Name)); extension == ".xml" || extension == ".rels" {
			xmlParts = append(xmlParts, part)
		}
	}
	if len(xmlParts) > maxPartCount {
		return nil, newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxPartCount)
	}

	var checked bytes.Buffer
	writer := zip.NewWriter(&checked)
	scanner := workbookScanner{elementCounts: map[string]int{}}
	for _, part := range xmlParts {
		if failure := scanner.scanPart(part); failure != nil {
			return nil, failure
		}
		if writer.Copy(part) != nil {
			return nil, newProblem(api.MenuErrorCodeDamagedFile)
		}
	}
	if writer.Close() != nil {
		return nil, newProblem(api.MenuErrorCodeDamagedFile)
	}
	return checked.Bytes(), nil
}

type workbookScanner struct {
	// elementCounts holds the count of the unlisted elements under "".
	elementCounts map[string]int
	// cellCount is the area of the sheets scanned so far.
	cellCount int
}

// sheetExtent tracks the position in a sheet, and the furthest row and column reached.
type sheetExtent struct {
	rowNumber, columnNumber, rowCount, columnCount int
}

func (s *workbookScanner) scanPart(part *zip.File) *problem {
	content, err := part.Open()
	if err != nil {
		return newProblem(api.MenuErrorCodeDamagedFile)
	}
	defer func() { _ = content.Close() }()

	budget := &io.LimitedReader{R: content}
	decoder := xml.NewDecoder(budget)
	var extent sheetExtent
	// stringDepth is positive inside a cell or a shared string, whose tokens share one budget.
	stringDepth, stringElementCount := 0, 0
	for {
		if stringDepth == 0 {
			budget.N, stringElementCount = maxElementBytes, 0
		}
		token, err := decoder.Token()
		switch {
		case budget.N == 0 || stringElementCount > maxStringElementCount:
			return newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxElementBytes)
		case errors.Is(err, io.EOF):
			s.cellCount += extent.rowCount * extent.columnCount
			return nil
		case err != nil:
			return newProblem(api.MenuErrorCodeDamagedFile)
		}

		switch element := token.(type) {
		case xml.EndElement:
			stringDepth = max(stringDepth-1, 0)
		case xml.StartElement:
			if stringDepth > 0 || element.Name.Local == "si" || element.Name.Local == "c" {
				stringDepth++
				stringElementCount++
			}
			if failure := s.addElement(element, &extent); failure != nil {
				return failure
			}
		}
	}
}

func (s *workbookScanner) addElement(element xml.StartElement, extent *sheetExtent) *problem {
	name := element.Name.Local
	limit, isListed := elementLimits[name]
	if !isListed {
		name, limit = "", maxOtherElementCount
	}
	if s.elementCounts[name]++; s.elementCounts[name] > limit {
		return newLimitProblem(api.MenuErrorCodeSheetTooLarge, int64(limit))
	}

	switch isValid := extent.advance(element); {
	case !isValid:
		return newProblem(api.MenuErrorCodeDamagedFile)
	case extent.rowCount > maxRowCount:
		return newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxRowCount)
	case extent.columnCount > maxColumnCount:
		return newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxColumnCount)
	case s.cellCount+extent.rowCount*extent.columnCount > maxCellCount:
		return newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxCellCount)
	}
	return nil
}

// advance moves to a row or cell element. It returns false when the element's position is invalid
// or out of order, which excelize would read into the wrong cell.
func (e *sheetExtent) advance(element xml.StartElement) bool {
	rowNumber, columnNumber := e.rowNumber, e.columnNumber+1
	isRow := element.Name.Local == "row"
	if isRow {
		rowNumber, columnNumber = e.rowNumber+1, 0
	} else if element.Name.Local != "c" || e.rowNumber == 0 {
		return true
	}

	for _, attribute := range element.Attr {
		var err error
		switch {
		case attribute.Name.Local != "r":
			continue
		case isRow:
			rowNumber, err = strconv.Atoi(attribute.Value)
			if rowNumber <= e.rowNumber {
				return false
			}
		default:
			columnNumber, rowNumber, err = excelize.CellNameToCoordinates(attribute.Value)
			if rowNumber != e.rowNumber || columnNumber <= e.columnNumber {
				return false
			}
		}
		if err != nil {
			return false
		}
		e.rowCount, e.columnCount = max(e.rowCount, rowNumber), max(e.columnCount, columnNumber)
	}
	e.rowNumber, e.columnNumber = rowNumber, columnNumber
	e.rowCount, e.columnCount = max(e.rowCount, rowNumber), max(e.columnCount, columnNumber)
	return true
}

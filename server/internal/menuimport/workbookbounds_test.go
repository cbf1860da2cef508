package menuimport_test

import (
	"archive/zip"
	"bytes"
	"io"
	"maps"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
)

const (
	headerRowXML     = `<row><c t="str"><v>name</v></c><c t="str"><v>price</v></c></row>`
	relationshipsTag = `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">`
	sheetPath        = "xl/worksheets/sheet1.xml"
	stringsPath      = "xl/sharedStrings.xml"
	// maxAllocatedBytes bounds all allocations of one refusal, so it bounds its time too.
	maxAllocatedBytes = 100_000_000
)

// newRawWorkbook returns a workbook whose sheet holds rowsXML, with extraParts added or replaced.
func newRawWorkbook(t testing.TB, rowsXML string, extraParts map[string]string) []byte {
	t.Helper()
	parts := map[string]string{
		"_rels/.rels": relationshipsTag + `<Relationship Id="rId1" Target="xl/workbook.xml" ` +
			`Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/officeDocument"/></Relationships>`,
		"xl/workbook.xml": `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" ` +
			`xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships">` +
			`<sheets><sheet name="Menu" sheetId="1" r:id="rId1"/></sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": relationshipsTag + `<Relationship Id="rId1" Target="worksheets/sheet1.xml"/></Relationships>`,
		sheetPath:                    wrapXML("worksheet", "<sheetData>"+rowsXML+"</sheetData>"),
	}
	maps.Copy(parts, extraParts)

	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for name, content := range parts {
		part, err := writer.Create(name)
		require.NoError(t, err)
		_, err = io.WriteString(part, content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return archive.Bytes()
}

func wrapXML(rootName, content string) string {
	return "<" + rootName + ` xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">` + content + "</" + rootName + ">"
}

func measureAllocatedBytes(work func()) uint64 {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	work()
	runtime.ReadMemStats(&after)
	return after.TotalAlloc - before.TotalAlloc
}

func TestOversizedWorkbookIsRefusedInBoundedMemory(t *testing.T) {
	for name, testCase := range map[string]struct {
		rowsXML    string
		extraParts map[string]string
		expected   api.MenuErrorCode
	}{
		"expands past 50 MB": {rowsXML: strings.Repeat(" ", 51_000_000), expected: api.MenuErrorCodeFileTooLarge},
		"blank cells in column XFD": {
			rowsXML:  repeatLine(`<row r="%[1]d"><c r="XFD%[1]d"/></row>`, 4_000),
			expected: api.MenuErrorCodeSheetTooLarge,
		},
		"last row":   {rowsXML: `<row r="1048576"><c><v>1</v></c></row>`, expected: api.MenuErrorCodeSheetTooLarge},
		"large area": {rowsXML: repeatLine(`<row r="%[1]d"><c r="IV%[1]d"/></row>`, 4_000), expected: api.MenuErrorCodeSheetTooLarge},
		"cells without positions": {
			rowsXML:  "<row>" + strings.Repeat("<c/>", 1_000_000) + "</row>",
			expected: api.MenuErrorCodeSheetTooLarge,
		},
		"cell outside its row": {rowsXML: `<row><c r="A1048576"/></row>`, expected: api.MenuErrorCodeDamagedFile},
		"one huge tag":         {rowsXML: "<row" + strings.Repeat(` a=""`, 2_000_000) + "/>", expected: api.MenuErrorCodeSheetTooLarge},
		"deep nesting":         {rowsXML: strings.Repeat("<a>", 2_000_000), expected: api.MenuErrorCodeSheetTooLarge},
		"many styles": {
			extraParts: map[string]string{"xl/styles.xml": wrapXML("styleSheet", "<cellXfs>"+strings.Repeat("<xf/>", 2_000_000)+"</cellXfs>")},
			expected:   api.MenuErrorCodeSheetTooLarge,
		},
		"many shared strings": {
			extraParts: map[string]string{stringsPath: wrapXML("sst", strings.Repeat("<si/>", 2_000_000))},
			expected:   api.MenuErrorCodeSheetTooLarge,
		},
		"long string shared by many cells": {
			rowsXML:    strings.Repeat(`<row><c t="s"><v>0</v></c></row>`, 10_000),
			extraParts: map[string]string{stringsPath: wrapXML("sst", "<si><t>"+strings.Repeat("a", 100_000)+"</t></si>")},
			expected:   api.MenuErrorCodeFileTooLarge,
		},
	} {
		t.Run(name, func(t *testing.T) {
			content := newRawWorkbook(t, testCase.rowsXML, testCase.extraParts)

			var actual api.MenuPreview
			allocatedBytes := measureAllocatedBytes(func() { actual = readFile(content, rupiah) })

			requireRefusal(t, actual, testCase.expected)
			assert.Less(t, allocatedBytes, uint64(maxAllocatedBytes))
		})
	}
}

func TestDamagedWorkbookIsRefusedAndNotCutShort(t *testing.T) {
	const teaRowXML = `<row><c t="str"><v>Tea</v></c><c><v>5000</v></c></row>`
	whole := newRawWorkbook(t, headerRowXML+teaRowXML, nil)
	for name, content := range map[string][]byte{
		"malformed XML":     newRawWorkbook(t, headerRowXML+teaRowXML+"<row><c></row>"+teaRowXML, nil),
		"rows out of order": newRawWorkbook(t, headerRowXML+teaRowXML+`<row r="1"/>`, nil),
		"truncated archive": whole[:len(whole)/2],
		"no workbook part":  newRawWorkbook(t, "", map[string]string{"xl/workbook.xml": ""}),
	} {
		t.Run(name, func(t *testing.T) {
			requireRefusal(t, readFile(content, rupiah), api.MenuErrorCodeDamagedFile)
		})
	}
}

package menuimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"awning/server/api"
	"awning/server/internal/menuimport"
)

const cleanMenu = "category,name,price\nDrinks,Iced Tea,5000\nFood,Crêpe,18000\n"

func TestSavedFormsGiveTheSameProducts(t *testing.T) {
	utf16Menu, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanMenu)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":                  cleanMenu,
		"byte-order mark":        "\ufeff" + cleanMenu,
		"UTF-16":                 utf16Menu,
		"Windows line ends":      strings.ReplaceAll(cleanMenu, "\n", "\r\n"),
		"carriage returns":       strings.ReplaceAll(cleanMenu, "\n", "\r"),
		"semicolons":             strings.ReplaceAll(cleanMenu, ",", ";"),
		"tabs":                   strings.ReplaceAll(cleanMenu, ",", "\t"),
		"bars":                   strings.ReplaceAll(cleanMenu, ",", " | "),
		"trailing separators":    "category,name,price\nDrinks,Iced Tea,5000,\nFood,Crêpe,18000,\n",
		"separator line":         "sep=,\n" + cleanMenu,
		"title":                  "Price list, January\n\n" + cleanMenu,
		"empty rows":             strings.ReplaceAll(cleanMenu, "\n", "\n,,\n \n"),
		"code fence":             "```csv\n" + cleanMenu + "```",
		"decomposed accent":      strings.ReplaceAll(cleanMenu, "ê", "e\u0302"),
		"no-break space":         strings.ReplaceAll(cleanMenu, " ", "\u00a0 "),
		"repeated header":        strings.ReplaceAll(cleanMenu, "Food", "category,name,price\nFood"),
		"space before quote":     "category, name, price\nDrinks, \"Iced Tea\", 5000\nFood, Crêpe, \"18,000\"",
		"Indonesian titles":      "No;NAMA MENU;Harga Jual (Rp);Kategori\n1;Iced Tea;Rp 5.000,00;Drinks\n2;Crêpe;18.000;Food",
		"prices in thousands":    "Kategori,Menu,Harga (ribu)\nDrinks,Iced Tea,5\nFood,Crêpe,18",
		"titles with separators": "product_name,Unit-Price,category\nIced Tea,5000,Drinks\nCrêpe,18000,Food",
	} {
		t.Run(name, func(t *testing.T) {
			requireProducts(t, readFile(content, rupiah), "Drinks/Iced Tea=5000", "Food/Crêpe=18000")
		})
	}
}

func TestFileThatIsNotUnicodeNeedsAnEncoding(t *testing.T) {
	actual := readFile("name,price\nCr\xeape,18000", rupiah)

	assert.Equal(t, api.MenuPreviewStatusNeedsEncoding, actual.Status)
}

func TestNamedCodePageDecodesTheFile(t *testing.T) {
	source := newFileSource("name,price\nCr\xeape,18000")
	source.Encoding = new(api.MenuEncodingWindows1252)

	requireProducts(t, menuimport.Read(source, rupiah), "Crêpe=18000")
}

func TestMissingColumnsAreOmitted(t *testing.T) {
	actual := readFile("name,stock\nTea,30", rupiah)

	expected := api.MenuProduct{Row: 2, Name: "Tea", TracksStock: new(true), StockThousandths: new(int64(30_000))}
	assert.Equal(t, []api.MenuProduct{expected}, actual.Products)
}

func TestUncertainHeaderNeedsColumns(t *testing.T) {
	for name, content := range map[string]string{
		"other language":  "Artikel;Preis\nTee;4,50\nKaffee;3,20",
		"no price column": "name,category,tariff\nTea,Drinks,4.50",
		"two price lists": "Name,Price [North],Price [South]\nTea,4.50,4.80",
		"no header":       "Drinks,Tea,4.50\nDrinks,Coffee,3.20",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, api.MenuPreviewStatusNeedsColumns, readFile(content, euro).Status)
		})
	}
}

func TestUnknownHeaderComesWithSampleRows(t *testing.T) {
	actual := readFile("Speisekarte\nArtikel;Preis\nTee;4,50\nKaffee;3,20", euro)

	assert.Equal(t, [][]string{{"Artikel", "Preis"}, {"Tee", "4,50"}, {"Kaffee", "3,20"}}, actual.Table.SampleRows)
}

func TestChosenLayoutReadsATableWithoutHeader(t *testing.T) {
	source := newFileSource("Drinks;Tea;4,50\nDrinks;Coffee;3,20")
	source.Layout = &api.MenuLayout{Columns: []api.MenuColumn{
		{Field: api.MenuFieldName, Index: 1},
		{Field: api.MenuFieldPrice, Index: 2},
	}}

	requireProducts(t, menuimport.Read(source, euro), "Tea=450", "Coffee=320")
}

func TestBadRowIsReportedAndTheNextIsRead(t *testing.T) {
	for badRow, expected := range map[string]string{
		`"Big" burger,25000`:              "2:unclosed_quote",
		`"Big burger,25000`:               "2:unclosed_quote",
		"Burger,25,000":                   "2:extra_cells",
		"Burger,25,":                      "2:extra_cells",
		",25000":                          "2:missing_name",
		"TOTAL,25000":                     "2:total_row",
		"Bur\x1dger,25000":                "2:invalid_character",
		strings.Repeat("a", 81) + ",5000": "2:text_too_long",
	} {
		t.Run(badRow, func(t *testing.T) {
			actual := readFile("name,price\n"+badRow+"\nTea,5000", rupiah)

			assert.Equal(t, []string{expected}, formatErrors(actual))
			assert.Equal(t, []string{"Tea=5000"}, formatProducts(actual))
		})
	}
}

func TestErrorNamesItsRowFieldAndValue(t *testing.T) {
	actual := readFile("Menu\n\nname,notes,price\nTea,\"two\nlines\",5000\nCoffee,,ask", rupiah)

	assert.Equal(t, []api.MenuError{{
		Row:         5,
		Code:        api.MenuErrorCodeInvalidNumber,
		Severity:    api.MenuErrorSeverityError,
		Field:       new(api.MenuFieldPrice),
		Value:       new("ask"),
		ProductName: new("Coffee"),
		Message:     `row 5: price: the value is not a number, got "ask"`,
	}}, actual.Errors)
}

func TestInchMarkIsPartOfTheName(t *testing.T) {
	requireProducts(t, readFile("name,price\nPizza 12\",60000\nTea,5000", rupiah), `Pizza 12"=60000`, "Tea=5000")
}

func TestRowsSwallowedByAQuoteAreReported(t *testing.T) {
	actual := readFile("name,price\n\"Big burger,25000\nPizza 12\",60000", rupiah)

	assert.Equal(t, []string{"2:unclosed_quote"}, formatErrors(actual))
}

func TestProductAboveTheHeaderIsReported(t *testing.T) {
	actual := readFile("Coffee,8000\nname,price\nTea,5000", rupiah)

	assert.Equal(t, []string{"1:title_skipped"}, formatErrors(actual))
}

func TestSecondRowOfAProductIsADuplicate(t *testing.T) {
	actual := readFile("category,name,price\nCold,Iced Tea,5000\nHot,Iced Tea,4000\nCOLD,iced  tea,6000", rupiah)

	assert.Equal(t, []string{"4:duplicate_row"}, formatErrors(actual))
}

func TestCategoryKeepsItsFirstSpelling(t *testing.T) {
	actual := readFile("category,name,price\nDrinks,Tea,5000\nDRINKS,Coffee,8000", rupiah)

	requireProducts(t, actual, "Drinks/Tea=5000", "Drinks/Coffee=8000")
}

func TestUnreadableSourceIsRefused(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected api.MenuErrorCode
	}{
		"empty":          {"", api.MenuErrorCodeEmptyFile},
		"header only":    {"name,price\n", api.MenuErrorCodeEmptyFile},
		"xls":            {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", api.MenuErrorCodeUnsupportedFile},
		"binary":         {"n\x00a\x00m\x00e\x00", api.MenuErrorCodeUnsupportedFile},
		"too many bytes": {strings.Repeat("a", menuimport.MaxSourceBytes+1), api.MenuErrorCodeFileTooLarge},
		"too many cells": {"name,price\nTea" + strings.Repeat(",", 1_000_000), api.MenuErrorCodeSheetTooLarge},
		"too many rows":  {"name,price\n" + repeatLine("%d\n", 30_000), api.MenuErrorCodeSheetTooLarge},
		"too many lines": {repeatLine("Dish %d\n", 30_000), api.MenuErrorCodeSheetTooLarge},
		"2,001 products": {"name,price\n" + repeatLine("Dish %d,5000\n", 2_001), api.MenuErrorCodeTooManyProducts},
		"4,002 variants": {"name,size,price\n" + repeatLine("Dish %d,S,500\n,M,600\n,L,700\n", 1_334), api.MenuErrorCodeTooManyVariants},
	} {
		t.Run(name, func(t *testing.T) {
			requireRefusal(t, readFile(testCase.content, rupiah), testCase.expected)
		})
	}
}

package menuimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
)

func TestListLineForms(t *testing.T) {
	for line, expected := range map[string]string{
		"Es teh 5.000":                     "Es teh=5000",
		"Nasi goreng - Rp18.000":           "Nasi goreng=18000",
		"Kopi 8k":                          "Kopi=8000",
		"Kopi: 8 rb":                       "Kopi=8000",
		"Kopi = Rp. 8.000,-":               "Kopi=8000",
		"Kopi.......8.000":                 "Kopi=8000",
		"Kopi (8k)":                        "Kopi=8000",
		"Kopi @8000":                       "Kopi=8000",
		"Kopi-8000":                        "Kopi=8000",
		"Kopi, 8.000":                      "Kopi=8000",
		"Kopi\t8000":                       "Kopi=8000",
		"Kopi 8 000":                       "Kopi=8000",
		"Kopi - 8 500":                     "Kopi=8500",
		"Kopi 8k/gelas":                    "Kopi=8000",
		"12. Kopi 8k":                      "Kopi=8000",
		"👉🏽 Kopi 8k":                       "Kopi=8000",
		"3)Kopi 8k":                        "Kopi=8000",
		"• *Kopi* 8k ☕️":                   "Kopi=8000",
		"[10/01 09.15] Warung: Kopi 8k":    "Kopi=8000",
		"Kopi (panas) 8k":                  "Kopi (panas)=8000",
		"Paket 2 150.000":                  "Paket 2=150000",
		"Paket 2000 - Rp18.000":            "Paket 2000=18000",
		"Paket 1,15000":                    "Paket 1=15000",
		"Air 1500 ml 6.000":                "Air 1500 ml=6000",
		"Air 600ml 4k":                     "Air 600ml=4000",
		"2 Ayam + nasi 30k":                "2 Ayam + nasi=30000",
		"Nasi, ayam, sambal 20k":           "Nasi, ayam, sambal=20000",
		`"Nasi, ayam",20000`:               "Nasi, ayam=20000",
		"Es teh cup 5000":                  "Es teh cup=5000",
		"Tumpeng 2 tingkat Rp 1.250.000,-": "Tumpeng 2 tingkat=1250000",
	} {
		t.Run(line, func(t *testing.T) {
			requireProducts(t, readList(line, rupiah), expected)
		})
	}
}

func TestListWithDecimalCommasIsNotATable(t *testing.T) {
	requireProducts(t, readList("Tee 2,50\nKaffee 3,20 €", euro), "Tee=250", "Kaffee=320")
}

func TestUnreadableListLines(t *testing.T) {
	for line, expected := range map[string]string{
		"Es jeruk":             "2:price_not_found",
		"Es jeruk 7.000 (cup)": "2:price_not_found",
		"Es jeruk 7k, Kopi 8k": "2:several_prices",
		"Es jeruk 7.000 9.000": "2:several_prices",
		"Es jeruk 7000 - 9000": "2:several_prices",
		"Es jeruk 7-9k":        "2:several_prices",
		"Paket 2 500":          "2:ambiguous_price",
		"Es jeruk 7":           "2:missing_thousands",
		"Es jeruk $2":          "2:wrong_currency",
		"7.000":                "2:missing_name",
	} {
		t.Run(line, func(t *testing.T) {
			actual := readList("Es teh 5k\n"+line+"\nSusu 9k", rupiah)

			assert.Equal(t, []string{expected}, formatErrors(actual))
			assert.Equal(t, []string{"Es teh=5000", "Susu=9000"}, formatProducts(actual))
		})
	}
}

func TestHeadingsBecomeCategories(t *testing.T) {
	for name, text := range map[string]string{
		"bold":        "*Panas*\nKopi 8k\n*Dingin*\nEs teh 5k",
		"colon":       "Panas:\n\nKopi 8k\n\nDingin:\n\nEs teh 5k",
		"empty line":  "Panas\nKopi 8k\n\nDingin\nEs teh 5k",
		"bullets":     "Panas\n- Kopi 8k\nDingin\n- Es teh 5k",
		"emoji":       "🔥 Panas 🔥\n✅ Kopi 8k\n❄️ Dingin ❄️\n✅ Es teh 5k",
		"equals sign": "== Panas ==\nKopi 8k\n== Dingin ==\nEs teh 5k",
	} {
		t.Run(name, func(t *testing.T) {
			requireProducts(t, readList(text, rupiah), "Panas/Kopi=8000", "Dingin/Es teh=5000")
		})
	}
}

func TestPricelessLineOfADoubleSpacedListIsNotAHeading(t *testing.T) {
	actual := readList("Kopi 8k\n\nEs jeruk\n\nEs teh 5k", rupiah)

	assert.Equal(t, []string{"3:price_not_found"}, formatErrors(actual))
}

func TestListTitleIsNotACategory(t *testing.T) {
	actual := readList("Daftar harga warung\nKopi 8k", rupiah)

	assert.Equal(t, []string{"Kopi=8000"}, formatProducts(actual))
	assert.Equal(t, []string{"1:title_skipped"}, formatErrors(actual))
}

func TestListPriceCanStateTheUnit(t *testing.T) {
	actual := readList("Beras 14.000 per kg", rupiah)

	assert.Equal(t, new(api.UnitLabelKg), actual.Products[0].UnitLabel)
}

func TestPastedSpreadsheetCellsAreATable(t *testing.T) {
	requireProducts(t, readList("Nama\tKategori\tHarga\nKopi\t\t8000", rupiah), "Kopi=8000")
}

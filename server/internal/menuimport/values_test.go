package menuimport_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/menuimport"
)

func TestPriceForms(t *testing.T) {
	for _, testCase := range []struct {
		currency menuimport.Currency
		expected int64
		texts    []string
	}{
		{rupiah, 18_000, []string{
			"18000", "18.000", "18,000", "18 000", "18000.00", "18.000,00", "18,000.00", "1.8E+4", "１８０００",
			"Rp18.000", "Rp. 18.000,-", "RP 18000", "IDR 18,000", "18.000 rupiah", "18k", "18 K", "18rb", "Rp18 ribu",
		}},
		{rupiah, 2_500, []string{"2.5k", "2,5rb"}},
		{rupiah, 1_500_000, []string{"1.500.000", "1,5jt", "15,00,000"}},
		{rupiah, 0, []string{"0", "0.00"}},
		{dollar, 450, []string{"4.5", "4.50", "4,50", "$4.50", "US$ 4.50", "4.50 USD", "4.5000"}},
		{dollar, 50, []string{".50", "$.50", "0.500"}},
		{euro, 123_450, []string{"1.234,50 €", "€1,234.50", "1\u202f234,5", "1'234.50"}},
		{dinar, 750, []string{"0.750", "0,75"}},
	} {
		for _, text := range testCase.texts {
			t.Run(text, func(t *testing.T) {
				actual := readFile("name;price\nTea;"+text, testCase.currency)

				requireProducts(t, actual, fmt.Sprintf("Tea=%d", testCase.expected))
			})
		}
	}
}

func TestBadPrices(t *testing.T) {
	for _, testCase := range []struct {
		currency menuimport.Currency
		expected string
		texts    []string
	}{
		{rupiah, "2:invalid_number", []string{"NaN", "#DIV/0!", "about 5000", "5000-7000", "18.00.000", "5000/100g", "10%", "5 kg"}},
		{rupiah, "2:negative_number", []string{"-5000", "(5000)", "Rp-5000"}},
		{rupiah, "2:number_too_large", []string{"900000001", "1e99"}},
		{rupiah, "2:too_many_decimals", []string{"5000.50"}},
		{rupiah, "2:wrong_currency", []string{"$5000", "5000 EUR"}},
		{rupiah, "2:missing_thousands", []string{"18", "18.5"}},
		{dollar, "2:ambiguous_number", []string{"1.250", "1,250"}},
		{dinar, "2:ambiguous_number", []string{"1.250"}},
	} {
		for _, text := range testCase.texts {
			t.Run(text, func(t *testing.T) {
				actual := readFile("name;price\nTea;"+text, testCase.currency)

				assert.Equal(t, []string{testCase.expected}, formatErrors(actual))
				assert.Empty(t, actual.Products)
			})
		}
	}
}

func TestOtherNumbersDecideAnAmbiguousOne(t *testing.T) {
	requireProducts(t, readFile("name;price\nCake;1.250\nTea;4,50", euro), "Cake=125000", "Tea=450")
}

func TestConflictingNumbersDecideNothing(t *testing.T) {
	actual := readFile("name;price\nCake;1.250\nTea;4,50\nCoffee;3.20", euro)

	assert.Equal(t, []string{"2:ambiguous_number"}, formatErrors(actual))
}

func TestChosenSeparatorDecidesAnAmbiguousNumber(t *testing.T) {
	source := newFileSource("name;price\nTea;1.250")
	source.DecimalSeparator = new(api.MenuDecimalSeparatorPoint)

	requireProducts(t, menuimport.Read(source, dinar), "Tea=1250")
}

func TestStockForms(t *testing.T) {
	for cells, expected := range map[string]int64{
		"5000;;12":         12_000,
		"5000;;12 pcs":     12_000,
		"5000;;−3":         -3_000,
		"5000;;(3)":        -3_000,
		"5000;Kg;2,5 kg":   2_500,
		"5000/kg;;0.125":   125,
		"5.000;gram;1.250": 1_250_000,
	} {
		t.Run(cells, func(t *testing.T) {
			actual := readFile("name;price;unit;stock\nRice;"+cells, rupiah)

			require.Empty(t, actual.Errors)
			assert.Equal(t, expected, *actual.Products[0].StockThousandths)
		})
	}
}

func TestBadStock(t *testing.T) {
	for cells, expected := range map[string]string{
		"kg;1.250":  "2:ambiguous_number",
		"kg;0.1255": "2:too_many_decimals",
		"kg;500 g":  "2:unit_mismatch",
		";2 kg":     "2:unit_mismatch",
		";plenty":   "2:invalid_number",
	} {
		t.Run(cells, func(t *testing.T) {
			assert.Equal(t, []string{expected}, formatErrors(readFile("name;unit;stock\nRice;"+cells, rupiah)))
		})
	}
}

func TestPriceTitleCanStateTheUnit(t *testing.T) {
	actual := readFile("Nama,Harga/kg\nBeras,14000", rupiah)

	assert.Equal(t, new(api.UnitLabelKg), actual.Products[0].UnitLabel)
}

func TestWarningKeepsTheProduct(t *testing.T) {
	for cells, expected := range map[string]string{
		",,":           "2:missing_price",
		"variable,,":   "2:missing_price",
		"5000,1333.3,": "2:cost_rounded",
		"5000,,litre":  "2:unknown_unit",
	} {
		t.Run(cells, func(t *testing.T) {
			actual := readFile("name,price,cost,unit\nTea,"+cells, rupiah)

			assert.Equal(t, []string{expected}, formatErrors(actual))
			assert.Len(t, actual.Products, 1)
		})
	}
}

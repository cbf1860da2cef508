package report

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
)

func TestSumSalesMatchesTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../../test-vectors/report.json")
	require.NoError(t, err)
	var vectors struct {
		Sales    []api.Sale
		Expected api.SalesReport
	}
	require.NoError(t, json.Unmarshal(content, &vectors))

	actual, err := SumSales(func(visit func(*api.Sale) error) error {
		for index := range vectors.Sales {
			require.NoError(t, visit(&vectors.Sales[index]))
		}
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, vectors.Expected, actual)
}

func TestTextCleanerLeavesOnlyWhatTheFontCanDraw(t *testing.T) {
	cleanText, err := newTextCleaner()
	require.NoError(t, err)
	for text, expected := range map[string]string{
		"Cre\u0302pe":      "Crêpe",
		"Phở bò":           "Phở bò",
		"Es 🧊 teh ❤\ufe0f": "Es teh",
		"Mie 麵":            "Mie ?",
		"1\u202f000\x1d":   "1 000",
	} {
		assert.Equal(t, expected, cleanText(text))
	}
}

func TestAmountsFollowTheStoreLocale(t *testing.T) {
	for expected, store := range map[string]api.Store{
		"1.234.567": {Locale: "id-ID"},
		"12,345.67": {Locale: "en-US", CurrencyExponent: 2},
		"12.345,67": {Locale: "de-DE", CurrencyExponent: 2},
		"1,234,567": {Locale: "not a locale"},
	} {
		assert.Equal(t, expected, newFormatter(store, [12]string{}).formatAmount(1_234_567))
	}
}

func TestLongReportContinuesOnFurtherPages(t *testing.T) {
	totals := api.SalesReport{SaleCount: 1}
	for index := range 200 {
		totals.ByProduct = append(totals.ByProduct, api.ProductTotals{Key: fmt.Sprint(index), Name: strings.Repeat("W🍜", 40)})
	}
	period := Period{From: "2022-01-01", To: "2026-12-31", Totals: totals}

	content, err := RenderPDF(Input{Store: api.Store{Name: "100% 🍜"}, Language: api.LanguageEn, Current: period, Previous: period})

	require.NoError(t, err)
	assert.Greater(t, bytes.Count(content, []byte("/Type /Page\n")), 5)
}

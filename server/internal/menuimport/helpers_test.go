package menuimport_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/menuimport"
)

var (
	rupiah = menuimport.Currency{Code: "IDR", Exponent: 0}
	dollar = menuimport.Currency{Code: "USD", Exponent: 2}
	euro   = menuimport.Currency{Code: "EUR", Exponent: 2}
	dinar  = menuimport.Currency{Code: "KWD", Exponent: 3}
)

func newFileSource[T string | []byte](content T) api.MenuSource {
	return api.MenuSource{Base64: new([]byte(content))}
}

func readFile[T string | []byte](content T, currency menuimport.Currency) api.MenuPreview {
	return menuimport.Read(newFileSource(content), currency)
}

func readList(text string, currency menuimport.Currency) api.MenuPreview {
	return menuimport.Read(api.MenuSource{Text: &text}, currency)
}

// formatProducts returns "category/name=price" for each product, without the parts that it lacks.
func formatProducts(preview api.MenuPreview) []string {
	var lines []string
	for _, product := range preview.Products {
		line := product.Name
		if product.Category != nil {
			line = *product.Category + "/" + line
		}
		if product.Price != nil {
			line += fmt.Sprintf("=%d", *product.Price)
		}
		lines = append(lines, line)
	}
	return lines
}

// formatErrors returns "row:code" for each error and warning.
func formatErrors(preview api.MenuPreview) []string {
	var lines []string
	for _, menuError := range preview.Errors {
		lines = append(lines, fmt.Sprintf("%d:%s", menuError.Row, menuError.Code))
	}
	return lines
}

func requireProducts(t *testing.T, preview api.MenuPreview, expected ...string) {
	t.Helper()
	require.Empty(t, formatErrors(preview))
	require.Equal(t, expected, formatProducts(preview))
}

func requireRefusal(t *testing.T, preview api.MenuPreview, expected api.MenuErrorCode) {
	t.Helper()
	require.Equal(t, []string{"0:" + string(expected)}, formatErrors(preview))
	require.Equal(t, api.MenuPreviewStatusRefused, preview.Status)
}

// repeatLine formats line with each number from 1 to lineCount.
func repeatLine(line string, lineCount int) string {
	var text strings.Builder
	for number := 1; number <= lineCount; number++ {
		fmt.Fprintf(&text, line, number)
	}
	return text.String()
}

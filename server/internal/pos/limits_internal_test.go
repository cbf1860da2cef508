package pos

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLimitsEqualThoseOfTheApp(t *testing.T) {
	content, err := os.ReadFile("../../../test-vectors/limits.json")
	require.NoError(t, err)
	var expected map[string]int64
	require.NoError(t, json.Unmarshal(content, &expected))

	assert.Equal(t, expected, map[string]int64{
		"maxProductCount":             MaxProductCount,
		"maxVariantCount":             MaxVariantCount,
		"maxVariantsPerProduct":       MaxVariantsPerProduct,
		"maxModifierGroupsPerProduct": maxModifierGroupsPerProduct,
		"maxOptionsPerModifierGroup":  maxOptionsPerModifierGroup,
		"maxModifiersPerLine":         maxModifiersPerLine,
		"maxOpenOrderCount":           maxOpenOrderCount,
		"maxLinesPerOrder":            maxLinesPerOrder,
		"maxTransactionsPerSale":      maxTransactionsPerSale,
		"maxUnitPrice":                MaxPrice,
		"maxAmount":                   MaxAmount,
		"maxQuantityThousandths":      maxQuantityThousandths,
		"maxStockThousandths":         MaxStockThousandths,
		"maxDeltaThousandths":         maxDeltaThousandths,
		"maxStoreNameLength":          maxStoreNameLength,
		"maxNameLength":               MaxNameLength,
		"maxNoteLength":               maxNoteLength,
		"maxPhotoByteCount":           MaxPhotoBytes,
		"maxFreeEmployeeCount":        maxFreeEmployeeCount,
		"maxFreeExportDayCount":       maxFreeExportDayCount,
		"maxRangeDayCount":            maxRangeDayCount,
		"maxYear":                     maxYear,
		"minYear":                     minYear,
	})
}

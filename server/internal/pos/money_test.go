package pos_test

import (
	"encoding/json"
	"math/big"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"awning/server/internal/pos"
)

type moneyVectors struct {
	LineTotals       []struct{ UnitPrice, QuantityThousandths, Expected int64 }
	PercentDiscounts []struct{ Subtotal, BasisPoints, Expected int64 }
}

func readMoneyVectors(t *testing.T) (vectors moneyVectors) {
	content, err := os.ReadFile("../../../test-vectors/money.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors.LineTotals)
	require.NotEmpty(t, vectors.PercentDiscounts)
	return vectors
}

// roundProduct computes left × right / divisor without overflow. FloatString rounds halves away from 0.
func roundProduct(left, right, divisor int64) string {
	return new(big.Rat).Mul(big.NewRat(left, 1), big.NewRat(right, divisor)).FloatString(0)
}

func TestLineTotalsMatchTheSharedVectors(t *testing.T) {
	for _, vector := range readMoneyVectors(t).LineTotals {
		assert.Equal(t, vector.Expected, pos.CalculateLineTotal(vector.UnitPrice, vector.QuantityThousandths), vector)
	}
}

func TestPercentDiscountsMatchTheSharedVectors(t *testing.T) {
	for _, vector := range readMoneyVectors(t).PercentDiscounts {
		assert.Equal(t, vector.Expected, pos.CalculatePercentDiscount(vector.Subtotal, vector.BasisPoints), vector)
	}
}

func TestLineTotalIsExactWithinTheLimits(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		unitPrice := rapid.Int64Range(0, pos.MaxPrice).Draw(t, "unitPrice")
		quantityThousandths := rapid.Int64Range(1, 9_999_000).Draw(t, "quantityThousandths")

		actual := pos.CalculateLineTotal(unitPrice, quantityThousandths)

		require.Equal(t, roundProduct(unitPrice, quantityThousandths, 1_000), big.NewInt(actual).String())
	})
}

func TestPercentDiscountIsExactWithinTheLimits(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		subtotal := rapid.Int64Range(0, pos.MaxAmount).Draw(t, "subtotal")
		basisPoints := rapid.Int64Range(0, 10_000).Draw(t, "basisPoints")

		actual := pos.CalculatePercentDiscount(subtotal, basisPoints)

		require.Equal(t, roundProduct(subtotal, basisPoints, 10_000), big.NewInt(actual).String())
	})
}

package pos

import "awning/server/api"

const (
	thousandthsPerUnit  = 1000
	basisPointsPerWhole = 10_000
)

// CalculateLineTotal returns unitPrice × quantity in minor units, rounded half up. Both arguments
// must be non-negative and within their limits.
func CalculateLineTotal(unitPrice, quantityThousandths int64) int64 {
	return divideHalfUp(unitPrice*quantityThousandths, thousandthsPerUnit)
}

// CalculatePercentDiscount returns basisPoints of subtotal in minor units, rounded half up.
func CalculatePercentDiscount(subtotal, basisPoints int64) int64 {
	return divideHalfUp(subtotal*basisPoints, basisPointsPerWhole)
}

func divideHalfUp(dividend, divisor int64) int64 {
	return (dividend + divisor/2) / divisor
}

func sumLineTotals(lines []api.Line) int64 {
	var subtotal int64
	for index := range lines {
		subtotal += lines[index].LineTotal
	}
	return subtotal
}

// calculateOrderTotal returns max(0, subtotal - discount). The discount may be nil.
func calculateOrderTotal(lines []api.Line, discount *api.Discount) int64 {
	subtotal := sumLineTotals(lines)
	switch {
	case discount == nil:
		return subtotal
	case discount.Kind == api.DiscountKindPercent:
		return subtotal - CalculatePercentDiscount(subtotal, discount.Value)
	default:
		return max(0, subtotal-discount.Value)
	}
}

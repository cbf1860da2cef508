package pos

// Limits of single values. Each equals the bound in api/openapi.yaml.
const (
	MaxPrice               = 900_000_000
	MaxAmount              = 10_000_000_000_000
	MaxNameLength          = 80
	MaxVariantsPerProduct  = 50
	MaxStockThousandths    = 999_999_999_000
	MaxPhotoBytes          = 500_000
	MaxPushRowCount        = 500
	maxNoteLength          = 500
	maxStoreNameLength     = 60
	maxQuantityThousandths = 9_999_000
	maxDeltaThousandths    = 2 * MaxStockThousandths
	maxOrderNumber         = 1_000_000
	maxLinesPerOrder       = 200
	maxLineIDCount         = 1000
	maxTransactionsPerSale = 10
	maxUtcOffsetMinutes    = 840

	maxModifierGroupsPerProduct = 20
	maxOptionsPerModifierGroup  = 50
	maxModifiersPerLine         = 50
)

// Limits of one store. They refuse catalog and order saves, never a sale.
const (
	MaxProductCount      = 2000
	MaxVariantCount      = 4000
	maxOpenOrderCount    = 200
	maxFreeEmployeeCount = 3
)

// maxRunningTotal keeps stock levels and repayment sums well below 2^53, past which the phone's
// numbers are inexact.
const maxRunningTotal = 1_000_000_000_000_000

// The years are wide apart because a phone whose clock was reset must still be able to sell.
const (
	minYear = 1900
	maxYear = 2999
)

package menuimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
)

const loyverseHeader = "Handle,Name,Category,Sold by weight,Option 1 name,Option 1 value,Option 2 name,Option 2 value," +
	"Cost,Track stock,Price [Corner Stall],In stock [Corner Stall],Low stock [Corner Stall]\n"

func TestLoyverseRowsOfOneHandleAreVariants(t *testing.T) {
	actual := readFile(loyverseHeader+
		"latte,Latte,Coffee,N,Size,Large,Milk,Oat,0.00,Y,24000,4.000,\n"+
		"latte,,,,,Small,,Oat,0.00,,18000,-1.000,\n", rupiah)

	require.Empty(t, actual.Errors)
	assert.Equal(t, []api.MenuProduct{{
		Row:                 2,
		Name:                "Latte",
		Category:            new("Coffee"),
		Price:               new(int64(18_000)),
		IsPriceFromVariants: new(true),
		UnitLabel:           new(api.UnitLabelPcs),
		TracksStock:         new(true),
		Variants: &[]api.MenuVariant{
			{Name: "Large / Oat", Price: new(int64(24_000)), StockThousandths: new(int64(4_000))},
			{Name: "Small / Oat", Price: new(int64(18_000)), StockThousandths: new(int64(-1_000))},
		},
	}}, actual.Products)
}

func TestLoyverseWeightItemIsSoldPerKilogram(t *testing.T) {
	actual := readFile(loyverseHeader+"beans,Beans,,Y,,,,,90000,Y,150000,1.250,1.000\n", rupiah)

	assert.Equal(t, []api.MenuProduct{{
		Row:                 2,
		Name:                "Beans",
		Price:               new(int64(150_000)),
		Cost:                new(int64(90_000)),
		UnitLabel:           new(api.UnitLabelKg),
		TracksStock:         new(true),
		StockThousandths:    new(int64(1_250)),
		LowStockThousandths: new(int64(1_000)),
	}}, actual.Products)
}

func TestStockOfAnUntrackedProductIsOmitted(t *testing.T) {
	actual := readFile(loyverseHeader+"tea,Tea,,N,,,,,,N,5000,0.000,\n", rupiah)

	assert.Nil(t, actual.Products[0].StockThousandths)
}

func TestNamelessRowOfAnotherHandleIsNotAVariant(t *testing.T) {
	actual := readFile(loyverseHeader+"tea,Tea,,N,,,,,,N,5000,,\nlatte,,,,,Small,,,,,18000,,\n", rupiah)

	assert.Equal(t, []string{"3:missing_name"}, formatErrors(actual))
}

func TestVariantsSurviveAnUnreadableFirstRow(t *testing.T) {
	actual := readFile("name,size,price\nTea,,4000\nLatte,Large,ask\n,Small,18000", rupiah)

	assert.Equal(t, []string{"Tea=4000", "Latte=18000"}, formatProducts(actual))
}

func TestRowWithoutAVariantGivesTheBasePrice(t *testing.T) {
	actual := readFile("nama,varian,harga\nTeh,Kecil,3000\nTeh,,5000", rupiah)

	requireProducts(t, actual, "Teh=5000")
}

func TestDifferentCostOfAVariantIsReported(t *testing.T) {
	actual := readFile("name,size,cost\nLatte,Small,6000\nLatte,Large,9000", rupiah)

	assert.Equal(t, []string{"3:variant_value_ignored"}, formatErrors(actual))
}

func TestFiftyFirstVariantIsReported(t *testing.T) {
	actual := readFile("name,variant,price\n"+repeatLine("Tea,Flavour %d,5000\n", 51), rupiah)

	assert.Equal(t, []string{"52:too_many_product_variants"}, formatErrors(actual))
}

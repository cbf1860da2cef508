package menuimport

import (
	"strings"

	"awning/server/api"
)

// The English and Indonesian words that the reader knows, in lower case and without spaces.

var fieldsByTitle = indexWords(map[api.MenuField]string{
	api.MenuFieldName: "name product products productname item items itemname menu menuitem menuname dish " +
		"nama produk namaproduk barang namabarang namamenu namaitem namamakanan",
	api.MenuFieldCategory: "category categories categoryname productcategory group section " +
		"kategori katagori namakategori kategoriproduk jenis kelompok golongan",
	api.MenuFieldPrice: "price prices unitprice itemprice sellingprice saleprice salesprice retailprice baseprice " +
		"harga hargajual hargasatuan hargaproduk hargamenu hrg",
	api.MenuFieldCost: "cost unitcost costprice purchaseprice buyingprice cogs " +
		"modal hargamodal hargabeli hargapokok hpp biaya",
	api.MenuFieldStock: "stock instock stockquantity quantity qty inventory onhand " +
		"stok jumlahstok sisastok stokawal persediaan",
	api.MenuFieldLowStock:     "lowstock minstock minimumstock reorderlevel stokminimum stokminimal stokmin minstok stokrendah",
	api.MenuFieldUnit:         "unit units uom soldby satuan",
	api.MenuFieldVariant:      "variant variants variantname variation option size option1value varian variasi namavarian ukuran",
	api.MenuFieldVariant2:     "option2value",
	api.MenuFieldVariant3:     "option3value",
	api.MenuFieldHandle:       "handle",
	api.MenuFieldSoldByWeight: "soldbyweight",
	api.MenuFieldTracksStock:  "trackstock lacakstok",
})

var unitsByWord = indexWords(map[api.UnitLabel]string{
	api.UnitLabelPcs: "pcs pc piece pieces each ea unit item portion serving cup glass bottle can pack box bowl plate slice " +
		"buah bh biji porsi gelas botol kaleng bungkus bks pak kotak mangkok mangkuk piring potong ptg tusuk " +
		"butir ekor paket sachet cangkir",
	api.UnitLabelKg: "kg kgs kilo kilogram kilograms",
	api.UnitLabelG:  "g gr gram grams",
	api.UnitLabelM:  "m meter meters metre metres",
	api.UnitLabelCm: "cm centimeter centimetre sentimeter",
})

var flagsByWord = indexWords(map[bool]string{
	true:  "y yes true 1 ya iya",
	false: "n no false 0 t tidak",
})

// multipliersByWord holds the words of "8k" and "1,5 jt".
var multipliersByWord = indexWords(map[int64]string{
	1_000:     "k rb ribu",
	1_000_000: "jt juta",
})

var (
	isTotalWord      = indexWords(map[bool]string{true: "total totals subtotal grandtotal sum jumlah"})
	isEmptyValueWord = indexWords(map[bool]string{true: "- – —"})
	isOpenPriceWord  = indexWords(map[bool]string{true: "variable variabel"})
	isCategoryWord   = indexWords(map[bool]string{true: "food foods drink drinks beverages snack snacks dessert " +
		"desserts sides mains extras toppings makanan minuman camilan cemilan lauk tambahan"})
)

func indexWords[T comparable](wordsByValue map[T]string) map[string]T {
	valuesByWord := map[string]T{}
	for value, words := range wordsByValue {
		for word := range strings.FieldsSeq(words) {
			valuesByWord[word] = value
		}
	}
	return valuesByWord
}

// getWordKey returns the form of text that the tables above are indexed by.
func getWordKey(text string) string {
	return strings.TrimRight(strings.ReplaceAll(getNameKey(text), " ", ""), ".:")
}

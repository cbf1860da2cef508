package menuimport_test

import (
	"encoding/json"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/menuimport"
)

func FuzzRead(f *testing.F) {
	f.Add([]byte(cleanMenu), true)
	f.Add([]byte(loyverseHeader+"latte,Latte,Coffee,N,Size,Large,,,1.50,Y,4.50,4.000,\nlatte,,,,,Small,,,,,3.50,-1.000,\n"), false)
	f.Add([]byte("Nama;Harga/kg;Stok\n\"Beras; putih\";Rp 14.000,-;2,5 kg\nPizza 12\";1e3;(3)"), true)
	f.Add([]byte("Menu\n*Minuman*\n1. Es teh 5.000\n- Kopi (8k)\n\nRoti: $1,250.50"), true)
	f.Add(saveWorkbook(f, newWorkbook(f, []any{"name", "price"}, []any{"Tea", 4.5})), false)
	requireValidPreview := newPreviewCheck(f)

	f.Fuzz(func(t *testing.T, content []byte, isRupiah bool) {
		currency := dollar
		if isRupiah {
			currency = rupiah
		}
		requireValidPreview(t, readFile(content, currency))
	})
}

// FuzzReadSheet mutates a sheet's XML, which FuzzRead cannot reach through the archive's checksums.
func FuzzReadSheet(f *testing.F) {
	f.Add(headerRowXML + `<row r="3"><c r="A3" t="inlineStr"><is><t>Tea</t></is></c><c r="B3" s="1"><f>1+1</f><v>4.5</v></c></row>`)
	f.Add(headerRowXML + `<row><c t="s"><v>0</v></c></row></sheetData><mergeCells><mergeCell ref="A1:A2"/></mergeCells><sheetData>`)
	requireValidPreview := newPreviewCheck(f)

	f.Fuzz(func(t *testing.T, rowsXML string) {
		requireValidPreview(t, readFile(newRawWorkbook(t, rowsXML, nil), dollar))
	})
}

// newPreviewCheck returns a check that a preview is within the contract's limits and is not silent.
func newPreviewCheck(f *testing.F) func(*testing.T, api.MenuPreview) {
	spec, err := api.LoadSpec()
	require.NoError(f, err)
	schema := spec.Components.Schemas["MenuPreview"].Value

	return func(t *testing.T, preview api.MenuPreview) {
		encoded, err := json.Marshal(preview)
		require.NoError(t, err)
		var decoded any
		require.NoError(t, json.Unmarshal(encoded, &decoded))
		require.NoError(t, schema.VisitJSON(decoded))

		require.NotZero(t, len(preview.Products)+len(preview.Errors))
		for _, product := range preview.Products {
			require.Equal(t, strings.TrimSpace(product.Name), product.Name)
			require.False(t, strings.ContainsFunc(product.Name, unicode.IsControl))
		}
	}
}

func BenchmarkRead(b *testing.B) {
	const productCount = 2_000
	rows := [][]any{{"category", "name", "price", "cost", "stock"}}
	for name := range strings.Lines(repeatLine("Dish %d\n", productCount)) {
		rows = append(rows, []any{"Food", name, 18_000, 9_000, 25})
	}
	for name, source := range map[string]api.MenuSource{
		"csv":  newFileSource("category,name,price,cost,stock\n" + repeatLine("Food,Dish %d,18.000,9.000,25\n", productCount)),
		"list": {Text: new(repeatLine("Nasi goreng %d - Rp18.000\n", productCount))},
		"xlsx": newFileSource(saveWorkbook(b, newWorkbook(b, rows...))),
	} {
		b.Run(name, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				require.Len(b, menuimport.Read(source, rupiah).Products, productCount)
			}
		})
	}
}

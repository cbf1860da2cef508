package report

import "awning/server/api"

type labels struct {
	title, comparison, currencyNote, pageNumber         string
	summary, thisPeriod, previousPeriod                 string
	revenue, sales, discounts, voids, cost, grossProfit string
	incompleteProfit, noSales, beforeDiscounts          string
	byDate, byHour, byProduct, byCategory               string
	byMethod, byEmployee, quantity, peak, noCost        string
	customAmount, noCategory, unknownEmployee           string
	methods                                             map[string]string
	monthNames                                          [12]string
}

var labelsByLanguage = map[api.Language]labels{
	api.LanguageEn: {
		title: "Sales report", comparison: "Compared with %s", currencyNote: "Amounts in %s", pageNumber: "Page %d",
		summary: "Summary", thisPeriod: "This period", previousPeriod: "Previous",
		revenue: "Revenue", sales: "Transactions", discounts: "Discounts", voids: "Voids", cost: "Cost", grossProfit: "Gross profit",
		incompleteProfit: "Profit is incomplete: %s was sold without a cost, so the real profit is lower.",
		noSales:          "There were no sales in this period.",
		beforeDiscounts:  "Revenue by product and category is before order discounts.",
		byDate:           "By day", byHour: "By hour", byProduct: "By product", byCategory: "By category",
		byMethod: "By payment method", byEmployee: "By employee", quantity: "Quantity", peak: "Highest: %s", noCost: "No cost",
		customAmount: "Custom amounts", noCategory: "No category", unknownEmployee: "Former employee",
		methods:    map[string]string{"cash": "Cash", "transfer": "Transfer", "ewallet": "E-wallet", "receivable": "Pay later"},
		monthNames: [12]string{"Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"},
	},
	api.LanguageID: {
		title: "Laporan penjualan", comparison: "Dibandingkan dengan %s", currencyNote: "Nilai dalam %s", pageNumber: "Halaman %d",
		summary: "Ringkasan", thisPeriod: "Periode ini", previousPeriod: "Sebelumnya",
		revenue: "Omzet", sales: "Transaksi", discounts: "Diskon", voids: "Dibatalkan", cost: "Modal", grossProfit: "Untung kotor",
		incompleteProfit: "Untung belum lengkap: %s terjual tanpa modal, jadi untung sebenarnya lebih kecil.",
		noSales:          "Tidak ada penjualan pada periode ini.",
		beforeDiscounts:  "Omzet per produk dan kategori dihitung sebelum diskon pesanan.",
		byDate:           "Per hari", byHour: "Per jam", byProduct: "Per produk", byCategory: "Per kategori",
		byMethod: "Per metode pembayaran", byEmployee: "Per karyawan", quantity: "Jumlah", peak: "Tertinggi: %s", noCost: "Tanpa modal",
		customAmount: "Harga bebas", noCategory: "Tanpa kategori", unknownEmployee: "Mantan karyawan",
		methods:    map[string]string{"cash": "Tunai", "transfer": "Transfer", "ewallet": "E-wallet", "receivable": "Kasbon"},
		monthNames: [12]string{"Jan", "Feb", "Mar", "Apr", "Mei", "Jun", "Jul", "Agt", "Sep", "Okt", "Nov", "Des"},
	},
}

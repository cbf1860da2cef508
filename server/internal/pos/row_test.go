package pos_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

func decodeAction(t *testing.T, action api.Action) error {
	return pos.DecodeRows([]json.RawMessage{encode(t, postest.NewRows(action)[0])})[0].Err
}

func TestInvalidSaleNamesItsFault(t *testing.T) {
	credit := func(amount int64) api.Transaction {
		return api.Transaction{Method: api.PaymentMethodReceivable, Amount: amount, CustomerName: new("Budi")}
	}
	for expectedMessage, breakSale := range map[string]func(sale *api.Sale){
		"lineTotal must be 4000":     func(sale *api.Sale) { sale.Lines[0].LineTotal++ },
		"subtotal must be 4000":      func(sale *api.Sale) { sale.Subtotal++ },
		"total must be 3000":         func(sale *api.Sale) { sale.Discount = 1_000 },
		"must sum to the total":      func(sale *api.Sale) { sale.Transactions[0].Amount-- },
		"cashReceived must be":       func(sale *api.Sale) { sale.Transactions[0].CashReceived = new(int64(3_999)) },
		"must have a customerName":   func(sale *api.Sale) { sale.Transactions[0].Method = api.PaymentMethodReceivable },
		"an amount above 0":          func(sale *api.Sale) { sale.Transactions = append(sale.Transactions, credit(0)) },
		"at most one receivable":     func(sale *api.Sale) { sale.Transactions = []api.Transaction{credit(1_000), credit(3_000)} },
		"whole pieces":               func(sale *api.Sale) { sale.Lines[0].QuantityThousandths = 1_500 },
		"unique ids":                 func(sale *api.Sale) { sale.Lines = append(sale.Lines, sale.Lines[0]) },
		"productId is required":      func(sale *api.Sale) { sale.Lines[0].ProductID = nil },
		"variantId is required":      func(sale *api.Sale) { sale.Lines[0].StockSource = new(api.LineStockSourceVariant) },
		"NUL character":              func(sale *api.Sale) { sale.Lines[0].Name = "Te\x00a" },
		"nil UUID":                   func(sale *api.Sale) { sale.ID = uuid.Nil },
		`got "2026-02-30"`:           func(sale *api.Sale) { sale.BusinessDate = "2026-02-30" },
		`got "0000-01-01"`:           func(sale *api.Sale) { sale.BusinessDate = "0000-01-01" },
		"paidAt must be a time":      func(sale *api.Sale) { sale.PaidAt = sale.PaidAt.AddDate(5_000, 0, 0) },
		"unitPrice must be between":  func(sale *api.Sale) { sale.Lines[0].UnitPrice = 1 << 62 },
		"subtotal must be between 0": func(sale *api.Sale) { *sale = postest.NewSale(newLargestLine(), newLargestLine()) },
	} {
		sale := postest.NewSale(postest.NewLine(tea, 1))
		breakSale(&sale)

		assert.ErrorContains(t, decodeAction(t, postest.CompleteSale(sale)), expectedMessage)
	}
}

func newLargestLine() api.Line {
	return postest.NewLine(postest.NewProduct("Gold", pos.MaxPrice), 9_999)
}

func TestSaleAtTheEdgeOfTheRulesIsValid(t *testing.T) {
	free, resetClock := postest.NewSale(postest.NewLine(tea, 1)), postest.NewSale(postest.NewLine(tea, 1))
	free.Discount, free.Total, free.Transactions[0].Amount = 9_000, 0, 0
	resetClock.BusinessDate, resetClock.PaidAt = "1969-12-31", resetClock.PaidAt.AddDate(1970-resetClock.PaidAt.Year(), 0, 0)

	for _, sale := range []api.Sale{free, resetClock, postest.NewSale(newLargestLine())} {
		assert.NoError(t, decodeAction(t, postest.CompleteSale(sale)))
	}
}

func TestInvalidActionNamesItsFault(t *testing.T) {
	sale := postest.NewSale(postest.NewLine(tea, 1))
	saleMovement, creditRepayment, gramProduct := postest.NewRestock(tea, 1), postest.NewRepayment(sale, 1), tea
	saleMovement.Reason, creditRepayment.Method, gramProduct.UnitLabel = api.StockMovementReasonSale, api.PaymentMethodReceivable, api.UnitLabelG
	paidOrder, discountedOrder := postest.NewOrder(), postest.NewOrder()
	paidOrder.Status, discountedOrder.Discount = api.OrderStatusPaid, &api.Discount{Kind: api.DiscountKindPercent, Value: 10_001}

	for expectedMessage, action := range map[string]api.Action{
		"exactly one known property, got 0": {},
		"exactly one known property, got 2": {VoidSale: postest.VoidSale(sale, 0).VoidSale, CompleteSale: postest.CompleteSale(sale).CompleteSale},
		`reason "sale" cannot be pushed`:    {AdjustStock: &saleMovement},
		`kind "refund" cannot be pushed`:    {RecordCashEntry: new(postest.NewCashEntry(api.CashEntryKindRefund, 1))},
		"expectedAmount is required":        {RecordCashEntry: new(postest.NewCashEntry(api.CashEntryKindCount, 1))},
		"must not be receivable":            postest.RecordRepayment(creditRepayment),
		"amount must be between 1":          postest.RecordRepayment(postest.NewRepayment(sale, 0)),
		"is not a unit of unitType":         postest.SaveProduct(gramProduct),
		"status must be open":               postest.SaveOrder(paidOrder),
		"between 0 and 10000, got 10001":    postest.SaveOrder(discountedOrder),
		"between 0 and 200 items":           postest.SaveOrder(postest.NewOrder(createLines(201)...)),
	} {
		assert.ErrorContains(t, decodeAction(t, action), expectedMessage)
	}
}

func TestRejectionBlocksOnlyLaterRowsOfTheSameRecord(t *testing.T) {
	rows := postest.NewRows(postest.SaveProduct(tea), postest.SaveProduct(renameProduct(tea, "", 1)), postest.DeleteProduct(tea), postest.SaveProduct(rice))
	rows[0].RecordID, rows[1].RecordID, rows[2].RecordID = tea.ID, tea.ID, tea.ID

	var actual []api.RejectionCode
	for _, result := range newMemoryStore(t).pushRows(rows...) {
		actual = append(actual, pos.GetValueOrZero(result.Code))
	}

	assert.Equal(t, []api.RejectionCode{"", api.RejectionCodeInvalidRow, api.RejectionCodeDependsOnRejected, ""}, actual)
}

func TestRejectedRowCanBeRetriedWithItsID(t *testing.T) {
	store := newMemoryStore(t)
	sale := postest.NewSale(postest.NewLine(tea, 1))
	void := postest.NewRows(postest.VoidSale(sale, 0))[0]
	require.Equal(t, api.PushResultStatusRejected, store.pushRows(void)[0].Status)
	store.apply(postest.CompleteSale(sale))

	assert.Equal(t, api.PushResultStatusApplied, store.pushRows(void)[0].Status)
}

func TestRowRepeatedWithinOnePushIsADuplicate(t *testing.T) {
	row := postest.NewRows(postest.SaveProduct(tea))[0]

	assert.Equal(t, api.PushResultStatusDuplicate, newMemoryStore(t).pushRows(row, row)[1].Status)
}

// FuzzPushDecoder checks that no body panics, and that whatever is accepted can be stored.
func FuzzPushDecoder(f *testing.F) {
	rows := listCompleteRows()
	f.Add([]byte(encode(f, api.PushRequest{Rows: rows})))
	for _, row := range rows {
		f.Add([]byte(encode(f, api.PushRequest{Rows: []api.PushRow{row}})))
	}
	f.Add([]byte(`{"syncEpoch":"","rows":[null,7,"x",[],{},{"action":{"completeSale":null}}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		_, documents, err := pos.SplitPushRequest(body)
		if err != nil {
			require.Equal(t, api.ErrorCodeInvalidRequest, pos.GetErrorCode(err))
			return
		}
		store := newMemoryStore(t)

		require.Len(t, store.pushDocuments(documents...), len(documents))

		for _, record := range store.records {
			withoutBackslashes := strings.ReplaceAll(string(record.Value.(json.RawMessage)), `\\`, "")
			require.NotContains(t, withoutBackslashes, `\u0000`)
			require.True(t, record.WindowDate == "" || record.WindowDate == pos.Permanent || pos.IsBusinessDate(record.WindowDate))
		}
	})
}

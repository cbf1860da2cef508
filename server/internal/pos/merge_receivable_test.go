package pos_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

// openDebt is a store with one receivable sale.
type openDebt struct {
	*memoryStore
	sale api.Sale
}

func newOpenDebt(t *testing.T, amount int64) openDebt {
	debt := openDebt{newMemoryStore(t), postest.NewCreditSale("Budi", postest.NewLine(postest.NewProduct("Catering", amount), 1))}
	debt.apply(postest.CompleteSale(debt.sale))
	return debt
}

func (debt openDebt) repay(amounts ...int64) {
	for _, amount := range amounts {
		debt.apply(postest.RecordRepayment(postest.NewRepayment(debt.sale, amount)))
	}
}

func (debt openDebt) getReceivable() api.Receivable {
	return readRecord[api.Receivable](debt.memoryStore, pos.KindReceivable, debt.sale.ID)
}

func TestSplitSaleOwesOnlyItsReceivablePart(t *testing.T) {
	store := newMemoryStore(t)
	sale := postest.NewSale(postest.NewLine(satay, 1))
	sale.Transactions = []api.Transaction{
		{Method: api.PaymentMethodTransfer, Amount: 5_000},
		{Method: api.PaymentMethodReceivable, Amount: 15_000, CustomerName: new("Budi"), DueDate: new("2030-01-31")},
	}

	store.apply(postest.CompleteSale(sale))

	assert.Equal(t, api.Receivable{
		ID: sale.ID, Number: sale.Number, CustomerName: "Budi", Amount: 15_000, Status: api.ReceivableStatusOpen,
		DueDate: new("2030-01-31"), Repayments: []api.Repayment{}, BusinessDate: sale.BusinessDate, CreatedAt: sale.PaidAt,
	}, readRecord[api.Receivable](store, pos.KindReceivable, sale.ID))
}

func TestRepaymentsOfTwoPhonesBothCount(t *testing.T) {
	debt := newOpenDebt(t, 30_000)

	debt.repay(10_000, 10_000)

	assert.EqualValues(t, 20_000, debt.getReceivable().Paid)
	assert.Equal(t, api.ReceivableStatusOpen, debt.getReceivable().Status)
}

func TestOverpaymentIsKept(t *testing.T) {
	debt := newOpenDebt(t, 30_000)

	debt.repay(30_000, 20_000)

	assert.EqualValues(t, 50_000, debt.getReceivable().Paid)
	assert.Equal(t, api.ReceivableStatusPaid, debt.getReceivable().Status)
}

func TestDebtClosesOnTheDateOfItsLatestRepayment(t *testing.T) {
	debt := newOpenDebt(t, 30_000)
	latest, earlier := postest.NewRepayment(debt.sale, 10_000), postest.NewRepayment(debt.sale, 20_000)
	earlier.BusinessDate, earlier.At = postest.GetDate(-1), postest.GetTime(0)

	debt.apply(postest.RecordRepayment(latest), postest.RecordRepayment(earlier))

	assert.Equal(t, &latest.BusinessDate, debt.getReceivable().ClosedDate)
}

func TestRepaymentIDCountsOnce(t *testing.T) {
	debt := newOpenDebt(t, 30_000)
	repayment := postest.RecordRepayment(postest.NewRepayment(debt.sale, 10_000))

	debt.apply(repayment, repayment)

	assert.EqualValues(t, 10_000, debt.getReceivable().Paid)
}

func TestOnlyACashRepaymentWritesACashEntry(t *testing.T) {
	debt := newOpenDebt(t, 30_000)
	cash, transfer := postest.NewRepayment(debt.sale, 10_000), postest.NewRepayment(debt.sale, 5_000)
	transfer.Method = api.PaymentMethodTransfer

	debt.apply(postest.RecordRepayment(cash), postest.RecordRepayment(transfer))

	assert.Equal(t, []api.CashEntry{{
		ID: cash.ID, Kind: api.CashEntryKindRepayment, Amount: 10_000, EmployeeID: cash.EmployeeID, BusinessDate: cash.BusinessDate, At: cash.At,
	}}, listRecords[api.CashEntry](debt.memoryStore, pos.KindCashEntry))
}

func TestVoidCancelsAPartlyRepaidDebt(t *testing.T) {
	debt := newOpenDebt(t, 40_000)
	debt.repay(25_000)

	debt.apply(postest.VoidSale(debt.sale, 25_000))

	assert.Equal(t, api.ReceivableStatusCancelled, debt.getReceivable().Status)
	assert.EqualValues(t, 25_000, debt.getReceivable().Paid)
	assert.EqualValues(t, 25_000, readRecord[api.CashEntry](debt.memoryStore, pos.KindCashEntry, debt.sale.ID).Amount)
}

func TestRepaymentAfterAVoidIsKeptAndTheDebtStaysCancelled(t *testing.T) {
	debt := newOpenDebt(t, 40_000)
	debt.apply(postest.VoidSale(debt.sale, 0))

	debt.repay(40_000)

	assert.Equal(t, api.ReceivableStatusCancelled, debt.getReceivable().Status)
	assert.EqualValues(t, 40_000, debt.getReceivable().Paid)
}

func TestRepaymentOfAnUnknownSaleIsRejected(t *testing.T) {
	repayment := postest.NewRepayment(postest.NewCreditSale("Budi", postest.NewLine(tea, 1)), 1_000)

	newMemoryStore(t).requireRejection(postest.RecordRepayment(repayment), api.RejectionCodeUnknownRecord)
}

func TestRepaymentThatWouldOverflowIsRejected(t *testing.T) {
	debt := newOpenDebt(t, 1_000)
	for range 100 {
		debt.repay(pos.MaxAmount)
	}

	debt.requireRejection(postest.RecordRepayment(postest.NewRepayment(debt.sale, 1)), api.RejectionCodeInvalidRow)
}

func TestCashEntryIsNeverOverwritten(t *testing.T) {
	store := newMemoryStore(t)
	first := postest.NewCashEntry(api.CashEntryKindOpening, 100_000)
	second := first
	second.Amount = 1

	store.apply(api.Action{RecordCashEntry: &first}, api.Action{RecordCashEntry: &second})

	assert.Equal(t, []api.CashEntry{first}, listRecords[api.CashEntry](store, pos.KindCashEntry))
}

package pos

import (
	"bytes"
	"cmp"
	"slices"

	"awning/server/api"
)

// openReceivable records the debt of a sale that has a receivable transaction.
func (w *workspace) openReceivable(sale *api.Sale) {
	for _, transaction := range sale.Transactions {
		if transaction.Method == api.PaymentMethodReceivable {
			w.putReceivable(&api.Receivable{
				ID:           sale.ID,
				Number:       sale.Number,
				DeviceLetter: sale.DeviceLetter,
				CustomerName: *transaction.CustomerName,
				Amount:       transaction.Amount,
				Status:       api.ReceivableStatusOpen,
				DueDate:      transaction.DueDate,
				Repayments:   []api.Repayment{},
				BusinessDate: sale.BusinessDate,
				CreatedAt:    sale.PaidAt,
			})
		}
	}
}

func (w *workspace) cancelReceivable(sale *api.Sale) {
	if receivable := getRecord[api.Receivable](w, KindReceivable, sale.ID); receivable != nil {
		receivable.Status = api.ReceivableStatusCancelled
		receivable.ClosedDate = &sale.Void.BusinessDate
		w.putReceivable(receivable)
	}
}

// recordRepayment keeps an overpayment and a repayment of a voided sale, since the money was taken.
func (w *workspace) recordRepayment(repayment api.Repayment) *rejection {
	receivable := getRecord[api.Receivable](w, KindReceivable, repayment.ReceivableID)
	if receivable == nil {
		return newRejection(api.RejectionCodeUnknownRecord, "receivableId %s is not stored", repayment.ReceivableID)
	}
	isNew := !slices.ContainsFunc(receivable.Repayments, func(stored api.Repayment) bool { return stored.ID == repayment.ID })
	if isNew {
		if receivable.Paid+repayment.Amount > maxRunningTotal {
			return newRejection(api.RejectionCodeInvalidRow, "amount %d takes the sum of repayments out of range", repayment.Amount)
		}
		addRepayment(receivable, repayment)
	}
	w.putReceivable(receivable)
	if repayment.Method == api.PaymentMethodCash {
		w.recordCashEntry(api.CashEntry{
			ID:               repayment.ID,
			Kind:             api.CashEntryKindRepayment,
			Amount:           repayment.Amount,
			EmployeeID:       repayment.EmployeeID,
			BusinessDate:     repayment.BusinessDate,
			UtcOffsetMinutes: repayment.UtcOffsetMinutes,
			At:               repayment.At,
		})
	}
	return nil
}

// addRepayment sorts by time, so the result does not depend on which phone pushed first.
func addRepayment(receivable *api.Receivable, repayment api.Repayment) {
	receivable.Repayments = append(receivable.Repayments, repayment)
	slices.SortFunc(receivable.Repayments, func(left, right api.Repayment) int {
		return cmp.Or(left.At.Compare(right.At), bytes.Compare(left.ID[:], right.ID[:]))
	})
	receivable.Paid += repayment.Amount
	if receivable.Status != api.ReceivableStatusCancelled && receivable.Paid >= receivable.Amount {
		receivable.Status = api.ReceivableStatusPaid
		receivable.ClosedDate = new(receivable.Repayments[len(receivable.Repayments)-1].BusinessDate)
	}
}

func (w *workspace) putReceivable(receivable *api.Receivable) {
	w.putRecord(Record{
		Key:        Key{KindReceivable, receivable.ID},
		Value:      receivable,
		WindowDate: cmp.Or(GetValueOrZero(receivable.ClosedDate), Permanent),
		OccurredAt: &receivable.CreatedAt,
	})
}

// recordCashEntry keeps the first entry for an id.
func (w *workspace) recordCashEntry(entry api.CashEntry) {
	if w.hasRecord(KindCashEntry, entry.ID) {
		w.touchRecord(KindCashEntry, entry.ID)
		return
	}
	w.lockCurrency()
	w.putRecord(Record{Key: Key{KindCashEntry, entry.ID}, Value: &entry, WindowDate: entry.BusinessDate})
}

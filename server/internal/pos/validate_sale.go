package pos

import "awning/server/api"

func (v *validator) checkSaleCompletion(completion *api.SaleCompletion) {
	sale := &completion.Sale
	v.checkID("id", &sale.ID)
	v.checkID("orderId", &sale.OrderID)
	v.checkOrderNumber(sale.DeviceLetter, sale.Number)
	v.checkName("name", sale.Name)
	v.checkNote("note", sale.Note)
	v.checkLines(sale.Lines, 1)
	v.checkStamp(sale.EmployeeID, sale.BusinessDate, sale.UtcOffsetMinutes)
	v.checkDate("orderDate", sale.OrderDate)
	v.checkTime("paidAt", &sale.PaidAt)
	v.checkItemCount("removedLineIds", len(GetValueOrZero(completion.RemovedLineIds)), 0, maxLineIDCount)

	v.checkRange("subtotal", sale.Subtotal, 0, MaxAmount)
	v.checkRange("discount", sale.Discount, 0, MaxAmount)
	if expected := sumLineTotals(sale.Lines); sale.Subtotal != expected {
		v.fail("subtotal must be %d, got %d", expected, sale.Subtotal)
	}
	if expected := max(0, sale.Subtotal-sale.Discount); sale.Total != expected {
		v.fail("total must be %d, got %d", expected, sale.Total)
	}
	v.checkTransactions(sale.Transactions, sale.Total)
}

func (v *validator) checkTransactions(transactions []api.Transaction, total int64) {
	v.checkItemCount("transactions", len(transactions), 1, maxTransactionsPerSale)
	var amountSum int64
	receivableCount := 0
	for index := range transactions {
		transaction := &transactions[index]
		v.checkTransaction(transaction)
		amountSum += transaction.Amount
		if transaction.Method == api.PaymentMethodReceivable {
			receivableCount++
		}
	}
	if amountSum != total {
		v.fail("transactions must sum to the total %d, got %d", total, amountSum)
	}
	if receivableCount > 1 {
		v.fail("transactions must have at most one receivable, got %d", receivableCount)
	}
}

func (v *validator) checkTransaction(transaction *api.Transaction) {
	checkEnum(v, "transactions.method", &transaction.Method)
	v.checkRange("transactions.amount", transaction.Amount, 0, MaxAmount)
	v.checkOptionalRange("transactions.cashReceived", transaction.CashReceived, 0, MaxAmount)
	v.checkName("transactions.customerName", transaction.CustomerName)
	v.checkDate("transactions.dueDate", transaction.DueDate)
	if transaction.Method == api.PaymentMethodCash && (transaction.CashReceived == nil || *transaction.CashReceived < transaction.Amount) {
		v.fail("transactions.cashReceived must be at least the amount %d", transaction.Amount)
	}
	if transaction.Method == api.PaymentMethodReceivable && (transaction.CustomerName == nil || transaction.Amount == 0) {
		v.fail("a receivable transaction must have a customerName and an amount above 0")
	}
}

func (v *validator) checkSaleVoid(void *api.SaleVoid) {
	v.checkID("saleId", &void.SaleID)
	v.checkRange("cashRefund", void.CashRefund, 0, MaxAmount)
	v.checkDeletion(&void.Deletion)
}

func (v *validator) checkRepayment(repayment *api.Repayment) {
	v.checkID("id", &repayment.ID)
	v.checkID("receivableId", &repayment.ReceivableID)
	v.checkRange("amount", repayment.Amount, 1, MaxAmount)
	checkEnum(v, "method", &repayment.Method)
	if repayment.Method == api.PaymentMethodReceivable {
		v.fail("method of a repayment must not be receivable")
	}
	v.checkStamp(repayment.EmployeeID, repayment.BusinessDate, repayment.UtcOffsetMinutes)
	v.checkTime("at", &repayment.At)
}

func (v *validator) checkCashEntry(entry *api.CashEntry) {
	v.checkID("id", &entry.ID)
	checkEnum(v, "kind", &entry.Kind)
	if entry.Kind == api.CashEntryKindRepayment || entry.Kind == api.CashEntryKindRefund {
		v.fail("kind %q cannot be pushed", entry.Kind)
	}
	v.checkRange("amount", entry.Amount, 0, MaxAmount)
	if entry.Kind == api.CashEntryKindCount && entry.ExpectedAmount == nil {
		v.fail("expectedAmount is required when kind is count")
	}
	v.checkOptionalRange("expectedAmount", entry.ExpectedAmount, -maxRunningTotal, maxRunningTotal)
	v.checkNote("note", entry.Note)
	v.checkStamp(entry.EmployeeID, entry.BusinessDate, entry.UtcOffsetMinutes)
	v.checkTime("at", &entry.At)
}

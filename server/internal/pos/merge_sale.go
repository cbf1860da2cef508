package pos

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"awning/server/api"
)

// completeSale never rejects: the customer has paid, whatever the catalog or the order says.
func (w *workspace) completeSale(completion api.SaleCompletion) {
	sale := completion.Sale
	w.touchRecord(KindOrder, sale.OrderID)
	if stored := w.getSale(sale.ID); stored != nil {
		w.touchSale(stored)
		return
	}
	w.lockCurrency()
	sale.IsPaidTwice, sale.Void = nil, nil

	lineIDs := listLineIDs(sale.Lines)
	order := w.getOrder(sale.OrderID)
	isOrderPaid := order != nil && order.Status == api.OrderStatusPaid
	if isOrderPaid || slices.ContainsFunc(lineIDs, w.isLinePaid) {
		sale.IsPaidTwice = new(true)
	}
	if isOrderPaid {
		sale.OrderID = deriveID(sale.ID, "order")
		order = nil
	}

	reducedOrders := w.removeLines(GetValueOrZero(completion.RemovedLineIds))
	openOrders := w.findOpenOrdersOfLines(lineIDs)
	isInProgress := GetValueOrZero(completion.IsInProgress)
	keepsOrder := isInProgress || GetValueOrZero(completion.IsSavedOrder) || order != nil || len(openOrders) > 0 || sale.IsPaidTwice != nil
	if keepsOrder {
		hasUnpaidLine := slices.ContainsFunc(lineIDs, func(lineID uuid.UUID) bool { return !w.isLinePaid(lineID) })
		isInProgress = isInProgress && hasUnpaidLine
		for _, openOrder := range openOrders {
			isInProgress = isInProgress || openOrder.IsInProgress
			if openOrder != order {
				w.takePaidLines(openOrder, &sale)
			}
		}
		w.payOrder(order, &sale, isInProgress)
	}
	w.closeEmptyOrders(reducedOrders)

	for index := range sale.Lines {
		w.sellLine(&sale, &sale.Lines[index], keepsOrder)
	}
	w.putRecord(Record{Key: Key{KindSale, sale.ID}, Value: &sale, WindowDate: sale.BusinessDate, OccurredAt: &sale.PaidAt})
	w.openReceivable(&sale)
	if keepsOrder && order == nil {
		w.applyDeferredActions(sale.OrderID)
	}
}

func (w *workspace) sellLine(sale *api.Sale, line *api.Line, keepsOrder bool) {
	if w.isLinePaid(line.ID) {
		w.touchLineStock(line)
		return
	}
	w.moveLineStock(sale.ID, line, api.StockMovementReasonSale, sale.EmployeeID, sale.PaidAt)
	if keepsOrder {
		state := GetValueOrZero(w.getLineState(line.ID))
		state.OrderID = cmp.Or(state.OrderID, sale.OrderID)
		state.IsClosed, state.SaleID = true, &sale.ID
		w.putPrivate(kindLineState, line.ID, &state)
	}
}

// takePaidLines handles an open order whose lines were paid under another order's id.
func (w *workspace) takePaidLines(order *api.Order, sale *api.Sale) {
	if _, unpaidLines := partitionLines(order.Lines, listLineIDs(sale.Lines)); len(unpaidLines) > 0 {
		order.Lines = unpaidLines
	} else {
		order.SaleID = &sale.ID
		order.IsInProgress = false
		w.setOrderStatus(order, api.OrderStatusPaid)
	}
	w.putOrder(order, sale.BusinessDate)
}

// payOrder makes the sale's order show what was paid. A nil order is created.
func (w *workspace) payOrder(order *api.Order, sale *api.Sale, isInProgress bool) {
	if order == nil {
		order = &api.Order{
			ID:               sale.OrderID,
			Number:           sale.Number,
			DeviceLetter:     sale.DeviceLetter,
			EmployeeID:       sale.EmployeeID,
			BusinessDate:     cmp.Or(GetValueOrZero(sale.OrderDate), sale.BusinessDate),
			UtcOffsetMinutes: sale.UtcOffsetMinutes,
			CreatedAt:        sale.PaidAt,
			Name:             sale.Name,
		}
	}
	if order.Status == api.OrderStatusOpen {
		_, unpaidLines := partitionLines(order.Lines, listLineIDs(sale.Lines))
		w.moveLinesToSuccessor(order, unpaidLines, order.IsInProgress)
	}
	if order.Status == api.OrderStatusCancelled {
		w.withdrawCancellationLog(sale)
	}
	order.Name, order.Note, order.Discount = sale.Name, sale.Note, nil
	if sale.Discount > 0 {
		order.Discount = &api.Discount{Kind: api.DiscountKindAmount, Value: sale.Discount}
	}
	order.Lines = sale.Lines
	order.SaleID = &sale.ID
	order.IsInProgress = order.IsInProgress || isInProgress
	order.UpdatedAt = w.clampTime(sale.PaidAt)
	w.setOrderStatus(order, api.OrderStatusPaid)
	w.putOrder(order, sale.BusinessDate)
}

// withdrawCancellationLog removes the log of a cancellation that a payment has beaten. Cancelled
// lines outside the sale stay logged, under another id.
func (w *workspace) withdrawCancellationLog(sale *api.Sale) {
	log := getRecord[api.DeletionLog](w, KindDeletionLog, sale.OrderID)
	if log == nil {
		return
	}
	w.deleteRecord(KindDeletionLog, sale.OrderID)
	if _, unpaidLines := partitionLines(log.Lines, listLineIDs(sale.Lines)); len(unpaidLines) > 0 {
		log.ID = deriveID(sale.OrderID, "cancellation")
		log.Lines = unpaidLines
		log.Amount = sumLineTotals(unpaidLines)
		w.logDeletion(*log)
	}
}

// touchSale gives a new revision to everything that a phone changes when it makes or voids a sale.
func (w *workspace) touchSale(sale *api.Sale) {
	w.touchRecord(KindSale, sale.ID)
	w.touchRecord(KindOrder, sale.OrderID)
	w.touchRecord(KindReceivable, sale.ID)
	for index := range sale.Lines {
		w.touchLineStock(&sale.Lines[index])
		// The sender of a paid-twice sale may still know it by the id of the order that it named.
		if state := w.getLineState(sale.Lines[index].ID); state != nil {
			w.touchRecord(KindOrder, state.OrderID)
		}
	}
}

func (w *workspace) getSale(id uuid.UUID) *api.Sale {
	return getRecord[api.Sale](w, KindSale, id)
}

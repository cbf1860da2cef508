package pos

import (
	"slices"

	"github.com/google/uuid"

	"awning/server/api"
)

func (w *workspace) saveOrder(save api.OrderSave) *rejection {
	pushed := save.Order
	order := w.getOrder(pushed.ID)
	isNew := order == nil
	switch {
	case isNew && w.getCounts().OpenOrderCount >= maxOpenOrderCount:
		return newRejection(api.RejectionCodeLimitExceeded, "a store holds at most %d open orders", maxOpenOrderCount)
	case isNew:
		w.lockCurrency()
		order = w.createOpenOrder(pushed)
	case !w.isOrderFinal(order) && !pushed.UpdatedAt.Before(order.UpdatedAt):
		order.Name, order.Note, order.Discount = pushed.Name, pushed.Note, pushed.Discount
		order.UpdatedAt = w.clampTime(pushed.UpdatedAt)
	}
	w.touchRecord(KindOrder, order.ID)

	reducedOrders := w.removeLines(save.RemovedLineIds)
	for _, line := range pushed.Lines {
		if w.getLineState(line.ID) == nil {
			w.addLine(order, line, w.clampTime(pushed.UpdatedAt)).IsInProgress = pushed.IsInProgress
		} else {
			w.editLine(line, &pushed)
		}
	}
	w.closeEmptyOrders(append(reducedOrders, order))
	if isNew {
		w.applyDeferredActions(order.ID)
	}
	return nil
}

func (w *workspace) createOpenOrder(order api.Order) *api.Order {
	order.Status = ""
	order.SaleID = nil
	order.Lines = []api.Line{}
	order.UpdatedAt = w.clampTime(order.UpdatedAt)
	w.setOrderStatus(&order, api.OrderStatusOpen)
	w.putOrder(&order, Permanent)
	return &order
}

func (w *workspace) editLine(line api.Line, pushed *api.Order) {
	order := w.findOpenOrderOfLine(line.ID)
	if order == nil {
		return
	}
	w.touchRecord(KindOrder, order.ID)
	state := w.getLineState(line.ID)
	if pushed.UpdatedAt.Before(state.UpdatedAt) {
		return
	}
	state.UpdatedAt = w.clampTime(pushed.UpdatedAt)
	w.touchRecord(kindLineState, line.ID)
	for index := range order.Lines {
		if order.Lines[index].ID == line.ID {
			order.Lines[index] = line
		}
	}
}

func (w *workspace) closeEmptyOrders(orders []*api.Order) {
	for _, order := range orders {
		if order.Status == api.OrderStatusOpen && len(order.Lines) == 0 {
			w.closeAsCancelled(order, order.BusinessDate)
		}
	}
}

func (w *workspace) cancelOrder(request api.OrderCancellation) {
	named := w.getOrder(request.OrderID)
	if named == nil {
		w.deferAction(request.OrderID, api.Action{CancelOrder: &request})
		return
	}
	w.touchRecord(KindOrder, named.ID)

	orders := w.findOpenOrdersOfLines(request.LineIds)
	// A payment beats the cancellation of the named order.
	if named.SaleID == nil && !slices.Contains(orders, named) {
		orders = append(orders, named)
	}
	for _, order := range orders {
		var remainingLines []api.Line
		wasInProgress := order.IsInProgress
		if order.Status == api.OrderStatusOpen {
			order.Lines, remainingLines = partitionLines(order.Lines, request.LineIds)
		}
		w.closeAsCancelled(order, request.Deletion.BusinessDate)
		w.logDeletion(api.DeletionLog{
			ID:       order.ID,
			Entity:   api.DeletionLogEntityOrder,
			Title:    FormatOrderNumber(order.DeviceLetter, order.Number),
			Amount:   calculateOrderTotal(order.Lines, order.Discount),
			Lines:    order.Lines,
			Deletion: request.Deletion,
		})
		w.moveLinesToSuccessor(order, remainingLines, wasInProgress)
	}
	for _, lineID := range request.LineIds {
		w.closeLine(lineID)
	}
}

func (w *workspace) markOrderReady(request api.OrderReady) {
	order := w.getOrder(request.OrderID)
	if order == nil {
		w.deferAction(request.OrderID, api.Action{MarkOrderReady: &request})
		return
	}
	closedDate := order.BusinessDate
	if order.SaleID != nil {
		if sale := w.getSale(*order.SaleID); sale != nil {
			closedDate = sale.BusinessDate
		}
	}
	order.IsInProgress = false
	w.putOrder(order, closedDate)
}

func (w *workspace) closeAsCancelled(order *api.Order, closedDate string) {
	order.IsInProgress = false
	w.setOrderStatus(order, api.OrderStatusCancelled)
	w.putOrder(order, closedDate)
}

func (w *workspace) getOrder(id uuid.UUID) *api.Order {
	return getRecord[api.Order](w, KindOrder, id)
}

// putOrder stores an order. closedDate applies only if it is neither open nor in progress.
func (w *workspace) putOrder(order *api.Order, closedDate string) {
	if order.Status == api.OrderStatusOpen || order.IsInProgress {
		closedDate = Permanent
	}
	w.putRecord(Record{Key: Key{KindOrder, order.ID}, Value: order, WindowDate: closedDate})
}

// setOrderStatus keeps the count of open orders. A new order has an empty status before the call.
func (w *workspace) setOrderStatus(order *api.Order, status api.OrderStatus) {
	wasOpen, isOpen := order.Status == api.OrderStatusOpen, status == api.OrderStatusOpen
	order.Status = status
	if wasOpen == isOpen {
		return
	}
	updated := w.getCounts()
	if isOpen {
		updated.OpenOrderCount++
	} else {
		updated.OpenOrderCount--
	}
	w.putCounts(updated)
}

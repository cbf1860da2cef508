package pos

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"awning/server/api"
)

// lineState follows a line of a saved order, so that a phone that has not seen the line move to
// another order can still edit, pay or cancel it.
type lineState struct {
	OrderID   uuid.UUID `json:"orderId"`
	UpdatedAt time.Time `json:"updatedAt"`
	// IsClosed is true once the line was removed, cancelled or paid. No edit reopens it.
	IsClosed bool `json:"isClosed"`
	// SaleID names the sale that moved the line's stock, until that sale is voided.
	SaleID *uuid.UUID `json:"saleId,omitempty"`
}

func (w *workspace) getLineState(lineID uuid.UUID) *lineState {
	return getRecord[lineState](w, kindLineState, lineID)
}

func (w *workspace) isLinePaid(lineID uuid.UUID) bool {
	state := w.getLineState(lineID)
	return state != nil && state.SaleID != nil
}

// findOpenOrderOfLine returns nil for a line that is unknown or closed.
func (w *workspace) findOpenOrderOfLine(lineID uuid.UUID) *api.Order {
	state := w.getLineState(lineID)
	if state == nil || state.IsClosed {
		return nil
	}
	return w.getOrder(state.OrderID)
}

// findOpenOrdersOfLines returns each open order that holds one of the lines, once.
func (w *workspace) findOpenOrdersOfLines(lineIDs []uuid.UUID) []*api.Order {
	var orders []*api.Order
	for _, lineID := range lineIDs {
		if order := w.findOpenOrderOfLine(lineID); order != nil && !slices.Contains(orders, order) {
			orders = append(orders, order)
		}
	}
	return orders
}

// closeLine also records an unknown line, since the row that adds it may arrive later.
func (w *workspace) closeLine(lineID uuid.UUID) {
	if state := w.getLineState(lineID); state == nil || !state.IsClosed {
		w.putPrivate(kindLineState, lineID, &lineState{IsClosed: true})
	}
}

// removeLines takes lines out of their open orders, and returns those orders.
func (w *workspace) removeLines(lineIDs []uuid.UUID) []*api.Order {
	orders := w.findOpenOrdersOfLines(lineIDs)
	for _, order := range orders {
		_, order.Lines = partitionLines(order.Lines, lineIDs)
		w.touchRecord(KindOrder, order.ID)
	}
	for _, lineID := range lineIDs {
		w.closeLine(lineID)
	}
	return orders
}

// addLine appends a line to the order or, if that is closed or full, to its first successor that
// can take it. It returns the order that received the line.
func (w *workspace) addLine(order *api.Order, line api.Line, updatedAt time.Time) *api.Order {
	for !w.canAcceptLine(order, &line) {
		order = w.getOrCreateSuccessor(order)
	}
	order.Lines = append(order.Lines, line)
	w.setOrderStatus(order, api.OrderStatusOpen)
	w.putOrder(order, Permanent)
	w.putPrivate(kindLineState, line.ID, &lineState{OrderID: order.ID, UpdatedAt: updatedAt})
	return order
}

func (w *workspace) canAcceptLine(order *api.Order, line *api.Line) bool {
	if order.Status == api.OrderStatusOpen {
		return len(order.Lines) < maxLinesPerOrder && sumLineTotals(order.Lines)+line.LineTotal <= MaxAmount
	}
	return !w.isOrderFinal(order)
}

// isOrderFinal reports whether someone paid or cancelled the order. One that closed only because it
// had no lines can reopen, so that a removal and an addition give the same result in either sequence.
func (w *workspace) isOrderFinal(order *api.Order) bool {
	return order.Status != api.OrderStatusOpen && (order.SaleID != nil || w.hasRecord(KindDeletionLog, order.ID))
}

// getOrCreateSuccessor returns the order that continues this one. A new successor is not stored
// until it receives a line.
func (w *workspace) getOrCreateSuccessor(order *api.Order) *api.Order {
	successorID := deriveID(order.ID, "successor")
	if successor := w.getOrder(successorID); successor != nil {
		return successor
	}
	successor := *order
	successor.ID = successorID
	successor.Status = ""
	successor.IsInProgress = false
	successor.Discount = nil
	successor.SaleID = nil
	successor.Lines = nil
	return &successor
}

// moveLinesToSuccessor keeps the lines that the payment or cancellation of an order did not cover.
func (w *workspace) moveLinesToSuccessor(order *api.Order, lines []api.Line, isInProgress bool) {
	for _, line := range lines {
		successor := w.addLine(w.getOrCreateSuccessor(order), line, GetValueOrZero(w.getLineState(line.ID)).UpdatedAt)
		successor.IsInProgress = successor.IsInProgress || isInProgress
	}
}

// partitionLines returns new non-nil slices of the lines inside and outside lineIDs.
func partitionLines(lines []api.Line, lineIDs []uuid.UUID) (inside, outside []api.Line) {
	inside, outside = []api.Line{}, []api.Line{}
	for _, line := range lines {
		if slices.Contains(lineIDs, line.ID) {
			inside = append(inside, line)
		} else {
			outside = append(outside, line)
		}
	}
	return inside, outside
}

func listLineIDs(lines []api.Line) []uuid.UUID {
	lineIDs := make([]uuid.UUID, len(lines))
	for index := range lines {
		lineIDs[index] = lines[index].ID
	}
	return lineIDs
}

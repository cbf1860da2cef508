package pos

import (
	"github.com/google/uuid"

	"awning/server/api"
)

func (w *workspace) voidSale(request api.SaleVoid) *rejection {
	sale := w.getSale(request.SaleID)
	if sale == nil {
		return newRejection(api.RejectionCodeUnknownRecord, "saleId %s is not stored", request.SaleID)
	}
	if sale.Void == nil {
		sale.Void = &request.Deletion
		for index := range sale.Lines {
			w.voidLine(sale, &sale.Lines[index])
		}
		w.cancelPaidOrder(sale.OrderID, sale)
		w.cancelReceivable(sale)
	}
	w.touchSale(sale)
	w.logDeletion(api.DeletionLog{
		ID:       sale.ID,
		Entity:   api.DeletionLogEntityTransaction,
		Title:    FormatOrderNumber(sale.DeviceLetter, sale.Number),
		Amount:   sale.Total,
		Lines:    sale.Lines,
		Deletion: request.Deletion,
	})

	// The first void that handed cash back is the refund, even if it is not the first void.
	w.touchRecord(KindCashEntry, sale.ID)
	if request.CashRefund > 0 {
		w.recordCashEntry(api.CashEntry{
			ID:               sale.ID,
			Kind:             api.CashEntryKindRefund,
			Amount:           request.CashRefund,
			EmployeeID:       request.Deletion.EmployeeID,
			BusinessDate:     request.Deletion.BusinessDate,
			UtcOffsetMinutes: request.Deletion.UtcOffsetMinutes,
			At:               request.Deletion.At,
		})
	}
	return nil
}

// voidLine restores stock only if this sale moved it.
func (w *workspace) voidLine(sale *api.Sale, line *api.Line) {
	state := w.getLineState(line.ID)
	ownsLine := state != nil && GetValueOrZero(state.SaleID) == sale.ID
	if ownsLine {
		state.SaleID = nil
		w.touchRecord(kindLineState, line.ID)
		w.cancelPaidOrder(state.OrderID, sale)
	}
	if ownsLine || sale.IsPaidTwice == nil {
		w.moveLineStock(sale.ID, line, api.StockMovementReasonVoid, sale.Void.EmployeeID, sale.Void.At)
	}
}

func (w *workspace) cancelPaidOrder(orderID uuid.UUID, sale *api.Sale) {
	if order := w.getOrder(orderID); order != nil && GetValueOrZero(order.SaleID) == sale.ID {
		w.closeAsCancelled(order, sale.Void.BusinessDate)
	}
}

// logDeletion keeps the first entry for an id.
func (w *workspace) logDeletion(log api.DeletionLog) {
	if w.hasRecord(KindDeletionLog, log.ID) {
		w.touchRecord(KindDeletionLog, log.ID)
		return
	}
	w.putRecord(Record{Key: Key{KindDeletionLog, log.ID}, Value: &log, WindowDate: log.Deletion.BusinessDate, OccurredAt: &log.Deletion.At})
}

package pos

import (
	"time"

	"github.com/google/uuid"

	"awning/server/api"
)

func (w *workspace) adjustStock(movement api.StockMovement) *rejection {
	if refusal := w.checkStockRange(movement); refusal != nil {
		return refusal
	}
	w.applyPushedMovement(movement)
	return nil
}

func (w *workspace) checkStockRange(movement api.StockMovement) *rejection {
	level := GetValueOrZero(getRecord[api.StockLevel](w, KindStockLevel, getStockLevelID(movement)))
	if quantity := level.QuantityThousandths + movement.DeltaThousandths; max(quantity, -quantity) > maxRunningTotal {
		return newRejection(api.RejectionCodeInvalidRow, "deltaThousandths %d takes the stock level out of range", movement.DeltaThousandths)
	}
	return nil
}

func (w *workspace) applyPushedMovement(movement api.StockMovement) {
	if w.hasRecord(kindAppliedMovement, movement.ID) {
		w.touchRecord(KindStockLevel, getStockLevelID(movement))
		return
	}
	w.putPrivate(kindAppliedMovement, movement.ID, &marker{})
	movement.SaleID = nil
	w.applyMovement(movement)
}

// applyMovement does not look for the product, which another phone may not have pushed yet.
func (w *workspace) applyMovement(movement api.StockMovement) {
	w.movements = append(w.movements, movement)
	w.changeStockLevel(getStockLevelID(movement), movement.DeltaThousandths)
}

func (w *workspace) changeStockLevel(id uuid.UUID, deltaThousandths int64) {
	level := getRecord[api.StockLevel](w, KindStockLevel, id)
	if level == nil {
		level = &api.StockLevel{ID: id}
	}
	level.QuantityThousandths += deltaThousandths
	w.putPermanent(KindStockLevel, id, level)
}

// moveLineStock takes a sold line's quantity out of stock, or returns it when reason is void.
func (w *workspace) moveLineStock(saleID uuid.UUID, line *api.Line, reason api.StockMovementReason, employeeID uuid.UUID, at time.Time) {
	if line.StockSource == nil {
		return
	}
	movement := api.StockMovement{
		ID:               deriveID(saleID, string(reason)+string(line.ID[:])),
		ProductID:        *line.ProductID,
		VariantID:        getStockVariantID(line),
		DeltaThousandths: -line.QuantityThousandths,
		Reason:           reason,
		SaleID:           &saleID,
		EmployeeID:       employeeID,
		At:               at,
	}
	if reason == api.StockMovementReasonVoid {
		movement.DeltaThousandths = line.QuantityThousandths
	}
	w.applyMovement(movement)
}

// touchLineStock corrects the level that a phone changed for a line that moves no stock here.
func (w *workspace) touchLineStock(line *api.Line) {
	if line.StockSource != nil {
		w.changeStockLevel(getStockLevelID(api.StockMovement{ProductID: *line.ProductID, VariantID: getStockVariantID(line)}), 0)
	}
}

// getStockVariantID returns nil unless the line draws on its variant's own stock.
func getStockVariantID(line *api.Line) *uuid.UUID {
	if *line.StockSource == api.LineStockSourceVariant {
		return line.VariantID
	}
	return nil
}

func getStockLevelID(movement api.StockMovement) uuid.UUID {
	if movement.VariantID != nil {
		return *movement.VariantID
	}
	return movement.ProductID
}

package pos

import "awning/server/api"

func (v *validator) checkOrderSave(save *api.OrderSave) {
	order := &save.Order
	v.checkID("id", &order.ID)
	v.checkOrderNumber(order.DeviceLetter, order.Number)
	if order.Status != api.OrderStatusOpen {
		v.fail("status must be open, got %.20q", order.Status)
	}
	v.checkName("name", order.Name)
	v.checkNote("note", order.Note)
	if order.Discount != nil {
		v.checkDiscount(order.Discount)
	}
	v.checkLines(order.Lines, 0)
	v.checkStamp(order.EmployeeID, order.BusinessDate, order.UtcOffsetMinutes)
	v.checkTime("createdAt", &order.CreatedAt)
	v.checkTime("updatedAt", &order.UpdatedAt)
	v.checkItemCount("removedLineIds", len(save.RemovedLineIds), 0, maxLineIDCount)
}

func (v *validator) checkOrderCancellation(cancellation *api.OrderCancellation) {
	v.checkID("orderId", &cancellation.OrderID)
	v.checkItemCount("lineIds", len(cancellation.LineIds), 0, maxLineIDCount)
	v.checkDeletion(&cancellation.Deletion)
}

func (v *validator) checkOrderReady(ready *api.OrderReady) {
	v.checkID("orderId", &ready.OrderID)
}

func (v *validator) checkOrderNumber(deviceLetter *string, number int) {
	v.checkCapitals("deviceLetter", deviceLetter, 1, 4)
	v.checkRange("number", int64(number), 1, maxOrderNumber)
}

func (v *validator) checkDiscount(discount *api.Discount) {
	checkEnum(v, "discount.kind", &discount.Kind)
	if discount.Kind == api.DiscountKindPercent {
		v.checkRange("discount.value", discount.Value, 0, basisPointsPerWhole)
	} else {
		v.checkRange("discount.value", discount.Value, 0, MaxAmount)
	}
}

func (v *validator) checkLines(lines []api.Line, minLineCount int) {
	v.checkItemCount("lines", len(lines), minLineCount, maxLinesPerOrder)
	for index := range lines {
		v.checkLine(&lines[index])
	}
	v.checkUniqueIDs("lines", listLineIDs(lines))
}

func (v *validator) checkLine(line *api.Line) {
	v.checkID("lines.id", &line.ID)
	v.checkID("lines.productId", line.ProductID)
	v.checkID("lines.variantId", line.VariantID)
	v.checkName("lines.name", &line.Name)
	v.checkName("lines.variantName", line.VariantName)
	modifierNames := GetValueOrZero(line.ModifierNames)
	v.checkItemCount("lines.modifierNames", len(modifierNames), 0, maxModifiersPerLine)
	for index := range modifierNames {
		v.checkName("lines.modifierNames", &modifierNames[index])
	}
	v.checkNote("lines.note", line.Note)
	checkEnum(v, "lines.unitLabel", line.UnitLabel)
	v.checkRange("lines.unitPrice", line.UnitPrice, 0, MaxPrice)
	v.checkOptionalRange("lines.unitCost", line.UnitCost, 0, MaxPrice)
	v.checkRange("lines.quantityThousandths", line.QuantityThousandths, 1, maxQuantityThousandths)

	countsPieces := line.UnitLabel == nil || *line.UnitLabel == api.UnitLabelPcs
	if countsPieces && line.QuantityThousandths%thousandthsPerUnit != 0 {
		v.fail("lines.quantityThousandths must be whole pieces, got %d", line.QuantityThousandths)
	}
	if expected := CalculateLineTotal(line.UnitPrice, line.QuantityThousandths); line.LineTotal != expected {
		v.fail("lines.lineTotal must be %d, got %d", expected, line.LineTotal)
	}

	checkEnum(v, "lines.stockSource", line.StockSource)
	if line.StockSource != nil && line.ProductID == nil {
		v.fail("lines.productId is required with a stockSource")
	}
	if GetValueOrZero(line.StockSource) == api.LineStockSourceVariant && line.VariantID == nil {
		v.fail("lines.variantId is required when stockSource is variant")
	}
}

func (v *validator) checkDeletion(deletion *api.Deletion) {
	v.checkNote("reason", &deletion.Reason)
	v.checkStamp(deletion.EmployeeID, deletion.BusinessDate, deletion.UtcOffsetMinutes)
	v.checkTime("at", &deletion.At)
}

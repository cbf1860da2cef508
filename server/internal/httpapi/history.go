package httpapi

import (
	"context"

	"awning/server/internal/pos"
)

func (h *handler) ListSales(ctx context.Context, request ListSalesRequestObject) (ListSalesResponseObject, error) {
	if err := pos.CheckSalesFilter(request.Params); err != nil {
		return nil, err
	}
	cursor, err := pos.ParseCursor(request.Params.Cursor, request.Params.To)
	if err != nil {
		return nil, err
	}
	page, err := h.Stores.ListSales(ctx, getIdentity(ctx).StoreID, request.Params, cursor)
	return ListSales200JSONResponse(page), err
}

func (h *handler) ListClosedReceivables(ctx context.Context, request ListClosedReceivablesRequestObject) (ListClosedReceivablesResponseObject, error) {
	cursor, err := parseDatedCursor(request.Params.Cursor, request.Params.To)
	if err != nil {
		return nil, err
	}
	page, err := h.Stores.ListClosedReceivables(ctx, getIdentity(ctx).StoreID, cursor)
	return ListClosedReceivables200JSONResponse(page), err
}

func (h *handler) ListDeletionLogs(ctx context.Context, request ListDeletionLogsRequestObject) (ListDeletionLogsResponseObject, error) {
	cursor, err := parseDatedCursor(request.Params.Cursor, request.Params.To)
	if err != nil {
		return nil, err
	}
	page, err := h.Stores.ListDeletionLogs(ctx, getIdentity(ctx).StoreID, cursor)
	return ListDeletionLogs200JSONResponse(page), err
}

func (h *handler) ListStockMovements(ctx context.Context, request ListStockMovementsRequestObject) (ListStockMovementsResponseObject, error) {
	cursor, err := pos.ParseCursor(request.Params.Cursor, "")
	if err != nil {
		return nil, err
	}
	page, err := h.Stores.ListStockMovements(ctx, getIdentity(ctx).StoreID, request.ProductID, cursor)
	return ListStockMovements200JSONResponse(page), err
}

func parseDatedCursor(text *string, lastDate string) (pos.Cursor, error) {
	if err := pos.CheckDateParameter("to", lastDate); err != nil {
		return pos.Cursor{}, err
	}
	return pos.ParseCursor(text, lastDate)
}

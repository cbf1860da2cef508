package httpapi

import (
	"context"

	"awning/server/api"
	"awning/server/internal/export"
	"awning/server/internal/pos"
)

// maxConcurrentExports bounds the memory and the database connections that exports hold.
const maxConcurrentExports = 2

func (h *handler) ExportTransactions(ctx context.Context, request ExportTransactionsRequestObject) (ExportTransactionsResponseObject, error) {
	identity, from, to := getIdentity(ctx), request.Params.From, request.Params.To
	if err := identity.CheckExportRange(from, to); err != nil {
		return nil, err
	}
	if err := h.exports.Acquire(ctx, 1); err != nil {
		return nil, pos.Errorf(api.ErrorCodeUnavailable, "timed out waiting for one of %d running exports", maxConcurrentExports)
	}
	defer h.exports.Release(1)

	store, err := h.Stores.GetStore(ctx, identity.StoreID)
	if err != nil {
		return nil, err
	}
	content, err := export.BuildWorkbook(func(visit func(*api.Sale) error) error {
		return h.Stores.ForEachSale(ctx, identity.StoreID, from, to, visit)
	}, store.CurrencyExponent)
	if err != nil {
		return nil, err
	}
	return ExportTransactions200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: content}, nil
}

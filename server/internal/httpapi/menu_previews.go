package httpapi

import (
	"context"

	"awning/server/api"
	"awning/server/internal/auth"
	"awning/server/internal/menuimport"
	"awning/server/internal/pos"
)

const (
	maxMenuPreviewsPerHour = 200
	// maxConcurrentMenuReads bounds the memory that workbooks take on one replica.
	maxConcurrentMenuReads = 2
)

func (h *handler) PreviewMenu(ctx context.Context, request PreviewMenuRequestObject) (PreviewMenuResponseObject, error) {
	source := *request.Body
	if (source.Base64 == nil) == (source.Text == nil) {
		return nil, pos.Errorf(api.ErrorCodeInvalidRequest, "exactly one of base64 and text is required")
	}
	storeID := getIdentity(ctx).StoreID
	limit := auth.HourlyLimit{Name: "menu previews", Subject: storeID.String(), MaxCount: maxMenuPreviewsPerHour}
	if err := h.RateLimiter.CountRequest(ctx, limit); err != nil {
		return nil, err
	}
	store, err := h.Stores.GetStore(ctx, storeID)
	if err != nil {
		return nil, err
	}

	if err := h.menuReads.Acquire(ctx, 1); err != nil {
		return nil, pos.Errorf(api.ErrorCodeUnavailable, "too many menus are being read; retry later")
	}
	defer h.menuReads.Release(1)
	currency := menuimport.Currency{Code: store.Currency, Exponent: store.CurrencyExponent}
	return PreviewMenu200JSONResponse(menuimport.Read(source, currency)), nil
}

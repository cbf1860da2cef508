package httpapi

import (
	"context"
	"time"

	"awning/server/internal/pos"
)

func (h *handler) CreateStore(ctx context.Context, request CreateStoreRequestObject) (CreateStoreResponseObject, error) {
	identity := getIdentity(ctx)
	writes, err := pos.SetUpStore(*request.Body, time.Now())
	if err != nil {
		return nil, err
	}
	if err := h.Stores.CreateStore(ctx, identity.UserID, writes); err != nil {
		return nil, err
	}
	account, err := h.Accounts.GetAccount(ctx, identity.UserID, identity.DeviceID)
	return CreateStore200JSONResponse(account), err
}

package httpapi

import (
	"context"

	"awning/server/api"
	"awning/server/internal/pos"
)

func (h *handler) RequestAccountDeletion(ctx context.Context, request RequestAccountDeletionRequestObject) (RequestAccountDeletionResponseObject, error) {
	identity := getIdentity(ctx)
	store, err := h.Stores.GetStore(ctx, identity.StoreID)
	if err != nil {
		return nil, err
	}
	if !pos.IsSameStoreName(request.Body.StoreName, store.Name) {
		return nil, pos.Errorf(api.ErrorCodeStoreNameMismatch, "storeName does not match the store's name")
	}
	if err := h.Accounts.ScheduleDeletion(ctx, identity.UserID); err != nil {
		return nil, err
	}
	h.Announcer.AnnounceRevocation(identity.StoreID)
	return RequestAccountDeletion204Response{}, nil
}

func (h *handler) CancelAccountDeletion(ctx context.Context, _ CancelAccountDeletionRequestObject) (CancelAccountDeletionResponseObject, error) {
	identity := getIdentity(ctx)
	if err := h.Accounts.CancelDeletion(ctx, identity.UserID); err != nil {
		return nil, err
	}
	account, err := h.Accounts.GetAccount(ctx, identity.UserID, identity.DeviceID)
	return CancelAccountDeletion200JSONResponse(account), err
}

package httpapi

import "context"

func (h *handler) ListDevices(ctx context.Context, _ ListDevicesRequestObject) (ListDevicesResponseObject, error) {
	devices, err := h.Accounts.ListDevices(ctx, getIdentity(ctx).UserID)
	return ListDevices200JSONResponse(devices), err
}

func (h *handler) SignOutDevice(ctx context.Context, request SignOutDeviceRequestObject) (SignOutDeviceResponseObject, error) {
	identity := getIdentity(ctx)
	if err := h.Accounts.EndSession(ctx, identity.UserID, request.DeviceID); err != nil {
		return nil, err
	}
	h.Announcer.AnnounceRevocation(identity.StoreID)
	return SignOutDevice204Response{}, nil
}

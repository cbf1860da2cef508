package httpapi

import (
	"context"
	"net/http"

	"awning/server/api"
	"awning/server/internal/auth"
	"awning/server/internal/pos"
)

func (h *handler) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	content := request.Body.Base64
	if len(content) > pos.MaxPhotoBytes {
		return nil, pos.Errorf(api.ErrorCodePayloadTooLarge, "photo must be at most %d bytes, got %d", pos.MaxPhotoBytes, len(content))
	}
	// The bytes decide the type, because galleries often label a resized image wrongly.
	contentType := api.PhotoContentType(http.DetectContentType(content))
	if !contentType.Valid() {
		return nil, pos.Errorf(api.ErrorCodeInvalidRequest, "base64 must hold a JPEG or PNG image, got %s", contentType)
	}
	identity := getIdentity(ctx)
	err := h.RateLimiter.CountRequest(ctx,
		auth.HourlyLimit{Name: "photos", Subject: identity.UserID.String(), MaxCount: h.Settings.Limits.PhotosPerUserPerHour})
	if err != nil {
		return nil, err
	}
	photo := api.Photo{ContentType: contentType, Base64: content}
	return UploadPhoto204Response{}, h.Photos.SavePhoto(ctx, identity.StoreID, request.PhotoID, photo)
}

func (h *handler) DownloadPhoto(ctx context.Context, request DownloadPhotoRequestObject) (DownloadPhotoResponseObject, error) {
	photo, err := h.Photos.GetPhoto(ctx, getIdentity(ctx).StoreID, request.PhotoID)
	return DownloadPhoto200JSONResponse(photo), err
}

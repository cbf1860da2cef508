package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
)

const photoPath = "/photos/7f9c1f0e-5b1a-4c57-9d0e-3a6f2b8c4d11"

func newPhotoOfSize(byteCount int) api.Photo {
	photo := apitest.NewPhoto(1)
	photo.Base64 = append(photo.Base64, make([]byte, byteCount-len(photo.Base64))...)
	return photo
}

func TestPhotoAtTheLimitReachesAnotherDevice(t *testing.T) {
	server := apitest.StartServer(t)
	expected := newPhotoOfSize(500_000)

	server.SignInWithStore(sariEmail).Send(http.MethodPut, photoPath, expected).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, apitest.Decode[api.Photo](server.SignIn(sariEmail).Get(photoPath)))
}

func TestPhotoOverTheLimitIsRefused(t *testing.T) {
	client := apitest.StartServer(t).SignInWithStore(sariEmail)

	failure := client.Send(http.MethodPut, photoPath, newPhotoOfSize(500_001)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)

	assert.Contains(t, failure.Message, "500000")
}

func TestPhotoThatIsNotAnImageIsRefused(t *testing.T) {
	client := apitest.StartServer(t).SignInWithStore(sariEmail)
	photo := api.Photo{ContentType: api.PhotoContentTypeImagePng, Base64: []byte("<html></html>")}

	client.Send(http.MethodPut, photoPath, photo).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestMislabelledPhotoGetsTheTypeOfItsBytes(t *testing.T) {
	client := apitest.StartServer(t).SignInWithStore(sariEmail)
	photo := api.Photo{ContentType: api.PhotoContentTypeImageJpeg, Base64: apitest.NewPhoto(1).Base64}

	client.Send(http.MethodPut, photoPath, photo).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.PhotoContentTypeImagePng, apitest.Decode[api.Photo](client.Get(photoPath)).ContentType)
}

func TestRepeatedUploadKeepsTheFirstPhoto(t *testing.T) {
	client := apitest.StartServer(t).SignInWithStore(sariEmail)
	client.Send(http.MethodPut, photoPath, apitest.NewPhoto(1)).RequireStatus(http.StatusNoContent)

	client.Send(http.MethodPut, photoPath, apitest.NewPhoto(2)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, apitest.NewPhoto(1), apitest.Decode[api.Photo](client.Get(photoPath)))
}

func TestUnknownPhotoIsNotFound(t *testing.T) {
	apitest.StartServer(t).SignInWithStore(sariEmail).Get(photoPath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
)

func listDevices(client *apitest.Client) []api.Device {
	return apitest.Decode[[]api.Device](client.Get("/devices"))
}

func TestDeviceKeepsItsLetterWhenItSignsInAgain(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignIn(sariEmail)
	second := server.SignIn(sariEmail)
	second.SignOut(second.Account.DeviceID)

	account := server.SignInDevice(sariEmail, second.Account.DeviceID).Account

	assert.Equal(t, "B", account.DeviceLetter)
	assert.Equal(t, 2, account.DeviceCount)
}

func TestLetterOfASignedOutDeviceIsNotReused(t *testing.T) {
	server := apitest.StartServer(t)
	first := server.SignIn(sariEmail)
	first.SignOut(first.Account.DeviceID)

	assert.Equal(t, "B", server.SignIn(sariEmail).Account.DeviceLetter)
}

func TestRevokedTokenStaysRevokedAfterItsDeviceSignsInAgain(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn(sariEmail)
	client.SignOut(client.Account.DeviceID)

	server.SignInDevice(sariEmail, client.Account.DeviceID)

	client.Get("/devices").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestOneInstallationHoldsASessionForEachAccount(t *testing.T) {
	server := apitest.StartServer(t)
	deviceID := uuid.New()
	sari, budi := server.SignInDevice(sariEmail, deviceID), server.SignInDevice(budiEmail, deviceID)

	budi.SignOut(deviceID)

	assert.Len(t, listDevices(sari), 1)
}

func TestListDevicesOmitsSignedOutDevices(t *testing.T) {
	server := apitest.StartServer(t)
	lost, kept := server.SignIn(sariEmail), server.SignIn(sariEmail)

	kept.SignOut(lost.Account.DeviceID)

	devices := listDevices(kept)
	require.Len(t, devices, 1)
	assert.Equal(t, kept.Account.DeviceID, devices[0].ID)
	assert.Equal(t, "B", devices[0].Letter)
	assert.Equal(t, "Test phone", devices[0].Name)
}

func TestRequestUpdatesLastSeenAt(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn(sariEmail)
	server.Exec(`UPDATE devices SET last_seen_at = now() - interval '1 day'`)

	assert.WithinDuration(t, time.Now(), listDevices(client)[0].LastSeenAt, time.Minute)
}

func TestNewDeviceIsAnnouncedAndCounted(t *testing.T) {
	server := apitest.StartServer(t)
	first := server.SignInWithStore(sariEmail)
	socket := first.OpenSocket()

	server.SignIn(sariEmail)

	socket.WaitForRevision(socket.Initial.Revision + 1)
	assert.Equal(t, 2, first.PullPage(socket.Initial.Revision).Account.DeviceCount)
}

func TestDeviceNameIsStoredWithoutNulCharacters(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.NewClient()
	request := api.LoginRequest{Email: sariEmail, Code: new(server.RequestSignInCode(sariEmail)), DeviceID: new(uuid.New()), DeviceName: new(" Redmi\x00 9A'; --")}

	client.Session = apitest.Decode[api.Session](client.Post("/auth/login", request))

	assert.Equal(t, "Redmi 9A'; --", listDevices(client)[0].Name)
}

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

func TestSocketAnnouncesTheCurrentRevisionOnConnection(t *testing.T) {
	client := apitest.StartServer(t).SignInWithStore(sariEmail)

	expected := api.Announcement{Revision: client.GetRevision(), SyncEpoch: client.SyncEpoch}
	assert.Equal(t, expected, client.OpenSocket().Initial)
}

func TestSocketAnnouncesAPushFromAnotherDevice(t *testing.T) {
	server := apitest.StartServer(t)
	sender, receiver := server.SignInWithStore(sariEmail), server.SignIn(sariEmail)
	socket := receiver.OpenSocket()

	sender.Apply(postest.SaveProduct(postest.NewProduct("Es Teh", 5_000)))

	assert.Equal(t, sender.GetRevision(), socket.WaitForRevision(socket.Initial.Revision+1).Revision)
}

func TestHeartbeatAnnouncesARevisionWhoseEventWasLost(t *testing.T) {
	server := apitest.StartServer(t, apitest.Environment{"SOCKET_HEARTBEAT": "100ms"})
	socket := server.SignInWithStore(sariEmail).OpenSocket()

	server.Exec(`UPDATE stores SET revision = 500`)

	assert.EqualValues(t, 500, socket.WaitForRevision(500).Revision)
}

func TestSignOutClosesOnlyThatDevicesSocket(t *testing.T) {
	server := apitest.StartServer(t)
	kept, lost := server.SignInWithStore(sariEmail), server.SignIn(sariEmail)
	keptSocket, lostSocket := kept.OpenSocket(), lost.OpenSocket()

	kept.SignOut(lost.Account.DeviceID)

	assert.Equal(t, api.ErrorCodeUnauthorized, lostSocket.WaitForClose())
	kept.Apply(postest.SaveProduct(postest.NewProduct("Es Teh", 5_000)))
	keptSocket.WaitForRevision(kept.GetRevision())
}

func TestSocketClosesWhenItsTokenExpires(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).SignInWithStore(sariEmail).WithTokenExpiry(time.Now().Add(4 * time.Second)).OpenSocket()

	assert.Equal(t, api.ErrorCodeUnauthorized, socket.WaitForClose())
}

func TestSocketClosesOnShutdown(t *testing.T) {
	server := apitest.StartServer(t)
	socket := server.SignInWithStore(sariEmail).OpenSocket()

	server.Stop()

	assert.Equal(t, api.ErrorCodeUnavailable, socket.WaitForClose())
}

func TestSocketHandshakeRefusesAnExpiredToken(t *testing.T) {
	_, status, _ := apitest.StartServer(t).SignInWithStore(sariEmail).WithExpiredToken().DialSocket()

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestSocketRouteRefusesAPlainRequest(t *testing.T) {
	apitest.StartServer(t).SignInWithStore(sariEmail).Get("/sync/socket").RequireError(http.StatusUpgradeRequired, api.ErrorCodeInvalidRequest)
}

package apitest

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"awning/server/api"
)

// socketTimeout is below the default heartbeat, so a heartbeat cannot stand in for a lost event.
const socketTimeout = 15 * time.Second

// Socket is a device's open WebSocket.
type Socket struct {
	// Initial is the announcement that the server sent on connection.
	Initial api.Announcement

	connection *websocket.Conn
	t          testing.TB
}

// OpenSocket connects as a phone does, and reads the first announcement.
func (client *Client) OpenSocket() *Socket {
	client.t.Helper()
	connection, _, err := client.DialSocket()
	require.NoError(client.t, err)
	require.Equal(client.t, "awning", connection.Subprotocol())
	socket := &Socket{connection: connection, t: client.t}
	socket.Initial = socket.ReadAnnouncement()
	return socket
}

// DialSocket attempts the handshake, and returns its HTTP status if there was a response.
func (client *Client) DialSocket() (*websocket.Conn, int, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"awning", client.Token}}
	connection, response, err := dialer.Dial(strings.Replace(client.BaseURL, "http", "ws", 1)+"/sync/socket", nil)
	if response == nil {
		return nil, 0, err
	}
	if response.StatusCode == http.StatusSwitchingProtocols {
		client.t.Cleanup(func() { _ = connection.Close() })
	}
	return connection, response.StatusCode, errors.Join(err, response.Body.Close())
}

// ReadAnnouncement returns the next announcement.
func (socket *Socket) ReadAnnouncement() api.Announcement {
	socket.t.Helper()
	return socket.WaitForAnnouncement(func(api.Announcement) bool { return true })
}

// WaitForRevision reads until an announcement has at least the given revision.
func (socket *Socket) WaitForRevision(revision int64) api.Announcement {
	socket.t.Helper()
	return socket.WaitForAnnouncement(func(announcement api.Announcement) bool { return announcement.Revision >= revision })
}

// WaitForAnnouncement reads until an announcement matches.
func (socket *Socket) WaitForAnnouncement(isMatch func(api.Announcement) bool) api.Announcement {
	socket.t.Helper()
	require.NoError(socket.t, socket.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		var announcement api.Announcement
		require.NoError(socket.t, socket.connection.ReadJSON(&announcement))
		if isMatch(announcement) {
			return announcement
		}
	}
}

// WaitForClose reads until the server closes the socket, and returns the reason that it gave.
func (socket *Socket) WaitForClose() api.ErrorCode {
	socket.t.Helper()
	require.NoError(socket.t, socket.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		if _, _, err := socket.connection.NextReader(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(socket.t, err, &closeError)
			return api.ErrorCode(closeError.Text)
		}
	}
}

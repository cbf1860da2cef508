package httpapi

import (
	"io"
	"net"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"
)

const lingerTimeout = 2 * time.Second

// lingeringListener accepts connections that can delay their close. Closing a socket with unread
// input resets it, and a client that is still sending then loses the response.
type lingeringListener struct {
	net.Listener
}

func (listener lingeringListener) Accept() (net.Conn, error) {
	connection, err := listener.Listener.Accept()
	if tcpConnection, ok := connection.(*net.TCPConn); ok {
		return &lingeringConnection{TCPConn: tcpConnection}, nil
	}
	return connection, err
}

type lingeringConnection struct {
	*net.TCPConn
	hasUnreadInput atomic.Bool
}

func (connection *lingeringConnection) Close() error {
	if connection.hasUnreadInput.Swap(false) && connection.CloseWrite() == nil &&
		connection.SetReadDeadline(time.Now().Add(lingerTimeout)) == nil {
		_, _ = io.Copy(io.Discard, connection.TCPConn)
	}
	return connection.TCPConn.Close()
}

// requestLingeringClose makes the request's connection discard its input before it closes.
func requestLingeringClose(c *fiber.Ctx) {
	if connection, ok := c.Context().Conn().(*lingeringConnection); ok {
		connection.hasUnreadInput.Store(true)
	}
}

package httpapi

import (
	"context"
	"sync"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"awning/server/api"
	"awning/server/internal/announcements"
	"awning/server/internal/auth"
	"awning/server/internal/pos"
)

const (
	claimsLocalsKey   = "claims"
	identityLocalsKey = "identity"

	socketBufferBytes  = 256
	socketWriteTimeout = 10 * time.Second
	socketQueryTimeout = 5 * time.Second
)

// newSocketHandlers returns the handlers of openSocket. Sockets close when serverCtx is done.
func (h *handler) newSocketHandlers(serverCtx context.Context) []fiber.Handler {
	// Only Locals outlive the HTTP request.
	keepCaller := func(c *fiber.Ctx) error {
		c.Locals(claimsLocalsKey, getClaims(c.UserContext()))
		c.Locals(identityLocalsKey, getIdentity(c.UserContext()))
		return c.Next()
	}
	upgrade := websocket.New(func(connection *websocket.Conn) { h.serveSocket(serverCtx, connection) }, websocket.Config{
		Subprotocols:    []string{socketSubprotocol},
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		// The default handler sends the panic's value to the client.
		RecoverHandler: func(*websocket.Conn) {
			if cause := recover(); cause != nil {
				logPanic(h.Logger, cause)
			}
		},
	})
	return []fiber.Handler{keepCaller, upgrade}
}

func (h *handler) serveSocket(serverCtx context.Context, connection *websocket.Conn) {
	claims := connection.Locals(claimsLocalsKey).(*auth.Claims)
	identity := connection.Locals(identityLocalsKey).(pos.Identity)
	ctx, cancel := context.WithCancel(serverCtx)
	defer cancel()

	var reader sync.WaitGroup
	reader.Go(func() {
		discardIncomingMessages(connection)
		cancel()
	})
	// The connection is reused once this function returns, so the reader must have stopped.
	defer func() {
		_ = connection.NetConn().SetReadDeadline(time.Now())
		reader.Wait()
	}()

	subscription, err := h.Hub.Subscribe(identity.StoreID)
	if err == nil {
		defer h.Hub.Unsubscribe(subscription)
		err = h.sendAnnouncements(ctx, connection, claims, subscription)
	}
	_ = connection.WriteControl(websocket.CloseMessage, formatCloseMessage(err), time.Now().Add(time.Second))
}

// sendAnnouncements returns when ctx is done, a write fails, or the session is no longer valid.
// A heartbeat reads the database, which makes up for any event that was lost.
func (h *handler) sendAnnouncements(ctx context.Context, connection *websocket.Conn, claims *auth.Claims, subscription *announcements.Subscription) error {
	heartbeat := time.NewTicker(h.Settings.SocketHeartbeat)
	defer heartbeat.Stop()
	expiry := time.NewTimer(time.Until(claims.ExpiresAt.Time))
	defer expiry.Stop()

	var announcement api.Announcement
	event := announcements.Event{RequiresRefresh: true}
	for {
		announcement.Revision = max(announcement.Revision, event.Revision)
		if event.RequiresRefresh {
			var err error
			if announcement, err = h.loadAnnouncement(ctx, claims); err != nil {
				return err
			}
		}
		if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
			return err
		}
		if err := connection.WriteJSON(announcement); err != nil {
			return err
		}
		select {
		case event = <-subscription.Events():
		case <-heartbeat.C:
			event = announcements.Event{RequiresRefresh: true}
		case <-expiry.C:
			return pos.Errorf(api.ErrorCodeUnauthorized, "token has expired")
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (h *handler) loadAnnouncement(ctx context.Context, claims *auth.Claims) (api.Announcement, error) {
	ctx, cancel := context.WithTimeout(ctx, socketQueryTimeout)
	defer cancel()
	identity, err := h.Authenticator.Authenticate(ctx, claims, false)
	return api.Announcement{Revision: identity.StoreRevision, SyncEpoch: identity.SyncEpoch}, err
}

// discardIncomingMessages answers control frames, and returns when the connection ends.
func discardIncomingMessages(connection *websocket.Conn) {
	connection.SetReadLimit(socketBufferBytes)
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return
		}
	}
}

// formatCloseMessage gives a refusal's error code as the reason. Any other close is temporary.
func formatCloseMessage(cause error) []byte {
	if code := pos.GetErrorCode(cause); code != "" {
		return websocket.FormatCloseMessage(websocket.ClosePolicyViolation, string(code))
	}
	return websocket.FormatCloseMessage(websocket.CloseGoingAway, string(api.ErrorCodeUnavailable))
}

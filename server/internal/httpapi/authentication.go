package httpapi

import (
	"context"
	"strings"

	jwtware "github.com/gofiber/contrib/jwt"
	"github.com/gofiber/fiber/v2"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"awning/server/api"
	"awning/server/internal/auth"
	"awning/server/internal/pos"
)

const (
	tokenLocalsKey    = "token"
	socketSubprotocol = "awning"
)

// newAuthentication returns the guards that check the token and put the caller in the context.
func (h *handler) newAuthentication(policy operationPolicy) []fiber.Handler {
	checkToken := jwtware.New(jwtware.Config{
		SigningKey:     jwtware.SigningKey{JWTAlg: auth.SigningAlgorithm, Key: []byte(h.Settings.JWTSecret)},
		Claims:         &auth.Claims{},
		ContextKey:     tokenLocalsKey,
		SuccessHandler: func(c *fiber.Ctx) error { return h.checkSession(c, policy) },
		ErrorHandler: func(*fiber.Ctx, error) error {
			return pos.Errorf(api.ErrorCodeUnauthorized, "bearer token is missing or invalid")
		},
	})
	if policy.readsSubprotocolToken {
		return []fiber.Handler{copySubprotocolToken, checkToken}
	}
	return []fiber.Handler{checkToken}
}

func (h *handler) checkSession(c *fiber.Ctx, policy operationPolicy) error {
	ctx := c.UserContext()
	claims := c.Locals(tokenLocalsKey).(*jwt.Token).Claims.(*auth.Claims)
	identity, err := h.Authenticator.Authenticate(ctx, claims, policy.allowsPendingDeletion)
	if err != nil {
		return err
	}
	if identity.StoreID == uuid.Nil && !policy.allowsMissingStore {
		return pos.Errorf(api.ErrorCodeStoreRequired, "the account has no store; call POST /store first")
	}
	ctx = context.WithValue(ctx, claimsContextKey{}, claims)
	c.SetUserContext(context.WithValue(ctx, identityContextKey{}, identity))
	return c.Next()
}

// copySubprotocolToken accepts a token offered as a subprotocol. The standard WebSocket API cannot
// set a header, and a token in the URL would reach access logs.
func copySubprotocolToken(c *fiber.Ctx) error {
	for offer := range strings.SplitSeq(c.Get(fiber.HeaderSecWebSocketProtocol), ",") {
		if token := strings.TrimSpace(offer); token != "" && token != socketSubprotocol {
			c.Request().Header.Set(fiber.HeaderAuthorization, "Bearer "+token)
			break
		}
	}
	return c.Next()
}

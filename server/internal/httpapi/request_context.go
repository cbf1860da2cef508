package httpapi

import (
	"context"

	"awning/server/internal/auth"
	"awning/server/internal/pos"
)

type (
	identityContextKey  struct{}
	claimsContextKey    struct{}
	clientKeyContextKey struct{}
)

// getIdentity returns the authenticated caller. It panics in a public operation.
func getIdentity(ctx context.Context) pos.Identity {
	return ctx.Value(identityContextKey{}).(pos.Identity)
}

// getClaims returns the payload of the caller's token. It panics in a public operation.
func getClaims(ctx context.Context) *auth.Claims {
	return ctx.Value(claimsContextKey{}).(*auth.Claims)
}

// getRequestClientKey returns the subject of the request's per-client rate limits.
func getRequestClientKey(ctx context.Context) string {
	return ctx.Value(clientKeyContextKey{}).(string)
}

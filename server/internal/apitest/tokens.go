package apitest

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"awning/server/internal/auth"
)

// ParseClaims returns the payload of the client's token.
func (client *Client) ParseClaims() *auth.Claims {
	client.t.Helper()
	claims := &auth.Claims{}
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, claims)
	require.NoError(client.t, err)
	return claims
}

// WithTokenExpiry returns a copy of the client whose token, for the same session, ends at expiresAt.
func (client *Client) WithTokenExpiry(expiresAt time.Time) *Client {
	client.t.Helper()
	token, err := auth.IssueToken(JWTSecret, client.ParseClaims().GetSession(), expiresAt.Add(-auth.TokenLifetime))
	require.NoError(client.t, err)
	return client.WithToken(token)
}

// WithExpiredToken returns a copy of the client whose token expired a minute ago.
func (client *Client) WithExpiredToken() *Client {
	client.t.Helper()
	return client.WithTokenExpiry(time.Now().Add(-time.Minute))
}

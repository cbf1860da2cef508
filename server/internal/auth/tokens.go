// Package auth issues and checks tokens and mailed codes, and applies rate limits.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"awning/server/internal/pos"
)

const (
	// TokenLifetime is the time from a token's issue to its expiry.
	TokenLifetime = 30 * 24 * time.Hour
	// SigningAlgorithm is the only algorithm that a token may use.
	SigningAlgorithm = "HS256"
)

// Claims is a token's payload.
type Claims struct {
	UserID    uuid.UUID        `json:"sub"`
	DeviceID  uuid.UUID        `json:"did"`
	SessionID uuid.UUID        `json:"sid"`
	IssuedAt  *jwt.NumericDate `json:"iat,omitempty"`
	ExpiresAt *jwt.NumericDate `json:"exp,omitempty"`

	// RegisteredClaims satisfies jwt.Claims. The fields above shadow its own, so the parser checks
	// only the signature, and Authenticator checks the expiry: an expired token must still learn
	// that its account was deleted.
	jwt.RegisteredClaims
}

// GetSession returns the session that the token names.
func (claims *Claims) GetSession() pos.Session {
	return pos.Session{ID: claims.SessionID, UserID: claims.UserID, DeviceID: claims.DeviceID}
}

// IsExpired treats a token without an expiry as expired.
func (claims *Claims) IsExpired() bool {
	return claims.ExpiresAt == nil || !time.Now().Before(claims.ExpiresAt.Time)
}

// IssueToken returns a signed token for session that expires TokenLifetime after issuedAt.
func IssueToken(secret string, session pos.Session, issuedAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.GetSigningMethod(SigningAlgorithm), &Claims{
		UserID:    session.UserID,
		DeviceID:  session.DeviceID,
		SessionID: session.ID,
		IssuedAt:  jwt.NewNumericDate(issuedAt),
		ExpiresAt: jwt.NewNumericDate(issuedAt.Add(TokenLifetime)),
	}).SignedString([]byte(secret))
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

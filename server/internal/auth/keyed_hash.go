package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"strings"
)

// computeKeyedHash returns the HMAC of parts. The NUL separator cannot occur in a token's signing
// input, so a hash is never a valid token signature although both use one secret.
func computeKeyedHash(secret string, parts ...string) string {
	hash := hmac.New(sha256.New, []byte(secret))
	hash.Write([]byte(strings.Join(parts, "\x00")))
	return hex.EncodeToString(hash.Sum(nil))
}

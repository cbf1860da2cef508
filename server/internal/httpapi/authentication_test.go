package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/auth"
)

func TestOnlyHealthAndLoginArePublic(t *testing.T) {
	var actual []string
	for _, operation := range listOperations(t) {
		if operation.isPublic {
			actual = append(actual, operation.id)
		}
	}

	assert.Equal(t, []string{"checkLiveness", "checkReadiness", "login"}, actual)
}

func TestEveryAuthenticatedOperationRefusesAnInvalidToken(t *testing.T) {
	server := apitest.StartServer(t)
	valid, revoked := server.SignInWithStore(sariEmail), server.SignIn(sariEmail)
	valid.SignOut(revoked.Account.DeviceID)
	signToken := func(method jwt.SigningMethod, key any, claims *auth.Claims) *apitest.Client {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return valid.WithToken(token)
	}
	claimsWithoutExpiry := valid.ParseClaims()
	claimsWithoutExpiry.ExpiresAt = nil

	for name, client := range map[string]*apitest.Client{
		"missing":         server.NewClient(),
		"malformed":       valid.WithToken("not-a-token"),
		"expired":         valid.WithExpiredToken(),
		"revoked":         revoked,
		"without expiry":  signToken(jwt.SigningMethodHS256, []byte(apitest.JWTSecret), claimsWithoutExpiry),
		"other secret":    signToken(jwt.SigningMethodHS256, []byte(strings.Repeat("x", 32)), valid.ParseClaims()),
		"other algorithm": signToken(jwt.SigningMethodHS512, []byte(apitest.JWTSecret), valid.ParseClaims()),
		"unsigned":        signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, valid.ParseClaims()),
	} {
		for _, operation := range listAuthenticatedOperations(t) {
			response := client.Send(operation.method, operation.path, nil)

			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s with token %s", operation.id, name)
			assert.Contains(t, string(response.Body), `"code":"unauthorized"`, "%s with token %s", operation.id, name)
		}
	}
}

func TestHeadRequestNeedsAToken(t *testing.T) {
	apitest.StartServer(t).NewClient().Send(http.MethodHead, "/devices", nil).RequireStatus(http.StatusUnauthorized)
}

func TestTokenOfAnUnknownUserIsUnauthorizedAndNotDeleted(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignInWithStore(sariEmail)

	server.Exec(`DELETE FROM users`)

	client.Get("/devices").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestTokenFromAReplicaWithAFastClockIsAccepted(t *testing.T) {
	client := apitest.StartServer(t).SignIn(sariEmail)

	client.WithTokenExpiry(time.Now().Add(auth.TokenLifetime + time.Minute)).Get("/devices").RequireStatus(http.StatusOK)
}

func TestStoreOperationNeedsAStore(t *testing.T) {
	apitest.StartServer(t).SignIn(sariEmail).Get(photoPath).RequireError(http.StatusConflict, api.ErrorCodeStoreRequired)
}

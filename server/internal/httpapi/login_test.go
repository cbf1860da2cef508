package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/mail"
)

const (
	sariEmail = "sari@example.com"
	budiEmail = "budi@example.com"
	// wrongCode has seven digits, so it never matches a mailed code.
	wrongCode = "1234567"
)

func requestCode(client *apitest.Client, email string) apitest.Response {
	return client.Post("/auth/login", api.LoginRequest{Email: email})
}

func submitCode(server *apitest.Server, email, code string) apitest.Response {
	return server.NewClient().Post("/auth/login", api.LoginRequest{Email: email, Code: &code, DeviceID: new(uuid.New())})
}

func TestLoginCreatesAnAccountWithAThirtyDayToken(t *testing.T) {
	client := apitest.StartServer(t).SignIn(sariEmail)

	assert.Equal(t, sariEmail, client.Account.Email)
	assert.False(t, client.Account.HasStore)
	assert.NotEmpty(t, client.SyncEpoch)
	assert.WithinDuration(t, time.Now().Add(30*24*time.Hour), client.ParseClaims().ExpiresAt.Time, time.Minute)
}

func TestLoginIgnoresCaseAndStraySpaces(t *testing.T) {
	server := apitest.StartServer(t)
	existing := server.SignIn(sariEmail)
	code := server.RequestSignInCode(sariEmail)

	session := apitest.Decode[api.Session](submitCode(server, " Sari@Example.com ", code[:3]+" "+code[3:]+"\n"))

	assert.Equal(t, existing.Account.UserID, session.Account.UserID)
}

func TestLoginMailsTheCodeInTheRequestedLanguage(t *testing.T) {
	server := apitest.StartServer(t)

	server.NewClient().Post("/auth/login", api.LoginRequest{Email: sariEmail, Language: new(api.LanguageID)}).RequireStatus(http.StatusAccepted)

	assert.Regexp(t, `^\d{6} adalah kode masuk Awning Anda$`, server.Inbox.ListMessages(sariEmail)[0].Subject)
}

func TestLoginRefusesAnAddressWithADisplayName(t *testing.T) {
	requestCode(apitest.StartServer(t).NewClient(), "Sari <sari@example.com>").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestLoginDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignIn(sariEmail)

	for _, send := range []func(email string) apitest.Response{
		func(email string) apitest.Response { return submitCode(server, email, wrongCode) },
		func(email string) apitest.Response { return requestCode(server.NewClient(), email) },
	} {
		known, unknown := send(sariEmail), send(budiEmail)

		assert.Equal(t, known.Status, unknown.Status)
		assert.Equal(t, known.Body, unknown.Body)
	}
}

func TestLoginWithoutDeviceIDKeepsTheCode(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(sariEmail)

	server.NewClient().Post("/auth/login", api.LoginRequest{Email: sariEmail, Code: &code}).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	submitCode(server, sariEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnceUnderSimultaneousUse(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(sariEmail)

	actual := apitest.CountStatuses(5, func(int) apitest.Response { return submitCode(server, sariEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 4}, actual)
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	server := apitest.StartServer(t)

	submitCode(server, budiEmail, server.RequestSignInCode(sariEmail)).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(sariEmail)
	for range 4 {
		submitCode(server, sariEmail, wrongCode).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
	}

	submitCode(server, sariEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterFiveSimultaneousWrongAttempts(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(sariEmail)
	apitest.CountStatuses(5, func(int) apitest.Response { return submitCode(server, sariEmail, wrongCode) })

	submitCode(server, sariEmail, code).RequireError(http.StatusUnauthorized, api.ErrorCodeExpiredCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(sariEmail)
	server.Exec(`UPDATE one_time_codes SET expires_at = expires_at - interval '10 minutes'`)

	submitCode(server, sariEmail, code).RequireError(http.StatusUnauthorized, api.ErrorCodeExpiredCode)
}

func TestResendAllowsNewAttempts(t *testing.T) {
	server := apitest.StartServer(t)
	server.RequestSignInCode(sariEmail)
	apitest.CountStatuses(5, func(int) apitest.Response { return submitCode(server, sariEmail, wrongCode) })

	submitCode(server, sariEmail, server.RequestSignInCode(sariEmail)).RequireStatus(http.StatusOK)
}

func TestFailedResendKeepsTheEarlierCode(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(sariEmail)
	server.Inbox.SetSendError(errors.New("connection refused"))

	requestCode(server.NewClient(), sariEmail).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	submitCode(server, sariEmail, code).RequireStatus(http.StatusOK)
}

func TestLoginReportsAnUnknownMailboxAsInvalidEmail(t *testing.T) {
	server := apitest.StartServer(t)
	server.Inbox.SetSendError(mail.ErrRecipientRejected)

	requestCode(server.NewClient(), sariEmail).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestCodeHashDependsOnTheSecret(t *testing.T) {
	server := apitest.StartServer(t)
	otherSecretServer := apitest.StartServer(t, server.Environment, apitest.Environment{"JWT_SECRET": strings.Repeat("x", 32)})

	submitCode(otherSecretServer, sariEmail, server.RequestSignInCode(sariEmail)).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestRenewalExtendsTheToken(t *testing.T) {
	client := apitest.StartServer(t).SignIn(sariEmail).WithTokenExpiry(time.Now().Add(time.Hour))

	renewed := client.WithToken(apitest.Decode[api.Session](client.Post("/auth/renew", nil)).Token)

	assert.WithinDuration(t, time.Now().Add(30*24*time.Hour), renewed.ParseClaims().ExpiresAt.Time, time.Minute)
	assert.Equal(t, client.Account, renewed.RenewAccount())
}

func TestLogsHoldNoCodeTokenOrEmail(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn(sariEmail)
	client.Get("/devices?email=" + sariEmail).RequireStatus(http.StatusOK)

	logs := server.ReadLogs()

	assert.Contains(t, logs, "route=/devices status=200")
	for _, secret := range []string{server.ReadCode(sariEmail), client.Token, sariEmail, apitest.JWTSecret} {
		assert.NotContains(t, logs, secret)
	}
}

package httpapi_test

import (
	"net/http"
	"testing"

	"awning/server/api"
	"awning/server/internal/apitest"
)

func requestPinResetCode(server *apitest.Server, client *apitest.Client) string {
	client.Post("/auth/pin-reset", api.PinResetRequest{}).RequireStatus(http.StatusAccepted)
	return server.ReadCode(client.Account.Email)
}

func submitPinResetCode(client *apitest.Client, code string) apitest.Response {
	return client.Post("/auth/pin-reset", api.PinResetRequest{Code: &code})
}

func TestPinResetAcceptsTheMailedCodeOnce(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn(sariEmail)
	code := requestPinResetCode(server, client)

	submitPinResetCode(client, code).RequireStatus(http.StatusNoContent)
	submitPinResetCode(client, code).RequireError(http.StatusForbidden, api.ErrorCodeInvalidCode)
}

func TestPinResetRefusesAnExpiredCodeWithoutA401(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn(sariEmail)
	code := requestPinResetCode(server, client)
	server.Exec(`UPDATE one_time_codes SET expires_at = now()`)

	submitPinResetCode(client, code).RequireError(http.StatusForbidden, api.ErrorCodeExpiredCode)
}

func TestPinResetRefusesASignInCode(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn(sariEmail)

	submitPinResetCode(client, server.RequestSignInCode(sariEmail)).RequireError(http.StatusForbidden, api.ErrorCodeInvalidCode)
}

func TestPinResetCodeCannotSignIn(t *testing.T) {
	server := apitest.StartServer(t)
	code := requestPinResetCode(server, server.SignIn(sariEmail))

	submitCode(server, sariEmail, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

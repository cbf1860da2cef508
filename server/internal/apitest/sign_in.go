package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/mail/mailtest"
)

// SignIn signs a new device in to the account of email, which is created if necessary.
func (server *Server) SignIn(email string) *Client {
	server.t.Helper()
	return server.SignInDevice(email, uuid.New())
}

// SignInDevice signs a given device in.
func (server *Server) SignInDevice(email string, deviceID uuid.UUID) *Client {
	server.t.Helper()
	client := server.NewClient()
	client.Session = Decode[api.Session](client.Post("/auth/login", api.LoginRequest{
		Email:      email,
		Code:       new(server.RequestSignInCode(email)),
		DeviceID:   &deviceID,
		DeviceName: new("Test phone"),
	}))
	return client
}

// RequestSignInCode asks for a sign-in code, and returns it from the inbox.
func (server *Server) RequestSignInCode(email string) string {
	server.t.Helper()
	server.NewClient().Post("/auth/login", api.LoginRequest{Email: email}).RequireStatus(http.StatusAccepted)
	return server.ReadCode(email)
}

// ReadCode returns the code in the latest mail to email.
func (server *Server) ReadCode(email string) string {
	server.t.Helper()
	message, exists := server.Inbox.GetLatestMessage(email)
	require.True(server.t, exists, "no mail to %s", email)
	return mailtest.ExtractCode(message)
}

package apitest

import (
	"bytes"
	"image"
	"image/png"
	"net/http"

	"github.com/google/uuid"

	"awning/server/api"
	"awning/server/internal/pos/postest"
)

// NewPhoto returns a PNG photo. Photos of different widths have different bytes.
func NewPhoto(width int) api.Photo {
	var content bytes.Buffer
	if err := png.Encode(&content, image.NewGray(image.Rect(0, 0, width, 1))); err != nil {
		panic(err)
	}
	return api.Photo{ContentType: api.PhotoContentTypeImagePng, Base64: content.Bytes()}
}

// NewFeedback returns a suggestion with a new id.
func NewFeedback(message string) api.Feedback {
	return api.Feedback{ID: uuid.New(), Category: api.FeedbackCategorySuggestion, Message: message}
}

// RenewAccount renews the token, and returns the current account.
func (client *Client) RenewAccount() api.Account {
	client.t.Helper()
	return Decode[api.Session](client.Post("/auth/renew", nil)).Account
}

// ClaimReferral claims a referral code.
func (client *Client) ClaimReferral(code string) Response {
	client.t.Helper()
	return client.Post("/referrals/claim", api.ReferralClaim{Code: code})
}

// SignOut signs a device of the client's account out.
func (client *Client) SignOut(deviceID uuid.UUID) {
	client.t.Helper()
	client.Send(http.MethodDelete, "/devices/"+deviceID.String(), nil).RequireStatus(http.StatusNoContent)
}

// RequestDeletion schedules the purge of an account that SignInWithStore created.
func (client *Client) RequestDeletion() {
	client.t.Helper()
	client.Post("/account/deletion", api.AccountDeletion{StoreName: postest.NewStoreSetup().Store.Name}).RequireStatus(http.StatusNoContent)
}

// WaitForPurge advances pending deletions by seven days, and waits for the job. The server needs
// a short JOB_INTERVAL.
func (server *Server) WaitForPurge() {
	server.t.Helper()
	server.Exec(`UPDATE users SET purge_at = purge_at - interval '168 hours'`)
	WaitUntil(server.t, "the purge has run", func() bool {
		return QueryValue[int](server, `SELECT count(*) FROM users WHERE purge_at IS NOT NULL`) == 0
	})
}

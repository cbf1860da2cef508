package mail_test

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/config"
	"awning/server/internal/mail"
)

var codeMessage = mail.ComposeCodeMessage("sari@example.com", mail.PurposeSignIn, api.LanguageEn, "042917", 10*time.Minute)

func sendMessage(t *testing.T, server *smtpServer, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(server.settings, server.trustCertificate)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func parseMail(t *testing.T, received receivedMail) (netmail.Header, string) {
	t.Helper()
	parsed, err := netmail.ReadMessage(bytes.NewReader(received.content))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	return parsed.Header, strings.ReplaceAll(string(body), "\r\n", "\n")
}

func TestSendDeliversWithEachSecurityMode(t *testing.T) {
	for _, security := range []string{"starttls", "tls", "none"} {
		t.Run(security, func(t *testing.T) {
			server := startSMTPServer(t, security)

			require.NoError(t, sendMessage(t, server, codeMessage))

			received := <-server.received
			header, body := parseMail(t, received)
			assert.Equal(t, []string{"sari@example.com"}, received.recipients)
			assert.Equal(t, "042917 is your Awning sign-in code", header.Get("Subject"))
			assert.Equal(t, codeMessage.Body, body)
		})
	}
}

func TestSendAuthenticatesWithCredentials(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			server := startSMTPServer(t, security)
			server.settings.Username, server.settings.Password = smtpUsername, smtpPassword

			require.NoError(t, sendMessage(t, server, codeMessage))

			assert.Equal(t, smtpUsername, (<-server.received).username)
		})
	}
}

func TestSendRefusesAServerWithoutStartTLS(t *testing.T) {
	server := startSMTPServer(t, "none")
	server.settings.Security = "starttls"

	assert.ErrorContains(t, sendMessage(t, server, codeMessage), "STARTTLS")
	assert.Empty(t, server.received)
}

func TestSendReportsAnUnknownMailbox(t *testing.T) {
	err := sendMessage(t, startSMTPServer(t, "none"), mail.Message{To: unknownRecipient})

	assert.ErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestSendKeepsTheRecipientOutOfErrors(t *testing.T) {
	err := sendMessage(t, startSMTPServer(t, "none"), mail.Message{To: blockedRecipient})

	require.ErrorContains(t, err, "relay denied")
	assert.NotContains(t, err.Error(), blockedRecipient)
}

func TestSendTimesOutWhenTheServerIsSilent(t *testing.T) {
	t.Parallel()
	_, settings := listenForSMTP(t, "none")
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)

	assert.ErrorContains(t, sender.Send(t.Context(), codeMessage), "timeout")
}

func TestFeedbackTextStaysInTheBody(t *testing.T) {
	server := startSMTPServer(t, "none")
	text := "Enak 🍜\n.\nBcc: other@example.com\n<b>tebal</b>"
	message := mail.ComposeFeedbackMessage("developer@example.com", "sari@example.com", api.Feedback{Category: api.FeedbackCategoryBug, Message: text})

	require.NoError(t, sendMessage(t, server, message))

	received := <-server.received
	header, body := parseMail(t, received)
	assert.Equal(t, []string{"developer@example.com"}, received.recipients)
	assert.Equal(t, "<sari@example.com>", header.Get("Reply-To"))
	assert.Contains(t, body, text)
}

func TestNewSMTPSenderNamesAnInvalidSetting(t *testing.T) {
	for name, settings := range map[string]config.SMTP{
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, Security: "ssl", From: "awning@example.com"},
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 587, Security: "tls", From: "Awning"},
	} {
		_, err := mail.NewSMTPSender(settings)

		assert.ErrorContains(t, err, name)
	}
}

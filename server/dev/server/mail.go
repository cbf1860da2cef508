package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"awning/server/internal/mail"
	"awning/server/internal/mail/mailtest"
)

// consoleMailer prints each subject, which holds the code, and serves the latest mail over HTTP.
type consoleMailer struct {
	inbox  mailtest.Inbox
	output io.Writer
}

func (mailer *consoleMailer) Send(ctx context.Context, message mail.Message) error {
	_, _ = fmt.Fprintf(mailer.output, "Mail to %s: %s\n", message.To, message.Subject)
	return mailer.inbox.Send(ctx, message)
}

// ServeHTTP answers GET /dev/mail?email=ADDRESS.
func (mailer *consoleMailer) ServeHTTP(response http.ResponseWriter, request *http.Request) {
	email := strings.ToLower(strings.TrimSpace(request.URL.Query().Get("email")))
	message, exists := mailer.inbox.GetLatestMessage(email)
	if !exists {
		http.Error(response, "no mail was sent to email", http.StatusNotFound)
		return
	}
	response.Header().Set("Content-Type", "application/json")
	response.Header().Set("Cache-Control", "no-store")
	_ = json.NewEncoder(response).Encode(map[string]string{
		"code":    mailtest.ExtractCode(message),
		"subject": message.Subject,
		"body":    message.Body,
	})
}

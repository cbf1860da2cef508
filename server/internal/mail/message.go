// Package mail composes the server's messages and sends them by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"awning/server/api"
)

// ErrRecipientRejected means that the mail server knows the recipient's address to be wrong.
var ErrRecipientRejected = errors.New("mail server rejected the recipient address")

// Message is a plain-text mail.
type Message struct {
	To      string
	ReplyTo string
	Subject string
	Body    string
}

// Sender delivers a message before it returns.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// CodePurpose is what a mailed code authorizes.
type CodePurpose string

// The purposes of a code.
const (
	PurposeSignIn   CodePurpose = "sign_in"
	PurposePinReset CodePurpose = "pin_reset"
)

// codeTemplate holds format strings. The subject takes the code; the body also takes the minutes.
type codeTemplate struct {
	subject string
	body    string
}

var englishTemplates = map[CodePurpose]codeTemplate{
	PurposeSignIn: {
		subject: "%s is your Awning sign-in code",
		body: "Enter this code in Awning to sign in:\n\n%s\n\nIt works once, for %d minutes. Don't share it with anyone.\n\n" +
			"If you didn't ask for it, you can ignore this email.\n",
	},
	PurposePinReset: {
		subject: "%s is your Awning PIN reset code",
		body: "Enter this code in Awning to set a new owner PIN:\n\n%s\n\nIt works once, for %d minutes. Don't share it, even with your staff.\n\n" +
			"If you didn't ask for it, someone tried on one of your store's phones. Your PIN has not changed.\n",
	},
}

var indonesianTemplates = map[CodePurpose]codeTemplate{
	PurposeSignIn: {
		subject: "%s adalah kode masuk Awning Anda",
		body: "Masukkan kode ini di Awning untuk masuk:\n\n%s\n\nKode berlaku satu kali selama %d menit. Jangan berikan kepada siapa pun.\n\n" +
			"Jika Anda tidak memintanya, abaikan email ini.\n",
	},
	PurposePinReset: {
		subject: "%s adalah kode atur ulang PIN Awning Anda",
		body: "Masukkan kode ini di Awning untuk membuat PIN pemilik yang baru:\n\n%s\n\nKode berlaku satu kali selama %d menit. Jangan berikan kepada siapa pun, termasuk karyawan.\n\n" +
			"Jika Anda tidak memintanya, seseorang mencobanya di salah satu HP warung Anda. PIN Anda tidak berubah.\n",
	},
}

// ComposeCodeMessage returns the mail for a code, in English unless language is Indonesian.
func ComposeCodeMessage(to string, purpose CodePurpose, language api.Language, code string, lifetime time.Duration) Message {
	template := englishTemplates[purpose]
	if language == api.LanguageID {
		template = indonesianTemplates[purpose]
	}
	return Message{
		To:      to,
		Subject: fmt.Sprintf(template.subject, code),
		Body:    fmt.Sprintf(template.body, code, int(lifetime.Minutes())),
	}
}

// ComposeFeedbackMessage returns the mail that forwards feedback. A reply goes to its author.
func ComposeFeedbackMessage(to, authorEmail string, feedback api.Feedback) Message {
	return Message{
		To:      to,
		ReplyTo: authorEmail,
		Subject: fmt.Sprintf("Awning feedback: %s", feedback.Category),
		Body:    fmt.Sprintf("%s\n\n-- \nFrom: %s\nFeedback id: %s\n", feedback.Message, authorEmail, feedback.ID),
	}
}

// Package mailtest holds the mail stand-in of the tests and the development server.
package mailtest

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"awning/server/internal/mail"
)

// maxMessageCount bounds the messages kept for one recipient.
const maxMessageCount = 100

var codePattern = regexp.MustCompile(`^\d{6}\b`)

// Inbox is a mail.Sender that keeps messages in memory. Its zero value is ready to use.
type Inbox struct {
	mutex               sync.Mutex
	messagesByRecipient map[string][]mail.Message
	sendError           error
}

// Send stores message, or returns the error set by SetSendError.
func (inbox *Inbox) Send(_ context.Context, message mail.Message) error {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	if inbox.sendError != nil {
		return inbox.sendError
	}
	if inbox.messagesByRecipient == nil {
		inbox.messagesByRecipient = map[string][]mail.Message{}
	}
	messages := append(inbox.messagesByRecipient[message.To], message)
	inbox.messagesByRecipient[message.To] = messages[max(0, len(messages)-maxMessageCount):]
	return nil
}

// SetSendError makes Send fail with err, or succeed again when err is nil.
func (inbox *Inbox) SetSendError(err error) {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	inbox.sendError = err
}

// ListMessages returns the recipient's messages, oldest first.
func (inbox *Inbox) ListMessages(recipient string) []mail.Message {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	return slices.Clone(inbox.messagesByRecipient[recipient])
}

// GetLatestMessage returns the recipient's newest message, and whether there is one.
func (inbox *Inbox) GetLatestMessage(recipient string) (mail.Message, bool) {
	messages := inbox.ListMessages(recipient)
	if len(messages) == 0 {
		return mail.Message{}, false
	}
	return messages[len(messages)-1], true
}

// ExtractCode returns the code that starts the message's subject, or "" if there is none.
func ExtractCode(message mail.Message) string {
	return codePattern.FindString(message.Subject)
}

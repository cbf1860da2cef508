package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"slices"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"awning/server/internal/config"
)

// smtpTimeout bounds each stage of the exchange; go-mail's context bounds only the dial. It is
// well under the app's timeout of 10 s.
const smtpTimeout = 4 * time.Second

// badMailboxStatusCodes are the RFC 3463 codes for an unknown mailbox, domain or syntax.
var badMailboxStatusCodes = []string{"5.1.1", "5.1.2", "5.1.3"}

// SMTPSender sends each message on a connection of its own.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender checks settings without connecting. Options override the derived ones.
func NewSMTPSender(settings config.SMTP, overrides ...gomail.Option) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be a mail address, got %q", settings.From)
	}
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout), gomail.WithPort(settings.Port)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", settings.Security)
	}
	if settings.Username != "" {
		// go-mail ignores credentials unless an authentication type is set.
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, append(options, overrides...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send returns once the mail server has accepted message. Its errors omit the recipient's address.
func (sender *SMTPSender) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	err := errors.Join(envelope.From(sender.from), envelope.To(message.To))
	if message.ReplyTo != "" {
		err = errors.Join(err, envelope.ReplyTo(message.ReplyTo))
	}
	if err == nil {
		envelope.Subject(message.Subject)
		envelope.SetBodyString(gomail.TypeTextPlain, message.Body)
		err = sender.client.DialAndSendWithContext(ctx, envelope)
	}
	// A failure after acceptance, such as a dropped QUIT, must not cause a second mail.
	if err == nil || envelope.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok &&
		sendError.Reason == gomail.ErrSMTPRcptTo && slices.Contains(badMailboxStatusCodes, sendError.EnhancedStatusCode()) {
		return ErrRecipientRejected
	}
	return fmt.Errorf("send mail: %s", strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
}

package mail_test

import (
	"crypto/tls"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"awning/server/internal/config"
)

const (
	smtpUsername     = "awning"
	smtpPassword     = "smtp-password"
	unknownRecipient = "unknown@example.com"
	blockedRecipient = "blocked@example.com"
)

// receivedMail is one accepted message.
type receivedMail struct {
	username   string
	recipients []string
	content    []byte
}

// smtpServer is a go-smtp server on loopback.
type smtpServer struct {
	settings config.SMTP
	// trustCertificate makes a sender accept the server's self-signed certificate.
	trustCertificate gomail.Option
	received         chan receivedMail
}

func startSMTPServer(t *testing.T, security string) *smtpServer {
	t.Helper()
	certificateSource := httptest.NewTLSServer(http.NotFoundHandler())
	certificateSource.Close()
	clientTLS := certificateSource.Client().Transport.(*http.Transport).TLSClientConfig
	clientTLS.ServerName = "127.0.0.1"
	serverTLS := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	received := make(chan receivedMail, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{received: received}, nil
	}))
	listener, settings := listenForSMTP(t, security)
	switch security {
	case "starttls":
		server.TLSConfig = serverTLS
	case "tls":
		listener = tls.NewListener(listener, serverTLS)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return &smtpServer{settings: settings, trustCertificate: gomail.WithTLSConfig(clientTLS), received: received}
}

func listenForSMTP(t *testing.T, security string) (net.Listener, config.SMTP) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	return listener, config.SMTP{Host: "127.0.0.1", Port: port, Security: security, From: "Awning <awning@example.com>"}
}

type smtpSession struct {
	mail     receivedMail
	received chan<- receivedMail
}

func (session *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (session *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		session.mail.username = username
		return nil
	}), nil
}

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch recipient {
	case unknownRecipient:
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such mailbox"}
	case blockedRecipient:
		return &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay denied for " + recipient}
	}
	session.mail.recipients = append(session.mail.recipients, recipient)
	return nil
}

func (session *smtpSession) Data(reader io.Reader) (err error) {
	session.mail.content, err = io.ReadAll(reader)
	session.received <- session.mail
	return err
}

func (session *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (session *smtpSession) Reset()                               {}
func (session *smtpSession) Logout() error                        { return nil }

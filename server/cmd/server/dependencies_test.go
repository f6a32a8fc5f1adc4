package main

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/http"
	netmail "net/mail"
	"regexp"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
	"understudy/server/internal/mail"
)

const refusedRecipient = "447400999999@sms.example.com"

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// smtpSession sends each message that a real SMTP server receives to inbox.
type smtpSession struct {
	recipient string
	inbox     chan<- mail.Message
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.inbox <- mail.Message{To: s.recipient, Subject: message.Header.Get("Subject"), Body: string(body)}
	return err
}

// startInstanceWithSMTP connects an instance to a loopback SMTP server that does not offer TLS.
func startInstanceWithSMTP(t *testing.T, tlsMode string) (instance, <-chan mail.Message) {
	t.Helper()
	inbox := make(chan mail.Message, 1)
	smtpServer := smtp.NewServer(
		smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }),
	)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })

	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	return startInstance(t, map[string]string{
		"SMTP_HOST":          host,
		"SMTP_PORT":          port,
		"SMTP_TLS_MODE":      tlsMode,
		"SMTP_FROM":          "no-reply@example.com",
		"OPERATOR_EMAIL":     "operator@example.com",
		"SMS_GATEWAY_DOMAIN": "sms.example.com",
	}), inbox
}

func receiveMessage(t *testing.T, inbox <-chan mail.Message) mail.Message {
	t.Helper()
	select {
	case message := <-inbox:
		return message
	case <-time.After(30 * time.Second):
		t.Fatal("no mail arrived within 30 s")
		return mail.Message{}
	}
}

func TestPasswordResetCodeArrivesOverSMTP(t *testing.T) {
	server, inbox := startInstanceWithSMTP(t, "none")
	user := server.signUp()

	user.Request(http.MethodPost, "/auth/password-reset/request", api.PasswordResetCodeRequest{Email: user.Email}).
		RequireSuccess()
	message := receiveMessage(t, inbox)

	require.Equal(t, user.Email, message.To)
	request := api.ResetPasswordRequest{
		Email:    user.Email,
		Code:     codePattern.FindString(message.Body),
		Password: "a different password",
	}
	user.Request(http.MethodPost, "/auth/password-reset/confirm", request).RequireSuccess()
}

func TestPhoneCodeArrivesAtSMSGateway(t *testing.T) {
	server, inbox := startInstanceWithSMTP(t, "none")

	server.client.TryRequestPhoneCode("+447400123456").RequireSuccess()
	message := receiveMessage(t, inbox)

	require.Equal(t, "447400123456@sms.example.com", message.To)
	server.client.TryVerifyPhoneCode("+447400123456", codePattern.FindString(message.Body)).RequireSuccess()
}

func TestDefaultTLSModeSendsNothingInPlainText(t *testing.T) {
	server, inbox := startInstanceWithSMTP(t, "")

	response := server.client.TryRequestPhoneCode("+447400123456")
	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)

	require.Empty(t, inbox)
}

func TestRefusedRecipientIsNotLogged(t *testing.T) {
	server, _ := startInstanceWithSMTP(t, "none")

	response := server.client.TryRequestPhoneCode("+447400999999")
	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)

	require.Contains(t, server.log.String(), "no mailbox [recipient]")
	require.NotContains(t, server.log.String(), "447400999999")
}

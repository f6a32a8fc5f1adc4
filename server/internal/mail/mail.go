// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"fmt"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"understudy/server/internal/config"
)

// Message is one plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers mail.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers each message over its own connection to the configured relay.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender returns a sender for the relay in cfg without connecting to it.
func NewSMTPSender(cfg config.SMTP) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(cfg.Port)}
	switch cfg.TLSMode {
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password),
		)
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for %s: %w", cfg.Host, err)
	}
	return &SMTPSender{client: client, from: cfg.From}, nil
}

// Send returns once the relay has accepted message.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	msg := gomail.NewMsg()
	if err := msg.FromFormat("Understudy", s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := msg.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	msg.Subject(message.Subject)
	msg.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, msg); err != nil {
		// The error is logged and stored with a failed task, and a relay's refusal quotes the address.
		return fmt.Errorf("send mail: %s", strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

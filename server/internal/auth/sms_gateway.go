package auth

import (
	"context"
	"fmt"
	"strings"

	"understudy/server/internal/mail"
)

// SMSGateway is a CodeSender for an email-to-SMS gateway, which turns mail addressed to
// <number in E.164 format without the plus sign>@<Domain> into a text message.
type SMSGateway struct {
	MailSender mail.Sender
	Domain     string
}

// SendCode implements CodeSender.
func (g SMSGateway) SendCode(ctx context.Context, phone, code string) error {
	return g.MailSender.Send(ctx, mail.Message{
		To:      strings.TrimPrefix(phone, "+") + "@" + g.Domain,
		Subject: "Understudy",
		Body:    fmt.Sprintf("%s is your Understudy code. It expires in %.0f minutes.", code, codeLifetime.Minutes()),
	})
}

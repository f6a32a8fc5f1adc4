package main

import (
	"log/slog"
	"time"

	"understudy/server/internal/auth"
	"understudy/server/internal/config"
	"understudy/server/internal/mail"
	"understudy/server/internal/server"
)

// newDependencies returns the production providers. A deployment sets PaymentsService, PushSender
// and ReceiptVerifier here to the adapters of its vendors, as docs/deployment.md describes.
func newDependencies(cfg config.Config, logger *slog.Logger) (server.Dependencies, error) {
	deps := server.Dependencies{Now: time.Now, Logger: logger}
	if cfg.SMTP.Host != "" {
		mailSender, err := mail.NewSMTPSender(cfg.SMTP)
		if err != nil {
			return server.Dependencies{}, err
		}
		deps.MailSender = mailSender
	}
	if cfg.SMSGatewayDomain != "" {
		deps.CodeSender = auth.SMSGateway{MailSender: deps.MailSender, Domain: cfg.SMSGatewayDomain}
	}
	return deps, nil
}

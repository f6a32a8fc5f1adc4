// Package fakes replaces the external systems in the dev server and in tests.
package fakes

import (
	"context"
	"fmt"
	"log/slog"

	"understudy/server/internal/server"
)

// Providers holds a fake for each external system.
type Providers struct {
	Clock    *Clock
	Codes    *CodeSender
	Mail     *MailSender
	Push     *Push
	Payments *PaymentsService
	Receipts *ReceiptVerifier

	logger *slog.Logger
}

// NewProviders returns the fakes for the server at databaseURL. The caller must call Close.
func NewProviders(ctx context.Context, databaseURL string, clock *Clock, logger *slog.Logger) (*Providers, error) {
	paymentsService, err := NewPaymentsService(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("create fake payment provider: %w", err)
	}
	return &Providers{
		Clock:    clock,
		Codes:    &CodeSender{logger: logger},
		Mail:     &MailSender{logger: logger},
		Push:     NewPush(),
		Payments: paymentsService,
		Receipts: &ReceiptVerifier{clock: clock},
		logger:   logger,
	}, nil
}

// ToDependencies returns the argument for server.New.
func (p *Providers) ToDependencies() server.Dependencies {
	return server.Dependencies{
		Now:             p.Clock.Now,
		Logger:          p.logger,
		CodeSender:      p.Codes,
		MailSender:      p.Mail,
		PushSender:      p.Push,
		PaymentsService: p.Payments,
		ReceiptVerifier: p.Receipts,
	}
}

// Close releases the fakes' database connections.
func (p *Providers) Close() {
	p.Payments.Close()
}

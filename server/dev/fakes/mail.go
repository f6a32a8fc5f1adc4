package fakes

import (
	"context"
	"log/slog"
	"regexp"
	"slices"
	"sync"

	"understudy/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// MailSender is a mail.Sender that logs and records each message instead of sending it.
type MailSender struct {
	logger   *slog.Logger
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *MailSender) Send(ctx context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	m.logger.InfoContext(ctx, "fake mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}

// ListMessages returns the messages sent to recipient, oldest first.
func (m *MailSender) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool {
		return message.To != recipient
	})
}

// GetLatestCode returns the six-digit code in the last message to recipient, or "" if there is none.
func (m *MailSender) GetLatestCode(recipient string) string {
	messages := m.ListMessages(recipient)
	if len(messages) == 0 {
		return ""
	}
	return codePattern.FindString(messages[len(messages)-1].Body)
}

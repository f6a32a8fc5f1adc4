package fakes

import (
	"context"
	"log/slog"
	"sync"
)

// CodeSender is an auth.CodeSender that logs each code instead of sending it.
type CodeSender struct {
	logger      *slog.Logger
	codeByPhone sync.Map
}

// SendCode implements auth.CodeSender.
func (c *CodeSender) SendCode(ctx context.Context, phone, code string) error {
	c.codeByPhone.Store(phone, code)
	c.logger.InfoContext(ctx, "fake SMS", "phone", phone, "code", code)
	return nil
}

// GetLatestCode returns the last code sent to phone, in E.164 format, or "" if there is none.
func (c *CodeSender) GetLatestCode(phone string) string {
	value, _ := c.codeByPhone.Load(phone)
	code, _ := value.(string)
	return code
}

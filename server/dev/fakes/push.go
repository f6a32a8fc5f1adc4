package fakes

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"understudy/server/internal/notifications"
)

// Push is a notifications.PushSender that records pushes and contacts no device.
type Push struct {
	mutex          sync.Mutex
	pushesByUserID map[uuid.UUID][]notifications.Push
	failingUserIDs map[uuid.UUID]bool
}

// NewPush returns a Push with no recorded pushes.
func NewPush() *Push {
	return &Push{pushesByUserID: map[uuid.UUID][]notifications.Push{}, failingUserIDs: map[uuid.UUID]bool{}}
}

// Send records push, or fails once after FailNextSend.
func (p *Push) Send(_ context.Context, push notifications.Push) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.failingUserIDs[push.UserID] {
		delete(p.failingUserIDs, push.UserID)
		return errors.New("simulated push provider failure")
	}
	p.pushesByUserID[push.UserID] = append(p.pushesByUserID[push.UserID], push)
	return nil
}

// FailNextSend makes the next push to userID fail.
func (p *Push) FailNextSend(userID uuid.UUID) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.failingUserIDs[userID] = true
}

// ListPushes returns the pushes delivered to userID, oldest first.
func (p *Push) ListPushes(userID uuid.UUID) []notifications.Push {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.pushesByUserID[userID])
}

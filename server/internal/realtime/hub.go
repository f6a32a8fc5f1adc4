package realtime

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"understudy/server/internal/postgres"
)

const (
	eventBufferSize         = 256
	maxSubscriptionsPerUser = 20
)

// Reasons for which the hub ends a subscription.
var (
	ErrNotListening = errors.New("instance is not listening for events")
	ErrSessionEnded = errors.New("session ended")
	ErrBufferFull   = errors.New("event buffer is full")
	ErrEvicted      = errors.New("user has too many sockets")
)

// Subscription receives every event of one user until it ends. It never skips an event, so a
// client needs to refetch only after reconnecting.
type Subscription struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	events    chan *Event
	err       error
}

// Events returns the channel of events, which is closed when the subscription ends.
func (s *Subscription) Events() <-chan *Event {
	return s.events
}

// Err returns why the subscription ended, or nil after Unsubscribe. It is valid only once the
// Events channel is closed.
func (s *Subscription) Err() error {
	return s.err
}

// Hub forwards published events to the subscriptions of one instance.
type Hub struct {
	database *postgres.Database
	logger   *slog.Logger

	cancelListener context.CancelFunc
	listenerGroup  sync.WaitGroup

	mutex         sync.Mutex
	isListening   bool
	subscriptions map[uuid.UUID][]*Subscription
}

// NewHub returns a hub that refuses subscriptions until Start succeeds.
func NewHub(database *postgres.Database, logger *slog.Logger) *Hub {
	return &Hub{
		database:       database,
		logger:         logger,
		cancelListener: func() {},
		subscriptions:  map[uuid.UUID][]*Subscription{},
	}
}

// Subscribe starts a subscription to the events of userID that ends with sessionID. Beyond
// maxSubscriptionsPerUser it evicts the user's oldest subscription.
func (h *Hub) Subscribe(userID, sessionID uuid.UUID) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, ErrNotListening
	}
	if existing := h.subscriptions[userID]; len(existing) >= maxSubscriptionsPerUser {
		h.endSubscription(existing[0], ErrEvicted)
	}
	subscription := &Subscription{userID: userID, sessionID: sessionID, events: make(chan *Event, eventBufferSize)}
	h.subscriptions[userID] = append(h.subscriptions[userID], subscription)
	return subscription, nil
}

// Unsubscribe ends subscription, unless it has already ended.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.endSubscription(subscription, nil)
}

// dispatchEvent never blocks, so a slow reader cannot delay any other subscription.
func (h *Hub) dispatchEvent(event *Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range slices.Clone(h.subscriptions[event.UserID]) {
		if event.Type == eventSessionEnded {
			if subscription.sessionID == event.RefID {
				h.endSubscription(subscription, ErrSessionEnded)
			}
			continue
		}
		select {
		case subscription.events <- event:
		default:
			h.endSubscription(subscription, ErrBufferFull)
		}
	}
}

func (h *Hub) acceptSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
}

func (h *Hub) endAllSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range slices.Clone(subscriptions) {
			h.endSubscription(subscription, ErrNotListening)
		}
	}
}

// endSubscription requires h.mutex.
func (h *Hub) endSubscription(subscription *Subscription, reason error) {
	subscriptions := h.subscriptions[subscription.userID]
	index := slices.Index(subscriptions, subscription)
	if index < 0 {
		return
	}
	if len(subscriptions) == 1 {
		delete(h.subscriptions, subscription.userID)
	} else {
		h.subscriptions[subscription.userID] = slices.Delete(subscriptions, index, index+1)
	}
	subscription.err = reason
	close(subscription.events)
}

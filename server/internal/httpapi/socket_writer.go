package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/coder/websocket/wsjson"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/realtime"
)

const (
	socketWriteTimeout = 10 * time.Second
	socketPingInterval = 30 * time.Second
)

// forwardEvents writes the subscription's events in order, and pings to detect a dead peer.
func (s *socket) forwardEvents(ctx context.Context) {
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-pingTicker.C:
			s.runWrite(ctx, s.conn.Ping)
		case event, isOpen := <-s.subscription.Events():
			if !isOpen {
				s.closeWithError(ctx, s.subscription.Err())
				return
			}
			if err := s.writeEvent(ctx, event); err != nil {
				s.closeWithError(ctx, err)
				return
			}
		}
	}
}

func (s *socket) writeEvent(ctx context.Context, event *realtime.Event) error {
	switch event.Type {
	case realtime.EventJobUpdated:
		s.writeFrame(ctx, api.JobUpdatedFrame{Type: api.JobUpdatedFrameTypeJobUpdated, JobID: event.RefID})
	case realtime.EventNotificationNew:
		s.writeFrame(ctx, api.NotificationNewFrame{
			Type:           api.NotificationNewFrameTypeNotificationNew,
			NotificationID: event.RefID,
		})
	case realtime.EventMessageNew:
		message, err := s.Chat.LoadMessage(ctx, event.RefID)
		if errors.Is(err, apperror.ErrNotFound) {
			return nil // The sender's account was deleted after the event.
		}
		if err != nil {
			return err
		}
		s.writeFrame(ctx, api.MessageNewFrame{Type: api.MessageNewFrameTypeMessageNew, Message: message})
	}
	return nil
}

// writeFrame is safe for concurrent use.
func (s *socket) writeFrame(ctx context.Context, frame any) {
	s.runWrite(ctx, func(ctx context.Context) error { return wsjson.Write(ctx, s.conn, frame) })
}

// runWrite closes the connection if write fails or times out, which ends both goroutines.
func (s *socket) runWrite(ctx context.Context, write func(context.Context) error) {
	ctx, cancel := context.WithTimeout(ctx, socketWriteTimeout)
	defer cancel()
	if err := write(ctx); err != nil {
		_ = s.conn.CloseNow()
	}
}

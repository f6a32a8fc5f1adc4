package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	listenerApplicationName = "understudy-realtime"
	listenerIdleTimeout     = 15 * time.Second
	listenerQueryTimeout    = 10 * time.Second
	listenerRetryInterval   = time.Second
)

// Start returns once the hub is listening. The listener then runs, and reconnects, until Stop.
func (h *Hub) Start(ctx context.Context) error {
	conn, err := h.connectListener(ctx)
	if err != nil {
		return err
	}
	listenerCtx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	h.cancelListener = cancel
	h.listenerGroup.Go(func() { h.runListener(listenerCtx, conn) })
	return nil
}

// Stop closes the listener and ends every subscription.
func (h *Hub) Stop() {
	h.cancelListener()
	h.listenerGroup.Wait()
}

// runListener ends every subscription when it loses conn, because PostgreSQL does not replay the
// events that a disconnected listener missed.
func (h *Hub) runListener(ctx context.Context, conn *pgx.Conn) {
	for conn != nil {
		err := h.forwardEvents(ctx, conn)
		h.endAllSubscriptions()
		_ = conn.Close(ctx)
		conn = h.reconnectListener(ctx, err)
	}
}

// reconnectListener retries until it has a connection. It returns nil once ctx is done.
func (h *Hub) reconnectListener(ctx context.Context, cause error) *pgx.Conn {
	for ctx.Err() == nil {
		h.logger.WarnContext(ctx, "event listener is disconnected", "error", cause)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(listenerRetryInterval):
		}
		var conn *pgx.Conn
		if conn, cause = h.connectListener(ctx); cause == nil {
			return conn
		}
	}
	return nil
}

// connectListener opens a connection outside the pool, since LISTEN occupies it permanently.
func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, listenerQueryTimeout)
	defer cancel()
	connConfig := h.database.Pool.Config().ConnConfig
	connConfig.RuntimeParams["application_name"] = listenerApplicationName
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return nil, fmt.Errorf("connect event listener: %w", err)
	}
	if _, err := conn.Exec(ctx, "LISTEN "+channelName); err != nil {
		_ = conn.Close(ctx)
		return nil, fmt.Errorf("listen on channel %s: %w", channelName, err)
	}
	h.acceptSubscriptions()
	return conn, nil
}

// forwardEvents runs until conn fails. It pings an idle conn, which detects a half-open connection.
func (h *Hub) forwardEvents(ctx context.Context, conn *pgx.Conn) error {
	for {
		err := h.forwardEvent(ctx, conn)
		if errors.Is(err, context.DeadlineExceeded) {
			pingCtx, cancel := context.WithTimeout(ctx, listenerQueryTimeout)
			err = conn.Ping(pingCtx)
			cancel()
		}
		if err != nil {
			return err
		}
	}
}

func (h *Hub) forwardEvent(ctx context.Context, conn *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancel()
	notification, err := conn.WaitForNotification(ctx)
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}
	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode event %q: %w", notification.Payload, err)
	}
	h.dispatchEvent(&event)
	return nil
}

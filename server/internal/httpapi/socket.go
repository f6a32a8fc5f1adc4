package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/realtime"
)

const socketAuthTimeout = 10 * time.Second

// socket is an authenticated connection. One goroutine reads its frames and one forwards its events.
type socket struct {
	*handler

	conn         *websocket.Conn
	userID       uuid.UUID
	subscription *realtime.Subscription
}

func (h *handler) serveSocket(w http.ResponseWriter, r *http.Request) {
	// Any origin may connect: the credential is a frame, which a browser never adds by itself.
	conn, err := websocket.Accept(w, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return // Accept has written the error response.
	}
	defer func() { _ = conn.CloseNow() }()

	s := &socket{handler: h, conn: conn}
	if err := s.authenticate(r.Context()); err != nil {
		s.closeWithError(r.Context(), err)
		return
	}
	defer h.Hub.Unsubscribe(s.subscription)
	s.writeFrame(r.Context(), api.AuthAcceptedFrame{Type: api.AuthAcceptedFrameTypeAuthAccepted})

	ctx, cancel := context.WithCancel(r.Context())
	var forwarder sync.WaitGroup
	defer forwarder.Wait()
	defer cancel()
	forwarder.Go(func() { s.forwardEvents(ctx) })
	s.readFrames(ctx)
}

// authenticate reads the auth frame and subscribes to its user's events.
func (s *socket) authenticate(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, socketAuthTimeout)
	defer cancel()
	var frame api.AuthFrame
	_, payload, err := s.conn.Read(ctx)
	if err != nil || json.Unmarshal(payload, &frame) != nil || frame.Type != api.AuthFrameTypeAuth {
		return apperror.ErrUnauthenticated
	}
	session, err := s.Auth.Authenticate(ctx, frame.Token)
	if err != nil {
		return err
	}
	subscription, err := s.Hub.Subscribe(session.UserID, session.ID)
	if err != nil {
		return err
	}
	// A session that ended between the first check and Subscribe would never close this socket.
	if _, err := s.Auth.Authenticate(ctx, frame.Token); err != nil {
		s.Hub.Unsubscribe(subscription)
		return err
	}
	s.userID, s.subscription = session.UserID, subscription
	return nil
}

// closeWithError closes with status 1008 for an invalid session, 1013 when the client should
// reconnect and refetch, and 1011 for any other cause.
func (s *socket) closeWithError(ctx context.Context, cause error) {
	var status websocket.StatusCode
	switch {
	case errors.Is(cause, apperror.ErrUnauthenticated), errors.Is(cause, realtime.ErrSessionEnded):
		status = websocket.StatusPolicyViolation
	case errors.Is(cause, realtime.ErrNotListening),
		errors.Is(cause, realtime.ErrBufferFull),
		errors.Is(cause, realtime.ErrEvicted):
		status = websocket.StatusTryAgainLater
	default:
		s.logError(ctx, cause)
		status, cause = websocket.StatusInternalError, apperror.ErrInternal
	}
	_ = s.conn.Close(status, cause.Error()) // The connection is closed even if the handshake fails.
}

// logError skips an err that only reflects the client's disconnection.
func (s *socket) logError(ctx context.Context, err error) {
	if ctx.Err() == nil {
		s.logger.ErrorContext(ctx, "socket operation failed", "error", err)
	}
}

package servertest

import (
	"context"
	"encoding/json"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
)

const frameTimeout = 20 * time.Second

// Socket is a client connection to /ws.
type Socket struct {
	conn *websocket.Conn
	t    TB
}

// Frame holds the fields of every type of server frame.
type Frame struct {
	Type           string      `json:"type"`
	Message        api.Message `json:"message"`
	ID             *uuid.UUID  `json:"id"`
	Error          api.Error   `json:"error"`
	NotificationID uuid.UUID   `json:"notificationId"`
	JobID          uuid.UUID   `json:"jobId"`
}

// DialSocket opens a socket without authenticating it.
func (s *Server) DialSocket() *Socket {
	s.T.Helper()
	conn, _, err := websocket.Dial(s.T.Context(), s.URL+"/ws", nil)
	require.NoError(s.T, err)
	s.T.Cleanup(func() { _ = conn.CloseNow() })
	return &Socket{conn: conn, t: s.T}
}

// ConnectSocket returns an authenticated socket.
func (u *User) ConnectSocket() *Socket {
	u.T.Helper()
	socket := u.Server.DialSocket()
	socket.WriteFrame(api.AuthFrame{Type: api.AuthFrameTypeAuth, Token: u.Token})
	socket.WaitForFrame("auth.accepted")
	return socket
}

// WriteFrame sends a string as it is and encodes any other frame as JSON.
func (s *Socket) WriteFrame(frame any) {
	s.t.Helper()
	payload, err := json.Marshal(frame)
	require.NoError(s.t, err)
	if text, ok := frame.(string); ok {
		payload = []byte(text)
	}
	require.NoError(s.t, s.conn.Write(s.t.Context(), websocket.MessageText, payload))
}

// ReadFramesUntil returns the frames up to and including the first that satisfies isLast.
func (s *Socket) ReadFramesUntil(isLast func(Frame) bool) []Frame {
	s.t.Helper()
	var frames []Frame
	for {
		frame, err := s.readFrame()
		require.NoError(s.t, err, "frames read: %+v", frames)
		frames = append(frames, frame)
		if isLast(frame) {
			return frames
		}
	}
}

// WaitForFrame skips frames until one of frameType arrives.
func (s *Socket) WaitForFrame(frameType string) Frame {
	s.t.Helper()
	frames := s.ReadFramesUntil(func(frame Frame) bool { return frame.Type == frameType })
	return frames[len(frames)-1]
}

// WaitForMessage skips frames until messageID arrives. A rejection fails the test.
func (s *Socket) WaitForMessage(messageID uuid.UUID) api.Message {
	s.t.Helper()
	frames := s.ReadFramesUntil(func(frame Frame) bool {
		require.Zero(s.t, frame.Error)
		return frame.Message.ID == messageID
	})
	return frames[len(frames)-1].Message
}

// SendMessage writes frame and returns its acknowledgement.
func (s *Socket) SendMessage(frame api.MessageSendFrame) api.Message {
	s.t.Helper()
	s.WriteFrame(frame)
	return s.WaitForMessage(frame.ID)
}

// RequireRejection writes frame, requires its rejection with code, and returns the rejection.
func (s *Socket) RequireRejection(frame any, code api.ErrorCode) Frame {
	s.t.Helper()
	s.WriteFrame(frame)
	rejection := s.WaitForFrame("message.rejected")
	require.Equal(s.t, code, rejection.Error.Code, rejection.Error.Message)
	return rejection
}

// WaitForClose skips frames until the socket closes, and returns the close status.
func (s *Socket) WaitForClose() websocket.StatusCode {
	for {
		if _, err := s.readFrame(); err != nil {
			return websocket.CloseStatus(err)
		}
	}
}

func (s *Socket) readFrame() (Frame, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), frameTimeout)
	defer cancel()
	var frame Frame
	err := wsjson.Read(ctx, s.conn, &frame)
	return frame, err
}

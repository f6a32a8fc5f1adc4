package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
)

const (
	maxFrameBytes = 32 << 10
	// A frame up to this size is rejected and skipped. A larger one closes the socket.
	maxSkippedFrameBytes = 1 << 20
)

var errFrameTooLarge = apperror.New(api.ErrorCodePayloadTooLarge, "frame exceeds 32 KiB")

// readFrames handles one frame at a time, so messages are stored in the order in which they were
// sent. It returns when the connection closes.
func (s *socket) readFrames(ctx context.Context) {
	s.conn.SetReadLimit(maxSkippedFrameBytes)
	for {
		payload, err := s.readPayload(ctx)
		if err != nil {
			return
		}
		if err := s.handleFrame(ctx, payload); err != nil {
			s.rejectFrame(ctx, payload, err)
		}
	}
}

// readPayload truncates the next frame to one byte more than maxFrameBytes.
func (s *socket) readPayload(ctx context.Context) ([]byte, error) {
	_, reader, err := s.conn.Reader(ctx)
	if err != nil {
		return nil, err
	}
	payload, err := io.ReadAll(io.LimitReader(reader, maxFrameBytes+1))
	if len(payload) > maxFrameBytes {
		_, err = io.Copy(io.Discard, reader)
	}
	return payload, err
}

func (s *socket) handleFrame(ctx context.Context, payload []byte) error {
	frame, err := decodeFrame(payload, s.validator)
	if err != nil {
		return err
	}
	if message, ok := frame.(api.MessageSendFrame); ok {
		return s.Chat.SendMessage(ctx, s.userID, message)
	}
	s.writeFrame(ctx, api.PongFrame{Type: api.PongFrameTypePong})
	return nil
}

func (s *socket) rejectFrame(ctx context.Context, payload []byte, cause error) {
	appErr, ok := errors.AsType[*apperror.Error](cause)
	if !ok {
		s.logError(ctx, cause)
		appErr = apperror.ErrInternal
	}
	s.writeFrame(ctx, api.MessageRejectedFrame{
		Type:  api.MessageRejectedFrameTypeMessageRejected,
		ID:    findFrameID(payload),
		Error: appErr.ToAPI(),
	})
}

// decodeFrame returns an api.PingFrame or a valid api.MessageSendFrame.
func decodeFrame(payload []byte, validator *requestValidator) (any, error) {
	if len(payload) > maxFrameBytes {
		return nil, errFrameTooLarge
	}
	var frame api.MessageSendFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidFrame, "frame is malformed: "+err.Error())
	}
	switch {
	case api.PingFrameType(frame.Type) == api.PingFrameTypePing:
		return api.PingFrame{Type: api.PingFrameTypePing}, nil
	case frame.Type != api.MessageSendFrameTypeMessageSend:
		return nil, apperror.New(
			api.ErrorCodeInvalidFrame,
			fmt.Sprintf("frame type must be message.send or ping, got %.40q", frame.Type),
		)
	case !isStorableText(convert.ValueOrZero(frame.Text)):
		return nil, apperror.NewFieldError("text", api.FieldErrorCodeInvalid, invalidTextCause)
	default:
		return frame, validator.validateStruct(frame)
	}
}

// findFrameID returns the id of a frame that is otherwise invalid, or nil if it has no readable id.
func findFrameID(payload []byte) *uuid.UUID {
	var frame struct {
		ID *uuid.UUID `json:"id"`
	}
	if json.Unmarshal(payload, &frame) != nil {
		return nil
	}
	return frame.ID
}

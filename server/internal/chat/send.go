package chat

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/photos"
	"understudy/server/internal/postgres"
	"understudy/server/internal/realtime"
)

var (
	errThreadReadOnly = apperror.New(
		api.ErrorCodeThreadReadOnly,
		"thread is read-only after a block, suspension or deletion",
	)
	errEmptyMessage = apperror.NewFieldError("text", api.FieldErrorCodeRequired, "is required without photoId")
)

// SendMessage stores the message in frame and notifies the other member. The resulting message.new
// event is the sender's acknowledgement. A repeated frame.ID stores nothing and is acknowledged again.
func (s *Service) SendMessage(ctx context.Context, senderID uuid.UUID, frame api.MessageSendFrame) error {
	if err := s.messageLimiter.TakeToken(senderID.String()); err != nil {
		return err
	}
	if getTrimmedText(frame) == "" && frame.PhotoID == nil {
		return errEmptyMessage
	}
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) error { return sendMessage(ctx, tx, senderID, frame) })
	if postgres.IsConstraintViolation(err, "messages_pkey") {
		return apperror.ErrIDConflict
	}
	return err
}

// sendMessage locks both members, which orders it with blocking, deletion and its own repeats.
func sendMessage(ctx context.Context, tx *postgres.Tx, senderID uuid.UUID, frame api.MessageSendFrame) error {
	peerID, err := getPeerID(ctx, tx.Queries, senderID, frame.ThreadID)
	if err != nil {
		return err
	}
	if _, err := tx.LockUsers(ctx, []uuid.UUID{senderID, peerID}); err != nil {
		return fmt.Errorf("lock members of thread %s: %w", frame.ThreadID, err)
	}
	existing, err := postgres.MapOptional(tx.GetMessage(ctx, frame.ID))
	if err != nil {
		return fmt.Errorf("get message %s: %w", frame.ID, err)
	}
	if existing != nil {
		return acknowledgeRepeat(ctx, tx, senderID, frame.ThreadID, *existing)
	}

	thread, err := tx.GetThreadState(ctx, frame.ThreadID)
	if err != nil {
		return fmt.Errorf("get state of thread %s: %w", frame.ThreadID, err)
	}
	if thread.ReadOnly {
		return errThreadReadOnly
	}
	if frame.PhotoID != nil {
		if err := photos.LockOwnedPhoto(ctx, tx, senderID, *frame.PhotoID); err != nil {
			return err
		}
	}
	err = appendMessages(ctx, tx, db.AppendMessagesParams{
		ID:        &frame.ID,
		ThreadIDs: []uuid.UUID{frame.ThreadID},
		SenderID:  senderID,
		Text:      getTrimmedText(frame),
		PhotoID:   frame.PhotoID,
	})
	if err != nil {
		return err
	}
	return notifications.Create(ctx, tx, notifications.Input{
		Type:    api.NotificationTypeMessageReceived,
		RefType: api.NotificationRefTypeThread,
		RefID:   frame.ThreadID,
		JobID:   thread.JobID,
		ActorID: &senderID,
	}, peerID)
}

func acknowledgeRepeat(
	ctx context.Context,
	tx *postgres.Tx,
	senderID, threadID uuid.UUID,
	existing db.MessageDetail,
) error {
	if existing.SenderID != senderID || existing.ThreadID != threadID {
		return apperror.ErrIDConflict
	}
	return realtime.Publish(ctx, tx, realtime.Event{
		Type:   realtime.EventMessageNew,
		UserID: existing.SenderID,
		RefID:  existing.ID,
	})
}

func getTrimmedText(frame api.MessageSendFrame) string {
	return strings.TrimSpace(convert.ValueOrZero(frame.Text))
}

package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
	"understudy/server/internal/realtime"
)

// Event is a transition to record in the thread of Job and PerformerID.
type Event struct {
	Job         db.Job
	PerformerID uuid.UUID
	// ActorID is the member who caused the transition, or the booker if a deadline did.
	ActorID uuid.UUID
	Type    api.ThreadEventType
	// FeeMinor is in the currency that Job has now.
	FeeMinor *int64
}

// DeriveThreadID returns the id of the thread of jobID and performerID, which need not exist yet.
func DeriveThreadID(jobID, performerID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(jobID, performerID[:])
}

// AppendEvent adds event to its thread and creates the thread if necessary. An event never counts
// as unread, because its transition creates a notification.
func AppendEvent(ctx context.Context, tx *postgres.Tx, event Event) error {
	threadID, err := createThread(ctx, tx, event.Job, event.PerformerID)
	if err != nil {
		return err
	}
	message := db.AppendMessagesParams{
		ThreadIDs: []uuid.UUID{threadID},
		SenderID:  event.ActorID,
		EventType: new(string(event.Type)),
	}
	if event.FeeMinor != nil {
		message.FeeMinor, message.Currency = event.FeeMinor, &event.Job.Currency
	}
	return appendMessages(ctx, tx, message)
}

// AppendEvents adds an event by job's booker to the existing thread of each of performerIDs. The
// statement count does not depend on len(performerIDs).
func AppendEvents(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	eventType api.ThreadEventType,
	performerIDs []uuid.UUID,
) error {
	return appendMessages(ctx, tx, db.AppendMessagesParams{
		ThreadIDs: convert.Slice(performerIDs, func(performerID uuid.UUID) uuid.UUID {
			return DeriveThreadID(job.ID, performerID)
		}),
		SenderID:  job.BookerID,
		EventType: new(string(eventType)),
	})
}

// AppendApplication adds the application_created event and, if it has one, application's message.
func AppendApplication(ctx context.Context, tx *postgres.Tx, job db.Job, application db.Application) error {
	err := AppendEvent(ctx, tx, Event{
		Job:         job,
		PerformerID: application.PerformerID,
		ActorID:     application.PerformerID,
		Type:        api.ThreadEventTypeApplicationCreated,
	})
	if err != nil {
		return err
	}
	if application.Message == "" {
		return nil
	}
	return appendMessages(ctx, tx, db.AppendMessagesParams{
		ThreadIDs: []uuid.UUID{DeriveThreadID(job.ID, application.PerformerID)},
		SenderID:  application.PerformerID,
		Text:      application.Message,
	})
}

// EraseUserData deletes the messages that userID wrote. Events hold no personal data and remain.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := tx.LockUserThreads(ctx, userID); err != nil {
		return fmt.Errorf("lock threads of user %s: %w", userID, err)
	}
	if err := tx.DeleteUserMessages(ctx, userID); err != nil {
		return fmt.Errorf("delete messages of user %s: %w", userID, err)
	}
	return tx.ClearUserThreadUnreadCounts(ctx, userID)
}

// createThread leaves an existing thread unchanged.
func createThread(ctx context.Context, tx *postgres.Tx, job db.Job, performerID uuid.UUID) (uuid.UUID, error) {
	threadID := DeriveThreadID(job.ID, performerID)
	err := tx.CreateThread(ctx, db.CreateThreadParams{
		ID:          threadID,
		JobID:       job.ID,
		BookerID:    job.BookerID,
		PerformerID: performerID,
		Now:         tx.Now,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create thread %s: %w", threadID, err)
	}
	return threadID, nil
}

// appendMessages stores message in each of its threads and publishes it to their members.
func appendMessages(ctx context.Context, tx *postgres.Tx, message db.AppendMessagesParams) error {
	message.Now = tx.Now
	rows, err := tx.AppendMessages(ctx, message)
	if err != nil {
		return fmt.Errorf("append message to %d threads: %w", len(message.ThreadIDs), err)
	}
	events := make([]realtime.Event, 0, 2*len(rows))
	for _, row := range rows {
		events = append(events,
			realtime.Event{Type: realtime.EventMessageNew, UserID: row.BookerID, RefID: row.ID},
			realtime.Event{Type: realtime.EventMessageNew, UserID: row.PerformerID, RefID: row.ID},
		)
	}
	return realtime.Publish(ctx, tx, events...)
}

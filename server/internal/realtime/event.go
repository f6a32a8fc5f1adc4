// Package realtime carries events from committed transactions to the sockets of every instance,
// through PostgreSQL's LISTEN and NOTIFY.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

const channelName = "realtime"

// EventType determines what an event's RefID identifies.
type EventType string

// Event types. The trigger sessions_publish_ended publishes eventSessionEnded.
const (
	EventMessageNew      EventType = "message.new"
	EventNotificationNew EventType = "notification.new"
	EventJobUpdated      EventType = "job.updated"
	eventSessionEnded    EventType = "session.ended"
)

// Event tells the sockets of UserID about the resource RefID. It holds only ids, because a NOTIFY
// payload is limited to 8,000 bytes.
type Event struct {
	Type   EventType `json:"type"`
	UserID uuid.UUID `json:"userId"`
	RefID  uuid.UUID `json:"refId"`
}

// Publish sends events in one statement. PostgreSQL delivers them only if tx commits, in commit
// order, and delivers identical events of one transaction once.
func Publish(ctx context.Context, tx *postgres.Tx, events ...Event) error {
	payloads := make([]string, len(events))
	for index, event := range events {
		payload, err := json.Marshal(event)
		if err != nil {
			return fmt.Errorf("encode event %s: %w", event.Type, err)
		}
		payloads[index] = string(payload)
	}
	if err := tx.PublishEvents(ctx, db.PublishEventsParams{Channel: channelName, Payloads: payloads}); err != nil {
		return fmt.Errorf("publish %d events: %w", len(events), err)
	}
	return nil
}

// PublishJobUpdated sends job.updated to the booker of each job in jobIDs, and to every performer who
// has an application or a thread on it.
func PublishJobUpdated(ctx context.Context, tx *postgres.Tx, jobIDs ...uuid.UUID) error {
	participants, err := tx.ListJobParticipants(ctx, jobIDs)
	if err != nil {
		return fmt.Errorf("list participants of %d jobs: %w", len(jobIDs), err)
	}
	return Publish(ctx, tx, convert.Slice(participants, func(participant db.ListJobParticipantsRow) Event {
		return Event{Type: EventJobUpdated, UserID: participant.UserID, RefID: participant.JobID}
	})...)
}

package notifications

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
	"understudy/server/internal/realtime"
)

// Input describes a notification without its recipient.
type Input struct {
	Type api.NotificationType
	// RefType and RefID identify the screen that the notification opens.
	RefType api.NotificationRefType
	RefID   uuid.UUID
	JobID   uuid.UUID
	// ActorID is the other party, whom the text names.
	ActorID *uuid.UUID
	// PerformerID is a suggested replacement or the next recipient in an offer queue.
	PerformerID *uuid.UUID
	Parameters  Parameters
}

// Parameters are the values that a text needs and that cannot be joined on read. They outlive the
// deletion of the actor's account, so they must hold no personal data.
type Parameters struct {
	Amount     *api.Money        `json:"amount,omitempty"`
	DeadlineAt *time.Time        `json:"deadlineAt,omitempty"`
	Settlement db.SettlementType `json:"settlement,omitempty"`
	Stars      int32             `json:"stars,omitempty"`
	JobChange  *JobChange        `json:"jobChange,omitempty"`

	// IsPaidLate marks an offer that its recipient may already have seen while it was unpaid.
	IsPaidLate bool `json:"isPaidLate,omitempty"`
}

// Create adds input to the feed of each user in userIDs, publishes notification.new and enqueues
// the push. The statement count does not depend on len(userIDs). Deleted users are skipped.
func Create(ctx context.Context, tx *postgres.Tx, input Input, userIDs ...uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	parameters, err := json.Marshal(input.Parameters)
	if err != nil {
		return fmt.Errorf("encode parameters of %s notification: %w", input.Type, err)
	}
	rows, err := tx.CreateNotifications(ctx, db.CreateNotificationsParams{
		UserIDs:     userIDs,
		Type:        string(input.Type),
		RefType:     string(input.RefType),
		RefID:       input.RefID,
		JobID:       input.JobID,
		ActorID:     input.ActorID,
		PerformerID: input.PerformerID,
		Parameters:  parameters,
		Now:         tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create %s notifications: %w", input.Type, err)
	}
	return publishNotifications(ctx, tx, input.Type, rows)
}

// CreateJobAlerts adds a job_alert for each job in jobIDs to the feed of userID, as Create does for
// one job. The statement count does not depend on len(jobIDs).
func CreateJobAlerts(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, jobIDs []uuid.UUID) error {
	alertRows, err := tx.CreateJobAlertNotifications(ctx, db.CreateJobAlertNotificationsParams{
		UserID: userID,
		JobIDs: jobIDs,
		Now:    tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create job alerts of user %s: %w", userID, err)
	}
	rows := convert.Slice(alertRows, func(row db.CreateJobAlertNotificationsRow) db.CreateNotificationsRow {
		return db.CreateNotificationsRow(row)
	})
	return publishNotifications(ctx, tx, api.NotificationTypeJobAlert, rows)
}

// publishNotifications publishes the events of rows and enqueues one push task for all of them.
func publishNotifications(
	ctx context.Context,
	tx *postgres.Tx,
	notificationType api.NotificationType,
	rows []db.CreateNotificationsRow,
) error {
	var task pushTask
	var events []realtime.Event
	for _, row := range rows {
		events = append(events, realtime.Event{Type: realtime.EventNotificationNew, UserID: row.UserID, RefID: row.ID})
		if templates[notificationType].category == api.PushCategoryJobAlerts {
			// An alerted performer is not yet a participant of the job, but their job list has changed.
			events = append(events, realtime.Event{
				Type:   realtime.EventJobUpdated,
				UserID: row.UserID,
				RefID:  row.JobID,
			})
		}
		if row.HasPushToken {
			task.NotificationIDs = append(task.NotificationIDs, row.ID)
		}
	}
	if err := realtime.Publish(ctx, tx, events...); err != nil {
		return err
	}
	if len(task.NotificationIDs) == 0 {
		return nil
	}
	return tx.EnqueueTask(ctx, task)
}

// MarkThreadRead marks the notification of userID for the messages of threadID as read.
func MarkThreadRead(ctx context.Context, tx *postgres.Tx, userID, threadID uuid.UUID) error {
	return tx.MarkThreadNotificationRead(ctx, db.MarkThreadNotificationReadParams{UserID: userID, ThreadID: threadID})
}

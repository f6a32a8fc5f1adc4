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
)

// view is a notification with everything that its template reads.
type view struct {
	db.ListNotificationDetailsRow

	template      template
	parameters    Parameters
	actorName     string
	performerName string
	now           time.Time
}

// loadViews returns the notifications among notificationIDs that still exist, newest first.
func (s *Service) loadViews(ctx context.Context, notificationIDs []uuid.UUID) ([]*view, error) {
	rows, err := s.database.ListNotificationDetails(ctx, notificationIDs)
	if err != nil {
		return nil, fmt.Errorf("load %d notifications: %w", len(notificationIDs), err)
	}
	views := make([]*view, len(rows))
	for index, row := range rows {
		template, ok := templates[api.NotificationType(row.Notification.Type)]
		if !ok {
			return nil, fmt.Errorf("notification type %q has no template", row.Notification.Type)
		}
		views[index] = &view{
			ListNotificationDetailsRow: row,
			template:                   template,
			actorName:                  convert.ValueOrZero(row.ActorName),
			performerName:              convert.ValueOrZero(row.PerformerName),
			now:                        s.database.Now(),
		}
		if err := json.Unmarshal(row.Notification.Parameters, &views[index].parameters); err != nil {
			return nil, fmt.Errorf("decode parameters of notification %s: %w", row.Notification.ID, err)
		}
	}
	return views, nil
}

func (v *view) toAPI() api.Notification {
	text, detail := v.template.render(v)
	return api.Notification{
		ID:          v.Notification.ID,
		UserID:      v.Notification.UserID,
		Type:        api.NotificationType(v.Notification.Type),
		RefType:     api.NotificationRefType(v.Notification.RefType),
		RefID:       v.Notification.RefID,
		JobID:       v.Notification.JobID,
		PerformerID: v.Notification.PerformerID,
		Text:        text,
		Detail:      detail,
		Read:        v.Notification.Read,
		CreatedAt:   v.Notification.CreatedAt,
	}
}

func (v *view) isReaderBooker() bool {
	return v.Notification.UserID == v.Job.BookerID
}

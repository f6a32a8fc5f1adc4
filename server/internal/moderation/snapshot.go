package moderation

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

const snapshotMessageCount = 50

// snapshot preserves reported content against later edits.
type snapshot struct {
	Profile  profileSnapshot   `json:"profile"`
	Job      *jobSnapshot      `json:"job,omitempty"`
	ThreadID *uuid.UUID        `json:"threadId,omitempty"`
	Messages []messageSnapshot `json:"messages,omitempty"`
}

type profileSnapshot struct {
	DisplayName   string     `json:"displayName"`
	Bio           string     `json:"bio"`
	RecordingURLs []string   `json:"recordingUrls"`
	PhotoID       *uuid.UUID `json:"photoId,omitempty"`
}

type jobSnapshot struct {
	ID           uuid.UUID `json:"id"`
	Title        string    `json:"title"`
	VenueName    string    `json:"venueName"`
	FeeMinor     int64     `json:"feeMinor"`
	Currency     string    `json:"currency"`
	PaymentTerms string    `json:"paymentTerms"`
	Bring        string    `json:"bring"`
	Notes        string    `json:"notes"`
	DressCode    string    `json:"dressCode"`
}

type messageSnapshot struct {
	SenderID uuid.UUID  `json:"senderId"`
	Text     string     `json:"text"`
	PhotoID  *uuid.UUID `json:"photoId,omitempty"`
	SentAt   time.Time  `json:"sentAt"`
}

// buildSnapshot returns the JSON of reportedUser's profile and of the job and thread that request names.
func buildSnapshot(
	ctx context.Context,
	tx *postgres.Tx,
	reporterID uuid.UUID,
	reportedUser db.User,
	request api.ReportRequest,
) ([]byte, error) {
	content := snapshot{
		ThreadID: request.ThreadID,
		Profile: profileSnapshot{
			DisplayName:   reportedUser.DisplayName,
			Bio:           reportedUser.Bio,
			RecordingURLs: reportedUser.RecordingUrls,
			PhotoID:       reportedUser.PhotoID,
		},
	}
	var err error
	if request.JobID != nil {
		if content.Job, err = copyJob(ctx, tx, *request.JobID, reporterID, reportedUser.ID); err != nil {
			return nil, err
		}
	}
	if request.ThreadID != nil {
		if content.Messages, err = copyMessages(ctx, tx, *request.ThreadID, reporterID, reportedUser.ID); err != nil {
			return nil, err
		}
	}
	return json.Marshal(content)
}

// copyJob keeps only the id of the reporter's own job, which is context for a report of an applicant.
func copyJob(ctx context.Context, tx *postgres.Tx, jobID, reporterID, reportedID uuid.UUID) (*jobSnapshot, error) {
	job, err := tx.GetJob(ctx, jobID)
	if err != nil {
		return nil, fmt.Errorf("get job %s: %w", jobID, postgres.MapNotFound(err))
	}
	if job.BookerID == reporterID {
		return &jobSnapshot{ID: job.ID}, nil
	}
	if job.BookerID != reportedID {
		return nil, apperror.ErrNotFound
	}
	return &jobSnapshot{
		ID:           job.ID,
		Title:        job.Title,
		VenueName:    job.VenueName,
		FeeMinor:     job.FeeMinor,
		Currency:     job.Currency,
		PaymentTerms: job.PaymentTerms,
		Bring:        job.Bring,
		Notes:        job.Notes,
		DressCode:    job.DressCode,
	}, nil
}

// copyMessages returns the latest messages of the two users' thread, oldest first.
func copyMessages(
	ctx context.Context,
	tx *postgres.Tx,
	threadID, reporterID, reportedID uuid.UUID,
) ([]messageSnapshot, error) {
	isShared, err := tx.IsThreadBetweenUsers(ctx, db.IsThreadBetweenUsersParams{
		ThreadID: threadID,
		UserID:   reporterID,
		PeerID:   reportedID,
	})
	if err != nil {
		return nil, fmt.Errorf("get members of thread %s: %w", threadID, err)
	}
	if !isShared {
		return nil, apperror.ErrNotFound
	}
	rows, err := tx.ListReportedMessages(ctx, db.ListReportedMessagesParams{
		ThreadID: threadID,
		RowLimit: snapshotMessageCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list messages of thread %s: %w", threadID, err)
	}
	slices.Reverse(rows)
	messages := convert.Slice(rows, func(row db.ListReportedMessagesRow) messageSnapshot {
		return messageSnapshot(row)
	})
	return messages, nil
}

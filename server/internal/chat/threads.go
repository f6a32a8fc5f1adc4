package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/matching"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

// ListThreads returns a page of the non-empty threads of userID, latest activity first.
func (s *Service) ListThreads(
	ctx context.Context,
	userID uuid.UUID,
	params api.ListThreadsParams,
) (api.ThreadPage, error) {
	page, err := postgres.ParsePage(params.Cursor, params.Limit, postgres.NewestFirst)
	if err != nil {
		return api.ThreadPage{}, err
	}
	keys, err := s.database.ListThreadKeys(ctx, db.ListThreadKeysParams{
		UserID:     userID,
		BeforeTime: page.After.Time,
		BeforeID:   page.After.ID,
		RowLimit:   page.RowLimit(),
	})
	if err != nil {
		return api.ThreadPage{}, fmt.Errorf("list threads of user %s: %w", userID, err)
	}
	keys, nextCursor := postgres.TrimPage(page, keys, func(key db.ListThreadKeysRow) postgres.TimeKey {
		return postgres.TimeKey{Time: key.UpdatedAt, ID: key.ThreadID}
	})
	threadIDs := convert.Slice(keys, func(key db.ListThreadKeysRow) uuid.UUID { return key.ThreadID })
	threads, err := s.loadThreads(ctx, userID, threadIDs)
	return api.ThreadPage{Items: threads, NextCursor: nextCursor}, err
}

// GetThread returns threadID to one of its members.
func (s *Service) GetThread(ctx context.Context, userID, threadID uuid.UUID) (api.Thread, error) {
	threads, err := s.loadThreads(ctx, userID, []uuid.UUID{threadID})
	if err != nil {
		return api.Thread{}, err
	}
	if len(threads) == 0 {
		return api.Thread{}, apperror.ErrNotFound
	}
	return threads[0], nil
}

// OpenThread returns an existing thread to either member. Only the job's booker creates one, and
// only with a performer who could receive the job's offer.
func (s *Service) OpenThread(ctx context.Context, userID uuid.UUID, request api.ThreadRequest) (api.Thread, error) {
	threadID := DeriveThreadID(request.JobID, request.PerformerID)
	thread, err := s.GetThread(ctx, userID, threadID)
	if !errors.Is(err, apperror.ErrNotFound) {
		return thread, err
	}
	err = s.database.RunTx(ctx, func(tx *postgres.Tx) error { return createCandidateThread(ctx, tx, userID, request) })
	if err != nil {
		return api.Thread{}, err
	}
	return s.GetThread(ctx, userID, threadID)
}

func createCandidateThread(ctx context.Context, tx *postgres.Tx, bookerID uuid.UUID, request api.ThreadRequest) error {
	job, err := tx.GetBookerJob(ctx, db.GetBookerJobParams{ID: request.JobID, BookerID: bookerID})
	if err != nil {
		return postgres.MapNotFound(err)
	}
	if !jobmodel.IsListed(job, tx.Now) {
		return jobmodel.ErrJobClosed
	}
	if err := matching.CheckOfferRecipient(ctx, tx, job, request.PerformerID); err != nil {
		return err
	}
	_, err = createThread(ctx, tx, job, request.PerformerID)
	return err
}

// loadThreads returns the threads among threadIDs of which userID is a member, in three queries.
func (s *Service) loadThreads(ctx context.Context, userID uuid.UUID, threadIDs []uuid.UUID) ([]api.Thread, error) {
	rows, err := s.database.ListThreadDetails(ctx, db.ListThreadDetailsParams{UserID: userID, ThreadIDs: threadIDs})
	if err != nil {
		return nil, fmt.Errorf("load %d threads: %w", len(threadIDs), err)
	}
	peerIDs := convert.Slice(rows, func(row db.ListThreadDetailsRow) uuid.UUID { return row.PeerID })
	peers, err := profiles.LoadSummaries(ctx, s.database.Queries, s.database.Now(), peerIDs)
	if err != nil {
		return nil, err
	}
	lastMessages, err := s.database.ListLastMessages(ctx, threadIDs)
	if err != nil {
		return nil, fmt.Errorf("load last messages of %d threads: %w", len(threadIDs), err)
	}
	lastMessageByThreadID := map[uuid.UUID]*api.Message{}
	for _, message := range lastMessages {
		lastMessageByThreadID[message.ThreadID] = new(toMessage(message))
	}

	return convert.Slice(rows, func(row db.ListThreadDetailsRow) api.Thread {
		return api.Thread{
			ID:                row.ID,
			JobID:             row.Job.ID,
			BookerID:          row.Job.BookerID,
			PerformerID:       row.PerformerID,
			Job:               toThreadJob(row),
			Peer:              peers[row.PeerID],
			FeeMinor:          row.AgreedFeeMinor,
			ApplicationStatus: convert.StringPointer[api.ApplicationStatus](row.ApplicationStatus),
			OfferID:           row.OfferID,
			BookingID:         row.BookingID,
			LastMessage:       lastMessageByThreadID[row.ID],
			UnreadCount:       row.UnreadCount,
			ReadOnly:          row.ReadOnly,
		}
	}), nil
}

// toThreadJob omits the title and the venue of a job that a block hides from the thread's performer.
func toThreadJob(row db.ListThreadDetailsRow) api.JobSummary {
	job := jobmodel.ToSummary(row.Job)
	if row.IsJobHidden {
		job.Title = jobmodel.GetActName(row.Job.ActKind, row.Job.Skill)
		job.VenueSnapshot = api.VenueSnapshot{Town: row.Job.Town}
	}
	return job
}

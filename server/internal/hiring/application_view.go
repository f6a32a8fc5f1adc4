package hiring

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/chat"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

// ListApplications returns the applications for a job of bookerID, oldest first.
func (s *Service) ListApplications(
	ctx context.Context,
	bookerID, jobID uuid.UUID,
	params api.ListApplicationsParams,
) (api.ApplicationPage, error) {
	job, err := s.database.GetBookerJob(ctx, db.GetBookerJobParams{ID: jobID, BookerID: bookerID})
	if err != nil {
		return api.ApplicationPage{}, postgres.MapNotFound(err)
	}
	page, err := postgres.ParsePage(params.Cursor, params.Limit, postgres.OldestFirst)
	if err != nil {
		return api.ApplicationPage{}, err
	}
	rows, err := s.database.ListJobApplications(ctx, db.ListJobApplicationsParams{
		JobID: jobID, BookerID: bookerID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.ApplicationPage{}, fmt.Errorf("list applications of job %s: %w", jobID, err)
	}
	rows, nextCursor := postgres.TrimPage(page, rows, func(row db.ListJobApplicationsRow) postgres.TimeKey {
		return postgres.TimeKey{Time: row.Application.CreatedAt, ID: row.Application.ID}
	})

	now := s.database.Now()
	performerIDs := convert.Slice(rows, func(row db.ListJobApplicationsRow) uuid.UUID {
		return row.Application.PerformerID
	})
	performers, err := profiles.LoadSummaries(ctx, s.database.Queries, now, performerIDs)
	if err != nil {
		return api.ApplicationPage{}, err
	}
	items := convert.Slice(rows, func(row db.ListJobApplicationsRow) api.Application {
		item := toApplication(row.Application, performers[row.Application.PerformerID], row.IsFavorite)
		item.LatestOfferStatus = convert.StringPointer[api.OfferStatus](row.LatestOfferStatus)
		item.AllowedActions = listBookerActions(job, row, now)
		return item
	})
	return api.ApplicationPage{Items: items, NextCursor: nextCursor}, nil
}

func listBookerActions(job db.Job, row db.ListJobApplicationsRow, now time.Time) []api.ApplicationAction {
	actions := []api.ApplicationAction{}
	if jobmodel.IsOpen(job, now) && jobmodel.IsActiveApplication(row.Application) && !row.HasOverlappingBooking {
		actions = append(actions, api.ApplicationActionOffer)
	}
	if checkCanDeclineApplication(job, row.Application, now) == nil {
		actions = append(actions, api.ApplicationActionDecline)
	}
	return actions
}

// getApplication builds the response to a command that viewerID was authorised to run.
func (s *Service) getApplication(ctx context.Context, viewerID, applicationID uuid.UUID) (api.Application, error) {
	application, err := s.database.GetApplication(ctx, applicationID)
	if err != nil {
		return api.Application{}, postgres.MapNotFound(err)
	}
	job, err := s.database.GetJob(ctx, application.JobID)
	if err != nil {
		return api.Application{}, fmt.Errorf("get job %s: %w", application.JobID, err)
	}
	now := s.database.Now()
	performer, err := profiles.LoadSummary(ctx, s.database.Queries, now, application.PerformerID)
	if err != nil {
		return api.Application{}, err
	}
	isFavorite, err := s.database.IsFavoritePerformer(ctx, db.IsFavoritePerformerParams{
		UserID:      viewerID,
		PerformerID: performer.ID,
	})
	if err != nil {
		return api.Application{}, fmt.Errorf("check favorite %s: %w", performer.ID, err)
	}
	response := toApplication(application, performer, isFavorite)
	if viewerID == performer.ID {
		response.AllowedActions = jobmodel.ListApplicantActions(job, application, now)
	}
	return response, nil
}

func toApplication(application db.Application, performer api.UserSummary, isFavorite bool) api.Application {
	threadID := chat.DeriveThreadID(application.JobID, application.PerformerID)
	response := jobmodel.ToApplication(application, performer, threadID)
	response.IsFavorite = isFavorite
	return response
}

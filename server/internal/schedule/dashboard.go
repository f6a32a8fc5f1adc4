package schedule

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/matching"
	"understudy/server/internal/profiles"
)

const (
	maxActiveJobCount          = 20
	maxRecentJobCount          = 5
	maxHighlightPerformerCount = 3
)

// GetDashboard returns the booker's soonest active jobs, the one that most needs a decision, and
// earlier jobs to duplicate.
func (s *Service) GetDashboard(ctx context.Context, bookerID uuid.UUID) (api.Dashboard, error) {
	rows, err := s.database.ListActiveBookerEntries(ctx, db.ListActiveBookerEntriesParams{
		UserID: bookerID, ActiveStatuses: activeStatuses, RowLimit: maxActiveJobCount,
	})
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("list active jobs: %w", err)
	}
	activeJobs, err := s.loadItems(
		ctx,
		bookerID,
		convert.Slice(rows, func(row db.ListActiveBookerEntriesRow) entry { return entry(row) }),
	)
	if err != nil {
		return api.Dashboard{}, err
	}
	recentJobs, err := s.database.ListRecentDistinctJobs(ctx, db.ListRecentDistinctJobsParams{
		BookerID: bookerID,
		RowLimit: maxRecentJobCount,
	})
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("list recent jobs: %w", err)
	}
	return s.addHighlight(ctx, api.Dashboard{
		ActiveJobs: activeJobs,
		RecentJobs: convert.Slice(recentJobs, jobmodel.ToSummary),
	})
}

// addHighlight highlights the soonest open job that has an applicant or a candidate, if there is one.
func (s *Service) addHighlight(ctx context.Context, dashboard api.Dashboard) (api.Dashboard, error) {
	now := s.database.Now()
	openJobs := slices.DeleteFunc(slices.Clone(dashboard.ActiveJobs), func(item api.ScheduleItem) bool {
		return item.Status != api.ScheduleStatusOpen || !now.Before(item.Job.StartsAt)
	})
	firstCandidates, err := matching.LoadCandidates(ctx, s.database.Queries, now, 1,
		convert.Slice(openJobs, func(item api.ScheduleItem) uuid.UUID { return item.Job.ID })...)
	if err != nil {
		return api.Dashboard{}, err
	}

	for _, item := range openJobs {
		hasCandidate := slices.ContainsFunc(firstCandidates, func(candidate matching.Candidate) bool {
			return candidate.JobID == item.Job.ID
		})
		if item.ApplicantCount > 0 || hasCandidate {
			dashboard.Highlight, err = s.buildHighlight(ctx, item)
			return dashboard, err
		}
	}
	return dashboard, nil
}

func (s *Service) buildHighlight(ctx context.Context, item api.ScheduleItem) (*api.DashboardHighlight, error) {
	candidates, err := matching.LoadCandidates(ctx, s.database.Queries, s.database.Now(), math.MaxInt32, item.Job.ID)
	if err != nil {
		return nil, err
	}
	highlight := &api.DashboardHighlight{Job: item.Job, ApplicantCount: item.ApplicantCount}
	performerIDs, err := s.database.ListJobApplicantIDs(ctx, db.ListJobApplicantIDsParams{
		JobID:    item.Job.ID,
		RowLimit: maxHighlightPerformerCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list applicants of job %s: %w", item.Job.ID, err)
	}
	for _, candidate := range candidates {
		if candidate.OnStandby {
			highlight.StandbyCount++
		}
		if len(performerIDs) < maxHighlightPerformerCount {
			performerIDs = append(performerIDs, candidate.PerformerID)
		}
	}
	highlight.Performers, err = profiles.ListSummaries(ctx, s.database.Queries, s.database.Now(), performerIDs)
	return highlight, err
}

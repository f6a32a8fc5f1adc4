package matching

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

// Candidate is a performer who may receive a job's offer without having applied.
type Candidate = db.ListJobCandidatesRow

// candidateKey orders suggested performers first, then favorites, then the best rated.
// The zero value precedes every candidate.
type candidateKey struct {
	SourceRank  int32     `json:"sourceRank"`
	RatingScore int32     `json:"ratingScore"`
	PerformerID uuid.UUID `json:"performerId"`
}

// ListCandidates returns a page of a job's candidates to its booker. A job that is no longer listed has none.
func (s *Service) ListCandidates(
	ctx context.Context,
	bookerID, jobID uuid.UUID,
	params api.ListCandidatesParams,
) (api.CandidatePage, error) {
	now := s.database.Now()
	page, err := postgres.ParsePage(params.Cursor, params.Limit, candidateKey{})
	if err != nil {
		return api.CandidatePage{}, err
	}
	job, err := s.database.GetBookerJob(ctx, db.GetBookerJobParams{ID: jobID, BookerID: bookerID})
	if err != nil {
		return api.CandidatePage{}, postgres.MapNotFound(err)
	}
	if !jobmodel.IsListed(job, now) {
		return api.CandidatePage{Items: []api.Candidate{}}, nil
	}

	candidates, err := s.database.ListJobCandidates(ctx, db.ListJobCandidatesParams{
		JobIDs:           []uuid.UUID{jobID},
		Now:              now,
		RowLimit:         page.RowLimit(),
		AfterSourceRank:  page.After.SourceRank,
		AfterRatingScore: page.After.RatingScore,
		AfterID:          page.After.PerformerID,
	})
	if err != nil {
		return api.CandidatePage{}, fmt.Errorf("list candidates of job %s: %w", jobID, err)
	}
	candidates, nextCursor := postgres.TrimPage(page, candidates, getKey)
	performers, err := profiles.LoadSummaries(ctx, s.database.Queries, now,
		convert.Slice(candidates, func(candidate Candidate) uuid.UUID { return candidate.PerformerID }))
	if err != nil {
		return api.CandidatePage{}, err
	}

	actions := []api.ApplicationAction{api.ApplicationActionDecline}
	if jobmodel.IsOpen(job, now) {
		actions = []api.ApplicationAction{api.ApplicationActionOffer, api.ApplicationActionDecline}
	}
	items := convert.Slice(candidates, func(candidate Candidate) api.Candidate {
		return api.Candidate{
			Performer:         performers[candidate.PerformerID],
			OnStandby:         candidate.OnStandby,
			IsFavorite:        candidate.IsFavorite,
			IsSuggested:       candidate.IsSuggested,
			LatestOfferStatus: convert.StringPointer[api.OfferStatus](candidate.LatestOfferStatus),
			AllowedActions:    actions,
		}
	})
	return api.CandidatePage{Items: items, NextCursor: nextCursor}, nil
}

// LoadCandidates returns the first limit candidates of each job, in the order of candidateKey.
func LoadCandidates(
	ctx context.Context,
	queries *db.Queries,
	now time.Time,
	limit int32,
	jobIDs ...uuid.UUID,
) ([]Candidate, error) {
	candidates, err := queries.ListJobCandidates(ctx, db.ListJobCandidatesParams{
		JobIDs:   jobIDs,
		Now:      now,
		RowLimit: limit,
	})
	if err != nil {
		return nil, fmt.Errorf("list candidates of %d jobs: %w", len(jobIDs), err)
	}
	return candidates, nil
}

func getKey(candidate Candidate) candidateKey {
	return candidateKey{
		SourceRank:  candidate.SourceRank,
		RatingScore: candidate.RatingScore,
		PerformerID: candidate.PerformerID,
	}
}

package matching

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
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
	Rank        int       `json:"rank"`
	RatingSum   int32     `json:"ratingSum"`
	PerformerID uuid.UUID `json:"performerId"`
}

// ListCandidates returns a page of a job's candidates to its booker. A job that is no longer listed has none.
func (s *Service) ListCandidates(ctx context.Context, bookerID, jobID uuid.UUID, params api.ListCandidatesParams) (api.CandidatePage, error) {
	now := s.database.Now()
	page, err := postgres.ParsePage(params.Cursor, params.Limit, candidateKey{})
	if err != nil {
		return api.CandidatePage{}, err
	}
	job, err := s.database.GetJob(ctx, jobID)
	if err != nil {
		return api.CandidatePage{}, postgres.MapNotFound(err)
	}
	if job.BookerID != bookerID {
		return api.CandidatePage{}, apperror.ErrNotFound
	}
	if !jobmodel.IsListed(job, now) {
		return api.CandidatePage{Items: []api.Candidate{}}, nil
	}

	candidates, err := LoadCandidates(ctx, s.database.Queries, now, jobID)
	if err != nil {
		return api.CandidatePage{}, err
	}
	candidates = slices.DeleteFunc(candidates, func(candidate Candidate) bool {
		return compareKeys(getKey(candidate), page.After) <= 0
	})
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
			Performer:      performers[candidate.PerformerID],
			OnStandby:      candidate.OnStandby,
			IsFavorite:     candidate.IsFavorite,
			IsSuggested:    candidate.IsSuggested,
			AllowedActions: actions,
		}
	})
	return api.CandidatePage{Items: items, NextCursor: nextCursor}, nil
}

// LoadCandidates returns every candidate of the given jobs, in the order of candidateKey.
func LoadCandidates(ctx context.Context, queries *db.Queries, now time.Time, jobIDs ...uuid.UUID) ([]Candidate, error) {
	candidates, err := queries.ListJobCandidates(ctx, db.ListJobCandidatesParams{JobIDs: jobIDs, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list job candidates: %w", err)
	}
	slices.SortFunc(candidates, func(a, b Candidate) int { return compareKeys(getKey(a), getKey(b)) })
	return candidates, nil
}

func getKey(candidate Candidate) candidateKey {
	key := candidateKey{RatingSum: candidate.RatingSum, PerformerID: candidate.PerformerID}
	switch {
	case candidate.IsSuggested:
		key.Rank = 1
	case candidate.IsFavorite:
		key.Rank = 2
	default:
		key.Rank = 3
	}
	return key
}

func compareKeys(a, b candidateKey) int {
	return cmp.Or(
		cmp.Compare(a.Rank, b.Rank),
		cmp.Compare(b.RatingSum, a.RatingSum),
		bytes.Compare(a.PerformerID[:], b.PerformerID[:]),
	)
}

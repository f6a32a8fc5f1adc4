package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/chat"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/profiles"
)

// GetOffer returns an offer to its recipient or to the job's booker.
func (s *Service) GetOffer(ctx context.Context, userID, offerID uuid.UUID) (api.Offer, error) {
	state, err := loadOfferState(ctx, s.database.Queries, s.database.Now(), userID, offerID)
	if err != nil {
		return api.Offer{}, err
	}
	offer := state.Offer
	response := api.Offer{
		ID:             offer.ID,
		JobID:          offer.JobID,
		PerformerID:    offer.PerformerID,
		FeeMinor:       offer.FeeMinor,
		Currency:       offer.Currency,
		Status:         api.OfferStatus(offer.Status),
		ExpiresAt:      offer.ExpiresAt,
		BookingID:      offer.BookingID,
		ThreadID:       chat.DeriveThreadID(offer.JobID, offer.PerformerID),
		AllowedActions: state.listAllowedActions(),
		CreatedAt:      offer.CreatedAt,
	}
	if response.Job, err = s.jobs.GetJob(ctx, userID, offer.JobID); err != nil {
		return api.Offer{}, err
	}
	response.Performer, err = profiles.LoadSummary(ctx, s.database.Queries, state.now, offer.PerformerID)
	if err != nil {
		return api.Offer{}, err
	}
	// The payment of a closed offer would reveal to its recipient that an offer queue continued.
	if state.isBooker() || offer.Status == db.OfferStatusPending || offer.Status == db.OfferStatusAccepted {
		response.PaymentStatus = convert.StringPointer[api.PaymentStatus](state.PaymentStatus)
	}
	if !state.isBooker() {
		return response, nil
	}
	if convert.ValueOrZero(state.PaymentStatus) == db.PaymentStatusFailed {
		response.PaymentFailureReason = state.PaymentFailureReason
	}
	queue, err := s.listOfferQueue(ctx, state)
	if err != nil {
		return api.Offer{}, err
	}
	if len(queue) > 0 {
		response.Queue = &queue
	}
	return response, nil
}

func (s *Service) listOfferQueue(ctx context.Context, state offerState) ([]api.OfferQueueEntry, error) {
	entries, err := s.database.ListOfferQueueEntries(ctx, state.Offer.BookingID)
	if err != nil {
		return nil, fmt.Errorf("list offer queue %s: %w", state.Offer.BookingID, err)
	}
	performerIDs := convert.Slice(entries, func(entry db.ListOfferQueueEntriesRow) uuid.UUID {
		return entry.PerformerID
	})
	performers, err := profiles.LoadSummaries(ctx, s.database.Queries, state.now, performerIDs)
	if err != nil {
		return nil, err
	}
	return convert.Slice(entries, func(entry db.ListOfferQueueEntriesRow) api.OfferQueueEntry {
		return api.OfferQueueEntry{
			Performer: performers[entry.PerformerID],
			Status:    getQueueStatus(entry, state.IsQueuePending),
			OfferID:   entry.OfferID,
		}
	}), nil
}

func getQueueStatus(entry db.ListOfferQueueEntriesRow, isQueuePending bool) api.OfferQueueStatus {
	switch {
	case entry.OfferStatus != nil:
		return api.OfferQueueStatus(*entry.OfferStatus)
	case entry.Skipped:
		return api.OfferQueueStatusSkipped
	case isQueuePending:
		return api.OfferQueueStatusWaiting
	default:
		return api.OfferQueueStatusCancelled
	}
}

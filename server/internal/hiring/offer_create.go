package hiring

import (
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
	"understudy/server/internal/matching"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
)

const defaultExpiresInMinutes = 120

var errDuplicateRecipient = apperror.NewFieldError(
	"queuedPerformerIds", api.FieldErrorCodeInvalid, "must not repeat a performer or include performerId")

// CreateOffer offers a job of bookerID to a performer, reserves a booking id and stores the offer queue.
func (s *Service) CreateOffer(
	ctx context.Context,
	bookerID, jobID uuid.UUID,
	request api.OfferRequest,
) (api.Offer, error) {
	recipientIDs := append([]uuid.UUID{request.PerformerID}, convert.ValueOrZero(request.QueuedPerformerIds)...)
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.GetBookerJob(ctx, db.GetBookerJobParams{ID: jobID, BookerID: bookerID}); err != nil {
			return postgres.MapNotFound(err)
		}
		if _, err := lockParties(ctx, tx, bookerID, recipientIDs...); err != nil {
			return err
		}
		return runJobCommand(ctx, tx, jobID, func(job db.Job) error {
			if err := checkCanCreateOffer(ctx, tx, job, request, recipientIDs); err != nil {
				return err
			}
			return createOffer(ctx, tx, job, request, recipientIDs)
		})
	})
	if err != nil {
		return api.Offer{}, err
	}
	return s.GetOffer(ctx, bookerID, request.ID)
}

func checkCanCreateOffer(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	request api.OfferRequest,
	recipientIDs []uuid.UUID,
) error {
	existing, err := postgres.MapOptional(tx.GetOffer(ctx, request.ID))
	if err != nil {
		return fmt.Errorf("get offer %s: %w", request.ID, err)
	}
	if existing != nil && existing.JobID == job.ID {
		return errRepeated
	}
	if err := checkJobAcceptsOffer(job, tx.Now); err != nil {
		return err
	}
	if request.JobVersion != job.Version {
		return jobmodel.ErrVersionConflict
	}
	for index, recipientID := range recipientIDs {
		if slices.Contains(recipientIDs[:index], recipientID) {
			return errDuplicateRecipient
		}
		if err := matching.CheckOfferRecipient(ctx, tx, job, recipientID); err != nil {
			return err
		}
	}
	return nil
}

func createOffer(
	ctx context.Context,
	tx *postgres.Tx,
	job db.Job,
	request api.OfferRequest,
	recipientIDs []uuid.UUID,
) error {
	offer, err := sendOffer(ctx, tx, job, db.CreateOfferParams{
		ID:               request.ID,
		PerformerID:      request.PerformerID,
		BookingID:        uuid.New(),
		FeeMinor:         request.FeeMinor,
		ExpiresInMinutes: convert.ValueOr(request.ExpiresInMinutes, defaultExpiresInMinutes),
	})
	if err != nil {
		return err
	}
	if len(recipientIDs) == 1 {
		return nil
	}
	return tx.CreateOfferQueue(ctx, db.CreateOfferQueueParams{
		BookingID:    offer.BookingID,
		JobID:        job.ID,
		PerformerIDs: recipientIDs,
	})
}

// sendOffer inserts a pending offer and tells its recipient. It sets the job and the times of params.
func sendOffer(ctx context.Context, tx *postgres.Tx, job db.Job, params db.CreateOfferParams) (db.Offer, error) {
	params.JobID, params.Currency, params.CreatedAt = job.ID, job.Currency, tx.Now
	lifetime := min(time.Duration(params.ExpiresInMinutes)*time.Minute, job.StartsAt.Sub(tx.Now))
	params.ExpiresAt = tx.Now.Add(lifetime)
	offer, err := tx.CreateOffer(ctx, params)
	if postgres.IsConstraintViolation(err, "offers_pkey") {
		return offer, apperror.ErrIDConflict
	}
	if err != nil {
		return offer, fmt.Errorf("create offer %s: %w", params.ID, err)
	}
	err = tx.UpsertBookerDecision(ctx, db.UpsertBookerDecisionParams{
		JobID: job.ID, PerformerID: offer.PerformerID, Status: db.ApplicationStatusOffered, CreatedAt: tx.Now,
	})
	if err != nil {
		return offer, fmt.Errorf("mark application as offered: %w", err)
	}
	if err := setJobStatus(ctx, tx, job.ID, db.JobStatusOffered); err != nil {
		return offer, err
	}
	if err := appendOfferEvent(ctx, tx, job, offer, job.BookerID, api.ThreadEventTypeOfferSent); err != nil {
		return offer, err
	}
	notification := newOfferNotification(api.NotificationTypeOfferReceived, job, offer, job.BookerID)
	return offer, notifications.Create(ctx, tx, notification, offer.PerformerID)
}

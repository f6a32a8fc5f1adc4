package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/chat"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/notifications"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
)

var (
	errJobStarted        = newTransitionError("job cannot be cancelled from its start onwards")
	errSettlementChanged = apperror.New(
		api.ErrorCodeSettlementChanged,
		"expectedSettlement must equal the booked job's cancellationSettlement",
	)
)

// jobOutcome is one of the ways in which a job stops needing its applicants.
type jobOutcome struct {
	declineReason    db.DeclineReason
	eventType        api.ThreadEventType
	notificationType api.NotificationType
}

var (
	jobFilled = jobOutcome{
		declineReason:    db.DeclineReasonJobFilled,
		eventType:        api.ThreadEventTypeApplicationDeclined,
		notificationType: api.NotificationTypeJobFilled,
	}
	jobCancelled = jobOutcome{
		declineReason:    db.DeclineReasonJobCancelled,
		eventType:        api.ThreadEventTypeJobCancelled,
		notificationType: api.NotificationTypeJobCancelled,
	}
	jobExpired = jobOutcome{
		declineReason:    db.DeclineReasonJobExpired,
		eventType:        api.ThreadEventTypeJobExpired,
		notificationType: api.NotificationTypeJobExpired,
	}
)

// CancelJob cancels a job of bookerID with its offer or booking. For a booked job the request must
// name the settlement that applies now, so that a booker never pays a fee that they expected back.
func (s *Service) CancelJob(
	ctx context.Context,
	bookerID, jobID uuid.UUID,
	request api.CancelJobRequest,
) (api.Job, error) {
	expectedSettlement := db.SettlementType(convert.ValueOrZero(request.ExpectedSettlement))
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.GetBookerJob(ctx, db.GetBookerJobParams{ID: jobID, BookerID: bookerID}); err != nil {
			return postgres.MapNotFound(err)
		}
		return runJobCommand(ctx, tx, jobID, func(job db.Job) error {
			settlement := jobmodel.GetCancellationSettlement(job.StartsAt, tx.Now)
			switch {
			case job.Status == db.JobStatusCancelled:
				return errRepeated
			case !jobmodel.IsCancellable(job, tx.Now):
				return errJobStarted
			case job.Status == db.JobStatusBooked && expectedSettlement != settlement:
				return errSettlementChanged
			default:
				return cancelJob(ctx, tx, job)
			}
		})
	})
	if err != nil {
		return api.Job{}, err
	}
	return s.jobs.GetJob(ctx, bookerID, jobID)
}

// cancelJob cancels a job that has not started, as its booker.
func cancelJob(ctx context.Context, tx *postgres.Tx, job db.Job) error {
	if err := setJobStatus(ctx, tx, job.ID, db.JobStatusCancelled); err != nil {
		return err
	}
	if job.Status == db.JobStatusBooked {
		booking, err := tx.GetJobBooking(ctx, job.ID)
		if err != nil {
			return fmt.Errorf("get booking of job %s: %w", job.ID, err)
		}
		settlement := jobmodel.GetCancellationSettlement(job.StartsAt, tx.Now)
		return cancelBooking(ctx, tx, job, booking, job.BookerID, settlement)
	}
	if err := refundPendingOffer(ctx, tx, job, db.OfferStatusCancelled); err != nil {
		return err
	}
	return declineApplicants(ctx, tx, job, jobCancelled)
}

// expireJob closes a job that has reached its start without a booking.
func expireJob(ctx context.Context, tx *postgres.Tx, job db.Job) error {
	if err := setJobStatus(ctx, tx, job.ID, db.JobStatusExpired); err != nil {
		return err
	}
	if err := refundPendingOffer(ctx, tx, job, db.OfferStatusExpired); err != nil {
		return err
	}
	if err := declineApplicants(ctx, tx, job, jobExpired); err != nil {
		return err
	}
	return notifications.Create(ctx, tx, newJobNotification(api.NotificationTypeJobExpired, job), job.BookerID)
}

// refundPendingOffer gives the pending offer of job, if any, the final status and refunds its hold.
// Its recipient is told along with the other applicants.
func refundPendingOffer(ctx context.Context, tx *postgres.Tx, job db.Job, status db.OfferStatus) error {
	offer, err := postgres.MapOptional(tx.GetPendingOffer(ctx, job.ID))
	if err != nil {
		return fmt.Errorf("get pending offer of job %s: %w", job.ID, err)
	}
	if offer == nil {
		return nil
	}
	if err := tx.SetOfferStatus(ctx, db.SetOfferStatusParams{ID: offer.ID, Status: status}); err != nil {
		return fmt.Errorf("close offer %s: %w", offer.ID, err)
	}
	return payments.EnqueueSettlement(ctx, tx, offer.BookingID, db.SettlementTypeRefund)
}

// declineApplicants declines every active application of job and tells its performer why.
func declineApplicants(ctx context.Context, tx *postgres.Tx, job db.Job, outcome jobOutcome) error {
	performerIDs, err := tx.DeclineActiveApplications(ctx, db.DeclineActiveApplicationsParams{
		JobID:         job.ID,
		DeclineReason: outcome.declineReason,
	})
	if err != nil {
		return fmt.Errorf("decline applications of job %s: %w", job.ID, err)
	}
	if err := chat.AppendEvents(ctx, tx, job, outcome.eventType, performerIDs); err != nil {
		return err
	}
	return notifications.Create(ctx, tx, newJobNotification(outcome.notificationType, job), performerIDs...)
}

func setJobStatus(ctx context.Context, tx *postgres.Tx, jobID uuid.UUID, status db.JobStatus) error {
	if err := tx.SetJobStatus(ctx, db.SetJobStatusParams{ID: jobID, Status: status}); err != nil {
		return fmt.Errorf("set status of job %s to %s: %w", jobID, status, err)
	}
	return nil
}

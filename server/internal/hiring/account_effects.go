package hiring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/payments"
	"understudy/server/internal/postgres"
)

// ApplyBlock cancels the pending offers and withdraws the applications between two users, in both
// directions. Bookings and their fees are unaffected. The caller has locked both users and inserted
// the block.
func ApplyBlock(ctx context.Context, tx *postgres.Tx, blockerID, blockedID uuid.UUID) error {
	jobIDs, err := tx.LockJobsBetweenUsers(ctx, []uuid.UUID{blockerID, blockedID})
	if err != nil {
		return fmt.Errorf("lock jobs between users %s and %s: %w", blockerID, blockedID, err)
	}
	return runJobCommands(ctx, tx, jobIDs, func(job db.Job) error {
		if job.BookerID == blockerID {
			return removePerformer(ctx, tx, job, blockedID, blockerID)
		}
		return removePerformer(ctx, tx, job, blockerID, blockerID)
	})
}

// ApplySuspension cancels the unfilled jobs of userID, their pending offers and their applications.
// Bookings are unaffected. The caller has locked the user.
func ApplySuspension(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	jobIDs, err := tx.LockUserJobs(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock jobs of user %s: %w", userID, err)
	}
	return runJobCommands(ctx, tx, jobIDs, func(job db.Job) error {
		if !jobmodel.IsListed(job, tx.Now) {
			return nil
		}
		return removeUser(ctx, tx, job, userID)
	})
}

// ApplyDeletion removes userID from every job that has not started, under the ordinary cancellation
// rules, and erases their text and payout details. Started bookings settle normally. The caller has
// locked the user and has not yet anonymised the row.
func ApplyDeletion(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	jobIDs, err := tx.LockUserJobs(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock jobs of user %s: %w", userID, err)
	}
	err = runJobCommands(ctx, tx, jobIDs, func(job db.Job) error {
		if !jobmodel.IsCancellable(job, tx.Now) {
			return nil
		}
		return removeUser(ctx, tx, job, userID)
	})
	if err != nil {
		return err
	}
	if err := tx.EraseApplicationMessages(ctx, userID); err != nil {
		return fmt.Errorf("erase application messages of user %s: %w", userID, err)
	}
	if err := tx.EraseDisputeTexts(ctx, userID); err != nil {
		return fmt.Errorf("erase dispute texts of user %s: %w", userID, err)
	}
	return payments.EraseUserData(ctx, tx, userID)
}

func runJobCommands(ctx context.Context, tx *postgres.Tx, jobIDs []uuid.UUID, command func(job db.Job) error) error {
	for _, jobID := range jobIDs {
		if err := runJobCommand(ctx, tx, jobID, command); err != nil {
			return fmt.Errorf("update job %s: %w", jobID, err)
		}
	}
	return nil
}

// removeUser ends whichever part userID has in a job that has not started.
func removeUser(ctx context.Context, tx *postgres.Tx, job db.Job, userID uuid.UUID) error {
	switch userID {
	case job.BookerID:
		return cancelJob(ctx, tx, job)
	case convert.ValueOrZero(job.BookedPerformerID):
		booking, err := tx.GetJobBooking(ctx, job.ID)
		if err != nil {
			return fmt.Errorf("get booking: %w", err)
		}
		return cancelBookingAsPerformer(ctx, tx, job, booking)
	default:
		return removePerformer(ctx, tx, job, userID, userID)
	}
}

// removePerformer withdraws the active application of performerID, with its pending offer. An offer
// queue skips them when it reaches their entry.
func removePerformer(ctx context.Context, tx *postgres.Tx, job db.Job, performerID, actorID uuid.UUID) error {
	application, err := findApplication(ctx, tx, job.ID, performerID)
	if err != nil {
		return err
	}
	if application == nil || !jobmodel.IsActiveApplication(*application) {
		return nil
	}
	if application.Status == db.ApplicationStatusApplied {
		return withdrawApplication(ctx, tx, job, performerID)
	}
	offer, err := tx.GetPendingOffer(ctx, job.ID)
	if err != nil {
		return fmt.Errorf("get pending offer: %w", err)
	}
	return removeRecipient(ctx, tx, job, offer, offerCancellation, actorID)
}

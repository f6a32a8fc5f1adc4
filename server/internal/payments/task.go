package payments

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

var errNothingToRetry = apperror.New(
	api.ErrorCodeInvalidTransition,
	"payment has no outstanding hold, release or refund",
)

// processTask makes whichever provider calls a payment still needs. It is safe to run repeatedly
// and concurrently.
type processTask struct {
	PaymentID uuid.UUID `json:"paymentId"`
}

func (processTask) Kind() string { return "process_payment" }

// InsertOpts lifts River's limit of 25 attempts, after which money would stay held.
func (processTask) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: math.MaxInt16} }

// RegisterWorkers adds the worker that reconciles holds and carries out settlements.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, task *river.Job[processTask]) error {
		if err := s.processPayment(ctx, task.Args.PaymentID); err != nil {
			return fmt.Errorf("process payment %s: %w", task.Args.PaymentID, err)
		}
		return nil
	}))
}

// RetryPayment enqueues another attempt at an unsettled payment, for the operator.
func RetryPayment(ctx context.Context, tx *postgres.Tx, paymentID uuid.UUID) error {
	payment, err := tx.GetPayment(ctx, paymentID)
	if err != nil {
		return postgres.MapNotFound(err)
	}
	if payment.Status != db.PaymentStatusPending && !isSettlementDue(payment) {
		return errNothingToRetry
	}
	return tx.EnqueueTask(ctx, processTask{PaymentID: paymentID})
}

func (s *Service) processPayment(ctx context.Context, paymentID uuid.UUID) error {
	if s.provider == nil {
		return errProviderUnavailable
	}
	payment, err := s.database.GetPayment(ctx, paymentID)
	if err != nil {
		return err
	}
	if payment.Status == db.PaymentStatusPending {
		if payment, err = s.HoldPayment(ctx, payment); err != nil {
			return err
		}
	}
	if !isSettlementDue(payment) {
		return nil
	}
	if isRelease(payment) {
		return s.releasePayment(ctx, payment)
	}
	return s.refundPayment(ctx, payment)
}

func isSettlementDue(payment db.Payment) bool {
	return payment.Status == db.PaymentStatusHeld && payment.SettlementType != nil
}

package payments

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
	"understudy/server/internal/realtime"
)

// reconciliationDelay lets the request that created a payment finish its own provider call.
const reconciliationDelay = providerTimeout + 2*time.Second

// lateHoldThreshold is the age of an offer from which its recipient may have seen it unpaid.
const lateHoldThreshold = 30 * time.Second

// ErrHoldUnconfirmed means that the provider gave no definite answer. The payment stays pending,
// and its task records the outcome.
var ErrHoldUnconfirmed = errors.New("outcome of the hold is unknown")

// CreatePayment inserts a pending payment of offer's fee, with the task that reconciles it.
// The caller holds the job lock, and calls HoldPayment after the commit.
func (s *Service) CreatePayment(ctx context.Context, tx *postgres.Tx, job db.Job, offer db.Offer) (db.Payment, error) {
	if s.provider == nil {
		return db.Payment{}, errProviderUnavailable
	}
	payment, err := tx.CreatePayment(ctx, db.CreatePaymentParams{
		ID:          uuid.Must(uuid.NewV7()),
		JobID:       job.ID,
		BookingID:   offer.BookingID,
		PayerID:     job.BookerID,
		AmountMinor: offer.FeeMinor,
		Currency:    job.Currency,
		CreatedAt:   tx.Now,
	})
	if err != nil {
		return db.Payment{}, fmt.Errorf("create payment for offer %s: %w", offer.ID, err)
	}
	return payment, tx.EnqueueDelayedTask(ctx, processTask{PaymentID: payment.ID}, reconciliationDelay)
}

// HoldPayment asks the provider to hold a pending payment, and returns the payment as held or failed.
func (s *Service) HoldPayment(ctx context.Context, payment db.Payment) (db.Payment, error) {
	providerCtx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	providerRef, err := s.provider.Hold(providerCtx, newTransferRequest(payment, "hold", payment.PayerID))
	decline, isDeclined := errors.AsType[*DeclinedError](err)
	if err != nil && !isDeclined {
		return payment, fmt.Errorf("hold payment %s: %w: %w", payment.ID, ErrHoldUnconfirmed, err)
	}

	return postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (db.Payment, error) {
		payment, err := lockPayment(ctx, tx, payment)
		if err != nil || payment.Status != db.PaymentStatusPending {
			return payment, err
		}
		if isDeclined {
			payment, err = tx.SetPaymentFailed(ctx, db.SetPaymentFailedParams{ID: payment.ID, FailureReason: decline.Reason})
		} else {
			payment, err = tx.SetPaymentHeld(ctx, db.SetPaymentHeldParams{ID: payment.ID, ProviderRef: providerRef})
		}
		if err != nil {
			return payment, fmt.Errorf("record hold: %w", err)
		}
		if err := notifyHoldOutcome(ctx, tx, payment); err != nil {
			return payment, err
		}
		return payment, realtime.PublishJobUpdated(ctx, tx, payment.JobID)
	})
}

// notifyHoldOutcome tells the booker that a pending offer is still unpaid, or its recipient that
// it has been paid late.
func notifyHoldOutcome(ctx context.Context, tx *postgres.Tx, payment db.Payment) error {
	offer, err := tx.GetPendingOffer(ctx, payment.JobID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil || offer.BookingID != payment.BookingID {
		return err
	}
	notification := newNotification(api.NotificationTypePaymentFailed, payment)
	notification.RefType, notification.RefID = api.NotificationRefTypeOffer, offer.ID
	if payment.Status == db.PaymentStatusFailed {
		return notifications.Create(ctx, tx, notification, payment.PayerID)
	}
	if tx.Now.Sub(offer.CreatedAt) < lateHoldThreshold {
		return nil
	}
	notification.Type, notification.ActorID = api.NotificationTypeOfferReceived, &payment.PayerID
	notification.Parameters.DeadlineAt, notification.Parameters.IsPaidLate = &offer.ExpiresAt, true
	return notifications.Create(ctx, tx, notification, offer.PerformerID)
}

// lockPayment locks the payee, if any, and the job of payment, and returns its current row.
func lockPayment(ctx context.Context, tx *postgres.Tx, payment db.Payment) (db.Payment, error) {
	if payment.PayeeID != nil {
		if _, err := tx.LockUser(ctx, *payment.PayeeID); err != nil {
			return payment, fmt.Errorf("lock payee of payment %s: %w", payment.ID, err)
		}
	}
	if _, err := tx.LockJob(ctx, payment.JobID); err != nil {
		return payment, fmt.Errorf("lock job of payment %s: %w", payment.ID, err)
	}
	return tx.GetPayment(ctx, payment.ID)
}

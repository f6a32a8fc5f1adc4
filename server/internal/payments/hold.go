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

// HoldPayment asks the provider to hold a pending payment, and returns the payment with its outcome.
func (s *Service) HoldPayment(ctx context.Context, payment db.Payment) (db.Payment, error) {
	providerCtx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	providerRef, err := s.provider.Hold(providerCtx, newTransferRequest(payment, "hold", payment.PayerID))
	decline, isDeclined := errors.AsType[*DeclinedError](err)
	if err != nil && !isDeclined {
		return payment, fmt.Errorf("hold payment %s: %w: %w", payment.ID, ErrHoldUnconfirmed, err)
	}

	err = s.updatePayment(ctx, payment, func(tx *postgres.Tx, _ db.Payment) error {
		if isDeclined {
			return recordHoldFailure(ctx, tx, payment, decline.Reason)
		}
		return recordHold(ctx, tx, payment, providerRef)
	})
	if err != nil {
		return payment, fmt.Errorf("record hold of payment %s: %w", payment.ID, err)
	}
	return s.database.GetPayment(ctx, payment.ID)
}

// recordHold also tells the recipient of a pending offer that was paid late.
func recordHold(ctx context.Context, tx *postgres.Tx, payment db.Payment, providerRef string) error {
	if err := tx.SetPaymentHeld(ctx, db.SetPaymentHeldParams{ID: payment.ID, ProviderRef: providerRef}); err != nil {
		return err
	}
	offer, err := postgres.MapOptional(tx.GetPendingOfferByBooking(ctx, payment.BookingID))
	if err != nil {
		return fmt.Errorf("get pending offer: %w", err)
	}
	if offer == nil || tx.Now.Sub(offer.CreatedAt) < lateHoldThreshold {
		return nil
	}
	notification := newNotification(api.NotificationTypeOfferReceived, payment)
	notification.RefType, notification.RefID = api.NotificationRefTypeOffer, offer.ID
	notification.ActorID = &payment.PayerID
	notification.Parameters.DeadlineAt = &offer.ExpiresAt
	notification.Parameters.IsPaidLate = true
	return notifications.Create(ctx, tx, notification, offer.PerformerID)
}

// recordHoldFailure also tells the booker if their offer is still pending, and so unpaid.
func recordHoldFailure(ctx context.Context, tx *postgres.Tx, payment db.Payment, reason string) error {
	if err := tx.SetPaymentFailed(ctx, db.SetPaymentFailedParams{ID: payment.ID, FailureReason: reason}); err != nil {
		return err
	}
	offer, err := postgres.MapOptional(tx.GetPendingOfferByBooking(ctx, payment.BookingID))
	if err != nil {
		return fmt.Errorf("get pending offer: %w", err)
	}
	if offer == nil {
		return nil
	}
	notification := newNotification(api.NotificationTypePaymentFailed, payment)
	notification.RefType, notification.RefID = api.NotificationRefTypeOffer, offer.ID
	return notifications.Create(ctx, tx, notification, payment.PayerID)
}

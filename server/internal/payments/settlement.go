package payments

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
)

// forfeitureDelay is how long after its payee's deletion a declined release is still retried.
const forfeitureDelay = 7 * 24 * time.Hour

// EnqueueSettlement decides the outcome of the fee paid for bookingID and enqueues the task that
// carries it out. A pending payment is settled once it is held. Nothing happens if the fee was not
// paid or its outcome is already decided. The caller holds the job lock.
func EnqueueSettlement(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID, settlement db.SettlementType) error {
	payment, err := tx.SetSettlementType(ctx, db.SetSettlementTypeParams{
		BookingID:      bookingID,
		SettlementType: settlement,
	})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("set settlement of booking %s: %w", bookingID, err)
	}
	if isRelease(payment) {
		if err := requestMissingPayoutAccount(ctx, tx, payment); err != nil {
			return err
		}
	}
	return tx.EnqueueTask(ctx, processTask{PaymentID: payment.ID})
}

func (s *Service) refundPayment(ctx context.Context, payment db.Payment) error {
	providerCtx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	request := newTransferRequest(payment, "refund", payment.PayerID)
	providerErr := s.provider.Refund(providerCtx, request, payment.ProviderRef)
	return s.recordSettlementOutcome(ctx, payment, providerErr)
}

// releasePayment leaves a release without a payout account for SetPayoutAccount to enqueue again.
// A deleted payee can neither add nor correct an account, so their release becomes a refund.
func (s *Service) releasePayment(ctx context.Context, payment db.Payment) error {
	// The lock waits for a concurrent SetPayoutAccount or deletion, which may not have seen this release.
	payee, err := s.database.LockUser(ctx, *payment.PayeeID)
	if err != nil {
		return fmt.Errorf("get payee: %w", err)
	}
	isDeleted := payee.DeletedAt != nil
	if payee.PayoutAccountID == nil && isDeleted {
		return s.convertToRefund(ctx, payment)
	}
	if payee.PayoutAccountID == nil {
		return nil
	}

	providerCtx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	request := newTransferRequest(payment, "release", payee.ID)
	providerErr := s.provider.Release(providerCtx, request, payment.ProviderRef, *payee.PayoutAccountID)

	_, isDeclined := errors.AsType[*DeclinedError](providerErr)
	if isDeclined && isDeleted && s.database.Now().Sub(*payee.DeletedAt) >= forfeitureDelay {
		return s.convertToRefund(ctx, payment)
	}
	return s.recordSettlementOutcome(ctx, payment, providerErr)
}

func (s *Service) convertToRefund(ctx context.Context, payment db.Payment) error {
	return s.updatePayment(ctx, payment, func(tx *postgres.Tx, _ db.Payment) error {
		if err := tx.ConvertReleaseToRefund(ctx, payment.ID); err != nil {
			return fmt.Errorf("convert release to refund: %w", err)
		}
		return tx.EnqueueTask(ctx, processTask{PaymentID: payment.ID})
	})
}

// recordSettlementOutcome returns any providerErr, which makes the task retry.
func (s *Service) recordSettlementOutcome(ctx context.Context, payment db.Payment, providerErr error) error {
	decline, isDeclined := errors.AsType[*DeclinedError](providerErr)
	if providerErr != nil && !isDeclined {
		return providerErr
	}
	err := s.updatePayment(ctx, payment, func(tx *postgres.Tx, current db.Payment) error {
		if isDeclined {
			return recordSettlementFailure(ctx, tx, current, decline.Reason)
		}
		return recordSettlement(ctx, tx, payment)
	})
	return errors.Join(providerErr, err)
}

// recordSettlement stores payment's settlement type too, because a concurrent attempt may have
// converted the release that the provider has just confirmed.
func recordSettlement(ctx context.Context, tx *postgres.Tx, payment db.Payment) error {
	status, recipientID := db.PaymentStatusRefunded, payment.PayerID
	notificationType := api.NotificationTypePaymentRefunded
	if isRelease(payment) {
		status, recipientID = db.PaymentStatusReleased, *payment.PayeeID
		notificationType = api.NotificationTypePaymentReleased
	}
	err := tx.SetPaymentSettled(ctx, db.SetPaymentSettledParams{
		ID:             payment.ID,
		Status:         status,
		SettlementType: payment.SettlementType,
		SettledAt:      tx.Now,
	})
	if err != nil {
		return fmt.Errorf("record settlement: %w", err)
	}
	if err := eraseDeletedPayeeAccount(ctx, tx, payment); err != nil {
		return err
	}
	return notifications.Create(ctx, tx, newNotification(notificationType, payment), recipientID)
}

// recordSettlementFailure keeps reason for the operator. The first decline of a release also asks
// the payee to check their payout account.
func recordSettlementFailure(ctx context.Context, tx *postgres.Tx, payment db.Payment, reason string) error {
	err := tx.SetSettlementFailure(ctx, db.SetSettlementFailureParams{ID: payment.ID, FailureReason: reason})
	if err != nil {
		return fmt.Errorf("record declined settlement: %w", err)
	}
	if isRelease(payment) && payment.FailureReason == nil {
		return requestPayoutAccount(ctx, tx, payment)
	}
	return nil
}

func isRelease(payment db.Payment) bool {
	return convert.ValueOrZero(payment.SettlementType) == db.SettlementTypeRelease
}

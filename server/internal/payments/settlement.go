package payments

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
	"understudy/server/internal/realtime"
)

// EnqueueSettlement decides the outcome of the fee paid for bookingID and enqueues the task that
// carries it out. A pending payment is settled once it is held. Nothing happens if the fee was not
// paid or its outcome is already decided. The caller holds the job lock.
func EnqueueSettlement(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID, settlementType db.SettlementType) error {
	payment, err := tx.SetSettlementType(ctx, db.SetSettlementTypeParams{BookingID: bookingID, SettlementType: settlementType})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("set settlement of booking %s: %w", bookingID, err)
	}
	if err := tx.EnqueueTask(ctx, processTask{PaymentID: payment.ID}); err != nil || !isRelease(payment) {
		return err
	}
	payee, err := tx.GetUser(ctx, *payment.PayeeID)
	if err != nil || payee.PayoutAccountID != nil {
		return err
	}
	return requestPayoutAccount(ctx, tx, payment)
}

// settlePayment carries out the settlement of a held payment. A release without a payout account
// is left for SetPayoutAccount to enqueue again.
func (s *Service) settlePayment(ctx context.Context, payment db.Payment) error {
	var payoutAccountID *string
	err := s.database.RunTx(ctx, func(tx *postgres.Tx) (err error) {
		payment, payoutAccountID, err = prepareSettlement(ctx, tx, payment)
		return err
	})
	if err != nil || payment.Status != db.PaymentStatusHeld || (isRelease(payment) && payoutAccountID == nil) {
		return err
	}

	providerErr := s.requestSettlement(ctx, payment, payoutAccountID)
	decline, isDeclined := errors.AsType[*DeclinedError](providerErr)
	if providerErr != nil && !isDeclined {
		return providerErr
	}
	err = s.database.RunTx(ctx, func(tx *postgres.Tx) error {
		payment, err := lockPayment(ctx, tx, payment)
		if err != nil || payment.Status != db.PaymentStatusHeld {
			return err
		}
		if isDeclined {
			return recordSettlementFailure(ctx, tx, payment, decline.Reason)
		}
		return recordSettlement(ctx, tx, payment)
	})
	return errors.Join(providerErr, err)
}

// prepareSettlement returns the current payment and, for a release, the payee's payout account.
// The release to a deleted payee who left no payout account becomes a refund.
func prepareSettlement(ctx context.Context, tx *postgres.Tx, payment db.Payment) (db.Payment, *string, error) {
	payment, err := lockPayment(ctx, tx, payment)
	if err != nil || payment.Status != db.PaymentStatusHeld || !isRelease(payment) {
		return payment, nil, err
	}
	payee, err := tx.GetUser(ctx, *payment.PayeeID)
	if err == nil && payee.DeletedAt != nil && payee.PayoutAccountID == nil {
		payment, err = tx.ConvertReleaseToRefund(ctx, payment.ID)
	}
	return payment, payee.PayoutAccountID, err
}

func (s *Service) requestSettlement(ctx context.Context, payment db.Payment, payoutAccountID *string) error {
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	if isRelease(payment) {
		return s.provider.Release(ctx, newTransferRequest(payment, "release", *payment.PayeeID), payment.ProviderRef, *payoutAccountID)
	}
	return s.provider.Refund(ctx, newTransferRequest(payment, "refund", payment.PayerID), payment.ProviderRef)
}

func recordSettlement(ctx context.Context, tx *postgres.Tx, payment db.Payment) error {
	status, notificationType, recipientID := db.PaymentStatusRefunded, api.NotificationTypePaymentRefunded, payment.PayerID
	if isRelease(payment) {
		status, notificationType, recipientID = db.PaymentStatusReleased, api.NotificationTypePaymentReleased, *payment.PayeeID
	}
	if err := tx.SetPaymentSettled(ctx, db.SetPaymentSettledParams{ID: payment.ID, Status: status, SettledAt: tx.Now}); err != nil {
		return fmt.Errorf("record settlement: %w", err)
	}
	if err := eraseDeletedPayeeAccount(ctx, tx, payment); err != nil {
		return err
	}
	if err := notifications.Create(ctx, tx, newNotification(notificationType, payment), recipientID); err != nil {
		return err
	}
	return realtime.PublishJobUpdated(ctx, tx, payment.JobID)
}

// recordSettlementFailure keeps reason for the operator. The first refusal of a release also asks
// the payee to check their payout account.
func recordSettlementFailure(ctx context.Context, tx *postgres.Tx, payment db.Payment, reason string) error {
	if err := tx.SetSettlementFailure(ctx, db.SetSettlementFailureParams{ID: payment.ID, FailureReason: reason}); err != nil {
		return fmt.Errorf("record declined settlement: %w", err)
	}
	if isRelease(payment) && payment.FailureReason == nil {
		if err := requestPayoutAccount(ctx, tx, payment); err != nil {
			return err
		}
	}
	return realtime.PublishJobUpdated(ctx, tx, payment.JobID)
}

func isRelease(payment db.Payment) bool {
	return convert.ValueOrZero(payment.SettlementType) == db.SettlementTypeRelease
}

package payments

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

var (
	separatorPattern     = regexp.MustCompile(`[\s\p{Zs}\p{Pd}./]`)
	accountNumberPattern = regexp.MustCompile(`^[0-9A-Z]{4,34}$`)
	bankCodePattern      = regexp.MustCompile(`^[0-9A-Z]*$`)
)

// SetPayoutAccount sends bank details to the provider, keeps the account's id and last four
// digits, and enqueues the releases that were waiting for them.
func (s *Service) SetPayoutAccount(
	ctx context.Context,
	userID uuid.UUID,
	body api.PayoutAccountRequest,
) (api.User, error) {
	request, err := newPayoutAccountRequest(userID, body)
	if err != nil {
		return api.User{}, err
	}
	accountID, err := s.addPayoutAccount(ctx, request)
	if err != nil {
		return api.User{}, err
	}
	return postgres.RunTxValue(ctx, s.database, func(tx *postgres.Tx) (api.User, error) {
		if _, err := profiles.LockActiveUser(ctx, tx, userID); err != nil {
			return api.User{}, err
		}
		err := tx.SetPayoutAccount(ctx, db.SetPayoutAccountParams{
			ID:        userID,
			AccountID: accountID,
			LastFour:  request.AccountNumber[len(request.AccountNumber)-4:],
		})
		if err != nil {
			return api.User{}, fmt.Errorf("set payout account of user %s: %w", userID, err)
		}
		if err := tx.ClearReleaseFailures(ctx, userID); err != nil {
			return api.User{}, fmt.Errorf("clear release failures of user %s: %w", userID, err)
		}
		if err := enqueueDueReleases(ctx, tx, userID); err != nil {
			return api.User{}, err
		}
		return profiles.LoadUser(ctx, tx.Queries, tx.Now, userID)
	})
}

// EraseUserData removes the payout details of a user who is being deleted. The provider's account
// id stays until their last held fee is settled. Without one, their due releases become refunds.
func EraseUserData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := tx.ErasePayoutAccount(ctx, userID); err != nil {
		return fmt.Errorf("erase payout account of user %s: %w", userID, err)
	}
	return enqueueDueReleases(ctx, tx, userID)
}

func (s *Service) addPayoutAccount(ctx context.Context, request PayoutAccountRequest) (string, error) {
	if s.provider == nil {
		return "", errProviderUnavailable
	}
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	accountID, err := s.provider.AddPayout(ctx, request)
	if decline, isDeclined := errors.AsType[*DeclinedError](err); isDeclined {
		return "", apperror.NewWithReason(
			api.ErrorCodePayoutAccountRejected,
			"provider rejected the payout account",
			decline.Reason,
		)
	}
	if err != nil {
		return "", fmt.Errorf("%w: %w", errProviderUnavailable, err)
	}
	return accountID, nil
}

func newPayoutAccountRequest(userID uuid.UUID, body api.PayoutAccountRequest) (PayoutAccountRequest, error) {
	request := PayoutAccountRequest{
		IdempotencyKey: fmt.Sprintf("%s:%s:add_payout", userID, body.ID),
		UserID:         userID,
		AccountHolder:  strings.TrimSpace(body.AccountHolder),
		AccountNumber:  normalizeBankIdentifier(body.AccountNumber),
		BankCode:       normalizeBankIdentifier(convert.ValueOrZero(body.BankCode)),
	}
	var fieldErrors apperror.FieldErrors
	if !accountNumberPattern.MatchString(request.AccountNumber) {
		fieldErrors.Add("accountNumber", api.FieldErrorCodeInvalid, "must have 4 to 34 letters or digits")
	}
	if !bankCodePattern.MatchString(request.BankCode) {
		fieldErrors.Add("bankCode", api.FieldErrorCodeInvalid, "must have only letters and digits")
	}
	return request, fieldErrors.Err()
}

func normalizeBankIdentifier(text string) string {
	return strings.ToUpper(separatorPattern.ReplaceAllString(text, ""))
}

func enqueueDueReleases(ctx context.Context, tx *postgres.Tx, payeeID uuid.UUID) error {
	paymentIDs, err := tx.ListDueReleaseIDs(ctx, payeeID)
	if err != nil {
		return fmt.Errorf("list due releases of user %s: %w", payeeID, err)
	}
	for _, paymentID := range paymentIDs {
		if err := tx.EnqueueTask(ctx, processTask{PaymentID: paymentID}); err != nil {
			return err
		}
	}
	return nil
}

func requestPayoutAccount(ctx context.Context, tx *postgres.Tx, payment db.Payment) error {
	notification := newNotification(api.NotificationTypePayoutAccountRequired, payment)
	notification.RefType = api.NotificationRefTypePayoutAccount
	return notifications.Create(ctx, tx, notification, *payment.PayeeID)
}

func requestMissingPayoutAccount(ctx context.Context, tx *postgres.Tx, payment db.Payment) error {
	payee, err := tx.GetUser(ctx, *payment.PayeeID)
	if err != nil {
		return fmt.Errorf("get payee of payment %s: %w", payment.ID, err)
	}
	if payee.PayoutAccountID != nil {
		return nil
	}
	return requestPayoutAccount(ctx, tx, payment)
}

func eraseDeletedPayeeAccount(ctx context.Context, tx *postgres.Tx, payment db.Payment) error {
	if payment.PayeeID == nil {
		return nil
	}
	payee, err := tx.GetUser(ctx, *payment.PayeeID)
	if err != nil {
		return fmt.Errorf("get payee of payment %s: %w", payment.ID, err)
	}
	if payee.DeletedAt == nil {
		return nil
	}
	return tx.ErasePayoutAccount(ctx, payee.ID)
}

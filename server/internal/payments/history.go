package payments

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
)

// GetPayment returns a payment to its payer or payee.
func (s *Service) GetPayment(ctx context.Context, userID, paymentID uuid.UUID) (api.Payment, error) {
	detail, err := s.database.GetPaymentDetail(ctx, db.GetPaymentDetailParams{ID: paymentID, UserID: userID})
	if err != nil {
		return api.Payment{}, postgres.MapNotFound(err)
	}
	return toPayment(detail, userID), nil
}

// ListPayments returns the payments that userID made or earned, newest first.
func (s *Service) ListPayments(
	ctx context.Context,
	userID uuid.UUID,
	params api.ListPaymentsParams,
) (api.PaymentPage, error) {
	page, err := postgres.ParsePage(params.Cursor, params.Limit, postgres.NewestFirst)
	if err != nil {
		return api.PaymentPage{}, err
	}
	direction := convert.ValueOrZero(params.Direction)
	details, err := s.database.ListPaymentDetails(ctx, db.ListPaymentDetailsParams{
		UserID:        userID,
		IncludeSpent:  direction != api.PaymentDirectionEarned,
		IncludeEarned: direction != api.PaymentDirectionSpent,
		AfterTime:     page.After.Time,
		AfterID:       page.After.ID,
		RowLimit:      page.RowLimit(),
	})
	if err != nil {
		return api.PaymentPage{}, fmt.Errorf("list payments of user %s: %w", userID, err)
	}
	details, nextCursor := postgres.TrimPage(page, details, func(detail db.PaymentDetail) postgres.TimeKey {
		return postgres.TimeKey{Time: detail.CreatedAt, ID: detail.ID}
	})
	items := convert.Slice(details, func(detail db.PaymentDetail) api.Payment { return toPayment(detail, userID) })
	return api.PaymentPage{Items: items, NextCursor: nextCursor}, nil
}

func toPayment(detail db.PaymentDetail, viewerID uuid.UUID) api.Payment {
	payment := api.Payment{
		ID:                    detail.ID,
		BookingID:             detail.BookingID,
		JobID:                 detail.JobID,
		JobTitle:              detail.JobTitle,
		VenueName:             detail.VenueName,
		JobDate:               types.Date{Time: detail.JobDate},
		Direction:             api.PaymentDirectionSpent,
		AmountMinor:           detail.AmountMinor,
		Currency:              detail.Currency,
		Status:                api.PaymentStatus(detail.Status),
		SettlementType:        convert.StringPointer[api.SettlementType](detail.SettlementType),
		ProviderRef:           detail.ProviderRef,
		PayerName:             detail.PayerName,
		PayeeName:             detail.PayeeName,
		AwaitingPayoutAccount: detail.AwaitingPayoutAccount,
		Disputed:              detail.Disputed,
		CreatedAt:             detail.CreatedAt,
		SettledAt:             detail.SettledAt,
	}
	if viewerID != detail.PayerID {
		payment.Direction = api.PaymentDirectionEarned
	}
	// A failure reason describes the payee's account for a release, and the payer's card otherwise.
	declinedUserID := detail.PayerID
	if convert.ValueOrZero(detail.SettlementType) == db.SettlementTypeRelease {
		declinedUserID = *detail.PayeeID
	}
	if viewerID == declinedUserID {
		payment.FailureReason = detail.FailureReason
	}
	if detail.PayeeID != nil && detail.SettlementType == nil && !detail.Disputed {
		payment.PayoutDate = &types.Date{Time: jobmodel.GetPayoutDate(detail.JobEndsAt, detail.TimeZone)}
	}
	return payment
}

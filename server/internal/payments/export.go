package payments

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"regexp"
	"time"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\ufeff"

var csvHeader = []string{
	"Job date", "Job", "Venue", "Type", "Booker", "Performer", "Amount", "Currency", "Status",
	"Paid (UTC)", "Settled (UTC)", "Reference",
}

// formulaPattern matches a formula's first character wherever a spreadsheet may start a cell. In
// many locales a semicolon or a tab separates cells, whatever the quoting.
var formulaPattern = regexp.MustCompile(`(^|[;\t\r\n])([\p{Zs}"]*[=+\-@＝＋－＠])`)

// ExportPayments returns as CSV the payments of userID for the jobs in a date range. Attempts that
// moved no money are left out.
func (s *Service) ExportPayments(
	ctx context.Context,
	userID uuid.UUID,
	params api.ExportPaymentsParams,
) (*bytes.Buffer, error) {
	if params.DateTo.Before(params.DateFrom.Time) {
		return nil, apperror.NewFieldError("dateTo", api.FieldErrorCodeNotAfterStart, "must not be before dateFrom")
	}
	details, err := s.database.ListPaymentDetailsByJobDate(ctx, db.ListPaymentDetailsByJobDateParams{
		UserID: userID, DateFrom: params.DateFrom.Time, DateTo: params.DateTo.Time,
	})
	if err != nil {
		return nil, fmt.Errorf("list payments of user %s: %w", userID, err)
	}
	records := [][]string{csvHeader}
	for _, detail := range details {
		record, err := toCSVRecord(toPayment(detail, userID))
		if err != nil {
			return nil, fmt.Errorf("format payment %s: %w", detail.ID, err)
		}
		records = append(records, record)
	}
	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	return output, writer.WriteAll(records)
}

func toCSVRecord(payment api.Payment) ([]string, error) {
	amount, err := currency.NewAmountFromInt64(payment.AmountMinor, payment.Currency)
	if err != nil {
		return nil, err
	}
	settledAt := ""
	if payment.SettledAt != nil {
		settledAt = payment.SettledAt.Format(time.DateTime)
	}
	return convert.Slice([]string{
		payment.JobDate.String(), payment.JobTitle, payment.VenueName, string(payment.Direction),
		payment.PayerName, convert.ValueOrZero(payment.PayeeName), amount.Number(), payment.Currency,
		string(payment.Status), payment.CreatedAt.Format(time.DateTime), settledAt, payment.ProviderRef,
	}, escapeFormulas), nil
}

// escapeFormulas inserts the apostrophe that makes a spreadsheet read a cell as text.
func escapeFormulas(text string) string {
	return formulaPattern.ReplaceAllString(text, "$1'$2")
}

package payments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
)

const (
	// summedMonthCount covers both the calendar year and the chart.
	summedMonthCount = 12
	chartMonthCount  = 6
)

// GetTotals sums the held and released fees of userID. Months follow the user's home time zone.
func (s *Service) GetTotals(ctx context.Context, userID uuid.UUID) (api.PaymentTotals, error) {
	user, err := s.database.GetUser(ctx, userID)
	if err != nil {
		return api.PaymentTotals{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	now := s.database.Now().In(geo.MustLoadZone(user.TimeZone))
	monthStarts := make([]time.Time, summedMonthCount)
	for index := range monthStarts {
		month := now.Month() - time.Month(summedMonthCount-1-index)
		monthStarts[index] = time.Date(now.Year(), month, 1, 0, 0, 0, 0, now.Location())
	}
	sums, err := s.database.SumUserPayments(ctx, db.SumUserPaymentsParams{UserID: userID, MonthStarts: monthStarts})
	if err != nil {
		return api.PaymentTotals{}, fmt.Errorf("sum payments of user %s: %w", userID, err)
	}

	totals := api.PaymentTotals{Year: int32(now.Year()), Earned: []api.CurrencyTotals{}, Spent: []api.CurrencyTotals{}}
	for _, sum := range sums {
		if sum.IsPayer {
			totals.Spent = addSum(totals.Spent, sum, monthStarts)
		} else {
			totals.Earned = addSum(totals.Earned, sum, monthStarts)
		}
	}
	return totals, nil
}

// addSum adds sum to the totals of its currency. Sums must arrive ordered by currency.
func addSum(totals []api.CurrencyTotals, sum db.SumUserPaymentsRow, monthStarts []time.Time) []api.CurrencyTotals {
	const firstChartIndex = summedMonthCount - chartMonthCount
	if len(totals) == 0 || totals[len(totals)-1].Currency != sum.Currency {
		months := convert.Slice(monthStarts[firstChartIndex:], func(monthStart time.Time) api.MonthlyTotal {
			return api.MonthlyTotal{Month: monthStart.Format("2006-01")}
		})
		totals = append(totals, api.CurrencyTotals{Currency: sum.Currency, Months: months})
	}
	currencyTotals := &totals[len(totals)-1]
	if sum.MonthNumber == 0 {
		currencyTotals.HeldMinor = sum.AmountMinor
		return totals
	}
	monthIndex := sum.MonthNumber - 1
	if monthStarts[monthIndex].Year() == monthStarts[summedMonthCount-1].Year() {
		currencyTotals.ReleasedMinor += sum.AmountMinor
	}
	if monthIndex >= firstChartIndex {
		currencyTotals.Months[monthIndex-firstChartIndex].AmountMinor = sum.AmountMinor
	}
	return totals
}

package locale_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"understudy/server/internal/locale"
)

var fridayEvening = time.Date(2027, time.June, 11, 21, 5, 0, 0, time.UTC)

func TestFormatMoney(t *testing.T) {
	testCases := []struct {
		amountMinor                 int64
		currency, country, expected string
	}{
		{22000, "GBP", "GB", "£220"},
		{15040, "GBP", "GB", "£150.40"},
		{120000, "USD", "US", "$1,200"},
		{120000, "USD", "GB", "US$1,200"},
		{15000, "JPY", "JP", "¥15,000"},
		{12345, "KWD", "GB", "KWD\u00a012.345"},
		{15005, "DEM", "GB", "DEM 150.05"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			actual := locale.FormatMoney(testCase.amountMinor, testCase.currency, testCase.country)
			require.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFormatDateOrdersDayAndMonthByCountry(t *testing.T) {
	require.Equal(t, "Fri 11 June", locale.FormatDate(fridayEvening, "GB"))
	require.Equal(t, "Fri, June 11", locale.FormatDate(fridayEvening, "US"))
}

func TestFormatTimeChoosesClockStyleByCountry(t *testing.T) {
	require.Equal(t, "21:05", locale.FormatTime(fridayEvening, "GB"))
	require.Equal(t, "9:05 PM", locale.FormatTime(fridayEvening, "US"))
}

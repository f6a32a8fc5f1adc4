// Package locale formats values for display in English. A country is an ISO 3166-1 code.
package locale

import (
	"fmt"
	"slices"
	"time"

	"github.com/bojanz/currency"
	"github.com/nyaruka/phonenumbers"
)

var (
	twelveHourCountries = []string{
		"AE", "AU", "BD", "CA", "CO", "EG", "GH", "HK", "IN", "JM", "JO", "KR", "KW", "MX", "MY", "NZ", "PH", "PK",
		"PR", "QA", "SA", "SG", "TT", "TW", "US",
	}
	monthFirstCountries = []string{"CA", "PH", "PR", "US"}
)

// FormatMoney formats an amount as "£150.45", or as "£220" when it has no fractional part.
func FormatMoney(amountMinor int64, currencyCode, country string) string {
	amount, err := currency.NewAmountFromInt64(amountMinor, currencyCode)
	if err != nil {
		// A stored currencyCode becomes unknown when ISO 4217 withdraws it.
		return fmt.Sprintf("%s %d.%02d", currencyCode, amountMinor/100, amountMinor%100)
	}
	formatter := currency.NewFormatter(currency.Locale{Language: "en", Territory: country})
	if amount.Equal(amount.RoundTo(0, currency.RoundDown)) {
		formatter.MinDigits = 0
	}
	return formatter.Format(amount)
}

// FormatDate formats the calendar date of localTime as "Fri 11 June" or "Fri, June 11".
func FormatDate(localTime time.Time, country string) string {
	if slices.Contains(monthFirstCountries, country) {
		return localTime.Format("Mon, January 2")
	}
	return localTime.Format("Mon 2 January")
}

// FormatTime formats the time of day of localTime as "21:00" or "9:00 PM".
func FormatTime(localTime time.Time, country string) string {
	if slices.Contains(twelveHourCountries, country) {
		return localTime.Format("3:04 PM")
	}
	return localTime.Format("15:04")
}

// FormatPhone groups the digits of an E.164 number, as in "+44 7400 123456".
func FormatPhone(phone string) string {
	number, err := phonenumbers.Parse(phone, "")
	if err != nil {
		return phone
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}

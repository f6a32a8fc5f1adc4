package notifications

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"time"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/geo"
	"understudy/server/internal/locale"
)

const (
	eveningStartHour = 17
	kmPerMile        = 1.609344
)

func (v *view) toVenueTime(instant time.Time) time.Time {
	return instant.In(geo.MustLoadZone(v.Job.TimeZone))
}

// formatJob returns "Drums at Oak Barn".
func (v *view) formatJob() string {
	return v.Job.Title + " at " + v.Job.VenueName
}

// formatJobWithDate returns "Drums at Oak Barn · Fri 11 June".
func (v *view) formatJobWithDate() string {
	return joinDetails(v.formatJob(), locale.FormatDate(v.Job.LocalDate, v.Country))
}

// formatRelativeDay returns "today", "tonight", "tomorrow" or "on Fri 11 June" for the job's
// venue-local date.
func (v *view) formatRelativeDay() string {
	today := geo.GetLocalDate(v.now, v.Job.TimeZone)
	switch {
	case v.Job.LocalDate.Equal(today) && v.toVenueTime(v.Job.StartsAt).Hour() >= eveningStartHour:
		return "tonight"
	case v.Job.LocalDate.Equal(today):
		return "today"
	case v.Job.LocalDate.Equal(today.AddDate(0, 0, 1)):
		return "tomorrow"
	default:
		return "on " + locale.FormatDate(v.Job.LocalDate, v.Country)
	}
}

// formatAmount formats parameters.Amount, which defaults to the job's posted fee.
func (v *view) formatAmount() string {
	amount := convert.ValueOr(v.parameters.Amount, api.Money{AmountMinor: v.Job.FeeMinor, Currency: v.Job.Currency})
	return locale.FormatMoney(amount.AmountMinor, amount.Currency, v.Country)
}

// formatDeadline returns prefix and parameters.DeadlineAt in the reader's zone, with the date unless
// it is today. It returns "" without a deadline.
func (v *view) formatDeadline(prefix string) string {
	if v.parameters.DeadlineAt == nil {
		return ""
	}
	deadline := v.parameters.DeadlineAt.In(geo.MustLoadZone(v.TimeZone))
	if !geo.GetLocalDate(deadline, v.TimeZone).Equal(geo.GetLocalDate(v.now, v.TimeZone)) {
		prefix += " " + locale.FormatDate(deadline, v.Country) + ","
	}
	return prefix + " " + locale.FormatTime(deadline, v.Country)
}

// formatDistance returns the distance from the reader's home to the venue in the reader's unit.
func (v *view) formatDistance() string {
	distance, unit := geo.DistanceKm(v.HomeLat, v.HomeLng, v.Job.Lat, v.Job.Lng), "km"
	if api.DistanceUnit(v.DistanceUnit) == api.DistanceUnitMiles {
		distance, unit = distance/kmPerMile, "mi"
	}
	if distance < 1 {
		return "under 1 " + unit
	}
	return fmt.Sprintf("%.0f %s", math.Round(distance), unit)
}

// joinDetails joins the non-empty parts with a middle dot.
func joinDetails(parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), " · ")
}

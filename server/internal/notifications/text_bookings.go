package notifications

import (
	"fmt"

	"understudy/server/internal/db"
	"understudy/server/internal/locale"
)

// formatSettlement says where the fee goes, from the reader's side.
func formatSettlement(v *view) string {
	isRefund := v.parameters.Settlement == db.SettlementTypeRefund
	switch {
	case isRefund && v.isReaderBooker():
		return v.formatAmount() + " comes back to you"
	case isRefund:
		return "the fee goes back to the booker"
	case v.isReaderBooker():
		return v.formatAmount() + " goes to your cover"
	default:
		return "you keep the " + v.formatAmount() + " fee"
	}
}

func renderBookingCancelled(v *view) (string, string) {
	detail := joinDetails(v.formatJobWithDate(), formatSettlement(v))
	if v.isReaderBooker() {
		return v.actorName + " can’t make it", detail
	}
	return v.actorName + " cancelled your booking", detail
}

func renderReplacementSuggested(v *view) (string, string) {
	return v.actorName + " suggests " + v.performerName + " instead", v.formatJobWithDate()
}

func renderBookingReminder(v *view) (string, string) {
	startTime := locale.FormatTime(v.toVenueTime(v.Job.StartsAt), v.Country)
	text := v.Job.VenueName + " " + v.formatRelativeDay() + " at " + startTime
	switch {
	case v.isReaderBooker():
		return text, joinDetails(v.Job.Title, v.actorName+" is covering")
	case v.Job.ArrivalTime != nil:
		return text, joinDetails(v.Job.Title, "arrive by "+formatTimeOfDay(*v.Job.ArrivalTime, v.Country))
	default:
		return text, joinDetails(v.Job.Title, v.Job.Town)
	}
}

func renderRatingRequested(v *view) (string, string) {
	if v.isReaderBooker() {
		return "How was " + v.actorName + "?", "Rate your cover at " + v.Job.VenueName
	}
	return "How was " + v.Job.VenueName + "?", "Rate your booker"
}

func renderRatingReceived(v *view) (string, string) {
	return fmt.Sprintf("%s gave you a %d-star rating", v.actorName, v.parameters.Stars), v.formatJobWithDate()
}

func renderDisputeOpened(v *view) (string, string) {
	return v.actorName + " reported a problem", joinDetails(v.formatJob(), v.formatDeadline("reply by"))
}

func renderDisputeContested(v *view) (string, string) {
	return v.actorName + " disagrees with your report", joinDetails(v.formatJob(), v.formatDeadline("decision due by"))
}

func renderDisputeResolved(v *view) (string, string) {
	return "The reported problem is settled", joinDetails(v.formatJob(), formatSettlement(v))
}

func renderPaymentFailed(v *view) (string, string) {
	return "Your " + v.formatAmount() + " payment didn’t go through", v.formatJob()
}

func renderPaymentReleased(v *view) (string, string) {
	return v.formatAmount() + " paid out", v.formatJob()
}

func renderPaymentRefunded(v *view) (string, string) {
	return v.formatAmount() + " refunded", v.formatJob()
}

func renderPayoutAccountRequired(v *view) (string, string) {
	return "Add payout details to get your " + v.formatAmount(), v.formatJob()
}

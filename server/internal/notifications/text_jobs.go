package notifications

import "fmt"

func formatAlertDetail(v *view) string {
	return joinDetails(v.Job.Title, v.Job.Town, v.formatDistance(), v.formatAmount())
}

func renderJobAlert(v *view) (string, string) {
	return "Cover needed " + v.formatRelativeDay(), formatAlertDetail(v)
}

func renderFavoriteJobAlert(v *view) (string, string) {
	return v.actorName + " needs cover " + v.formatRelativeDay(), formatAlertDetail(v)
}

func renderJobReopened(v *view) (string, string) {
	return "Cover needed again " + v.formatRelativeDay(), formatAlertDetail(v)
}

func renderJobExpired(v *view) (string, string) {
	if v.isReaderBooker() {
		return "Your job closed without cover", v.formatJobWithDate()
	}
	return "This job has closed", v.formatJobWithDate()
}

func renderOfferReceived(v *view) (string, string) {
	detail := joinDetails(v.formatJob(), v.formatDeadline("reply by"))
	if v.parameters.IsPaidLate {
		return v.actorName + " has paid, so you can accept now", detail
	}
	return v.actorName + " offered you " + v.formatAmount(), detail
}

func renderOfferAccepted(v *view) (string, string) {
	return v.actorName + " accepted your offer", joinDetails(v.formatJobWithDate(), v.formatAmount())
}

func renderOfferExpired(v *view) (string, string) {
	if v.isReaderBooker() {
		return "Your offer to " + v.actorName + " expired", v.formatJobWithDate()
	}
	return "Your offer from " + v.actorName + " expired", v.formatJobWithDate()
}

func renderOfferCancelled(v *view) (string, string) {
	if v.isReaderBooker() {
		return "Your offer to " + v.actorName + " was cancelled", v.formatJobWithDate()
	}
	return v.actorName + " withdrew their offer", v.formatJobWithDate()
}

func renderOfferQueueAdvanced(v *view) (string, string) {
	return "Your offer moved on to " + v.performerName, joinDetails(v.formatJob(), v.formatDeadline("reply due by"))
}

func renderMessageReceived(v *view) (string, string) {
	if v.Notification.EventCount > 1 {
		return fmt.Sprintf("%d new messages from %s", v.Notification.EventCount, v.actorName), v.Job.Title
	}
	return "New message from " + v.actorName, v.Job.Title
}

package notifications

import "understudy/server/internal/api"

// renderFunc returns a notification's headline and second line. Both also go into pushes, so
// neither may contain an address or the text of a message.
type renderFunc func(v *view) (text, detail string)

// template defines a notification type: the toggle that controls its push, and its text.
type template struct {
	category api.PushCategory
	render   renderFunc
}

var templates = map[api.NotificationType]template{
	api.NotificationTypeJobAlert:         {api.PushCategoryJobAlerts, renderJobAlert},
	api.NotificationTypeFavoriteJobAlert: {api.PushCategoryJobAlerts, renderFavoriteJobAlert},
	api.NotificationTypeJobReopened:      {api.PushCategoryJobAlerts, renderJobReopened},

	api.NotificationTypeJobChanged:   {api.PushCategoryApplications, renderJobChanged},
	api.NotificationTypeJobCancelled: {api.PushCategoryApplications, newStatusRenderer("Job cancelled")},
	api.NotificationTypeJobExpired:   {api.PushCategoryApplications, renderJobExpired},
	api.NotificationTypeJobFilled: {
		api.PushCategoryApplications,
		newStatusRenderer("This job has been filled"),
	},
	api.NotificationTypeApplicationReceived: {api.PushCategoryApplications, newActionRenderer("applied")},
	api.NotificationTypeApplicationWithdrawn: {
		api.PushCategoryApplications,
		newActionRenderer("withdrew their application"),
	},
	api.NotificationTypeApplicationDeclined: {
		api.PushCategoryApplications,
		newActionRenderer("declined your application"),
	},

	api.NotificationTypeOfferReceived:      {api.PushCategoryBookings, renderOfferReceived},
	api.NotificationTypeOfferAccepted:      {api.PushCategoryBookings, renderOfferAccepted},
	api.NotificationTypeOfferDeclined:      {api.PushCategoryBookings, newActionRenderer("declined your offer")},
	api.NotificationTypeOfferExpired:       {api.PushCategoryBookings, renderOfferExpired},
	api.NotificationTypeOfferCancelled:     {api.PushCategoryBookings, renderOfferCancelled},
	api.NotificationTypeOfferQueueAdvanced: {api.PushCategoryBookings, renderOfferQueueAdvanced},
	api.NotificationTypeOfferQueueExhausted: {
		api.PushCategoryBookings,
		newStatusRenderer("None of your backups took the job"),
	},
	api.NotificationTypeBookingCancelled:     {api.PushCategoryBookings, renderBookingCancelled},
	api.NotificationTypeReplacementSuggested: {api.PushCategoryBookings, renderReplacementSuggested},
	api.NotificationTypePerformerEnRoute:     {api.PushCategoryBookings, newActionRenderer("is on the way")},
	api.NotificationTypeRatingReceived:       {api.PushCategoryBookings, renderRatingReceived},

	api.NotificationTypeBookingReminder: {api.PushCategoryReminders, renderBookingReminder},
	api.NotificationTypeRatingRequested: {api.PushCategoryReminders, renderRatingRequested},

	api.NotificationTypeDisputeOpened:         {api.PushCategoryPayments, renderDisputeOpened},
	api.NotificationTypeDisputeContested:      {api.PushCategoryPayments, renderDisputeContested},
	api.NotificationTypeDisputeResolved:       {api.PushCategoryPayments, renderDisputeResolved},
	api.NotificationTypePaymentFailed:         {api.PushCategoryPayments, renderPaymentFailed},
	api.NotificationTypePaymentReleased:       {api.PushCategoryPayments, renderPaymentReleased},
	api.NotificationTypePaymentRefunded:       {api.PushCategoryPayments, renderPaymentRefunded},
	api.NotificationTypePayoutAccountRequired: {api.PushCategoryPayments, renderPayoutAccountRequired},

	api.NotificationTypeMessageReceived: {api.PushCategoryMessages, renderMessageReceived},
}

// newStatusRenderer renders a fixed headline above the job and its date.
func newStatusRenderer(headline string) renderFunc {
	return func(v *view) (string, string) { return headline, v.formatJobWithDate() }
}

// newActionRenderer renders the actor's name and action above the job and its date.
func newActionRenderer(action string) renderFunc {
	return func(v *view) (string, string) { return v.actorName + " " + action, v.formatJobWithDate() }
}

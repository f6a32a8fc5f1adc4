package notifications

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/locale"
	"understudy/server/internal/postgres"
)

const unsetValue = "not set"

// JobChange records an edit. Free text can be personal, so only its field labels are stored.
type JobChange struct {
	Previous        JobTerms `json:"previous"`
	Updated         JobTerms `json:"updated"`
	TextFieldLabels []string `json:"textFieldLabels,omitempty"`
}

// JobTerms are the fields whose old and new values a job_changed notification states.
type JobTerms struct {
	Date        time.Time `json:"date"`
	StartTime   string    `json:"startTime"`
	EndTime     string    `json:"endTime"`
	ArrivalTime string    `json:"arrivalTime"`
	// ApplicationDeadline has the venue's UTC offset. It is nil when it equals the start.
	ApplicationDeadline *time.Time `json:"applicationDeadline"`
	Fee                 api.Money  `json:"fee"`
	Venue               string     `json:"venue"`
	Act                 string     `json:"act"`
}

type fieldChange struct {
	label    string
	previous string
	updated  string
}

// CreateJobChanged tells userIDs how updated differs from previous. It does nothing if no field
// that they can see differs.
func CreateJobChanged(ctx context.Context, tx *postgres.Tx, previous, updated db.Job, userIDs ...uuid.UUID) error {
	change := JobChange{
		Previous:        getJobTerms(previous),
		Updated:         getJobTerms(updated),
		TextFieldLabels: listChangedTextFields(previous, updated),
	}
	if len(change.TextFieldLabels) == 0 && len(change.listChangedTerms("")) == 0 {
		return nil
	}
	return Create(ctx, tx, Input{
		Type:       api.NotificationTypeJobChanged,
		RefType:    api.NotificationRefTypeJob,
		RefID:      updated.ID,
		JobID:      updated.ID,
		Parameters: Parameters{JobChange: &change},
	}, userIDs...)
}

func getJobTerms(job db.Job) JobTerms {
	terms := JobTerms{
		Date:        job.LocalDate,
		StartTime:   job.StartTime,
		EndTime:     job.EndTime,
		ArrivalTime: convert.ValueOrZero(job.ArrivalTime),
		Fee:         api.Money{AmountMinor: job.FeeMinor, Currency: job.Currency},
		Venue:       job.VenueName + " in " + job.Town,
		Act:         jobmodel.GetActName(job.ActKind, job.Skill),
	}
	if !job.ApplicationDeadline.Equal(job.StartsAt) {
		terms.ApplicationDeadline = new(job.ApplicationDeadline.In(geo.MustLoadZone(job.TimeZone)))
	}
	return terms
}

func listChangedTextFields(previous, updated db.Job) []string {
	fields := []fieldChange{
		{"Title", previous.Title, updated.Title},
		{"Payment terms", previous.PaymentTerms, updated.PaymentTerms},
		{"What to bring", previous.Bring, updated.Bring},
		{"Dress code", previous.DressCode, updated.DressCode},
		{"Notes", previous.Notes, updated.Notes},
	}
	if updated.BookedPerformerID != nil {
		fields = append(fields, fieldChange{"Access notes", previous.AccessNotes, updated.AccessNotes})
	}
	return convert.Slice(filterChangedFields(fields), func(field fieldChange) string { return field.label })
}

func (c JobChange) listChangedTerms(country string) []fieldChange {
	compareTerm := func(label string, formatTerm func(JobTerms) string) fieldChange {
		return fieldChange{label, formatTerm(c.Previous), formatTerm(c.Updated)}
	}
	return filterChangedFields([]fieldChange{
		compareTerm("Date", func(t JobTerms) string { return locale.FormatDate(t.Date, country) }),
		compareTerm("Start time", func(t JobTerms) string { return formatTimeOfDay(t.StartTime, country) }),
		compareTerm("End time", func(t JobTerms) string { return formatTimeOfDay(t.EndTime, country) }),
		compareTerm("Arrival time", func(t JobTerms) string { return formatTimeOfDay(t.ArrivalTime, country) }),
		compareTerm("Fee", func(t JobTerms) string {
			return locale.FormatMoney(t.Fee.AmountMinor, t.Fee.Currency, country)
		}),
		compareTerm("Venue", func(t JobTerms) string { return t.Venue }),
		compareTerm("Act", func(t JobTerms) string { return t.Act }),
		compareTerm("Apply-by time", func(t JobTerms) string { return formatDateTime(t.ApplicationDeadline, country) }),
	})
}

func filterChangedFields(fields []fieldChange) []fieldChange {
	var changed []fieldChange
	for _, field := range fields {
		if field.previous != field.updated {
			changed = append(changed, field)
		}
	}
	return changed
}

// renderJobChanged names a single changed field in the headline, and several in the detail.
func renderJobChanged(v *view) (string, string) {
	change := convert.ValueOrZero(v.parameters.JobChange)
	terms := change.listChangedTerms(v.Country)
	if len(terms) == 1 && len(change.TextFieldLabels) == 0 {
		return terms[0].label + " changed", joinDetails(v.Job.VenueName, terms[0].formatValues())
	}
	if len(terms) == 0 && len(change.TextFieldLabels) == 1 {
		return change.TextFieldLabels[0] + " changed", v.formatJobWithDate()
	}
	details := []string{v.Job.VenueName}
	for _, term := range terms {
		details = append(details, strings.ToLower(term.label)+" "+term.formatValues())
	}
	for _, label := range change.TextFieldLabels {
		details = append(details, strings.ToLower(label)+" changed")
	}
	return "Job details changed", joinDetails(details...)
}

func (f fieldChange) formatValues() string {
	return "was " + f.previous + ", now " + f.updated
}

// formatTimeOfDay formats an HH:MM timeOfDay, which is empty for an absent arrival time.
func formatTimeOfDay(timeOfDay, country string) string {
	parsed, err := time.Parse("15:04", timeOfDay)
	if err != nil {
		return unsetValue
	}
	return locale.FormatTime(parsed, country)
}

func formatDateTime(localTime *time.Time, country string) string {
	if localTime == nil {
		return unsetValue
	}
	return locale.FormatDate(*localTime, country) + " " + locale.FormatTime(*localTime, country)
}

package jobs

import (
	"time"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
)

const (
	timeLayout = "15:04"
	day        = 24 * time.Hour

	maxDuration = 24 * time.Hour
	maxLeadTime = 365 * day

	// An arrival time that is later in the day than the start refers to the previous day, if that
	// puts it at most maxOvernightArrivalLead before the start.
	maxOvernightArrivalLead = 12 * time.Hour
)

// applyTimes resolves the venue-local times of request to instants in job.TimeZone.
func applyTimes(job *db.Job, request api.JobRequest, fieldErrors *apperror.FieldErrors) {
	resolveTime := func(date time.Time, timeOfDay string) time.Time {
		return geo.ResolveLocalTime(date.Add(parseTimeOfDay(timeOfDay)), job.TimeZone)
	}
	endDate := request.Date.Time
	if convert.ValueOrZero(request.EndsNextDay) {
		endDate = endDate.AddDate(0, 0, 1)
	}
	job.StartsAt = resolveTime(request.Date.Time, request.StartTime)
	job.EndsAt = resolveTime(endDate, request.EndTime)

	// The local values come from the instants, so a time that a clock change skips shows as resolved.
	job.LocalDate = geo.GetLocalDate(job.StartsAt, job.TimeZone)
	job.StartTime = formatLocalTime(job.StartsAt, job.TimeZone)
	job.EndTime = formatLocalTime(job.EndsAt, job.TimeZone)
	job.EndsNextDay = geo.GetLocalDate(job.EndsAt, job.TimeZone).After(job.LocalDate)
	job.ArrivalTime = request.ArrivalTime

	job.ApplicationDeadline = job.StartsAt
	switch {
	case request.ApplicationDeadlineDate != nil && request.ApplicationDeadlineTime != nil:
		job.ApplicationDeadline = resolveTime(request.ApplicationDeadlineDate.Time, *request.ApplicationDeadlineTime)
	case request.ApplicationDeadlineDate != nil:
		fieldErrors.Add(
			"applicationDeadlineTime",
			api.FieldErrorCodeRequired,
			"is required with applicationDeadlineDate",
		)
	case request.ApplicationDeadlineTime != nil:
		fieldErrors.Add(
			"applicationDeadlineDate",
			api.FieldErrorCodeRequired,
			"is required with applicationDeadlineTime",
		)
	}
}

// validateTimes checks the times of job. An instant is compared with now only if it differs from
// that of previous, so that a job's notes stay editable after its deadline or start.
func validateTimes(previous, job db.Job, now time.Time, fieldErrors *apperror.FieldErrors) {
	if !job.StartsAt.Equal(previous.StartsAt) {
		validateStart(job, now, fieldErrors)
	}

	switch duration := job.EndsAt.Sub(job.StartsAt); {
	case duration <= 0:
		fieldErrors.Add("endTime", api.FieldErrorCodeNotAfterStart, "must be after startTime")
	case duration > maxDuration:
		fieldErrors.Add("endTime", api.FieldErrorCodeDurationTooLong, "must be at most 24 hours after startTime")
	}

	deadline := job.ApplicationDeadline
	isNewEarlyDeadline := deadline.Before(job.StartsAt) && !deadline.Equal(previous.ApplicationDeadline)
	switch {
	case deadline.After(job.StartsAt):
		fieldErrors.Add("applicationDeadlineTime", api.FieldErrorCodeAfterStart, "must not be after the start")
	case isNewEarlyDeadline && !deadline.After(now):
		fieldErrors.Add("applicationDeadlineTime", api.FieldErrorCodeInPast, "must be in the future")
	}

	if job.ArrivalTime != nil {
		lead := parseTimeOfDay(job.StartTime) - parseTimeOfDay(*job.ArrivalTime)
		if lead < 0 && lead+day > maxOvernightArrivalLead {
			fieldErrors.Add("arrivalTime", api.FieldErrorCodeAfterStart, "must not be after startTime")
		}
	}
}

func validateStart(job db.Job, now time.Time, fieldErrors *apperror.FieldErrors) {
	switch {
	case job.LocalDate.Before(geo.GetLocalDate(now, job.TimeZone)):
		fieldErrors.Add("date", api.FieldErrorCodeInPast, "must not be before today at the venue")
	case !job.StartsAt.After(now):
		fieldErrors.Add("startTime", api.FieldErrorCodeInPast, "must be in the future")
	case job.StartsAt.After(now.Add(maxLeadTime)):
		fieldErrors.Add("date", api.FieldErrorCodeTooFarAhead, "must be at most 365 days ahead")
	}
}

// parseTimeOfDay returns the time since midnight. Request validation has checked that value is HH:MM.
func parseTimeOfDay(value string) time.Duration {
	parsed, _ := time.Parse(timeLayout, value)
	return time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute
}

func formatLocalTime(instant time.Time, zoneName string) string {
	return instant.In(geo.MustLoadZone(zoneName)).Format(timeLayout)
}

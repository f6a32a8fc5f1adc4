package jobmodel

import (
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
)

// ToSummary returns the fields of job that any signed-in user may see.
func ToSummary(job db.Job) api.JobSummary {
	zoneLabel, offsetSeconds := job.StartsAt.In(geo.MustLoadZone(job.TimeZone)).Zone()
	// A zone without an abbreviation reports only its offset, such as "+04".
	if strings.ContainsAny(zoneLabel, "+-") {
		zoneLabel = "UTC" + zoneLabel
	}
	return api.JobSummary{
		ID:                    job.ID,
		BookerID:              job.BookerID,
		Title:                 job.Title,
		ActKind:               api.ActKind(job.ActKind),
		Skill:                 convert.StringPointer[api.Skill](job.Skill),
		VenueSnapshot:         api.VenueSnapshot{Name: job.VenueName, Town: job.Town, Lat: job.Lat, Lng: job.Lng},
		Date:                  types.Date{Time: job.LocalDate},
		StartTime:             job.StartTime,
		EndTime:               job.EndTime,
		EndsNextDay:           job.EndsNextDay,
		ArrivalTime:           job.ArrivalTime,
		StartsAt:              job.StartsAt,
		EndsAt:                job.EndsAt,
		ApplicationDeadlineAt: job.ApplicationDeadline,
		TimeZone:              job.TimeZone,
		TimeZoneLabel:         zoneLabel,
		UtcOffsetMinutes:      int32(offsetSeconds / 60),
		FeeMinor:              job.FeeMinor,
		Currency:              job.Currency,
		Status:                api.JobStatus(job.Status),
		CreatedAt:             job.CreatedAt,
	}
}

// ToApplication maps application. AllowedActions and IsFavorite depend on the viewer, so the caller sets them.
func ToApplication(application db.Application, performer api.UserSummary, threadID uuid.UUID) api.Application {
	return api.Application{
		ID:             application.ID,
		JobID:          application.JobID,
		PerformerID:    application.PerformerID,
		Performer:      performer,
		Message:        application.Message,
		Status:         api.ApplicationStatus(application.Status),
		DeclineReason:  convert.StringPointer[api.DeclineReason](application.DeclineReason),
		InitiatedBy:    api.Role(application.InitiatedBy),
		ThreadID:       threadID,
		AllowedActions: []api.ApplicationAction{},
		CreatedAt:      application.CreatedAt,
	}
}

package servertest

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/internal/api"
	"understudy/server/internal/geo"
)

// JobOptions overrides the defaults of a test job. A zero field keeps its default.
type JobOptions struct {
	StartOffset time.Duration // From the server's clock; 72 hours.
	Duration    time.Duration // 3 hours.
	FeeMinor    int64         // 20000.
	ActKind     api.ActKind   // Musician.
	Skill       api.Skill     // None.
	Lat         float64       // HomeLat.
	Lng         float64       // HomeLng.
}

// ParseDate returns the date of a YYYY-MM-DD literal.
func ParseDate(value string) types.Date {
	date, err := time.Parse(time.DateOnly, value)
	if err != nil {
		panic(err)
	}
	return types.Date{Time: date}
}

// NewJobRequest returns a valid request for a job at an unsaved venue.
func (s *Server) NewJobRequest(options JobOptions) api.JobRequest {
	lat, lng := cmp.Or(options.Lat, HomeLat), cmp.Or(options.Lng, HomeLng)
	zoneName := geo.FindNearestTown(lat, lng).TimeZone
	startsAt := s.Clock.Now().Add(cmp.Or(options.StartOffset, 72*time.Hour)).In(geo.MustLoadZone(zoneName))
	endsAt := startsAt.Add(cmp.Or(options.Duration, 3*time.Hour))
	request := api.JobRequest{
		ID: uuid.New(),
		Venue: &api.JobVenueRequest{
			Name:        "Mill Hall",
			Address:     "14 Canal Wharf",
			Lat:         lat,
			Lng:         lng,
			AccessNotes: new("Gate code 4821"),
		},
		ActKind:      cmp.Or(options.ActKind, api.ActKindMusician),
		Date:         types.Date{Time: geo.GetLocalDate(startsAt, zoneName)},
		StartTime:    startsAt.Format("15:04"),
		EndTime:      endsAt.Format("15:04"),
		EndsNextDay:  new(endsAt.Day() != startsAt.Day()),
		FeeMinor:     cmp.Or(options.FeeMinor, 20000),
		PaymentTerms: new("Includes travel"),
		Bring:        new("Own kit"),
		Notes:        new("Two sets"),
	}
	if options.Skill != "" {
		request.Skill = &options.Skill
	}
	return request
}

// NewEditRequest returns the request that leaves job, as read by its booker, unchanged.
func NewEditRequest(job api.Job) api.JobRequest {
	venue := job.VenueSnapshot
	request := api.JobRequest{
		ID: job.ID, Version: &job.Version, VenueID: job.VenueID,
		Venue: &api.JobVenueRequest{
			Name:        venue.Name,
			Address:     *venue.Address,
			Lat:         venue.Lat,
			Lng:         venue.Lng,
			AccessNotes: venue.AccessNotes,
		},
		Title: &job.Title, ActKind: job.ActKind, Skill: job.Skill,
		Date:        job.Date,
		StartTime:   job.StartTime,
		EndTime:     job.EndTime,
		EndsNextDay: &job.EndsNextDay,
		ArrivalTime: job.ArrivalTime,
		FeeMinor:    job.FeeMinor, Currency: &job.Currency, PaymentTerms: &job.PaymentTerms,
		Bring: &job.Bring, Notes: &job.Notes, DressCode: &job.DressCode,
	}
	if job.ApplicationDeadlineAt.Before(job.StartsAt) {
		request.ApplicationDeadlineDate = &job.ApplicationDeadlineDate
		request.ApplicationDeadlineTime = &job.ApplicationDeadlineTime
	}
	return request
}

func (u *User) TryPostJob(request api.JobRequest) *Response {
	return u.Read(u.API.CreateJob(u.T.Context(), request))
}

func (u *User) PostJob(request api.JobRequest) api.Job {
	return Decode[api.Job](u.TryPostJob(request))
}

func (u *User) TryCreateJob(options JobOptions) *Response {
	return u.TryPostJob(u.Server.NewJobRequest(options))
}

func (u *User) CreateJob(options JobOptions) api.Job {
	return Decode[api.Job](u.TryCreateJob(options))
}

func (u *User) TryGetJob(jobID uuid.UUID) *Response {
	return u.Read(u.API.GetJob(u.T.Context(), jobID))
}

func (u *User) GetJob(jobID uuid.UUID) api.Job {
	return Decode[api.Job](u.TryGetJob(jobID))
}

func (u *User) TryUpdateJob(request api.JobRequest) *Response {
	return u.Read(u.API.UpdateJob(u.T.Context(), request.ID, request))
}

// TryEditJob applies edit to the job's current version.
func (u *User) TryEditJob(jobID uuid.UUID, edit func(*api.JobRequest)) *Response {
	request := NewEditRequest(u.GetJob(jobID))
	edit(&request)
	return u.TryUpdateJob(request)
}

func (u *User) EditJob(jobID uuid.UUID, edit func(*api.JobRequest)) api.Job {
	return Decode[api.Job](u.TryEditJob(jobID, edit))
}

func (u *User) TrySearchJobs(params api.SearchJobsParams) *Response {
	return u.Read(u.API.SearchJobs(u.T.Context(), &params))
}

func (u *User) SearchJobs(params api.SearchJobsParams) api.JobSummaryPage {
	return Decode[api.JobSummaryPage](u.TrySearchJobs(params))
}

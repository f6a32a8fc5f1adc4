package jobs

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/auth"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
)

// earliestZone is UTC−12, where the date is the earliest on Earth.
const earliestZone = "Etc/GMT+12"

// feedKey is the feed's sort key. The zero value precedes every job.
type feedKey struct {
	Date       time.Time `json:"date"`
	DistanceKm float64   `json:"distanceKm"`
	StartsAt   time.Time `json:"startsAt"`
	ID         uuid.UUID `json:"id"`
}

// SearchJobs returns the jobs that take applications, by venue-local date, then distance, then start.
// It omits the viewer's own jobs and those of blocked users.
func (s *Service) SearchJobs(
	ctx context.Context,
	viewer auth.Session,
	params api.SearchJobsParams,
) (api.JobSummaryPage, error) {
	if err := validateFilters(params); err != nil {
		return api.JobSummaryPage{}, err
	}
	page, err := postgres.ParsePage(params.Cursor, params.Limit, feedKey{})
	if err != nil {
		return api.JobSummaryPage{}, err
	}
	rows, err := s.database.SearchJobs(ctx, buildFeedQuery(viewer, params, page, s.database.Now()))
	if err != nil {
		return api.JobSummaryPage{}, fmt.Errorf("search jobs: %w", err)
	}

	rows, nextCursor := postgres.TrimPage(page, rows, func(row db.SearchJobsRow) feedKey {
		return feedKey{Date: row.LocalDate, DistanceKm: row.DistanceKm, StartsAt: row.StartsAt, ID: row.ID}
	})
	return api.JobSummaryPage{Items: convert.Slice(rows, toFeedItem), NextCursor: nextCursor}, nil
}

func toFeedItem(row db.SearchJobsRow) api.JobSummary {
	summary := jobmodel.ToSummary(db.Job{
		ID: row.ID, BookerID: row.BookerID, Title: row.Title, ActKind: row.ActKind, Skill: row.Skill,
		VenueName: row.VenueName, Town: row.Town, Lat: row.Lat, Lng: row.Lng, TimeZone: row.TimeZone,
		LocalDate: row.LocalDate, StartTime: row.StartTime, EndTime: row.EndTime, EndsNextDay: row.EndsNextDay,
		ArrivalTime: row.ArrivalTime, StartsAt: row.StartsAt, EndsAt: row.EndsAt,
		ApplicationDeadline: row.ApplicationDeadline, FeeMinor: row.FeeMinor, Currency: row.Currency,
		Status: row.Status, CreatedAt: row.CreatedAt,
	})
	summary.DistanceKm = new(roundDistance(row.DistanceKm))
	summary.ApplicationStatus = convert.StringPointer[api.ApplicationStatus](row.ApplicationStatus)
	return summary
}

func validateFilters(params api.SearchJobsParams) error {
	var fieldErrors apperror.FieldErrors
	if params.Lat != nil && params.Lng == nil {
		fieldErrors.Add("lng", api.FieldErrorCodeRequired, "is required with lat")
	}
	if params.Lat == nil && params.Lng != nil {
		fieldErrors.Add("lat", api.FieldErrorCodeRequired, "is required with lng")
	}
	if params.DateFrom != nil && params.DateTo != nil && params.DateTo.Before(params.DateFrom.Time) {
		fieldErrors.Add("dateTo", api.FieldErrorCodeTooSmall, "must not be before dateFrom")
	}
	if code := normalizeCurrency(params.Currency, ""); code != "" && !currency.IsValid(code) {
		fieldErrors.Add("currency", api.FieldErrorCodeInvalid, invalidCurrencyCause)
	}
	return fieldErrors.Err()
}

func buildFeedQuery(
	viewer auth.Session,
	params api.SearchJobsParams,
	page postgres.Page[feedKey],
	now time.Time,
) db.SearchJobsParams {
	lat, lng := convert.ValueOr(params.Lat, viewer.Home.Lat), convert.ValueOr(params.Lng, viewer.Home.Lng)
	radiusKm := float64(convert.ValueOr(params.RadiusKm, viewer.Home.RadiusKm))
	box := geo.NewBoundingBox(lat, lng, radiusKm)
	lowerDateBounds := []time.Time{
		geo.GetLocalDate(now, earliestZone),
		page.After.Date,
		convert.ValueOrZero(params.DateFrom).Time,
	}

	query := db.SearchJobsParams{
		ViewerID: viewer.UserID, Now: now, RowLimit: page.RowLimit(),
		Lat: lat, Lng: lng, RadiusKm: radiusKm,
		MinLat: box.MinLat, MaxLat: box.MaxLat, MinLng: box.MinLng, MaxLng: box.MaxLng,
		AfterDate:       page.After.Date,
		AfterDistanceKm: page.After.DistanceKm,
		AfterStartsAt:   page.After.StartsAt,
		AfterID:         page.After.ID,

		DateFrom:    slices.MaxFunc(lowerDateBounds, time.Time.Compare),
		MinFeeMinor: convert.ValueOrZero(params.MinFeeMinor),
		ActKinds:    convert.Strings[string](convert.ValueOrZero(params.ActKind)),
		Skills:      convert.Strings[string](convert.ValueOrZero(params.Skill)),
	}
	if params.DateTo != nil {
		query.DateTo = &params.DateTo.Time
	}
	if query.MinFeeMinor > 0 {
		query.Currency = new(normalizeCurrency(params.Currency, geo.GetCurrency(viewer.Home.Country)))
	}
	return query
}

func roundDistance(distanceKm float64) float64 {
	return math.Round(distanceKm*10) / 10
}

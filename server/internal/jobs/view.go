package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/chat"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
)

// GetJob returns a job as viewerID may see it. A block hides the job unless the viewer has a booking of it.
// It reads through the pool, so it must not be called inside a transaction.
func (s *Service) GetJob(ctx context.Context, viewerID, jobID uuid.UUID) (api.Job, error) {
	now := s.database.Now()
	viewer, err := s.database.GetJobViewerContext(ctx, db.GetJobViewerContextParams{JobID: jobID, ViewerID: viewerID})
	if err != nil {
		return api.Job{}, postgres.MapNotFound(err)
	}
	participations, err := s.database.ListJobParticipations(ctx, db.ListJobParticipationsParams{
		ViewerID: viewerID,
		JobIDs:   []uuid.UUID{jobID},
	})
	if err != nil {
		return api.Job{}, fmt.Errorf("get participation in job %s: %w", jobID, err)
	}
	participation, job := participations[0], participations[0].Job
	if viewer.IsBlocked && participation.BookingID == nil {
		return api.Job{}, apperror.ErrNotFound
	}

	view := s.toPublicView(job, now)
	view.DistanceKm = new(roundDistance(viewer.DistanceKm))
	view.OfferID, view.BookingID = participation.OfferID, participation.BookingID
	if view.Booker, err = profiles.LoadSummary(ctx, s.database.Queries, now, job.BookerID); err != nil {
		return api.Job{}, err
	}

	isBooker := job.BookerID == viewerID
	isBookedPerformer := convert.ValueOrZero(job.BookedPerformerID) == viewerID && job.Status != db.JobStatusCancelled
	if isBooker || isBookedPerformer {
		view.VenueSnapshot.Address, view.VenueSnapshot.AccessNotes = &job.Address, &job.AccessNotes
		view.BookedPerformerID = job.BookedPerformerID
		if job.Status == db.JobStatusBooked {
			view.BookingFeeMinor = &participation.AgreedFeeMinor
		}
	}
	if !isBooker {
		return s.addPerformerFields(ctx, view, job, viewerID, now)
	}
	view.VenueID = job.VenueID
	view.ApplicantCount, view.AlertedCount = &participation.ApplicantCount, &viewer.AlertedCount
	view.AllowedActions = listBookerActions(job, now)
	return view, nil
}

func (s *Service) addPerformerFields(
	ctx context.Context,
	view api.Job,
	job db.Job,
	viewerID uuid.UUID,
	now time.Time,
) (api.Job, error) {
	availability, err := postgres.MapOptional(s.database.GetJobPerformer(ctx, db.GetJobPerformerParams{
		JobID:       job.ID,
		PerformerID: viewerID,
	}))
	if err != nil {
		return api.Job{}, fmt.Errorf("get availability for job %s: %w", job.ID, err)
	}
	if availability != nil && jobmodel.IsListed(job, now) {
		view.ScheduleConflict = findScheduleConflict(*availability)
	}

	application, err := s.database.GetViewerApplication(ctx, db.GetViewerApplicationParams{
		JobID:    job.ID,
		ViewerID: viewerID,
	})
	if postgres.IsNoRows(err) {
		view.AllowedActions = listPerformerActions(job, nil, viewerID, now)
		return view, nil
	}
	if err != nil {
		return api.Job{}, fmt.Errorf("get application for job %s: %w", job.ID, err)
	}
	performer, err := profiles.LoadSummary(ctx, s.database.Queries, now, viewerID)
	if err != nil {
		return api.Job{}, err
	}
	view.Application = new(jobmodel.ToApplication(application, performer, chat.DeriveThreadID(job.ID, viewerID)))
	view.Application.AllowedActions = jobmodel.ListApplicantActions(job, application, now)
	view.ApplicationStatus = &view.Application.Status
	view.AllowedActions = listPerformerActions(job, &application, viewerID, now)
	return view, nil
}

func findScheduleConflict(availability db.GetJobPerformerRow) *api.ScheduleConflict {
	switch {
	case availability.HasOverlappingBooking:
		return new(api.ScheduleConflictBooking)
	case availability.HasUnavailableDate:
		return new(api.ScheduleConflictUnavailableDate)
	default:
		return nil
	}
}

func (s *Service) toPublicView(job db.Job, now time.Time) api.Job {
	summary := jobmodel.ToSummary(job)
	return api.Job{
		ID: summary.ID, BookerID: summary.BookerID, Status: summary.Status, CreatedAt: summary.CreatedAt,
		Title: summary.Title, ActKind: summary.ActKind, Skill: summary.Skill, VenueSnapshot: summary.VenueSnapshot,
		Date: summary.Date, StartTime: summary.StartTime, EndTime: summary.EndTime, EndsNextDay: summary.EndsNextDay,
		ArrivalTime: summary.ArrivalTime, StartsAt: summary.StartsAt, EndsAt: summary.EndsAt,
		TimeZone: summary.TimeZone, TimeZoneLabel: summary.TimeZoneLabel, UtcOffsetMinutes: summary.UtcOffsetMinutes,
		FeeMinor: summary.FeeMinor, Currency: summary.Currency,

		Version:                 job.Version,
		PaymentTerms:            job.PaymentTerms,
		Bring:                   job.Bring,
		Notes:                   job.Notes,
		DressCode:               job.DressCode,
		ApplicationDeadlineAt:   job.ApplicationDeadline,
		ApplicationDeadlineDate: types.Date{Time: geo.GetLocalDate(job.ApplicationDeadline, job.TimeZone)},
		ApplicationDeadlineTime: formatLocalTime(job.ApplicationDeadline, job.TimeZone),
		PayoutDate:              types.Date{Time: jobmodel.GetPayoutDate(job.EndsAt, job.TimeZone)},
		CancellationSettlement:  api.SettlementType(jobmodel.GetCancellationSettlement(job.StartsAt, now)),
		ShareURL:                s.publicURL + "/share/jobs/" + job.ID.String(),
	}
}

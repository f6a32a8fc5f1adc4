// Package jobmodel holds the rules and API mappings that are pure functions of a job's rows.
// Commands and views share them, so that allowedActions agrees with what a command accepts.
package jobmodel

import (
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
)

// ReleaseDelay is the time from a job's end to the release of an undisputed fee.
const ReleaseDelay = 24 * time.Hour

// refundNotice is the time before the start from which a booker's cancellation pays the performer.
const refundNotice = 48 * time.Hour

// Refusals that follow from the state of a job or an application.
var (
	ErrJobClosed          = apperror.New(api.ErrorCodeJobClosed, "job is no longer open")
	ErrVersionConflict    = apperror.New(api.ErrorCodeVersionConflict, "job has changed since that version")
	ErrOwnJob             = apperror.New(api.ErrorCodeOwnJob, "a job's booker cannot be its performer")
	errApplicationsClosed = apperror.New(api.ErrorCodeApplicationsClosed, "application deadline has passed")
	errAlreadyApplied     = apperror.New(
		api.ErrorCodeAlreadyApplied,
		"caller already has an active application for the job",
	)
	errApplicationDeclined = apperror.New(
		api.ErrorCodeApplicationDeclined,
		"booker has declined the caller for the job",
	)
)

// IsListed reports whether job can still be filled. It is false from the start onwards, even if no
// sweep has expired the job yet.
func IsListed(job db.Job, now time.Time) bool {
	return (job.Status == db.JobStatusOpen || job.Status == db.JobStatusOffered) && now.Before(job.StartsAt)
}

// IsOpen reports whether job is listed and has no pending offer.
func IsOpen(job db.Job, now time.Time) bool {
	return job.Status == db.JobStatusOpen && IsListed(job, now)
}

// AcceptsApplications reports whether job is listed and its application deadline is still ahead.
func AcceptsApplications(job db.Job, now time.Time) bool {
	return IsListed(job, now) && now.Before(job.ApplicationDeadline)
}

// IsCancellable reports whether the booker may still cancel job.
func IsCancellable(job db.Job, now time.Time) bool {
	return IsListed(job, now) || (job.Status == db.JobStatusBooked && now.Before(job.StartsAt))
}

// IsActiveApplication reports whether application still awaits a decision.
func IsActiveApplication(application db.Application) bool {
	return application.Status == db.ApplicationStatusApplied || application.Status == db.ApplicationStatusOffered
}

// IsDeclinedByBooker reports whether the booker declined application, which is final.
func IsDeclinedByBooker(application db.Application) bool {
	return convert.ValueOrZero(application.DeclineReason) == db.DeclineReasonBookerDeclined
}

// CheckCanApply returns the reason why performerID cannot apply for job, or nil. application is the
// performer's existing one, if any. Blocks and plan limits are checked separately.
func CheckCanApply(job db.Job, application *db.Application, performerID uuid.UUID, now time.Time) error {
	switch {
	case job.BookerID == performerID:
		return ErrOwnJob
	case !IsListed(job, now):
		return ErrJobClosed
	case application != nil && IsActiveApplication(*application):
		return errAlreadyApplied
	case application != nil && IsDeclinedByBooker(*application):
		return errApplicationDeclined
	case !AcceptsApplications(job, now):
		return errApplicationsClosed
	default:
		return nil
	}
}

// ListApplicantActions returns what a performer may do with their own application.
func ListApplicantActions(job db.Job, application db.Application, now time.Time) []api.ApplicationAction {
	if application.Status == db.ApplicationStatusApplied && IsListed(job, now) {
		return []api.ApplicationAction{api.ApplicationActionWithdraw}
	}
	return []api.ApplicationAction{}
}

// GetCancellationSettlement returns what happens to a booking's fee if its booker cancels at now.
func GetCancellationSettlement(startsAt, now time.Time) db.SettlementType {
	if startsAt.Sub(now) > refundNotice {
		return db.SettlementTypeRefund
	}
	return db.SettlementTypeRelease
}

// GetPayoutDate returns the venue-local date on which an undisputed fee is released.
func GetPayoutDate(endsAt time.Time, zoneName string) time.Time {
	return geo.GetLocalDate(endsAt.Add(ReleaseDelay), zoneName)
}

package jobs

import (
	"context"
	"fmt"
	"reflect"
	"time"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/notifications"
	"understudy/server/internal/postgres"
)

// UpdateJob replaces the job previous with request, and tells its active applicants or booked
// performer what changed. The caller has locked booker and the job.
func UpdateJob(ctx context.Context, tx *postgres.Tx, booker db.User, previous db.Job, request api.JobRequest) error {
	switch {
	case request.Version == nil:
		return apperror.NewFieldError("version", api.FieldErrorCodeRequired, "is required when editing")
	case !canEditNotes(previous, tx.Now):
		return jobmodel.ErrJobClosed
	}

	job, err := applyRequest(ctx, tx, previous, request)
	if err != nil {
		return err
	}
	if *request.Version != previous.Version {
		// A retry of the latest edit has the preceding version and changes nothing more.
		job.VenueID = previous.VenueID
		if *request.Version == previous.Version-1 && reflect.DeepEqual(job, previous) {
			return nil
		}
		return jobmodel.ErrVersionConflict
	}
	if err := checkLockedFields(previous, job); err != nil {
		return err
	}
	if err := saveRequestedVenue(ctx, tx, booker, &job, request); err != nil {
		return err
	}
	if err := saveJob(ctx, tx, job); err != nil {
		return err
	}
	return notifyJobChanged(ctx, tx, previous, job)
}

// canEditNotes reports whether notes, bring, dressCode and accessNotes are editable.
func canEditNotes(job db.Job, now time.Time) bool {
	return jobmodel.IsListed(job, now) || job.Status == db.JobStatusBooked
}

// checkLockedFields refuses a change to the terms that a performer has been offered or has accepted.
func checkLockedFields(previous, job db.Job) error {
	if previous.Status == db.JobStatusOpen {
		return nil
	}
	isChangedByPath := map[string]bool{
		"venue.name":              job.VenueName != previous.VenueName,
		"venue.address":           job.Address != previous.Address,
		"venue.lat":               job.Lat != previous.Lat || job.Town != previous.Town,
		"venue.lng":               job.Lng != previous.Lng,
		"title":                   job.Title != previous.Title,
		"actKind":                 job.ActKind != previous.ActKind,
		"skill":                   convert.ValueOrZero(job.Skill) != convert.ValueOrZero(previous.Skill),
		"date":                    !job.LocalDate.Equal(previous.LocalDate),
		"startTime":               !job.StartsAt.Equal(previous.StartsAt),
		"endTime":                 !job.EndsAt.Equal(previous.EndsAt),
		"arrivalTime":             convert.ValueOrZero(job.ArrivalTime) != convert.ValueOrZero(previous.ArrivalTime),
		"applicationDeadlineTime": !job.ApplicationDeadline.Equal(previous.ApplicationDeadline),
		"feeMinor":                job.FeeMinor != previous.FeeMinor,
		"currency":                job.Currency != previous.Currency,
		"paymentTerms":            job.PaymentTerms != previous.PaymentTerms,
	}
	fields := map[string]api.FieldErrorCode{}
	for path, isChanged := range isChangedByPath {
		if isChanged {
			fields[path] = api.FieldErrorCodeLocked
		}
	}
	if len(fields) == 0 {
		return nil
	}
	return &apperror.Error{
		Code:    api.ErrorCodeJobLocked,
		Message: "only notes, bring, dressCode and venue.accessNotes are editable with a pending offer or a booking",
		Fields:  fields,
	}
}

func notifyJobChanged(ctx context.Context, tx *postgres.Tx, previous, job db.Job) error {
	recipientIDs, err := tx.ListJobEditRecipients(ctx, job.ID)
	if err != nil {
		return fmt.Errorf("list edit recipients of job %s: %w", job.ID, err)
	}
	return notifications.CreateJobChanged(ctx, tx, previous, job, recipientIDs...)
}

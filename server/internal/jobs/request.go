package jobs

import (
	"context"
	"strings"

	"github.com/bojanz/currency"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/postgres"
)

const invalidCurrencyCause = "must be an ISO 4217 code"

// applyRequest returns previous with the validated fields of request. For a new job, previous holds only the ids.
func applyRequest(ctx context.Context, tx *postgres.Tx, previous db.Job, request api.JobRequest) (db.Job, error) {
	job := previous
	if err := applySavedVenue(ctx, tx, &job, request); err != nil {
		return db.Job{}, err
	}
	if request.Venue != nil {
		applyVenue(&job, *request.Venue)
	}

	job.ActKind = string(request.ActKind)
	job.Skill = convert.StringPointer[string](request.Skill)
	job.Title = trimText(request.Title)
	// A default title follows the act when the act changes.
	if job.Title == "" || job.Title == jobmodel.GetActName(previous.ActKind, previous.Skill) {
		job.Title = jobmodel.GetActName(job.ActKind, job.Skill)
	}
	job.FeeMinor = request.FeeMinor
	job.Currency = normalizeCurrency(request.Currency, job.Currency)
	job.PaymentTerms = trimText(request.PaymentTerms)
	job.Bring = trimText(request.Bring)
	job.Notes = trimText(request.Notes)
	job.DressCode = trimText(request.DressCode)

	var fieldErrors apperror.FieldErrors
	applyTimes(&job, request, &fieldErrors)
	validateTimes(previous, job, tx.Now, &fieldErrors)
	if job.Skill != nil && !strings.HasPrefix(*job.Skill, job.ActKind+"_") {
		fieldErrors.Add("skill", api.FieldErrorCodeInvalid, "must belong to actKind")
	}
	if !currency.IsValid(job.Currency) {
		fieldErrors.Add("currency", api.FieldErrorCodeInvalid, invalidCurrencyCause)
	}
	return job, fieldErrors.Err()
}

func normalizeCurrency(code *string, defaultCode string) string {
	if trimText(code) == "" {
		return defaultCode
	}
	return strings.ToUpper(trimText(code))
}

func trimText(text *string) string {
	return strings.TrimSpace(convert.ValueOrZero(text))
}

package jobs

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/db"
	"understudy/server/internal/jobmodel"
)

func listBookerActions(job db.Job, now time.Time) []api.JobAction {
	actions := []api.JobAction{api.JobActionDuplicate}
	switch {
	case jobmodel.IsOpen(job, now):
		actions = append(actions, api.JobActionEdit, api.JobActionOffer)
	case canEditNotes(job, now):
		actions = append(actions, api.JobActionEditNotes)
	}
	if jobmodel.IsCancellable(job, now) {
		actions = append(actions, api.JobActionCancel)
	}
	if jobmodel.AcceptsApplications(job, now) {
		actions = append(actions, api.JobActionShare)
	}
	return actions
}

// listPerformerActions returns the actions of anyone but the booker. application is nil if they have none.
func listPerformerActions(
	job db.Job,
	application *db.Application,
	performerID uuid.UUID,
	now time.Time,
) []api.JobAction {
	actions := []api.JobAction{}
	if jobmodel.CheckCanApply(job, application, performerID, now) == nil {
		actions = append(actions, api.JobActionApply)
	}
	if application != nil &&
		slices.Contains(jobmodel.ListApplicantActions(job, *application, now), api.ApplicationActionWithdraw) {
		actions = append(actions, api.JobActionWithdraw)
	}
	if jobmodel.AcceptsApplications(job, now) {
		actions = append(actions, api.JobActionShare)
	}
	return actions
}

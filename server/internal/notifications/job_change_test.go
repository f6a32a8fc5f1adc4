package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

func TestJobChangedStatesOldAndNewValues(t *testing.T) {
	testCases := []struct {
		name     string
		editJob  func(*api.JobRequest)
		expected string
	}{
		{
			"start time",
			func(r *api.JobRequest) { r.StartTime = "21:30" },
			"Start time changed | Mill Hall · was 21:00, now 21:30",
		},
		{
			"arrival time",
			func(r *api.JobRequest) { r.ArrivalTime = new("19:00") },
			"Arrival time changed | Mill Hall · was not set, now 19:00",
		},
		{
			"application deadline",
			func(r *api.JobRequest) { r.ApplicationDeadlineDate, r.ApplicationDeadlineTime = &r.Date, new("17:00") },
			"Apply-by time changed | Mill Hall · was not set, now Fri 4 June 17:00",
		},
		{
			"free text",
			func(r *api.JobRequest) { r.Bring = new("Brushes") },
			"What to bring changed | Drums at Mill Hall · Fri 4 June",
		},
		{
			"several fields",
			func(r *api.JobRequest) { r.Date, r.FeeMinor, r.Notes = servertest.ParseDate("2027-06-05"), 22050, nil },
			"Job details changed | Mill Hall · date was Fri 4 June, now Sat 5 June · fee was £200, now £220.50 · notes changed",
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t)
			f.performer.Apply(f.job.ID)

			f.booker.EditJob(f.job.ID, testCase.editJob)

			require.Equal(t, testCase.expected, getNewestText(f.performer))
		})
	}
}

func TestAccessNotesChangeIsNotReportedToApplicant(t *testing.T) {
	f := newFixture(t)
	f.performer.Apply(f.job.ID)

	f.booker.EditJob(f.job.ID, func(r *api.JobRequest) { r.Venue.AccessNotes = new("Gate code 1111") })

	require.Empty(t, f.performer.ListNotifications())
}

func TestAccessNotesChangeIsReportedToBookedPerformerWithoutItsText(t *testing.T) {
	f := newFixture(t)
	f.booker.BookPerformer(f.job.ID, f.performer)

	f.booker.EditJob(f.job.ID, func(r *api.JobRequest) { r.Venue.AccessNotes = new("Gate code 1111") })

	require.Equal(t, "Access notes changed | Drums at Mill Hall · Fri 4 June", getNewestText(f.performer))
}

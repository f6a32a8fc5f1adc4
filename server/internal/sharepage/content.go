// Package sharepage renders the public pages behind share links, which lead into the app.
package sharepage

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"understudy/server/internal/geo"
	"understudy/server/internal/jobmodel"
	"understudy/server/internal/locale"
	"understudy/server/internal/postgres"
)

var (
	missingPage = Page{
		StatusCode:  http.StatusNotFound,
		Overline:    "Not found",
		Title:       "This link leads nowhere",
		Description: "It may be incomplete, or what it pointed to has been removed. Ask the sender for a new one.",
		Action:      "Open Understudy",
	}
	closedJobPage = Page{
		StatusCode:  http.StatusOK,
		Overline:    "Closed",
		Title:       "This job is no longer open",
		Description: "Last-minute work goes fast. See what else needs cover near you.",
		Action:      "Find other work",
	}
)

// GetJobPage shows the act, town, date, times and fee of a job that takes applications, and nothing
// of any other job. The title is the booker's free text, so it is never shown.
func GetJobPage(ctx context.Context, database *postgres.Database, jobID uuid.UUID) (Page, error) {
	job, err := database.GetJob(ctx, jobID)
	switch {
	case postgres.IsNoRows(err):
		return missingPage, nil
	case err != nil:
		return Page{}, fmt.Errorf("get job %s: %w", jobID, err)
	case !jobmodel.AcceptsApplications(job, database.Now()):
		return closedJobPage, nil
	}

	country, zone := geo.FindNearestTown(job.Lat, job.Lng).Country, geo.MustLoadZone(job.TimeZone)
	startTime := locale.FormatTime(job.StartsAt.In(zone), country)
	endTime := locale.FormatTime(job.EndsAt.In(zone), country)
	details := JobDetails{
		Town:  job.Town,
		Date:  locale.FormatDate(job.LocalDate, country),
		Times: startTime + "–" + endTime,
		Fee:   locale.FormatMoney(job.FeeMinor, job.Currency, country),
	}
	return Page{
		StatusCode:  http.StatusOK,
		Overline:    "Cover needed",
		Title:       jobmodel.GetActName(job.ActKind, job.Skill) + " needed in " + job.Town,
		Description: details.Date + " · " + details.Times + " · " + details.Fee,
		Job:         &details,
		Action:      "See the job and apply",
		AppPath:     "jobs/" + job.ID.String(),
	}, nil
}

// GetProfilePage links to a profile in the app. Profiles are for signed-in users, so the page holds no personal data.
func GetProfilePage(ctx context.Context, database *postgres.Database, userID uuid.UUID) (Page, error) {
	user, err := postgres.MapOptional(database.GetUser(ctx, userID))
	if err != nil {
		return Page{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	if user == nil || user.DeletedAt != nil || user.SuspendedAt != nil {
		return missingPage, nil
	}
	return Page{
		StatusCode:  http.StatusOK,
		Overline:    "Shared profile",
		Title:       "Someone to call when plans change",
		Description: "Open this profile in Understudy to see their acts and ratings, and add them to your trusted list.",
		Action:      "See the profile",
		AppPath:     "users/" + user.ID.String(),
	}, nil
}

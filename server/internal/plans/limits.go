package plans

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/db"
	"understudy/server/internal/postgres"
)

// CheckLimit returns a plan_limit error if user may not add one more item under limitName.
//
// The caller must already hold the lock on user. The count is a separate statement, so its snapshot
// includes what earlier holders of that lock committed.
func CheckLimit(ctx context.Context, tx *postgres.Tx, user db.User, limitName api.LimitName) error {
	if user.Plan == db.PlanPro {
		return nil
	}
	limits, err := listLimits(ctx, tx.Queries, tx.Now, user.ID)
	if err != nil {
		return err
	}
	for _, limit := range limits {
		if limit.Name == limitName && limit.Usage >= limit.FreeLimit {
			return apperror.NewPlanLimit(limitName)
		}
	}
	return nil
}

func listLimits(ctx context.Context, queries *db.Queries, now time.Time, userID uuid.UUID) ([]api.PlanLimit, error) {
	usage, err := queries.GetPlanUsage(ctx, db.GetPlanUsageParams{UserID: userID, Now: now})
	if err != nil {
		return nil, fmt.Errorf("get plan usage of user %s: %w", userID, err)
	}
	return []api.PlanLimit{
		{Name: api.LimitNameActiveApplications, FreeLimit: 3, Usage: usage.ActiveApplicationCount},
		{Name: api.LimitNameOpenJobs, FreeLimit: 2, Usage: usage.OpenJobCount},
		{Name: api.LimitNameSavedVenues, FreeLimit: 1, Usage: usage.SavedVenueCount},
		{Name: api.LimitNameStandby, FreeLimit: 0, Usage: usage.StandbyCount},
	}, nil
}

package profiles

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
	"understudy/server/internal/locale"
	"understudy/server/internal/photos"
)

// LoadSummaries returns the summary of each of userIDs in one query. userIDs may hold duplicates.
func LoadSummaries(
	ctx context.Context,
	queries *db.Queries,
	now time.Time,
	userIDs []uuid.UUID,
) (map[uuid.UUID]api.UserSummary, error) {
	rows, err := queries.ListUserSummaries(ctx, db.ListUserSummariesParams{
		IDs:            userIDs,
		CancelledAfter: now.AddDate(-1, 0, 0),
	})
	if err != nil {
		return nil, fmt.Errorf("list user summaries: %w", err)
	}
	summaries := make(map[uuid.UUID]api.UserSummary, len(rows))
	for _, row := range rows {
		summaries[row.ID] = toSummary(row)
	}
	return summaries, nil
}

// ListSummaries is LoadSummaries in the order of userIDs.
func ListSummaries(
	ctx context.Context,
	queries *db.Queries,
	now time.Time,
	userIDs []uuid.UUID,
) ([]api.UserSummary, error) {
	summaries, err := LoadSummaries(ctx, queries, now, userIDs)
	return convert.Slice(userIDs, func(userID uuid.UUID) api.UserSummary { return summaries[userID] }), err
}

// LoadSummary returns the summary of userID, which must exist.
func LoadSummary(ctx context.Context, queries *db.Queries, now time.Time, userID uuid.UUID) (api.UserSummary, error) {
	summaries, err := LoadSummaries(ctx, queries, now, []uuid.UUID{userID})
	return summaries[userID], err
}

// LoadUser returns the account of userID, which only that user may see.
func LoadUser(ctx context.Context, queries *db.Queries, now time.Time, userID uuid.UUID) (api.User, error) {
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return api.User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	summary, err := LoadSummary(ctx, queries, now, userID)
	if err != nil {
		return api.User{}, err
	}
	account := api.User{
		ID:                     summary.ID,
		DisplayName:            summary.DisplayName,
		PhotoURL:               summary.PhotoURL,
		HomeTown:               summary.HomeTown,
		ActKinds:               summary.ActKinds,
		Skills:                 summary.Skills,
		RatingAvg:              summary.RatingAvg,
		RatingCount:            summary.RatingCount,
		CompletedBookingCount:  summary.CompletedBookingCount,
		CancelledBookingCount:  summary.CancelledBookingCount,
		Email:                  user.Email,
		Phone:                  user.Phone,
		HasPassword:            user.PasswordHash != nil,
		Dob:                    types.Date{Time: convert.ValueOrZero(user.Dob)},
		Roles:                  convert.Strings[api.Role](user.Roles),
		Bio:                    user.Bio,
		RecordingUrls:          user.RecordingUrls,
		HomeLat:                user.HomeLat,
		HomeLng:                user.HomeLng,
		Country:                user.Country,
		TimeZone:               user.TimeZone,
		Currency:               geo.GetCurrency(user.Country),
		RadiusKm:               user.RadiusKm,
		DistanceUnit:           api.DistanceUnit(user.DistanceUnit),
		SharePhone:             user.SharePhone,
		DisabledPushCategories: convert.Strings[api.PushCategory](user.DisabledPushCategories),
		Plan:                   api.Plan(user.Plan),
		PayoutAccountID:        user.PayoutAccountID,
		PayoutLastFour:         user.PayoutLastFour,
		CreatedAt:              user.CreatedAt,
	}
	if user.Phone != nil {
		account.FormattedPhone = new(locale.FormatPhone(*user.Phone))
	}
	if user.Plan == db.PlanPro && user.StandbyUntil != nil && user.StandbyUntil.After(now) {
		account.OnStandby = true
		account.StandbyUntil = user.StandbyUntil
	}
	return account, nil
}

func toSummary(row db.ListUserSummariesRow) api.UserSummary {
	summary := api.UserSummary{
		ID:                    row.ID,
		DisplayName:           row.DisplayName,
		HomeTown:              row.HomeTown,
		ActKinds:              convert.Strings[api.ActKind](row.ActKinds),
		Skills:                convert.Strings[api.Skill](row.Skills),
		RatingCount:           row.RatingCount,
		CompletedBookingCount: row.CompletedBookingCount,
		CancelledBookingCount: row.CancelledBookingCount,
		Deleted:               row.DeletedAt != nil,
	}
	if row.PhotoID != nil {
		summary.PhotoURL = new(photos.FormatURL(*row.PhotoID))
	}
	if row.RatingCount > 0 {
		summary.RatingAvg = math.Round(100*float64(row.RatingSum)/float64(row.RatingCount)) / 100
	}
	return summary
}

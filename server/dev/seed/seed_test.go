package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/seed"
	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

func TestSeedGivesFirstLoginEveryScheduleStatus(t *testing.T) {
	startTimes := map[string]time.Time{
		"just after midnight on a Monday": time.Date(2027, time.November, 1, 0, 5, 0, 0, time.UTC),
		"late on a Friday in summer":      time.Date(2027, time.June, 11, 22, 55, 0, 0, time.UTC),
	}
	for name, startTime := range startTimes {
		t.Run(name, func(t *testing.T) {
			server := servertest.New(t, servertest.WithStartTime(startTime))

			require.NoError(t, seed.Run(t.Context(), server.Server, server.Providers))

			user := server.NewUser(
				servertest.Decode[api.Session](server.TryLogIn(seed.Logins[0].Email, seed.Logins[0].Password)),
			)
			items := servertest.ListAllPages[api.ScheduleItem](user, "/schedule", 50)
			require.Subset(
				t,
				convert.Slice(items, func(item api.ScheduleItem) string { return string(item.Status) }),
				[]string{
					"offered",
					"disputed",
					"booked",
					"open",
					"applied",
					"completed",
					"declined",
					"withdrawn",
					"cancelled",
					"expired",
				},
			)
		})
	}
}

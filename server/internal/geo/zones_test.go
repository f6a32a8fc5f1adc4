package geo

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const minuteLayout = "2006-01-02 15:04"

func TestResolveLocalTime(t *testing.T) {
	tests := map[string]struct{ zone, wallClock, expectedUTC string }{
		"summer time":             {"Europe/London", "2027-06-12 21:00", "2027-06-12 20:00"},
		"skipped hour":            {"Europe/London", "2027-03-28 01:30", "2027-03-28 01:30"},
		"after skipped hour":      {"Europe/London", "2027-03-28 02:00", "2027-03-28 01:00"},
		"repeated hour":           {"Europe/London", "2027-10-31 01:30", "2027-10-31 00:30"},
		"after repeated hour":     {"Europe/London", "2027-10-31 02:00", "2027-10-31 02:00"},
		"skipped hour in the US":  {"America/Chicago", "2027-03-14 02:30", "2027-03-14 08:30"},
		"repeated hour in the US": {"America/Chicago", "2027-11-07 01:30", "2027-11-07 06:30"},
		"skipped half hour":       {"Australia/Lord_Howe", "2027-10-03 02:15", "2027-10-02 15:45"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			wallClock, err := time.Parse(minuteLayout, test.wallClock)
			require.NoError(t, err)

			require.Equal(t, test.expectedUTC, ResolveLocalTime(wallClock, test.zone).Format(minuteLayout))
		})
	}
}

func TestGetLocalDateUsesDateInZone(t *testing.T) {
	instant := time.Date(2027, time.June, 12, 23, 30, 0, 0, time.UTC)

	require.Equal(t, time.Date(2027, time.June, 13, 0, 0, 0, 0, time.UTC), GetLocalDate(instant, "Europe/London"))
}

// FuzzResolveLocalTime checks that the wall clock of any instant resolves to an instant with the
// same wall clock that is not later.
func FuzzResolveLocalTime(f *testing.F) {
	zoneNames := []string{
		"Europe/London",
		"America/Santiago",
		"Australia/Lord_Howe",
		"Africa/Casablanca",
		"Pacific/Chatham",
	}
	epoch := time.Date(2027, time.October, 31, 0, 0, 0, 0, time.UTC)
	f.Add(uint8(0), uint32(30))
	f.Add(uint8(0), uint32(90))
	f.Fuzz(func(t *testing.T, zoneIndex uint8, minuteCount uint32) {
		zoneName := zoneNames[int(zoneIndex)%len(zoneNames)]
		instant := epoch.Add(time.Duration(minuteCount%10_000_000) * time.Minute).In(MustLoadZone(zoneName))
		wallClock, err := time.Parse(minuteLayout, instant.Format(minuteLayout))
		require.NoError(t, err)

		resolved := ResolveLocalTime(wallClock, zoneName)

		require.Equal(t, instant.Format(minuteLayout), resolved.In(instant.Location()).Format(minuteLayout))
		require.False(t, resolved.After(instant))
	})
}

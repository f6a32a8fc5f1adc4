package jobs_test

import (
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
)

// FuzzCursor checks that any sort key gives a page or a 422 error, and never reaches a server error.
func FuzzCursor(f *testing.F) {
	f.Add(`{"date":"2027-06-04T00:00:00Z","distanceKm":1.5,"startsAt":"2027-06-04T12:00:00Z"}`)
	f.Add(`{"date":"9999-12-31T23:59:59-23:59","distanceKm":-1e308,"time":"0000-01-01T00:00:00+23:59"}`)
	f.Add(`{"date":"0000-01-01T00:00:00Z","statusIndex":-2147483648,"startKey":9223372036854775807}`)
	f.Add(`null`)
	f.Add(`[`)
	performer := servertest.Start(f).CreateApplication(servertest.JobOptions{}).Performer
	f.Fuzz(func(t *testing.T, sortKey string) {
		performer.T = t
		cursor := base64.RawURLEncoding.EncodeToString([]byte(sortKey))

		for _, path := range []string{"/jobs", "/schedule", "/venues"} {
			response := performer.Request(http.MethodGet, path+"?cursor="+cursor, nil)

			require.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, response.StatusCode, path)
		}
	})
}

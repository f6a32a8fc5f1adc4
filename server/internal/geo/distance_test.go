package geo

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestDistanceKmMatchesKnownDistances(t *testing.T) {
	tests := map[string]struct{ lat1, lng1, lat2, lng2, expectedKm float64 }{
		"same position":     {53.8, -1.55, 53.8, -1.55, 0},
		"London to Paris":   {51.5074, -0.1278, 48.8566, 2.3522, 343.6},
		"across 180°":       {0, 179.9, 0, -179.9, 22.2},
		"across the pole":   {89.9, 0, 89.9, 180, 22.2},
		"between antipodes": {10, 20, -10, -160, 20015.1},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			require.InDelta(t, test.expectedKm, DistanceKm(test.lat1, test.lng1, test.lat2, test.lng2), 0.1)
		})
	}
}

func TestRoundCoordinateKeepsTwoDecimalPlaces(t *testing.T) {
	require.Equal(t, []float64{53.8, -1.55}, []float64{RoundCoordinate(53.796), RoundCoordinate(-1.548)})
}

func TestBoundingBoxContainsEveryPositionWithinRadius(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		lat, lng := rapid.Float64Range(-90, 90).Draw(t, "lat"), rapid.Float64Range(-180, 180).Draw(t, "lng")
		otherLat := max(-90, min(90, lat+rapid.Float64Range(-2, 2).Draw(t, "latDelta")))
		otherLng := math.Remainder(lng+rapid.Float64Range(-5, 5).Draw(t, "lngDelta"), 360)

		box := NewBoundingBox(lat, lng, DistanceKm(lat, lng, otherLat, otherLng)+0.001)

		require.True(t, box.MinLat <= otherLat && otherLat <= box.MaxLat, "latitude outside %+v", box)
		require.True(t, box.MinLng <= otherLng && otherLng <= box.MaxLng, "longitude outside %+v", box)
	})
}

func TestBoundingBoxLongitudeRange(t *testing.T) {
	tests := map[string]struct{ lat, lng, expectedWidth float64 }{
		"at the equator":        {0, 0, 0.45},
		"at 60° north":          {60, 0, 0.9},
		"across 180° from east": {-16.4, 179.9, 360},
		"across 180° from west": {-16.4, -179.9, 360},
		"around a pole":         {-89.9, 0, 360},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			box := NewBoundingBox(test.lat, test.lng, 25)

			require.InDelta(t, test.expectedWidth, box.MaxLng-box.MinLng, 0.01)
		})
	}
}

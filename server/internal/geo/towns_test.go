package geo

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFindNearestTownReturnsTownAtItsOwnCoordinates(t *testing.T) {
	for _, town := range loadTowns() {
		if town.Country != "GB" {
			continue
		}
		nearest := FindNearestTown(town.Lat, town.Lng)

		require.Zero(t, DistanceKm(town.Lat, town.Lng, nearest.Lat, nearest.Lng), town.Name)
	}
}

func TestFindNearestTownPrefersLargerTownAtSameCoordinates(t *testing.T) {
	suburb := SearchTowns("Claudelands", "NZ", 1)[0]

	require.Equal(t, "Hamilton", FindNearestTown(suburb.Lat, suburb.Lng).Name)
}

func TestFindNearestTownReturnsCityAtItsRoundedCoordinates(t *testing.T) {
	city := SearchTowns("Berlin", "DE", 1)[0]

	require.Equal(t, city, FindNearestTown(RoundCoordinate(city.Lat), RoundCoordinate(city.Lng)))
}

func TestFindNearestTownAgreesWithFullScan(t *testing.T) {
	positions := [][2]float64{{53.9, -1.7}, {90, 0}, {-90, 0}, {-16.4, -179.9}, {0, -30}, {30.3, -97.7}}
	for _, position := range positions {
		lat, lng := position[0], position[1]
		expectedKm := math.Inf(1)
		for _, town := range loadTowns() {
			expectedKm = min(expectedKm, DistanceKm(lat, lng, town.Lat, town.Lng))
		}

		nearest := FindNearestTown(lat, lng)

		require.InDelta(t, expectedKm, DistanceKm(lat, lng, nearest.Lat, nearest.Lng), 1e-9, "position %v", position)
	}
}

func TestEveryTownHasLoadableZone(t *testing.T) {
	for _, town := range loadTowns() {
		require.Equal(t, town.TimeZone, MustLoadZone(town.TimeZone).String())
	}
}

func TestEveryTownHasCurrency(t *testing.T) {
	for _, town := range loadTowns() {
		require.Len(t, GetCurrency(town.Country), 3, town.Country)
	}
}

func TestEveryCountryHasNameAndCallingCode(t *testing.T) {
	for _, country := range ListCountries() {
		require.NotEmpty(t, country.Name, country.Code)
		require.Positive(t, country.CallingCode, country.Code)
	}
}

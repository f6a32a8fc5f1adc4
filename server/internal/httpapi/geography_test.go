package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

func searchTowns(server *servertest.Server, query string) []api.Town {
	response := server.Anonymous.Request(http.MethodGet, "/towns?country=GB&query="+url.QueryEscape(query), nil)
	return servertest.Decode[api.TownList](response).Items
}

func TestSearchTownsReturnsZoneAndCurrency(t *testing.T) {
	town := searchTowns(servertest.New(t), "zurich")[0]

	expected := []string{"Zürich", "CH", "Europe/Zurich", "CHF"}
	require.Equal(t, expected, []string{town.Name, town.Country, town.TimeZone, town.Currency})
}

func TestSearchTownsShowsCountyOfEachNewport(t *testing.T) {
	towns := searchTowns(servertest.New(t), "Newport")

	require.Equal(t,
		[]string{"Newport", "Isle of Wight", "Telford and Wrekin", "Essex", "East Riding of Yorkshire"},
		convert.Slice(towns[:5], func(town api.Town) string { return town.County }))
}

func TestSearchTownsReturnsEmptyListWithoutMatch(t *testing.T) {
	require.Empty(t, searchTowns(servertest.New(t), "zzzzzz"))
}

func TestGetNearestTownResolvesDevicePosition(t *testing.T) {
	response := servertest.New(t).Anonymous.Request(http.MethodGet, "/towns/nearest?lat=53.9071&lng=-1.6902", nil)

	require.Equal(t, "Otley", servertest.Decode[api.Town](response).Name)
}

func TestGetNearestTownRefusesLatitudeOutOfRange(t *testing.T) {
	response := servertest.New(t).Anonymous.Request(http.MethodGet, "/towns/nearest?lat=90.1&lng=0", nil)

	response.RequireFieldError("lat", api.FieldErrorCodeTooLarge)
}

func TestListCountriesIncludesCallingCodes(t *testing.T) {
	response := servertest.New(t).Anonymous.Request(http.MethodGet, "/countries", nil)

	require.Contains(t, servertest.Decode[api.CountryList](response).Items, api.Country{
		Code:        "GB",
		Name:        "United Kingdom",
		CallingCode: 44,
	})
}

package geo

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSearchTownsMatchesNamesAsTyped(t *testing.T) {
	expectedNames := map[string]string{
		"zurich":         "Zürich",
		"Zürich":         "Zürich",
		"Zu\u0308rich":   "Zürich",
		"ZUERICH":        "Zürich",
		"st. albans":     "St Albans",
		"St.Albans":      "St Albans",
		"saint albans":   "St Albans",
		"st etienne":     "Saint-Étienne",
		"  leeds ":       "Leeds",
		"Leeds, UK":      "Leeds",
		"stoke on trent": "Stoke-on-Trent",
		"kings lynn":     "King's Lynn",
		"King’s Lynn":    "King's Lynn",
		"lodz":           "Łódź",
		"München":        "Munich",
		"harrog":         "Harrogate",
	}
	for query, expectedName := range expectedNames {
		t.Run(query, func(t *testing.T) {
			towns := SearchTowns(query, "GB", 1)

			require.Len(t, towns, 1)
			require.Equal(t, expectedName, towns[0].Name)
		})
	}
}

func TestSearchTownsRanksExactMatchAboveCountry(t *testing.T) {
	require.Equal(t, "Bath", SearchTowns("bath", "AU", 1)[0].Name)
}

func TestSearchTownsRanksCountryAbovePopulation(t *testing.T) {
	require.Equal(t, "Ontario", SearchTowns("london", "CA", 1)[0].Region)
}

func TestSearchTownsIgnoresCaseAndSpacesInCountry(t *testing.T) {
	require.Equal(t, "Ontario", SearchTowns("london", " ca ", 1)[0].Region)
}

func TestSearchTownsRanksLargerTownFirst(t *testing.T) {
	require.Equal(t, "GB", SearchTowns("london", "", 1)[0].Country)
}

func TestSearchTownsRanksAreaAfterCommaFirst(t *testing.T) {
	require.Equal(t, "Isle of Wight", SearchTowns("Newport, isle of w", "GB", 1)[0].County)
}

func TestSearchTownsTreatsFinalStAsPrefix(t *testing.T) {
	require.Equal(t, "Stoke-on-Trent", SearchTowns("st", "GB", 1)[0].Name)
}

func TestSearchTownsReturnsNothingForQueryWithoutLetters(t *testing.T) {
	require.Empty(t, SearchTowns(" .%- ", "GB", 10))
}

func FuzzSearchTowns(f *testing.F) {
	for _, query := range []string{"", "leeds", "st. ", "Zürich", "a,b,c", "\xff\x00", "İ", "ﷺ"} {
		f.Add(query, "GB")
	}
	f.Fuzz(func(t *testing.T, query, country string) {
		towns := SearchTowns(query, country, 10)

		require.LessOrEqual(t, len(towns), 10)
		require.Equal(t, towns, SearchTowns("  "+query, country, 10))
	})
}

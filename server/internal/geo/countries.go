package geo

import (
	"slices"
	"strings"
	"sync"

	"github.com/bojanz/currency"
	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// Country is a region that has its own telephone numbering plan.
type Country struct {
	Code        string
	Name        string
	CallingCode int
}

var loadCountries = sync.OnceValue(func() []Country {
	var countries []Country
	for code := range phonenumbers.GetSupportedRegions() {
		countries = append(countries, Country{
			Code:        code,
			Name:        display.English.Regions().Name(language.MustParseRegion(code)),
			CallingCode: phonenumbers.GetCountryCodeForRegion(code),
		})
	}
	slices.SortFunc(countries, func(a, b Country) int {
		return strings.Compare(normalizeName(a.Name), normalizeName(b.Name))
	})
	return countries
})

// ListCountries returns every country, ordered by English name.
func ListCountries() []Country {
	return slices.Clone(loadCountries())
}

// GetCurrency returns the ISO 4217 code of a country's currency. Every country in the town list has one.
func GetCurrency(country string) string {
	code, _ := currency.ForCountryCode(country)
	return code
}

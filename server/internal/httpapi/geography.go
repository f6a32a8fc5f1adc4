package httpapi

import (
	"context"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/geo"
)

const maxTownCount = 10

func (h *handler) SearchTowns(
	_ context.Context,
	request api.SearchTownsRequestObject,
) (api.SearchTownsResponseObject, error) {
	towns := geo.SearchTowns(request.Params.Query, convert.ValueOrZero(request.Params.Country), maxTownCount)
	return api.SearchTowns200JSONResponse{Items: convert.Slice(towns, toTown)}, nil
}

func (h *handler) GetNearestTown(
	_ context.Context,
	request api.GetNearestTownRequestObject,
) (api.GetNearestTownResponseObject, error) {
	return api.GetNearestTown200JSONResponse(toTown(geo.FindNearestTown(request.Params.Lat, request.Params.Lng))), nil
}

func (h *handler) ListCountries(
	context.Context,
	api.ListCountriesRequestObject,
) (api.ListCountriesResponseObject, error) {
	return api.ListCountries200JSONResponse{Items: convert.Slice(geo.ListCountries(), toCountry)}, nil
}

func toTown(town geo.Town) api.Town {
	return api.Town{
		ID:       int32(town.ID),
		Name:     town.Name,
		County:   town.County,
		Region:   town.Region,
		Country:  town.Country,
		Lat:      town.Lat,
		Lng:      town.Lng,
		TimeZone: town.TimeZone,
		Currency: geo.GetCurrency(town.Country),
	}
}

func toCountry(country geo.Country) api.Country {
	return api.Country{Code: country.Code, Name: country.Name, CallingCode: int32(country.CallingCode)}
}

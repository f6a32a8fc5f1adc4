package servertest

import (
	"github.com/google/uuid"

	"understudy/server/internal/api"
)

// NewVenueRequest returns a valid request for a venue in Otley, 15 km from the default home.
func NewVenueRequest() api.VenueRequest {
	return api.VenueRequest{
		ID:           uuid.New(),
		Name:         "Oak Barn",
		Address:      "27 Pool Road",
		Lat:          53.906,
		Lng:          -1.694,
		AccessNotes:  new("Load in through the side gate"),
		DefaultBring: new("Own kit and cymbals"),
	}
}

func (u *User) TryPostVenue(request api.VenueRequest) *Response {
	return u.Read(u.API.CreateVenue(u.T.Context(), request))
}

func (u *User) PostVenue(request api.VenueRequest) api.Venue {
	return Decode[api.Venue](u.TryPostVenue(request))
}

func (u *User) CreateVenue() api.Venue {
	return u.PostVenue(NewVenueRequest())
}

func (u *User) TryGetVenue(venueID uuid.UUID) *Response {
	return u.Read(u.API.GetVenue(u.T.Context(), venueID))
}

func (u *User) TryUpdateVenue(request api.VenueRequest) *Response {
	return u.Read(u.API.UpdateVenue(u.T.Context(), request.ID, request))
}

func (u *User) UpdateVenue(request api.VenueRequest) api.Venue {
	return Decode[api.Venue](u.TryUpdateVenue(request))
}

func (u *User) TryDeleteVenue(venueID uuid.UUID) *Response {
	return u.Read(u.API.DeleteVenue(u.T.Context(), venueID))
}

func (u *User) DeleteVenue(venueID uuid.UUID) {
	u.TryDeleteVenue(venueID).RequireSuccess()
}

func (u *User) ListVenues() []api.Venue {
	return Decode[api.VenuePage](u.Read(u.API.ListVenues(u.T.Context(), nil))).Items
}

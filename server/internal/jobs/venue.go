package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
	"understudy/server/internal/postgres"
	"understudy/server/internal/venues"
)

// applySavedVenue copies the venue that request.VenueID selects into the job's snapshot. A job that
// already refers to that venue keeps its snapshot.
func applySavedVenue(ctx context.Context, tx *postgres.Tx, job *db.Job, request api.JobRequest) error {
	if request.VenueID == nil {
		job.VenueID = nil
		if request.Venue == nil {
			return apperror.NewFieldError("venue", api.FieldErrorCodeRequired, "is required without venueId")
		}
		return nil
	}
	if job.VenueID != nil && *job.VenueID == *request.VenueID {
		return nil
	}

	venue, err := tx.LockVenueReference(ctx, db.LockVenueReferenceParams{ID: *request.VenueID, OwnerID: job.BookerID})
	switch {
	case postgres.IsNoRows(err) && request.Venue != nil:
		// The venue was deleted while the form was open, and request.Venue has its details.
		job.VenueID = nil
		return nil
	case postgres.IsNoRows(err):
		return apperror.NewFieldError("venueId", api.FieldErrorCodeInvalid, "must identify one of the caller's venues")
	case err != nil:
		return fmt.Errorf("get venue %s: %w", request.VenueID, err)
	}
	job.VenueID = &venue.ID
	job.VenueName, job.Address, job.AccessNotes = venue.Name, venue.Address, venue.AccessNotes
	job.Lat, job.Lng = venue.Lat, venue.Lng
	job.Town, job.TimeZone, job.Currency = venue.Town, venue.TimeZone, geo.GetCurrency(venue.Country)
	return nil
}

func applyVenue(job *db.Job, venue api.JobVenueRequest) {
	job.VenueName = trimText(&venue.Name)
	job.Address = trimText(&venue.Address)
	job.AccessNotes = trimText(venue.AccessNotes)
	// Unchanged coordinates keep their town, since rounding may have moved them nearer to another.
	if job.Town != "" && venue.Lat == job.Lat && venue.Lng == job.Lng {
		return
	}
	town := geo.FindNearestTown(venue.Lat, venue.Lng)
	job.Lat, job.Lng = geo.RoundCoordinate(venue.Lat), geo.RoundCoordinate(venue.Lng)
	job.Town, job.TimeZone, job.Currency = town.Name, town.TimeZone, geo.GetCurrency(town.Country)
}

// saveRequestedVenue adds request.Venue to the booker's venues and links job to it, if request asks for that.
func saveRequestedVenue(
	ctx context.Context,
	tx *postgres.Tx,
	booker db.User,
	job *db.Job,
	request api.JobRequest,
) error {
	if request.VenueID != nil || !convert.ValueOrZero(request.SaveVenue) {
		return nil
	}
	venue, err := venues.InsertVenue(ctx, tx, booker, api.VenueRequest{
		ID:           uuid.New(),
		Name:         request.Venue.Name,
		Address:      request.Venue.Address,
		Lat:          request.Venue.Lat,
		Lng:          request.Venue.Lng,
		AccessNotes:  request.Venue.AccessNotes,
		DefaultBring: request.Bring,
	})
	if err != nil {
		return err
	}
	job.VenueID = &venue.ID
	return nil
}

package servertest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
)

// TryCreateOffer offers the job at its posted fee and current version.
func (u *User) TryCreateOffer(jobID, performerID uuid.UUID, edits ...func(*api.OfferRequest)) *Response {
	job, err := u.Server.Database.GetJob(u.T.Context(), jobID)
	require.NoError(u.T, err)
	request := api.OfferRequest{
		ID:          uuid.New(),
		PerformerID: performerID,
		FeeMinor:    job.FeeMinor,
		JobVersion:  job.Version,
	}
	for _, editRequest := range edits {
		editRequest(&request)
	}
	return u.Read(u.API.CreateOffer(u.T.Context(), jobID, request))
}

func (u *User) CreateOffer(jobID, performerID uuid.UUID, edits ...func(*api.OfferRequest)) api.Offer {
	return Decode[api.Offer](u.TryCreateOffer(jobID, performerID, edits...))
}

// WithQueue is an edit that gives an offer the offer queue performerIDs.
func WithQueue(performerIDs ...uuid.UUID) func(*api.OfferRequest) {
	return func(request *api.OfferRequest) { request.QueuedPerformerIds = &performerIDs }
}

func (u *User) TryGetOffer(offerID uuid.UUID) *Response {
	return u.Read(u.API.GetOffer(u.T.Context(), offerID))
}

func (u *User) GetOffer(offerID uuid.UUID) api.Offer {
	return Decode[api.Offer](u.TryGetOffer(offerID))
}

func (u *User) TryPayOffer(offerID uuid.UUID) *Response {
	return u.Read(u.API.PayOffer(u.T.Context(), offerID))
}

func (u *User) PayOffer(offerID uuid.UUID) api.Offer {
	return Decode[api.Offer](u.TryPayOffer(offerID))
}

func (u *User) TryAcceptOffer(offerID uuid.UUID) *Response {
	return u.Read(u.API.AcceptOffer(u.T.Context(), offerID))
}

func (u *User) AcceptOffer(offerID uuid.UUID) api.Offer {
	return Decode[api.Offer](u.TryAcceptOffer(offerID))
}

func (u *User) TryDeclineOffer(offerID uuid.UUID) *Response {
	return u.Read(u.API.DeclineOffer(u.T.Context(), offerID))
}

func (u *User) DeclineOffer(offerID uuid.UUID) api.Offer {
	return Decode[api.Offer](u.TryDeclineOffer(offerID))
}

func (u *User) TryCancelOffer(offerID uuid.UUID) *Response {
	return u.Read(u.API.CancelOffer(u.T.Context(), offerID))
}

func (u *User) CancelOffer(offerID uuid.UUID) api.Offer {
	return Decode[api.Offer](u.TryCancelOffer(offerID))
}

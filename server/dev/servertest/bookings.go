package servertest

import (
	"github.com/google/uuid"

	"understudy/server/internal/api"
)

func (u *User) TryCancelJob(jobID uuid.UUID, expectedSettlement *api.SettlementType) *Response {
	return u.Read(u.API.CancelJob(u.T.Context(), jobID, api.CancelJobRequest{ExpectedSettlement: expectedSettlement}))
}

// CancelJob cancels the job with the settlement that it shows, as the app does.
func (u *User) CancelJob(jobID uuid.UUID) api.Job {
	return Decode[api.Job](u.TryCancelJob(jobID, new(u.GetJob(jobID).CancellationSettlement)))
}

func (u *User) TryGetBooking(bookingID uuid.UUID) *Response {
	return u.Read(u.API.GetBooking(u.T.Context(), bookingID))
}

func (u *User) GetBooking(bookingID uuid.UUID) api.Booking {
	return Decode[api.Booking](u.TryGetBooking(bookingID))
}

func (u *User) TryCancelBooking(bookingID uuid.UUID) *Response {
	return u.Read(u.API.CancelBooking(u.T.Context(), bookingID, api.CancelBookingRequest{}))
}

func (u *User) CancelBooking(bookingID uuid.UUID) api.Booking {
	return Decode[api.Booking](u.TryCancelBooking(bookingID))
}

func (u *User) TryCancelBookingWithSuggestion(bookingID, replacementID uuid.UUID) *Response {
	request := api.CancelBookingRequest{SuggestedPerformerID: &replacementID}
	return u.Read(u.API.CancelBooking(u.T.Context(), bookingID, request))
}

func (u *User) TryMarkEnRoute(bookingID uuid.UUID) *Response {
	return u.Read(u.API.MarkEnRoute(u.T.Context(), bookingID))
}

func (u *User) MarkEnRoute(bookingID uuid.UUID) api.Booking {
	return Decode[api.Booking](u.TryMarkEnRoute(bookingID))
}

func (u *User) TryOpenDispute(bookingID uuid.UUID, description string) *Response {
	request := api.OpenDisputeRequest{Reason: api.DisputeReasonNoShow, Description: &description}
	return u.Read(u.API.OpenDispute(u.T.Context(), bookingID, request))
}

func (u *User) OpenDispute(bookingID uuid.UUID, description string) api.Booking {
	return Decode[api.Booking](u.TryOpenDispute(bookingID, description))
}

func (u *User) TryContestDispute(bookingID uuid.UUID, response string) *Response {
	return u.Read(u.API.ContestDispute(u.T.Context(), bookingID, api.ContestDisputeRequest{Response: response}))
}

func (u *User) ContestDispute(bookingID uuid.UUID, response string) api.Booking {
	return Decode[api.Booking](u.TryContestDispute(bookingID, response))
}

func (u *User) TryConcedeDispute(bookingID uuid.UUID) *Response {
	return u.Read(u.API.ConcedeDispute(u.T.Context(), bookingID))
}

func (u *User) ConcedeDispute(bookingID uuid.UUID) api.Booking {
	return Decode[api.Booking](u.TryConcedeDispute(bookingID))
}

func (u *User) TryWithdrawDispute(bookingID uuid.UUID) *Response {
	return u.Read(u.API.WithdrawDispute(u.T.Context(), bookingID))
}

func (u *User) WithdrawDispute(bookingID uuid.UUID) api.Booking {
	return Decode[api.Booking](u.TryWithdrawDispute(bookingID))
}

func (u *User) TryRateBooking(bookingID uuid.UUID, stars int32) *Response {
	return u.Read(u.API.CreateRating(u.T.Context(), bookingID, api.RatingRequest{ID: uuid.New(), Stars: stars}))
}

func (u *User) RateBooking(bookingID uuid.UUID, stars int32) api.Rating {
	return Decode[api.Rating](u.TryRateBooking(bookingID, stars))
}

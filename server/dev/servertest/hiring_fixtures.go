package servertest

import (
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/jobmodel"
)

// Application is an application with the clients of its two parties.
type Application struct {
	api.Application

	Booker, Performer *User
}

// Offer is the booker's view of an offer, with the clients of its two parties.
type Offer struct {
	api.Offer

	Booker, Performer *User
}

// Booking is the booker's view of a booking, with the clients of its two parties.
type Booking struct {
	api.Booking

	OfferID           uuid.UUID
	Booker, Performer *User
}

// CreateApplication signs up a booker who posts a job and a performer who applies for it.
func (s *Server) CreateApplication(options JobOptions) Application {
	booker, performer := s.SignUp(), s.SignUp()
	return Application{Application: performer.Apply(booker.CreateJob(options).ID), Booker: booker, Performer: performer}
}

// TryCreateOffer makes the booker offer the job to the applicant.
func (a Application) TryCreateOffer(edits ...func(*api.OfferRequest)) *Response {
	return a.Booker.TryCreateOffer(a.JobID, a.PerformerID, edits...)
}

// CreateOffer continues from CreateApplication to an unpaid offer.
func (s *Server) CreateOffer(options JobOptions) Offer {
	application := s.CreateApplication(options)
	offer := application.Booker.CreateOffer(application.JobID, application.PerformerID)
	return Offer{Offer: offer, Booker: application.Booker, Performer: application.Performer}
}

// CreatePaidOffer continues from CreateOffer to a held fee.
func (s *Server) CreatePaidOffer(options JobOptions) Offer {
	offer := s.CreateOffer(options)
	offer.Offer = offer.Booker.PayOffer(offer.ID)
	return offer
}

// CreateBooking returns a confirmed booking between two new users. The performer has no payout account.
func (s *Server) CreateBooking(options JobOptions) Booking {
	booker := s.SignUp()
	return booker.BookPerformer(booker.CreateJob(options).ID, s.SignUp())
}

// CreateCompletedBooking advances the clock until a new booking is completed and its fee released.
func (s *Server) CreateCompletedBooking(options JobOptions) Booking {
	booking := s.CreateBooking(options)
	booking.Performer.SetPayoutAccount()
	s.AdvanceClockTo(booking.EndsAt.Add(jobmodel.ReleaseDelay))
	s.DrainTasks()
	booking.Booking = booking.Booker.GetBooking(booking.ID)
	return booking
}

// SendPaidOffer makes performer apply for a job of u, then offers it to them and pays.
func (u *User) SendPaidOffer(jobID uuid.UUID, performer *User, edits ...func(*api.OfferRequest)) Offer {
	performer.Apply(jobID)
	return Offer{Offer: u.PayOffer(u.CreateOffer(jobID, performer.ID, edits...).ID), Booker: u, Performer: performer}
}

// BookPerformer continues from SendPaidOffer to a confirmed booking.
func (u *User) BookPerformer(jobID uuid.UUID, performer *User) Booking {
	offer := performer.AcceptOffer(u.SendPaidOffer(jobID, performer).ID)
	return Booking{Booking: u.GetBooking(offer.BookingID), OfferID: offer.ID, Booker: u, Performer: performer}
}

// AdvanceClockTo moves the clock forward to instant and runs the sweeps.
func (s *Server) AdvanceClockTo(instant time.Time) {
	s.T.Helper()
	s.AdvanceClock(instant.Sub(s.Clock.Now()))
}

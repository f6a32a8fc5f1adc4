package seed

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/dev/fakes"
	"understudy/server/internal/api"
	"understudy/server/internal/chat"
	"understudy/server/internal/convert"
)

const stepInterval = 3 * time.Minute

// jobScript adds the events of one job. Each step happens stepInterval after the previous one.
type jobScript struct {
	*timeline

	booker   *user
	request  api.JobRequest
	nextTime time.Time
}

func (u *user) postJob(postTime time.Time, job template, date time.Time) *jobScript {
	town := findTown(job.venue.town)
	s := &jobScript{timeline: u.timeline, booker: u, nextTime: postTime, request: api.JobRequest{
		ID: uuid.New(),
		Venue: &api.JobVenueRequest{
			Name:        job.venue.name,
			Address:     job.venue.address,
			Lat:         town.Lat,
			Lng:         town.Lng,
			AccessNotes: &job.venue.accessNotes,
		},
		Title: &job.title, ActKind: getActKind(job.skill), Skill: &job.skill,
		Date:        types.Date{Time: date},
		StartTime:   job.startTime,
		EndTime:     job.endTime,
		EndsNextDay: new(job.endTime < job.startTime),
		FeeMinor:    job.feePounds * 100, PaymentTerms: &job.terms,
		Bring: new(cmp.Or(job.bring, job.venue.defaultBring)), Notes: &job.notes, DressCode: &job.dressCode,
	}}
	if job.arrivalTime != "" {
		s.request.ArrivalTime = &job.arrivalTime
	}
	s.addEvent(postTime, func(ctx context.Context) error {
		s.request.VenueID = u.venueIDs[job.venue]
		return getError(s.Jobs.CreateJob(ctx, u.id, s.request))
	})
	return s
}

// addStep passes the booker's current view of the job to run.
func (s *jobScript) addStep(run func(ctx context.Context, job api.Job) error) *jobScript {
	s.nextTime = s.nextTime.Add(stepInterval)
	s.addEvent(s.nextTime, func(ctx context.Context) error {
		job, err := s.Jobs.GetJob(ctx, s.booker.id, s.request.ID)
		if err != nil {
			return err
		}
		if err := run(ctx, job); err != nil {
			return fmt.Errorf("job %q: %w", job.Title, err)
		}
		return nil
	})
	return s
}

// waitUntil delays the next step to resumeTime, when deadlines and tasks are also processed.
func (s *jobScript) waitUntil(resumeTime time.Time) *jobScript {
	s.nextTime = resumeTime
	s.addBackgroundWork(resumeTime)
	return s
}

func (s *jobScript) changeStartTime(startTime string) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		s.request.Version, s.request.StartTime = &job.Version, startTime
		return getError(s.Hiring.UpdateJob(ctx, s.booker.id, job.ID, s.request))
	})
}

func (s *jobScript) cancelJob() *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		return getError(s.Hiring.CancelJob(ctx, s.booker.id, job.ID, api.CancelJobRequest{
			ExpectedSettlement: &job.CancellationSettlement,
		}))
	})
}

func (s *jobScript) createApplication(performer *user, message string) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		return getError(s.Hiring.CreateApplication(ctx, performer.id, job.ID, api.ApplicationRequest{
			ID:      uuid.New(),
			Message: &message,
		}))
	})
}

func (s *jobScript) withdrawApplication(performer *user) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		performerView, err := s.Jobs.GetJob(ctx, performer.id, job.ID)
		if err != nil {
			return err
		}
		return getError(s.Hiring.WithdrawApplication(ctx, performer.id, performerView.Application.ID))
	})
}

// createOffer offers the posted fee plus extraPounds.
func (s *jobScript) createOffer(performer *user, extraPounds int64, queue ...*user) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		return getError(s.Hiring.CreateOffer(ctx, s.booker.id, job.ID, api.OfferRequest{
			ID:                 uuid.New(),
			PerformerID:        performer.id,
			FeeMinor:           job.FeeMinor + extraPounds*100,
			JobVersion:         job.Version,
			QueuedPerformerIds: new(convert.Slice(queue, func(u *user) uuid.UUID { return u.id })),
		}))
	})
}

// payOffer happens at the time of the previous step, since the app sends an offer and its payment together.
func (s *jobScript) payOffer() *jobScript {
	s.nextTime = s.nextTime.Add(-stepInterval)
	return s.addOfferCommand(s.booker, s.Hiring.PayOffer)
}

func (s *jobScript) failPayment() *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		s.providers.Payments.SetNextOutcome(fakes.PaymentHold, fakes.PaymentFailure, "Your card has expired.")
		if _, err := s.Hiring.PayOffer(ctx, s.booker.id, *job.OfferID); err == nil {
			return fmt.Errorf("payment of offer %s succeeded, expected a failure", job.OfferID)
		}
		return nil
	})
}

func (s *jobScript) acceptOffer(performer *user) *jobScript {
	return s.addOfferCommand(performer, s.Hiring.AcceptOffer)
}

func (s *jobScript) declineOffer(performer *user) *jobScript {
	return s.addOfferCommand(performer, s.Hiring.DeclineOffer)
}

func (s *jobScript) cancelOffer() *jobScript {
	return s.addOfferCommand(s.booker, s.Hiring.CancelOffer)
}

func (s *jobScript) addOfferCommand(
	actor *user,
	command func(ctx context.Context, userID, offerID uuid.UUID) (api.Offer, error),
) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		return getError(command(ctx, actor.id, *job.OfferID))
	})
}

func (s *jobScript) bookPerformer(performer *user, message string) *jobScript {
	return s.createApplication(performer, message).createOffer(performer, 0).payOffer().acceptOffer(performer)
}

func (s *jobScript) cancelBooking(performer, replacement *user) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		return getError(s.Hiring.CancelBooking(ctx, performer.id, *job.BookingID, api.CancelBookingRequest{
			SuggestedPerformerID: &replacement.id,
		}))
	})
}

func (s *jobScript) openDispute(reason api.DisputeReason, description string) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		return getError(s.Hiring.OpenDispute(ctx, s.booker.id, *job.BookingID, api.OpenDisputeRequest{
			Reason:      reason,
			Description: &description,
		}))
	})
}

func (s *jobScript) rateBooking(rater *user, stars int32) *jobScript {
	return s.addStep(func(ctx context.Context, job api.Job) error {
		return getError(s.Hiring.CreateRating(ctx, rater.id, *job.BookingID, api.RatingRequest{
			ID:    uuid.New(),
			Stars: stars,
		}))
	})
}

// sendMessages alternates between the booker, who writes first, and performer. Each reads before writing.
func (s *jobScript) sendMessages(performer *user, texts ...string) *jobScript {
	for index, text := range texts {
		sender := []*user{s.booker, performer}[index%2]
		s.addStep(func(ctx context.Context, job api.Job) error {
			thread, err := s.Chat.GetThread(ctx, sender.id, chat.DeriveThreadID(job.ID, performer.id))
			if err != nil {
				return err
			}
			if err := s.Chat.MarkThreadRead(ctx, sender.id, thread.ID, thread.LastMessage.Sequence); err != nil {
				return err
			}
			return s.Chat.SendMessage(ctx, sender.id, api.MessageSendFrame{
				ID:       uuid.New(),
				ThreadID: thread.ID,
				Text:     &text,
			})
		})
	}
	return s
}

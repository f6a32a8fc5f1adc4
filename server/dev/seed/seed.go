// Package seed fills a development database with six months of activity around Leeds. It replays a
// timeline through the real services while moving the fake clock, so every row obeys the product's rules.
package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"understudy/server/dev/fakes"
	"understudy/server/dev/taskqueue"
	"understudy/server/internal/geo"
	"understudy/server/internal/httpapi"
	"understudy/server/internal/server"
)

const (
	zoneName = "Europe/London"
	day      = 24 * time.Hour
)

type event struct {
	time time.Time
	run  func(ctx context.Context) error
}

// timeline collects events in any order and runs them in order of time.
type timeline struct {
	httpapi.Services

	server    *server.Server
	providers *fakes.Providers
	now       time.Time
	events    []event
}

// Run fills an empty database and leaves the clock at the present.
func Run(ctx context.Context, srv *server.Server, providers *fakes.Providers) error {
	t := &timeline{Services: srv.Services, server: srv, providers: providers, now: providers.Clock.Now()}
	users := addUsers(t)
	addHistory(t, users)
	addRecentJobs(t, users)
	addOpenJobs(t, users)
	addOffers(t, users)
	addBookings(t, users)
	t.addBackgroundWork(t.now)
	return t.runEvents(ctx)
}

func (t *timeline) addEvent(eventTime time.Time, run func(ctx context.Context) error) {
	t.events = append(t.events, event{time: eventTime, run: run})
}

// addBackgroundWork runs the sweeps and every waiting task at eventTime.
func (t *timeline) addBackgroundWork(eventTime time.Time) {
	t.addEvent(eventTime, t.server.RunSweeps)
	t.addEvent(eventTime, func(ctx context.Context) error { return taskqueue.Drain(ctx, t.server) })
}

func (t *timeline) runEvents(ctx context.Context) error {
	var clockOffset time.Duration
	defer func() { t.providers.Clock.Advance(-clockOffset) }()

	slices.SortStableFunc(t.events, func(a, b event) int { return a.time.Compare(b.time) })
	for _, event := range t.events {
		eventOffset := event.time.Sub(t.now)
		t.providers.Clock.Advance(eventOffset - clockOffset)
		clockOffset = eventOffset
		if err := event.run(ctx); err != nil {
			return fmt.Errorf("run event at %s: %w", event.time.Format(time.RFC3339), err)
		}
	}
	return nil
}

// getPastDate returns the local date dayCount days before today.
func (t *timeline) getPastDate(dayCount int) time.Time {
	return geo.GetLocalDate(t.now, zoneName).AddDate(0, 0, -dayCount)
}

// getFutureDate returns the local date dayCount days after the next evening that is still some hours away.
func (t *timeline) getFutureDate(dayCount int) time.Time {
	return geo.GetLocalDate(t.now.Add(6*time.Hour), zoneName).AddDate(0, 0, dayCount)
}

// getNextWeekday returns the first date on or after date that falls on weekday.
func getNextWeekday(date time.Time, weekday time.Weekday) time.Time {
	return date.AddDate(0, 0, int(weekday-date.Weekday()+7)%7)
}

// getError discards the resource that a command returns.
func getError[T any](_ T, err error) error {
	return err
}

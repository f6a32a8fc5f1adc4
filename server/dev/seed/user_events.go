package seed

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
	"understudy/server/internal/geo"
)

const accountAge = 200 * day

// profile describes an account. A profile with skills is a performer.
type profile struct {
	name, description, town, bio string
	phone, accountNumber         string
	isPro, isBooker              bool
	skills                       []api.Skill
	venues                       []venue
}

// user adds the events of one account. id and venueIDs are set when its first events run.
type user struct {
	profile

	timeline *timeline
	id       uuid.UUID
	venueIDs map[venue]*uuid.UUID
}

func (p profile) getEmail() string {
	return strings.ToLower(strings.Fields(p.name)[0]) + "@example.com"
}

func getActKind(skill api.Skill) api.ActKind {
	actKind, _, _ := strings.Cut(string(skill), "_")
	return api.ActKind(actKind)
}

func findTown(name string) geo.Town {
	return geo.SearchTowns(name, "GB", 1)[0]
}

func (t *timeline) addUser(p profile) *user {
	u := &user{profile: p, timeline: t, venueIDs: map[venue]*uuid.UUID{}}
	signUpTime := t.now.Add(-accountAge)
	t.addEvent(signUpTime, u.signUp)
	if p.isPro {
		t.addEvent(signUpTime, func(ctx context.Context) error {
			return getError(t.Plans.SubmitReceipt(ctx, u.id, fmt.Sprintf("dev-receipt:%s:pro", u.id)))
		})
	}
	if p.accountNumber != "" {
		t.addEvent(signUpTime, func(ctx context.Context) error {
			request := api.PayoutAccountRequest{ID: uuid.New(), AccountHolder: p.name, AccountNumber: p.accountNumber}
			return getError(t.Payments.SetPayoutAccount(ctx, u.id, request))
		})
	}
	if p.phone != "" {
		t.addEvent(signUpTime, u.verifyPhone)
	}
	for index, venue := range p.venues {
		t.addEvent(signUpTime.Add(time.Duration(index)*time.Minute), func(ctx context.Context) error {
			return u.saveVenue(ctx, venue)
		})
	}
	t.addEvent(t.now.Add(-3*time.Hour), func(ctx context.Context) error {
		return t.Notifications.MarkAllRead(ctx, u.id)
	})
	return u
}

func (u *user) signUp(ctx context.Context) error {
	var roles []api.Role
	if len(u.skills) > 0 {
		roles = append(roles, api.RolePerformer)
	}
	if u.isBooker {
		roles = append(roles, api.RoleBooker)
	}
	town := findTown(u.town)
	session, err := u.timeline.Accounts.SignUp(ctx, api.SignUpRequest{
		Email:       new(u.getEmail()),
		Password:    new(password),
		DisplayName: u.name,
		Dob:         types.Date{Time: time.Date(1991, time.April, 18, 0, 0, 0, 0, time.UTC)},
		Roles:       roles,
		ActKinds:    new(slices.Compact(convert.Slice(u.skills, getActKind))),
		Skills:      &u.skills,
		HomeLat:     town.Lat,
		HomeLng:     town.Lng,
	})
	if err != nil {
		return fmt.Errorf("sign up %s: %w", u.name, err)
	}
	u.id = session.User.ID
	return getError(u.timeline.Profiles.UpdateUser(ctx, u.id, api.UpdateUserRequest{
		Bio:        &u.bio,
		SharePhone: new(u.phone != ""),
	}))
}

func (u *user) verifyPhone(ctx context.Context) error {
	if _, err := u.timeline.Auth.RequestPhoneCode(ctx, api.PhoneCodeRequest{Phone: u.phone}); err != nil {
		return err
	}
	code := u.timeline.providers.Codes.GetLatestCode(u.phone)
	return getError(u.timeline.Auth.SetPhone(ctx, u.id, api.VerifyPhoneRequest{Phone: u.phone, Code: code}))
}

func (u *user) saveVenue(ctx context.Context, v venue) error {
	town, venueID := findTown(v.town), uuid.New()
	u.venueIDs[v] = &venueID
	return getError(u.timeline.Venues.CreateVenue(ctx, u.id, api.VenueRequest{
		ID:           venueID,
		Name:         v.name,
		Address:      v.address,
		Lat:          town.Lat,
		Lng:          town.Lng,
		AccessNotes:  &v.accessNotes,
		DefaultBring: &v.defaultBring,
	}))
}

func (u *user) addFavorites(performers ...*user) {
	for index, performer := range performers {
		u.timeline.addEvent(u.timeline.now.Add(time.Duration(index)*day-accountAge), func(ctx context.Context) error {
			return u.timeline.Matching.AddFavorite(ctx, u.id, performer.id)
		})
	}
}

func (u *user) addUnavailableDates(dates ...time.Time) {
	u.timeline.addEvent(u.timeline.now, func(ctx context.Context) error {
		return errors.Join(convert.Slice(dates, func(date time.Time) error {
			return u.timeline.Matching.AddUnavailableDate(ctx, u.id, date)
		})...)
	})
}

func (u *user) startStandby(startTime time.Time, durationHours int32) {
	u.timeline.addEvent(startTime, func(ctx context.Context) error {
		return getError(u.timeline.Matching.StartStandby(ctx, u.id, api.StandbyRequest{DurationHours: durationHours}))
	})
}

package faulttest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"understudy/server/dev/fakes"
	"understudy/server/dev/servertest"
	"understudy/server/internal/convert"
)

const userCount = 4

var (
	providerFaults = []fakes.PaymentOutcome{fakes.PaymentFailure, fakes.PaymentTimeoutBefore, fakes.PaymentTimeoutAfter}
	startOffsets   = []time.Duration{
		time.Hour,
		3 * time.Hour,
		8 * time.Hour,
		48 * time.Hour,
		52 * time.Hour,
		72 * time.Hour,
	}
	clockJumps = []time.Duration{20 * time.Minute, time.Hour, 2 * time.Hour, 27 * time.Hour, 7 * 24 * time.Hour}
)

// stateMachine has one exported method for each action that rapid may choose. Actions pick their
// targets from the database, so that most requests are valid and sequences reach late states.
type stateMachine struct {
	server   *servertest.Server
	users    []*servertest.User
	userByID map[uuid.UUID]*servertest.User
	jobCount int64
}

// target is an application, an offer or a booking.
type target struct {
	ID, JobID, BookerID, PerformerID uuid.UUID
	StartsAt                         time.Time
}

func newStateMachine(t *rapid.T) *stateMachine {
	machine := &stateMachine{server: servertest.Start(t), userByID: map[uuid.UUID]*servertest.User{}}
	for range userCount {
		machine.users = append(machine.users, machine.signUp(t))
	}
	return machine
}

// Check runs after every action.
func (m *stateMachine) Check(*rapid.T) {
	requireInvariants(m.server, stateInvariants)
}

func (m *stateMachine) signUp(t *rapid.T) *servertest.User {
	user := m.server.SignUp()
	user.UpgradePlan()
	if rapid.Bool().Draw(t, "hasPayoutAccount") {
		requireNoServerError(t, user.TrySetPayoutAccount())
	}
	m.userByID[user.ID] = user
	return user
}

func (m *stateMachine) drawUserPair(t *rapid.T) (*servertest.User, *servertest.User) {
	indexes := rapid.SliceOfNDistinct(rapid.IntRange(0, userCount-1), 2, 2, rapid.ID).Draw(t, "users")
	return m.users[indexes[0]], m.users[indexes[1]]
}

// drawTarget skips the action if no row of table satisfies condition. Each job has its own fee, which
// orders the rows in the same way on every run.
func (m *stateMachine) drawTarget(t *rapid.T, table, condition string) (target, *servertest.User, *servertest.User) {
	userIDs := convert.Slice(m.users, func(user *servertest.User) uuid.UUID { return user.ID })
	targets := queryRows(m.server, pgx.RowToStructByPos[target], `
		SELECT target.id, jobs.id, jobs.booker_id, target.performer_id, jobs.starts_at
		FROM `+table+` AS target JOIN jobs ON jobs.id = target.job_id
		WHERE `+condition+`
		ORDER BY jobs.fee_minor DESC, array_position($1, target.performer_id), target.status`, userIDs)
	if len(targets) == 0 {
		t.Skip("no target")
	}
	drawn := targets[drawIndex(t, targets, table)]
	return drawn, m.userByID[drawn.BookerID], m.userByID[drawn.PerformerID]
}

// drawIndex draws an index instead of an item, which keeps random ids out of rapid's report.
func drawIndex[Item any](t *rapid.T, items []Item, label string) int {
	return rapid.IntRange(0, len(items)-1).Draw(t, label)
}

// sendAnyRequest sends one of requests for id.
func sendAnyRequest(t *rapid.T, id uuid.UUID, requests ...func(uuid.UUID) *servertest.Response) {
	requireNoServerError(t, requests[drawIndex(t, requests, "request")](id))
}

func requireNoServerError(t require.TestingT, response *servertest.Response) {
	require.NotEqual(t, http.StatusInternalServerError, response.StatusCode)
}

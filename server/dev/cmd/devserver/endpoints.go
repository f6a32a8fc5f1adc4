package main

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"understudy/server/dev/fakes"
	"understudy/server/dev/seed"
	"understudy/server/dev/taskqueue"
	"understudy/server/internal/server"
)

const maxAdvanceSeconds = 10 * 365 * 24 * 60 * 60

// endpoints lets the dev menu and the end-to-end tests control the fakes.
type endpoints struct {
	server    *server.Server
	providers *fakes.Providers
}

// addDevEndpoints returns a handler that serves /dev and passes every other request to srv.
func addDevEndpoints(srv *server.Server, providers *fakes.Providers) http.Handler {
	e := endpoints{server: srv, providers: providers}
	mux := http.NewServeMux()
	mux.Handle("/", srv.Handler)
	mux.Handle("PUT /dev/clock", serveJSON(e.setClock))
	mux.Handle("POST /dev/clock/advance", serveJSON(e.advanceClock))
	mux.Handle("PUT /dev/payments/next-outcome", serveJSON(e.setNextPaymentOutcome))
	mux.Handle("GET /dev/payments/operations", serveJSON(e.listPaymentOperations))
	mux.Handle("GET /dev/codes", serveJSON(e.getLatestCode))
	mux.Handle("GET /dev/logins", serveJSON(listLogins))
	return mux
}

// setClock moves the clock in either direction and runs no sweep.
func (e endpoints) setClock(r *http.Request) (any, error) {
	var request struct{ Now time.Time }
	if err := decodeBody(r, &request); err != nil {
		return nil, err
	}
	if request.Now.IsZero() {
		return nil, newInvalidFieldError("now", "must be an RFC 3339 timestamp")
	}
	e.providers.Clock.Advance(request.Now.Sub(e.providers.Clock.Now()))
	return map[string]any{"now": e.server.Database.Now()}, nil
}

func (e endpoints) advanceClock(r *http.Request) (any, error) {
	var request struct{ Seconds float64 }
	if err := decodeBody(r, &request); err != nil {
		return nil, err
	}
	if request.Seconds < 0 || request.Seconds > maxAdvanceSeconds {
		return nil, newInvalidFieldError("seconds", fmt.Sprintf("must be from 0 to %d", maxAdvanceSeconds))
	}
	e.providers.Clock.Advance(time.Duration(request.Seconds * float64(time.Second)))
	err := errors.Join(e.server.RunSweeps(r.Context()), taskqueue.Drain(r.Context(), e.server))
	return map[string]any{"now": e.server.Database.Now()}, err
}

func (e endpoints) setNextPaymentOutcome(r *http.Request) (any, error) {
	var request struct {
		Operation fakes.PaymentOperationType
		Outcome   fakes.PaymentOutcome
		Reason    string
	}
	if err := decodeBody(r, &request); err != nil {
		return nil, err
	}
	operation := cmp.Or(request.Operation, fakes.PaymentHold)
	if !slices.Contains(fakes.PaymentOperationTypes, operation) {
		return nil, newInvalidFieldError("operation", fmt.Sprintf("must be one of %v", fakes.PaymentOperationTypes))
	}
	if !slices.Contains(fakes.PaymentOutcomes, request.Outcome) {
		return nil, newInvalidFieldError("outcome", fmt.Sprintf("must be one of %v", fakes.PaymentOutcomes))
	}
	e.providers.Payments.SetNextOutcome(operation, request.Outcome, request.Reason)
	return struct{}{}, nil
}

func (e endpoints) listPaymentOperations(r *http.Request) (any, error) {
	operations, err := e.providers.Payments.ListOperations(r.Context())
	return map[string]any{"items": operations}, err
}

// getLatestCode takes an email address or an E.164 number as the recipient parameter.
func (e endpoints) getLatestCode(r *http.Request) (any, error) {
	recipient := strings.ToLower(r.URL.Query().Get("recipient"))
	code := e.providers.Codes.GetLatestCode(recipient)
	if strings.Contains(recipient, "@") {
		if err := taskqueue.Drain(r.Context(), e.server); err != nil {
			return nil, err
		}
		code = e.providers.Mail.GetLatestCode(recipient)
	}
	if code == "" {
		return nil, newInvalidFieldError("recipient", fmt.Sprintf("%q has not been sent a code", recipient))
	}
	return map[string]any{"code": code}, nil
}

func listLogins(*http.Request) (any, error) {
	return map[string]any{"items": seed.Logins}, nil
}

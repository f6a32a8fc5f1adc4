package main

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"understudy/server/dev/fakes"
	"understudy/server/dev/seed"
	"understudy/server/dev/taskqueue"
	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/server"
)

const maxAdvanceSeconds = 10 * 365 * 24 * 60 * 60

var paymentOutcomes = map[string]fakes.PaymentOutcome{
	"succeed":        fakes.PaymentSuccess,
	"fail":           fakes.PaymentFailure,
	"timeout_before": fakes.PaymentTimeoutBefore,
	"timeout_after":  fakes.PaymentTimeoutAfter,
}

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
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil || request.Now.IsZero() {
		return nil, apperror.NewFieldError("now", api.FieldErrorCodeInvalid, "must be an RFC 3339 timestamp")
	}
	e.providers.Clock.Advance(request.Now.Sub(e.providers.Clock.Now()))
	return map[string]any{"now": e.server.Database.Now()}, nil
}

func (e endpoints) advanceClock(r *http.Request) (any, error) {
	var request struct{ Seconds float64 }
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil || request.Seconds < 0 || request.Seconds > maxAdvanceSeconds {
		return nil, apperror.NewFieldError("seconds", api.FieldErrorCodeInvalid, fmt.Sprintf("must be a number from 0 to %d", maxAdvanceSeconds))
	}
	e.providers.Clock.Advance(time.Duration(request.Seconds * float64(time.Second)))
	err := errors.Join(e.server.RunSweeps(r.Context()), taskqueue.Drain(r.Context(), e.server))
	return map[string]any{"now": e.server.Database.Now()}, err
}

func (e endpoints) setNextPaymentOutcome(r *http.Request) (any, error) {
	var request struct {
		Operation fakes.PaymentOperationType
		Outcome   string
		Reason    string
	}
	err := json.NewDecoder(r.Body).Decode(&request)
	outcome, ok := paymentOutcomes[request.Outcome]
	if err != nil || !ok {
		return nil, apperror.NewFieldError("outcome", api.FieldErrorCodeInvalid, "must be succeed, fail, timeout_before or timeout_after")
	}
	e.providers.Payments.SetNextOutcome(cmp.Or(request.Operation, fakes.PaymentHold), outcome, request.Reason)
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
		return nil, apperror.NewFieldError("recipient", api.FieldErrorCodeInvalid, fmt.Sprintf("%q has not been sent a code", recipient))
	}
	return map[string]any{"code": code}, nil
}

func listLogins(*http.Request) (any, error) {
	return map[string]any{"items": seed.Logins}, nil
}

func serveJSON(handle func(*http.Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		body, err := handle(r)
		status := http.StatusOK
		if appErr, ok := errors.AsType[*apperror.Error](err); ok {
			status, body = http.StatusUnprocessableEntity, appErr.ToAPI()
		} else if err != nil {
			status, body = http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternalError, Message: err.Error()}
		}
		w.Header().Set("Content-Type", "application/json")
		w.WriteHeader(status)
		_ = json.NewEncoder(w).Encode(body)
	}
}

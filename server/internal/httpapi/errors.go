package httpapi

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx logs and metrics.
const statusClientClosedRequest = 499

// statusByCode lists every code that is not a refused transition, which is a 409.
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeUnauthenticated:       http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:    http.StatusUnauthorized,
	api.ErrorCodePlanLimit:             http.StatusPaymentRequired,
	api.ErrorCodeAccountSuspended:      http.StatusForbidden,
	api.ErrorCodeNotFound:              http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:      http.StatusMethodNotAllowed,
	api.ErrorCodePayloadTooLarge:       http.StatusRequestEntityTooLarge,
	api.ErrorCodeValidationFailed:      http.StatusUnprocessableEntity,
	api.ErrorCodePaymentFailed:         http.StatusUnprocessableEntity,
	api.ErrorCodePayoutAccountRejected: http.StatusUnprocessableEntity,
	api.ErrorCodeReceiptInvalid:        http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidFrame:          http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidPhoto:          http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:           http.StatusTooManyRequests,
	api.ErrorCodeInternalError:         http.StatusInternalServerError,
	api.ErrorCodeProviderUnavailable:   http.StatusServiceUnavailable,
}

// writeError responds with the *apperror.Error in err's chain. Any other error is a 500, whose
// cause appears only in the log.
func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appErr, ok := errors.AsType[*apperror.Error](err)
	if !ok && r.Context().Err() != nil {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	if !ok {
		appErr = apperror.ErrInternal
	}
	status := cmp.Or(statusByCode[appErr.Code], http.StatusConflict)
	if status >= http.StatusInternalServerError {
		requestID := w.Header().Get(requestIDHeader)
		h.logger.ErrorContext(r.Context(), "request failed", "request_id", requestID, "route", r.Pattern, "error", err)
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	if appErr.RetryAfterSeconds > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(appErr.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(appErr.ToAPI()) // A write fails only after the client has disconnected.
}

func (h *handler) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, toDecodingError(err))
}

// toDecodingError describes a failure to read the parameters or the body of a request.
func toDecodingError(err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, fmt.Sprintf("request body exceeds %d KiB", sizeErr.Limit>>10))
	}
	if paramErr, ok := errors.AsType[*api.RequiredParamError](err); ok {
		return apperror.NewFieldError(paramErr.ParamName, api.FieldErrorCodeRequired, "is required")
	}
	if paramErr, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		return apperror.NewFieldError(
			paramErr.ParamName,
			api.FieldErrorCodeInvalid,
			"does not have its declared type or format",
		)
	}
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return apperror.NewFieldError(
			cmp.Or(typeErr.Field, "body"),
			api.FieldErrorCodeInvalid,
			"does not accept a JSON "+typeErr.Value,
		)
	}
	return apperror.NewFieldError("body", api.FieldErrorCodeInvalid, "is malformed: "+err.Error())
}

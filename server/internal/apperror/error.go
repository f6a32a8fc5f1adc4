// Package apperror defines the coded errors that clients may see. Any other error is a 500.
package apperror

import (
	"fmt"
	"math"
	"time"

	"understudy/server/internal/api"
)

// Errors that several packages return.
var (
	ErrNotFound        = New(api.ErrorCodeNotFound, "resource does not exist or is not readable by the caller")
	ErrIDConflict      = New(api.ErrorCodeIDConflict, "id already identifies another resource")
	ErrUnauthenticated = New(api.ErrorCodeUnauthenticated, "session token is missing, unknown or expired")
	ErrInternal        = New(api.ErrorCodeInternalError, "internal server error")
)

// Error is a refusal with a code from the API contract. The HTTP status follows from Code.
type Error struct {
	Code              api.ErrorCode
	Message           string
	Fields            map[string]api.FieldErrorCode
	LimitName         *api.LimitName
	Reason            *string
	RetryAfterSeconds int
}

// New returns an error with code and message.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewWithReason returns an error that carries a provider's reason for display to the user.
func NewWithReason(code api.ErrorCode, message, reason string) *Error {
	return &Error{Code: code, Message: message + ": " + reason, Reason: &reason}
}

// NewPlanLimit returns the 402 error for the free plan's limit limitName.
func NewPlanLimit(limitName api.LimitName) *Error {
	return &Error{
		Code:      api.ErrorCodePlanLimit,
		Message:   fmt.Sprintf("free plan limit %s reached", limitName),
		LimitName: &limitName,
	}
}

// NewProviderUnavailable returns the 503 error for a capability without a working provider.
func NewProviderUnavailable(capability string) *Error {
	return New(api.ErrorCodeProviderUnavailable, capability+" provider is unavailable")
}

// NewRateLimited returns the 429 error for the rate limit limitName, a plural noun.
func NewRateLimited(limitName string, retryAfter time.Duration) *Error {
	seconds := max(1, int(math.Ceil(retryAfter.Seconds())))
	return &Error{
		Code:              api.ErrorCodeRateLimited,
		Message:           fmt.Sprintf("rate limit on %s exceeded; retry after %d s", limitName, seconds),
		RetryAfterSeconds: seconds,
	}
}

func (e *Error) Error() string {
	return e.Message
}

// ToAPI returns the representation of e in responses and socket frames.
func (e *Error) ToAPI() api.Error {
	body := api.Error{Code: e.Code, Message: e.Message, LimitName: e.LimitName, Reason: e.Reason}
	if len(e.Fields) > 0 {
		body.Fields = &e.Fields
	}
	return body
}

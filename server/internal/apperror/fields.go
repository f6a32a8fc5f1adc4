package apperror

import (
	"strings"

	"understudy/server/internal/api"
)

// NewFieldError returns the 422 error for the field at the JSON path. cause completes a sentence
// whose subject is the field, as in "endTime must be after startTime".
func NewFieldError(path string, code api.FieldErrorCode, cause string) *Error {
	return &Error{
		Code:    api.ErrorCodeValidationFailed,
		Message: path + " " + cause,
		Fields:  map[string]api.FieldErrorCode{path: code},
	}
}

// FieldErrors collects several invalid fields into one 422 error. The zero value is empty.
type FieldErrors struct {
	codes    map[string]api.FieldErrorCode
	messages []string
}

// Add records a field as NewFieldError does. A field keeps its first error.
func (f *FieldErrors) Add(path string, code api.FieldErrorCode, cause string) {
	if _, exists := f.codes[path]; exists {
		return
	}
	if f.codes == nil {
		f.codes = map[string]api.FieldErrorCode{}
	}
	f.codes[path] = code
	f.messages = append(f.messages, path+" "+cause)
}

// Err returns the combined error, or nil if no field was added.
func (f *FieldErrors) Err() error {
	if len(f.codes) == 0 {
		return nil
	}
	return &Error{Code: api.ErrorCodeValidationFailed, Message: strings.Join(f.messages, "; "), Fields: f.codes}
}

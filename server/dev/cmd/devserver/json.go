package main

import (
	"encoding/json"
	"errors"
	"net/http"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

func serveJSON(handle func(*http.Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		body, err := handle(r)
		status := http.StatusOK
		if appErr, ok := errors.AsType[*apperror.Error](err); ok {
			status, body = http.StatusUnprocessableEntity, appErr.ToAPI()
		} else if err != nil {
			status = http.StatusInternalServerError
			body = api.Error{Code: api.ErrorCodeInternalError, Message: err.Error()}
		}
		w.Header().Set("Content-Type", "application/json")
		w.WriteHeader(status)
		_ = json.NewEncoder(w).Encode(body)
	}
}

func decodeBody(r *http.Request, request any) error {
	if err := json.NewDecoder(r.Body).Decode(request); err != nil {
		return newInvalidFieldError("body", "is malformed: "+err.Error())
	}
	return nil
}

func newInvalidFieldError(path, cause string) error {
	return apperror.NewFieldError(path, api.FieldErrorCodeInvalid, cause)
}

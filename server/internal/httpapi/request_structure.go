package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

const (
	maxJSONBodyBytes = 64 << 10

	// maxMultipartBodyBytes leaves room for the part headers around a photo of 10 MiB.
	maxMultipartBodyBytes = 11 << 20

	invalidTextCause = "must be UTF-8 text without NUL characters"
)

// isStorableText reports whether PostgreSQL accepts text.
func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func checkQueryText(r *http.Request) error {
	query, err := url.ParseQuery(r.URL.RawQuery)
	if err != nil {
		return apperror.New(api.ErrorCodeValidationFailed, "query string is malformed: "+err.Error())
	}
	for name, values := range query {
		if slices.ContainsFunc(values, func(value string) bool { return !isStorableText(value) }) {
			return apperror.NewFieldError(name, api.FieldErrorCodeInvalid, invalidTextCause)
		}
	}
	return nil
}

// newBodyCheck limits the size of a request body and checks the structure of a JSON one.
func newBodyCheck(definition *openapi3.RequestBody) requestCheck {
	content := definition.Content["application/json"]
	if content == nil {
		return func(r *http.Request) error {
			r.Body = http.MaxBytesReader(nil, r.Body, maxMultipartBodyBytes)
			return nil
		}
	}
	return func(r *http.Request) error {
		body, err := io.ReadAll(http.MaxBytesReader(nil, r.Body, maxJSONBodyBytes))
		if err != nil {
			return toDecodingError(err)
		}
		r.Body = io.NopCloser(bytes.NewReader(body))
		if len(body) == 0 && !definition.Required {
			return nil
		}
		var object map[string]any
		if err := json.Unmarshal(body, &object); err != nil {
			return toDecodingError(err)
		}
		var fieldErrors apperror.FieldErrors
		checkObject("", object, content.Schema.Value, &fieldErrors)
		return fieldErrors.Err()
	}
}

// checkObject finds what is lost once a body is decoded into its struct: an absent number becomes
// zero, and the error for a malformed UUID or date does not name its field. Null means absent.
func checkObject(pathPrefix string, object map[string]any, schema *openapi3.Schema, fieldErrors *apperror.FieldErrors) {
	for _, name := range schema.Required {
		if object[name] == nil {
			fieldErrors.Add(pathPrefix+name, api.FieldErrorCodeRequired, "is required")
		}
	}
	for _, name := range slices.Sorted(maps.Keys(object)) {
		checkValue(pathPrefix+name, object[name], schema.Properties[name], fieldErrors)
	}
}

// checkValue takes a nil schemaRef for a member that the contract does not declare.
func checkValue(path string, value any, schemaRef *openapi3.SchemaRef, fieldErrors *apperror.FieldErrors) {
	schema := openapi3.NewSchema()
	if schemaRef != nil {
		schema = schemaRef.Value
	}
	switch value := value.(type) {
	case map[string]any:
		checkObject(path+".", value, schema, fieldErrors)
	case []any:
		for _, item := range value {
			checkValue(path, item, schema.Items, fieldErrors)
		}
	case string:
		if cause := findTextDefect(value, schema.Format); cause != "" {
			fieldErrors.Add(path, api.FieldErrorCodeInvalid, cause)
		}
	}
}

// findTextDefect returns why text is not a valid string of format, or "" if it is valid.
func findTextDefect(text, format string) string {
	switch {
	case !isStorableText(text):
		return invalidTextCause
	case format == "uuid" && uuid.Validate(text) != nil:
		return "must be a UUID"
	case format == "date" && !matchesLayout(time.DateOnly, text):
		return "must be a date in the format YYYY-MM-DD"
	default:
		return ""
	}
}

// matchesLayout compares lengths too, because time.Parse accepts an hour without its leading zero.
func matchesLayout(layout, text string) bool {
	_, err := time.Parse(layout, text)
	return err == nil && len(text) == len(layout)
}

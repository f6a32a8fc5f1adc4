package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"regexp"
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

// nonPathPattern matches what a validator namespace has beyond the JSON path: the struct's name,
// the request object's Body or Params field, and array indexes.
var nonPathPattern = regexp.MustCompile(`^\w+\.(Body\.|Params\.)?|\[\d+\]`)

var lengthUnits = map[reflect.Kind]string{reflect.String: "characters", reflect.Slice: "items"}

// requestValidator enforces the `validate` tags that the contract puts on the generated types.
type requestValidator struct {
	validate *validator.Validate
}

func newRequestValidator() (*requestValidator, error) {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	err := errors.Join(
		validate.RegisterValidation("enum", isEnumMember),
		validate.RegisterValidation("notblank", hasVisibleCharacter),
		validate.RegisterValidation("localtime", isLocalTime),
	)
	return &requestValidator{validate: validate}, err
}

func isEnumMember(field validator.FieldLevel) bool {
	enum, ok := reflect.TypeAssert[interface{ Valid() bool }](field.Field())
	return ok && enum.Valid()
}

func hasVisibleCharacter(field validator.FieldLevel) bool {
	return strings.ContainsFunc(field.Field().String(), func(character rune) bool {
		return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
	})
}

func isLocalTime(field validator.FieldLevel) bool {
	return matchesLayout("15:04", field.Field().String())
}

// validateRequests is the api.StrictMiddlewareFunc that validates parameters and body.
func (v *requestValidator) validateRequests(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if err := v.validateStruct(request); err != nil {
			return nil, err
		}
		return next(ctx, w, r, request)
	}
}

// validateStruct returns a 422 error that names every field of value that violates its tags.
func (v *requestValidator) validateStruct(value any) error {
	err := v.validate.Struct(value)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	var fieldErrors apperror.FieldErrors
	for _, violation := range violations {
		code, cause := describeViolation(violation)
		fieldErrors.Add(nonPathPattern.ReplaceAllString(violation.Namespace(), ""), code, cause)
	}
	return fieldErrors.Err()
}

func describeViolation(violation validator.FieldError) (api.FieldErrorCode, string) {
	lengthUnit, hasLength := lengthUnits[violation.Kind()]
	switch tag, param := violation.Tag(), violation.Param(); {
	case tag == "required", tag == "notblank", tag == "min" && param == "1" && hasLength:
		return api.FieldErrorCodeRequired, "must not be empty"
	case tag == "min" && hasLength:
		return api.FieldErrorCodeTooShort, fmt.Sprintf("must have at least %s %s", param, lengthUnit)
	case tag == "max" && hasLength:
		return api.FieldErrorCodeTooLong, fmt.Sprintf("must have at most %s %s", param, lengthUnit)
	case tag == "min":
		return api.FieldErrorCodeTooSmall, "must be at least " + param
	case tag == "max":
		return api.FieldErrorCodeTooLarge, "must be at most " + param
	case tag == "enum":
		enumName := violation.Type().Name()
		return api.FieldErrorCodeInvalid, fmt.Sprintf("must be a member of %s, got %.80q", enumName, violation.Value())
	case tag == "oneof":
		return api.FieldErrorCodeInvalid, "must be one of " + strings.ReplaceAll(param, " ", ", ")
	case tag == "localtime":
		return api.FieldErrorCodeInvalid, "must be a time in the format HH:MM"
	case tag == "unique":
		return api.FieldErrorCodeInvalid, "must not contain duplicates"
	default:
		return api.FieldErrorCodeInvalid, "must satisfy " + strings.TrimSuffix(tag+"="+param, "=")
	}
}

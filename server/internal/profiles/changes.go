package profiles

import (
	"fmt"
	"net/url"
	"slices"
	"strings"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
	"understudy/server/internal/convert"
	"understudy/server/internal/db"
	"understudy/server/internal/geo"
)

// ApplyChanges writes the normalised fields of request, except the photo, to user and adds each
// broken rule to fieldErrors. Sign-up and editing share these rules.
func ApplyChanges(user *db.User, request api.UpdateUserRequest, fieldErrors *apperror.FieldErrors) {
	user.DisplayName = strings.Join(strings.Fields(convert.ValueOr(request.DisplayName, user.DisplayName)), " ")
	user.Bio = strings.TrimSpace(convert.ValueOr(request.Bio, user.Bio))
	user.RadiusKm = convert.ValueOr(request.RadiusKm, user.RadiusKm)
	user.SharePhone = convert.ValueOr(request.SharePhone, user.SharePhone)
	if request.DistanceUnit != nil {
		user.DistanceUnit = string(*request.DistanceUnit)
	}
	replaceList(&user.DisabledPushCategories, request.DisabledPushCategories)
	applyActs(user, request, fieldErrors)
	applyHome(user, request.HomeLat, request.HomeLng, fieldErrors)
	if request.RecordingUrls != nil {
		user.RecordingUrls = normalizeURLs(*request.RecordingUrls, fieldErrors)
	}
}

func replaceList[Item ~string](column *[]string, items *[]Item) {
	if items != nil {
		*column = convert.Strings[string](*items)
	}
}

// applyActs drops the stored skills of a removed act kind, and refuses such skills in the request.
func applyActs(user *db.User, request api.UpdateUserRequest, fieldErrors *apperror.FieldErrors) {
	replaceList(&user.Roles, request.Roles)
	replaceList(&user.ActKinds, request.ActKinds)
	replaceList(&user.Skills, request.Skills)
	if slices.Contains(user.Roles, string(api.RolePerformer)) && len(user.ActKinds) == 0 {
		fieldErrors.Add("actKinds", api.FieldErrorCodeRequired, "must have at least 1 item for the performer role")
	}
	lacksActKind := func(skill string) bool {
		actKind, _, _ := strings.Cut(skill, "_")
		return !slices.Contains(user.ActKinds, actKind)
	}
	if request.Skills != nil && slices.ContainsFunc(user.Skills, lacksActKind) {
		fieldErrors.Add("skills", api.FieldErrorCodeInvalid, "must each refine one of actKinds")
	}
	user.Skills = slices.DeleteFunc(user.Skills, lacksActKind)
}

func applyHome(user *db.User, lat, lng *float64, fieldErrors *apperror.FieldErrors) {
	switch {
	case lat == nil && lng == nil:
	case lat == nil:
		fieldErrors.Add("homeLat", api.FieldErrorCodeRequired, "is required with homeLng")
	case lng == nil:
		fieldErrors.Add("homeLng", api.FieldErrorCodeRequired, "is required with homeLat")
	case user.HomeTown != "" && *lat == user.HomeLat && *lng == user.HomeLng:
		// The stored position is rounded, so its nearest town may differ from the chosen one.
	default:
		town := geo.FindNearestTown(*lat, *lng)
		user.HomeLat, user.HomeLng = geo.RoundCoordinate(*lat), geo.RoundCoordinate(*lng)
		user.HomeTown, user.Country, user.TimeZone = town.Name, town.Country, town.TimeZone
	}
}

// normalizeURLs returns the distinct web addresses in inputs. One without a scheme becomes HTTPS.
func normalizeURLs(inputs []string, fieldErrors *apperror.FieldErrors) []string {
	addresses := []string{}
	for index, input := range inputs {
		input = strings.TrimSpace(input)
		if !strings.Contains(input, "://") {
			input = "https://" + input
		}
		address, err := url.Parse(input)
		if err != nil || !isWebAddress(address) {
			fieldErrors.Add(
				"recordingUrls",
				api.FieldErrorCodeInvalid,
				fmt.Sprintf("must hold an HTTP or HTTPS URL at index %d", index),
			)
			continue
		}
		address.Host = strings.ToLower(address.Host)
		if !slices.Contains(addresses, address.String()) {
			addresses = append(addresses, address.String())
		}
	}
	return addresses
}

// isWebAddress refuses user information, which can disguise the host of a link.
func isWebAddress(address *url.URL) bool {
	return (address.Scheme == "https" || address.Scheme == "http") && address.User == nil &&
		strings.Contains(address.Hostname(), ".")
}

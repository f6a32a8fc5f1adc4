package profiles_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

func TestUpdateChangesOnlyFieldsThatAreSent(t *testing.T) {
	user := servertest.New(t).SignUp()
	expected := user.GetMe()
	expected.RadiusKm, expected.DistanceUnit, expected.SharePhone = 5, api.DistanceUnitMiles, true
	expected.DisabledPushCategories = []api.PushCategory{api.PushCategoryMessages}

	user.UpdateMe(api.UpdateUserRequest{
		RadiusKm:               &expected.RadiusKm,
		DistanceUnit:           &expected.DistanceUnit,
		SharePhone:             &expected.SharePhone,
		DisabledPushCategories: &expected.DisabledPushCategories,
	})

	require.Equal(t, expected, user.GetMe())
}

func TestRefusedUpdateChangesNothing(t *testing.T) {
	user := servertest.New(t).SignUp()
	expected := user.GetMe()

	response := user.TryUpdateMe(api.UpdateUserRequest{Bio: new("Drummer"), ActKinds: &[]api.ActKind{}})
	response.RequireFieldError("actKinds", api.FieldErrorCodeRequired)

	require.Equal(t, expected, user.GetMe())
}

func TestUpdateCollapsesWhitespaceInDisplayName(t *testing.T) {
	user := servertest.New(t).SignUp()

	account := user.UpdateMe(api.UpdateUserRequest{DisplayName: new("  Zoë \n O'Brien ")})

	require.Equal(t, "Zoë O'Brien", account.DisplayName)
}

func TestUpdateOfHomeChangesTown(t *testing.T) {
	user := servertest.New(t).SignUp()

	account := user.UpdateMe(api.UpdateUserRequest{HomeLat: new(53.95763), HomeLng: new(-1.08271)})

	require.Equal(t, "York", account.HomeTown)
}

func TestUpdateRequiresBothHomeCoordinates(t *testing.T) {
	user := servertest.New(t).SignUp()

	response := user.TryUpdateMe(api.UpdateUserRequest{HomeLat: new(53.96)})
	response.RequireFieldError("homeLng", api.FieldErrorCodeRequired)
}

func TestUpdateRefusesSkillOfAbsentActKind(t *testing.T) {
	user := servertest.New(t).SignUp()

	response := user.TryUpdateMe(api.UpdateUserRequest{Skills: &[]api.Skill{api.SkillCrewLighting}})
	response.RequireFieldError("skills", api.FieldErrorCodeInvalid)
}

func TestRemovingActKindRemovesItsSkills(t *testing.T) {
	user := servertest.New(t).SignUp()
	user.UpdateMe(api.UpdateUserRequest{
		ActKinds: &[]api.ActKind{api.ActKindMusician, api.ActKindCrew},
		Skills:   &[]api.Skill{api.SkillMusicianDoubleBass, api.SkillCrewLighting},
	})

	account := user.UpdateMe(api.UpdateUserRequest{ActKinds: &[]api.ActKind{api.ActKindMusician}})

	require.Equal(t, []api.Skill{api.SkillMusicianDoubleBass}, account.Skills)
}

func TestRemovingPerformerRoleEndsStandby(t *testing.T) {
	user := servertest.New(t).SignUp()
	user.StartStandby()

	account := user.UpdateMe(api.UpdateUserRequest{Roles: &[]api.Role{api.RoleBooker}})

	require.False(t, account.OnStandby)
}

func TestUpdateNormalizesRecordingURLs(t *testing.T) {
	user := servertest.New(t).SignUp()

	account := user.UpdateMe(api.UpdateUserRequest{
		RecordingUrls: &[]string{" Example.com/Watch?v=aB ", "HTTPS://example.com/Watch?v=aB"},
	})

	require.Equal(t, []string{"https://example.com/Watch?v=aB"}, account.RecordingUrls)
}

func TestUpdateRefusesRecordingURLThatIsNotWebAddress(t *testing.T) {
	user := servertest.New(t).SignUp()

	for _, input := range []string{
		"my demo",
		"javascript:alert(1)",
		"ftp://example.com/demo",
		"https://example.com@example.net",
	} {
		response := user.TryUpdateMe(api.UpdateUserRequest{RecordingUrls: &[]string{input}})
		response.RequireFieldError("recordingUrls", api.FieldErrorCodeInvalid)
	}
}

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

var (
	withOneSignInPerMinute = servertest.WithEnvironment("RATE_LIMIT_SIGN_INS_PER_MINUTE", "1")
	withLoopbackProxy      = servertest.WithEnvironment("TRUSTED_PROXIES", "127.0.0.0/8, 10.0.0.1")
)

func trySignUpFrom(server *servertest.Server, forwardedFor string) *servertest.Response {
	server.Anonymous.Header.Set("X-Forwarded-For", forwardedFor)
	return server.TrySignUp()
}

func TestSignInLimitEndsAfterRetryAfter(t *testing.T) {
	server := servertest.New(t, withOneSignInPerMinute)
	user := server.SignUp()
	server.TryLogIn(user.Email, servertest.Password).RequireRateLimited(time.Minute)

	server.Clock.Advance(time.Minute)

	server.TryLogIn(user.Email, servertest.Password).RequireSuccess()
}

func TestEveryCodeVerificationSharesSignInLimit(t *testing.T) {
	user := servertest.New(t, withOneSignInPerMinute).SignUp()

	user.Request(http.MethodPost, "/auth/code/verify", nil).RequireRateLimited(time.Minute)
	user.Request(http.MethodPost, "/auth/password-reset/confirm", nil).RequireRateLimited(time.Minute)
	user.Request(http.MethodPut, "/me/phone", nil).RequireRateLimited(time.Minute)
}

func TestForwardedAddressFromUntrustedPeerIsIgnored(t *testing.T) {
	server := servertest.New(t, withOneSignInPerMinute)
	trySignUpFrom(server, "203.0.113.1").RequireSuccess()

	trySignUpFrom(server, "203.0.113.2").RequireRateLimited(time.Minute)
}

func TestClientsBehindTrustedProxyHaveSeparateLimits(t *testing.T) {
	server := servertest.New(t, withOneSignInPerMinute, withLoopbackProxy)
	trySignUpFrom(server, "203.0.113.1, 10.0.0.1").RequireSuccess()

	trySignUpFrom(server, "203.0.113.2, 10.0.0.1").RequireSuccess()
}

func TestForwardedAddressSuppliedByClientIsIgnored(t *testing.T) {
	server := servertest.New(t, withOneSignInPerMinute, withLoopbackProxy)
	trySignUpFrom(server, "198.51.100.1, 203.0.113.1").RequireSuccess()

	trySignUpFrom(server, "198.51.100.2, 203.0.113.1").RequireRateLimited(time.Minute)
}

func TestAddressesOfOneIPv6NetworkShareLimit(t *testing.T) {
	server := servertest.New(t, withOneSignInPerMinute, withLoopbackProxy)
	trySignUpFrom(server, "2001:db8::1").RequireSuccess()

	trySignUpFrom(server, "2001:db8::2").RequireRateLimited(time.Minute)
}

func TestPasswordAttemptsAreLimitedPerAccount(t *testing.T) {
	server := servertest.New(t, servertest.WithEnvironment("RATE_LIMIT_PASSWORD_ATTEMPTS_PER_HOUR", "1"))
	user, otherUser := server.SignUp(), server.SignUp()

	response := server.TryLogIn(user.Email, "incorrect password")
	response.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)

	server.TryLogIn(user.Email, servertest.Password).RequireRateLimited(time.Hour)
	server.TryLogIn(otherUser.Email, servertest.Password).RequireSuccess()
}

func TestCodeRequestsAreLimitedAcrossRecipients(t *testing.T) {
	server := servertest.New(t, servertest.WithEnvironment("RATE_LIMIT_CODES_PER_HOUR", "1"))
	server.RequestPhoneCode("+447400123456")

	apiError := server.TryRequestPhoneCode("+447400123457").RequireRateLimited(time.Hour)

	require.Contains(t, apiError.Message, "rate limit on codes")
}

func TestTextMessagesAreLimitedAcrossClients(t *testing.T) {
	server := servertest.New(t, servertest.WithEnvironment("RATE_LIMIT_SMS_PER_HOUR", "1"), withLoopbackProxy)
	server.RequestPhoneCode("+447400123456")

	server.Anonymous.Header.Set("X-Forwarded-For", "203.0.113.1")

	server.TryRequestPhoneCode("+447400123457").RequireRateLimited(time.Hour)
}

func TestReportsAreLimitedPerUser(t *testing.T) {
	server := servertest.New(t, servertest.WithEnvironment("RATE_LIMIT_REPORTS_PER_HOUR", "1"))
	user, otherUser := server.SignUp(), server.SignUp()

	user.ReportUser(otherUser.ID)

	user.TryCreateReport(servertest.NewReportRequest(otherUser.ID)).RequireRateLimited(time.Hour)
	otherUser.TryCreateReport(servertest.NewReportRequest(user.ID)).RequireSuccess()
}

func TestUploadsAreRateLimited(t *testing.T) {
	user := servertest.New(t, servertest.WithEnvironment("RATE_LIMIT_UPLOADS_PER_HOUR", "1")).SignUp()
	user.UploadPhoto()

	user.Request(http.MethodPut, "/photos/"+uuid.NewString(), nil).RequireRateLimited(time.Hour)
}

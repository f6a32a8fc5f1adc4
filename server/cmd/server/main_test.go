package main

import (
	"bufio"
	"context"
	"io"
	"maps"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/servertest"
	"understudy/server/internal/api"
)

// instance is the production server on a free loopback port.
type instance struct {
	client        *servertest.Server
	log           *servertest.LogBuffer
	startShutdown context.CancelFunc
}

func startInstance(t *testing.T, overrides map[string]string) instance {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":    servertest.LeaseUnmigratedDatabase(t),
		"HTTP_ADDR":       "127.0.0.1:0",
		"PHOTO_DIRECTORY": t.TempDir(),
	}
	maps.Copy(environment, overrides)
	log := &servertest.LogBuffer{}
	ctx, cancel := context.WithCancel(t.Context())
	exitErrors := make(chan error, 1)
	go func() { exitErrors <- runServer(ctx, environment, log) }()
	t.Cleanup(func() { require.NoError(t, <-exitErrors) })

	address := log.WaitForMatch(t, `"server":"api","address":"(.+?)"`)
	return instance{client: servertest.Connect(t, "http://"+address), log: log, startShutdown: cancel}
}

func (i instance) signUp() *servertest.User {
	return i.client.NewUser(servertest.Decode[api.Session](i.client.TrySignUp()))
}

func TestInvalidConfigurationPreventsStart(t *testing.T) {
	err := runServer(t.Context(), map[string]string{"HTTP_ADDR": "127.0.0.1:0"}, io.Discard)

	require.ErrorContains(t, err, "DATABASE_URL is required")
}

func TestMissingProvidersAreLoggedAndReported(t *testing.T) {
	server := startInstance(t, nil)

	capabilities := servertest.Decode[map[string]bool](server.client.Anonymous.Request(http.MethodGet, "/config", nil))

	expected := map[string]bool{"sms": false, "mail": false, "push": false, "payments": false, "billing": false}
	require.Equal(t, expected, capabilities)
	for capability := range capabilities {
		require.Contains(t, server.log.String(), `"capability":"`+capability+`"`)
	}
}

func TestOperationWithoutProviderIsUnavailable(t *testing.T) {
	user := startInstance(t, nil).signUp()

	for _, response := range []*servertest.Response{
		user.Request(http.MethodPost, "/auth/code/request", api.PhoneCodeRequest{Phone: "+447400123456"}),
		user.Request(http.MethodPost, "/auth/password-reset/request", api.PasswordResetCodeRequest{Email: user.Email}),
		user.Request(http.MethodPost, "/me/plan/receipts", api.ReceiptRequest{Receipt: "receipt"}),
		user.Request(http.MethodPut, "/me/payout-account", api.PayoutAccountRequest{
			ID:            user.ID,
			AccountHolder: "Sam",
			AccountNumber: "12345678",
		}),
	} {
		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	server := startInstance(t, map[string]string{"METRICS_ADDR": "127.0.0.1:0"})
	metricsClient := servertest.Connect(t, "http://"+server.log.WaitForMatch(t, `"server":"metrics","address":"(.+?)"`))
	server.client.Anonymous.Request(http.MethodGet, "/readyz", nil).RequireSuccess()

	metrics := metricsClient.Anonymous.Request(http.MethodGet, "/metrics", nil)

	require.Contains(
		t,
		string(metrics.Body),
		`understudy_http_request_duration_seconds_count{route="GET /readyz",status="200"} 1`,
	)
	server.client.Anonymous.Request(http.MethodGet, "/metrics", nil).RequireNotFound()
}

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	server := startInstance(t, nil)
	dial := func() (net.Conn, error) {
		return new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.client.URL, "http://"))
	}
	conn, err := dial()
	require.NoError(t, err)
	defer conn.Close()
	reader := bufio.NewReader(conn)
	sendAndReadStatus := func(data string) int {
		_, err := io.WriteString(conn, data)
		require.NoError(t, err)
		response, err := http.ReadResponse(reader, nil)
		require.NoError(t, err)
		defer response.Body.Close()
		return response.StatusCode
	}
	header := "POST /auth/login HTTP/1.1\r\nHost: test\r\nExpect: 100-continue\r\nContent-Length: 42\r\n\r\n"
	require.Equal(t, http.StatusContinue, sendAndReadStatus(header))

	server.startShutdown()
	require.Eventually(t, func() bool {
		newConn, err := dial()
		return err != nil || newConn.Close() != nil
	}, 10*time.Second, 5*time.Millisecond, "the listener must close")

	require.Equal(t, http.StatusUnauthorized, sendAndReadStatus(`{"email":"sam@example.com","password":"x"}`))
}

// Package servertest runs the real server on its own PostgreSQL database, with fake providers and a
// fixed clock, and drives it through HTTP. Every helper fails the test on an unexpected error.
package servertest

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"understudy/server/dev/devconfig"
	"understudy/server/dev/fakes"
	"understudy/server/dev/taskqueue"
	"understudy/server/internal/api"
	"understudy/server/internal/config"
	"understudy/server/internal/server"
)

// StartTime is the default time of the clock, a Tuesday.
var StartTime = time.Date(2027, time.June, 1, 12, 0, 0, 0, time.UTC)

// TB is what *testing.T and a property test's *rapid.T have in common.
type TB interface {
	require.TestingT
	Helper()
	Cleanup(cleanup func())
	Context() context.Context
	Fatalf(format string, args ...any)
	Output() io.Writer
}

// Server is a running instance. Its sweeps and tasks run only when the test asks for them.
type Server struct {
	*server.Server
	*fakes.Providers

	T   TB
	URL string

	// Anonymous sends requests without a session.
	Anonymous *User

	dependencies server.Dependencies
	httpClient   *http.Client
}

// New marks t as parallel and starts a server that lives until t ends.
func New(t *testing.T, options ...Option) *Server {
	t.Helper()
	t.Parallel()
	return Start(t, options...)
}

// Start is New without the call to t.Parallel.
func Start(t TB, options ...Option) *Server {
	t.Helper()
	photoDirectory, err := os.MkdirTemp("", "understudy-photos-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(photoDirectory)) })

	settings := settings{
		startTime: StartTime,
		logOutput: t.Output(),
		environment: map[string]string{
			"DATABASE_URL":    LeaseDatabase(t),
			"PHOTO_DIRECTORY": photoDirectory,
			"LOG_LEVEL":       "error",
		},
	}
	for _, applyOption := range options {
		applyOption(&settings)
	}
	cfg, err := devconfig.Load(settings.environment)
	require.NoError(t, err)

	logger := slog.New(slog.NewTextHandler(settings.logOutput, &slog.HandlerOptions{Level: cfg.LogLevel}))
	providers, err := fakes.NewProviders(t.Context(), cfg.DatabaseURL, fakes.NewFixedClock(settings.startTime), logger)
	require.NoError(t, err)
	t.Cleanup(providers.Close)
	dependencies := providers.ToDependencies()
	for _, editDependencies := range settings.dependencyEdits {
		editDependencies(&dependencies)
	}
	return startInstance(t, cfg, providers, dependencies)
}

// StartInstance starts another instance with the same database, photo store and fakes.
func (s *Server) StartInstance() *Server {
	s.T.Helper()
	return startInstance(s.T, s.Config, s.Providers, s.dependencies)
}

func startInstance(t TB, cfg config.Config, providers *fakes.Providers, dependencies server.Dependencies) *Server {
	t.Helper()
	instance, err := server.New(t.Context(), cfg, dependencies)
	require.NoError(t, err)
	t.Cleanup(instance.Close)
	require.NoError(t, instance.Services.Hub.Start(t.Context()))
	t.Cleanup(instance.Services.Hub.Stop)
	httpServer := httptest.NewServer(instance.Handler)
	t.Cleanup(httpServer.Close)

	s := &Server{
		Server:       instance,
		Providers:    providers,
		T:            t,
		URL:          httpServer.URL,
		dependencies: dependencies,
		httpClient:   httpServer.Client(),
	}
	s.Anonymous = s.NewUser(api.Session{})
	return s
}

// Connect returns a Server that only sends requests, to a server that the test started at url.
func Connect(t TB, url string) *Server {
	s := &Server{T: t, URL: url, httpClient: &http.Client{}}
	s.Anonymous = s.NewUser(api.Session{})
	return s
}

// AdvanceClock moves the clock forward by duration and runs the sweeps.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.T.Helper()
	s.Clock.Advance(duration)
	require.NoError(s.T, s.RunSweeps(s.T.Context()))
}

// DrainTasks makes one attempt at every waiting task. A second call retries those that failed.
func (s *Server) DrainTasks() {
	s.T.Helper()
	require.NoError(s.T, taskqueue.Drain(s.T.Context(), s.Server))
}

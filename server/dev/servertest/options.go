package servertest

import (
	"io"
	"time"

	"understudy/server/internal/server"
)

type settings struct {
	startTime       time.Time
	logOutput       io.Writer
	environment     map[string]string
	dependencyEdits []func(*server.Dependencies)
}

// Option changes how a test server starts.
type Option func(*settings)

// WithStartTime fixes the clock at startTime.
func WithStartTime(startTime time.Time) Option {
	return func(s *settings) { s.startTime = startTime }
}

// WithEnvironment sets a configuration variable.
func WithEnvironment(name, value string) Option {
	return func(s *settings) { s.environment[name] = value }
}

// WithLogOutput writes the log, at every level, to output.
func WithLogOutput(output io.Writer) Option {
	return func(s *settings) {
		s.logOutput = output
		s.environment["LOG_LEVEL"] = "debug"
	}
}

// WithDependencies lets editDependencies replace fakes before the server starts.
func WithDependencies(editDependencies func(*server.Dependencies)) Option {
	return func(s *settings) { s.dependencyEdits = append(s.dependencyEdits, editDependencies) }
}

// WithoutProviders starts the server as production does when nothing is configured.
func WithoutProviders() Option {
	return WithDependencies(func(deps *server.Dependencies) {
		*deps = server.Dependencies{Now: deps.Now, Logger: deps.Logger}
	})
}

package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	transferTimeout   = 2 * time.Minute // Long enough for a photo on a slow mobile connection.
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	shutdownTimeout   = 20 * time.Second

	// The live heap is so small that the garbage collector would run many times a second under load.
	// A ballast raises its target by a constant. A higher GOGC would multiply the sockets' memory instead.
	heapBallastBytes = 64 << 20

	maxConcurrentTasks = 10
	taskTimeout        = time.Minute

	// River fetches at most maxConcurrentTasks per cooldown, so its default of 100 ms allows 100 tasks a second.
	taskFetchCooldown = 10 * time.Millisecond
	// taskRescueDelay is how long the task of a crashed instance waits. River's default is an hour.
	taskRescueDelay = 2 * time.Minute
)

// Run serves requests, tasks and sweeps until ctx is cancelled or one of them fails. It then gives
// running requests and tasks shutdownTimeout to finish, and closes the sockets.
func (s *Server) Run(ctx context.Context) error {
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	if err := s.Services.Hub.Start(ctx); err != nil {
		return fmt.Errorf("start realtime hub: %w", err)
	}
	defer s.Services.Hub.Stop()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.serveHTTP(ctx, "api", s.Config.HTTPAddr, s.Handler) })
	if s.Config.MetricsAddr != "" {
		group.Go(func() error { return s.serveHTTP(ctx, "metrics", s.Config.MetricsAddr, s.metrics.newHandler()) })
	}
	group.Go(func() error { return s.workTasks(ctx) })
	for _, sweep := range listSweeps(s.Services) {
		group.Go(func() error {
			s.repeatSweep(ctx, sweep)
			return nil
		})
	}
	return group.Wait()
}

func (s *Server) serveHTTP(ctx context.Context, name, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("start %s server: %w", name, err)
	}
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.Logger.Handler(), slog.LevelWarn),
	}
	s.Logger.InfoContext(ctx, "listening", "server", name, "address", listener.Addr().String())

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("run %s server: %w", name, err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("shut down %s server: %w", name, errors.Join(err, httpServer.Close()))
	}
	return nil
}

func (s *Server) workTasks(ctx context.Context) error {
	client, err := river.NewClient(riverpgxv5.New(s.Database.Pool), &river.Config{
		Workers:              s.Workers,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentTasks}},
		Middleware:           []rivertype.Middleware{river.WorkerMiddlewareFunc(s.ObserveTask)},
		FetchCooldown:        taskFetchCooldown,
		JobTimeout:           taskTimeout,
		RescueStuckJobsAfter: taskRescueDelay,
		SoftStopTimeout:      shutdownTimeout,
		Logger:               s.Logger,
	})
	if err != nil {
		return fmt.Errorf("create River client: %w", err)
	}
	if err := client.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start River client: %w", err)
	}
	<-ctx.Done()
	return client.Stop(context.WithoutCancel(ctx))
}

// ObserveTask is the River middleware that logs and counts failed attempts.
func (s *Server) ObserveTask(ctx context.Context, task *rivertype.JobRow, runTask func(context.Context) error) error {
	err := runTask(ctx)
	if err != nil {
		s.metrics.taskFailures.WithLabelValues(task.Kind).Inc()
		s.Logger.ErrorContext(ctx, "task failed",
			"kind", task.Kind, "task_id", task.ID, "attempt", task.Attempt, "error", err)
	}
	return err
}

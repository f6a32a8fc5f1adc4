// Package taskqueue runs a server's background tasks on demand.
package taskqueue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"

	"understudy/server/internal/server"
)

const (
	pollInterval = 3 * time.Millisecond

	// retryDelay exceeds the duration of a drain, so that a failed task is not attempted twice in one.
	retryDelay = time.Minute

	releaseTasksSQL = `UPDATE river_job SET state = 'available', scheduled_at = least(scheduled_at, now())
		WHERE state IN ('available', 'scheduled', 'retryable')`
	countTasksSQL = `SELECT count(*) FILTER (WHERE state = 'available' AND scheduled_at <= now()),
		count(*) FILTER (WHERE state = 'running') FROM river_job WHERE state IN ('available', 'running')`
)

type fixedRetryPolicy struct{}

func (fixedRetryPolicy) NextRetry(*rivertype.JobRow) time.Time { return time.Now().Add(retryDelay) }

// Drain makes one attempt at every waiting task, including those that are delayed or await a retry,
// and at the undelayed tasks that they enqueue. It returns when all of these attempts are recorded.
func Drain(ctx context.Context, srv *server.Server) error {
	if _, err := srv.Database.Pool.Exec(ctx, releaseTasksSQL); err != nil {
		return fmt.Errorf("release waiting tasks: %w", err)
	}
	client, err := river.NewClient(riverpgxv5.New(srv.Database.Pool), &river.Config{
		Workers:                srv.Workers,
		Queues:                 map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 1}},
		Middleware:             []rivertype.Middleware{river.WorkerMiddlewareFunc(srv.ObserveTask)},
		RetryPolicy:            fixedRetryPolicy{},
		FetchCooldown:          time.Millisecond,
		FetchPollInterval:      pollInterval,
		LeaderElectionDisabled: true,
		PollOnly:               true,
		Logger:                 slog.New(slog.DiscardHandler),
	})
	if err != nil {
		return fmt.Errorf("create River client: %w", err)
	}
	defer func() { _ = client.Stop(context.WithoutCancel(ctx)) }()

	for {
		var dueCount, runningCount int
		if err := srv.Database.Pool.QueryRow(ctx, countTasksSQL).Scan(&dueCount, &runningCount); err != nil {
			return fmt.Errorf("count tasks: %w", err)
		}
		switch {
		case dueCount > 0:
			err = client.Start(ctx) // Starting a running client does nothing.
		case runningCount > 0:
			err = client.Stop(ctx) // River records results in batches, and stopping flushes them.
		default:
			return nil
		}
		if err != nil {
			return fmt.Errorf("run tasks: %w", err)
		}
		time.Sleep(pollInterval)
	}
}

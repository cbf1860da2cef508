// Package jobs runs background work on asynq.
//
// A task carries no payload: it only tells a worker to look for due work in PostgreSQL. So a task
// can be lost or repeated without harm, and the next interval is its retry.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	enqueueTimeout      = time.Second
	workerCount         = 2
	taskShutdownTimeout = 5 * time.Second
)

// Runner enqueues every task at each interval, and works on the queue that replicas share.
type Runner struct {
	tasks    *Tasks
	interval time.Duration
	logger   *slog.Logger
	client   *asynq.Client
	worker   *asynq.Server
}

// NewRunner returns a runner that does nothing until Run is called.
func NewRunner(tasks *Tasks, redisClient *redis.Client, interval time.Duration, logger *slog.Logger) *Runner {
	return &Runner{
		tasks:    tasks,
		interval: interval,
		logger:   logger,
		client:   asynq.NewClientFromRedisClient(redisClient),
		worker: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:     workerCount,
			ShutdownTimeout: taskShutdownTimeout,
			Logger:          asynqLogger{logger},
			ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
				logger.Error("task failed", "task", task.Type(), "error", err)
			}),
		}),
	}
}

// Run works from the end of the first interval until ctx is done. It keeps running while Redis is down.
func (runner *Runner) Run(ctx context.Context) error {
	ticker := time.NewTicker(runner.interval)
	defer ticker.Stop()
	if !waitForTick(ctx, ticker) {
		return nil
	}

	handlers := runner.tasks.listHandlers()
	mux := asynq.NewServeMux()
	for taskType, handle := range handlers {
		mux.HandleFunc(taskType, func(ctx context.Context, _ *asynq.Task) error { return handle(ctx) })
	}
	if err := runner.worker.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer runner.worker.Shutdown()

	for {
		for taskType := range handlers {
			runner.enqueueTask(ctx, taskType)
		}
		if !waitForTick(ctx, ticker) {
			return nil
		}
	}
}

// waitForTick returns false if ctx is done first.
func waitForTick(ctx context.Context, ticker *time.Ticker) bool {
	select {
	case <-ticker.C:
		return true
	case <-ctx.Done():
		return false
	}
}

func (runner *Runner) enqueueTask(ctx context.Context, taskType string) {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := runner.client.EnqueueContext(ctx, asynq.NewTask(taskType, nil), asynq.MaxRetry(0)); err != nil {
		runner.logger.Warn("task was not enqueued", "task", taskType, "error", err)
	}
}

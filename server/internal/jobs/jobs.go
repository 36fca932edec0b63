// Package jobs runs periodic clean-up through asynq. No request depends on a job or on Redis.
package jobs

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"

	"adduce/server/internal/config"
)

// Job is a periodic task. Run must be idempotent: every instance schedules it, and delivery is at
// least once.
type Job struct {
	Name string
	Run  func(context.Context) error
}

// Start schedules and processes jobs until stop is called. It succeeds while Redis is unreachable.
func Start(settings config.Jobs, logger *slog.Logger, jobs []Job) (stop func(), err error) {
	redisOptions, err := asynq.ParseRedisURI(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	queueLogger := asynqLogger{logger.With("component", "asynq")}
	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{Logger: queueLogger, LogLevel: asynq.WarnLevel})
	worker := asynq.NewServer(redisOptions, asynq.Config{Concurrency: 1, Logger: queueLogger, LogLevel: asynq.WarnLevel})

	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
			err := job.Run(ctx)
			if err != nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
			return err
		})
		// The next scheduled run is the retry.
		task := asynq.NewTask(job.Name, nil, asynq.MaxRetry(0))
		if _, err := scheduler.Register("@every "+settings.Interval.String(), task); err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	if err := worker.Start(mux); err != nil {
		return nil, err
	}
	if err := scheduler.Start(); err != nil {
		worker.Shutdown()
		return nil, err
	}
	return func() {
		scheduler.Shutdown()
		worker.Shutdown()
	}, nil
}

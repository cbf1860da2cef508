package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

func newRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	// Without this, a command to a frozen Redis ignores its context's deadline.
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

// SetProcessLogger routes the libraries that log through a global to logger.
func SetProcessLogger(logger *slog.Logger) {
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
}

// redisLogger logs at debug level, because callers already report each failed command.
type redisLogger struct {
	logger *slog.Logger
}

func (adapter redisLogger) Printf(ctx context.Context, format string, args ...any) {
	adapter.logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}

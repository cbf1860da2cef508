package auth

import (
	"context"
	"time"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/postgres"
)

// HourlyLimit allows MaxCount requests an hour for one subject, such as a user or a client.
type HourlyLimit struct {
	Name     string
	Subject  string
	MaxCount int
}

// RateLimiter applies limits that all replicas share.
type RateLimiter struct {
	Secret  string
	Windows *postgres.RateLimitRepository
}

// CountRequest counts one request against each limit in order, and returns rate_limited at the
// first that is exceeded.
func (limiter *RateLimiter) CountRequest(ctx context.Context, limits ...HourlyLimit) error {
	for _, limit := range limits {
		keyHash := computeKeyedHash(limiter.Secret, "rate_limit", limit.Name, limit.Subject)
		requestCount, remaining, err := limiter.Windows.CountRequest(ctx, keyHash, time.Hour)
		if err != nil {
			return err
		}
		if requestCount > limit.MaxCount {
			refusal := pos.Errorf(api.ErrorCodeRateLimited, "the limit of %d %s per hour is reached", limit.MaxCount, limit.Name)
			refusal.RetryAfter = remaining
			return refusal
		}
	}
	return nil
}

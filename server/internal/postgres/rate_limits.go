package postgres

import (
	"context"
	"fmt"
	"time"
)

// RateLimitRepository counts requests in fixed windows. The counts are in PostgreSQL so that
// replicas share them and they hold while Redis is down.
type RateLimitRepository struct {
	database *Database
}

// NewRateLimitRepository returns a repository on database.
func NewRateLimitRepository(database *Database) *RateLimitRepository {
	return &RateLimitRepository{database: database}
}

// CountRequest adds one request to the key's window, and returns its count and remaining time.
func (repository *RateLimitRepository) CountRequest(ctx context.Context, keyHash string, window time.Duration) (int, time.Duration, error) {
	var row struct {
		RequestCount     int
		RemainingSeconds int
	}
	err := repository.database.orm.WithContext(ctx).Raw(`
		INSERT INTO rate_limit_windows AS stored (key_hash, request_count, expires_at)
		VALUES (?, 1, now() + make_interval(secs => ?))
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING request_count, ceil(extract(epoch FROM expires_at - now()))::integer AS remaining_seconds`,
		keyHash, window.Seconds()).Scan(&row).Error
	if err != nil {
		return 0, 0, fmt.Errorf("count request: %w", err)
	}
	return row.RequestCount, time.Duration(row.RemainingSeconds) * time.Second, nil
}

// DeleteExpiredWindows deletes the windows that have ended.
func (repository *RateLimitRepository) DeleteExpiredWindows(ctx context.Context) error {
	if err := repository.database.orm.WithContext(ctx).Exec(`DELETE FROM rate_limit_windows WHERE expires_at < now()`).Error; err != nil {
		return fmt.Errorf("delete expired rate limit windows: %w", err)
	}
	return nil
}

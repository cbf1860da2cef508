package app

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRedisClientHonorsContextDeadlines(t *testing.T) {
	client, err := newRedisClient("redis://127.0.0.1:6379")
	require.NoError(t, err)
	defer client.Close()

	assert.True(t, client.Options().ContextTimeoutEnabled)
}

func TestInvalidRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := newRedisClient("redis://user:hunter2@127.0.0.1:port")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}

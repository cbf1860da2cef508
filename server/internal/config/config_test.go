package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://awning@db.example.com/awning",
		"REDIS_URL":        "redis://redis.example.com",
		"JWT_SECRET":       "0123456789abcdef0123456789abcdef",
		"FEEDBACK_ADDRESS": "developer@example.com",
	}
}

func TestLoadServerRefusesAnEmptyRequiredSetting(t *testing.T) {
	for name := range buildRequiredEnvironment() {
		environment := buildRequiredEnvironment()
		environment[name] = ""

		_, err := config.LoadServer(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadServerNamesAnInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":               "short",
		"FEEDBACK_ADDRESS":         "developer",
		"DATABASE_MAX_CONNECTIONS": "0",
		"JOB_INTERVAL":             "0s",
		"SOCKET_HEARTBEAT":         "1m",
	} {
		environment := buildRequiredEnvironment()
		environment[name] = value

		_, err := config.LoadServer(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadServerTrustsNothingByDefault(t *testing.T) {
	settings, err := config.LoadServer(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSAllowedHosts)
}

func TestLoadServerReadsProxyNetworksAndAddresses(t *testing.T) {
	environment := buildRequiredEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8, 127.0.0.1"

	settings, err := config.LoadServer(environment)

	require.NoError(t, err)
	expected := []config.Network{{Prefix: netip.MustParsePrefix("10.0.0.0/8")}, {Prefix: netip.MustParsePrefix("127.0.0.1/32")}}
	assert.Equal(t, expected, settings.TrustedProxies)
}

func TestLoadSMTPRefusesAnEmptyHost(t *testing.T) {
	_, err := config.LoadSMTP(map[string]string{"SMTP_HOST": "", "SMTP_FROM": "awning@example.com"})

	assert.ErrorContains(t, err, "SMTP_HOST")
}

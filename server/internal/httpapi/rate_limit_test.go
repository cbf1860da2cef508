package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
)

func newForwardedClient(server *apitest.Server, forwardedFor ...string) *apitest.Client {
	client := server.NewClient()
	client.Header["X-Forwarded-For"] = forwardedFor
	return client
}

func TestCodesPerEmailAreLimitedAcrossReplicas(t *testing.T) {
	first := apitest.StartServer(t, apitest.Environment{"LIMIT_CODES_PER_EMAIL_PER_HOUR": "3"})
	replicas := []*apitest.Server{first, first.StartReplica()}

	actual := apitest.CountStatuses(8, func(index int) apitest.Response { return requestCode(replicas[index%2].NewClient(), sariEmail) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 3, http.StatusTooManyRequests: 5}, actual)
	assert.Len(t, first.Inbox.ListMessages(sariEmail), 3)
}

func TestCodesPerClientAreLimitedAcrossAddresses(t *testing.T) {
	client := apitest.StartServer(t, apitest.Environment{"LIMIT_CODES_PER_CLIENT_PER_HOUR": "1"}).NewClient()
	requestCode(client, sariEmail).RequireStatus(http.StatusAccepted)

	response := requestCode(client, budiEmail)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Regexp(t, `^3[56]\d\d$`, response.Header.Get("Retry-After"))
}

func TestHourlyLimitResetsAfterItsWindow(t *testing.T) {
	server := apitest.StartServer(t, apitest.Environment{"LIMIT_CODES_PER_EMAIL_PER_HOUR": "1"})
	server.RequestSignInCode(sariEmail)
	server.Exec(`UPDATE rate_limit_windows SET expires_at = expires_at - interval '1 hour'`)

	requestCode(server.NewClient(), sariEmail).RequireStatus(http.StatusAccepted)
}

func TestRequestFloodIsRefusedPerClient(t *testing.T) {
	server := apitest.StartServer(t, apitest.Environment{"LIMIT_REQUESTS_PER_CLIENT_PER_MINUTE": "5", "TRUSTED_PROXIES": "127.0.0.1"})
	flooder := newForwardedClient(server, "203.0.113.7")

	actual := apitest.CountStatuses(30, func(int) apitest.Response { return flooder.Get("/health/live") })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 25}, actual)
	flooder.Get("/devices").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	newForwardedClient(server, "203.0.113.8").Get("/health/live").RequireStatus(http.StatusNoContent)
}

func TestIPv6AddressesOfOneNetworkShareALimit(t *testing.T) {
	server := apitest.StartServer(t, apitest.Environment{"LIMIT_REQUESTS_PER_CLIENT_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	newForwardedClient(server, "2001:db8::1").Get("/health/live").RequireStatus(http.StatusNoContent)

	newForwardedClient(server, "2001:db8::2").Get("/health/live").RequireStatus(http.StatusTooManyRequests)
}

func TestClientAddressIsTheNearestUntrustedHop(t *testing.T) {
	database := apitest.StartServer(t).Environment
	for name, testCase := range map[string]struct {
		trustedProxies string
		forwardedFor   []string
		expected       string
	}{
		"no trusted proxy":           {"", []string{"203.0.113.7"}, "127.0.0.1"},
		"no header":                  {"127.0.0.1", nil, "127.0.0.1"},
		"value chosen by the client": {"127.0.0.1", []string{"198.51.100.1, 203.0.113.7"}, "203.0.113.7"},
		"repeated header":            {"127.0.0.1", []string{"198.51.100.1", "203.0.113.7"}, "203.0.113.7"},
		"two proxies":                {"127.0.0.1,10.0.0.0/8", []string{"198.51.100.1, 203.0.113.7, 10.1.2.3"}, "203.0.113.7"},
		"address with a port":        {"127.0.0.1", []string{"203.0.113.7:5123"}, "203.0.113.7"},
		"malformed hop":              {"127.0.0.1", []string{"198.51.100.1, unknown"}, "127.0.0.1"},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.StartServer(t, database, apitest.Environment{"TRUSTED_PROXIES": testCase.trustedProxies})

			newForwardedClient(server, testCase.forwardedFor...).Get("/health/live")

			assert.Contains(t, server.ReadLogs(), fmt.Sprintf("client=%s\n", testCase.expected))
		})
	}
}

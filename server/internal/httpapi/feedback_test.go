package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
)

func TestRepeatedFeedbackIsStoredOnce(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn(sariEmail)
	feedback := apitest.NewFeedback("Please add a bigger keypad.")

	client.Post("/feedback", feedback).RequireStatus(http.StatusNoContent)
	client.Post("/feedback", feedback).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, apitest.QueryValue[int](server, `SELECT count(*) FROM feedback`))
}

func TestFeedbackLengthCountsCodePoints(t *testing.T) {
	client := apitest.StartServer(t).SignIn(sariEmail)

	for length, expected := range map[int]int{9: http.StatusBadRequest, 10: http.StatusNoContent, 1000: http.StatusNoContent, 1001: http.StatusBadRequest} {
		client.Post("/feedback", apitest.NewFeedback(strings.Repeat("🍜", length))).RequireStatus(expected)
	}
}

func TestFeedbackIsLimitedPerUser(t *testing.T) {
	client := apitest.StartServer(t, apitest.Environment{"LIMIT_FEEDBACK_PER_USER_PER_HOUR": "1"}).SignIn(sariEmail)
	client.Post("/feedback", apitest.NewFeedback("The first message.")).RequireStatus(http.StatusNoContent)

	client.Post("/feedback", apitest.NewFeedback("The second message.")).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

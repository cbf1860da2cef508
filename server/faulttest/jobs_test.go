package faulttest

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
)

var frequentJobs = apitest.Environment{"JOB_INTERVAL": "1s"}

func waitUntilFeedbackIsForwarded(t *testing.T, server *apitest.Server) {
	t.Helper()
	apitest.WaitUntil(t, "all feedback is forwarded", func() bool {
		return apitest.QueryValue[bool](server, `SELECT bool_and(forwarded_at IS NOT NULL) FROM feedback`)
	})
}

func TestPurgeRunsAfterRedisHasLostItsData(t *testing.T) {
	t.Parallel()
	server, redis, port := startServerWithRedis(t, frequentJobs)
	client := openStore(server)
	client.Post("/feedback", apitest.NewFeedback("Proves that the worker runs.")).RequireStatus(http.StatusNoContent)
	waitUntilFeedbackIsForwarded(t, server)
	client.RequestDeletion()

	redis.kill()
	startRedis(t, port)
	server.WaitForPurge()

	client.Get("/devices").RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestPurgeSkipsAnAccountThatIsNotDue(t *testing.T) {
	t.Parallel()
	server, _, _ := startServerWithRedis(t, frequentJobs)
	due, notDue := openStore(server), server.SignInWithStore("budi@example.com")
	notDue.RequestDeletion()
	due.RequestDeletion()

	server.Exec(`UPDATE users SET purge_at = now() WHERE email = $1`, ownerEmail)
	apitest.WaitUntil(t, "the due account is purged", func() bool {
		return apitest.QueryValue[bool](server, `SELECT EXISTS (SELECT FROM account_tombstones)`)
	})

	notDue.Get("/devices").RequireError(http.StatusUnauthorized, api.ErrorCodeDeletionPending)
}

func TestTwoReplicasMailEachFeedbackMessageOnce(t *testing.T) {
	t.Parallel()
	const messageCount = 40
	first, _, _ := startServerWithRedis(t, frequentJobs, apitest.Environment{"LIMIT_FEEDBACK_PER_USER_PER_HOUR": "100"})
	second := first.StartReplica()
	client := first.SignIn(ownerEmail)

	for index := range messageCount {
		client.Post("/feedback", apitest.NewFeedback(fmt.Sprintf("Message number %d", index))).RequireStatus(http.StatusNoContent)
	}
	waitUntilFeedbackIsForwarded(t, first)
	first.Stop()
	second.Stop()

	assert.Len(t, first.Inbox.ListMessages(apitest.FeedbackAddress), messageCount)
}

func TestFeedbackIsMailedAfterAMailOutage(t *testing.T) {
	t.Parallel()
	server, _, _ := startServerWithRedis(t, frequentJobs)
	client := server.SignIn(ownerEmail)
	server.Inbox.SetSendError(errors.New("mail server is down"))
	client.Post("/feedback", apitest.NewFeedback("Please add a bigger keypad.")).RequireStatus(http.StatusNoContent)
	apitest.WaitUntil(t, "the send has failed", func() bool { return strings.Contains(server.ReadLogs(), "mail server is down") })

	server.Inbox.SetSendError(nil)
	server.Exec(`UPDATE feedback SET next_attempt_at = next_attempt_at - interval '5 minutes'`)
	waitUntilFeedbackIsForwarded(t, server)

	message, _ := server.Inbox.GetLatestMessage(apitest.FeedbackAddress)
	assert.Contains(t, message.Body, "Please add a bigger keypad.")
	assert.Equal(t, ownerEmail, message.ReplyTo)
}

func TestJobDeletesOnlyExpiredCodesAndWindows(t *testing.T) {
	t.Parallel()
	server, _, _ := startServerWithRedis(t, frequentJobs)
	server.RequestSignInCode("expired@example.com")
	server.Exec(`UPDATE one_time_codes SET expires_at = now() - interval '2 hours'`)
	server.Exec(`UPDATE rate_limit_windows SET expires_at = now()`)

	server.RequestSignInCode(ownerEmail)

	apitest.WaitUntil(t, "only the new code and its two windows remain", func() bool {
		return apitest.QueryValue[bool](server, `SELECT (SELECT array_agg(email) FROM one_time_codes) = ARRAY[$1]
			AND (SELECT count(*) FROM rate_limit_windows) = 2`, ownerEmail)
	})
}

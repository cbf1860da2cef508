package faulttest

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
)

// requireSignInAndSale checks sign-in, a push, a local announcement and readiness.
func requireSignInAndSale(t *testing.T, server *apitest.Server) {
	t.Helper()
	sender := openStore(server)
	socket := server.SignIn(ownerEmail).OpenSocket()
	apitest.PushRows(sender, newSaleRows(1)...)
	socket.WaitForRevision(sender.GetRevision())
	requireSaleCount(t, sender, 1)
	sender.Get("/health/ready").RequireStatus(http.StatusNoContent)
}

func TestSellingWorksWhileRedisIsStopped(t *testing.T) {
	t.Parallel()
	server, redis, _ := startServerWithRedis(t)

	redis.kill()

	requireSignInAndSale(t, server)
}

func TestSellingWorksWhileRedisIsFrozen(t *testing.T) {
	t.Parallel()
	server, redis, _ := startServerWithRedis(t)

	redis.sendSignal(syscall.SIGSTOP)

	requireSignInAndSale(t, server)
}

func TestReplicaStartsWhileRedisIsStopped(t *testing.T) {
	t.Parallel()
	server, redis, _ := startServerWithRedis(t)

	redis.kill()

	requireSignInAndSale(t, server.StartReplica())
}

func TestHeartbeatCrossesReplicasWhileRedisIsStopped(t *testing.T) {
	t.Parallel()
	first, redis, _ := startServerWithRedis(t, apitest.Environment{"SOCKET_HEARTBEAT": "200ms"})
	sender := openStore(first)
	receiver := first.StartReplica().SignIn(ownerEmail)
	socket := receiver.OpenSocket()
	redis.kill()

	apitest.PushRows(sender, newSaleRows(1)...)
	socket.WaitForRevision(sender.GetRevision())

	sender.SignOut(receiver.Account.DeviceID)
	assert.Equal(t, api.ErrorCodeUnauthorized, socket.WaitForClose())
}

func TestMissedRevisionIsAnnouncedWhenRedisReturns(t *testing.T) {
	t.Parallel()
	server, redis, port := startServerWithRedis(t)
	socket := openStore(server).OpenSocket()
	redis.kill()
	server.Exec(`UPDATE stores SET revision = 500`)

	startRedis(t, port)

	assert.EqualValues(t, 500, socket.WaitForRevision(500).Revision)
}

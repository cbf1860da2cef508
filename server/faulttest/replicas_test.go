package faulttest

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/postgres"
	"awning/server/internal/postgres/postgrestest"
)

func TestSalePushedToOneReplicaReachesADeviceOnAnother(t *testing.T) {
	first, _, _ := startServerWithRedis(t)
	sender := openStore(first)
	receiver := first.StartReplica().SignIn(ownerEmail)
	socket := receiver.OpenSocket()

	apitest.PushRows(sender, newSaleRows(1)...)

	socket.WaitForRevision(sender.GetRevision())
	requireSaleCount(t, receiver, 1)
}

func TestSignOutClosesASocketOnAnotherReplica(t *testing.T) {
	first, _, _ := startServerWithRedis(t)
	kept := openStore(first)
	lost := first.StartReplica().SignIn(ownerEmail)
	socket := lost.OpenSocket()

	kept.SignOut(lost.Account.DeviceID)

	assert.Equal(t, api.ErrorCodeUnauthorized, socket.WaitForClose())
}

func TestPushSentToTwoReplicasAtOnceIsAppliedOnce(t *testing.T) {
	first := apitest.StartServer(t)
	client := openStore(first)
	clients := []*apitest.Client{client, client.WithBaseURL(first.StartReplica().URL)}
	rows := newSaleRows(20)

	actual := apitest.CountStatuses(6, func(index int) apitest.Response { return sendPush(clients[index%2], rows) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, actual)
	requireSaleCount(t, client, 20)
}

func TestReplicaKilledMidPushStoresNothingAndTheRetrySucceeds(t *testing.T) {
	survivor := apitest.StartServer(t)
	client, rows := openStore(survivor), newSaleRows(20)
	replica := startReplicaProcess(t, survivor)
	push := startBlockedPush(t, survivor, client.WithBaseURL("http://"+replica.address), rows)

	replica.kill()
	push.release()

	require.Zero(t, (<-push.response).Status)
	requireSaleCount(t, client, 0)
	apitest.PushRows(client, rows...)
	requireSaleCount(t, client, 20)
}

func TestReplicaFinishesARunningPushAfterSIGTERM(t *testing.T) {
	server := apitest.StartServer(t)
	client := openStore(server)
	replica := startReplicaProcess(t, server)
	push := startBlockedPush(t, server, client.WithBaseURL("http://"+replica.address), newSaleRows(20))

	replica.sendSignal(syscall.SIGTERM)
	apitest.WaitUntil(t, "the replica stops listening", func() bool { return !replica.isListening() })
	push.release()

	(<-push.response).RequireStatus(http.StatusOK)
	require.NoError(t, replica.command.Wait(), "%s", &replica.output)
	requireSaleCount(t, client, 20)
}

func TestReplicasThatStartTogetherAllMigrate(t *testing.T) {
	databaseURL := postgrestest.CreateDatabase(t)
	var group errgroup.Group

	for range 3 {
		database, err := postgres.Open(t.Context(), databaseURL, 2)
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, database.Close()) })
		group.Go(func() error { return database.Migrate(t.Context()) })
	}

	require.NoError(t, group.Wait())
}

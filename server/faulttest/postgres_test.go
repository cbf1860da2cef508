package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/postgres/postgrestest"
)

func startServerWithCluster(t *testing.T, overrides ...apitest.Environment) (*apitest.Server, *postgrestest.Cluster) {
	t.Helper()
	cluster := postgrestest.StartCluster(t)
	return apitest.StartServer(t, append(overrides, apitest.Environment{"DATABASE_URL": cluster.URL})...), cluster
}

// waitForDatabase returns the first answer to an empty push that is not a 503.
func waitForDatabase(t *testing.T, client *apitest.Client) apitest.Response {
	t.Helper()
	var response apitest.Response
	apitest.WaitUntil(t, "the database is available", func() bool {
		response = sendPush(client, []api.PushRow{})
		return response.Status != http.StatusServiceUnavailable
	})
	return response
}

// adoptNewSyncEpoch requires that the epoch has changed, and continues with the new one.
func adoptNewSyncEpoch(t *testing.T, client *apitest.Client) {
	t.Helper()
	failure := waitForDatabase(t, client).RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)
	client.SyncEpoch = *failure.SyncEpoch
}

func dumpDatabase(cluster *postgrestest.Cluster) {
	cluster.Run("pg_dump", "--format=custom", "--file=awning.dump", "--dbname="+cluster.URL)
}

func restoreDump(cluster *postgrestest.Cluster) {
	cluster.Run("pg_restore", "--clean", "--if-exists", "--single-transaction", "--no-owner", "--dbname="+cluster.URL, "awning.dump")
}

func TestRequestsGetA503WhilePostgresIsStopped(t *testing.T) {
	server, cluster := startServerWithCluster(t)
	client := openStore(server)

	cluster.Stop()

	for _, response := range []apitest.Response{
		sendPush(client, newSaleRows(1)),
		client.Post("/auth/renew", nil),
		client.Post("/auth/login", api.LoginRequest{Email: ownerEmail}),
		client.Get("/health/ready"),
	} {
		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
	client.Get("/health/live").RequireStatus(http.StatusNoContent)
}

func TestRestartMidPushKeepsTheEpochAndTheRetrySucceeds(t *testing.T) {
	server, cluster := startServerWithCluster(t)
	client, rows := openStore(server), newSaleRows(20)
	push := startBlockedPush(t, server, client, rows)

	cluster.Stop()
	cluster.Start()

	// The shutdown may end the lock's holder first, and let the push commit.
	assert.Contains(t, []int{http.StatusServiceUnavailable, http.StatusOK}, (<-push.response).Status)
	waitForDatabase(t, client).RequireStatus(http.StatusOK)
	apitest.PushRows(client, rows...)
	requireSaleCount(t, client, 20)
}

func TestCrashMidPushChangesTheEpochAndLosesNoSale(t *testing.T) {
	server, cluster := startServerWithCluster(t)
	client, rows := openStore(server), newSaleRows(20)
	apitest.PushRows(client, rows[:5]...)
	push := startBlockedPush(t, server, client, rows[5:])

	cluster.Crash()
	cluster.Start()

	(<-push.response).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	adoptNewSyncEpoch(t, client)
	requireSaleCount(t, client, 5)
	apitest.PushRows(client, rows...)
	requireSaleCount(t, client, 20)
}

func TestPushThatPostgresNeverAnswersGetsA503(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := openStore(server)

	push := startBlockedPush(t, server, client, newSaleRows(20))

	(<-push.response).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	push.release()
	requireSaleCount(t, client, 0)
}

func TestVacuumKeepsTheEpoch(t *testing.T) {
	server := apitest.StartServer(t)
	client := openStore(server)

	server.Exec(`VACUUM (FULL, FREEZE) sync_epoch_seed`)

	sendPush(client, newSaleRows(1)).RequireStatus(http.StatusOK)
}

func TestDeletingTheSeedChangesTheEpoch(t *testing.T) {
	server := apitest.StartServer(t)
	client := openStore(server)

	server.Exec(`DELETE FROM sync_epoch_seed`)

	sendPush(client, newSaleRows(1)).RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)
}

func TestSalesReturnAfterADumpIsRestoredUnderARunningServer(t *testing.T) {
	server, cluster := startServerWithCluster(t)
	client, rows := openStore(server), newSaleRows(20)
	apitest.PushRows(client, rows[:5]...)
	dumpDatabase(cluster)
	apitest.PushRows(client, rows[5:]...)

	restoreDump(cluster)

	adoptNewSyncEpoch(t, client)
	requireSaleCount(t, client, 5)
	apitest.PushRows(client, rows...)
	requireSaleCount(t, client, 20)
}

func TestEachRestoreOfOneDumpIsAnnouncedWithANewEpoch(t *testing.T) {
	server, cluster := startServerWithCluster(t, apitest.Environment{"SOCKET_HEARTBEAT": "200ms"})
	socket := openStore(server).OpenSocket()
	dumpDatabase(cluster)
	seenEpochs := map[string]bool{socket.Initial.SyncEpoch: true}

	for range 2 {
		restoreDump(cluster)

		announcement := socket.WaitForAnnouncement(func(announcement api.Announcement) bool { return !seenEpochs[announcement.SyncEpoch] })
		seenEpochs[announcement.SyncEpoch] = true
	}

	require.Len(t, seenEpochs, 3)
}

func TestSalesReturnAfterPointInTimeRecovery(t *testing.T) {
	server, cluster := startServerWithCluster(t)
	client, rows := openStore(server), newSaleRows(20)
	cluster.TakeBaseBackup()
	apitest.PushRows(client, rows[:5]...)
	cluster.ExecAsSuperuser(`SELECT pg_create_restore_point('after_five_sales')`)
	apitest.PushRows(client, rows[5:]...)

	cluster.RecoverToRestorePoint("after_five_sales")

	adoptNewSyncEpoch(t, client)
	requireSaleCount(t, client, 5)
	apitest.PushRows(client, rows...)
	requireSaleCount(t, client, 20)
}

func TestCopyMadeFromATemplateHasANewEpoch(t *testing.T) {
	original, cluster := startServerWithCluster(t)
	client := openStore(original)
	original.Stop()

	cluster.ExecAsSuperuser(`CREATE DATABASE awning_copy TEMPLATE awning OWNER awning`)

	copied := apitest.StartServer(t, apitest.Environment{"DATABASE_URL": cluster.URL + "_copy"})
	sendPush(client.WithBaseURL(copied.URL), newSaleRows(1)).RequireError(http.StatusConflict, api.ErrorCodeSyncEpochChanged)
}

func TestRequestsGetA503WhilePostgresIsReadOnly(t *testing.T) {
	server, cluster := startServerWithCluster(t)
	client := openStore(server)

	cluster.Stop()
	cluster.Start("default_transaction_read_only=on")

	// More requests than pooled connections, so that a new connection is tried.
	for range 5 {
		client.Get("/health/ready").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
}

func TestAccountNewerThanTheBackupIsNotToldToEraseItsData(t *testing.T) {
	server, cluster := startServerWithCluster(t)
	dumpDatabase(cluster)
	client := openStore(server)

	restoreDump(cluster)

	sendPush(client, newSaleRows(1)).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

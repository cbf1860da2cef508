package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
)

var frequentJobs = apitest.Environment{"JOB_INTERVAL": "1s"}

func TestDeletionNeedsTheStoreName(t *testing.T) {
	client := apitest.StartServer(t).SignInWithStore(sariEmail)

	client.Post("/account/deletion", api.AccountDeletion{StoreName: "Warung Lain"}).RequireError(http.StatusBadRequest, api.ErrorCodeStoreNameMismatch)

	assert.Nil(t, client.RenewAccount().PurgeAt)
}

func TestDeletionSignsEveryDeviceOut(t *testing.T) {
	server := apitest.StartServer(t)
	first, second := server.SignInWithStore(sariEmail), server.SignIn(sariEmail)
	socket := second.OpenSocket()

	first.RequestDeletion()

	assert.Equal(t, api.ErrorCodeDeletionPending, socket.WaitForClose())
	for _, client := range []*apitest.Client{first, second, second.WithExpiredToken()} {
		client.Send(http.MethodDelete, "/account/deletion", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeDeletionPending)
	}
}

func TestSignInWhileDeletionIsPendingShowsThePurgeTime(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignInWithStore(sariEmail).RequestDeletion()

	purgeAt := server.SignIn(sariEmail).Account.PurgeAt

	require.NotNil(t, purgeAt)
	assert.WithinDuration(t, time.Now().Add(7*24*time.Hour), *purgeAt, time.Minute)
}

func TestTokenIssuedWhileDeletionIsPendingCanOnlyCancel(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignInWithStore(sariEmail).RequestDeletion()
	client := server.SignIn(sariEmail)

	for _, operation := range listAuthenticatedOperations(t) {
		if operation.id != "cancelAccountDeletion" {
			client.Send(operation.method, operation.path, nil).RequireError(http.StatusUnauthorized, api.ErrorCodeDeletionPending)
		}
	}
}

func TestCancellationRestoresTheStoreButNotOldTokens(t *testing.T) {
	server := apitest.StartServer(t)
	fixture := createStoreFixture(server, sariEmail, "Soto Sari")
	fixture.client.RequestDeletion()
	client := server.SignIn(sariEmail)

	account := apitest.Decode[api.Account](client.Send(http.MethodDelete, "/account/deletion", nil))

	assert.Nil(t, account.PurgeAt)
	assert.Len(t, client.Pull(0).Sales, 3)
	fixture.client.Get("/devices").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestPurgeLeavesNoRowOfTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, frequentJobs)
	sari, budi := createStoreFixture(server, sariEmail, "Soto Sari"), server.SignIn(budiEmail)
	sari.client.ClaimReferral(budi.Account.ReferralCode).RequireStatus(http.StatusOK)
	budi.ClaimReferral(sari.client.Account.ReferralCode).RequireStatus(http.StatusOK)
	identifiers := append(sari.listIdentifiers(server), sari.client.Account.DeviceID.String(), sari.product.Name)
	tablesWithoutIdentifiers := []string{"account_tombstones", "goose_db_version", "rate_limit_windows", "sync_epoch_seed"}
	filledTables := slices.Collect(maps.Keys(server.ListRowsContaining(identifiers...)))
	require.ElementsMatch(t, server.ListTables(), append(filledTables, tablesWithoutIdentifiers...), "the fixture must fill every table")

	sari.client.RequestDeletion()
	server.WaitForPurge()

	assert.Empty(t, server.ListRowsContaining(identifiers...))
}

func TestPurgeLeavesOtherStoresUntouched(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, frequentJobs)
	sari, budi := createStoreFixture(server, sariEmail, "Soto Sari"), createStoreFixture(server, budiEmail, "Bakso Budi")
	apitest.WaitUntil(t, "feedback is forwarded", func() bool {
		return apitest.QueryValue[bool](server, `SELECT bool_and(forwarded_at IS NOT NULL) FROM feedback`)
	})
	expected := server.ListRowsContaining(budi.listIdentifiers(server)...)

	sari.client.RequestDeletion()
	server.WaitForPurge()

	assert.Equal(t, expected, server.ListRowsContaining(budi.listIdentifiers(server)...))
}

func TestClaimOutlivesThePurgeOfTheCodesOwner(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, frequentJobs)
	sari, budi := server.SignInWithStore(sariEmail), server.SignIn(budiEmail)
	expected := apitest.Decode[api.Account](budi.ClaimReferral(sari.Account.ReferralCode))

	sari.RequestDeletion()
	server.WaitForPurge()

	assert.Equal(t, expected, budi.RenewAccount())
}

func TestOldTokensLearnOfThePurgeAfterTheEmailSignsUpAgain(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, frequentJobs)
	purged := server.SignInWithStore(sariEmail)
	purged.RequestDeletion()
	server.WaitForPurge()

	assert.False(t, server.SignInDevice(sariEmail, purged.Account.DeviceID).Account.HasStore)

	for _, client := range []*apitest.Client{purged, purged.WithExpiredToken()} {
		client.Post("/auth/renew", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	}
}

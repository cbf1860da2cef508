package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
)

const unknownReferralCode = "00000000"

func assertProDayCount(t *testing.T, client *apitest.Client, expected int) {
	t.Helper()
	proUntil := client.RenewAccount().ProUntil
	require.NotNil(t, proUntil)
	assert.WithinDuration(t, time.Now().Add(time.Duration(expected)*24*time.Hour), *proUntil, time.Minute)
}

func signInOwners(server *apitest.Server, count int) []*apitest.Client {
	clients := make([]*apitest.Client, count)
	for index := range clients {
		clients[index] = server.SignInWithStore(fmt.Sprintf("owner%d@example.com", index))
	}
	return clients
}

func TestClaimAddsSevenDaysToBothUsers(t *testing.T) {
	server := apitest.StartServer(t)
	sari, budi := server.SignIn(sariEmail), server.SignIn(budiEmail)

	account := apitest.Decode[api.Account](budi.ClaimReferral(sari.Account.ReferralCode))

	assert.True(t, account.HasClaimedReferral)
	assertProDayCount(t, sari, 7)
	assertProDayCount(t, budi, 7)
}

func TestClaimExtendsFromTheLaterOfNowAndProUntil(t *testing.T) {
	server := apitest.StartServer(t)
	sari, budi := server.SignIn(sariEmail), server.SignIn(budiEmail)
	server.Exec(`UPDATE users SET pro_until = now() + interval '72 hours' WHERE email = $1`, sariEmail)
	server.Exec(`UPDATE users SET pro_until = now() - interval '72 hours' WHERE email = $1`, budiEmail)

	budi.ClaimReferral(sari.Account.ReferralCode).RequireStatus(http.StatusOK)

	assertProDayCount(t, sari, 10)
	assertProDayCount(t, budi, 7)
}

func TestClaimIgnoresCaseAndStraySpaces(t *testing.T) {
	server := apitest.StartServer(t)
	code := strings.ToLower(server.SignIn(sariEmail).Account.ReferralCode)

	server.SignIn(budiEmail).ClaimReferral("\u00a0" + code[:4] + " " + code[4:] + "\n").RequireStatus(http.StatusOK)
}

func TestClaimRefusesAnUnknownCode(t *testing.T) {
	apitest.StartServer(t).SignIn(sariEmail).ClaimReferral(unknownReferralCode).RequireError(http.StatusNotFound, api.ErrorCodeReferralUnknown)
}

func TestClaimRefusesTheUsersOwnCode(t *testing.T) {
	sari := apitest.StartServer(t).SignIn(sariEmail)

	sari.ClaimReferral(sari.Account.ReferralCode).RequireError(http.StatusConflict, api.ErrorCodeReferralOwn)
}

func TestClaimRefusesTheCodeOfAnAccountAwaitingDeletion(t *testing.T) {
	server := apitest.StartServer(t)
	sari := server.SignInWithStore(sariEmail)
	sari.RequestDeletion()

	server.SignIn(budiEmail).ClaimReferral(sari.Account.ReferralCode).RequireError(http.StatusNotFound, api.ErrorCodeReferralUnknown)
}

func TestSecondClaimIsRefusedAndAddsNothing(t *testing.T) {
	server := apitest.StartServer(t)
	sari, budi := server.SignIn(sariEmail), server.SignIn(budiEmail)
	budi.ClaimReferral(sari.Account.ReferralCode).RequireStatus(http.StatusOK)

	budi.ClaimReferral(sari.Account.ReferralCode).RequireError(http.StatusConflict, api.ErrorCodeReferralAlreadyClaimed)

	assertProDayCount(t, sari, 7)
}

func TestSimultaneousClaimsByOneUserSucceedOnce(t *testing.T) {
	server := apitest.StartServer(t)
	budi, owners := server.SignIn(budiEmail), signInOwners(server, 4)

	actual := apitest.CountStatuses(8, func(index int) apitest.Response { return budi.ClaimReferral(owners[index%4].Account.ReferralCode) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, actual)
	assertProDayCount(t, budi, 7)
}

func TestSimultaneousClaimsOfOneCodeAllCount(t *testing.T) {
	server := apitest.StartServer(t)
	sari, claimers := server.SignInWithStore(sariEmail), signInOwners(server, 10)

	actual := apitest.CountStatuses(10, func(index int) apitest.Response { return claimers[index].ClaimReferral(sari.Account.ReferralCode) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, actual)
	assertProDayCount(t, sari, 70)
}

func TestSimultaneousMutualClaimsDoNotDeadlock(t *testing.T) {
	owners := signInOwners(apitest.StartServer(t), 10)

	actual := apitest.CountStatuses(10, func(index int) apitest.Response {
		partner := owners[len(owners)-1-index]
		return owners[index].ClaimReferral(partner.Account.ReferralCode)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, actual)
	assertProDayCount(t, owners[0], 14)
}

func TestGuessingReferralCodesIsLimited(t *testing.T) {
	server := apitest.StartServer(t)
	sari, budi := server.SignIn(sariEmail), server.SignIn(budiEmail)
	for range 10 {
		budi.ClaimReferral(unknownReferralCode).RequireStatus(http.StatusNotFound)
	}

	budi.ClaimReferral(sari.Account.ReferralCode).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestClaimIsAnnouncedToTheCodesOwner(t *testing.T) {
	server := apitest.StartServer(t)
	sari := server.SignInWithStore(sariEmail)
	socket := sari.OpenSocket()

	server.SignIn(budiEmail).ClaimReferral(sari.Account.ReferralCode).RequireStatus(http.StatusOK)

	announcement := socket.WaitForRevision(socket.Initial.Revision + 1)
	page := sari.PullPage(socket.Initial.Revision)
	assert.NotNil(t, page.Account.ProUntil)
	assert.Equal(t, announcement.Revision, page.Revision)
}

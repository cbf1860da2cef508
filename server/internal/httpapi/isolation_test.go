package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

func TestNoOperationReadsOrChangesAnotherStore(t *testing.T) {
	server := apitest.StartServer(t, apitest.Environment{"JOB_INTERVAL": "1h"})
	sari := createStoreFixture(server, sariEmail, "Soto Sari")
	identifiers := sari.listIdentifiers(server)
	expectedRows := server.ListRowsContaining(identifiers...)
	privateValues := append([]string{sari.product.Name, sari.creditSale.ID.String(), sari.order.ID.String()}, identifiers...)

	for operationID, request := range buildSampleRequests(sari) {
		response := server.SignInWithStore(strings.ToLower(operationID)+"@example.com").Send(request.method, request.path, request.body)

		assert.Equal(t, request.foreignStatus, response.Status, "%s: %s", operationID, response.Body)
		assert.Equal(t, expectedRows, server.ListRowsContaining(identifiers...), operationID)
		// A push's rejections repeat the ids that it sent.
		if operationID != "pushRows" {
			for _, value := range privateValues {
				assert.NotContains(t, string(response.Body), value, operationID)
			}
		}
	}
}

func TestStockMovementsOfAnotherStoreAreNotListed(t *testing.T) {
	server := apitest.StartServer(t)
	request := buildSampleRequests(createStoreFixture(server, sariEmail, "Soto Sari"))["listStockMovements"]

	page := apitest.Decode[api.StockMovementPage](server.SignInWithStore(budiEmail).Get(request.path))

	assert.Empty(t, page.Movements)
}

func TestPushCannotReferToASaleOfAnotherStore(t *testing.T) {
	server := apitest.StartServer(t)
	sari := createStoreFixture(server, sariEmail, "Soto Sari")

	server.SignInWithStore(budiEmail).RequireRejection(postest.VoidSale(sari.creditSale, 0), api.RejectionCodeUnknownRecord)
}

func TestRowIDsOfAnotherStoreAreNotDuplicates(t *testing.T) {
	server := apitest.StartServer(t)
	sari := createStoreFixture(server, sariEmail, "Soto Sari")

	results := apitest.PushRows(server.SignInWithStore(budiEmail), sari.rows...)

	for index, result := range results {
		assert.Equal(t, api.PushResultStatusApplied, result.Status, "row %d", index)
	}
}

func TestSocketDoesNotAnnounceAnotherStore(t *testing.T) {
	server := apitest.StartServer(t)
	budi := server.SignInWithStore(budiEmail)
	socket := budi.OpenSocket()
	sari := createStoreFixture(server, sariEmail, "Soto Sari")

	budi.Apply(postest.SaveProduct(postest.NewProduct("Bakso", 15_000)))

	assert.Greater(t, sari.client.GetRevision(), budi.GetRevision())
	assert.Equal(t, budi.GetRevision(), socket.WaitForRevision(socket.Initial.Revision+1).Revision)
}

func TestCancellingDeletionLeavesAnotherAccountPending(t *testing.T) {
	server := apitest.StartServer(t)
	sari := server.SignInWithStore(sariEmail)
	sari.RequestDeletion()

	server.SignIn(budiEmail).Send(http.MethodDelete, "/account/deletion", nil).RequireStatus(http.StatusOK)

	sari.Get("/devices").RequireError(http.StatusUnauthorized, api.ErrorCodeDeletionPending)
}

func TestExportHasNoRowOfAnotherStore(t *testing.T) {
	server := apitest.StartServer(t)
	request := buildSampleRequests(createStoreFixture(server, sariEmail, "Soto Sari"))["exportTransactions"]

	rows := readExportedRows(t, server.SignInWithStore(budiEmail).Get(request.path))

	assert.Empty(t, rows)
}

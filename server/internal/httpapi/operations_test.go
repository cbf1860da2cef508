package httpapi_test

import (
	"cmp"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// operation is an operation of the contract. Its path has a random id for each parameter.
type operation struct {
	id         string
	method     string
	path       string
	isPublic   bool
	queryNames []string
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			var queryNames []string
			for _, parameter := range definition.Parameters {
				if parameter.Value.In == "query" {
					queryNames = append(queryNames, parameter.Value.Name)
				}
			}
			operations = append(operations, operation{
				id:         definition.OperationID,
				method:     method,
				path:       pathParameterPattern.ReplaceAllString(path, uuid.NewString()),
				isPublic:   definition.Security != nil && len(*definition.Security) == 0,
				queryNames: queryNames,
			})
		}
	}
	slices.SortFunc(operations, func(first, second operation) int { return cmp.Compare(first.id, second.id) })
	return operations
}

func listAuthenticatedOperations(t *testing.T) []operation {
	t.Helper()
	return slices.DeleteFunc(listOperations(t), func(candidate operation) bool { return candidate.isPublic })
}

// storeFixture is a store with rows in every table.
type storeFixture struct {
	client     *apitest.Client
	product    api.Product
	order      api.Order
	creditSale api.Sale
	photoID    uuid.UUID
	feedback   api.Feedback
	rows       []api.PushRow
}

// createStoreFixture names the product and the customers with marker.
func createStoreFixture(server *apitest.Server, email, marker string) storeFixture {
	fixture := storeFixture{
		client:   server.SignInWithStore(email),
		product:  postest.NewProduct(marker, 7_351),
		photoID:  uuid.New(),
		feedback: apitest.NewFeedback("Feedback from " + marker),
	}
	newLine := func() api.Line { return postest.NewLine(fixture.product, 1) }
	fixture.order = postest.NewOrder(newLine())
	fixture.creditSale = postest.NewCreditSale(marker, newLine())
	repaidSale, voidedSale := postest.NewCreditSale(marker, newLine()), postest.NewSale(newLine())
	fixture.rows = postest.NewRows(
		postest.SaveProduct(fixture.product, postest.NewRestock(fixture.product, 10)),
		postest.SaveOrder(fixture.order),
		postest.CompleteSale(fixture.creditSale),
		postest.CompleteSale(repaidSale),
		postest.RecordRepayment(postest.NewRepayment(repaidSale, repaidSale.Total)),
		postest.CompleteSale(voidedSale),
		postest.VoidSale(voidedSale, voidedSale.Total),
	)
	apitest.PushRows(fixture.client, fixture.rows...)
	fixture.client.Send(http.MethodPut, "/photos/"+fixture.photoID.String(), apitest.NewPhoto(1)).RequireStatus(http.StatusNoContent)
	fixture.client.Post("/feedback", fixture.feedback).RequireStatus(http.StatusNoContent)
	server.RequestSignInCode(email)
	return fixture
}

// listIdentifiers returns the values by which a row can be attributed to the store or its owner.
func (fixture storeFixture) listIdentifiers(server *apitest.Server) []string {
	account := fixture.client.Account
	return []string{account.UserID.String(), account.Email, account.ReferralCode, server.GetStoreID(fixture.client)}
}

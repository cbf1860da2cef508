package apitest

import (
	"fmt"
	"slices"

	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

// SignInWithStore signs a new device in, and creates postest.NewStoreSetup unless the account has a store.
func (server *Server) SignInWithStore(email string) *Client {
	server.t.Helper()
	client := server.SignIn(email)
	client.Account = Decode[api.Account](client.Post("/store", postest.NewStoreSetup()))
	return client
}

// PushRows pushes rows, each an api.PushRow or any other JSON value, and returns their results.
func PushRows[T any](client *Client, rows ...T) []api.PushResult {
	client.t.Helper()
	body := map[string]any{"syncEpoch": client.SyncEpoch, "rows": append([]T{}, rows...)}
	results := Decode[api.PushResponse](client.Post("/sync/push", body)).Results
	require.Len(client.t, results, len(rows))
	return results
}

// Apply pushes any number of actions in full batches, and requires that each is applied.
func (client *Client) Apply(actions ...api.Action) {
	client.t.Helper()
	for rows := range slices.Chunk(postest.NewRows(actions...), pos.MaxPushRowCount) {
		for index, result := range PushRows(client, rows...) {
			if result.Status != api.PushResultStatusApplied {
				require.FailNow(client.t, "row was not applied", "index %d: %s %s", index, result.Status, pos.GetValueOrZero(result.Message))
			}
		}
	}
}

// RequireRejection pushes one action, and requires that it is rejected with the expected code.
func (client *Client) RequireRejection(action api.Action, expected api.RejectionCode) {
	client.t.Helper()
	result := PushRows(client, postest.NewRows(action)...)[0]
	require.Equal(client.t, api.PushResultStatusRejected, result.Status)
	require.Equal(client.t, expected, *result.Code, *result.Message)
}

// PullPage requests one page. Each of parameters is a `name=value` pair.
func (client *Client) PullPage(since int64, parameters ...string) api.PullResponse {
	client.t.Helper()
	path := fmt.Sprintf("/sync/pull?since=%d&syncEpoch=%s", since, client.SyncEpoch)
	for _, parameter := range parameters {
		path += "&" + parameter
	}
	return Decode[api.PullResponse](client.Get(path))
}

// GetRevision returns the store's current revision.
func (client *Client) GetRevision() int64 {
	client.t.Helper()
	return client.PullPage(0, "limit=1").BaselineRevision
}

// PulledRecords holds the records of several pages, in the order of their arrival.
type PulledRecords struct {
	Store          *api.Store
	Positions      []api.Position
	Employees      []api.Employee
	Categories     []api.Category
	ModifierGroups []api.ModifierGroup
	Products       []api.Product
	Orders         []api.Order
	Sales          []api.Sale
	Receivables    []api.Receivable
	CashEntries    []api.CashEntry
	DeletionLogs   []api.DeletionLog
	// StockThousandths maps the id of a stock level to its quantity.
	StockThousandths map[api.ID]int64
}

// Pull follows every page after since. Each of parameters is a `name=value` pair.
func (client *Client) Pull(since int64, parameters ...string) PulledRecords {
	client.t.Helper()
	records := PulledRecords{StockThousandths: map[api.ID]int64{}}
	page := client.PullPage(since, parameters...)
	records.add(page.Changes)
	parameters = append(parameters, fmt.Sprintf("baselineRevision=%d", page.BaselineRevision))
	for page.HasMore {
		page = client.PullPage(page.Revision, parameters...)
		records.add(page.Changes)
	}
	return records
}

func (records *PulledRecords) add(changes api.Changes) {
	if changes.Store != nil {
		records.Store = changes.Store
	}
	records.Positions = append(records.Positions, pos.GetValueOrZero(changes.Positions)...)
	records.Employees = append(records.Employees, pos.GetValueOrZero(changes.Employees)...)
	records.Categories = append(records.Categories, pos.GetValueOrZero(changes.Categories)...)
	records.ModifierGroups = append(records.ModifierGroups, pos.GetValueOrZero(changes.ModifierGroups)...)
	records.Products = append(records.Products, pos.GetValueOrZero(changes.Products)...)
	records.Orders = append(records.Orders, pos.GetValueOrZero(changes.Orders)...)
	records.Sales = append(records.Sales, pos.GetValueOrZero(changes.Sales)...)
	records.Receivables = append(records.Receivables, pos.GetValueOrZero(changes.Receivables)...)
	records.CashEntries = append(records.CashEntries, pos.GetValueOrZero(changes.CashEntries)...)
	records.DeletionLogs = append(records.DeletionLogs, pos.GetValueOrZero(changes.DeletionLogs)...)
	for _, level := range pos.GetValueOrZero(changes.StockLevels) {
		records.StockThousandths[level.ID] = level.QuantityThousandths
	}
}

package pos_test

import (
	"encoding/json"
	"time"

	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

var (
	tea   = postest.NewProduct("Tea", 4_000)
	satay = postest.NewProduct("Satay", 20_000)
	rice  = postest.NewProduct("Rice", 5_000)
)

// memoryStore keeps encoded records between pushes, as PostgreSQL does.
type memoryStore struct {
	t         require.TestingT
	now       time.Time
	isPro     bool
	records   map[pos.Key]pos.Record
	movements []api.StockMovement
	// changedKeys lists the records that the latest push wrote.
	changedKeys []pos.Key
	loadCount   int
}

func newMemoryStore(t require.TestingT) *memoryStore {
	store := &memoryStore{t: t, now: postest.GetTime(3_600), records: map[pos.Key]pos.Record{}}
	setup := postest.NewStoreSetup()
	setup.Positions = nil
	writes, err := pos.SetUpStore(setup, store.now)
	require.NoError(t, err)
	store.save(writes)
	return store
}

func (store *memoryStore) save(writes pos.Writes) {
	store.changedKeys = nil
	for _, record := range writes.Records {
		record.Value = encode(store.t, record.Value)
		store.records[record.Key] = record
		store.changedKeys = append(store.changedKeys, record.Key)
	}
	for _, key := range writes.DeletedKeys {
		delete(store.records, key)
	}
	store.movements = append(store.movements, writes.Movements...)
}

func (store *memoryStore) load(keys []pos.Key) (records []pos.Record, _ error) {
	store.loadCount++
	for _, key := range keys {
		if record, exists := store.records[key]; exists {
			records = append(records, record)
		}
	}
	return records, nil
}

func (store *memoryStore) pushDocuments(documents ...json.RawMessage) []api.PushResult {
	results, writes, err := pos.Push{Rows: pos.DecodeRows(documents), Now: store.now, IsPro: store.isPro}.Apply(store.load)
	require.NoError(store.t, err)
	store.save(writes)
	return results
}

func (store *memoryStore) pushRows(rows ...api.PushRow) []api.PushResult {
	documents := make([]json.RawMessage, len(rows))
	for index, row := range rows {
		documents[index] = encode(store.t, row)
	}
	return store.pushDocuments(documents...)
}

// apply pushes the actions in one batch, and requires that each is applied.
func (store *memoryStore) apply(actions ...api.Action) {
	for index, result := range store.pushRows(postest.NewRows(actions...)...) {
		require.Equal(store.t, api.PushResultStatusApplied, result.Status, "index %d: %s", index, pos.GetValueOrZero(result.Message))
	}
}

// requireRejection also requires that the rejected action wrote nothing.
func (store *memoryStore) requireRejection(action api.Action, expected api.RejectionCode) {
	result := store.pushRows(postest.NewRows(action)...)[0]
	require.Equal(store.t, &expected, result.Code, pos.GetValueOrZero(result.Message))
	require.Empty(store.t, store.changedKeys)
}

func encode(t require.TestingT, value any) json.RawMessage {
	document, err := json.Marshal(value)
	require.NoError(t, err)
	return document
}

func readRecord[T any](store *memoryStore, kind pos.Kind, id api.ID) (value T) {
	record, exists := store.records[pos.Key{Kind: kind, ID: id}]
	require.True(store.t, exists, "%s %s is not stored", kind, id)
	require.NoError(store.t, json.Unmarshal(record.Value.(json.RawMessage), &value))
	return value
}

func listRecords[T any](store *memoryStore, kind pos.Kind) (values []T) {
	for key := range store.records {
		if key.Kind == kind {
			values = append(values, readRecord[T](store, kind, key.ID))
		}
	}
	return values
}

func (store *memoryStore) getOrder(id api.ID) api.Order {
	return readRecord[api.Order](store, pos.KindOrder, id)
}

func (store *memoryStore) getSale(id api.ID) api.Sale {
	return readRecord[api.Sale](store, pos.KindSale, id)
}

func (store *memoryStore) getStockThousandths(product api.Product) int64 {
	return readRecord[api.StockLevel](store, pos.KindStockLevel, product.ID).QuantityThousandths
}

func (store *memoryStore) listLogs() []api.DeletionLog {
	return listRecords[api.DeletionLog](store, pos.KindDeletionLog)
}

func (store *memoryStore) listOpenOrders() (orders []api.Order) {
	for _, order := range listRecords[api.Order](store, pos.KindOrder) {
		if order.Status == api.OrderStatusOpen {
			orders = append(orders, order)
		}
	}
	return orders
}

// requireOnly returns the single item of a list.
func requireOnly[T any](t require.TestingT, items []T) T {
	require.Len(t, items, 1)
	return items[0]
}

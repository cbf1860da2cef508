package postgres

import (
	"database/sql"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/postgres/postgrestest"
)

// historySQL gives each store that has no sales the history of $1 days, at $2 sales a day. Each sale
// has an order, a log, a movement and a row id. One more sale, the first, has a date in the future.
const historySQL = `
	WITH history AS (
		SELECT stores.id AS store_id, gen_random_uuid() AS id, index * 3 AS revision, now() - index * interval '1 second' AS at,
			CASE index WHEN 0 THEN '2900-01-01' ELSE current_date - $1::int + (index - 1) / $2::int + 1 END AS date
		FROM stores, generate_series(0, $1::int * $2::int) AS index
		WHERE stores.revision = 0
	), new_sales AS (
		INSERT INTO sales (store_id, id, revision, paid_at, total, business_date, number, is_voided, is_paid_twice, search_text, document)
		SELECT store_id, id, revision + 1, at, 1, date, 1, false, false, '', json_build_object('businessDate', date) FROM history
	), new_records AS (
		INSERT INTO records SELECT store_id, id, 'order', revision + 2, date, NULL, '{}'::json FROM history
		UNION ALL SELECT store_id, id, 'deletion_log', revision + 3, date, at, '{}' FROM history
	), new_movements AS (
		INSERT INTO stock_movements SELECT store_id, store_id, at, id, 1, id, NULL, NULL, 'sale' FROM history
	), new_rows AS (
		INSERT INTO applied_rows SELECT store_id, id FROM history
	)
	UPDATE stores SET revision = $1::int * $2::int * 3 + 3 WHERE revision = 0`

// costFixture is a store with 10,000 sales over 1,000 days, beside 300 stores with one sale each.
type costFixture struct {
	t       *testing.T
	orm     *gorm.DB
	storeID uuid.UUID
}

func newCostFixture(t *testing.T) costFixture {
	database, err := Open(t.Context(), postgrestest.CreateDatabase(t), 1)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	require.NoError(t, database.Migrate(t.Context()))
	fixture := costFixture{t: t, orm: database.orm}

	fixture.addStores(300, 0, 1)
	// Statistics from before the large store existed make it look as small as the others.
	require.NoError(t, fixture.orm.Exec("ANALYZE").Error)
	fixture.addStores(1, 1_000, 10)
	require.NoError(t, fixture.orm.Raw("SELECT id FROM stores ORDER BY revision DESC LIMIT 1").Row().Scan(&fixture.storeID))
	return fixture
}

func (fixture costFixture) addStores(storeCount, dayCount, salesPerDay int) {
	require.NoError(fixture.t, fixture.orm.Exec(`
		WITH owners AS (
			INSERT INTO users (id, email, referral_code)
			SELECT gen_random_uuid(), gen_random_uuid(), gen_random_uuid() FROM generate_series(1, ?) RETURNING id)
		INSERT INTO stores (id, owner_id) SELECT id, id FROM owners`, storeCount).Error)
	require.NoError(fixture.t, fixture.orm.Exec(historySQL, dayCount, salesPerDay).Error)
}

// countBlockReads returns how often read fetched a table or index block, from the cache or not.
func (fixture costFixture) countBlockReads(read func(tx *gorm.DB, revision int64) error) (blockCount int) {
	const blockCountSQL = `SELECT sum(pg_stat_get_xact_blocks_fetched(oid))::int FROM pg_class WHERE relnamespace = 'public'::regnamespace`
	require.NoError(fixture.t, fixture.orm.Transaction(func(tx *gorm.DB) error {
		revision, err := readRevision(tx, fixture.storeID, "")
		require.NoError(fixture.t, err)
		var before, after int
		require.NoError(fixture.t, tx.Raw(blockCountSQL).Scan(&before).Error)
		require.NoError(fixture.t, read(tx, revision))
		require.NoError(fixture.t, tx.Raw(blockCountSQL).Scan(&after).Error)
		blockCount = after - before
		return nil
	}))
	return blockCount
}

func TestNoQueryReadsTheHistoryOfALargeStore(t *testing.T) {
	fixture := newCostFixture(t)
	storeID, now := fixture.storeID, time.Now()
	cursor, err := pos.ParseCursor(nil, now.AddDate(0, 0, -500).Format(time.DateOnly))
	require.NoError(t, err)
	readSales := func(filter api.ListSalesParams) func(*gorm.DB, int64) error {
		filter.From = "2000-01-01"
		return func(tx *gorm.DB, _ int64) error {
			_, err := readSalesHistory(tx, storeID, filter, cursor)
			return err
		}
	}
	queries := []struct {
		name          string
		maxBlockCount int
		read          func(tx *gorm.DB, revision int64) error
	}{
		{"first pull", 1_500, func(tx *gorm.DB, revision int64) error {
			_, err := readChanges(tx, storeID, revision, pos.PullRequest{Limit: 100, Now: now})
			return err
		}},
		{"later pull", 700, func(tx *gorm.DB, revision int64) error {
			_, err := readChanges(tx, storeID, revision, pos.PullRequest{Since: revision - 3, BaselineRevision: new(int64(0)), Limit: 100, Now: now})
			return err
		}},
		{"push", 20, func(tx *gorm.DB, _ int64) error {
			id := uuid.New()
			_, err := loadRecords(tx, storeID, []pos.Key{{Kind: pos.KindSale, ID: id}, {Kind: pos.KindOrder, ID: id}, {Kind: pos.KindAppliedRow, ID: id}})
			return err
		}},
		{"lookup", 20, func(tx *gorm.DB, _ int64) error {
			return forEachRow(tx.Raw(lookUpRecordsSQL, storeID, []uuid.UUID{uuid.New()}), func(*sql.Rows) (bool, error) { return true, nil })
		}},
		{"sales", 100, readSales(api.ListSalesParams{})},
		{"sales paid twice", 20, readSales(api.ListSalesParams{IsPaidTwice: new(true)})},
		{"deletion logs", 100, func(tx *gorm.DB, _ int64) error {
			_, _, err := readRecordHistory[api.DeletionLog](tx, storeID, pos.KindDeletionLog, cursor)
			return err
		}},
		{"movements", 100, func(tx *gorm.DB, _ int64) error {
			_, err := readMovementHistory(tx, storeID, storeID, cursor)
			return err
		}},
	}

	for _, statistics := range []string{"stale", "fresh"} {
		for _, query := range queries {
			blockCount := fixture.countBlockReads(query.read)
			assert.Positive(t, blockCount)
			assert.LessOrEqual(t, blockCount, query.maxBlockCount, "%s with %s statistics", query.name, statistics)
		}
		require.NoError(t, fixture.orm.Exec("ANALYZE").Error)
	}
}

package postgres

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"awning/server/internal/pos"
)

// The statements that take arrays use numbered parameters, because GORM expands a slice that is
// bound to a question mark. OFFSET 0 keeps each LATERAL subquery a lookup by the whole key.
const (
	loadRecordsSQL = `
		SELECT found.* FROM unnest($2::uuid[], $3::text[]) AS requested (id, kind), LATERAL (
			SELECT id, kind, coalesce(to_json(window_date) #>> '{}', ''), occurred_at, document FROM records
			WHERE store_id = $1 AND id = requested.id AND kind = requested.kind OFFSET 0) AS found
		UNION ALL
		SELECT found.* FROM unnest($4::uuid[]) AS requested (id), LATERAL (
			SELECT id, 'sale', to_json(business_date) #>> '{}', paid_at, document FROM sales
			WHERE store_id = $1 AND id = requested.id OFFSET 0) AS found
		UNION ALL
		SELECT found.* FROM unnest($5::uuid[]) AS requested (id), LATERAL (
			SELECT id, 'applied_row', '', NULL::timestamptz, '{}'::json FROM applied_rows
			WHERE store_id = $1 AND id = requested.id OFFSET 0) AS found`

	lookUpRecordsSQL = `
		SELECT found.* FROM (SELECT DISTINCT unnest($2::uuid[]) AS id) AS requested, LATERAL (
			SELECT kind, document FROM records WHERE store_id = $1 AND id = requested.id
			UNION ALL
			SELECT 'sale', document FROM sales WHERE store_id = $1 AND id = requested.id
			OFFSET 0) AS found`
)

// loadRecords returns those of the keys' records that exist, in one round trip.
func loadRecords(tx *gorm.DB, storeID uuid.UUID, keys []pos.Key) ([]pos.Record, error) {
	var recordIDs, saleIDs, rowIDs pgtype.FlatArray[pgtype.UUID]
	var recordKinds []string
	for _, key := range keys {
		switch key.Kind {
		case pos.KindSale:
			saleIDs = append(saleIDs, encodeUUID(key.ID))
		case pos.KindAppliedRow:
			rowIDs = append(rowIDs, encodeUUID(key.ID))
		default:
			recordIDs = append(recordIDs, encodeUUID(key.ID))
			recordKinds = append(recordKinds, string(key.Kind))
		}
	}

	var records []pos.Record
	query := tx.Raw(loadRecordsSQL, encodeUUID(storeID), recordIDs, recordKinds, saleIDs, rowIDs)
	err := forEachRow(query, func(rows *sql.Rows) (bool, error) {
		var record pos.Record
		var document []byte
		err := rows.Scan(&record.ID, &record.Kind, &record.WindowDate, &record.OccurredAt, &document)
		record.Value = json.RawMessage(document)
		records = append(records, record)
		return true, err
	})
	if err != nil {
		return nil, fmt.Errorf("load %d records: %w", len(keys), err)
	}
	return records, nil
}

// LookUpRecords returns the store's settings, and every record of any kind with one of the ids.
func (repository *StoreRepository) LookUpRecords(ctx context.Context, storeID uuid.UUID, ids []uuid.UUID) (pos.Changes, error) {
	requestedIDs := []pgtype.UUID{encodeUUID(pos.SingletonID)}
	for _, id := range ids {
		requestedIDs = append(requestedIDs, encodeUUID(id))
	}
	var changes pos.Changes
	err := repository.readSnapshot(ctx, storeID, func(tx *gorm.DB, _ int64) error {
		return forEachRow(tx.Raw(lookUpRecordsSQL, storeID, requestedIDs), func(rows *sql.Rows) (bool, error) {
			var kind pos.Kind
			var document []byte
			err := rows.Scan(&kind, &document)
			changes.Add(kind, document)
			return true, err
		})
	})
	if err != nil {
		return pos.Changes{}, fmt.Errorf("look up %d ids: %w", len(ids), err)
	}
	return changes, nil
}

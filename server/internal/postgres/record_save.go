package postgres

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"awning/server/api"
	"awning/server/internal/pos"
)

const recordsPerWorker = 128

type recordRow struct {
	*pos.Record
	// revision is 0 for the kinds that phones do not pull.
	revision int64
	document []byte
}

type saleRow struct {
	*api.Sale
	revision int64
	document []byte
}

var recordsTable = bulkTable[recordRow]{
	name:        "records",
	conflictKey: "store_id, id, kind",
	columns: []bulkColumn[recordRow]{
		{"id", "::uuid[]", func(row *recordRow) any { return encodeUUID(row.ID) }},
		{"kind", "::text[]", func(row *recordRow) any { return string(row.Kind) }},
		{"revision", "::bigint[]", func(row *recordRow) any { return encodeNonZero(row.revision) }},
		{"window_date", "::text[]::date[]", func(row *recordRow) any { return encodeNonZero(row.WindowDate) }},
		{"occurred_at", "::timestamptz[]", func(row *recordRow) any { return encodeOptional(row.OccurredAt) }},
		{"document", "::json[]", func(row *recordRow) any { return row.document }},
	},
}

var salesTable = bulkTable[saleRow]{
	name:        "sales",
	conflictKey: "store_id, id",
	columns: []bulkColumn[saleRow]{
		{"id", "::uuid[]", func(row *saleRow) any { return encodeUUID(row.ID) }},
		{"revision", "::bigint[]", func(row *saleRow) any { return row.revision }},
		{"paid_at", "::timestamptz[]", func(row *saleRow) any { return row.PaidAt }},
		{"total", "::bigint[]", func(row *saleRow) any { return row.Total }},
		newMethodColumn(api.PaymentMethodCash),
		newMethodColumn(api.PaymentMethodTransfer),
		newMethodColumn(api.PaymentMethodEwallet),
		newMethodColumn(api.PaymentMethodReceivable),
		{"business_date", "::text[]::date[]", func(row *saleRow) any { return row.BusinessDate }},
		{"number", "::integer[]", func(row *saleRow) any { return int64(row.Number) }},
		{"is_voided", "::boolean[]", func(row *saleRow) any { return row.Void != nil }},
		{"is_paid_twice", "::boolean[]", func(row *saleRow) any { return row.IsPaidTwice != nil }},
		{"device_letter", "::text[]", func(row *saleRow) any { return encodeOptional(row.DeviceLetter) }},
		{"search_text", "::text[]", func(row *saleRow) any { return pos.BuildSearchText(row.Sale) }},
		{"document", "::json[]", func(row *saleRow) any { return row.document }},
	},
}

var movementsTable = bulkTable[api.StockMovement]{
	name: "stock_movements",
	columns: []bulkColumn[api.StockMovement]{
		{"product_id", "::uuid[]", func(row *api.StockMovement) any { return encodeUUID(row.ProductID) }},
		{"occurred_at", "::timestamptz[]", func(row *api.StockMovement) any { return row.At }},
		{"id", "::uuid[]", func(row *api.StockMovement) any { return encodeUUID(row.ID) }},
		{"delta_thousandths", "::bigint[]", func(row *api.StockMovement) any { return row.DeltaThousandths }},
		{"employee_id", "::uuid[]", func(row *api.StockMovement) any { return encodeUUID(row.EmployeeID) }},
		{"variant_id", "::uuid[]", func(row *api.StockMovement) any { return encodeOptionalUUID(row.VariantID) }},
		{"sale_id", "::uuid[]", func(row *api.StockMovement) any { return encodeOptionalUUID(row.SaleID) }},
		{"reason", "::text[]", func(row *api.StockMovement) any { return string(row.Reason) }},
	},
}

var appliedRowsTable = bulkTable[uuid.UUID]{
	name: "applied_rows",
	columns: []bulkColumn[uuid.UUID]{
		{"id", "::uuid[]", func(id *uuid.UUID) any { return encodeUUID(*id) }},
	},
}

// getMethodColumnName requires a valid method, since the result goes into SQL.
func getMethodColumnName(method api.PaymentMethod) string {
	return string(method) + "_amount"
}

func newMethodColumn(method api.PaymentMethod) bulkColumn[saleRow] {
	return bulkColumn[saleRow]{getMethodColumnName(method), "::bigint[]", func(row *saleRow) any {
		var amount int64
		isUsed := false
		for _, transaction := range row.Transactions {
			if transaction.Method == method {
				amount += transaction.Amount
				isUsed = true
			}
		}
		if !isUsed {
			return nil
		}
		return amount
	}}
}

// encodeDocuments returns the JSON of each record. A full batch is spread over the processors.
func encodeDocuments(records []pos.Record) ([][]byte, error) {
	documents := make([][]byte, len(records))
	var workers errgroup.Group
	for start := 0; start < len(records); start += recordsPerWorker {
		workers.Go(func() (err error) {
			for index := start; index < min(start+recordsPerWorker, len(records)); index++ {
				if documents[index], err = json.Marshal(records[index].Value); err != nil {
					return fmt.Errorf("encode %s %s: %w", records[index].Kind, records[index].ID, err)
				}
			}
			return nil
		})
	}
	return documents, workers.Wait()
}

// saveWrites stores everything in one statement, and returns the store's revision. Each record that
// phones pull takes a revision of its own, so a page can end after any record.
func saveWrites(tx *gorm.DB, storeID uuid.UUID, previousRevision int64, writes pos.Writes) (int64, error) {
	documents, err := encodeDocuments(writes.Records)
	if err != nil {
		return 0, err
	}
	revision := previousRevision
	var records []recordRow
	var sales []saleRow
	var appliedRowIDs []uuid.UUID
	for index := range writes.Records {
		row := recordRow{Record: &writes.Records[index], document: documents[index]}
		if row.Kind == pos.KindAppliedRow {
			appliedRowIDs = append(appliedRowIDs, row.ID)
			continue
		}
		if row.WindowDate != "" {
			revision++
			row.revision = revision
		}
		if sale, isSale := row.Value.(*api.Sale); isSale {
			sales = append(sales, saleRow{sale, row.revision, row.document})
		} else {
			records = append(records, row)
		}
	}

	statement := newBulkStatement(storeID)
	recordsTable.addInsert(statement, records)
	salesTable.addInsert(statement, sales)
	movementsTable.addInsert(statement, writes.Movements)
	appliedRowsTable.addInsert(statement, appliedRowIDs)
	if revision > previousRevision {
		statement.addClause("UPDATE stores SET revision = " + statement.bind(revision) + " WHERE id = $1")
	}
	if err := statement.execute(tx); err != nil {
		return 0, fmt.Errorf("save %d records: %w", len(writes.Records), err)
	}
	return revision, deleteRecords(tx, storeID, writes.DeletedKeys)
}

// deleteRecords takes a round trip for each key, since only rare conflicts delete a record.
func deleteRecords(tx *gorm.DB, storeID uuid.UUID, keys []pos.Key) error {
	for _, key := range keys {
		if err := tx.Exec(`DELETE FROM records WHERE store_id = ? AND id = ? AND kind = ?`, storeID, key.ID, key.Kind).Error; err != nil {
			return fmt.Errorf("delete %s %s: %w", key.Kind, key.ID, err)
		}
	}
	return nil
}

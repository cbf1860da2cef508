package pos

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"awning/server/api"
)

// Push is one batch of Outbox rows, with the facts that the merge rules need besides the records.
type Push struct {
	Rows  []Row
	Now   time.Time
	IsPro bool
}

// RecordLoader returns those of the keys' records that exist, with json.RawMessage values.
type RecordLoader func(keys []Key) ([]Record, error)

type rejection struct {
	code    api.RejectionCode
	message string
}

func newRejection(code api.RejectionCode, format string, arguments ...any) *rejection {
	return &rejection{code: code, message: fmt.Sprintf(format, arguments...)}
}

// Apply merges the rows in order, and returns one result for each and the writes to store.
//
// The rules themselves reveal which records they need: a pass that read a record that was not
// loaded is discarded, all such records are loaded in one call, and the pass runs again. A batch
// of new sales takes one load. The rules must therefore never modify the rows.
func (p Push) Apply(loadRecords RecordLoader) ([]api.PushResult, Writes, error) {
	loaded := map[Key]*Record{}
	for {
		w := newWorkspace(p.Now, loaded)
		w.isPro = p.IsPro
		results := w.applyRows(p.Rows)
		if w.decodeError != nil {
			return nil, Writes{}, w.decodeError
		}
		if len(w.missingKeys) == 0 {
			return results, w.collectWrites(), nil
		}
		records, err := loadRecords(w.missingKeys)
		if err != nil {
			return nil, Writes{}, err
		}
		for _, key := range w.missingKeys {
			loaded[key] = nil
		}
		for index := range records {
			loaded[records[index].Key] = &records[index]
		}
	}
}

func (w *workspace) applyRows(rows []Row) []api.PushResult {
	results := make([]api.PushResult, len(rows))
	rejectedRecordIDs := map[uuid.UUID]bool{}
	for index := range rows {
		row := &rows[index]
		var refusal *rejection
		switch {
		case row.Err != nil:
			refusal = newRejection(api.RejectionCodeInvalidRow, "%.300s", row.Err)
		case w.hasRecord(KindAppliedRow, row.ID):
			results[index].Status = api.PushResultStatusDuplicate
			continue
		case rejectedRecordIDs[row.RecordID]:
			refusal = newRejection(api.RejectionCodeDependsOnRejected, "an earlier row with recordId %s was rejected", row.RecordID)
		default:
			refusal = w.applyAction(&row.Action)
		}
		if refusal != nil {
			// A row without a readable recordId has the nil UUID, and no dependents.
			rejectedRecordIDs[row.RecordID] = row.Err == nil || row.RecordID != uuid.Nil
			results[index] = api.PushResult{Status: api.PushResultStatusRejected, Code: &refusal.code, Message: &refusal.message}
			continue
		}
		w.putPrivate(KindAppliedRow, row.ID, &marker{})
		results[index].Status = api.PushResultStatusApplied
	}
	return results
}

func (w *workspace) applyAction(action *api.Action) *rejection {
	switch {
	case action.CompleteSale != nil:
		w.completeSale(*action.CompleteSale)
	case action.VoidSale != nil:
		return w.voidSale(*action.VoidSale)
	case action.RecordRepayment != nil:
		return w.recordRepayment(*action.RecordRepayment)
	case action.RecordCashEntry != nil:
		w.recordCashEntry(*action.RecordCashEntry)
	case action.SaveOrder != nil:
		return w.saveOrder(*action.SaveOrder)
	case action.CancelOrder != nil:
		w.cancelOrder(*action.CancelOrder)
	case action.MarkOrderReady != nil:
		w.markOrderReady(*action.MarkOrderReady)
	case action.AdjustStock != nil:
		return w.adjustStock(*action.AdjustStock)
	case action.SaveProduct != nil:
		return w.saveProduct(*action.SaveProduct)
	case action.DeleteProduct != nil:
		w.deleteProduct(*action.DeleteProduct)
	case action.SaveCategory != nil:
		w.saveCategory(*action.SaveCategory)
	case action.SaveModifierGroup != nil:
		w.saveModifierGroup(*action.SaveModifierGroup)
	case action.SavePosition != nil:
		w.savePosition(*action.SavePosition)
	case action.SaveEmployee != nil:
		w.saveEmployee(*action.SaveEmployee)
	case action.SaveStore != nil:
		return w.saveStore(*action.SaveStore)
	}
	return nil
}

// deferAction keeps an action until its product or order arrives. After a restored backup, the
// phone that deleted a record can replay its rows before the phone that created it.
func (w *workspace) deferAction(recordID uuid.UUID, action api.Action) {
	actions := append(GetValueOrZero(getRecord[[]api.Action](w, kindDeferredActions, recordID)), action)
	w.putPrivate(kindDeferredActions, recordID, &actions)
}

// applyDeferredActions runs once recordID exists. No deferrable action can be rejected.
func (w *workspace) applyDeferredActions(recordID uuid.UUID) {
	actions := getRecord[[]api.Action](w, kindDeferredActions, recordID)
	if actions == nil {
		return
	}
	w.deleteRecord(kindDeferredActions, recordID)
	for index := range *actions {
		w.applyAction(&(*actions)[index])
	}
}

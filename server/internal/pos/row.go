package pos

import (
	"bytes"
	"encoding/json"
	"reflect"
	"runtime"
	"slices"
	"sync"

	jsonv2 "github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/google/uuid"

	"awning/server/api"
)

// minRowsPerWorker keeps small pushes, which are most pushes, on one goroutine.
const minRowsPerWorker = 32

// decodeOptions configures version 2 of the standard JSON package, which reads a push about three
// times as fast as version 1. Invalid text, such as half of an emoji, becomes U+FFFD and does not
// cost a sale.
var decodeOptions = jsonv2.JoinOptions(
	jsontext.AllowInvalidUTF8(true),
	jsontext.AllowDuplicateNames(true),
	jsonv1.UnmarshalArrayFromAnyLength(true),
)

// Row is a decoded Outbox row. If Err is set the row is invalid, and only RecordID may be read.
type Row struct {
	api.PushRow
	Err error
}

// SplitPushRequest reads the envelope of a push, and leaves its rows undecoded.
func SplitPushRequest(body []byte) (syncEpoch string, documents []json.RawMessage, err error) {
	var request struct {
		SyncEpoch *string `json:"syncEpoch"`
		// An array discards the rows past its length, so a body of a million tiny rows allocates
		// nothing for them.
		Rows *[MaxPushRowCount + 1]json.RawMessage `json:"rows"`
	}
	if err := jsonv2.Unmarshal(body, &request, decodeOptions); err != nil {
		return "", nil, Errorf(api.ErrorCodeInvalidRequest, "body must be a PushRequest: %.200s", err)
	}
	if request.SyncEpoch == nil || request.Rows == nil {
		return "", nil, Errorf(api.ErrorCodeInvalidRequest, "syncEpoch and rows are required")
	}
	rowCount := slices.IndexFunc(request.Rows[:], func(document json.RawMessage) bool { return document == nil })
	if rowCount < 0 {
		return "", nil, Errorf(api.ErrorCodeInvalidRequest, "rows must have at most %d items", MaxPushRowCount)
	}
	return *request.SyncEpoch, request.Rows[:rowCount], nil
}

// DecodeRows decodes and validates each document by itself, so one bad row affects no other.
// Decoding is the largest cost of a full batch, and is spread over the processors.
func DecodeRows(documents []json.RawMessage) []Row {
	rows := make([]Row, len(documents))
	chunkSize := max(minRowsPerWorker, len(documents)/runtime.GOMAXPROCS(0)+1)
	var workers sync.WaitGroup
	for start := 0; start < len(documents); start += chunkSize {
		workers.Go(func() {
			var decoder jsontext.Decoder
			for index := start; index < min(start+chunkSize, len(documents)); index++ {
				rows[index] = decodeRow(documents[index], &decoder)
			}
		})
	}
	workers.Wait()
	return rows
}

func decodeRow(document json.RawMessage, decoder *jsontext.Decoder) Row {
	var row Row
	decoder.Reset(bytes.NewBuffer(document), decodeOptions)
	if row.Err = checkRequired(decoder, reflect.TypeFor[api.PushRow]()); row.Err == nil {
		row.Err = jsonv2.Unmarshal(document, &row.PushRow, decodeOptions)
	}
	if row.Err == nil {
		row.Err = validateRow(&row.PushRow)
	}
	if row.Err != nil {
		row.RecordID = readRecordID(document)
	}
	return row
}

// readRecordID returns the nil UUID if an invalid row has no readable recordId.
func readRecordID(document json.RawMessage) uuid.UUID {
	var row struct {
		RecordID uuid.UUID `json:"recordId"`
	}
	if jsonv2.Unmarshal(document, &row, decodeOptions) != nil {
		return uuid.Nil
	}
	return row.RecordID
}

func validateRow(row *api.PushRow) error {
	var v validator
	v.checkID("id", &row.ID)
	action := &row.Action
	actionCount := checkIfPresent(action.SaveStore, v.checkStore) +
		checkIfPresent(action.SavePosition, v.checkPosition) +
		checkIfPresent(action.SaveEmployee, v.checkEmployee) +
		checkIfPresent(action.SaveCategory, v.checkCategory) +
		checkIfPresent(action.SaveModifierGroup, v.checkModifierGroup) +
		checkIfPresent(action.SaveProduct, v.checkProductSave) +
		checkIfPresent(action.DeleteProduct, v.checkProductDeletion) +
		checkIfPresent(action.AdjustStock, v.checkMovement) +
		checkIfPresent(action.SaveOrder, v.checkOrderSave) +
		checkIfPresent(action.CancelOrder, v.checkOrderCancellation) +
		checkIfPresent(action.MarkOrderReady, v.checkOrderReady) +
		checkIfPresent(action.CompleteSale, v.checkSaleCompletion) +
		checkIfPresent(action.VoidSale, v.checkSaleVoid) +
		checkIfPresent(action.RecordRepayment, v.checkRepayment) +
		checkIfPresent(action.RecordCashEntry, v.checkCashEntry)
	if actionCount != 1 {
		v.fail("action must have exactly one known property, got %d", actionCount)
	}
	return v.err
}

// checkIfPresent returns the number of values that it checked: 1, or 0 for nil.
func checkIfPresent[T any](value *T, check func(*T)) int {
	if value == nil {
		return 0
	}
	check(value)
	return 1
}

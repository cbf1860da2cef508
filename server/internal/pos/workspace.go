package pos

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"awning/server/api"
)

// workspace is the in-memory view of one store that the merge rules read and change. It has no
// rollback, so a rule must reject a row before its first change.
type workspace struct {
	now   time.Time
	isPro bool
	// loaded holds the stored records. A nil value marks a key that is known to be absent.
	loaded      map[Key]*Record
	entries     map[Key]*entry
	changed     []*entry
	movements   []api.StockMovement
	missingKeys []Key
	decodeError error
}

// entry is the working copy of a record. Its Value is nil when the record does not exist.
type entry struct {
	Record
	isChanged bool
}

func newWorkspace(now time.Time, loaded map[Key]*Record) *workspace {
	return &workspace{
		// Phones add 1 ms to a clamped time, so it must have no finer digits.
		now:     now.UTC().Truncate(time.Millisecond),
		loaded:  loaded,
		entries: make(map[Key]*entry, len(loaded)),
	}
}

// getEntry treats a key that was never loaded as absent, and lists it in missingKeys.
func (w *workspace) getEntry(key Key) *entry {
	if existing, isPresent := w.entries[key]; isPresent {
		return existing
	}
	created := &entry{Record: Record{Key: key}}
	if stored, isLoaded := w.loaded[key]; !isLoaded {
		w.missingKeys = append(w.missingKeys, key)
	} else if stored != nil {
		created.Record = *stored
	}
	w.entries[key] = created
	return created
}

// getRecord returns the working copy of a document, or nil. A change made through the pointer is
// stored only if the record is also put or touched.
func getRecord[T any](w *workspace, kind Kind, id uuid.UUID) *T {
	current := w.getEntry(Key{kind, id})
	if document, isUndecoded := current.Value.(json.RawMessage); isUndecoded {
		value := new(T)
		if err := json.Unmarshal(document, value); err != nil {
			w.decodeError = fmt.Errorf("decode stored %s %s: %w", kind, id, err)
		}
		current.Value = value
	}
	value, _ := current.Value.(*T)
	return value
}

func (w *workspace) hasRecord(kind Kind, id uuid.UUID) bool {
	return w.getEntry(Key{kind, id}).Value != nil
}

func (w *workspace) putRecord(record Record) {
	current := w.getEntry(record.Key)
	current.Record = record
	w.markChanged(current)
}

// putPermanent stores a record that every pull includes.
func (w *workspace) putPermanent(kind Kind, id uuid.UUID, value any) {
	w.putRecord(Record{Key: Key{kind, id}, Value: value, WindowDate: Permanent})
}

// putPrivate stores a record that no pull includes.
func (w *workspace) putPrivate(kind Kind, id uuid.UUID, value any) {
	w.putRecord(Record{Key: Key{kind, id}, Value: value})
}

// touchRecord gives an existing record a new revision, which corrects the sender's copy.
func (w *workspace) touchRecord(kind Kind, id uuid.UUID) {
	if current := w.getEntry(Key{kind, id}); current.Value != nil {
		w.markChanged(current)
	}
}

func (w *workspace) deleteRecord(kind Kind, id uuid.UUID) {
	w.putRecord(Record{Key: Key{kind, id}})
}

func (w *workspace) markChanged(current *entry) {
	if !current.isChanged {
		current.isChanged = true
		w.changed = append(w.changed, current)
	}
}

func (w *workspace) getCounts() counts {
	return GetValueOrZero(getRecord[counts](w, kindCounts, SingletonID))
}

func (w *workspace) putCounts(updated counts) {
	if updated != w.getCounts() {
		w.putPrivate(kindCounts, SingletonID, &updated)
	}
}

// clampTime keeps a phone whose clock runs ahead from winning every later conflict.
func (w *workspace) clampTime(pushed time.Time) time.Time {
	if pushed.After(w.now) {
		return w.now
	}
	return pushed
}

func (w *workspace) collectWrites() Writes {
	writes := Writes{Records: make([]Record, 0, len(w.changed)), Movements: w.movements}
	for _, current := range w.changed {
		if current.Value == nil {
			writes.DeletedKeys = append(writes.DeletedKeys, current.Key)
		} else {
			writes.Records = append(writes.Records, current.Record)
		}
	}
	return writes
}

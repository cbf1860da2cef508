package pos

import (
	"time"

	"github.com/google/uuid"

	"awning/server/api"
)

// Kind is the type of a stored record.
type Kind string

// Kinds that phones pull. The document of each is the API type of the same name.
const (
	KindStore         Kind = "store"
	KindPosition      Kind = "position"
	KindEmployee      Kind = "employee"
	KindCategory      Kind = "category"
	KindModifierGroup Kind = "modifier_group"
	KindProduct       Kind = "product"
	KindStockLevel    Kind = "stock_level"
	KindOrder         Kind = "order"
	KindSale          Kind = "sale"
	KindReceivable    Kind = "receivable"
	KindCashEntry     Kind = "cash_entry"
	KindDeletionLog   Kind = "deletion_log"
)

// Kinds that only the merge rules read.
const (
	KindAppliedRow      Kind = "applied_row"
	kindAppliedMovement Kind = "applied_movement"
	kindCounts          Kind = "counts"
	kindDeferredActions Kind = "deferred_actions"
	kindLineState       Kind = "line_state"
)

// SingletonID is the id of the kinds that a store has one of. No pushed record may use it.
var SingletonID = uuid.Nil

// Permanent is the WindowDate of a record that never leaves the phones' window. It sorts after
// every date, as text and in PostgreSQL.
const Permanent = "infinity"

// Key identifies a record within a store.
type Key struct {
	Kind Kind
	ID   uuid.UUID
}

// Record is one document of a store.
type Record struct {
	Key
	// Value is a pointer to the document's type, or json.RawMessage while it is undecoded.
	Value any
	// WindowDate is the business date that decides whether a pull includes the record. It is
	// empty for the kinds that phones never pull.
	WindowDate string
	// OccurredAt orders the history of one WindowDate. It is nil for kinds without a history.
	OccurredAt *time.Time
}

// Writes is everything that a push or a store setup changes.
type Writes struct {
	Records     []Record
	DeletedKeys []Key
	Movements   []api.StockMovement
}

// marker is the document of a kind whose existence is its only information.
type marker struct{}

// counts holds the totals that the store limits apply to, so that no rule has to scan a kind.
type counts struct {
	ProductCount        int  `json:"productCount"`
	VariantCount        int  `json:"variantCount"`
	OpenOrderCount      int  `json:"openOrderCount"`
	ActiveEmployeeCount int  `json:"activeEmployeeCount"`
	IsCurrencyLocked    bool `json:"isCurrencyLocked"`
}

// deriveID returns the same id for the same arguments, so replaying rows after a restored backup
// recreates the ids that phones already hold.
func deriveID(parentID uuid.UUID, purpose string) uuid.UUID {
	return uuid.NewSHA1(parentID, []byte(purpose))
}

// GetValueOrZero reads an optional property.
func GetValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

package pos

import (
	"encoding/json"
	"time"

	"awning/server/api"
)

const (
	windowDayCount = 35
	// MaxPullRecordCount is the default and the maximum size of a page.
	MaxPullRecordCount = 500
	// MaxPullPageBytes bounds a page's documents, unless the page is one larger document.
	MaxPullPageBytes = 500_000
)

// PullRequest selects one page of changes.
type PullRequest struct {
	Since int64
	// BaselineRevision is nil until the phone's first page has returned one.
	BaselineRevision *int64
	Limit            int
	Now              time.Time
}

// GetWindowStartDate returns the first business date that a pull covers.
func (request PullRequest) GetWindowStartDate() string {
	return request.Now.UTC().AddDate(0, 0, -windowDayCount).Format(time.DateOnly)
}

// GetBaselineRevision returns the revision up to which the phone cannot have seen an order or a
// receivable that is now closed.
func (request PullRequest) GetBaselineRevision(storeRevision int64) int64 {
	switch {
	case request.BaselineRevision != nil:
		return *request.BaselineRevision
	case request.Since == 0:
		return storeRevision
	default:
		return request.Since
	}
}

// PullPage is api.PullResponse with undecoded documents, which a pull only passes on.
type PullPage struct {
	api.PullResponse
	Changes Changes `json:"changes"`
}

// Changes is api.Changes with undecoded documents.
type Changes struct {
	Store          json.RawMessage   `json:"store,omitempty"`
	Positions      []json.RawMessage `json:"positions,omitempty"`
	Employees      []json.RawMessage `json:"employees,omitempty"`
	Categories     []json.RawMessage `json:"categories,omitempty"`
	ModifierGroups []json.RawMessage `json:"modifierGroups,omitempty"`
	Products       []json.RawMessage `json:"products,omitempty"`
	StockLevels    []json.RawMessage `json:"stockLevels,omitempty"`
	Orders         []json.RawMessage `json:"orders,omitempty"`
	Sales          []json.RawMessage `json:"sales,omitempty"`
	Receivables    []json.RawMessage `json:"receivables,omitempty"`
	CashEntries    []json.RawMessage `json:"cashEntries,omitempty"`
	DeletionLogs   []json.RawMessage `json:"deletionLogs,omitempty"`
}

// Add files a document under its kind, and ignores the kinds that phones do not pull.
func (changes *Changes) Add(kind Kind, document json.RawMessage) {
	switch kind {
	case KindStore:
		changes.Store = document
	case KindPosition:
		changes.Positions = append(changes.Positions, document)
	case KindEmployee:
		changes.Employees = append(changes.Employees, document)
	case KindCategory:
		changes.Categories = append(changes.Categories, document)
	case KindModifierGroup:
		changes.ModifierGroups = append(changes.ModifierGroups, document)
	case KindProduct:
		changes.Products = append(changes.Products, document)
	case KindStockLevel:
		changes.StockLevels = append(changes.StockLevels, document)
	case KindOrder:
		changes.Orders = append(changes.Orders, document)
	case KindSale:
		changes.Sales = append(changes.Sales, document)
	case KindReceivable:
		changes.Receivables = append(changes.Receivables, document)
	case KindCashEntry:
		changes.CashEntries = append(changes.CashEntries, document)
	case KindDeletionLog:
		changes.DeletionLogs = append(changes.DeletionLogs, document)
	}
}

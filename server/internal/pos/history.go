package pos

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"awning/server/api"
)

// HistoryPageSize is the number of items in a full page of history.
const HistoryPageSize = 50

const cursorSeparator = "_"

// Cursor is the sort key of the last item of a page of history.
type Cursor struct {
	// Date is empty in a history that is sorted by time alone.
	Date       string
	OccurredAt time.Time
	ID         uuid.UUID
}

// Encode returns the cursor as URL-safe text.
func (cursor Cursor) Encode() string {
	return strings.Join([]string{cursor.Date, cursor.OccurredAt.UTC().Format(time.RFC3339Nano), cursor.ID.String()}, cursorSeparator)
}

// ParseCursor reverses Encode. Without text, it returns a cursor that precedes every item dated up
// to lastDate, as does a cursor of a later date. lastDate is empty in a history without dates.
func ParseCursor(text *string, lastDate string) (Cursor, error) {
	first := Cursor{Date: lastDate, OccurredAt: time.Date(maxYear+2, 1, 1, 0, 0, 0, 0, time.UTC)}
	if GetValueOrZero(text) == "" {
		return first, nil
	}
	date, remainder, _ := strings.Cut(*text, cursorSeparator)
	timeText, idText, _ := strings.Cut(remainder, cursorSeparator)
	occurredAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil || (lastDate != "" && !IsBusinessDate(date)) {
		return Cursor{}, Errorf(api.ErrorCodeInvalidRequest, "cursor must be the nextCursor of a previous page")
	}
	if date > lastDate {
		return first, nil
	}
	return Cursor{Date: date, OccurredAt: occurredAt, ID: id}, nil
}

// CheckDateParameter returns invalid_request unless value is a business date.
func CheckDateParameter(name, value string) error {
	var v validator
	v.checkDate(name, &value)
	return v.getRequestError()
}

// CheckSalesFilter returns invalid_request for the values that the OpenAPI schema cannot exclude.
func CheckSalesFilter(filter api.ListSalesParams) error {
	var v validator
	v.checkDate("from", &filter.From)
	v.checkDate("to", &filter.To)
	if filter.From > filter.To {
		v.fail("from %s must not be after to %s", filter.From, filter.To)
	}
	checkEnum(&v, "method", filter.Method)
	v.checkText("search", filter.Search, 0, MaxNameLength)
	return v.getRequestError()
}

package pos

import (
	"time"

	"awning/server/api"
)

const (
	// maxRangeDayCount is five years with two leap days.
	maxRangeDayCount      = 5*365 + 2
	maxFreeExportDayCount = 31
)

// CountRangeDays returns the number of business dates from the first to the last, inclusive. It
// fails with invalid_request for a malformed range, and with range_too_long past five years.
func CountRangeDays(from, to string) (int, error) {
	if err := CheckSalesFilter(api.ListSalesParams{From: from, To: to}); err != nil {
		return 0, err
	}
	// Both dates have passed validation.
	firstDate, _ := time.Parse(time.DateOnly, from)
	lastDate, _ := time.Parse(time.DateOnly, to)
	dayCount := int(lastDate.Sub(firstDate)/(24*time.Hour)) + 1
	if dayCount > maxRangeDayCount {
		return 0, Errorf(api.ErrorCodeRangeTooLong, "from %s and to %s must span at most 5 years", from, to)
	}
	return dayCount, nil
}

// CheckExportRange returns an error unless the account may export the range.
func (identity Identity) CheckExportRange(from, to string) error {
	dayCount, err := CountRangeDays(from, to)
	if err != nil {
		return err
	}
	if dayCount > maxFreeExportDayCount && !identity.IsPro {
		return Errorf(api.ErrorCodeProRequired, "an export without PRO spans at most %d days, got %d", maxFreeExportDayCount, dayCount)
	}
	return nil
}

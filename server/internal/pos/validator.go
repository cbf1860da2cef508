package pos

import (
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"awning/server/api"
)

// validator keeps the first failure, so a type's checks read as a plain list.
type validator struct {
	err error
}

func (v *validator) fail(format string, arguments ...any) {
	if v.err == nil {
		v.err = fmt.Errorf(format, arguments...)
	}
}

// getRequestError returns the failure, if any, as the refusal of a whole request.
func (v *validator) getRequestError() error {
	if v.err == nil {
		return nil
	}
	return Errorf(api.ErrorCodeInvalidRequest, "%v", v.err)
}

func (v *validator) checkRange(field string, value, minimum, maximum int64) {
	if value < minimum || value > maximum {
		v.fail("%s must be between %d and %d, got %d", field, minimum, maximum, value)
	}
}

func (v *validator) checkOptionalRange(field string, value *int64, minimum, maximum int64) {
	if value != nil {
		v.checkRange(field, *value, minimum, maximum)
	}
}

func (v *validator) checkItemCount(field string, itemCount, minimum, maximum int) {
	if itemCount < minimum || itemCount > maximum {
		v.fail("%s must have between %d and %d items, got %d", field, minimum, maximum, itemCount)
	}
}

// checkText accepts nil, which is an omitted property.
func (v *validator) checkText(field string, text *string, minLength, maxLength int) {
	if text == nil {
		return
	}
	if length := utf8.RuneCountInString(*text); length < minLength || length > maxLength {
		v.fail("%s must have between %d and %d characters, got %d", field, minLength, maxLength, length)
	}
	if !IsStorableText(*text) {
		v.fail("%s must be UTF-8 without a NUL character", field)
	}
}

func (v *validator) checkName(field string, name *string) {
	v.checkText(field, name, 1, MaxNameLength)
}

func (v *validator) checkNote(field string, note *string) {
	v.checkText(field, note, 0, maxNoteLength)
}

func (v *validator) checkCapitals(field string, text *string, minLength, maxLength int) {
	v.checkText(field, text, minLength, maxLength)
	if text != nil && strings.ContainsFunc(*text, func(character rune) bool { return character < 'A' || character > 'Z' }) {
		v.fail("%s must have only the letters A to Z, got %.20q", field, *text)
	}
}

// checkID accepts nil, which is an omitted property.
func (v *validator) checkID(field string, id *uuid.UUID) {
	if id != nil && *id == uuid.Nil {
		v.fail("%s must not be the nil UUID", field)
	}
}

func (v *validator) checkUniqueIDs(field string, ids []uuid.UUID) {
	seenIDs := make(map[uuid.UUID]bool, len(ids))
	for _, id := range ids {
		if seenIDs[id] {
			v.fail("%s must have unique ids, got %s twice", field, id)
		}
		seenIDs[id] = true
	}
}

// checkTime accepts nil, which is an omitted property.
func (v *validator) checkTime(field string, value *time.Time) {
	if value == nil {
		return
	}
	// encoding/json reads a zone offset of 24 hours, but cannot write one.
	_, offsetSeconds := value.Zone()
	if year := value.Year(); year < minYear || year > maxYear || max(offsetSeconds, -offsetSeconds) >= 24*60*60 {
		v.fail("%s must be a time in the years %d to %d, got %s", field, minYear, maxYear, value)
	}
}

// checkDate accepts nil, which is an omitted property.
func (v *validator) checkDate(field string, date *string) {
	if date != nil && !IsBusinessDate(*date) {
		v.fail("%s must be a YYYY-MM-DD date in the years %d to %d, got %.20q", field, minYear, maxYear, *date)
	}
}

// checkStamp checks the properties that say who acted and on which business date.
func (v *validator) checkStamp(employeeID uuid.UUID, businessDate string, utcOffsetMinutes int) {
	v.checkID("employeeId", &employeeID)
	v.checkDate("businessDate", &businessDate)
	v.checkRange("utcOffsetMinutes", int64(utcOffsetMinutes), -maxUtcOffsetMinutes, maxUtcOffsetMinutes)
}

type enum interface {
	~string
	Valid() bool
}

// checkEnum accepts nil, which is an omitted property.
func checkEnum[T enum](v *validator, field string, value *T) {
	if value != nil && !(*value).Valid() {
		v.fail("%s has the unknown value %.40q", field, string(*value))
	}
}

// IsBusinessDate reports whether text is a calendar date in the supported years.
func IsBusinessDate(text string) bool {
	date, err := time.Parse(time.DateOnly, text)
	return err == nil && date.Year() >= minYear && date.Year() <= maxYear
}

// IsStorableText reports whether PostgreSQL accepts text.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

package menuimport

import (
	"fmt"

	"awning/server/api"
)

const maxQuotedLength = 100

// problem is something that could not be read, or was read in a way that the owner must know of.
type problem struct {
	code  api.MenuErrorCode
	field api.MenuField
	value string
	limit int64
}

var problemDescriptions = map[api.MenuErrorCode]string{
	api.MenuErrorCodeNotUnicode:             "the file is not UTF-8 or UTF-16 text; set encoding to its code page, such as windows-1252",
	api.MenuErrorCodeUnsupportedFile:        "the file is not CSV, plain text or an .xlsx workbook without a password",
	api.MenuErrorCodeDamagedFile:            "the workbook is damaged, or the archive is not an .xlsx workbook",
	api.MenuErrorCodeEmptyFile:              "the source has no product rows",
	api.MenuErrorCodeFileTooLarge:           "the file has too many bytes, packed or unpacked",
	api.MenuErrorCodeSheetTooLarge:          "the sheet has too many rows, columns, cells or formats",
	api.MenuErrorCodeTooManyProducts:        "the source has more products than a store can hold",
	api.MenuErrorCodeTooManyVariants:        "the source has more variants than a store can hold",
	api.MenuErrorCodeUnknownColumns:         "the header does not name one name column and one price, cost or stock column; set layout",
	api.MenuErrorCodeUnclosedQuote:          "a quotation mark that opens a cell is not closed at the end of that cell",
	api.MenuErrorCodeExtraCells:             "the row has more cells than the header; quote values that contain the separator",
	api.MenuErrorCodeTotalRow:               "the row is a total, not a product",
	api.MenuErrorCodeMissingName:            "the row has no product name",
	api.MenuErrorCodePriceNotFound:          "the line does not end in a price",
	api.MenuErrorCodeSeveralPrices:          "the line has more than one price",
	api.MenuErrorCodeTextTooLong:            "the text has too many characters",
	api.MenuErrorCodeInvalidCharacter:       "the text contains a control character or an undecodable byte",
	api.MenuErrorCodeInvalidNumber:          "the value is not a number",
	api.MenuErrorCodeAmbiguousNumber:        "the separator can mark decimals or thousands; set decimalSeparator",
	api.MenuErrorCodeAmbiguousPrice:         "the digits before the space can belong to the name or to the price",
	api.MenuErrorCodeNegativeNumber:         "the value must not be negative",
	api.MenuErrorCodeNumberTooLarge:         "the value is too large",
	api.MenuErrorCodeTooManyDecimals:        "the value has too many decimal digits",
	api.MenuErrorCodeWrongCurrency:          "the currency sign is not that of the store's currency",
	api.MenuErrorCodeMissingThousands:       "the price is below the smallest coin, so its thousands are probably missing",
	api.MenuErrorCodeInvalidFlag:            "the value must be yes or no",
	api.MenuErrorCodeUnitMismatch:           "the unit differs from the unit that the product is sold in",
	api.MenuErrorCodeDuplicateRow:           "an earlier row has the same category, name and variant",
	api.MenuErrorCodeTooManyProductVariants: "the product has too many variants",
	api.MenuErrorCodeMissingPrice:           "the row has no fixed price, so it can only update an existing product",
	api.MenuErrorCodeCostRounded:            "the cost was rounded to the currency's minor unit",
	api.MenuErrorCodeUnknownUnit:            "the unit is not supported and was ignored",
	api.MenuErrorCodeVariantValueIgnored:    "variants share this field, so the product's first value was kept",
	api.MenuErrorCodeTitleSkipped:           "the row was taken as a title and skipped",
	api.MenuErrorCodeSheetNotRead:           "the sheet was not read; set sheetName to read it",
}

func newProblem(code api.MenuErrorCode) *problem {
	return &problem{code: code}
}

func newLimitProblem(code api.MenuErrorCode, limit int64) *problem {
	return &problem{code: code, limit: limit}
}

func (p problem) withValue(field api.MenuField, value string) *problem {
	p.field, p.value = field, value
	return &p
}

func (p problem) toMenuError(rowNumber int, severity api.MenuErrorSeverity, productName string) api.MenuError {
	value := truncateText(p.value, maxQuotedLength)
	message := problemDescriptions[p.code]
	if p.limit != 0 {
		message += fmt.Sprintf(" (limit %d)", p.limit)
	}
	if value != "" {
		message += fmt.Sprintf(", got %q", value)
	}
	if p.field != "" {
		message = fmt.Sprintf("%s: %s", p.field, message)
	}
	if rowNumber != 0 {
		message = fmt.Sprintf("row %d: %s", rowNumber, message)
	}
	return api.MenuError{
		Row:         rowNumber,
		Code:        p.code,
		Severity:    severity,
		Field:       getPointerOrNil(p.field),
		Value:       getPointerOrNil(value),
		ProductName: getPointerOrNil(truncateText(productName, maxQuotedLength)),
		Limit:       getPointerOrNil(p.limit),
		Message:     message,
	}
}

// newRefusal returns the preview of a source that could not be read at all.
func newRefusal(cause *problem) api.MenuPreview {
	status := api.MenuPreviewStatusRefused
	switch cause.code {
	case api.MenuErrorCodeNotUnicode:
		status = api.MenuPreviewStatusNeedsEncoding
	case api.MenuErrorCodeUnknownColumns:
		status = api.MenuPreviewStatusNeedsColumns
	}
	return api.MenuPreview{
		Status:   status,
		Products: []api.MenuProduct{},
		Errors:   []api.MenuError{cause.toMenuError(0, api.MenuErrorSeverityError, "")},
	}
}

package pos

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"awning/server/api"
)

var orderNumberPattern = regexp.MustCompile(`^#?(?:([A-Z]{1,4})[- ]?)?([0-9]{1,7})$`)

// FormatOrderNumber returns the number as printed: "12", or "B-12" with a device letter.
func FormatOrderNumber(deviceLetter *string, number int) string {
	if deviceLetter == nil {
		return strconv.Itoa(number)
	}
	return *deviceLetter + "-" + strconv.Itoa(number)
}

// ParseOrderNumber reads a typed order number. The number is 0 if text is not one, and
// deviceLetter is empty if text has none.
func ParseOrderNumber(text string) (deviceLetter string, number int) {
	match := orderNumberPattern.FindStringSubmatch(strings.ToUpper(strings.TrimSpace(text)))
	if match == nil {
		return "", 0
	}
	// The pattern admits at most seven digits, which always parse.
	number, _ = strconv.Atoi(match[2])
	return match[1], number
}

// NormalizeSearchText removes the differences that a search ignores: case, accents and spacing.
func NormalizeSearchText(text string) string {
	folded := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(text))
	// The stroke of đ is not a combining mark, so decomposition leaves it.
	return strings.Join(strings.Fields(strings.ReplaceAll(folded, "đ", "d")), " ")
}

// BuildSearchText returns the normalized order name and customer names of a sale, one a line.
func BuildSearchText(sale *api.Sale) string {
	text := NormalizeSearchText(GetValueOrZero(sale.Name))
	for _, transaction := range sale.Transactions {
		if transaction.CustomerName != nil {
			text += "\n" + NormalizeSearchText(*transaction.CustomerName)
		}
	}
	return text
}

package menuimport

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"awning/server/api"
)

const (
	// maxLineLength is past any valid line, and bounds the work on an invalid one.
	maxLineLength = 400
	// priceDelimiters are the characters that people put between a name and its price.
	priceDelimiters = " -–—:=@|;,.…>→("
)

var (
	// priceLikePattern matches "5.000", "4.50", "8k" and "Rp500", and not "600ml" or "Paket 2".
	priceLikePattern = regexp.MustCompile(
		`(?i)(?:\d[.,]\d{2,3}|\d{4}|\d ?(?:k|rb|ribu))(?:$|[^\pL\d ]| (?:\PL|\pL{3}))|(?:\p{Sc}|\brp\.?) ?\d`)
	// numberSeparatorPattern matches the end of a text that stops inside a number: "5." of "5.000".
	numberSeparatorPattern = regexp.MustCompile(`\d[.,]$`)
	// separatingCommaPattern matches the "1,15000" of "Paket 1,15000", which is not one number.
	separatingCommaPattern = regexp.MustCompile(`^\d+,\d{4}`)
	plainNumberEndPattern  = regexp.MustCompile(` \d+$`)
	// rangeStartPattern matches the "5-" of "5-7k".
	rangeStartPattern = regexp.MustCompile(`\d[-–—]$`)
	// spacedPricePattern matches the only prices that start with digits and a space: "12 500".
	spacedPricePattern = regexp.MustCompile(`^\d{1,3}(?: \d{3})+(?:$|[.,]\d\d?(?:\D|$)|[^\d.,])`)
	spacedDigitPattern = regexp.MustCompile(`^\d+ \d`)
)

// splitNameAndPrice takes the longest price that ends line: "Nasi goreng - Rp 18.000".
func splitNameAndPrice(line string, currency currencyRules) (record, *problem) {
	line = strings.TrimRightFunc(line, isTrailingDecoration)
	for startIndex := max(len(line)-maxNumeralBytes, 0); startIndex < len(line); startIndex++ {
		before, priceText := line[:startIndex], line[startIndex:]
		if !isPriceStart(before, priceText) || !isPrice(priceText, currency) {
			continue
		}

		name := strings.TrimRight(before, priceDelimiters)
		if hasAnotherPrice(name, priceText) || rangeStartPattern.MatchString(before) {
			return nil, newProblem(api.MenuErrorCodeSeveralPrices)
		}
		// "Paket 2 500" costs 500 or 2,500, whereas "Teh 5 000" and "Paket - 2 500" are clear.
		if spacedDigitPattern.MatchString(priceText) && before == name+" " && !strings.Contains(priceText, " 0") {
			return nil, newProblem(api.MenuErrorCodeAmbiguousPrice)
		}
		return record{api.MenuFieldName: {text: unquoteName(name)}, api.MenuFieldPrice: {text: priceText}}, nil
	}
	return nil, newProblem(api.MenuErrorCodePriceNotFound)
}

// hasAnotherPrice allows the name "Paket 2000" before a price that is written in another style.
func hasAnotherPrice(name, priceText string) bool {
	if plainNumberEndPattern.MatchString(name) && !plainNumberEndPattern.MatchString(" "+priceText) {
		name = plainNumberEndPattern.ReplaceAllString(name, "")
	}
	return priceLikePattern.MatchString(name)
}

func isPriceStart(before, priceText string) bool {
	first, _ := utf8.DecodeRuneInString(priceText)
	previous, _ := utf8.DecodeLastRuneInString(before)
	if strings.ContainsRune(priceDelimiters, first) || before != "" && !strings.ContainsRune(priceDelimiters, previous) {
		return false
	}
	if separatingCommaPattern.MatchString(priceText) {
		return false
	}
	if unicode.IsDigit(first) && numberSeparatorPattern.MatchString(before) {
		return separatingCommaPattern.MatchString(before[len(before)-2:] + priceText)
	}
	return !spacedDigitPattern.MatchString(priceText) || spacedPricePattern.MatchString(priceText)
}

// isPrice accepts a sign of any currency, so that a foreign one is reported and not read as a name.
func isPrice(text string, currency currencyRules) bool {
	parsed, isNumeral := parseNumeral(text)
	if !isNumeral || strings.HasSuffix(text, "-") && !strings.ContainsAny(text, ".,") {
		return false
	}
	firstWord, _, hasSpace := strings.Cut(text, " ")
	// The "P" of "Size P 50" belongs to the name.
	isLoneLetter := hasSpace && len(firstWord) == 1 && unicode.IsLetter(rune(firstWord[0]))
	return !isLoneLetter && (parsed.affix == "" || currency.isAnySign(parsed.affix))
}

func isTrailingDecoration(character rune) bool {
	return isEmoji(character) || strings.ContainsRune(" ,;!)|", character)
}

func isEmoji(character rune) bool {
	return unicode.In(character, unicode.So, unicode.Sk, unicode.Variation_Selector, unicode.Join_Control)
}

// unquoteName removes the quotation marks of a CSV cell, for a file that has no header.
func unquoteName(name string) string {
	if len(name) > 1 && strings.HasPrefix(name, `"`) && strings.HasSuffix(name, `"`) {
		return cleanText(strings.ReplaceAll(name[1:len(name)-1], `""`, `"`))
	}
	return name
}

package menuimport

import (
	"regexp"
	"strings"
	"unicode"

	"awning/server/api"
)

// listLine is a non-empty line of a list, without its bullet and chat formatting.
type listLine struct {
	number int
	text   string
	// cells is nil when the line could not be split into a name and a price.
	cells   record
	failure *problem
	// isMarked is true for a line that is written like a heading: "*Drinks*", "Drinks:".
	isMarked      bool
	hasBullet     bool
	isAfterEmpty  bool
	isBeforeEmpty bool
}

var (
	// chatPrefixPattern matches the "[10/01 09.15] Sender: " of a message copied from WhatsApp.
	chatPrefixPattern  = regexp.MustCompile(`^\[[\d/.,: -]+(?i:[ap]m)?[\d/., ]*\] [^:]{1,40}: `)
	bulletPattern      = regexp.MustCompile(`^(?:\d{1,3}(?:\. ?(\pL)|[.)] |\))|[-–—+>*] |[-•·‣◦] ?|(?:\p{So}[\p{Sk}\x{fe0f}\x{200d}]* ?)+)`)
	headingMarkPattern = regexp.MustCompile(`^(?:[#=\[]|--|\*.*\*$|_.*_$)|:$`)
	titlePattern       = regexp.MustCompile(`(?i)\b(?:menu|daftar harga|price ?list)\b`)
	emphasisReplacer   = strings.NewReplacer("*", "", "_", " ")
)

func (r *menuReader) readList(text string) (api.MenuPreview, *problem) {
	lines, failure := r.splitList(text)
	if failure != nil {
		return api.MenuPreview{}, failure
	}
	records := make([]record, len(lines))
	for index, line := range lines {
		records[index] = line.cells
	}
	values := r.newValueReader(records, false)

	category := ""
	for index, line := range lines {
		switch {
		case line.cells != nil:
			r.addListProduct(line, category, values)
		case isTitle(lines, index):
			r.menu.addWarning(line.number, "", newProblem(api.MenuErrorCodeTitleSkipped).withValue("", line.text))
		case isHeading(lines, index):
			category = strings.TrimFunc(line.text, isDecoration)
		default:
			r.menu.addError(line.number, "", line.failure.withValue(api.MenuFieldPrice, line.text))
		}
	}
	return r.menu.buildPreview()
}

func (r *menuReader) addListProduct(line listLine, category string, values valueReader) {
	line.cells[api.MenuFieldCategory] = cell{text: category}
	product, failure := values.readEntry(line.number, line.cells)
	if product.name == "" {
		failure = newProblem(api.MenuErrorCodeMissingName).withValue(api.MenuFieldName, line.text)
	}
	if failure != nil {
		r.menu.addError(line.number, product.name, failure)
		return
	}
	r.menu.addEntry(product)
}

func (r *menuReader) splitList(text string) ([]listLine, *problem) {
	var lines []listLine
	lineNumber, isAfterEmpty := 0, true
	for rawLine := range strings.Lines(text) {
		lineNumber++
		if !strings.ContainsFunc(rawLine, isAlphanumeric) || isCodeFence(rawLine) {
			if isAfterEmpty = true; len(lines) > 0 && strings.TrimSpace(rawLine) == "" {
				lines[len(lines)-1].isBeforeEmpty = true
			}
			continue
		}
		if len(lines) == maxRowCount {
			return nil, newLimitProblem(api.MenuErrorCodeSheetTooLarge, maxRowCount)
		}

		// A tab separates the name from the price, which a space alone does not always show.
		rawLine = strings.ReplaceAll(strings.TrimSpace(truncateText(rawLine, maxLineLength)), "\t", " | ")
		lineText := chatPrefixPattern.ReplaceAllString(cleanText(rawLine), "")
		line := listLine{
			number:       lineNumber,
			text:         cleanText(emphasisReplacer.Replace(bulletPattern.ReplaceAllString(lineText, "$1"))),
			isMarked:     headingMarkPattern.MatchString(lineText),
			hasBullet:    bulletPattern.MatchString(lineText),
			isAfterEmpty: isAfterEmpty,
		}
		line.cells, line.failure = splitNameAndPrice(line.text, r.currency)
		lines, isAfterEmpty = append(lines, line), false
	}
	return lines, nil
}

// isTitle reports an opening line such as "Menu Warung Sari", unless it heads the first of several
// sections.
func isTitle(lines []listLine, index int) bool {
	if index != 0 || len(lines) == 1 || !lacksPrice(lines[0]) {
		return false
	}
	if lacksPrice(lines[1]) {
		return isHeading(lines, 1)
	}
	for laterIndex := 1; laterIndex < len(lines); laterIndex++ {
		if isHeading(lines, laterIndex) {
			return false
		}
	}
	return titlePattern.MatchString(lines[0].text)
}

// isHeading tells a category from a product whose price was forgotten, which must not become the
// category of the lines below it.
func isHeading(lines []listLine, index int) bool {
	line := lines[index]
	if !lacksPrice(line) || index == len(lines)-1 {
		return false
	}
	next := lines[index+1]
	if isCategoryWord[getWordKey(strings.TrimFunc(line.text, isDecoration))] {
		return true
	}
	if lacksPrice(next) {
		return false
	}
	isUpperCase := line.text == strings.ToUpper(line.text) && line.text != strings.ToLower(line.text)
	nextName := next.cells[api.MenuFieldName].text
	return line.isMarked && !next.isMarked ||
		isUpperCase && nextName != strings.ToUpper(nextName) ||
		!line.hasBullet && next.hasBullet ||
		endsInEmoji(line.text) && line.hasBullet && !endsInEmoji(next.text) ||
		!line.hasBullet && line.isAfterEmpty && !line.isBeforeEmpty
}

func lacksPrice(line listLine) bool {
	return line.failure != nil && line.failure.code == api.MenuErrorCodePriceNotFound && !priceLikePattern.MatchString(line.text)
}

func endsInEmoji(text string) bool {
	return strings.TrimRightFunc(text, isEmoji) != text
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

func isDecoration(character rune) bool {
	return isEmoji(character) || strings.ContainsRune(" :#=-–—[]|", character)
}

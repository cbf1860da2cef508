package menuimport

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"awning/server/api"
	"awning/server/internal/pos"
)

var (
	lineEndReplacer   = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	invisibleReplacer = strings.NewReplacer("\ufeff", "", "\u200b", "", "\u200e", "", "\u200f", "", "\u2060", "", "\u00ad", "")
	quoteReplacer     = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`)
)

// decodeText reads UTF-8 and marked UTF-16. The Windows code pages cannot be told apart, so any
// other file needs the codePage that the owner names.
func decodeText(data []byte, codePage *api.MenuEncoding) (string, *problem) {
	decoder := encoding.UTF8Validator
	if codePage != nil {
		namedEncoding, err := htmlindex.Get(string(*codePage))
		if err != nil {
			return "", newProblem(api.MenuErrorCodeNotUnicode).withValue("", string(*codePage))
		}
		decoder = namedEncoding.NewDecoder()
	}
	text, _, err := transform.Bytes(textunicode.BOMOverride(decoder), data)
	if err != nil {
		return "", newProblem(api.MenuErrorCodeNotUnicode)
	}
	return string(text), nil
}

func normalizeLineEnds(text string) string {
	return lineEndReplacer.Replace(text)
}

// cleanText returns text in NFC, with single spaces between its words and none around them.
func cleanText(text string) string {
	text = invisibleReplacer.Replace(strings.ToValidUTF8(text, "\ufffd"))
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}

// foldText returns text in lower case, with full-width and typographic forms made plain.
func foldText(text string) string {
	return strings.ToLower(quoteReplacer.Replace(norm.NFKC.String(text)))
}

// getNameKey returns a key that is equal for names that differ only in letter case or spacing.
func getNameKey(name string) string {
	return cleanText(foldText(name))
}

// checkName reports a cleaned name that the store would refuse.
func checkName(field api.MenuField, name string) *problem {
	if strings.ContainsFunc(name, unicode.IsControl) || strings.ContainsRune(name, utf8.RuneError) {
		return newProblem(api.MenuErrorCodeInvalidCharacter).withValue(field, name)
	}
	if utf8.RuneCountInString(name) > pos.MaxNameLength {
		return newLimitProblem(api.MenuErrorCodeTextTooLong, pos.MaxNameLength).withValue(field, name)
	}
	return nil
}

func truncateText(text string, maxLength int) string {
	length := 0
	for byteIndex := range text {
		if length == maxLength {
			return text[:byteIndex] + "…"
		}
		length++
	}
	return text
}

// isCodeFence reports the line that a chat app puts around copied text.
func isCodeFence(line string) bool {
	language, hasFence := strings.CutPrefix(strings.TrimSpace(line), "```")
	return hasFence && (language == "" || language == "csv" || language == "tsv" || language == "text")
}

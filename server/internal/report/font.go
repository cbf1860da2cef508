package report

import (
	_ "embed"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

var (
	//go:embed fonts/PlusJakartaSans-Medium.ttf
	regularFont []byte
	//go:embed fonts/PlusJakartaSans-ExtraBold.ttf
	boldFont []byte
)

// maxFontRune is the last code point that gofpdf can index. It panics on later ones, such as emoji.
const maxFontRune = 0xFFFF

// newTextCleaner returns a function that keeps accents, drops emoji and invisible characters, and
// turns letters that the font lacks into question marks. It is not safe for concurrent use.
func newTextCleaner() (func(string) string, error) {
	font, err := sfnt.Parse(regularFont)
	if err != nil {
		return nil, fmt.Errorf("parse the report font: %w", err)
	}
	var buffer sfnt.Buffer
	replaceRune := func(character rune) rune {
		glyphIndex, err := font.GlyphIndex(&buffer, character)
		switch {
		case unicode.IsSpace(character):
			return ' '
		case err == nil && glyphIndex != 0 && character <= maxFontRune && unicode.IsGraphic(character):
			return character
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return '?'
		default:
			return -1
		}
	}
	return func(text string) string {
		return strings.Join(strings.Fields(strings.Map(replaceRune, norm.NFC.String(text))), " ")
	}, nil
}

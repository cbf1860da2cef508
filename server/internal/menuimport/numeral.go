package menuimport

import (
	"math/big"
	"regexp"
	"strings"

	"awning/server/api"
)

const maxNumeralBytes = 40

// numeral is a number as written, before its separators are interpreted: "Rp 18.000,-/kg".
type numeral struct {
	// withPoint and withComma are the values under each decimal separator, or nil when the digits
	// cannot be read that way.
	withPoint, withComma *big.Rat
	hasMultiplier        bool
	// affix is the currency sign or the unit beside the digits, in lower case.
	affix string
	// perUnit is the word after a slash or "per".
	perUnit string
}

var (
	numeralPattern = regexp.MustCompile(`^(?P<minus>-)? ?(?P<prefix>\pL{0,3}\p{Sc} ?|\pL{1,4}\.? ?)?(?P<innerMinus>-)?` +
		`(?P<digits>[.,]?\d(?:[\d.,' ]*\d)?)(?P<exponent>e[+-]?\d\d?)?` +
		`(?: ?(?P<multiplier>k|rb|ribu|jt|juta)\b)?(?:[.,]-+)?` +
		`(?: ?(?P<suffix>[\pL\pM\p{Sc}]+))??(?:(?: ?/ ?| per )(?P<perUnit>\pL+))?\.?(?P<trailingMinus>-)?$`)

	pointDecimalPattern = regexp.MustCompile(`^(?:\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?$`)
	commaDecimalPattern = regexp.MustCompile(`^(?:\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,\d+)?$`)

	pointDecimalReplacer = strings.NewReplacer(",", "", "'", "", " ", "")
	commaDecimalReplacer = strings.NewReplacer(".", "", "'", "", " ", "", ",", ".")
	dashReplacer         = strings.NewReplacer("−", "-", "–", "-", "—", "-")
)

// parseNumeral reads cleaned text. It returns false when the text is not one number.
func parseNumeral(text string) (numeral, bool) {
	if len(text) > maxNumeralBytes {
		return numeral{}, false
	}
	text = dashReplacer.Replace(foldText(text))
	if strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")") {
		text = "-" + text[1:len(text)-1]
	}
	match := numeralPattern.FindStringSubmatch(text)
	if match == nil {
		return numeral{}, false
	}
	getGroup := func(name string) string { return match[numeralPattern.SubexpIndex(name)] }
	if getGroup("prefix") != "" && getGroup("suffix") != "" {
		return numeral{}, false
	}

	multiplier, hasMultiplier := multipliersByWord[getGroup("multiplier")]
	factor := big.NewRat(max(multiplier, 1), 1)
	if getGroup("minus")+getGroup("innerMinus")+getGroup("trailingMinus") != "" {
		factor.Neg(factor)
	}
	digits, exponent := getGroup("digits"), getGroup("exponent")
	readDigits := func(pattern *regexp.Regexp, replacer *strings.Replacer) *big.Rat {
		// Exponent notation has no thousands separators.
		plainDigits := replacer.Replace(digits)
		if !pattern.MatchString(digits) || exponent != "" && len(plainDigits) != len(digits) {
			return nil
		}
		value, isValid := new(big.Rat).SetString(plainDigits + exponent)
		if !isValid {
			return nil
		}
		return value.Mul(value, factor)
	}

	parsed := numeral{
		withPoint:     readDigits(pointDecimalPattern, pointDecimalReplacer),
		withComma:     readDigits(commaDecimalPattern, commaDecimalReplacer),
		hasMultiplier: hasMultiplier,
		affix:         strings.TrimRight(getGroup("prefix"), ". ") + getGroup("suffix"),
		perUnit:       getGroup("perUnit"),
	}
	return parsed, parsed.withPoint != nil || parsed.withComma != nil
}

// isAmbiguous reports a number such as 1.250, whose separator can mark decimals or thousands.
func (n numeral) isAmbiguous() bool {
	return n.withPoint != nil && n.withComma != nil && n.withPoint.Cmp(n.withComma) != 0
}

// getDecimalSeparator returns the only decimal separator that n can be read with, or "".
func (n numeral) getDecimalSeparator() api.MenuDecimalSeparator {
	switch {
	case n.withComma == nil:
		return api.MenuDecimalSeparatorPoint
	case n.withPoint == nil:
		return api.MenuDecimalSeparatorComma
	default:
		return ""
	}
}

// assumeThousands resolves an ambiguous number as a whole one: 1.250 is 1250.
func (n numeral) assumeThousands() numeral {
	if !n.isAmbiguous() {
		return n
	}
	if new(big.Rat).Abs(n.withPoint).Cmp(new(big.Rat).Abs(n.withComma)) > 0 {
		return n.assumeDecimalSeparator(api.MenuDecimalSeparatorPoint)
	}
	return n.assumeDecimalSeparator(api.MenuDecimalSeparatorComma)
}

// assumeDecimals resolves an ambiguous number as a fraction: 1.250 is one and a quarter.
func (n numeral) assumeDecimals() numeral {
	if n.assumeThousands().withPoint == nil {
		return n.assumeDecimalSeparator(api.MenuDecimalSeparatorPoint)
	}
	return n.assumeDecimalSeparator(api.MenuDecimalSeparatorComma)
}

// assumeDecimalSeparator resolves an ambiguous number, unless separator is "".
func (n numeral) assumeDecimalSeparator(separator api.MenuDecimalSeparator) numeral {
	if !n.isAmbiguous() {
		return n
	}
	switch separator {
	case api.MenuDecimalSeparatorPoint:
		n.withComma = nil
	case api.MenuDecimalSeparatorComma:
		n.withPoint = nil
	}
	return n
}

// scale returns n × 10^decimalCount, rounded half away from zero, and whether no rounding was needed.
func (n numeral) scale(decimalCount int, maxMagnitude int64) (scaled int64, isExact bool, failure *problem) {
	if n.isAmbiguous() {
		return 0, false, newProblem(api.MenuErrorCodeAmbiguousNumber)
	}
	value := n.withPoint
	if value == nil {
		value = n.withComma
	}
	powerOfTen := new(big.Int).Exp(big.NewInt(10), big.NewInt(int64(decimalCount)), nil)
	value = new(big.Rat).Mul(value, new(big.Rat).SetInt(powerOfTen))
	if new(big.Rat).Abs(value).Cmp(big.NewRat(maxMagnitude, 1)) > 0 {
		return 0, false, newLimitProblem(api.MenuErrorCodeNumberTooLarge, maxMagnitude)
	}
	rounded, _ := new(big.Int).SetString(value.FloatString(0), 10)
	return rounded.Int64(), value.IsInt(), nil
}

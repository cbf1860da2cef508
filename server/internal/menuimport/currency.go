package menuimport

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// Currency is the currency of the store that imports the menu.
type Currency struct {
	// Code is an ISO 4217 code.
	Code string
	// Exponent is the number of decimal digits in an amount.
	Exponent int
}

type currencyRules struct {
	exponent int
	// signs holds, in lower case, what people write beside an amount in this currency.
	signs []string
	// minPlausiblePrice is the smallest coin where prices are habitually written without their
	// thousands ("Es teh 5"), and 0 elsewhere.
	minPlausiblePrice int64
}

// localSigns adds the signs and words that the CLDR data lacks.
var localSigns = map[string][]string{
	"IDR": {"rupiah"},
	"INR": {"rs"},
	"JPY": {"円", "yen"},
	"CNY": {"元", "rmb"},
	"KRW": {"원"},
	"MVR": {"rf"},
	"PHP": {"p"},
	"THB": {"baht", "บาท"},
	"VND": {"đ", "d"},
}

var minPlausiblePrices = map[string]int64{"IDR": 100, "VND": 100}

// currencySignPattern matches signs that are never an ordinary word, whatever the store's currency.
var currencySignPattern = regexp.MustCompile(`^(?:[a-z]{0,2}\p{Sc}|rp|rm|idr|myr|sgd|usd|eur)$`)

func newCurrencyRules(storeCurrency Currency) currencyRules {
	signs := append([]string{storeCurrency.Code}, localSigns[storeCurrency.Code]...)
	if unit, err := currency.ParseISO(storeCurrency.Code); err == nil {
		narrowSign := message.NewPrinter(language.English).Sprint(currency.NarrowSymbol(unit))
		// A dollar is often qualified by its country: S$, US$.
		signs = append(signs, narrowSign, storeCurrency.Code[:1]+narrowSign, storeCurrency.Code[:2]+narrowSign)
	}
	for index, sign := range signs {
		signs[index] = strings.TrimSuffix(foldText(sign), ".")
	}
	return currencyRules{
		exponent:          storeCurrency.Exponent,
		signs:             signs,
		minPlausiblePrice: minPlausiblePrices[storeCurrency.Code],
	}
}

func (c currencyRules) isOwnSign(sign string) bool {
	return slices.Contains(c.signs, sign)
}

func (c currencyRules) isAnySign(sign string) bool {
	return c.isOwnSign(sign) || currencySignPattern.MatchString(sign)
}

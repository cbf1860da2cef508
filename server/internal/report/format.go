package report

import (
	"fmt"
	"math"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"awning/server/api"
)

// formatter writes numbers in the store's locale, and dates in the report's language.
type formatter struct {
	printer          *message.Printer
	currencyExponent int
	months           [12]string
}

func newFormatter(store api.Store, months [12]string) formatter {
	// The font has only Latin digits. A malformed locale gives the root locale.
	locale, _ := language.Make(store.Locale).SetTypeForKey("nu", "latn")
	return formatter{printer: message.NewPrinter(locale), currencyExponent: store.CurrencyExponent, months: months}
}

func (f formatter) formatAmount(amount int64) string {
	return f.printer.Sprint(number.Decimal(float64(amount)/math.Pow10(f.currencyExponent), number.Scale(f.currencyExponent)))
}

func (f formatter) formatCount(count int) string {
	return f.printer.Sprint(number.Decimal(count))
}

func (f formatter) formatQuantity(quantityThousandths int64) string {
	return f.printer.Sprint(number.Decimal(float64(quantityThousandths) / 1000))
}

func (f formatter) formatDayAndMonth(date time.Time) string {
	return fmt.Sprintf("%d %s", date.Day(), f.months[date.Month()-1])
}

func (f formatter) formatPeriod(period Period) string {
	formatDate := func(date time.Time) string { return fmt.Sprintf("%s %d", f.formatDayAndMonth(date), date.Year()) }
	if period.From == period.To {
		return formatDate(parseDate(period.To))
	}
	return formatDate(parseDate(period.From)) + " – " + formatDate(parseDate(period.To))
}

// parseDate takes a date that has passed validation.
func parseDate(text string) time.Time {
	date, _ := time.Parse(time.DateOnly, text)
	return date
}

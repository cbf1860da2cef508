package main

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"runtime"

	"awning/server/internal/menuimport"
)

// defaultExponent applies to the currencies that the app's table does not list.
const defaultExponent = 2

var currencyCodePattern = regexp.MustCompile(`^[A-Z]{3}$`)

// findCurrency takes the exponent from the app's table, as store setup does. The table is outside
// the Go module, so it cannot be embedded and is found relative to this source file.
func findCurrency(code string) (menuimport.Currency, error) {
	if !currencyCodePattern.MatchString(code) {
		return menuimport.Currency{}, fmt.Errorf("currency must be an ISO 4217 code, got %q", code)
	}
	_, sourcePath, _, _ := runtime.Caller(0)
	tablePath := filepath.Join(filepath.Dir(sourcePath), "../../../src/models/currencyExponents.json")
	table, err := os.ReadFile(tablePath)
	if err != nil {
		return menuimport.Currency{}, fmt.Errorf("read the currency table: %w", err)
	}
	var exponents map[string]int
	if err := json.Unmarshal(table, &exponents); err != nil {
		return menuimport.Currency{}, fmt.Errorf("parse %s: %w", tablePath, err)
	}

	exponent, isListed := exponents[code]
	if !isListed {
		exponent = defaultExponent
	}
	return menuimport.Currency{Code: code, Exponent: exponent}, nil
}

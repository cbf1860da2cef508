// Command menupreview runs the server's menu reader on a file and prints the preview as JSON.
// It exits with status 1 when the file as a whole cannot be read.
//
//	go -C server run ./dev/menupreview -currency IDR [-encoding windows-1252] FILE
package main

import (
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"awning/server/api"
	"awning/server/internal/menuimport"
)

func main() {
	if err := run(os.Args[1:], os.Stdout); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "menupreview:", err)
		os.Exit(1)
	}
}

func run(arguments []string, output io.Writer) error {
	var source api.MenuSource
	flags := flag.NewFlagSet("menupreview", flag.ContinueOnError)
	currencyCode := flags.String("currency", "IDR", "ISO 4217 `code` of the store's currency")
	flags.Func("encoding", "`code page` of a file that is not Unicode, such as windows-1252", setEnum(&source.Encoding))
	flags.Func("decimal-separator", "`point` or comma, for numbers such as 1.250", setEnum(&source.DecimalSeparator))
	source.SheetName = flags.String("sheet", "", "`name` of the workbook's sheet")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() != 1 {
		return fmt.Errorf("expected one FILE after the options, got %d arguments", flags.NArg())
	}

	currency, err := findCurrency(strings.ToUpper(*currencyCode))
	if err != nil {
		return err
	}
	data, err := readFile(flags.Arg(0))
	if err != nil {
		return err
	}
	source.Base64 = &data

	preview := menuimport.Read(source, currency)
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(preview); err != nil {
		return err
	}
	if preview.Status != api.MenuPreviewStatusRead {
		return errors.New(preview.Errors[0].Message)
	}
	return nil
}

// setEnum returns a flag parser for one of the contract's enumerations.
func setEnum[T interface {
	~string
	Valid() bool
}](target **T) func(string) error {
	return func(text string) error {
		value := T(strings.ToLower(text))
		if !value.Valid() {
			return errors.New("not one of the values in api/openapi.yaml")
		}
		*target = &value
		return nil
	}
}

// readFile stops one byte past the reader's limit, which is enough for the reader to refuse the file.
func readFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()
	return io.ReadAll(io.LimitReader(file, menuimport.MaxSourceBytes+1))
}

package main

import (
	"bytes"
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
)

func runOnFile(t *testing.T, content string, options ...string) (api.MenuPreview, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "menu.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

	var output bytes.Buffer
	err := run(append(options, path), &output)
	var preview api.MenuPreview
	require.NoError(t, json.Unmarshal(output.Bytes(), &preview))
	return preview, err
}

func TestPricesUseTheExponentOfTheAppsTable(t *testing.T) {
	for code, expected := range map[string]int64{"IDR": 500, "USD": 50_000, "KWD": 500_000} {
		t.Run(code, func(t *testing.T) {
			actual, err := runOnFile(t, "name,price\nTea,500", "-currency", code)

			require.NoError(t, err)
			assert.Equal(t, expected, *actual.Products[0].Price)
		})
	}
}

func TestFileThatIsNotUnicodeFailsWithItsCause(t *testing.T) {
	_, err := runOnFile(t, "name,price\nCr\xeape,5000")

	assert.ErrorContains(t, err, "windows-1252")
}

func TestEncodingOptionNamesTheCodePage(t *testing.T) {
	actual, err := runOnFile(t, "name,price\nCr\xeape,5000", "-encoding", "windows-1252")

	require.NoError(t, err)
	assert.Equal(t, "Crêpe", actual.Products[0].Name)
}

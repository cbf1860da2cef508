package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

func TestPreviewMenuUsesTheStoresCurrency(t *testing.T) {
	phone := apitest.StartServer(t).SignIn("owner@example.com")
	setup := postest.NewStoreSetup()
	setup.Store.Currency, setup.Store.CurrencyExponent = "USD", 2
	phone.Post("/store", setup).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.MenuPreview](phone.Post("/menu-previews", api.MenuSource{Text: new("Tea $4.50")}))

	assert.Equal(t, []api.MenuProduct{{Row: 1, Name: "Tea", Price: new(int64(450))}}, actual.Products)
}

func TestPreviewMenuReadsAFileInTheNamedCodePage(t *testing.T) {
	phone := apitest.StartServer(t).SignInWithStore("owner@example.com")
	source := api.MenuSource{Base64: new([]byte("name,price\nCr\xeape,18000")), Encoding: new(api.MenuEncodingWindows1252)}

	actual := apitest.Decode[api.MenuPreview](phone.Post("/menu-previews", source))

	require.Len(t, actual.Products, 1)
	assert.Equal(t, "Crêpe", actual.Products[0].Name)
}

func TestPreviewMenuAcceptsTheLargestFileThatTheAppSends(t *testing.T) {
	phone := apitest.StartServer(t).SignInWithStore("owner@example.com")
	const rows = "name,price\nTea,5000\n"
	content := rows + strings.Repeat(" ", 3_700_000-len(rows))

	actual := apitest.Decode[api.MenuPreview](phone.Post("/menu-previews", api.MenuSource{Base64: new([]byte(content))}))

	assert.Len(t, actual.Products, 1)
}

func TestPreviewMenuRefusesAnInvalidSource(t *testing.T) {
	phone := apitest.StartServer(t).SignInWithStore("owner@example.com")

	for _, source := range []map[string]any{
		{},
		{"text": "Tea 5000", "base64": "VGVh"},
		{"base64": "not base64"},
		{"base64": "VGVh", "encoding": "ebcdic"},
	} {
		phone.Post("/menu-previews", source).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

package httpapi_test

import (
	"net/http"
	"testing"

	"awning/server/internal/apitest"
)

func TestHealthChecksNeedNoToken(t *testing.T) {
	client := apitest.StartServer(t).NewClient()

	client.Get("/health/live").RequireStatus(http.StatusNoContent)
	client.Get("/health/ready").RequireStatus(http.StatusNoContent)
}

package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/mail"
	"awning/server/internal/postgres/postgrestest"
)

func TestMissingDatabaseIsCreated(t *testing.T) {
	databaseURL := postgrestest.CreateDatabase(t)
	require.NoError(t, dropDatabase(t.Context(), databaseURL))
	require.Error(t, postgrestest.Connect(t, databaseURL).Ping())

	require.NoError(t, createDatabaseIfMissing(t.Context(), databaseURL))

	assert.NoError(t, postgrestest.Connect(t, databaseURL).Ping())
}

func TestUnreachablePostgresGivesOneLineWithoutThePassword(t *testing.T) {
	address := "127.0.0.1:" + postgrestest.FindFreePort(t)

	err := createDatabaseIfMissing(t.Context(), "postgres://sari:hunter2@"+address+"/awning")

	assert.EqualError(t, err, "PostgreSQL at "+address+" is unreachable. Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/awning")
}

func TestMailerPrintsAndServesTheCode(t *testing.T) {
	var output strings.Builder
	mailer := &consoleMailer{output: &output}
	require.NoError(t, mailer.Send(t.Context(), mail.ComposeCodeMessage("sari@example.com", mail.PurposeSignIn, api.LanguageID, "042917", time.Minute)))
	response := httptest.NewRecorder()

	mailer.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/dev/mail?email=Sari@example.com", nil))

	var body struct{ Code string }
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	assert.Equal(t, "042917", body.Code)
	assert.Contains(t, output.String(), "042917")
}

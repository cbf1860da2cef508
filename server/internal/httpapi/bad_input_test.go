package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/apitest"
)

var (
	badJSONValues = []string{
		`null`, `true`, `-1`, `1.5`, `1e400`, `9223372036854775808`, `[]`, `[null]`, `{}`, `""`, `" "`,
		`"\u0000 with a NUL character"`, `"\ud800 lone surrogate"`, "\"\xff invalid UTF-8\"", `"'); -- ? @a $1"`,
		`"0000-00-00"`, `"0000-01-01T00:00:00+23:59"`, `"` + uuid.Nil.String() + `"`, `"` + strings.Repeat("x", 2000) + `"`,
	}
	badBodies = []string{``, `{`, `null`, `[]`, `""`, "\x00", "\ufeff{}", strings.Repeat("[", 20_000)}
	// badQueryValues are already escaped.
	badQueryValues = []string{
		"", "%00", "%ff", "%zz", "-1", "1.5", "9223372036854775807", "9223372036854775808", "%27%25_%5C",
		"0000-01-01", "9999-12-31", "2027-02-30", strings.Repeat("9", 70), strings.Repeat("x", 2000),
	}
)

// listJSONMutations returns copies of value in which one node is replaced with a bad value.
func listJSONMutations(value any) []any {
	var mutations []any
	for _, badValue := range badJSONValues {
		mutations = append(mutations, json.RawMessage(badValue))
	}
	switch value := value.(type) {
	case map[string]any:
		for name, child := range value {
			for _, mutatedChild := range listJSONMutations(child) {
				mutation := maps.Clone(value)
				mutation[name] = mutatedChild
				mutations = append(mutations, mutation)
			}
		}
	case []any:
		if len(value) > 0 {
			for _, mutatedChild := range listJSONMutations(value[0]) {
				mutations = append(mutations, append([]any{mutatedChild}, value[1:]...))
			}
		}
	}
	return mutations
}

func listBadBodies(t *testing.T, validBody any) []string {
	t.Helper()
	document, err := json.Marshal(validBody)
	require.NoError(t, err)
	var tree any
	require.NoError(t, json.Unmarshal(document, &tree))
	bodies := slices.Clone(badBodies)
	for _, mutation := range listJSONMutations(tree) {
		document, err := json.Marshal(mutation)
		require.NoError(t, err)
		bodies = append(bodies, string(document))
	}
	return bodies
}

// listBadPaths returns copies of validPath in which one id or one of queryNames has a bad value.
func listBadPaths(t *testing.T, validPath string, queryNames []string) []string {
	t.Helper()
	parsed, err := url.Parse(validPath)
	require.NoError(t, err)
	var paths []string
	for _, name := range queryNames {
		others := parsed.Query()
		others.Del(name)
		for _, value := range badQueryValues {
			paths = append(paths, parsed.Path+"?"+others.Encode()+"&"+name+"="+value)
		}
	}
	for segment := range strings.SplitSeq(parsed.Path, "/") {
		if uuid.Validate(segment) == nil {
			for _, value := range []string{"1", "%00", "%ff", "%2F", uuid.Nil.String()} {
				paths = append(paths, strings.Replace(validPath, segment, value, 1))
			}
		}
	}
	return paths
}

func TestBadInputNeverCausesAServerError(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Environment{
		"LIMIT_REFERRAL_CLAIMS_PER_USER_PER_HOUR":   "1000",
		"LIMIT_REFERRAL_CLAIMS_PER_CLIENT_PER_HOUR": "1000",
		"LIMIT_FEEDBACK_PER_USER_PER_HOUR":          "1000",
	})
	fixture := createStoreFixture(server, sariEmail, "Soto Sari")
	requests := buildSampleRequests(fixture)
	requests["login"] = sampleRequest{method: http.MethodPost, path: "/auth/login", body: api.LoginRequest{
		Email: budiEmail, Code: new(wrongCode), DeviceID: new(uuid.New()), DeviceName: new("Phone"), Language: new(api.LanguageEn),
	}}

	for _, operation := range listOperations(t) {
		request, hasSample := requests[operation.id]
		if !hasSample {
			continue
		}
		for _, path := range listBadPaths(t, request.path, operation.queryNames) {
			assert.Less(t, fixture.client.Send(request.method, path, request.body).Status, 500, "%.200s", path)
		}
		if request.body != nil {
			for _, body := range listBadBodies(t, request.body) {
				assert.Less(t, fixture.client.Send(request.method, request.path, body).Status, 500, "%s: %.600q", operation.id, body)
			}
		}
	}
	fixture.client.Get("/devices").RequireStatus(http.StatusOK)
}

func TestBodyOfAnotherMediaTypeIsRefused(t *testing.T) {
	client := apitest.StartServer(t).NewClient()

	for _, contentType := range []string{"text/plain", "application/x-www-form-urlencoded", "multipart/form-data; boundary=x"} {
		client.Header.Set("Content-Type", contentType)

		client.Post("/auth/login", "email=sari@example.com").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/server/api"
)

var httpClient = &http.Client{Timeout: time.Minute}

// Client calls the server as one device. Its Session is empty until it signs in.
type Client struct {
	api.Session
	BaseURL string
	// Header is added to every request.
	Header http.Header

	t testing.TB
}

// Response is a fully read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client without a token.
func (server *Server) NewClient() *Client {
	return &Client{BaseURL: server.URL, Header: http.Header{}, t: server.t}
}

// WithBaseURL returns a copy of the client that calls another replica.
func (client *Client) WithBaseURL(baseURL string) *Client {
	clone := *client
	clone.BaseURL = baseURL
	return &clone
}

// WithToken returns a copy of the client that sends another token.
func (client *Client) WithToken(token string) *Client {
	clone := *client
	clone.Token = token
	return &clone
}

// Get sends a GET request. The path may have a query.
func (client *Client) Get(path string) Response {
	client.t.Helper()
	return client.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (client *Client) Post(path string, body any) Response {
	client.t.Helper()
	return client.Send(http.MethodPost, path, body)
}

// Send sends a request. A string or []byte body is sent as it is, and any other value as JSON.
func (client *Client) Send(method, path string, body any) Response {
	client.t.Helper()
	response, err := client.TrySend(method, path, body)
	require.NoError(client.t, err)
	return response
}

// TrySend is Send for a request that may get no response.
func (client *Client) TrySend(method, path string, body any) (Response, error) {
	content, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(client.t.Context(), method, client.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	request.Header = client.Header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: client.t}, err
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case string:
		return []byte(body), nil
	case []byte:
		return body, nil
	default:
		return json.Marshal(body)
	}
}

// RequireStatus fails the test unless the response has the expected status.
func (response Response) RequireStatus(expected int) {
	response.t.Helper()
	require.Equal(response.t, expected, response.Status, "response body: %.500s", response.Body)
}

// RequireError fails the test unless the response is the expected failure, which it returns.
func (response Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var failure api.Error
	require.NoError(response.t, json.Unmarshal(response.Body, &failure), "response body: %.500s", response.Body)
	require.Equal(response.t, expectedCode, failure.Code, failure.Message)
	return failure
}

// Decode returns the JSON body of a response that must have status 200.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

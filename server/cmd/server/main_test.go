package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServerRefusesToStartWithoutItsSecret(t *testing.T) {
	t.Setenv("JWT_SECRET", "")

	assert.ErrorContains(t, runServer(), "JWT_SECRET")
}

func TestServerLinksNoDevelopmentCode(t *testing.T) {
	dependencies, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(dependencies), "awning/server/internal/httpapi")
	assert.NotRegexp(t, `awning/server/(dev|.*test)\b|miniredis|go-smtp`, string(dependencies))
}

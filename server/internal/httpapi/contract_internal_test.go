package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByErrorCode, api.ErrorCode(code.(string)))
	}
}

func TestEveryPolicyNamesAnOperation(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var operationIDs []string
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}

	for operationID := range policyByOperationID {
		assert.Contains(t, operationIDs, operationID)
	}
}

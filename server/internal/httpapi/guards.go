package httpapi

import (
	"cmp"
	"context"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	fibermiddleware "github.com/oapi-codegen/fiber-middleware"

	"awning/server/api"
	"awning/server/internal/pos"
)

const (
	defaultRequestTimeout = 15 * time.Second
	fileRequestTimeout    = 2 * time.Minute
	smallBodyBytes        = 32 * 1024
)

// operationPolicy holds an operation's exceptions to the default guards.
type operationPolicy struct {
	timeout               time.Duration
	maxBodyBytes          int
	allowsMissingStore    bool
	allowsPendingDeletion bool
	skipsValidation       bool
	readsSubprotocolToken bool
	// isSheddable marks the requests that phones send, and retry, without a user waiting.
	isSheddable bool
}

var policyByOperationID = map[string]operationPolicy{
	"checkReadiness":        {timeout: 2 * time.Second},
	"renewToken":            {allowsMissingStore: true},
	"resetPin":              {allowsMissingStore: true},
	"createStore":           {allowsMissingStore: true},
	"claimReferral":         {allowsMissingStore: true},
	"sendFeedback":          {allowsMissingStore: true},
	"listDevices":           {allowsMissingStore: true},
	"signOutDevice":         {allowsMissingStore: true},
	"cancelAccountDeletion": {allowsMissingStore: true, allowsPendingDeletion: true},
	"openSocket":            {readsSubprotocolToken: true, isSheddable: true},
	"pullChanges":           {isSheddable: true},
	"lookUpRecords":         {isSheddable: true},
	// The validator would refuse a whole push for one bad row.
	"pushRows":           {maxBodyBytes: maxBodyBytes, skipsValidation: true, isSheddable: true},
	"uploadPhoto":        {maxBodyBytes: 1_000_000},
	"previewMenu":        {maxBodyBytes: maxBodyBytes, timeout: fileRequestTimeout},
	"exportTransactions": {timeout: fileRequestTimeout},
	"getSalesReport":     {timeout: fileRequestTimeout},
	"renderSalesReport":  {timeout: fileRequestTimeout},
}

// registerGuards puts limits, authentication and validation before each operation of the contract.
// Guards are per route, so an unknown path is a 404 and a new operation is protected by default.
func (h *handler) registerGuards(app *fiber.App) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	// The validator must not repeat the check of the token.
	spec.Security = nil
	validateRequest := fibermiddleware.OapiRequestValidator(spec)
	toFiberPath := strings.NewReplacer("{", ":", "}", "")
	shedLoad := newLoadShedder(h.Settings.Limits.ConcurrentSyncRequests)

	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			policy := policyByOperationID[operation.OperationID]
			guards := []fiber.Handler{h.newRequestLimits(policy)}
			if policy.isSheddable {
				guards = append(guards, shedLoad)
			}
			if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
				guards = append(guards, h.newAuthentication(policy)...)
			}
			hasInput := operation.RequestBody != nil || len(operation.Parameters)+len(pathItem.Parameters) > 0
			if hasInput && !policy.skipsValidation {
				guards = append(guards, validateRequest)
			}
			app.Add(method, toFiberPath.Replace(path), guards...)
			if method == fiber.MethodGet {
				// Fiber also routes HEAD to a GET handler.
				app.Head(toFiberPath.Replace(path), guards...)
			}
		}
	}
	return nil
}

// newRequestLimits applies the policy's body limit and starts the request's context.
func (h *handler) newRequestLimits(policy operationPolicy) fiber.Handler {
	bodyLimit := cmp.Or(policy.maxBodyBytes, smallBodyBytes)
	timeout := cmp.Or(policy.timeout, defaultRequestTimeout)
	return func(c *fiber.Ctx) error {
		if bodySize := len(c.BodyRaw()); bodySize > bodyLimit {
			return pos.Errorf(api.ErrorCodePayloadTooLarge, "request body must be at most %d bytes, got %d", bodyLimit, bodySize)
		}
		ctx, cancel := context.WithTimeout(c.UserContext(), timeout)
		defer cancel()
		c.SetUserContext(context.WithValue(ctx, clientKeyContextKey{}, h.getClientKey(c)))
		return c.Next()
	}
}

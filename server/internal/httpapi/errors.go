package httpapi

import (
	"errors"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/postgres"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:         http.StatusBadRequest,
	api.ErrorCodeInvalidEmail:           http.StatusBadRequest,
	api.ErrorCodeRangeTooLong:           http.StatusBadRequest,
	api.ErrorCodeStoreNameMismatch:      http.StatusBadRequest,
	api.ErrorCodeInvalidCode:            http.StatusUnauthorized,
	api.ErrorCodeExpiredCode:            http.StatusUnauthorized,
	api.ErrorCodeUnauthorized:           http.StatusUnauthorized,
	api.ErrorCodeDeletionPending:        http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:         http.StatusUnauthorized,
	api.ErrorCodeProRequired:            http.StatusForbidden,
	api.ErrorCodeNotFound:               http.StatusNotFound,
	api.ErrorCodeReferralUnknown:        http.StatusNotFound,
	api.ErrorCodeStoreRequired:          http.StatusConflict,
	api.ErrorCodeSyncEpochChanged:       http.StatusConflict,
	api.ErrorCodeReferralOwn:            http.StatusConflict,
	api.ErrorCodeReferralAlreadyClaimed: http.StatusConflict,
	api.ErrorCodePayloadTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedEncoding:    http.StatusUnsupportedMediaType,
	api.ErrorCodeRateLimited:            http.StatusTooManyRequests,
	api.ErrorCodeInternal:               http.StatusInternalServerError,
	api.ErrorCodeMailUnavailable:        http.StatusServiceUnavailable,
	api.ErrorCodeUnavailable:            http.StatusServiceUnavailable,
}

// handleProtocolError answers a request that could not be read, and whose connection closes next.
// logRequest handles the errors of all other requests.
func (h *handler) handleProtocolError(c *fiber.Ctx, err error) error {
	requestLingeringClose(c)
	// Fiber reports a connection that broke mid-request as a 502.
	if errors.Is(err, fiber.ErrBadGateway) {
		err = fiber.ErrRequestTimeout
	}
	return h.handleError(c, err)
}

// handleError writes every failure in the contract's Error shape.
func (h *handler) handleError(c *fiber.Ctx, err error) error {
	failure, status := classifyError(err)
	if status >= http.StatusInternalServerError {
		h.Logger.Error("request failed", "route", c.Route().Path, "error", err)
	}
	body := api.Error{Code: failure.Code, Message: failure.Message}
	if failure.SyncEpoch != "" {
		body.SyncEpoch = &failure.SyncEpoch
	}
	if failure.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(failure.RetryAfter.Seconds())))
	}
	return c.Status(status).JSON(body)
}

// classifyError never copies the text of an unexpected error, which can hold SQL or stored data.
func classifyError(err error) (*pos.Error, int) {
	if failure, ok := errors.AsType[*pos.Error](err); ok {
		return failure, statusByErrorCode[failure.Code]
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < http.StatusInternalServerError {
		return classifyFiberError(fiberError), fiberError.Code
	}
	if postgres.IsUnavailable(err) {
		return pos.Errorf(api.ErrorCodeUnavailable, "the database is unavailable; retry later"), http.StatusServiceUnavailable
	}
	return pos.Errorf(api.ErrorCodeInternal, "internal server error"), http.StatusInternalServerError
}

func classifyFiberError(fiberError *fiber.Error) *pos.Error {
	switch fiberError.Code {
	case http.StatusNotFound:
		return pos.Errorf(api.ErrorCodeNotFound, "no route matches the path")
	case http.StatusRequestEntityTooLarge:
		return pos.Errorf(api.ErrorCodePayloadTooLarge, "request body must be at most %d bytes", maxBodyBytes)
	default:
		return pos.Errorf(api.ErrorCodeInvalidRequest, "%.300s", fiberError.Message)
	}
}

package pos

import (
	"errors"
	"fmt"
	"time"

	"awning/server/api"
)

// Error is a failure that the client is told about. Any other error is reported as internal.
type Error struct {
	Code    api.ErrorCode
	Message string
	// SyncEpoch is the current epoch, set with sync_epoch_changed.
	SyncEpoch string
	// RetryAfter is the time until the limit resets, set with rate_limited.
	RetryAfter time.Duration
	// Cause is logged, and never sent to the client.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Errorf returns an Error with a formatted message.
func Errorf(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// GetErrorCode returns the code of the Error in err's chain, or "" if there is none.
func GetErrorCode(err error) api.ErrorCode {
	if domainError, ok := errors.AsType[*Error](err); ok {
		return domainError.Code
	}
	return ""
}

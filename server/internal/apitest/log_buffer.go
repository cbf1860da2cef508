package apitest

import (
	"strings"
	"sync"
)

// logBuffer is an io.Writer that can be read while the server writes to it.
type logBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (buffer *logBuffer) Write(content []byte) (int, error) {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.builder.Write(content)
}

func (buffer *logBuffer) String() string {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.builder.String()
}

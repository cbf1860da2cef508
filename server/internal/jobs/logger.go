package jobs

import (
	"fmt"
	"log/slog"
)

// asynqLogger sends asynq's messages to slog.
type asynqLogger struct {
	logger *slog.Logger
}

func (adapter asynqLogger) Debug(args ...any) { adapter.logger.Debug(fmt.Sprint(args...)) }
func (adapter asynqLogger) Info(args ...any)  { adapter.logger.Debug(fmt.Sprint(args...)) }
func (adapter asynqLogger) Warn(args ...any)  { adapter.logger.Warn(fmt.Sprint(args...)) }
func (adapter asynqLogger) Error(args ...any) { adapter.logger.Error(fmt.Sprint(args...)) }
func (adapter asynqLogger) Fatal(args ...any) { panic(fmt.Sprint(args...)) }

package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"awning/server/internal/mail"
	"awning/server/internal/postgres"
)

// feedbackLeaseDuration is longer than any send, and is the delay before a failed one is retried.
const feedbackLeaseDuration = 5 * time.Minute

// Tasks holds the background work. Every task may run on several replicas at once.
type Tasks struct {
	Accounts         *postgres.AccountRepository
	Codes            *postgres.CodeRepository
	RateLimitWindows *postgres.RateLimitRepository
	Feedback         *postgres.FeedbackRepository
	Mailer           mail.Sender
	FeedbackAddress  string
}

func (tasks *Tasks) listHandlers() map[string]func(context.Context) error {
	return map[string]func(context.Context) error{
		"accounts:purge":   tasks.PurgeAccounts,
		"feedback:forward": tasks.ForwardFeedback,
		"expired:delete":   tasks.DeleteExpiredRows,
	}
}

// PurgeAccounts deletes every account whose purge is due, each in its own transaction.
func (tasks *Tasks) PurgeAccounts(ctx context.Context) error {
	for {
		wasPurged, err := tasks.Accounts.PurgeDueAccount(ctx)
		if err != nil || !wasPurged {
			return err
		}
	}
}

// ForwardFeedback mails every pending message to FeedbackAddress. It stops at the first failure.
func (tasks *Tasks) ForwardFeedback(ctx context.Context) error {
	for {
		pending, err := tasks.Feedback.LeasePendingFeedback(ctx, feedbackLeaseDuration)
		if err != nil || pending == nil {
			return err
		}
		message := mail.ComposeFeedbackMessage(tasks.FeedbackAddress, pending.AuthorEmail, pending.Feedback)
		if err := tasks.Mailer.Send(ctx, message); err != nil {
			return fmt.Errorf("forward feedback %s: %w", pending.ID, err)
		}
		if err := tasks.Feedback.MarkFeedbackForwarded(ctx, pending); err != nil {
			return err
		}
	}
}

// DeleteExpiredRows deletes expired codes and rate limit windows.
func (tasks *Tasks) DeleteExpiredRows(ctx context.Context) error {
	return errors.Join(tasks.Codes.DeleteExpiredCodes(ctx), tasks.RateLimitWindows.DeleteExpiredWindows(ctx))
}

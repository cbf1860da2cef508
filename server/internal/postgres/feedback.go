package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"awning/server/api"
)

// PendingFeedback is a message that has not been forwarded yet.
type PendingFeedback struct {
	api.Feedback
	UserID      uuid.UUID
	AuthorEmail string
}

// FeedbackRepository stores feedback, and is the durable queue of the job that forwards it.
type FeedbackRepository struct {
	database *Database
}

// NewFeedbackRepository returns a repository on database.
func NewFeedbackRepository(database *Database) *FeedbackRepository {
	return &FeedbackRepository{database: database}
}

// SaveFeedback stores a message. A repeated id changes nothing.
func (repository *FeedbackRepository) SaveFeedback(ctx context.Context, userID uuid.UUID, feedback api.Feedback) error {
	err := repository.database.orm.WithContext(ctx).
		Exec(`INSERT INTO feedback (user_id, id, category, message) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`,
			userID, feedback.ID, string(feedback.Category), feedback.Message).Error
	if err != nil {
		return fmt.Errorf("save feedback: %w", err)
	}
	return nil
}

// LeasePendingFeedback returns the oldest due message, or nil, and hides it from other callers
// for leaseDuration. A message that is not marked forwarded becomes due again afterwards.
func (repository *FeedbackRepository) LeasePendingFeedback(ctx context.Context, leaseDuration time.Duration) (*PendingFeedback, error) {
	var pending PendingFeedback
	result := repository.database.orm.WithContext(ctx).Raw(`
		WITH due AS (
			SELECT user_id, id FROM feedback WHERE forwarded_at IS NULL AND next_attempt_at <= now()
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		UPDATE feedback SET next_attempt_at = now() + make_interval(secs => ?)
		FROM due JOIN users ON users.id = due.user_id
		WHERE feedback.user_id = due.user_id AND feedback.id = due.id
		RETURNING feedback.user_id, feedback.id, category, message, users.email AS author_email`,
		leaseDuration.Seconds()).Scan(&pending)
	if result.Error != nil {
		return nil, fmt.Errorf("lease feedback: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &pending, nil
}

// MarkFeedbackForwarded removes a message from the queue.
func (repository *FeedbackRepository) MarkFeedbackForwarded(ctx context.Context, pending *PendingFeedback) error {
	err := repository.database.orm.WithContext(ctx).
		Exec(`UPDATE feedback SET forwarded_at = now() WHERE user_id = ? AND id = ?`, pending.UserID, pending.ID).Error
	if err != nil {
		return fmt.Errorf("mark feedback forwarded: %w", err)
	}
	return nil
}

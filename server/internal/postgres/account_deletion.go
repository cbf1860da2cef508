package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/internal/pos"
)

// ScheduleDeletion sets the time of the purge, and signs every device out.
func (repository *AccountRepository) ScheduleDeletion(ctx context.Context, userID uuid.UUID) error {
	err := repository.database.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`UPDATE users SET purge_at = coalesce(purge_at, now() + make_interval(secs => ?)) WHERE id = ?`,
			pos.PurgeDelay.Seconds(), userID).Error
		if err != nil {
			return err
		}
		return tx.Exec(`UPDATE devices SET session_id = NULL WHERE user_id = ?`, userID).Error
	})
	if err != nil {
		return fmt.Errorf("schedule deletion: %w", err)
	}
	return nil
}

// CancelDeletion clears the time of the purge. Devices that were signed out stay signed out.
func (repository *AccountRepository) CancelDeletion(ctx context.Context, userID uuid.UUID) error {
	if err := repository.database.orm.WithContext(ctx).Exec(`UPDATE users SET purge_at = NULL WHERE id = ?`, userID).Error; err != nil {
		return fmt.Errorf("cancel deletion: %w", err)
	}
	return nil
}

// PurgeDueAccount deletes one account whose purge is due, and reports whether there was one. Every
// table of a user or store cascades from users. Replicas that run it together take different users.
func (repository *AccountRepository) PurgeDueAccount(ctx context.Context) (bool, error) {
	result := repository.database.orm.WithContext(ctx).Exec(`
		WITH due AS (
			SELECT id FROM users WHERE purge_at <= now() ORDER BY purge_at LIMIT 1 FOR UPDATE SKIP LOCKED
		), purged AS (
			DELETE FROM users WHERE id IN (SELECT id FROM due) RETURNING id, email
		), purged_codes AS (
			DELETE FROM one_time_codes WHERE email IN (SELECT email FROM purged)
		)
		INSERT INTO account_tombstones SELECT sha256(uuid_send(id)) FROM purged`)
	if result.Error != nil {
		return false, fmt.Errorf("purge account: %w", result.Error)
	}
	return result.RowsAffected > 0, nil
}

package postgres

import (
	"context"
	"crypto/subtle"
	"fmt"
	"time"

	"gorm.io/gorm"

	"awning/server/api"
	"awning/server/internal/pos"
)

// OneTimeCode is a mailed code. An address has at most one for each purpose.
type OneTimeCode struct {
	Email   string
	Purpose string
	Hash    string
}

// CodeRepository stores the hashes of mailed codes.
type CodeRepository struct {
	database *Database
}

// NewCodeRepository returns a repository on database.
func NewCodeRepository(database *Database) *CodeRepository {
	return &CodeRepository{database: database}
}

// SaveCode replaces the earlier code of the same address and purpose.
func (repository *CodeRepository) SaveCode(ctx context.Context, code OneTimeCode, lifetime time.Duration) error {
	err := repository.database.orm.WithContext(ctx).Exec(`
		INSERT INTO one_time_codes (email, purpose, code_hash, expires_at)
		VALUES (?, ?, ?, now() + make_interval(secs => ?))
		ON CONFLICT (email, purpose) DO UPDATE
		SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
		code.Email, code.Purpose, code.Hash, lifetime.Seconds()).Error
	if err != nil {
		return fmt.Errorf("save code: %w", err)
	}
	return nil
}

// ConsumeCode deletes a matching code. Otherwise it counts the attempt, and returns invalid_code
// or expired_code. The row lock keeps the count exact under simultaneous attempts.
func (repository *CodeRepository) ConsumeCode(ctx context.Context, code OneTimeCode, maxAttemptCount int) error {
	var refusal error
	err := repository.database.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var stored struct {
			CodeHash     string
			AttemptCount int
			IsExpired    bool
		}
		err := tx.Raw(`
			UPDATE one_time_codes SET attempt_count = attempt_count + 1 WHERE email = ? AND purpose = ?
			RETURNING code_hash, attempt_count, expires_at <= now() AS is_expired`,
			code.Email, code.Purpose).Scan(&stored).Error
		switch {
		case err != nil:
			return err
		case stored.IsExpired || stored.AttemptCount > maxAttemptCount:
			refusal = pos.Errorf(api.ErrorCodeExpiredCode, "code has expired or used its %d attempts", maxAttemptCount)
			return nil
		case subtle.ConstantTimeCompare([]byte(stored.CodeHash), []byte(code.Hash)) != 1:
			refusal = pos.Errorf(api.ErrorCodeInvalidCode, "code does not match the latest mailed code")
			return nil
		}
		return tx.Exec(`DELETE FROM one_time_codes WHERE email = ? AND purpose = ?`, code.Email, code.Purpose).Error
	})
	if err != nil {
		return fmt.Errorf("consume code: %w", err)
	}
	return refusal
}

// DeleteExpiredCodes keeps a code for an hour past its expiry, so a late attempt is told the cause.
func (repository *CodeRepository) DeleteExpiredCodes(ctx context.Context) error {
	err := repository.database.orm.WithContext(ctx).
		Exec(`DELETE FROM one_time_codes WHERE expires_at < now() - interval '1 hour'`).Error
	if err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	return nil
}

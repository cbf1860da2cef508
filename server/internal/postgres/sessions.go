package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/internal/pos"
)

// maxUserInsertAttemptCount bounds the retries after a collision of referral codes.
const maxUserInsertAttemptCount = 5

// SessionState is what the database knows about a token's user and device.
type SessionState struct {
	pos.Identity
	// IsActive is true while the token's session is the device's current one.
	IsActive          bool
	IsDeletionPending bool
	// IsPurged is true only with a tombstone. A user that is merely unknown has neither flag.
	IsPurged bool
}

// StartSession signs a device in, revoking its earlier tokens, and creates the user if necessary.
// It also returns the revision that a new device raised.
func (repository *AccountRepository) StartSession(ctx context.Context, email string, deviceID uuid.UUID, deviceName string) (pos.Session, []pos.StoreRevision, error) {
	session := pos.Session{ID: uuid.New(), DeviceID: deviceID}
	var revisions []pos.StoreRevision
	err := repository.database.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var err error
		if session.UserID, err = lockOrCreateUser(tx, email); err != nil {
			return err
		}
		update := tx.Exec(`
			UPDATE devices SET session_id = ?, name = ?, signed_in_at = now(), last_seen_at = now()
			WHERE user_id = ? AND id = ?`, session.ID, deviceName, session.UserID, deviceID)
		if update.Error != nil || update.RowsAffected == 1 {
			return update.Error
		}
		err = tx.Exec(`
			INSERT INTO devices (user_id, id, name, session_id, number)
			SELECT ?, ?, ?, ?, coalesce(max(number), 0) + 1 FROM devices WHERE user_id = ?`,
			session.UserID, deviceID, deviceName, session.ID, session.UserID).Error
		if err != nil {
			return err
		}
		revisions, err = raiseOwnerRevision(tx, session.UserID)
		return err
	})
	if err != nil {
		return pos.Session{}, nil, fmt.Errorf("start session: %w", err)
	}
	return session, revisions, nil
}

func lockOrCreateUser(tx *gorm.DB, email string) (uuid.UUID, error) {
	for range maxUserInsertAttemptCount {
		err := tx.Exec(`INSERT INTO users (id, email, referral_code) VALUES (?, ?, ?) ON CONFLICT DO NOTHING`,
			uuid.New(), email, pos.GenerateReferralCode()).Error
		if err != nil {
			return uuid.Nil, err
		}
		var user struct{ ID uuid.UUID }
		result := tx.Raw(`SELECT id FROM users WHERE email = ? FOR NO KEY UPDATE`, email).Scan(&user)
		if result.Error != nil || result.RowsAffected == 1 {
			return user.ID, result.Error
		}
	}
	return uuid.Nil, fmt.Errorf("referral_code collided in %d attempts", maxUserInsertAttemptCount)
}

// GetSessionState runs on every authenticated request, so its usual path is one indexed query.
// It uses Find, because GORM's Scan formats the statement for its logger on every call.
func (repository *AccountRepository) GetSessionState(ctx context.Context, session pos.Session) (SessionState, error) {
	orm := repository.database.orm.WithContext(ctx)
	var row struct {
		SessionState
		IsLastSeenStale bool
	}
	result := orm.Raw(`
		SELECT users.id AS user_id, users.email, devices.id AS device_id,
			stores.id AS store_id, stores.revision AS store_revision,
			users.pro_until > now() AS is_pro,
			users.purge_at IS NOT NULL AS is_deletion_pending,
			devices.session_id = ? AS is_active,
			devices.last_seen_at < now() - interval '5 minutes' AS is_last_seen_stale,
			`+syncEpochSQL+` AS sync_epoch
		FROM users
		LEFT JOIN devices ON devices.user_id = users.id AND devices.id = ?
		LEFT JOIN stores ON stores.owner_id = users.id
		WHERE users.id = ?`, session.ID, session.DeviceID, session.UserID).Find(&row)
	err := result.Error
	if err == nil && result.RowsAffected == 0 {
		err = orm.Raw(`SELECT EXISTS (SELECT FROM account_tombstones WHERE user_id_hash = sha256(uuid_send(?)))`,
			session.UserID).Scan(&row.IsPurged).Error
	}
	if err == nil && row.IsActive && row.SyncEpoch == "" {
		row.SyncEpoch, err = repository.database.GetSyncEpoch(ctx)
	}
	if err == nil && row.IsActive && row.IsLastSeenStale {
		err = orm.Exec(`UPDATE devices SET last_seen_at = now() WHERE user_id = ? AND id = ?`,
			session.UserID, session.DeviceID).Error
	}
	if err != nil {
		return SessionState{}, fmt.Errorf("load session state: %w", err)
	}
	return row.SessionState, nil
}

package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/api"
	"awning/server/internal/pos"
)

// AccountRepository stores users and their devices, referral claims and deletion requests.
//
// Its transactions lock users before stores, and several users in id order, so they cannot deadlock.
type AccountRepository struct {
	database *Database
}

// NewAccountRepository returns a repository on database.
func NewAccountRepository(database *Database) *AccountRepository {
	return &AccountRepository{database: database}
}

// GetAccount returns the account as one of its devices sees it.
func (repository *AccountRepository) GetAccount(ctx context.Context, userID, deviceID uuid.UUID) (api.Account, error) {
	return loadAccount(repository.database.orm.WithContext(ctx), userID, deviceID)
}

// loadAccount reads the account in tx, so a pull can take it from the snapshot of its changes.
func loadAccount(tx *gorm.DB, userID, deviceID uuid.UUID) (api.Account, error) {
	var row struct {
		Email              string
		ReferralCode       string
		ProUntil           *time.Time
		PurgeAt            *time.Time
		HasClaimedReferral bool
		HasStore           bool
		DeviceNumber       int
		DeviceCount        int
	}
	result := tx.Raw(`
		SELECT users.email, users.referral_code, users.pro_until, users.purge_at,
			EXISTS (SELECT FROM referral_claims WHERE claimer_id = users.id) AS has_claimed_referral,
			EXISTS (SELECT FROM stores WHERE owner_id = users.id) AS has_store,
			devices.number AS device_number,
			(SELECT max(number) FROM devices WHERE user_id = users.id) AS device_count
		FROM users JOIN devices ON devices.user_id = users.id
		WHERE users.id = ? AND devices.id = ?`, userID, deviceID).Find(&row)
	if result.Error != nil {
		return api.Account{}, fmt.Errorf("load account: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return api.Account{}, pos.Errorf(api.ErrorCodeUnauthorized, "user %s has no device %s", userID, deviceID)
	}
	return api.Account{
		UserID:             userID,
		Email:              row.Email,
		ReferralCode:       row.ReferralCode,
		HasClaimedReferral: row.HasClaimedReferral,
		ProUntil:           row.ProUntil,
		PurgeAt:            row.PurgeAt,
		HasStore:           row.HasStore,
		DeviceID:           deviceID,
		DeviceLetter:       pos.FormatDeviceLetter(row.DeviceNumber),
		DeviceCount:        row.DeviceCount,
	}, nil
}

// raiseOwnerRevision records a change to the account. It returns no revision without a store.
func raiseOwnerRevision(tx *gorm.DB, ownerID uuid.UUID) ([]pos.StoreRevision, error) {
	var revisions []pos.StoreRevision
	err := tx.Raw(`UPDATE stores SET revision = revision + 1 WHERE owner_id = ? RETURNING id AS store_id, revision`, ownerID).
		Scan(&revisions).Error
	if err != nil {
		return nil, fmt.Errorf("raise store revision: %w", err)
	}
	return revisions, nil
}

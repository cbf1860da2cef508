package postgres

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/api"
	"awning/server/internal/pos"
)

// ClaimReferral extends PRO for the claimer and the code's owner, and returns the raised revisions.
func (repository *AccountRepository) ClaimReferral(ctx context.Context, claimerID uuid.UUID, code string) ([]pos.StoreRevision, error) {
	var revisions []pos.StoreRevision
	err := repository.database.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		ownerID, err := lockReferralUsers(tx, claimerID, code)
		if err != nil {
			return err
		}
		if err := tx.Exec(`INSERT INTO referral_claims (claimer_id, owner_id) VALUES (?, ?)`, claimerID, ownerID).Error; err != nil {
			return err
		}
		for _, userID := range []uuid.UUID{claimerID, ownerID} {
			err := tx.Exec(`UPDATE users SET pro_until = greatest(pro_until, now()) + make_interval(secs => ?) WHERE id = ?`,
				pos.ReferralReward.Seconds(), userID).Error
			if err != nil {
				return err
			}
			raised, err := raiseOwnerRevision(tx, userID)
			if err != nil {
				return err
			}
			revisions = append(revisions, raised...)
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("claim referral: %w", err)
	}
	return revisions, nil
}

// lockReferralUsers locks both users, and returns the code's owner if the claim is allowed. A
// second claim is refused before its code is checked, so it cannot be used to test codes.
func lockReferralUsers(tx *gorm.DB, claimerID uuid.UUID, code string) (uuid.UUID, error) {
	type lockedUser struct {
		ID           uuid.UUID
		ReferralCode string
	}
	var users []lockedUser
	err := tx.Raw(`
		SELECT id, referral_code FROM users WHERE id = ? OR (referral_code = ? AND purge_at IS NULL)
		ORDER BY id FOR NO KEY UPDATE`, claimerID, code).Scan(&users).Error
	if err != nil {
		return uuid.Nil, err
	}
	var hasClaimed bool
	if err := tx.Raw(`SELECT EXISTS (SELECT FROM referral_claims WHERE claimer_id = ?)`, claimerID).Scan(&hasClaimed).Error; err != nil {
		return uuid.Nil, err
	}
	ownerIndex := slices.IndexFunc(users, func(user lockedUser) bool { return user.ReferralCode == code })
	switch {
	case hasClaimed:
		return uuid.Nil, pos.Errorf(api.ErrorCodeReferralAlreadyClaimed, "the user has already claimed a code")
	case ownerIndex < 0:
		return uuid.Nil, pos.Errorf(api.ErrorCodeReferralUnknown, "no user has this code")
	case users[ownerIndex].ID == claimerID:
		return uuid.Nil, pos.Errorf(api.ErrorCodeReferralOwn, "code is the user's own")
	}
	return users[ownerIndex].ID, nil
}

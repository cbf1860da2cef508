package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"awning/server/api"
	"awning/server/internal/pos"
)

// ListDevices returns the user's signed-in devices in the order of their letters.
func (repository *AccountRepository) ListDevices(ctx context.Context, userID uuid.UUID) ([]api.Device, error) {
	var rows []struct {
		ID         uuid.UUID
		Name       string
		Number     int
		SignedInAt time.Time
		LastSeenAt time.Time
	}
	err := repository.database.orm.WithContext(ctx).Table("devices").
		Where("user_id = ? AND session_id IS NOT NULL", userID).Order("number").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list devices: %w", err)
	}
	devices := make([]api.Device, len(rows))
	for index, row := range rows {
		devices[index] = api.Device{
			ID:         row.ID,
			Name:       row.Name,
			Letter:     pos.FormatDeviceLetter(row.Number),
			SignedInAt: row.SignedInAt,
			LastSeenAt: row.LastSeenAt,
		}
	}
	return devices, nil
}

// EndSession revokes every token of the device. A repeat changes nothing.
func (repository *AccountRepository) EndSession(ctx context.Context, userID, deviceID uuid.UUID) error {
	result := repository.database.orm.WithContext(ctx).
		Exec(`UPDATE devices SET session_id = NULL WHERE user_id = ? AND id = ?`, userID, deviceID)
	if result.Error != nil {
		return fmt.Errorf("end session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return pos.Errorf(api.ErrorCodeNotFound, "the account has no device %s", deviceID)
	}
	return nil
}

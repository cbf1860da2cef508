package postgres

import (
	"context"
	"fmt"
)

// syncEpochSQL yields the epoch, or null while sync_epoch_seed is empty.
//
// A physical restore (base backup, point-in-time recovery, disk snapshot, failover) empties the
// unlogged table. Any other copy keeps the seed, but is in a new transaction (xmin), database (oid)
// or cluster (system_identifier). A clean restart and VACUUM change none of the four.
const syncEpochSQL = `(
	SELECT md5(concat_ws(':', seed, sync_epoch_seed.xmin, pg_database.oid, (pg_control_system()).system_identifier))
	FROM sync_epoch_seed, pg_database WHERE is_singleton AND datname = current_database()
)`

// GetSyncEpoch returns the value that changes whenever the database may have lost commits.
func (database *Database) GetSyncEpoch(ctx context.Context) (string, error) {
	orm := database.orm.WithContext(ctx)
	if err := orm.Exec(`INSERT INTO sync_epoch_seed DEFAULT VALUES ON CONFLICT DO NOTHING`).Error; err != nil {
		return "", fmt.Errorf("seed sync epoch: %w", err)
	}
	var epoch string
	if err := orm.Raw(`SELECT ` + syncEpochSQL).Scan(&epoch).Error; err != nil {
		return "", fmt.Errorf("read sync epoch: %w", err)
	}
	return epoch, nil
}

package postgres

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/server/internal/pos"
)

// pullSQL takes the store ($1), since ($2), the window's first date ($3), the baseline ($4) and a
// row limit ($5).
//
// Reading in revision order would pass over all history before the window. Instead, each recursive
// term steps through the dates in the window, and each date contributes its first changes. The last
// branch adds the orders and receivables that the phone may have seen open.
const pullSQL = `
	WITH RECURSIVE record_dates (date) AS (
		(SELECT window_date FROM records WHERE store_id = $1 AND window_date >= $3::date ORDER BY window_date LIMIT 1)
		UNION ALL
		SELECT (SELECT window_date FROM records WHERE store_id = $1 AND window_date > date ORDER BY window_date LIMIT 1)
		FROM record_dates WHERE date IS NOT NULL
	), sale_dates (date) AS (
		(SELECT business_date FROM sales WHERE store_id = $1 AND business_date >= $3::date ORDER BY business_date LIMIT 1)
		UNION ALL
		SELECT (SELECT business_date FROM sales WHERE store_id = $1 AND business_date > date ORDER BY business_date LIMIT 1)
		FROM sale_dates WHERE date IS NOT NULL
	)
	SELECT changed.* FROM record_dates, LATERAL (
		SELECT revision, kind, document FROM records
		WHERE store_id = $1 AND window_date = date AND revision > $2 ORDER BY revision LIMIT $5) AS changed
	UNION ALL
	SELECT changed.* FROM sale_dates, LATERAL (
		SELECT revision, 'sale', document FROM sales
		WHERE store_id = $1 AND business_date = date AND revision > $2 ORDER BY revision LIMIT $5) AS changed
	UNION ALL
	(SELECT revision, kind, document FROM (
		SELECT revision, kind, document, window_date FROM records
		WHERE store_id = $1 AND kind IN ('order', 'receivable') AND window_date < 'infinity'
			AND revision > greatest($2, $4::bigint)
		ORDER BY revision OFFSET 0) AS closed
	WHERE window_date < $3::date ORDER BY revision LIMIT $5)
	ORDER BY revision LIMIT $5`

// Pull returns one page of changes and the caller's account, from one snapshot.
func (repository *StoreRepository) Pull(ctx context.Context, identity pos.Identity, request pos.PullRequest) (pos.PullPage, error) {
	var page pos.PullPage
	err := repository.readSnapshot(ctx, identity.StoreID, func(tx *gorm.DB, revision int64) (err error) {
		if page, err = readChanges(tx, identity.StoreID, revision, request); err != nil {
			return err
		}
		page.Account, err = loadAccount(tx, identity.UserID, identity.DeviceID)
		return err
	})
	return page, err
}

func readChanges(tx *gorm.DB, storeID uuid.UUID, storeRevision int64, request pos.PullRequest) (pos.PullPage, error) {
	var page pos.PullPage
	page.Revision = storeRevision
	page.BaselineRevision = request.GetBaselineRevision(storeRevision)
	page.WindowStartDate = request.GetWindowStartDate()
	page.ServerTime = request.Now.UTC()
	if request.Since >= storeRevision {
		return page, nil
	}

	var recordCount, byteCount int
	var lastRevision int64
	query := tx.Raw(pullSQL, storeID, request.Since, page.WindowStartDate, page.BaselineRevision, request.Limit+1)
	err := forEachRow(query, func(rows *sql.Rows) (bool, error) {
		var revision int64
		var kind string
		var document []byte
		if err := rows.Scan(&revision, &kind, &document); err != nil {
			return false, err
		}
		recordCount++
		byteCount += len(document)
		if recordCount > request.Limit || (recordCount > 1 && byteCount > pos.MaxPullPageBytes) {
			page.Revision, page.HasMore = lastRevision, true
			return false, nil
		}
		page.Changes.Add(pos.Kind(kind), document)
		lastRevision = revision
		return true, nil
	})
	if err != nil {
		return pos.PullPage{}, fmt.Errorf("read changes since revision %d: %w", request.Since, err)
	}
	return page, nil
}

package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"awning/server/api"
	"awning/server/internal/pos"
)

type photoRow struct {
	StoreID     uuid.UUID
	ID          uuid.UUID
	ContentType api.PhotoContentType
	Content     []byte
}

func (photoRow) TableName() string { return "photos" }

// PhotoRepository stores product and QR code photos.
type PhotoRepository struct {
	database *Database
}

// NewPhotoRepository returns a repository on database.
func NewPhotoRepository(database *Database) *PhotoRepository {
	return &PhotoRepository{database: database}
}

// SavePhoto stores a photo. A repeated id changes nothing, because phones cache photos by id.
func (repository *PhotoRepository) SavePhoto(ctx context.Context, storeID, photoID uuid.UUID, photo api.Photo) error {
	row := photoRow{StoreID: storeID, ID: photoID, ContentType: photo.ContentType, Content: photo.Base64}
	if err := repository.database.orm.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("save photo: %w", err)
	}
	return nil
}

// GetPhoto returns a photo of the store, or not_found.
func (repository *PhotoRepository) GetPhoto(ctx context.Context, storeID, photoID uuid.UUID) (api.Photo, error) {
	var row photoRow
	result := repository.database.orm.WithContext(ctx).Where("store_id = ? AND id = ?", storeID, photoID).Find(&row)
	if result.Error != nil {
		return api.Photo{}, fmt.Errorf("load photo: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return api.Photo{}, pos.Errorf(api.ErrorCodeNotFound, "the store has no photo %s", photoID)
	}
	return api.Photo{ContentType: row.ContentType, Base64: row.Content}, nil
}

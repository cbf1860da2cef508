package pos_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/internal/pos"
)

func TestSearchTextDropsVietnameseMarksAsTheAppDoes(t *testing.T) {
	assert.Equal(t, "chi dao", pos.NormalizeSearchText("Chị  Đào"))
}

package pos

// Names holds the current names of a store's employees, products and categories, by id. Deleted
// records are left out.
type Names struct {
	ByID                  map[string]string
	CategoryIDByProductID map[string]string
}

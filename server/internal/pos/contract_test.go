package pos_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

// listCompleteRows returns a valid row of every action, with every property that the server reads.
// Prices are 0, so that a change to a quantity or an item count keeps the arithmetic right.
func listCompleteRows() []api.PushRow {
	id, now, zero := uuid.New(), postest.GetTime(0), int64(0)
	setup := postest.NewStoreSetup()
	setup.Store.QrPhotoID, setup.Positions[0].DeletedAt = &id, &now
	setup.Owner.PinHash, setup.Owner.PositionID = new("hash"), &id
	product := withVariants(postest.NewProduct("Water", 0), 1)
	product.CategoryID, product.PhotoID, product.ModifierGroupIds = &id, &id, []api.ID{id}
	product.Icon, product.Tint, product.Cost = new("cup"), new("blue"), &zero
	movement := postest.NewRestock(product, 1)
	movement.VariantID = &id
	line := postest.NewLine(product, 1)
	line.VariantID, line.VariantName, line.ModifierNames = &id, new("Large"), &[]string{"Ice"}
	line.Note, line.UnitLabel, line.UnitCost = new("Cold"), new(api.UnitLabelKg), &zero
	order := postest.NewOrder(line)
	order.Note, order.Discount = new("Quick"), &api.Discount{Kind: api.DiscountKindAmount}
	sale := postest.NewOrderSale(order, line)
	sale.Note, sale.Transactions[0].CustomerName, sale.Transactions[0].DueDate = new("Quick"), new("Budi"), new("2030-01-31")
	sale.OrderDate = new(postest.GetDate(-1))
	entry := postest.NewCashEntry(api.CashEntryKindCount, 0)
	entry.ExpectedAmount, entry.Note = &zero, new("Evening")

	return postest.NewRows(
		api.Action{SaveStore: &setup.Store},
		api.Action{SavePosition: &setup.Positions[0]},
		api.Action{SaveEmployee: &setup.Owner},
		api.Action{SaveCategory: &api.Category{ID: id, Name: "Drinks", UpdatedAt: now, DeletedAt: &now}},
		api.Action{SaveModifierGroup: &api.ModifierGroup{ID: id, Name: "Ice", Options: []api.ModifierOption{{ID: id, Name: "Less"}}, UpdatedAt: now, DeletedAt: &now}},
		postest.SaveProduct(product, movement),
		postest.DeleteProduct(product),
		api.Action{AdjustStock: &movement},
		api.Action{SaveOrder: &api.OrderSave{Order: order, RemovedLineIds: []api.ID{id}}},
		postest.CancelOrder(order, line),
		postest.MarkOrderReady(order.ID),
		api.Action{CompleteSale: &api.SaleCompletion{Sale: sale, IsSavedOrder: new(true), IsInProgress: new(true), RemovedLineIds: &[]api.ID{id}}},
		postest.VoidSale(sale, 0),
		postest.RecordRepayment(postest.NewRepayment(sale, 1)),
		api.Action{RecordCashEntry: &entry},
	)
}

// dependentProperties must agree with other properties, so their bounds are not valid by themselves.
var dependentProperties = []string{"unitPrice", "lineTotal", "subtotal", "total", "amount"}

// listBoundaryValues returns values on both sides of each constraint of schema. nil omits the property.
func listBoundaryValues(schema *openapi3.Schema, current any) []any {
	values := []any{nil, 0.5, "?", map[string]any{}}
	if schema.Min != nil {
		values = append(values, *schema.Min-1, *schema.Min)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max, *schema.Max+1)
	}
	if schema.MaxLength != nil {
		for _, length := range []int{max(0, int(schema.MinLength)-1), int(schema.MinLength), int(*schema.MaxLength), int(*schema.MaxLength) + 1} {
			values = append(values, strings.Repeat("🍜", length))
		}
	}
	if schema.Pattern != "" {
		values = append(values, "", "AB", "ABC", "abc", "ABCD", "ABCDE", "2026-3-4")
	}
	if schema.MaxItems != nil {
		for _, itemCount := range []int{0, int(*schema.MaxItems), int(*schema.MaxItems) + 1} {
			values = append(values, repeatItem(current.([]any)[0], itemCount))
		}
	}
	return values
}

func repeatItem(item any, itemCount int) []any {
	items := slices.Repeat([]any{item}, itemCount)
	if properties, isObject := item.(map[string]any); isObject && properties["id"] != nil {
		for index := range items {
			clone := maps.Clone(properties)
			clone["id"] = uuid.NewString()
			items[index] = clone
		}
	}
	return items
}

// mutateProperties sets each property under value to each of its boundary values, and calls check.
func mutateProperties(schema *openapi3.Schema, value any, check func(name string, replacement any)) {
	if items, isArray := value.([]any); isArray {
		mutateProperties(schema.Items.Value, items[0], check)
	}
	properties, _ := value.(map[string]any)
	for name, original := range maps.Clone(properties) {
		propertySchema := schema.Properties[name].Value
		for _, replacement := range listBoundaryValues(propertySchema, original) {
			if properties[name] = replacement; replacement == nil {
				delete(properties, name)
			}
			check(name, replacement)
		}
		properties[name] = original
		mutateProperties(propertySchema, original, check)
	}
}

func TestValidationAgreesWithTheOpenAPISchema(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	rowSchema := spec.Components.Schemas["PushRow"].Value
	rows := listCompleteRows()
	require.Len(t, rows, len(spec.Components.Schemas["Action"].Value.Properties))
	uuidFormat := openapi3.WithStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringForUUIDOfRFC4122))

	for _, row := range rows {
		var document any
		require.NoError(t, json.Unmarshal(encode(t, row), &document))
		decode := func() error { return pos.DecodeRows([]json.RawMessage{encode(t, document)})[0].Err }
		require.NoError(t, decode())

		mutateProperties(rowSchema, document, func(name string, replacement any) {
			if schemaErr := rowSchema.VisitJSON(document, uuidFormat); schemaErr != nil {
				assert.Error(t, decode(), "%s = %.40v breaks the schema", name, replacement)
			} else if replacement != nil && !slices.Contains(dependentProperties, name) {
				assert.NoError(t, decode(), "%s = %.40v fits the schema", name, replacement)
			}
		})
	}
}

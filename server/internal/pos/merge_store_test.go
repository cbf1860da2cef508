package pos_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/pos/postest"
)

func saveStore(second int, change func(store *api.Store)) api.Action {
	store := postest.NewStoreSetup().Store
	store.UpdatedAt = postest.GetTime(second)
	change(&store)
	return api.Action{SaveStore: &store}
}

func (store *memoryStore) getSettings() api.Store {
	return readRecord[api.Store](store, pos.KindStore, pos.SingletonID)
}

// saveEmployee returns the employee as stored.
func (store *memoryStore) saveEmployee(employee api.Employee) api.Employee {
	store.apply(api.Action{SaveEmployee: &employee})
	return readRecord[api.Employee](store, pos.KindEmployee, employee.ID)
}

func (store *memoryStore) addEmployees(employeeCount int) (employees []api.Employee) {
	for range employeeCount {
		employees = append(employees, store.saveEmployee(postest.NewEmployee("Sari")))
	}
	return employees
}

func TestStaleStoreSettingsLose(t *testing.T) {
	store := newMemoryStore(t)

	store.apply(saveStore(20, func(s *api.Store) { s.Name = "Newer" }), saveStore(10, func(s *api.Store) { s.Name = "Older" }))

	assert.Equal(t, "Newer", store.getSettings().Name)
}

func TestCurrencyChangesBeforeTheFirstProduct(t *testing.T) {
	store := newMemoryStore(t)

	store.apply(saveStore(10, func(s *api.Store) { s.Currency, s.CurrencyExponent = "USD", 2 }))

	assert.Equal(t, "USD", store.getSettings().Currency)
}

func TestCurrencyStaysLockedAfterTheFirstProductIsDeleted(t *testing.T) {
	store := newMemoryStore(t)

	store.apply(postest.SaveProduct(tea), postest.DeleteProduct(tea))

	store.requireRejection(saveStore(10, func(s *api.Store) { s.Currency = "USD" }), api.RejectionCodeCurrencyLocked)
	store.requireRejection(saveStore(10, func(s *api.Store) { s.CurrencyExponent = 2 }), api.RejectionCodeCurrencyLocked)
	store.requireRejection(saveStore(10, func(s *api.Store) { s.Locale = "en-US" }), api.RejectionCodeCurrencyLocked)
	store.apply(saveStore(10, func(s *api.Store) { s.Name = "Renamed" }))
}

func TestCurrencyIsLockedByAnAmountWithoutAProduct(t *testing.T) {
	line := api.Line{ID: uuid.New(), Name: "Parking", UnitPrice: 2000, QuantityThousandths: 1000, LineTotal: 2000}
	for name, action := range map[string]api.Action{
		"sale":       postest.CompleteSale(postest.NewSale(line)),
		"order":      postest.SaveOrder(postest.NewOrder(line)),
		"cash entry": {RecordCashEntry: new(postest.NewCashEntry(api.CashEntryKindOpening, 100_000))},
	} {
		t.Run(name, func(t *testing.T) {
			store := newMemoryStore(t)

			store.apply(action)

			store.requireRejection(saveStore(10, func(s *api.Store) { s.Currency = "USD" }), api.RejectionCodeCurrencyLocked)
		})
	}
}

func TestStaleEmployeeLoses(t *testing.T) {
	store := newMemoryStore(t)
	older := postest.NewEmployee("Older")
	newer := older
	newer.Name, newer.UpdatedAt = "Newer", postest.GetTime(10)
	store.saveEmployee(newer)

	assert.Equal(t, newer, store.saveEmployee(older))
}

func TestFourthEmployeeOfAFreeStoreIsStoredInactive(t *testing.T) {
	employees := newMemoryStore(t).addEmployees(4)

	assert.True(t, employees[2].IsActive)
	assert.False(t, employees[3].IsActive)
}

func TestDeactivationMakesRoomForAnotherEmployee(t *testing.T) {
	store := newMemoryStore(t)
	employees := store.addEmployees(4)
	employees[0].IsActive, employees[3].IsActive = false, true

	store.saveEmployee(employees[0])

	assert.True(t, store.saveEmployee(employees[3]).IsActive)
}

func TestProExpiryDeactivatesNobody(t *testing.T) {
	store := newMemoryStore(t)
	store.isPro = true
	employees := store.addEmployees(5)
	store.isPro = false

	assert.True(t, store.saveEmployee(employees[4]).IsActive)
}

func TestPushCannotCreateAnotherOwner(t *testing.T) {
	employee := postest.NewEmployee("Sari")
	employee.IsOwner = true

	assert.False(t, newMemoryStore(t).saveEmployee(employee).IsOwner)
}

func TestPushCannotDemoteOrDeactivateTheOwner(t *testing.T) {
	expected := postest.NewStoreSetup().Owner
	pushed := expected
	pushed.IsOwner, pushed.IsActive, pushed.PositionID = false, false, new(uuid.New())

	assert.Equal(t, expected, newMemoryStore(t).saveEmployee(pushed))
}

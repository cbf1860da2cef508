package pos

import (
	"time"

	"awning/server/api"
)

// SetUpStore validates a new store, and returns its first records.
func SetUpStore(setup api.StoreSetup, now time.Time) (Writes, error) {
	var v validator
	v.checkStore(&setup.Store)
	v.checkEmployee(&setup.Owner)
	for index := range setup.Positions {
		v.checkPosition(&setup.Positions[index])
	}
	if err := v.getRequestError(); err != nil {
		return Writes{}, err
	}

	w := newWorkspace(now, nil)
	w.putStore(setup.Store)
	setup.Owner.IsOwner = true
	w.putEmployee(setup.Owner)
	for _, position := range setup.Positions {
		w.savePosition(position)
	}
	return w.collectWrites(), nil
}

func (w *workspace) saveStore(pushed api.Store) *rejection {
	stored := GetValueOrZero(getRecord[api.Store](w, KindStore, SingletonID))
	if pushed.UpdatedAt.Before(stored.UpdatedAt) {
		w.touchRecord(KindStore, SingletonID)
		return nil
	}
	changesCurrency := pushed.Currency != stored.Currency ||
		pushed.CurrencyExponent != stored.CurrencyExponent ||
		pushed.Locale != stored.Locale
	if changesCurrency && w.getCounts().IsCurrencyLocked {
		return newRejection(api.RejectionCodeCurrencyLocked,
			"currency %s, currencyExponent %d and locale %s are locked after the first product, order, sale or cash entry",
			stored.Currency, stored.CurrencyExponent, stored.Locale)
	}
	w.putStore(pushed)
	return nil
}

// lockCurrency follows the first record with an amount, whose value another currency would change.
func (w *workspace) lockCurrency() {
	updated := w.getCounts()
	updated.IsCurrencyLocked = true
	w.putCounts(updated)
}

func (w *workspace) putStore(store api.Store) {
	store.UpdatedAt = w.clampTime(store.UpdatedAt)
	w.putPermanent(KindStore, SingletonID, &store)
}

func (w *workspace) savePosition(pushed api.Position) {
	saveDeletable(w, Key{KindPosition, pushed.ID}, pushed, func(position *api.Position) (*time.Time, bool) {
		return &position.UpdatedAt, position.DeletedAt != nil
	})
}

func (w *workspace) saveEmployee(pushed api.Employee) {
	stored := GetValueOrZero(getRecord[api.Employee](w, KindEmployee, pushed.ID))
	if pushed.UpdatedAt.Before(stored.UpdatedAt) {
		w.touchRecord(KindEmployee, pushed.ID)
		return
	}
	pushed.IsOwner = stored.IsOwner
	if !pushed.IsOwner && pushed.IsActive != stored.IsActive {
		updated := w.getCounts()
		switch {
		case !pushed.IsActive:
			updated.ActiveEmployeeCount--
		case w.isPro || updated.ActiveEmployeeCount < maxFreeEmployeeCount:
			updated.ActiveEmployeeCount++
		default:
			pushed.IsActive = false
		}
		w.putCounts(updated)
	}
	w.putEmployee(pushed)
}

func (w *workspace) putEmployee(employee api.Employee) {
	if employee.IsOwner {
		employee.IsActive = true
		employee.PositionID = nil
	}
	employee.UpdatedAt = w.clampTime(employee.UpdatedAt)
	w.putPermanent(KindEmployee, employee.ID, &employee)
}

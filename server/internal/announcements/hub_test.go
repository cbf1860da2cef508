package announcements

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/api"
	"awning/server/internal/pos"
)

func subscribe(t *testing.T, hub *Hub, storeID uuid.UUID) *Subscription {
	t.Helper()
	subscription, err := hub.Subscribe(storeID)
	require.NoError(t, err)
	return subscription
}

func TestUnreadEventsAreMerged(t *testing.T) {
	hub, storeID := NewHub(), uuid.New()
	subscription := subscribe(t, hub, storeID)

	hub.deliverToStore(storeID, Event{Revision: 9})
	hub.deliverToStore(storeID, Event{RequiresRefresh: true})
	hub.deliverToStore(storeID, Event{Revision: 8})

	assert.Equal(t, Event{Revision: 9, RequiresRefresh: true}, <-subscription.Events())
	assert.Empty(t, subscription.Events())
}

func TestEventDoesNotReachAnotherStore(t *testing.T) {
	hub := NewHub()
	subscription := subscribe(t, hub, uuid.New())

	hub.deliverToStore(uuid.New(), Event{Revision: 1})

	assert.Empty(t, subscription.Events())
}

func TestUnsubscribeReleasesTheStoresEntry(t *testing.T) {
	hub := NewHub()

	hub.Unsubscribe(subscribe(t, hub, uuid.New()))

	assert.Empty(t, hub.subscriptionsByStore)
}

func TestSubscriptionsOfAStoreAreLimited(t *testing.T) {
	hub, storeID := NewHub(), uuid.New()
	for range maxSubscriptionsPerStore {
		subscribe(t, hub, storeID)
	}

	_, err := hub.Subscribe(storeID)

	assert.Equal(t, api.ErrorCodeRateLimited, pos.GetErrorCode(err))
}

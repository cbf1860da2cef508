// Package announcements tells a store's sockets, on every replica, that the store has changed.
package announcements

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"awning/server/api"
	"awning/server/internal/pos"
)

// maxSubscriptionsPerStore bounds the memory that one account can hold on a replica.
const maxSubscriptionsPerStore = 100

// Event is what a store's sockets are told. Events that a socket has not read yet are merged.
type Event struct {
	Revision int64 `json:"revision,omitempty"`
	// RequiresRefresh makes a socket check its session and read the revision from the database.
	RequiresRefresh bool `json:"requiresRefresh,omitempty"`
}

// Subscription receives the events of one store.
type Subscription struct {
	storeID uuid.UUID
	events  chan Event
}

// Events returns the channel of events.
func (subscription *Subscription) Events() <-chan Event {
	return subscription.events
}

// deliver never blocks: the hub's mutex makes its caller the only sender, and it empties the buffer.
func (subscription *Subscription) deliver(event Event) {
	select {
	case unread := <-subscription.events:
		event.Revision = max(event.Revision, unread.Revision)
		event.RequiresRefresh = event.RequiresRefresh || unread.RequiresRefresh
	default:
	}
	subscription.events <- event
}

// Hub delivers events to the subscriptions of this process.
type Hub struct {
	mutex                sync.Mutex
	subscriptionsByStore map[uuid.UUID][]*Subscription
}

// NewHub returns a hub without subscriptions.
func NewHub() *Hub {
	return &Hub{subscriptionsByStore: map[uuid.UUID][]*Subscription{}}
}

// Subscribe starts a subscription, which the caller must pass to Unsubscribe.
func (hub *Hub) Subscribe(storeID uuid.UUID) (*Subscription, error) {
	subscription := &Subscription{storeID: storeID, events: make(chan Event, 1)}
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if len(hub.subscriptionsByStore[storeID]) >= maxSubscriptionsPerStore {
		return nil, pos.Errorf(api.ErrorCodeRateLimited, "a store may have at most %d sockets", maxSubscriptionsPerStore)
	}
	hub.subscriptionsByStore[storeID] = append(hub.subscriptionsByStore[storeID], subscription)
	return subscription, nil
}

// Unsubscribe ends a subscription.
func (hub *Hub) Unsubscribe(subscription *Subscription) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	storeID := subscription.storeID
	hub.subscriptionsByStore[storeID] = slices.DeleteFunc(hub.subscriptionsByStore[storeID],
		func(candidate *Subscription) bool { return candidate == subscription })
	if len(hub.subscriptionsByStore[storeID]) == 0 {
		delete(hub.subscriptionsByStore, storeID)
	}
}

func (hub *Hub) deliverToStore(storeID uuid.UUID, event Event) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, subscription := range hub.subscriptionsByStore[storeID] {
		subscription.deliver(event)
	}
}

func (hub *Hub) deliverToAll(event Event) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, subscriptions := range hub.subscriptionsByStore {
		for _, subscription := range subscriptions {
			subscription.deliver(event)
		}
	}
}

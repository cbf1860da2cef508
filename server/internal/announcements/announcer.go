package announcements

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publishTimeout   = time.Second
	publishQueueSize = 1024
)

// envelope is an event on its way between replicas.
type envelope struct {
	Event
	StoreID   uuid.UUID `json:"storeId"`
	ReplicaID uuid.UUID `json:"replicaId"`
}

// Announcer delivers events to the local hub at once, and to other replicas through Redis. An
// event that Redis loses is made up for by the sockets' next heartbeat.
type Announcer struct {
	hub          *Hub
	client       *redis.Client
	logger       *slog.Logger
	replicaID    uuid.UUID
	channelName  string
	publishQueue chan envelope
}

// NewAnnouncer returns an announcer, which reaches other replicas while Run is running.
func NewAnnouncer(hub *Hub, client *redis.Client, logger *slog.Logger) *Announcer {
	return &Announcer{
		hub:       hub,
		client:    client,
		logger:    logger,
		replicaID: uuid.New(),
		// Redis shares channels between its numbered databases.
		channelName:  fmt.Sprintf("awning:%d:announcements", client.Options().DB),
		publishQueue: make(chan envelope, publishQueueSize),
	}
}

// Announce tells the store's sockets about a committed revision. It never blocks.
func (announcer *Announcer) Announce(storeID uuid.UUID, revision int64) {
	announcer.broadcast(storeID, Event{Revision: revision})
}

// AnnounceRevocation makes the store's sockets check their sessions. It never blocks.
func (announcer *Announcer) AnnounceRevocation(storeID uuid.UUID) {
	announcer.broadcast(storeID, Event{RequiresRefresh: true})
}

func (announcer *Announcer) broadcast(storeID uuid.UUID, event Event) {
	announcer.hub.deliverToStore(storeID, event)
	select {
	case announcer.publishQueue <- envelope{Event: event, StoreID: storeID, ReplicaID: announcer.replicaID}:
	default:
	}
}

// Run exchanges events with Redis until ctx is done.
func (announcer *Announcer) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { announcer.publishEvents(ctx) })
	group.Go(func() { announcer.receiveEvents(ctx) })
	group.Wait()
}

func (announcer *Announcer) publishEvents(ctx context.Context) {
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-announcer.publishQueue:
			err := announcer.publishEvent(ctx, message)
			if err != nil && !wasFailing && ctx.Err() == nil {
				announcer.logger.Warn("announcements reach only this replica until Redis answers", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

func (announcer *Announcer) publishEvent(ctx context.Context, message envelope) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return announcer.client.Publish(ctx, announcer.channelName, payload).Err()
}

func (announcer *Announcer) receiveEvents(ctx context.Context) {
	subscription := announcer.client.Subscribe(ctx, announcer.channelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// Events published before this subscription or resubscription were missed.
			announcer.hub.deliverToAll(Event{RequiresRefresh: true})
		case *redis.Message:
			var message envelope
			if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
				announcer.logger.Warn("announcement is not valid JSON", "error", err)
			} else if message.ReplicaID != announcer.replicaID {
				announcer.hub.deliverToStore(message.StoreID, message.Event)
			}
		}
	}
}

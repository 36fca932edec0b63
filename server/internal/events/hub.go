package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	reconnectDelay = time.Second
	// pingInterval bounds the time for which a half-open connection goes unnoticed.
	pingInterval = 30 * time.Second
	queryTimeout = 10 * time.Second
)

// Subscription receives the events of its topics. Each channel buffers only its latest value, so
// a slow subscriber never blocks the hub.
type Subscription struct {
	Revisions chan int64
	// Invalidations signals that access may have changed, or that events may have been missed.
	Invalidations chan struct{}
	topics        []uuid.UUID
}

// Hub delivers the events of every instance to this instance's subscribers.
type Hub struct {
	databaseURL string
	logger      *slog.Logger
	done        chan struct{}

	mutex   sync.Mutex
	byTopic map[uuid.UUID]map[*Subscription]struct{}
}

// NewHub returns a Hub, which delivers nothing until Run is called.
func NewHub(databaseURL string, logger *slog.Logger) *Hub {
	return &Hub{
		databaseURL: databaseURL,
		logger:      logger,
		done:        make(chan struct{}),
		byTopic:     map[uuid.UUID]map[*Subscription]struct{}{},
	}
}

// Subscribe registers a subscription, which the caller passes to Unsubscribe.
func (h *Hub) Subscribe(topics ...uuid.UUID) *Subscription {
	subscription := &Subscription{
		Revisions:     make(chan int64, 1),
		Invalidations: make(chan struct{}, 1),
		topics:        topics,
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		if h.byTopic[topic] == nil {
			h.byTopic[topic] = map[*Subscription]struct{}{}
		}
		h.byTopic[topic][subscription] = struct{}{}
	}
	return subscription
}

// Unsubscribe removes a subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range subscription.topics {
		delete(h.byTopic[topic], subscription)
		if len(h.byTopic[topic]) == 0 {
			delete(h.byTopic, topic)
		}
	}
}

// Done is closed when Run has returned.
func (h *Hub) Done() <-chan struct{} {
	return h.done
}

// Run listens on a dedicated connection until ctx is cancelled, and reconnects after errors.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.done)
	for {
		err := h.listenForEvents(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.Error("event listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) listenForEvents(ctx context.Context) error {
	connectCtx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, h.databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(connectCtx, "LISTEN "+channelName); err != nil {
		return err
	}

	// Events published while no connection was listening are lost.
	h.invalidateAll()
	for {
		if err := h.receiveEvent(ctx, connection); err != nil {
			return err
		}
	}
}

// receiveEvent delivers the next event, or pings the connection if none arrives in pingInterval.
func (h *Hub) receiveEvent(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, pingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, queryTimeout)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	var received event
	if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	h.deliverEvent(received)
	return nil
}

func (h *Hub) deliverEvent(event event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.byTopic[event.Topic] {
		if event.IsInvalidation {
			replaceValue(subscription.Invalidations, struct{}{})
		} else {
			replaceValue(subscription.Revisions, event.Revision)
		}
	}
}

func (h *Hub) invalidateAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.byTopic {
		for subscription := range subscriptions {
			replaceValue(subscription.Invalidations, struct{}{})
		}
	}
}

// replaceValue overwrites the buffered value of a channel that has capacity 1 and one sender.
func replaceValue[T any](channel chan T, value T) {
	select {
	case <-channel:
	default:
	}
	channel <- value
}

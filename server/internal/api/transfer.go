package api

import (
	"context"
	"io"
	"net/http"
	"time"

	"adduce/server/internal/storage"
)

const (
	transferIdleTimeout = time.Minute
	// transferBufferBytes replaces io.Copy's 32 KiB, at which system calls limit the throughput.
	transferBufferBytes = 256 << 10
)

// transfer streams an object to a client. It has no total timeout, because a bundle can take hours
// on a slow link; it fails when the store or the client makes no progress for transferIdleTimeout.
type transfer struct {
	source     io.ReadCloser
	controller *http.ResponseController
	idleTimer  *time.Timer
	cancel     context.CancelFunc
}

func openTransfer(
	ctx context.Context, bucket *storage.Bucket, objectKey string, selected byteRange, controller *http.ResponseController,
) (*transfer, error) {
	ctx, cancel := context.WithCancel(ctx)
	idleTimer := time.AfterFunc(transferIdleTimeout, cancel)
	source, err := bucket.OpenRange(ctx, objectKey, selected.offset, selected.length)
	if err != nil {
		idleTimer.Stop()
		cancel()
		return nil, err
	}
	return &transfer{source: source, controller: controller, idleTimer: idleTimer, cancel: cancel}, nil
}

func (t *transfer) Read(buffer []byte) (int, error) {
	t.idleTimer.Reset(transferIdleTimeout)
	if err := t.controller.SetWriteDeadline(time.Now().Add(transferIdleTimeout)); err != nil {
		return 0, err
	}
	return t.source.Read(buffer)
}

// WriteTo is called by io.Copy. The anonymous struct hides it from io.CopyBuffer.
func (t *transfer) WriteTo(destination io.Writer) (int64, error) {
	return io.CopyBuffer(destination, struct{ io.Reader }{t}, make([]byte, transferBufferBytes))
}

func (t *transfer) Close() error {
	defer t.cancel()
	t.idleTimer.Stop()
	return t.source.Close()
}

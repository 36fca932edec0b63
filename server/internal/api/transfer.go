package api

import (
	"bufio"
	"context"
	"io"
	"net/http"
	"time"

	"adduce/server/internal/storage"
)

const (
	transferIdleTimeout = time.Minute
	// transferBufferBytes is the size of each write, which a client must accept in transferIdleTimeout.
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

// WriteTo is called by io.Copy. It writes only full buffers: one write for each small read from the
// store would spend the time in system calls.
func (t *transfer) WriteTo(destination io.Writer) (int64, error) {
	writer := bufio.NewWriterSize(destination, transferBufferBytes)
	byteCount, err := writer.ReadFrom(t)
	if err != nil {
		return byteCount, err
	}
	return byteCount, writer.Flush()
}

func (t *transfer) Close() error {
	defer t.cancel()
	t.idleTimer.Stop()
	return t.source.Close()
}

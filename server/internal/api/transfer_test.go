package api

import (
	"bytes"
	"io"
	"net/http"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type recordingWriter struct {
	http.ResponseWriter
	writeSizes []int
}

func (w *recordingWriter) Write(content []byte) (int, error) {
	w.writeSizes = append(w.writeSizes, len(content))
	return len(content), nil
}

func (w *recordingWriter) SetWriteDeadline(time.Time) error { return nil }

func copyThroughTransfer(source io.Reader) (writeSizes []int, err error) {
	writer := &recordingWriter{}
	_, err = io.Copy(writer, &transfer{
		source:     io.NopCloser(source),
		controller: http.NewResponseController(writer),
		idleTimer:  time.NewTimer(transferIdleTimeout),
	})
	return writer.writeSizes, err
}

func TestTransferJoinsSmallReadsIntoFullWrites(t *testing.T) {
	source := iotest.HalfReader(bytes.NewReader(make([]byte, 2*transferBufferBytes+5)))

	writeSizes, err := copyThroughTransfer(source)

	require.NoError(t, err)
	assert.Equal(t, []int{transferBufferBytes, transferBufferBytes, 5}, writeSizes)
}

func TestTransferReportsTruncatedObject(t *testing.T) {
	source := io.MultiReader(bytes.NewReader(make([]byte, 5)), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := copyThroughTransfer(source)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

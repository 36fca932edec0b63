package api

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"adduce/server/internal/openapi"
)

const (
	testETag      = `"current"`
	testSizeBytes = 100
)

func TestSelectRangeHonoursSingleRange(t *testing.T) {
	expectedRanges := map[string]byteRange{
		"bytes=0-0":    {offset: 0, length: 1},
		"bytes=10-19":  {offset: 10, length: 10},
		"bytes=90-500": {offset: 90, length: 10},
		"bytes=99-":    {offset: 99, length: 1},
		"bytes=-30":    {offset: 70, length: 30},
		"bytes=-500":   {offset: 0, length: 100},
	}
	for header, expected := range expectedRanges {
		selected, isPartial := selectRange(openapi.DownloadBundleParams{Range: &header}, testETag, testSizeBytes)
		assert.True(t, isPartial, header)
		assert.Equal(t, expected, selected, header)
	}
}

func TestSelectRangeFindsUnsatisfiableRange(t *testing.T) {
	for _, header := range []string{"bytes=100-", "bytes=100-200", "bytes=999999999999999999-", "bytes=-0"} {
		selected, _ := selectRange(openapi.DownloadBundleParams{Range: &header}, testETag, testSizeBytes)
		assert.LessOrEqual(t, selected.length, int64(0), header)
	}
}

func TestSelectRangeIgnoresUnsupportedRange(t *testing.T) {
	for _, header := range []string{"", "bytes=-", "bytes=20-10", "bytes=0-1,5-6", "pages=1-2", "bytes=0-99999999999999999999"} {
		selected, isPartial := selectRange(openapi.DownloadBundleParams{Range: &header}, testETag, testSizeBytes)
		assert.False(t, isPartial, header)
		assert.Equal(t, byteRange{length: testSizeBytes}, selected, header)
	}
}

func TestSelectRangeRequiresStrongIfRangeMatch(t *testing.T) {
	for _, ifRange := range []string{`"previous"`, `W/"current"`, "Mon, 11 Jan 2027 00:00:00 GMT"} {
		_, isPartial := selectRange(openapi.DownloadBundleParams{Range: new("bytes=10-"), IfRange: &ifRange}, testETag, testSizeBytes)
		assert.False(t, isPartial, ifRange)
	}
}

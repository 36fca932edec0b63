package api

import (
	"regexp"
	"strconv"

	"adduce/server/internal/openapi"
)

// singleRangePattern admits at most 18 digits, so that a position fits an int64.
var singleRangePattern = regexp.MustCompile(`^bytes=(\d{0,18})-(\d{0,18})$`)

// byteRange is unsatisfiable if its length is not positive.
type byteRange struct {
	offset int64
	length int64
}

// selectRange applies the Range and If-Range headers (RFC 9110, section 14) to a representation
// of sizeBytes. Multiple or malformed ranges are ignored, as that section allows.
func selectRange(headers openapi.DownloadBundleParams, etag string, sizeBytes int64) (selected byteRange, isPartial bool) {
	whole := byteRange{length: sizeBytes}
	if headers.Range == nil || (headers.IfRange != nil && *headers.IfRange != etag) {
		return whole, false
	}
	match := singleRangePattern.FindStringSubmatch(*headers.Range)
	if match == nil {
		return whole, false
	}
	first, firstErr := strconv.ParseInt(match[1], 10, 64)
	last, lastErr := strconv.ParseInt(match[2], 10, 64)
	hasFirst, hasLast := firstErr == nil, lastErr == nil
	switch {
	case hasFirst && hasLast && first <= last:
		return byteRange{offset: first, length: min(last+1, sizeBytes) - first}, true
	case hasFirst && !hasLast:
		return byteRange{offset: first, length: sizeBytes - first}, true
	case !hasFirst && hasLast:
		suffixLength := min(last, sizeBytes)
		return byteRange{offset: sizeBytes - suffixLength, length: suffixLength}, true
	default:
		return whole, false
	}
}

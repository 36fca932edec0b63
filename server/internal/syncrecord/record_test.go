package syncrecord

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCompareVersions(t *testing.T) {
	newVersion := func(updatedAtMs int64, payload string) Version {
		return Version{UpdatedAtMs: updatedAtMs, Payload: []byte(payload)}
	}
	cases := map[string]struct{ winner, loser Version }{
		"tombstone beats later edit":       {Version{UpdatedAtMs: 1, Deleted: true}, newVersion(2, "a")},
		"later timestamp wins":             {newVersion(2, "a"), newVersion(1, "z")},
		"greater payload breaks tie":       {newVersion(1, "b"), newVersion(1, "ab")},
		"payloads compare in UTF-16 order": {newVersion(1, "\uFB01"), newVersion(1, "\U0001F600")},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Positive(t, compareVersions(testCase.winner, testCase.loser))
			assert.Negative(t, compareVersions(testCase.loser, testCase.winner))
			assert.Zero(t, compareVersions(testCase.winner, testCase.winner))
		})
	}
}

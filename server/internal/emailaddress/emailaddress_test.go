package emailaddress

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeReturnsCanonicalForm(t *testing.T) {
	expectedAddresses := map[string]string{
		" Alice@Example.COM\t":          "alice@example.com",
		"\u00a0alice@example.com":       "alice@example.com",
		"o'brien+arb@legal.example.com": "o'brien+arb@legal.example.com",
		"Zoë@example.com":               "zoë@example.com",
	}
	for input, expected := range expectedAddresses {
		address, err := Normalize(input)
		assert.NoError(t, err, input)
		assert.Equal(t, expected, address)
	}
}

func TestNormalizeRejectsAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "alice", "alice@", "@example.com", "alice@localhost", "alice@[192.0.2.1]", "al ice@example.com",
		"Alice <alice@example.com>", "alice@example.com, bob@example.com", "alice@example.com\nBcc: bob@example.com",
		"alice\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := Normalize(input)
		assert.ErrorIs(t, err, ErrInvalid, input)
	}
}

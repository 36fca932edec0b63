package licence

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"
	"unicode"
)

// GenerateKey returns a key with 100 random bits, as four groups of five base32 characters.
func GenerateKey() string {
	text := rand.Text()
	return strings.Join([]string{text[0:5], text[5:10], text[10:15], text[15:20]}, "-")
}

// hashKey ignores letter case, white space and dashes.
func hashKey(key string) []byte {
	canonicalKey := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash) {
			return -1
		}
		return unicode.ToUpper(character)
	}, key)
	hash := sha256.Sum256([]byte(canonicalKey))
	return hash[:]
}

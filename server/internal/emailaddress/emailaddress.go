// Package emailaddress gives each e-mail address one canonical form.
package emailaddress

import (
	"errors"
	"net/mail"
	"strings"
)

// maxLength is the limit of RFC 5321.
const maxLength = 254

// ErrInvalid means that a value is not a single bare e-mail address.
var ErrInvalid = errors.New("email must be one address of the form name@example.com")

// Normalize trims and lower-cases an address. It rejects display names, lists and line breaks.
func Normalize(input string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxLength {
		return "", ErrInvalid
	}
	if _, domain, _ := strings.Cut(address, "@"); !strings.Contains(domain, ".") || domain[0] == '[' {
		return "", ErrInvalid
	}
	return address, nil
}

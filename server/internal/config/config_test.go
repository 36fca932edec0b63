package config

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newRequiredEnvironment() Environment {
	return Environment{
		"AUTH_SECRET":          "0123456789abcdef0123456789abcdef",
		"DATABASE_URL":         "postgres://127.0.0.1/adduce",
		"S3_BUCKET":            "adduce",
		"S3_ACCESS_KEY_ID":     "id",
		"S3_SECRET_ACCESS_KEY": "key",
		"SMTP_HOST":            "127.0.0.1",
		"MAIL_FROM":            "adduce@example.com",
		"REDIS_URL":            "redis://127.0.0.1",
	}
}

func TestLoadHasSafeDefaults(t *testing.T) {
	settings, err := Load[Server](newRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	assert.Equal(t, SecuritySTARTTLS, settings.Mail.Security)
	assert.Empty(t, settings.TrustedProxies)
}

func TestTrustedProxiesAcceptsAddressesAndRanges(t *testing.T) {
	environment := newRequiredEnvironment()
	environment["TRUSTED_PROXIES"] = "127.0.0.1, ::1, 10.0.0.0/8"

	settings, err := Load[Server](environment)

	require.NoError(t, err)
	assert.Equal(t, AddressRanges{
		netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("::1/128"), netip.MustParsePrefix("10.0.0.0/8"),
	}, settings.TrustedProxies)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := Load[Server](Environment{"UNRELATED": "1"})

	for name := range newRequiredEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	invalidValues := Environment{
		"AUTH_SECRET":                "short",
		"CODES_PER_ADDRESS_PER_HOUR": "0",
		"DATABASE_MAX_CONNECTIONS":   "0",
		"S3_ENDPOINT":                "store.example.com:9000",
		"SMTP_SECURITY":              "ssl",
		"SMTP_USERNAME":              "name-without-password",
		"MAIL_FROM":                  "Adduce",
		"REDIS_URL":                  "127.0.0.1:6379",
		"JOB_INTERVAL":               "1ms",
		"TRUSTED_PROXIES":            "proxy.example.com",
	}
	for name, value := range invalidValues {
		environment := newRequiredEnvironment()
		environment[name] = value

		_, err := Load[Server](environment)

		assert.ErrorContains(t, err, name)
	}
}

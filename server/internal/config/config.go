// Package config reads and validates the settings in the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Environment maps variable names to their values.
type Environment = map[string]string

// Load parses and validates one group of settings.
func Load[T interface{ validate() error }](environment Environment) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if err != nil {
		return settings, err
	}
	return settings, settings.validate()
}

// Server holds every setting of a server instance.
type Server struct {
	ListenAddress  string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TrustedProxies AddressRanges `env:"TRUSTED_PROXIES"`
	Auth           Auth
	Database       Database
	Storage        Storage
	Mail           Mail
	Jobs           Jobs
}

func (s Server) validate() error {
	return errors.Join(
		s.Auth.validate(), s.Database.validate(), s.Storage.validate(), s.Mail.validate(), s.Jobs.validate(),
	)
}

// AddressRanges is the value of TRUSTED_PROXIES.
type AddressRanges []netip.Prefix

// UnmarshalText parses a comma-separated list of IP addresses and CIDR ranges.
func (r *AddressRanges) UnmarshalText(text []byte) error {
	for entry := range strings.SplitSeq(string(text), ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			*r = append(*r, netip.PrefixFrom(address, address.BitLen()))
		} else if prefix, err := netip.ParsePrefix(entry); err == nil {
			*r = append(*r, prefix)
		} else {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", entry)
		}
	}
	return nil
}

// Auth holds the settings for sign-in.
type Auth struct {
	Secret                 string `env:"AUTH_SECRET,notEmpty"`
	CodesPerAddressPerHour int    `env:"CODES_PER_ADDRESS_PER_HOUR" envDefault:"5"`
	CodesPerAddressPerDay  int    `env:"CODES_PER_ADDRESS_PER_DAY" envDefault:"20"`
	RequestsPerIPPerHour   int    `env:"AUTH_REQUESTS_PER_IP_PER_HOUR" envDefault:"300"`
}

func (a Auth) validate() error {
	if len(a.Secret) < minSecretLength {
		return fmt.Errorf("AUTH_SECRET must have at least %d characters", minSecretLength)
	}
	if min(a.CodesPerAddressPerHour, a.CodesPerAddressPerDay, a.RequestsPerIPPerHour) < 1 {
		return errors.New(
			"CODES_PER_ADDRESS_PER_HOUR, CODES_PER_ADDRESS_PER_DAY and AUTH_REQUESTS_PER_IP_PER_HOUR must be positive",
		)
	}
	return nil
}

// Database holds the settings for PostgreSQL.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

func (d Database) validate() error {
	if d.MaxConnections < 1 {
		return errors.New("DATABASE_MAX_CONNECTIONS must be positive")
	}
	return nil
}

// Storage holds the settings for the S3-compatible object store.
type Storage struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

func (s Storage) validate() error {
	if s.Endpoint != "" && !hasScheme(s.Endpoint, "http", "https") {
		return errors.New("S3_ENDPOINT must be an http:// or https:// URL")
	}
	return nil
}

// The values of SMTP_SECURITY.
const (
	SecuritySTARTTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// Mail holds the settings for the SMTP relay.
type Mail struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

func (m Mail) validate() error {
	if !slices.Contains([]string{SecuritySTARTTLS, SecurityTLS, SecurityNone}, m.Security) {
		return fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", m.Security)
	}
	if (m.Username == "") != (m.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	if _, err := mail.ParseAddress(m.From); err != nil {
		return fmt.Errorf("MAIL_FROM must be an e-mail address: %w", err)
	}
	return nil
}

// Jobs holds the settings for the background jobs.
type Jobs struct {
	RedisURL string        `env:"REDIS_URL,notEmpty"`
	Interval time.Duration `env:"JOB_INTERVAL" envDefault:"10m"`
}

func (j Jobs) validate() error {
	if !hasScheme(j.RedisURL, "redis", "rediss") {
		return errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	if j.Interval < time.Second {
		return fmt.Errorf("JOB_INTERVAL must be at least 1s, got %s", j.Interval)
	}
	return nil
}

func hasScheme(rawURL string, schemes ...string) bool {
	parsedURL, err := url.Parse(rawURL)
	return err == nil && parsedURL.Host != "" && slices.Contains(schemes, parsedURL.Scheme)
}

// Package mail sends sign-in codes through an SMTP relay.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"adduce/server/internal/config"
)

// ErrUnavailable means that the relay did not accept a message.
var ErrUnavailable = errors.New("the mail relay did not accept the message")

// The code is not in the subject, because relays log subjects.
const (
	codeSubject    = "Your Adduce sign-in code"
	codeBodyFormat = `Your Adduce sign-in code is %s

Enter it on your tablet within %.0f minutes. It works once.

If you did not ask for this code, you can ignore this message.
`
)

// Sender is safe for concurrent use: each message has its own connection.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender. It does not connect.
func NewSender(settings config.Mail) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.Security {
	case config.SecurityTLS:
		options = append(options, gomail.WithSSL())
	case config.SecuritySTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// SendCode mails a sign-in code to recipient.
func (s *Sender) SendCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(message.From(s.from), message.To(recipient)); err != nil {
		return err
	}
	message.Subject(codeSubject)
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(codeBodyFormat, code, lifetime.Minutes()))
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return nil
}

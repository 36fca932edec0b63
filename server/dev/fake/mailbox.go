package fake

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"sync"
	"time"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a mailed sign-in code.
type Message struct {
	Email  string `json:"email"`
	Code   string `json:"code"`
	SentAt int64  `json:"sentAt"`
}

// Mailbox is an SMTP server that keeps the codes it receives.
type Mailbox struct {
	listener  net.Listener
	port      int
	onMessage func(Message)

	mutex    sync.Mutex
	messages []Message
}

func startMailbox(onMessage func(Message)) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{listener: listener, port: listener.Addr().(*net.TCPAddr).Port, onMessage: onMessage}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	server.EnableSMTPUTF8 = true
	go server.Serve(listener)
	return mailbox, nil
}

// ListMessages returns the messages to email, or to everybody if it is "", newest first.
func (m *Mailbox) ListMessages(email string) []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(m.messages) {
		if email == "" || message.Email == email {
			messages = append(messages, message)
		}
	}
	return messages
}

// GetLatestCode returns the last code mailed to email, or "".
func (m *Mailbox) GetLatestCode(email string) string {
	if messages := m.ListMessages(email); len(messages) > 0 {
		return messages[0].Code
	}
	return ""
}

// Close refuses further connections.
func (m *Mailbox) Close() {
	m.listener.Close()
}

func (m *Mailbox) addMessage(message Message) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	if m.onMessage != nil {
		m.onMessage(message)
	}
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.mailbox.addMessage(Message{Email: s.recipient, Code: string(codePattern.Find(body)), SentAt: time.Now().UnixMilli()})
	return nil
}

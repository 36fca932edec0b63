package integration

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/internal/config"
	"adduce/server/internal/openapi"
)

func (f *fixture) requestCode(email string) string {
	require.NoError(f.t, f.newClient().RequestCode(email))
	return f.services.Mailbox.GetLatestCode(email)
}

func (f *fixture) verifyCode(email, code string) error {
	_, err := f.newClient().VerifyCode(email, code)
	return err
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestAddressIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	f := newFixture(t)
	expectedUser := f.signIn(aliceEmail).Session.User

	require.NoError(t, f.newClient().RequestCode("  Alice@Example.COM "))
	session, err := f.newClient().VerifyCode("ALICE@example.com\n", f.services.Mailbox.GetLatestCode(aliceEmail))

	require.NoError(t, err)
	assert.Equal(t, expectedUser, session.User)
}

func TestAddressWithHeaderLineIsRejectedAndNotMailed(t *testing.T) {
	f := newFixture(t)

	err := f.newClient().RequestCode(aliceEmail + "\r\nBcc: " + bobEmail)

	requireErrorReply(t, err, http.StatusBadRequest, openapi.ErrorCodeInvalidEmail)
	assert.Empty(t, f.services.Mailbox.ListMessages(""))
}

func TestRepliesDoNotRevealAccounts(t *testing.T) {
	f := newFixture(t)
	f.signIn(aliceEmail)
	getReplies := func(email string) []string {
		withoutCode := f.verifyCode(email, "123456")
		withIncorrectCode := f.verifyCode(email, getIncorrectCode(f.requestCode(email)))
		return []string{withoutCode.Error(), withIncorrectCode.Error()}
	}

	assert.Equal(t, getReplies(aliceEmail), getReplies(bobEmail))
}

func TestCodeIsNotStoredInPlaintext(t *testing.T) {
	f := newFixture(t)

	code := f.requestCode(aliceEmail)

	assert.Equal(t, 1, f.countRows("sign_in_codes WHERE strpos(encode(code_hash, 'escape'), ?) = 0", code))
}

func TestCodeWorksOnceUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(aliceEmail)

	outcomes := countOutcomes(t, 10, func(int) error { return f.verifyCode(aliceEmail, code) })

	assert.Equal(t, map[openapi.ErrorCode]int{"": 1, openapi.ErrorCodeInvalidCode: 9}, outcomes)
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	f := newFixture(t)

	err := f.verifyCode(bobEmail, f.requestCode(aliceEmail))

	requireErrorReply(t, err, http.StatusForbidden, openapi.ErrorCodeInvalidCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	aliceCode, bobCode := f.requestCode(aliceEmail), f.requestCode(bobEmail)

	f.advanceClock(10*time.Minute - time.Millisecond)
	assert.NoError(t, f.verifyCode(aliceEmail, aliceCode))

	f.advanceClock(time.Millisecond)
	requireErrorReply(t, f.verifyCode(bobEmail, bobCode), http.StatusForbidden, openapi.ErrorCodeInvalidCode)
}

func TestIncorrectCodeAllowsRetry(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(aliceEmail)
	require.Error(t, f.verifyCode(aliceEmail, getIncorrectCode(code)))

	assert.NoError(t, f.verifyCode(aliceEmail, code))
}

func TestAttemptLimitHoldsUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(aliceEmail)

	outcomes := countOutcomes(t, 20, func(int) error { return f.verifyCode(aliceEmail, getIncorrectCode(code)) })

	assert.Equal(t, map[openapi.ErrorCode]int{openapi.ErrorCodeInvalidCode: 5, openapi.ErrorCodeTooManyAttempts: 15}, outcomes)
	requireErrorReply(t, f.verifyCode(aliceEmail, code), http.StatusTooManyRequests, openapi.ErrorCodeTooManyAttempts)
}

func TestNewCodeResetsAttemptCount(t *testing.T) {
	f := newFixture(t)
	incorrectCode := getIncorrectCode(f.requestCode(aliceEmail))
	countOutcomes(t, 5, func(int) error { return f.verifyCode(aliceEmail, incorrectCode) })

	assert.NoError(t, f.verifyCode(aliceEmail, f.requestCode(aliceEmail)))
}

func TestSendLimitHoldsAcrossInstancesUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	urls := []string{f.url, f.startInstance().url}

	outcomes := countOutcomes(t, 20, func(index int) error {
		tablet := f.newClient()
		tablet.BaseURL = urls[index%2]
		return tablet.RequestCode(aliceEmail)
	})

	assert.Equal(t, map[openapi.ErrorCode]int{"": 5, openapi.ErrorCodeTooManyRequests: 15}, outcomes)
	assert.Len(t, f.services.Mailbox.ListMessages(aliceEmail), 5)
}

func TestSendLimitEndsAtRetryAfter(t *testing.T) {
	f := newFixture(t, config.Environment{"CODES_PER_ADDRESS_PER_HOUR": "1"})
	f.requestCode(aliceEmail)
	f.advanceClock(59 * time.Minute)

	err := f.newClient().RequestCode(aliceEmail)
	reply := requireErrorReply(t, err, http.StatusTooManyRequests, openapi.ErrorCodeTooManyRequests)
	assert.Equal(t, "60", reply.Header.Get("Retry-After"))

	f.advanceClock(time.Minute)
	assert.NoError(t, f.newClient().RequestCode(aliceEmail))
}

func TestDailySendLimitOutlastsHourlyWindow(t *testing.T) {
	f := newFixture(t, config.Environment{"CODES_PER_ADDRESS_PER_DAY": "1"})
	f.requestCode(aliceEmail)
	f.advanceClock(2 * time.Hour)

	requireErrorReply(t, f.newClient().RequestCode(aliceEmail), http.StatusTooManyRequests, openapi.ErrorCodeTooManyRequests)
}

func TestIPLimitCoversSendsAndAttempts(t *testing.T) {
	f := newFixture(t, config.Environment{"AUTH_REQUESTS_PER_IP_PER_HOUR": "2"})
	f.signIn(aliceEmail)

	requireErrorReply(t, f.newClient().RequestCode(bobEmail), http.StatusTooManyRequests, openapi.ErrorCodeTooManyRequests)
	requireErrorReply(t, f.verifyCode(bobEmail, "123456"), http.StatusTooManyRequests, openapi.ErrorCodeTooManyRequests)
}

func TestIPLimitSubject(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		trustedProxies string
		forwardedFor   [2]string
		expectedStatus int
	}{
		"untrusted header is ignored":   {"", [2]string{"192.0.2.1", "192.0.2.2"}, http.StatusTooManyRequests},
		"trusted proxy names clients":   {"127.0.0.1/32", [2]string{"192.0.2.1", "192.0.2.2"}, http.StatusNoContent},
		"only the proxy's entry counts": {"127.0.0.1/32", [2]string{"192.0.2.1", "192.0.2.2, 192.0.2.1"}, http.StatusTooManyRequests},
		"IPv6 is limited by /64":        {"127.0.0.1/32", [2]string{"2001:db8::1", "2001:db8::2"}, http.StatusTooManyRequests},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, config.Environment{"AUTH_REQUESTS_PER_IP_PER_HOUR": "1", "TRUSTED_PROXIES": testCase.trustedProxies})

			var lastStatus int
			for index, forwardedFor := range testCase.forwardedFor {
				header := http.Header{"X-Forwarded-For": {forwardedFor}}
				body := openapi.CodeRequest{Email: fmt.Sprintf("user%d@example.com", index)}
				response, err := f.newClient().SendRequest(http.MethodPost, "/auth/code", header, body)
				require.NoError(t, err)
				response.Body.Close()
				lastStatus = response.StatusCode
			}

			assert.Equal(t, testCase.expectedStatus, lastStatus)
		})
	}
}

func TestFailedDeliveryKeepsPreviousCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(aliceEmail)
	f.services.Mailbox.Close()

	requireErrorReply(t, f.newClient().RequestCode(aliceEmail), http.StatusServiceUnavailable, openapi.ErrorCodeMailUnavailable)
	assert.NoError(t, f.verifyCode(aliceEmail, code))
}

func TestCodeIsNotMailedInPlaintextByDefault(t *testing.T) {
	f := newFixture(t, config.Environment{"SMTP_SECURITY": ""})

	requireErrorReply(t, f.newClient().RequestCode(aliceEmail), http.StatusServiceUnavailable, openapi.ErrorCodeMailUnavailable)
	assert.Empty(t, f.services.Mailbox.ListMessages(""))
}

func TestAccountLostInRestoreGetsSameID(t *testing.T) {
	f := newFixture(t)
	expectedID := f.signIn(aliceEmail).Session.User.ID

	require.NoError(t, f.db.ORM.Exec("TRUNCATE users CASCADE").Error)

	assert.Equal(t, expectedID, f.signIn(aliceEmail).Session.User.ID)
}

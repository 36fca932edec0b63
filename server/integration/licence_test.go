package integration

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/internal/licence"
	"adduce/server/internal/openapi"
)

func (f *fixture) createLicence(seatCount int, duration time.Duration) (key string) {
	key = licence.GenerateKey()
	terms := licence.Terms{FirmName: "Example LLP", SeatCount: seatCount, ExpiresAt: f.getTime().Add(duration)}
	require.NoError(f.t, f.app.Licences.CreateFirmLicence(f.t.Context(), key, terms))
	return key
}

func getLicence(t *testing.T, tablet *client.Client) (result openapi.Licence) {
	require.NoError(t, tablet.CallOperation(http.MethodGet, "/licence", nil, &result))
	return result
}

func redeemKey(tablet *client.Client, key string) error {
	return tablet.CallOperation(http.MethodPost, "/licence/redeem", openapi.RedeemRequest{Key: key}, nil)
}

func TestFirstVerificationStartsFourteenDayTrial(t *testing.T) {
	f := newFixture(t)
	startTime := f.getTime()
	alice := f.signIn(aliceEmail)
	f.advanceClock(day)

	assert.Equal(t, openapi.Licence{
		LicenceType:      openapi.LicenceTypeTrial,
		TrialStartedAt:   startTime.UnixMilli(),
		LicenceExpiresAt: startTime.Add(14 * day).UnixMilli(),
		ServerTime:       startTime.Add(day).UnixMilli(),
	}, getLicence(t, alice))
}

func TestLaterSignInDoesNotRestartTrial(t *testing.T) {
	f := newFixture(t)
	expectedUser := f.signIn(aliceEmail).Session.User
	expectedUser.LicenceType = openapi.LicenceTypeNone

	f.advanceClock(14 * day)

	assert.Equal(t, expectedUser, f.signIn(aliceEmail).Session.User)
}

func TestRedeemedKeyGrantsFirmLicenceUntilExpiry(t *testing.T) {
	f := newFixture(t)
	alice, expiryTime := f.signIn(aliceEmail), f.getTime().Add(100*day)

	require.NoError(t, redeemKey(alice, f.createLicence(1, 100*day)))

	assert.Equal(t, openapi.LicenceTypeFirm, getLicence(t, alice).LicenceType)
	assert.Equal(t, expiryTime.UnixMilli(), getLicence(t, alice).LicenceExpiresAt)
	f.advanceClock(100 * day)
	assert.Equal(t, openapi.LicenceTypeNone, getLicence(t, alice).LicenceType)
}

func TestShorterLicenceDoesNotShortenEntitlement(t *testing.T) {
	f := newFixture(t)
	alice := f.signIn(aliceEmail)
	require.NoError(t, redeemKey(alice, f.createLicence(1, 100*day)))

	require.NoError(t, redeemKey(alice, f.createLicence(1, day)))

	assert.Equal(t, f.getTime().Add(100*day).UnixMilli(), getLicence(t, alice).LicenceExpiresAt)
}

func TestKeyIgnoresCaseSpacesAndDashes(t *testing.T) {
	f := newFixture(t)
	typedKey := " " + strings.ToLower(strings.ReplaceAll(f.createLicence(1, day), "-", " – "))

	assert.NoError(t, redeemKey(f.signIn(aliceEmail), typedKey))
}

func TestRedeemingTwiceTakesOneSeat(t *testing.T) {
	f := newFixture(t)
	alice, key := f.signIn(aliceEmail), f.createLicence(1, day)
	require.NoError(t, redeemKey(alice, key))

	assert.NoError(t, redeemKey(alice, key))
	assert.Equal(t, 1, f.countRows("licence_seats"))
}

func TestSeatLimitHoldsUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	key := f.createLicence(3, day)
	tablets := make([]*client.Client, 10)
	for index := range tablets {
		tablets[index] = f.signIn(fmt.Sprintf("user%d@example.com", index))
	}

	outcomes := countOutcomes(t, len(tablets), func(index int) error { return redeemKey(tablets[index], key) })

	assert.Equal(t, map[openapi.ErrorCode]int{"": 3, openapi.ErrorCodeNoSeatsAvailable: 7}, outcomes)
}

func TestUnknownKeyIsRejected(t *testing.T) {
	f := newFixture(t)
	f.createLicence(1, day)

	err := redeemKey(f.signIn(aliceEmail), licence.GenerateKey())

	requireErrorReply(t, err, http.StatusNotFound, openapi.ErrorCodeInvalidLicenceKey)
}

func TestExpiredKeyIsRejected(t *testing.T) {
	f := newFixture(t)
	key := f.createLicence(1, day)
	f.advanceClock(day)

	requireErrorReply(t, redeemKey(f.signIn(aliceEmail), key), http.StatusGone, openapi.ErrorCodeLicenceKeyExpired)
}

package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/dev/client"
	"adduce/server/internal/openapi"
)

type operation struct {
	method string
	path   string
}

// listSecuredOperations reads openapi.yaml, so that a new operation is covered unless it is listed
// here as public. The WebSocket authenticates in its first message; see socket_test.go.
func listSecuredOperations(t *testing.T) []operation {
	isPublic := map[string]bool{"/health": true, "/ready": true, "/auth/code": true, "/auth/verify": true, "/matters/{id}/events": true}
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	var operations []operation
	for path, item := range spec.Paths.Map() {
		for method := range item.Operations() {
			if !isPublic[path] {
				operations = append(operations, operation{method, path})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

// call sends a body that is valid for the operation.
func (o operation) call(tablet *client.Client, matterID uuid.UUID) error {
	bodies := map[string]any{
		"/licence/redeem":    openapi.RedeemRequest{Key: "KEY"},
		"/matters/{id}/sync": openapi.SyncRequest{Records: []openapi.RecordChange{newChange("a", 1, "text")}},
	}
	return tablet.CallOperation(o.method, strings.Replace(o.path, "{id}", matterID.String(), 1), bodies[o.path], nil)
}

func signOut(t *testing.T, tablet *client.Client) {
	require.NoError(t, tablet.CallOperation(http.MethodPost, "/auth/sign-out", nil, nil))
}

func resignToken(t *testing.T, tablet *client.Client, method jwt.SigningMethod, key any) {
	token, _, err := jwt.NewParser().ParseUnverified(tablet.Session.Token, jwt.MapClaims{})
	require.NoError(t, err)
	tablet.Session.Token, err = jwt.NewWithClaims(method, token.Claims).SignedString(key)
	require.NoError(t, err)
}

func TestEveryOperationRejectsInvalidTokens(t *testing.T) {
	t.Parallel()
	invalidations := map[string]func(*fixture, *client.Client){
		"missing": func(_ *fixture, tablet *client.Client) { tablet.Session.Token = "" },
		"revoked": func(f *fixture, tablet *client.Client) { signOut(f.t, tablet) },
		"expired": func(f *fixture, _ *client.Client) { f.advanceClock(182 * day) },
		"signed with another key": func(f *fixture, tablet *client.Client) {
			resignToken(f.t, tablet, jwt.SigningMethodHS256, []byte("another-secret"))
		},
		"unsigned": func(f *fixture, tablet *client.Client) {
			resignToken(f.t, tablet, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType)
		},
	}
	for name, invalidateToken := range invalidations {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			matterID, alice := f.createMatter(aliceEmail), f.signIn(aliceEmail)
			invalidateToken(f, alice)

			for _, operation := range listSecuredOperations(t) {
				requireErrorReply(t, operation.call(alice, matterID), http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
			}
			requireCloseCode(t, f.openSocket(alice, matterID), 4401)
		})
	}
}

func TestNonMemberGetsSameReplyAsForMissingMatter(t *testing.T) {
	f := newFixture(t)
	matterID, bob := f.createMatter(aliceEmail), f.signIn(bobEmail)
	f.createMatter(bobEmail)

	for _, operation := range listSecuredOperations(t) {
		if strings.Contains(operation.path, "{id}") {
			reply := requireErrorReply(t, operation.call(bob, matterID), http.StatusNotFound, openapi.ErrorCodeMatterNotFound)
			assert.EqualError(t, operation.call(bob, uuid.New()), reply.Error())
		}
	}
	assert.Zero(t, f.countRows("sync_records"))
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	f := newFixture(t)
	matterID, alice := f.createMatter(aliceEmail), f.signIn(aliceEmail)

	require.NoError(t, f.app.Matters.RemoveMembers(t.Context(), matterID, []string{aliceEmail}))

	_, err := alice.SyncMatter(matterID, 0)
	requireErrorReply(t, err, http.StatusNotFound, openapi.ErrorCodeMatterNotFound)
	assert.Empty(t, listMatters(t, alice))
}

func TestSignOutKeepsOtherTabletSignedIn(t *testing.T) {
	f := newFixture(t)
	firstTablet, secondTablet := f.signIn(aliceEmail), f.signIn(aliceEmail)

	signOut(t, firstTablet)

	assert.NoError(t, secondTablet.CallOperation(http.MethodGet, "/licence", nil, nil))
}

func TestSessionInRegularUseNeverExpires(t *testing.T) {
	f := newFixture(t)
	alice := f.signIn(aliceEmail)

	for range 10 {
		f.advanceClock(180 * day)
		require.NoError(t, alice.CallOperation(http.MethodGet, "/licence", nil, nil))
	}
}

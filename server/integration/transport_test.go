package integration

import (
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adduce/server/internal/openapi"
)

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// validatingTransport fails the test on any reply that openapi.yaml does not describe.
type validatingTransport struct {
	*http.Transport
	t      *testing.T
	router routers.Router
}

func newValidatingTransport(t *testing.T) *validatingTransport {
	router, err := getSpecRouter()
	require.NoError(t, err)
	return &validatingTransport{Transport: &http.Transport{MaxIdleConnsPerHost: 50}, t: t, router: router}
}

func (v *validatingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := v.Transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	route, _, err := v.router.FindRoute(request)
	if err != nil {
		return response, nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   response.Body,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	assert.NoError(v.t, openapi3filter.ValidateResponse(request.Context(), input))
	response.Body = input.Body
	return response, nil
}

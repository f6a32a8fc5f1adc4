package servertest

import (
	"encoding/json"
	"io"
	"net/http"
	"strconv"
	"sync"
	"time"

	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

// Response is a completely read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte

	t TB
}

// Read takes the results of a call to u.API and checks the response against the contract.
func (u *User) Read(httpResponse *http.Response, err error) *Response {
	u.T.Helper()
	require.NoError(u.T, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(u.T, err)
	response := &Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: u.T}
	require.NoError(u.T, checkContract(httpResponse.Request, response), "body: %s", body)
	return response
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.StatusCode, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireError requires status and the error code, and returns the error.
func (r *Response) RequireError(status int, code api.ErrorCode) api.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.StatusCode, "body: %s", r.Body)
	var apiError api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, code, apiError.Code, "body: %s", r.Body)
	return apiError
}

// RequireNotFound requires a 404 error.
func (r *Response) RequireNotFound() {
	r.t.Helper()
	r.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

// RequireUnauthenticated requires the 401 error for an invalid session.
func (r *Response) RequireUnauthenticated() {
	r.t.Helper()
	r.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

// RequireRateLimited requires a 429 error whose Retry-After header equals retryAfter.
func (r *Response) RequireRateLimited(retryAfter time.Duration) api.Error {
	r.t.Helper()
	apiError := r.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(r.t, strconv.Itoa(int(retryAfter.Seconds())), r.Header.Get("Retry-After"))
	return apiError
}

// RequireFieldError requires a 422 error that gives code for the field at path.
func (r *Response) RequireFieldError(path string, code api.FieldErrorCode) api.Error {
	r.t.Helper()
	apiError := r.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	require.Equal(r.t, code, convert.ValueOrZero(apiError.Fields)[path], "body: %s", r.Body)
	return apiError
}

// RunConcurrently sends requestCount requests at once and counts the responses by status.
func RunConcurrently(requestCount int, sendRequest func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = sendRequest(index).StatusCode })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

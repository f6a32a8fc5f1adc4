package servertest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"understudy/server/dev/apiclient"
	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

// The defaults of SignUp. The home is in Leeds.
const (
	Password = "correct horse battery"
	HomeLat  = 53.80
	HomeLng  = -1.55
)

var userCount atomic.Int64

// User is the client of one session. A method named Try<Operation> returns the response whatever
// its status; the method named <Operation> requires success and decodes the body.
type User struct {
	ID          uuid.UUID
	DisplayName string
	Email       string
	Token       string

	// Header is sent with every request.
	Header http.Header

	API    *apiclient.Client
	Server *Server
	T      TB
}

// NewSignUpRequest returns a valid request for a musician who is also a booker.
func NewSignUpRequest(edits ...func(*api.SignUpRequest)) api.SignUpRequest {
	userNumber := userCount.Add(1)
	request := api.SignUpRequest{
		Email:       new(fmt.Sprintf("user%d@example.com", userNumber)),
		Password:    new(Password),
		DisplayName: fmt.Sprintf("User %d", userNumber),
		Dob:         types.Date{Time: time.Date(1990, time.March, 15, 0, 0, 0, 0, time.UTC)},
		Roles:       []api.Role{api.RolePerformer, api.RoleBooker},
		ActKinds:    &[]api.ActKind{api.ActKindMusician},
		HomeLat:     HomeLat,
		HomeLng:     HomeLng,
	}
	for _, editRequest := range edits {
		editRequest(&request)
	}
	return request
}

// TrySignUp sends the request of NewSignUpRequest.
func (s *Server) TrySignUp(edits ...func(*api.SignUpRequest)) *Response {
	return s.Anonymous.Read(s.Anonymous.API.SignUp(s.T.Context(), NewSignUpRequest(edits...)))
}

// SignUp creates an account and returns its client.
func (s *Server) SignUp(edits ...func(*api.SignUpRequest)) *User {
	return s.NewUser(Decode[api.Session](s.TrySignUp(edits...)))
}

// NewUser returns the client of session.
func (s *Server) NewUser(session api.Session) *User {
	user := &User{
		ID:          session.User.ID,
		DisplayName: session.User.DisplayName,
		Email:       convert.ValueOrZero(session.User.Email),
		Token:       session.Token,
		Header:      http.Header{},
		Server:      s,
		T:           s.T,
	}
	if session.Token != "" {
		user.Header.Set("Authorization", "Bearer "+session.Token)
	}
	var err error
	user.API, err = apiclient.NewClient(s.URL, apiclient.WithHTTPClient(s.httpClient), apiclient.WithRequestEditorFn(user.addHeader))
	require.NoError(s.T, err)
	return user
}

// WithServer returns a client of the same session that talks to another instance.
func (u *User) WithServer(server *Server) *User {
	return server.NewUser(api.Session{Token: u.Token, User: api.User{ID: u.ID, DisplayName: u.DisplayName, Email: &u.Email}})
}

// Request sends what the generated client cannot. A string body is sent as it is, and any other
// non-nil body is encoded as JSON.
func (u *User) Request(method, path string, body any) *Response {
	u.T.Helper()
	var payload []byte
	if text, ok := body.(string); ok {
		payload = []byte(text)
	} else if body != nil {
		var err error
		payload, err = json.Marshal(body)
		require.NoError(u.T, err)
	}
	request, err := http.NewRequestWithContext(u.T.Context(), method, u.Server.URL+path, bytes.NewReader(payload))
	require.NoError(u.T, err)
	request.Header.Set("Content-Type", "application/json")
	maps.Copy(request.Header, u.Header)
	return u.Read(u.API.Client.Do(request))
}

func (u *User) addHeader(_ context.Context, request *http.Request) error {
	maps.Copy(request.Header, u.Header)
	return nil
}

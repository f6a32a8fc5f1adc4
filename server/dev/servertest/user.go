package servertest

import (
	"bytes"
	"context"
	"encoding/json"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/dev/apiclient"
	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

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
	user.API, err = apiclient.NewClient(
		s.URL,
		apiclient.WithHTTPClient(s.httpClient),
		apiclient.WithRequestEditorFn(user.addHeader),
	)
	require.NoError(s.T, err)
	return user
}

// WithServer returns a client of the same session that talks to another instance.
func (u *User) WithServer(server *Server) *User {
	return server.NewUser(api.Session{
		Token: u.Token,
		User:  api.User{ID: u.ID, DisplayName: u.DisplayName, Email: &u.Email},
	})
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

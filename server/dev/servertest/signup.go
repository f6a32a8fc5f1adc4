package servertest

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
	"understudy/server/internal/auth"
)

// The defaults of SignUp. The home is in Leeds.
const (
	Password = "correct horse battery"
	HomeLat  = 53.80
	HomeLng  = -1.55
)

var userCount atomic.Int64

var loadPasswordHash = sync.OnceValues(
	func() (string, error) { return auth.HashSecret(context.Background(), Password) },
)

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
	return s.postSignUp(NewSignUpRequest(edits...))
}

// SignUp creates an account and returns its client.
func (s *Server) SignUp(edits ...func(*api.SignUpRequest)) *User {
	defaults := NewSignUpRequest()
	request := defaults
	for _, editRequest := range edits {
		editRequest(&request)
	}
	if request.Email == defaults.Email && request.Password == defaults.Password {
		return s.signUpWithCachedHash(request)
	}
	return s.NewUser(Decode[api.Session](s.postSignUp(request)))
}

// signUpWithCachedHash signs up with a sign-up token and then stores the default credentials,
// because hashing each user's password would take most of the suite's time.
func (s *Server) signUpWithCachedHash(request api.SignUpRequest) *User {
	s.T.Helper()
	email, token := *request.Email, uuid.NewString()
	_, err := s.Database.Pool.Exec(
		s.T.Context(),
		"INSERT INTO signup_tokens (token_hash, phone, expires_at) VALUES (sha256($1), $2, 'infinity')",
		[]byte(token),
		token,
	)
	require.NoError(s.T, err)
	request.Email, request.Password, request.SignupToken = nil, nil, &token
	session := Decode[api.Session](s.postSignUp(request))

	passwordHash, err := loadPasswordHash()
	require.NoError(s.T, err)
	_, err = s.Database.Pool.Exec(
		s.T.Context(),
		"UPDATE users SET phone = NULL, email = $2, password_hash = $3 WHERE id = $1",
		session.User.ID,
		email,
		passwordHash,
	)
	require.NoError(s.T, err)
	session.User.Email = &email
	return s.NewUser(session)
}

func (s *Server) postSignUp(request api.SignUpRequest) *Response {
	return s.Anonymous.Read(s.Anonymous.API.SignUp(s.T.Context(), request))
}

package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"understudy/server/internal/apperror"
	"understudy/server/internal/auth"
)

type sessionKey struct{}

// requireSession authenticates the bearer token and stores its session in the request's context.
func (h *handler) requireSession(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			h.writeError(w, r, apperror.ErrUnauthenticated)
			return
		}
		session, err := h.Auth.Authenticate(r.Context(), token)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next(w, r.WithContext(context.WithValue(r.Context(), sessionKey{}, session)))
	}
}

// getSession returns the caller's session. It panics in a public operation, which has none.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey{}).(auth.Session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

var loadContract = sync.OnceValues(api.GetSpec)

// router is the api.ServeMux on which the generated code registers each operation. It adds the
// checks that the generated code omits, as the contract declares them for that operation.
type router struct {
	handler    *handler
	contract   *openapi3.T
	rateLimits map[string]requestCheck
	mux        *http.ServeMux

	// pathMux matches the paths of the contract with any method, to tell 405 from 404.
	pathMux *http.ServeMux
}

// requestCheck refuses a request by returning an error.
type requestCheck func(r *http.Request) error

func newRouter(h *handler) (*router, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, fmt.Errorf("load embedded contract: %w", err)
	}
	rateLimits, err := newRateLimits(h.config, h.database.Now)
	if err != nil {
		return nil, err
	}
	rt := &router{
		handler:    h,
		contract:   contract,
		rateLimits: rateLimits,
		mux:        http.NewServeMux(),
		pathMux:    http.NewServeMux(),
	}
	rt.mux.HandleFunc("/", rt.serveUnmatched)
	for path := range contract.Paths.Map() {
		rt.pathMux.Handle(path, http.NotFoundHandler())
	}
	return rt, nil
}

func (rt *router) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	rt.mux.ServeHTTP(w, r)
}

// HandleFunc registers the operation with pattern, such as "GET /jobs/{id}".
func (rt *router) HandleFunc(pattern string, serveOperation func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	operation := rt.contract.Paths.Value(path).GetOperation(method)

	var checks []requestCheck
	if checkRateLimit, ok := rt.rateLimits[pattern]; ok {
		checks = append(checks, checkRateLimit)
	}
	checks = append(checks, checkQueryText)
	if operation.RequestBody != nil {
		checks = append(checks, newBodyCheck(operation.RequestBody.Value))
	}
	serve := func(w http.ResponseWriter, r *http.Request) {
		for _, check := range checks {
			if err := check(r); err != nil {
				rt.handler.writeError(w, r, err)
				return
			}
		}
		serveOperation(w, r)
	}
	if !isPublic(operation) {
		serve = rt.handler.requireSession(serve)
	}
	rt.mux.HandleFunc(pattern, serve)
}

func (rt *router) serveUnmatched(w http.ResponseWriter, r *http.Request) {
	if _, path := rt.pathMux.Handler(r); path != "" {
		message := path + " does not support method " + r.Method
		rt.handler.writeError(w, r, apperror.New(api.ErrorCodeMethodNotAllowed, message))
		return
	}
	rt.handler.writeError(w, r, apperror.ErrNotFound)
}

// isPublic reports whether operation opts out of the contract's session requirement with `security: []`.
func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

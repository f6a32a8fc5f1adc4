// Package httpapi serves the operations of openapi.yaml and the WebSocket. A handler passes the
// validated request to one service method and wraps its result.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"

	"understudy/server/internal/accounts"
	"understudy/server/internal/api"
	"understudy/server/internal/auth"
	"understudy/server/internal/chat"
	"understudy/server/internal/config"
	"understudy/server/internal/hiring"
	"understudy/server/internal/jobs"
	"understudy/server/internal/matching"
	"understudy/server/internal/moderation"
	"understudy/server/internal/notifications"
	"understudy/server/internal/payments"
	"understudy/server/internal/photos"
	"understudy/server/internal/plans"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
	"understudy/server/internal/realtime"
	"understudy/server/internal/schedule"
	"understudy/server/internal/venues"
)

// Services holds the service of each feature.
type Services struct {
	Accounts      *accounts.Service
	Auth          *auth.Service
	Chat          *chat.Service
	Hiring        *hiring.Service
	Hub           *realtime.Hub
	Jobs          *jobs.Service
	Matching      *matching.Service
	Moderation    *moderation.Service
	Notifications *notifications.Service
	Payments      *payments.Service
	Photos        *photos.Service
	Plans         *plans.Service
	Profiles      *profiles.Service
	Schedule      *schedule.Service
	Venues        *venues.Service
}

// Options holds what the API needs besides the services.
type Options struct {
	Config       config.Config
	Capabilities api.Config
	Database     *postgres.Database
	Logger       *slog.Logger
	Metrics      prometheus.Registerer
}

// handler implements api.StrictServerInterface.
type handler struct {
	Services

	config       config.Config
	capabilities api.Config
	database     *postgres.Database
	logger       *slog.Logger
	validator    *requestValidator
}

// NewHandler returns the whole API. A request passes, in order: logging, routing, the session check,
// the rate limit, the structure check, decoding, and the validator.
func NewHandler(services Services, options Options) (http.Handler, error) {
	validator, err := newRequestValidator()
	if err != nil {
		return nil, fmt.Errorf("create request validator: %w", err)
	}
	h := &handler{
		Services:     services,
		config:       options.Config,
		capabilities: options.Capabilities,
		database:     options.Database,
		logger:       options.Logger,
		validator:    validator,
	}
	router, err := newRouter(h)
	if err != nil {
		return nil, err
	}
	middleware := []api.StrictMiddlewareFunc{validator.validateRequests}
	operations := api.NewStrictHandlerWithOptions(h, middleware, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeDecodingError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	api.HandlerWithOptions(operations, api.StdHTTPServerOptions{
		BaseRouter:       router,
		ErrorHandlerFunc: h.writeDecodingError,
	})
	router.mux.HandleFunc("GET /ws", h.serveSocket)

	return h.observeRequests(options.Metrics, h.recoverPanics(h.setDefaultHeaders(router))), nil
}

package httpapi

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestIDHeader = "X-Request-Id"

// observeRequests gives each request an id, a log line and a duration sample. It records the route
// pattern and never the URL, whose query may hold the caller's position.
func (h *handler) observeRequests(metrics prometheus.Registerer, next http.Handler) http.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "understudy_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route pattern and status code.",
	}, []string{"route", "status"})

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := rand.Text()
		w.Header().Set(requestIDHeader, requestID)
		result := httpsnoop.CaptureMetrics(next, w, r)
		durations.WithLabelValues(r.Pattern, strconv.Itoa(result.Code)).Observe(result.Duration.Seconds())
		h.logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("request_id", requestID),
			slog.String("route", r.Pattern),
			slog.Int("status", result.Code),
			slog.Int64("duration_ms", result.Duration.Milliseconds()),
		)
	})
}

func (h *handler) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				h.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// setDefaultHeaders takes Date from the injected clock, because the app bases its countdowns on it.
func (h *handler) setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Date", h.database.Now().Format(http.TimeFormat))
		header.Set("Cache-Control", "no-store")
		header.Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

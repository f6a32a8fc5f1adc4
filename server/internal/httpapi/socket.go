package httpapi

import "net/http"

func (h *handler) serveSocket(w http.ResponseWriter, r *http.Request) {
	http.NotFound(w, r)
}

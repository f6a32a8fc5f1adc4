package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/sharepage"
)

// sharePageResponse replaces the generated response types, which cannot send HTML with status 404.
type sharePageResponse struct {
	page sharepage.Page
}

func (r sharePageResponse) VisitGetJobSharePageResponse(w http.ResponseWriter) error {
	return r.page.WriteResponse(w)
}

func (r sharePageResponse) VisitGetProfileSharePageResponse(w http.ResponseWriter) error {
	return r.page.WriteResponse(w)
}

func (h *handler) GetJobSharePage(
	ctx context.Context,
	request api.GetJobSharePageRequestObject,
) (api.GetJobSharePageResponseObject, error) {
	page, err := sharepage.GetJobPage(ctx, h.database, parseSharedID(request.ID))
	return sharePageResponse{page: page}, err
}

func (h *handler) GetProfileSharePage(
	ctx context.Context,
	request api.GetProfileSharePageRequestObject,
) (api.GetProfileSharePageResponseObject, error) {
	page, err := sharepage.GetProfilePage(ctx, h.database, parseSharedID(request.ID))
	return sharePageResponse{page: page}, err
}

// parseSharedID maps a malformed id, as in a truncated link, to one that matches nothing.
func parseSharedID(value string) uuid.UUID {
	id, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil
	}
	return id
}

package httpapi

import (
	"context"
	"fmt"
	"time"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

func (h *handler) GetReadiness(
	ctx context.Context,
	_ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.database.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", apperror.NewProviderUnavailable("database"), err)
	}
	return api.GetReadiness200Response{}, nil
}

func (h *handler) GetConfig(context.Context, api.GetConfigRequestObject) (api.GetConfigResponseObject, error) {
	return api.GetConfig200JSONResponse(h.capabilities), nil
}

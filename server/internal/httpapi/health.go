package httpapi

import "context"

func (h *handler) CheckLiveness(context.Context, CheckLivenessRequestObject) (CheckLivenessResponseObject, error) {
	return CheckLiveness204Response{}, nil
}

// CheckReadiness ignores Redis, because signing in and selling work without it.
func (h *handler) CheckReadiness(ctx context.Context, _ CheckReadinessRequestObject) (CheckReadinessResponseObject, error) {
	if err := h.Database.Ping(ctx); err != nil {
		return nil, err
	}
	return CheckReadiness204Response{}, nil
}

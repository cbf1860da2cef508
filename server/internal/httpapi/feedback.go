package httpapi

import (
	"context"

	"awning/server/internal/auth"
)

func (h *handler) SendFeedback(ctx context.Context, request SendFeedbackRequestObject) (SendFeedbackResponseObject, error) {
	userID := getIdentity(ctx).UserID
	err := h.RateLimiter.CountRequest(ctx,
		auth.HourlyLimit{Name: "feedback messages", Subject: userID.String(), MaxCount: h.Settings.Limits.FeedbackPerUserPerHour})
	if err != nil {
		return nil, err
	}
	feedback := *request.Body
	feedback.Message = cleanText(feedback.Message)
	return SendFeedback204Response{}, h.Feedback.SaveFeedback(ctx, userID, feedback)
}

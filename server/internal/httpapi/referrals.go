package httpapi

import (
	"context"

	"awning/server/internal/auth"
	"awning/server/internal/pos"
)

func (h *handler) ClaimReferral(ctx context.Context, request ClaimReferralRequestObject) (ClaimReferralResponseObject, error) {
	identity := getIdentity(ctx)
	limits := h.Settings.Limits
	err := h.RateLimiter.CountRequest(ctx,
		auth.HourlyLimit{Name: "claims per user", Subject: identity.UserID.String(), MaxCount: limits.ReferralClaimsPerUserPerHour},
		auth.HourlyLimit{Name: "claims per client", Subject: getRequestClientKey(ctx), MaxCount: limits.ReferralClaimsPerClientPerHour},
	)
	if err != nil {
		return nil, err
	}
	revisions, err := h.Accounts.ClaimReferral(ctx, identity.UserID, pos.NormalizeCode(request.Body.Code))
	if err != nil {
		return nil, err
	}
	h.announceRevisions(revisions)
	account, err := h.Accounts.GetAccount(ctx, identity.UserID, identity.DeviceID)
	return ClaimReferral200JSONResponse(account), err
}

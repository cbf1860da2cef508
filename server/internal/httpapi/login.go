package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"awning/server/api"
	"awning/server/internal/auth"
	"awning/server/internal/mail"
	"awning/server/internal/pos"
)

func (h *handler) Login(ctx context.Context, request LoginRequestObject) (LoginResponseObject, error) {
	body := request.Body
	email, err := pos.NormalizeEmail(body.Email)
	if err != nil {
		return nil, err
	}
	if body.Code == nil {
		return Login202Response{}, h.sendCode(ctx, email, mail.PurposeSignIn, body.Language)
	}
	if body.DeviceID == nil {
		return nil, pos.Errorf(api.ErrorCodeInvalidRequest, "deviceId is required with code")
	}
	if err := h.Codes.ConsumeCode(ctx, email, mail.PurposeSignIn, *body.Code); err != nil {
		return nil, err
	}
	session, revisions, err := h.Accounts.StartSession(ctx, email, *body.DeviceID, cleanText(pos.GetValueOrZero(body.DeviceName)))
	if err != nil {
		return nil, err
	}
	h.announceRevisions(revisions)
	response, err := h.buildSessionResponse(ctx, session)
	return Login200JSONResponse(response), err
}

func (h *handler) RenewToken(ctx context.Context, _ RenewTokenRequestObject) (RenewTokenResponseObject, error) {
	response, err := h.buildSessionResponse(ctx, getClaims(ctx).GetSession())
	return RenewToken200JSONResponse(response), err
}

func (h *handler) ResetPin(ctx context.Context, request ResetPinRequestObject) (ResetPinResponseObject, error) {
	email := getIdentity(ctx).Email
	if request.Body.Code == nil {
		return ResetPin202Response{}, h.sendCode(ctx, email, mail.PurposePinReset, request.Body.Language)
	}
	err := h.Codes.ConsumeCode(ctx, email, mail.PurposePinReset, *request.Body.Code)
	if code := pos.GetErrorCode(err); code == api.ErrorCodeInvalidCode || code == api.ErrorCodeExpiredCode {
		// These codes are a 401 at sign-in, which here would sign the phone out.
		return ResetPindefaultJSONResponse{StatusCode: http.StatusForbidden, Body: api.Error{Code: code, Message: err.Error()}}, nil
	}
	return ResetPin204Response{}, err
}

func (h *handler) sendCode(ctx context.Context, email string, purpose mail.CodePurpose, language *api.Language) error {
	return h.Codes.SendCode(ctx, auth.CodeRequest{
		Email:     email,
		Purpose:   purpose,
		Language:  pos.GetValueOrZero(language),
		ClientKey: getRequestClientKey(ctx),
	})
}

func (h *handler) buildSessionResponse(ctx context.Context, session pos.Session) (api.Session, error) {
	account, err := h.Accounts.GetAccount(ctx, session.UserID, session.DeviceID)
	if err != nil {
		return api.Session{}, err
	}
	syncEpoch, err := h.Database.GetSyncEpoch(ctx)
	if err != nil {
		return api.Session{}, err
	}
	token, err := auth.IssueToken(h.Settings.JWTSecret, session, time.Now())
	return api.Session{Token: token, SyncEpoch: syncEpoch, Account: account}, err
}

func (h *handler) announceRevisions(revisions []pos.StoreRevision) {
	for _, revision := range revisions {
		h.Announcer.Announce(revision.StoreID, revision.Revision)
	}
}

// cleanText removes outer spaces and NUL characters, which PostgreSQL cannot store.
func cleanText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}

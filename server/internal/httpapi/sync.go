package httpapi

import (
	"cmp"
	"context"
	"time"

	jsonv2 "github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v2"

	"awning/server/api"
	"awning/server/internal/pos"
)

// pushRows decodes its own body, since the generated handler would refuse every row for one bad one.
func (h *handler) pushRows(c *fiber.Ctx) error {
	ctx := c.UserContext()
	identity := getIdentity(ctx)
	syncEpoch, documents, err := pos.SplitPushRequest(c.Body())
	if err != nil {
		return err
	}
	if err := identity.CheckSyncEpoch(syncEpoch); err != nil {
		return err
	}
	push := pos.Push{Rows: pos.DecodeRows(documents), Now: time.Now(), IsPro: identity.IsPro}
	results, newRevision, err := h.Stores.Push(ctx, identity.StoreID, push)
	if err != nil {
		return err
	}
	if newRevision > 0 {
		h.Announcer.Announce(identity.StoreID, newRevision)
	}
	return c.JSON(api.PushResponse{Results: results})
}

// pullResponse and lookupResponse replace the generated responses, which need decoded documents.
type (
	pullResponse   pos.PullPage
	lookupResponse pos.Changes
)

func (response pullResponse) VisitPullChangesResponse(c *fiber.Ctx) error {
	// Version 2 of the JSON package copies undecoded documents several times as fast.
	c.Type("json")
	return jsonv2.MarshalWrite(c, response)
}

func (response lookupResponse) VisitLookUpRecordsResponse(c *fiber.Ctx) error {
	return c.JSON(response)
}

func (h *handler) PullChanges(ctx context.Context, request PullChangesRequestObject) (PullChangesResponseObject, error) {
	identity := getIdentity(ctx)
	if err := identity.CheckSyncEpoch(request.Params.SyncEpoch); err != nil {
		return nil, err
	}
	page, err := h.Stores.Pull(ctx, identity, pos.PullRequest{
		Since:            request.Params.Since,
		BaselineRevision: request.Params.BaselineRevision,
		Limit:            cmp.Or(pos.GetValueOrZero(request.Params.Limit), pos.MaxPullRecordCount),
		Now:              time.Now(),
	})
	return pullResponse(page), err
}

func (h *handler) LookUpRecords(ctx context.Context, request LookUpRecordsRequestObject) (LookUpRecordsResponseObject, error) {
	changes, err := h.Stores.LookUpRecords(ctx, getIdentity(ctx).StoreID, request.Body.Ids)
	return lookupResponse(changes), err
}

package httpapi_test

import (
	"fmt"
	"net/http"

	"awning/server/api"
	"awning/server/internal/apitest"
	"awning/server/internal/pos/postest"
)

// sampleRequest is a well-formed request, with the status that another store's owner gets for it.
type sampleRequest struct {
	method        string
	path          string
	body          any
	foreignStatus int
}

// buildSampleRequests returns a request for each authenticated operation, by operation id. Wherever
// an operation takes an id or a name, the request names one of fixture's.
func buildSampleRequests(fixture storeFixture) map[string]sampleRequest {
	syncEpoch := fixture.client.SyncEpoch
	dateRange := fmt.Sprintf("from=%s&to=%s", postest.GetDate(-1), postest.GetDate(1))
	lastDate := "to=" + postest.GetDate(1)
	photoPath := "/photos/" + fixture.photoID.String()
	recordIDs := []api.ID{fixture.product.ID, fixture.order.ID, fixture.creditSale.ID}

	renamedProduct := fixture.product
	renamedProduct.Name, renamedProduct.UpdatedAt = "Renamed", postest.GetTime(60)
	rows := postest.NewRows(
		postest.SaveProduct(renamedProduct, postest.NewRestock(renamedProduct, 5)),
		postest.RecordRepayment(postest.NewRepayment(fixture.creditSale, 1)),
		postest.VoidSale(fixture.creditSale, 0),
		postest.CancelOrder(fixture.order, fixture.order.Lines...),
		postest.DeleteProduct(renamedProduct),
	)

	return map[string]sampleRequest{
		"renewToken":             {http.MethodPost, "/auth/renew", nil, http.StatusOK},
		"resetPin":               {http.MethodPost, "/auth/pin-reset", api.PinResetRequest{Code: new(wrongCode), Language: new(api.LanguageID)}, http.StatusForbidden},
		"createStore":            {http.MethodPost, "/store", postest.NewStoreSetup(), http.StatusOK},
		"pushRows":               {http.MethodPost, "/sync/push", api.PushRequest{SyncEpoch: syncEpoch, Rows: rows}, http.StatusOK},
		"pullChanges":            {http.MethodGet, "/sync/pull?since=0&limit=500&baselineRevision=0&syncEpoch=" + syncEpoch, nil, http.StatusOK},
		"lookUpRecords":          {http.MethodPost, "/sync/lookup", api.LookupRequest{Ids: recordIDs}, http.StatusOK},
		"openSocket":             {http.MethodGet, "/sync/socket", nil, http.StatusUpgradeRequired},
		"uploadPhoto":            {http.MethodPut, photoPath, apitest.NewPhoto(2), http.StatusNoContent},
		"downloadPhoto":          {http.MethodGet, photoPath, nil, http.StatusNotFound},
		"listStockMovements":     {http.MethodGet, "/products/" + fixture.product.ID.String() + "/movements", nil, http.StatusOK},
		"listSales":              {http.MethodGet, "/sales?" + dateRange, nil, http.StatusOK},
		"listClosedReceivables":  {http.MethodGet, "/receivables?" + lastDate, nil, http.StatusOK},
		"listDeletionLogs":       {http.MethodGet, "/deletion-logs?" + lastDate, nil, http.StatusOK},
		"exportTransactions":     {http.MethodGet, "/exports/transactions?" + dateRange, nil, http.StatusOK},
		"getSalesReport":         {http.MethodGet, "/reports/sales?" + dateRange, nil, http.StatusOK},
		"renderSalesReport":      {http.MethodGet, "/reports/sales.pdf?language=en&previousFrom=2026-01-01&previousTo=2026-01-01&" + dateRange, nil, http.StatusOK},
		"previewMenu":            {http.MethodPost, "/menu-previews", api.MenuSource{Text: new("Bakso 15.000")}, http.StatusOK},
		"claimReferral":          {http.MethodPost, "/referrals/claim", api.ReferralClaim{Code: unknownReferralCode}, http.StatusNotFound},
		"sendFeedback":           {http.MethodPost, "/feedback", api.Feedback{ID: fixture.feedback.ID, Category: api.FeedbackCategoryBug, Message: "Another message"}, http.StatusNoContent},
		"listDevices":            {http.MethodGet, "/devices", nil, http.StatusOK},
		"signOutDevice":          {http.MethodDelete, "/devices/" + fixture.client.Account.DeviceID.String(), nil, http.StatusNotFound},
		"requestAccountDeletion": {http.MethodPost, "/account/deletion", api.AccountDeletion{StoreName: postest.NewStoreSetup().Store.Name}, http.StatusNoContent},
		"cancelAccountDeletion":  {http.MethodDelete, "/account/deletion", nil, http.StatusOK},
	}
}

package httpapi

import (
	"bytes"
	"context"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/report"
)

// maxConcurrentReports bounds the database connections that long ranges hold.
const maxConcurrentReports = 4

func (h *handler) GetSalesReport(ctx context.Context, request GetSalesReportRequestObject) (GetSalesReportResponseObject, error) {
	period, err := h.sumPeriod(ctx, request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	return GetSalesReport200JSONResponse(period.Totals), nil
}

func (h *handler) RenderSalesReport(ctx context.Context, request RenderSalesReportRequestObject) (RenderSalesReportResponseObject, error) {
	params, storeID := request.Params, getIdentity(ctx).StoreID
	input := report.Input{Language: params.Language}
	var err error
	if input.Current, err = h.sumPeriod(ctx, params.From, params.To); err != nil {
		return nil, err
	}
	if input.Previous, err = h.sumPeriod(ctx, params.PreviousFrom, params.PreviousTo); err != nil {
		return nil, err
	}
	if input.Store, err = h.Stores.GetStore(ctx, storeID); err != nil {
		return nil, err
	}
	if input.Names, err = h.Stores.ListNames(ctx, storeID); err != nil {
		return nil, err
	}
	content, err := report.RenderPDF(input)
	if err != nil {
		return nil, err
	}
	return RenderSalesReport200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func (h *handler) sumPeriod(ctx context.Context, from, to string) (report.Period, error) {
	if _, err := pos.CountRangeDays(from, to); err != nil {
		return report.Period{}, err
	}
	if err := h.reports.Acquire(ctx, 1); err != nil {
		return report.Period{}, pos.Errorf(api.ErrorCodeUnavailable, "timed out waiting for one of %d running reports", maxConcurrentReports)
	}
	defer h.reports.Release(1)

	totals, err := report.SumSales(func(visit func(*api.Sale) error) error {
		return h.Stores.ForEachSale(ctx, getIdentity(ctx).StoreID, from, to, visit)
	})
	return report.Period{From: from, To: to, Totals: totals}, err
}

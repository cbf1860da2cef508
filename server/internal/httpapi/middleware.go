package httpapi

import (
	"log/slog"
	"net/url"
	"runtime/debug"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/gofiber/fiber/v2/middleware/limiter"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/valyala/fasthttp"
	"golang.org/x/sync/semaphore"

	"awning/server/api"
	"awning/server/internal/pos"
)

// logRequest logs the route's pattern, and never a URL, header or body, which hold users' data.
func (h *handler) logRequest(c *fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()
	if err != nil {
		err = h.handleError(c, err)
	}
	h.Logger.LogAttrs(c.UserContext(), slog.LevelInfo, "request",
		slog.String("method", c.Method()),
		slog.String("route", c.Route().Path),
		slog.Int("status", c.Response().StatusCode()),
		slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
		slog.String("client", getClientAddress(c, h.Settings.TrustedProxies).String()),
	)
	return err
}

func newRecovery(logger *slog.Logger) fiber.Handler {
	return recover.New(recover.Config{
		EnableStackTrace:  true,
		StackTraceHandler: func(_ *fiber.Ctx, cause any) { logPanic(logger, cause) },
	})
}

func logPanic(logger *slog.Logger, cause any) {
	logger.Error("handler panicked", "cause", cause, "stack", string(debug.Stack()))
}

// newFloodLimit counts in this replica's memory, so a refusal costs no query.
func (h *handler) newFloodLimit() fiber.Handler {
	maxCount := h.Settings.Limits.RequestsPerClientPerMinute
	return limiter.New(limiter.Config{
		Max:          maxCount,
		Expiration:   time.Minute,
		KeyGenerator: h.getClientKey,
		LimitReached: func(*fiber.Ctx) error {
			return pos.Errorf(api.ErrorCodeRateLimited, "the limit of %d requests per minute is reached", maxCount)
		},
	})
}

// newLoadShedder refuses a request while maxCount others are running. Without it, requests that
// arrive faster than PostgreSQL answers would wait for a connection, each holding memory.
func newLoadShedder(maxCount int) fiber.Handler {
	running := semaphore.NewWeighted(int64(maxCount))
	return func(c *fiber.Ctx) error {
		if !running.TryAcquire(1) {
			return pos.Errorf(api.ErrorCodeUnavailable, "the limit of %d concurrent sync requests is reached; retry later", maxCount)
		}
		defer running.Release(1)
		return c.Next()
	}
}

// newCORS lets browser pages on allowedHosts, at any port, call the API.
func newCORS(allowedHosts []string) fiber.Handler {
	return cors.New(cors.Config{
		AllowOriginsFunc: func(origin string) bool {
			originURL, err := url.Parse(origin)
			return err == nil && slices.Contains(allowedHosts, originURL.Hostname())
		},
		ExposeHeaders: "Content-Disposition, Date, Retry-After",
		MaxAge:        int(time.Hour.Seconds()),
	})
}

// refuseEncodedBody must precede every read of the body: c.Body inflates it past BodyLimit.
func refuseEncodedBody(c *fiber.Ctx) error {
	if len(c.Request().Header.PeekAll(fiber.HeaderContentEncoding)) > 0 {
		return pos.Errorf(api.ErrorCodeUnsupportedEncoding, "a request must not have a Content-Encoding header")
	}
	return c.Next()
}

// refuseUnknownMethods runs before the router, whose own refusal lacks the Error shape.
func (h *handler) refuseUnknownMethods(app *fiber.App) {
	route := app.Server().Handler
	app.Server().Handler = func(request *fasthttp.RequestCtx) {
		if slices.Contains(fiber.DefaultMethods, string(request.Method())) {
			route(request)
			return
		}
		c := app.AcquireCtx(request)
		defer app.ReleaseCtx(c)
		_ = h.handleError(c, fiber.ErrMethodNotAllowed)
	}
}

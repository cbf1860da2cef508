// Package httpapi serves api/openapi.yaml. It is the only package that imports Fiber.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"golang.org/x/sync/semaphore"

	"awning/server/internal/announcements"
	"awning/server/internal/auth"
	"awning/server/internal/config"
	"awning/server/internal/postgres"
)

const (
	maxBodyBytes = 5_000_000
	// maxHeaderBytes is also the size of each connection's read buffer.
	maxHeaderBytes = 4 * 1024
	readTimeout    = time.Minute
	writeTimeout   = 5 * time.Minute
	idleTimeout    = 2 * time.Minute
)

// Dependencies is what the handlers use. internal/app builds it.
type Dependencies struct {
	Settings      config.Server
	Logger        *slog.Logger
	Database      *postgres.Database
	Accounts      *postgres.AccountRepository
	Stores        *postgres.StoreRepository
	Feedback      *postgres.FeedbackRepository
	Photos        *postgres.PhotoRepository
	Authenticator *auth.Authenticator
	Codes         *auth.CodeService
	RateLimiter   *auth.RateLimiter
	Hub           *announcements.Hub
	Announcer     *announcements.Announcer
}

// handler has one method for each operation of the contract.
type handler struct {
	Dependencies
	menuReads *semaphore.Weighted
	exports   *semaphore.Weighted
	reports   *semaphore.Weighted
}

// Server is the HTTP server.
type Server struct {
	app          *fiber.App
	closeSockets context.CancelFunc
}

// NewServer returns a server that is not listening yet.
func NewServer(dependencies Dependencies) (*Server, error) {
	h := &handler{
		Dependencies: dependencies,
		menuReads:    semaphore.NewWeighted(maxConcurrentMenuReads),
		exports:      semaphore.NewWeighted(maxConcurrentExports),
		reports:      semaphore.NewWeighted(maxConcurrentReports),
	}
	app := fiber.New(fiber.Config{
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		ReduceMemoryUsage:            true, // Most connections are idle, and then hold no buffers.
		CaseSensitive:                true,
		StrictRouting:                true,
		DisablePreParseMultipartForm: true,
		DisableStartupMessage:        true,
		ErrorHandler:                 h.handleProtocolError,
	})
	h.refuseUnknownMethods(app)
	app.Use(h.logRequest, newRecovery(h.Logger), newCORS(h.Settings.CORSAllowedHosts), h.newFloodLimit(), refuseEncodedBody)
	app.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	if err := h.registerGuards(app); err != nil {
		return nil, err
	}
	app.Post("/sync/push", h.pushRows)
	RegisterHandlers(app, NewStrictHandler(h, nil))
	socketCtx, closeSockets := context.WithCancel(context.Background())
	app.Get("/sync/socket", h.newSocketHandlers(socketCtx)...)
	return &Server{app: app, closeSockets: closeSockets}, nil
}

// Mount serves GET requests to a path outside the contract, without authentication.
func (server *Server) Mount(path string, httpHandler http.Handler) {
	server.app.Get(path, adaptor.HTTPHandler(httpHandler))
}

// Serve accepts connections until Shutdown is called.
func (server *Server) Serve(listener net.Listener) error {
	return server.app.Listener(lingeringListener{listener})
}

// Shutdown closes the sockets and the listener, and waits for running requests until ctx is done.
func (server *Server) Shutdown(ctx context.Context) error {
	server.closeSockets()
	return server.app.ShutdownWithContext(ctx)
}

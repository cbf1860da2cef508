package app

import (
	"log/slog"

	"awning/server/internal/announcements"
	"awning/server/internal/auth"
	"awning/server/internal/config"
	"awning/server/internal/httpapi"
	"awning/server/internal/jobs"
	"awning/server/internal/mail"
	"awning/server/internal/postgres"
)

// wireComponents builds the repositories, the services and the HTTP server.
func (app *App) wireComponents(settings config.Server, mailer mail.Sender, logger *slog.Logger) error {
	accounts := postgres.NewAccountRepository(app.database)
	codes := postgres.NewCodeRepository(app.database)
	feedback := postgres.NewFeedbackRepository(app.database)
	rateLimitWindows := postgres.NewRateLimitRepository(app.database)
	rateLimiter := &auth.RateLimiter{Secret: settings.JWTSecret, Windows: rateLimitWindows}
	codeService := &auth.CodeService{
		Secret:      settings.JWTSecret,
		Limits:      settings.Limits,
		Codes:       codes,
		RateLimiter: rateLimiter,
		Mailer:      mailer,
	}
	hub := announcements.NewHub()
	app.announcer = announcements.NewAnnouncer(hub, app.redisClient, logger)
	app.jobRunner = jobs.NewRunner(&jobs.Tasks{
		Accounts:         accounts,
		Codes:            codes,
		RateLimitWindows: rateLimitWindows,
		Feedback:         feedback,
		Mailer:           mailer,
		FeedbackAddress:  settings.FeedbackAddress,
	}, app.redisClient, settings.JobInterval, logger)

	var err error
	app.httpServer, err = httpapi.NewServer(httpapi.Dependencies{
		Settings:      settings,
		Logger:        logger,
		Database:      app.database,
		Accounts:      accounts,
		Stores:        postgres.NewStoreRepository(app.database),
		Feedback:      feedback,
		Photos:        postgres.NewPhotoRepository(app.database),
		Authenticator: &auth.Authenticator{Accounts: accounts},
		Codes:         codeService,
		RateLimiter:   rateLimiter,
		Hub:           hub,
		Announcer:     app.announcer,
	})
	return err
}

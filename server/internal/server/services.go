package server

import (
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"understudy/server/internal/accounts"
	"understudy/server/internal/auth"
	"understudy/server/internal/chat"
	"understudy/server/internal/config"
	"understudy/server/internal/hiring"
	"understudy/server/internal/httpapi"
	"understudy/server/internal/jobs"
	"understudy/server/internal/mail"
	"understudy/server/internal/matching"
	"understudy/server/internal/moderation"
	"understudy/server/internal/notifications"
	"understudy/server/internal/payments"
	"understudy/server/internal/photos"
	"understudy/server/internal/plans"
	"understudy/server/internal/postgres"
	"understudy/server/internal/profiles"
	"understudy/server/internal/ratelimit"
	"understudy/server/internal/realtime"
	"understudy/server/internal/schedule"
	"understudy/server/internal/venues"
)

func newServices(cfg config.Config, database *postgres.Database, deps Dependencies) (httpapi.Services, error) {
	photoStore, err := photos.NewStore(cfg.Photos)
	if err != nil {
		return httpapi.Services{}, fmt.Errorf("open photo store: %w", err)
	}
	messageLimiter := ratelimit.New("messages", cfg.RateLimits.MessagesPerMinute, time.Minute, database.Now)
	jobService := jobs.NewService(database, cfg.PublicURL)
	paymentService := payments.NewService(database, deps.PaymentsService)
	return httpapi.Services{
		Accounts:      accounts.NewService(database),
		Auth:          auth.NewService(database, deps.CodeSender, deps.MailSender, cfg.RateLimits),
		Chat:          chat.NewService(database, messageLimiter),
		Hiring:        hiring.NewService(database, jobService, paymentService),
		Hub:           realtime.NewHub(database, deps.Logger),
		Jobs:          jobService,
		Matching:      matching.NewService(database),
		Moderation:    moderation.NewService(database),
		Notifications: notifications.NewService(database, deps.PushSender),
		Payments:      paymentService,
		Photos:        photos.NewService(database, photoStore),
		Plans:         plans.NewService(database, deps.ReceiptVerifier),
		Profiles:      profiles.NewService(database, cfg.PublicURL),
		Schedule:      schedule.NewService(database),
		Venues:        venues.NewService(database),
	}, nil
}

func newWorkers(cfg config.Config, services httpapi.Services, deps Dependencies) *river.Workers {
	workers := river.NewWorkers()
	river.AddWorker(workers, &mail.OperatorWorker{
		Sender:  deps.MailSender,
		Address: cfg.OperatorEmail,
		Logger:  deps.Logger,
	})
	services.Auth.RegisterWorkers(workers)
	services.Matching.RegisterWorkers(workers)
	services.Notifications.RegisterWorkers(workers)
	services.Payments.RegisterWorkers(workers)
	services.Photos.RegisterWorkers(workers)
	return workers
}

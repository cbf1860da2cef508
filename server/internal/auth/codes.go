package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"awning/server/api"
	"awning/server/internal/config"
	"awning/server/internal/mail"
	"awning/server/internal/pos"
	"awning/server/internal/postgres"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
)

// CodeRequest asks for a code to be mailed to a normalized address.
type CodeRequest struct {
	Email     string
	Purpose   mail.CodePurpose
	Language  api.Language
	ClientKey string
}

// CodeService mails and checks six-digit codes. It never looks at users, so neither its answers
// nor its timing reveal whether an account exists.
type CodeService struct {
	Secret      string
	Limits      config.Limits
	Codes       *postgres.CodeRepository
	RateLimiter *RateLimiter
	Mailer      mail.Sender
}

// SendCode mails a new code during the call, so that the code never rests in a queue.
func (service *CodeService) SendCode(ctx context.Context, request CodeRequest) error {
	err := service.RateLimiter.CountRequest(ctx,
		HourlyLimit{Name: "codes per client", Subject: request.ClientKey, MaxCount: service.Limits.CodesPerClientPerHour},
		HourlyLimit{Name: string(request.Purpose) + " codes per email", Subject: request.Email, MaxCount: service.Limits.CodesPerEmailPerHour},
	)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	// Saving comes last, so a failed resend leaves the earlier code valid.
	err = service.Mailer.Send(ctx, mail.ComposeCodeMessage(request.Email, request.Purpose, request.Language, code, codeLifetime))
	if errors.Is(err, mail.ErrRecipientRejected) {
		return pos.Errorf(api.ErrorCodeInvalidEmail, "the mail server rejected email")
	}
	if err != nil {
		return &pos.Error{Code: api.ErrorCodeMailUnavailable, Message: "the code could not be mailed", Cause: err}
	}
	return service.Codes.SaveCode(ctx, service.hashCode(request.Email, request.Purpose, code), codeLifetime)
}

// ConsumeCode accepts the latest mailed code once. It returns invalid_code or expired_code otherwise.
func (service *CodeService) ConsumeCode(ctx context.Context, email string, purpose mail.CodePurpose, code string) error {
	return service.Codes.ConsumeCode(ctx, service.hashCode(email, purpose, pos.NormalizeCode(code)), maxCodeAttemptCount)
}

func (service *CodeService) hashCode(email string, purpose mail.CodePurpose, code string) postgres.OneTimeCode {
	return postgres.OneTimeCode{
		Email:   email,
		Purpose: string(purpose),
		Hash:    computeKeyedHash(service.Secret, "code", string(purpose), email, code),
	}
}

package auth

import (
	"context"

	"awning/server/api"
	"awning/server/internal/pos"
	"awning/server/internal/postgres"
)

// Authenticator decides whether a correctly signed token is still valid.
type Authenticator struct {
	Accounts *postgres.AccountRepository
}

// Authenticate returns the caller, or unauthorized, deletion_pending or account_deleted. With
// allowsPendingDeletion it accepts a token that was issued while deletion is pending.
func (authenticator *Authenticator) Authenticate(ctx context.Context, claims *Claims, allowsPendingDeletion bool) (pos.Identity, error) {
	state, err := authenticator.Accounts.GetSessionState(ctx, claims.GetSession())
	if err != nil {
		return pos.Identity{}, err
	}
	isValid := state.IsActive && !claims.IsExpired()
	switch {
	case state.IsPurged:
		return pos.Identity{}, pos.Errorf(api.ErrorCodeAccountDeleted, "the account was deleted")
	case state.IsDeletionPending && (!isValid || !allowsPendingDeletion):
		return pos.Identity{}, pos.Errorf(api.ErrorCodeDeletionPending, "the account is scheduled for deletion")
	case !isValid:
		return pos.Identity{}, pos.Errorf(api.ErrorCodeUnauthorized, "token is expired, revoked or unknown")
	}
	return state.Identity, nil
}

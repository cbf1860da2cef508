-- +goose Up

CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    referral_code text NOT NULL UNIQUE,
    pro_until     timestamptz,
    purge_at      timestamptz,
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_purge_at ON users (purge_at) WHERE purge_at IS NOT NULL;

-- A signed-out device keeps its row with a null session_id, so its number is never reused.
CREATE TABLE devices (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id           uuid NOT NULL,
    number       integer NOT NULL,
    name         text NOT NULL,
    session_id   uuid,
    signed_in_at timestamptz NOT NULL DEFAULT now(),
    last_seen_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, number)
);

-- The row lock of a store serializes every change to its data.
CREATE TABLE stores (
    id       uuid PRIMARY KEY,
    owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE photos (
    store_id     uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    id           uuid NOT NULL,
    content_type text NOT NULL,
    content      bytea NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (store_id, id)
);

CREATE TABLE referral_claims (
    claimer_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    owner_id   uuid REFERENCES users ON DELETE SET NULL,
    claimed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX referral_claims_owner_id ON referral_claims (owner_id);

CREATE TABLE feedback (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id              uuid NOT NULL,
    category        text NOT NULL,
    message         text NOT NULL,
    created_at      timestamptz NOT NULL DEFAULT now(),
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    forwarded_at    timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX feedback_pending ON feedback (next_attempt_at) WHERE forwarded_at IS NULL;

CREATE TABLE one_time_codes (
    email         text NOT NULL,
    purpose       text NOT NULL,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

-- key_hash is a keyed hash, so the table holds no address.
CREATE TABLE rate_limit_windows (
    key_hash      text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- The SHA-256 of a purged user's random id: proof of deletion for whoever holds a token.
CREATE TABLE account_tombstones (
    user_id_hash bytea PRIMARY KEY
);

-- Every physical restore goes through recovery, which empties an unlogged table. The server then
-- inserts a new seed.
CREATE UNLOGGED TABLE sync_epoch_seed (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    seed         uuid NOT NULL DEFAULT gen_random_uuid()
);

-- +goose Down

DROP TABLE sync_epoch_seed, account_tombstones, rate_limit_windows, one_time_codes, feedback,
    referral_claims, photos, stores, devices, users;

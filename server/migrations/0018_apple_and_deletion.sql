-- The nonce is the SHA-256 of a verifier that only the app holds. A row outlives its use, because
-- the rate limit counts rows.
CREATE TABLE apple_sign_ins (
    state text PRIMARY KEY,
    nonce text NOT NULL UNIQUE,
    redirect_uri text NOT NULL,
    client_network text NOT NULL,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON apple_sign_ins (client_network);
CREATE INDEX ON apple_sign_ins (created_at);

CREATE TABLE apple_identities (
    subject text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Kept only to be revoked. It is unusable without the Sign in with Apple private key.
    refresh_token text NOT NULL
);
CREATE INDEX ON apple_identities (user_id);

-- These two tables hold the work that outlives a deleted account. A row is deleted when its work
-- succeeds or at expires_at.
CREATE TABLE apple_revocations (
    subject text PRIMARY KEY,
    refresh_token text NOT NULL,
    due_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE deletion_notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    contact text NOT NULL,
    traveller_name text NOT NULL,
    had_open_alert boolean NOT NULL,
    due_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

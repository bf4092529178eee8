CREATE TYPE units AS ENUM ('km', 'mi');

-- In every table, a *_changed_at_ms column is the phone's time of the last accepted write to that
-- field group. A write with an older time is ignored.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE,
    display_name text,
    display_name_changed_at_ms bigint NOT NULL DEFAULT 0,
    units units NOT NULL DEFAULT 'km',
    units_changed_at_ms bigint NOT NULL DEFAULT 0,
    anonymous_default boolean NOT NULL DEFAULT false,
    anonymous_default_changed_at_ms bigint NOT NULL DEFAULT 0,
    pro_expires_at timestamptz,
    -- Denormalised, so that a point upload can report it without reading the inbox.
    has_unread_messages boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A row outlives its code, because the send limits count rows.
CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    client_network text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email);
CREATE INDEX ON sign_in_codes (client_network);
CREATE INDEX ON sign_in_codes (created_at);

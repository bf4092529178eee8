CREATE TYPE reel_state AS ENUM ('queued', 'rendering', 'ready', 'failed');

-- One row per render. The render limit counts rows, so a retry adds one.
CREATE TABLE reels (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    day_id uuid REFERENCES days ON DELETE CASCADE,
    has_watermark boolean NOT NULL,
    -- Null if the video lacks tiles that a later render may get.
    fingerprint bytea,
    -- The renderer's input, until a job claims the row.
    description jsonb,
    state reel_state NOT NULL DEFAULT 'queued',
    progress double precision NOT NULL DEFAULT 0,
    -- When a queued reel is enqueued again, and a rendering one counts as interrupted.
    lease_expires_at timestamptz NOT NULL,
    directory text,
    created_at timestamptz NOT NULL,
    CHECK ((state = 'ready') = (directory IS NOT NULL))
);
CREATE INDEX ON reels (owner_id, created_at);
CREATE INDEX ON reels (trip_id);
CREATE INDEX ON reels (day_id);
CREATE TRIGGER enqueue_media_deletion AFTER DELETE ON reels
    FOR EACH ROW EXECUTE FUNCTION enqueue_media_deletion('directory');

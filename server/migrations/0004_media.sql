-- Directories under MEDIA_DIRECTORY that are removed once due. A deletion adds its row in the same
-- transaction, and an upload adds one before it writes, so a crash leaves no file behind.
CREATE TABLE media_deletions (
    directory text PRIMARY KEY CHECK (directory ~ '^[0-9a-z-]+(/[0-9a-z-]+)*$'),
    due_at timestamptz NOT NULL DEFAULT '-infinity'
);

-- A row trigger. Its arguments name the columns whose values, joined by "/", are the directory.
CREATE FUNCTION enqueue_media_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO media_deletions (directory)
    SELECT string_agg(to_jsonb(OLD) ->> name, '/' ORDER BY index)
    FROM unnest(TG_ARGV) WITH ORDINALITY AS arguments (name, index)
    HAVING bool_and(to_jsonb(OLD) ->> name IS NOT NULL)
    ON CONFLICT (directory) DO UPDATE SET due_at = DEFAULT;
    RETURN NULL;
END
$$;
CREATE TRIGGER enqueue_media_deletion AFTER DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION enqueue_media_deletion('id');
CREATE TRIGGER enqueue_media_deletion AFTER DELETE ON trips
    FOR EACH ROW EXECUTE FUNCTION enqueue_media_deletion('owner_id', 'id');

CREATE TYPE photo_source AS ENUM ('camera', 'import');

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    day_id uuid REFERENCES days ON DELETE CASCADE,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    position_changed_at_ms bigint NOT NULL DEFAULT 0,
    taken_at timestamptz NOT NULL,
    source photo_source NOT NULL,
    fingerprint text,
    directory text NOT NULL,
    width_px integer NOT NULL,
    height_px integer NOT NULL,
    UNIQUE (trip_id, fingerprint)
);
CREATE INDEX ON photos (day_id);
CREATE TRIGGER enqueue_media_deletion AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION enqueue_media_deletion('directory');

-- Names a photo in a page's addresses without revealing its id, or linking one page to another.
CREATE FUNCTION derive_photo_key(page_token text, photo_id uuid) RETURNS text LANGUAGE sql IMMUTABLE
RETURN left(md5(page_token || photo_id::text), 16);

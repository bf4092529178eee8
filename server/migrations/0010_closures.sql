CREATE TABLE closures (
    id uuid PRIMARY KEY,
    -- A closure outlives a private route, since it can also show on others.
    route_id uuid REFERENCES routes ON DELETE SET NULL,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    position geography(Point, 4326) NOT NULL,
    note text NOT NULL,
    directory text NOT NULL,
    width_px integer NOT NULL,
    height_px integer NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON closures (route_id);
CREATE INDEX ON closures (reporter_id);
CREATE INDEX ON closures USING gist (position);
CREATE TRIGGER enqueue_media_deletion AFTER DELETE ON closures
    FOR EACH ROW EXECUTE FUNCTION enqueue_media_deletion('directory');

-- The rate limit counts these rows, so that deleting a closure does not reset it.
CREATE TABLE closure_submissions (
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    received_at timestamptz NOT NULL
);
CREATE INDEX ON closure_submissions (reporter_id);

-- Pairs each unexpired closure with its own route, and with every surveyed or private route that
-- passes within 100 m.
CREATE FUNCTION route_closures(at_time timestamptz) RETURNS TABLE (route_id uuid, closure_id uuid)
LANGUAGE sql STABLE AS $$
    SELECT closures.route_id, closures.id FROM closures WHERE expires_at > at_time
    UNION
    SELECT routes.id, closures.id
    FROM closures
    JOIN route_sections ON ST_DWithin(line, position, 100)
    JOIN routes ON routes.id = route_sections.route_id
    WHERE expires_at > at_time AND NOT is_overview
$$;

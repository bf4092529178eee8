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

-- The ids of the route's unexpired closures and, unless it is an overview, of all others within
-- 100 m. Materialising its sections keeps the planner from visiting those of every private route
-- on the same path.
CREATE FUNCTION route_closure_ids(shown_route_id uuid, at_time timestamptz) RETURNS SETOF uuid
LANGUAGE sql STABLE AS $$
    WITH sections AS MATERIALIZED (
        SELECT line FROM route_sections JOIN routes ON routes.id = route_id
        WHERE route_id = shown_route_id AND NOT is_overview
    )
    SELECT id FROM closures WHERE route_id = shown_route_id AND expires_at > at_time
    UNION
    SELECT id FROM sections JOIN closures ON ST_DWithin(line, position, 100)
    WHERE expires_at > at_time
$$;

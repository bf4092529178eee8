-- What a private route counts towards its owner's quota. A library route has no row.
CREATE TABLE route_point_counts (
    route_id uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
    point_count integer NOT NULL
);

-- Each line has one point more than it has segments, however many sections it was split into.
INSERT INTO route_point_counts (route_id, point_count)
SELECT id, cardinality(lines) + (
    SELECT coalesce(sum(ST_NPoints(line::geometry) - 1), 0) FROM route_sections WHERE route_id = routes.id
)
FROM routes WHERE owner_id IS NOT NULL;

CREATE TYPE route_activity AS ENUM ('walking', 'cycling');

-- A library route has a slug, and a private route has an owner.
CREATE TABLE routes (
    id uuid PRIMARY KEY,
    slug text UNIQUE,
    owner_id uuid REFERENCES users ON DELETE CASCADE,
    -- False once an operator has imported the route, after which the embedded library skips it.
    is_embedded boolean NOT NULL,
    name text NOT NULL,
    network text,
    countries text[] NOT NULL,
    activity route_activity,
    start_place text,
    end_place text,
    attribution text,
    length_m double precision NOT NULL,
    -- False if length_m was measured along the lines, and so changes with them.
    has_published_length boolean NOT NULL,
    is_overview boolean NOT NULL,
    is_partial boolean NOT NULL,
    search_text text NOT NULL,
    version text NOT NULL,
    -- Encoded polylines.
    lines text[] NOT NULL,
    thumbnail_lines text[] NOT NULL,
    -- The thumbnail of the last complete geometry, which the next survey must cover.
    reference_lines text[] NOT NULL,
    CHECK ((slug IS NULL) <> (owner_id IS NULL))
);
CREATE INDEX ON routes (owner_id);

-- A route's lines in short pieces, whose small bounding boxes make the index selective.
CREATE TABLE route_sections (
    route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    line geography(LineString, 4326) NOT NULL
);
CREATE INDEX ON route_sections (route_id);
CREATE INDEX ON route_sections USING gist (line);

-- The routes that the account may see and that match every filter that is not null.
CREATE FUNCTION matching_routes(
    user_id uuid, search_patterns text[], network_name text, country_code text
) RETURNS SETOF routes LANGUAGE sql STABLE AS $$
    SELECT * FROM routes
    WHERE (owner_id IS NULL OR owner_id = user_id)
      AND search_text LIKE ALL (search_patterns)
      AND (network_name IS NULL OR network = network_name)
      AND (country_code IS NULL OR country_code = ANY (countries))
$$;

-- route_id has no foreign key, since a trip can arrive before its private route.
ALTER TABLE trips
    ADD route_id uuid,
    ADD route_id_changed_at_ms bigint NOT NULL DEFAULT 0;

-- Null if the trip's owner has deleted the route.
CREATE FUNCTION followed_route_id(trip trips) RETURNS uuid LANGUAGE sql STABLE AS $$
    SELECT trip.route_id WHERE NOT EXISTS (
        SELECT FROM tombstones WHERE kind = 'route' AND id = trip.route_id AND owner_id = trip.owner_id
    )
$$;

-- The columns that describe a route, without its large geometry columns.
CREATE FUNCTION route_metadata(route routes) RETURNS jsonb LANGUAGE sql STABLE AS $$
    SELECT jsonb_build_object(
        'slug', route.slug, 'name', route.name, 'network', route.network,
        'countries', route.countries, 'activity', route.activity, 'startPlace', route.start_place,
        'endPlace', route.end_place, 'attribution', route.attribution, 'lengthM', route.length_m,
        'isOverview', route.is_overview, 'isPartial', route.is_partial
    )
$$;

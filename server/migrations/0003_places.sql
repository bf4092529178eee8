CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE places (
    geoname_id bigint PRIMARY KEY,
    name text NOT NULL,
    location geography(Point, 4326) NOT NULL
);
CREATE INDEX ON places USING gist (location);

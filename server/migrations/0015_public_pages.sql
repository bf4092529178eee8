-- Determines how far, and in which direction, the account's privacy zones are shifted.
ALTER TABLE users ADD COLUMN privacy_seed uuid NOT NULL DEFAULT gen_random_uuid();

-- A trip gets its row when the owner first asks for the address. Until then the defaults apply.
CREATE TABLE public_pages (
    trip_id uuid PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
    slug text NOT NULL UNIQUE,
    is_enabled boolean NOT NULL DEFAULT true,
    is_enabled_changed_at_ms bigint NOT NULL DEFAULT 0,
    has_zones boolean NOT NULL DEFAULT true,
    has_zones_changed_at_ms bigint NOT NULL DEFAULT 0,
    -- Null follows the account's default.
    anonymous boolean,
    anonymous_changed_at_ms bigint NOT NULL DEFAULT 0
);

-- A cache for the days that enter a privacy zone, whose geometry is recomputed from their points.
CREATE TABLE redacted_geometries (
    day_id uuid NOT NULL REFERENCES days ON DELETE CASCADE,
    resolution resolution NOT NULL,
    cache_key text NOT NULL,
    geometry jsonb NOT NULL,
    PRIMARY KEY (day_id, resolution)
);

CREATE FUNCTION revise_shares_of_new_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE shares SET revision = revision + 1 WHERE trip_id IN (SELECT trip_id FROM new_rows);
    RETURN NULL;
END
$$;
CREATE TRIGGER revise_share AFTER INSERT ON passive_points REFERENCING NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION revise_shares_of_new_rows();

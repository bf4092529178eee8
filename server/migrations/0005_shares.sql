-- A share that has ended keeps its row, with a null trip_id. Its token then answers 410, and a
-- delayed request cannot create its id again.
CREATE TABLE shares (
    id uuid PRIMARY KEY,
    trip_id uuid UNIQUE REFERENCES trips ON DELETE SET NULL,
    -- Null if the share never had a link: it was revoked before its creation arrived, or merged.
    token text UNIQUE,
    -- The share that the trip already had when this one's creation arrived.
    merged_into_id uuid,
    anonymous boolean NOT NULL DEFAULT true,
    anonymous_changed_at_ms bigint NOT NULL DEFAULT 0,
    -- Counts the changes that an incremental poll cannot carry.
    revision integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);

CREATE FUNCTION get_share_end(trip_ended_at timestamptz) RETURNS timestamptz LANGUAGE sql STABLE
RETURN trip_ended_at + interval '24 hours';

-- Reopening a trip must not revive a link that had ended.
CREATE FUNCTION revise_trip_share() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE shares SET
        revision = revision + 1,
        trip_id = CASE WHEN get_share_end(OLD.ended_at) <= to_timestamp(NEW.state_changed_at_ms / 1000)
            THEN NULL ELSE trip_id END
    WHERE trip_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER revise_share AFTER UPDATE OF name, state ON trips
    FOR EACH ROW EXECUTE FUNCTION revise_trip_share();

CREATE FUNCTION revise_parent_trip_share() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE shares SET revision = revision + 1 WHERE trip_id = coalesce(NEW.trip_id, OLD.trip_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER revise_share AFTER INSERT OR UPDATE OR DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION revise_parent_trip_share();
CREATE TRIGGER revise_share AFTER INSERT OR DELETE ON days
    FOR EACH ROW EXECUTE FUNCTION revise_parent_trip_share();
-- A point upload writes none of these columns. Reading an open day refreshes its geometry, which
-- changes nothing that a poll has not carried.
CREATE TRIGGER revise_share_after_update
    AFTER UPDATE OF ended_at, edited_start_place, edited_end_place, geometry_point_count ON days
    FOR EACH ROW WHEN (
        NEW.ended_at IS NOT NULL OR OLD.ended_at IS NOT NULL
        OR NEW.edited_start_place IS DISTINCT FROM OLD.edited_start_place
        OR NEW.gazetteer_start_place IS DISTINCT FROM OLD.gazetteer_start_place
    ) EXECUTE FUNCTION revise_parent_trip_share();

CREATE FUNCTION revise_account_shares() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE shares SET revision = revision + 1
    WHERE trip_id IN (SELECT id FROM trips WHERE owner_id = NEW.id);
    RETURN NULL;
END
$$;
CREATE TRIGGER revise_shares AFTER UPDATE OF display_name ON users
    FOR EACH ROW EXECUTE FUNCTION revise_account_shares();

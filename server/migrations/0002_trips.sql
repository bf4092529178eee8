CREATE TYPE trip_state AS ENUM ('active', 'finished');
CREATE TYPE day_state AS ENUM ('recording', 'paused', 'ended');
CREATE TYPE resolution AS ENUM ('fine', 'medium', 'coarse', 'thumbnail');

CREATE TABLE trips (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    name_changed_at_ms bigint NOT NULL DEFAULT 0,
    trip_mode boolean NOT NULL,
    trip_mode_changed_at_ms bigint NOT NULL DEFAULT 0,
    state trip_state NOT NULL DEFAULT 'active',
    ended_at timestamptz,
    state_changed_at_ms bigint NOT NULL DEFAULT 0,
    started_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((state = 'finished') = (ended_at IS NOT NULL))
);
CREATE INDEX ON trips (owner_id);

-- Every point upload updates its day. The fill factor keeps those updates heap-only, provided that
-- no index covers a column that an upload writes. Generated columns would slow every upload too.
CREATE TABLE days (
    id uuid PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    -- A copy of trips.owner_id, which saves the upload a join.
    owner_id uuid NOT NULL,
    installation_id text NOT NULL,
    started_at timestamptz NOT NULL,
    time_zone text NOT NULL,

    state day_state NOT NULL DEFAULT 'recording',
    ended_at timestamptz,
    final_point_count integer,
    state_changed_at_ms bigint NOT NULL DEFAULT 0,

    note text,
    note_changed_at_ms bigint NOT NULL DEFAULT 0,
    edited_start_place text,
    start_place_changed_at_ms bigint NOT NULL DEFAULT 0,
    edited_end_place text,
    end_place_changed_at_ms bigint NOT NULL DEFAULT 0,

    -- Written by point uploads.
    stored_point_count integer NOT NULL DEFAULT 0,
    highest_sequence integer NOT NULL DEFAULT 0,
    rejected_sequences integer[] NOT NULL DEFAULT '{}',
    totals_point_count integer NOT NULL DEFAULT 0,
    distance_m double precision NOT NULL DEFAULT 0,
    moving_time_s double precision NOT NULL DEFAULT 0,
    climb_m double precision NOT NULL DEFAULT 0,
    max_alt_m double precision,
    fix_lat double precision,
    fix_lon double precision,
    fix_alt_m double precision,
    fix_accuracy_m double precision,
    fix_time_ms bigint,
    battery_percent double precision,
    last_contact_at timestamptz NOT NULL,

    -- Derived from the points, and stale while geometry_point_count < stored_point_count.
    geometry_point_count integer NOT NULL DEFAULT 0,
    gazetteer_start_place text,
    gazetteer_end_place text,

    CHECK ((state = 'ended') = (ended_at IS NOT NULL))
) WITH (fillfactor = 70);
CREATE INDEX ON days (trip_id, started_at);

-- A day that another installation ended has no final_point_count.
CREATE FUNCTION is_fully_uploaded(day days) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN day.ended_at IS NOT NULL
    AND day.stored_point_count + cardinality(day.rejected_sequences)
        >= coalesce(day.final_point_count, day.totals_point_count);

-- Whether an uploaded fix replaces the stored one. A stored fix beyond horizon_ms came from a wrong
-- clock, and yields to a plausible one.
CREATE FUNCTION is_current_fix(uploaded_ms bigint, stored_ms bigint, horizon_ms bigint)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN uploaded_ms >= coalesce(stored_ms, 0) OR (stored_ms > horizon_ms AND uploaded_ms <= horizon_ms);

-- There is no foreign key, whose check would run once per inserted row. An upload locks its day
-- instead, and the trigger below cascades deletions.
CREATE TABLE track_points (
    day_id uuid NOT NULL,
    sequence integer NOT NULL,
    segment_index integer NOT NULL,
    time_ms bigint NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    alt_m double precision,
    PRIMARY KEY (day_id, sequence)
);

CREATE FUNCTION delete_track_points() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM track_points WHERE day_id = OLD.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER delete_track_points AFTER DELETE ON days
    FOR EACH ROW EXECUTE FUNCTION delete_track_points();

CREATE TABLE day_geometries (
    day_id uuid NOT NULL REFERENCES days ON DELETE CASCADE,
    resolution resolution NOT NULL,
    lines text[] NOT NULL,
    profile_distances_m integer[] NOT NULL,
    profile_altitudes_m integer[] NOT NULL,
    PRIMARY KEY (day_id, resolution)
);

-- The ids of deleted entities, so that a delayed write cannot recreate one.
CREATE TABLE tombstones (
    kind text NOT NULL,
    id uuid NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (kind, id)
);
CREATE INDEX ON tombstones (owner_id, kind);

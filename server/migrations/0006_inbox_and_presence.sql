-- A message is deleted when the phone acknowledges it.
CREATE TABLE inbox_messages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    payload jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON inbox_messages (user_id, id);
CREATE INDEX ON inbox_messages (created_at);

ALTER TABLE users
    -- Null until the user has been asked.
    ADD is_visible_to_pals boolean,
    ADD is_visible_to_pals_changed_at_ms bigint NOT NULL DEFAULT 0;

-- The centre of the position's cell on a fixed grid. Rows are 500 m high, and each is divided into
-- the whole number of columns that makes them closest to 500 m wide.
CREATE FUNCTION snap_to_grid(lat double precision, lon double precision) RETURNS geography
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    row_count CONSTANT integer := 40000;
    cell_lat double precision :=
        (least(floor((lat + 90) / 180 * row_count), row_count - 1) + 0.5) * 180 / row_count - 90;
    column_count integer := round(2 * row_count * cosd(cell_lat));
    column_index integer := floor((lon + 180) / 360 * column_count)::integer % column_count;
BEGIN
    RETURN ST_Point((column_index + 0.5) * 360 / column_count - 180, cell_lat, 4326)::geography;
END
$$;

-- A spatial index over open days, written only when a traveller changes cell. A row can outlive
-- its presence until the periodic clean-up, so readers use current_presences.
CREATE TABLE presences (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    day_id uuid NOT NULL UNIQUE REFERENCES days ON DELETE CASCADE,
    cell geography(Point, 4326) NOT NULL
);
CREATE INDEX ON presences USING gist (cell);

-- Whether the day is open, and both its last upload and its newest fix are under 2 hours old.
CREATE FUNCTION is_day_current(
    state day_state, last_contact_at timestamptz, fix_time_ms bigint, at_time timestamptz
) RETURNS boolean LANGUAGE sql STABLE
RETURN state <> 'ended'
    AND least(last_contact_at, to_timestamp(coalesce(fix_time_ms, 0) / 1000))
        > at_time - interval '2 hours';

-- The planner inlines this function, so ORDER BY cell <-> ... LIMIT n uses the index.
-- lat and lon are exact: anything shown to a stranger derives from cell.
CREATE FUNCTION current_presences(at_time timestamptz)
RETURNS TABLE (
    user_id uuid, day_id uuid, trip_id uuid, cell geography, lat double precision,
    lon double precision, updated_at timestamptz, display_name text, is_anonymous boolean
) LANGUAGE sql STABLE AS $$
    SELECT users.id, days.id, days.trip_id, presences.cell, days.fix_lat, days.fix_lon,
           days.last_contact_at, users.display_name, users.anonymous_default
    FROM presences
    JOIN days ON days.id = presences.day_id
    JOIN users ON users.id = presences.user_id
    WHERE users.is_visible_to_pals
      AND is_day_current(days.state, days.last_contact_at, days.fix_time_ms, at_time)
$$;

-- In PL/pgSQL, so that an upload which does not call it does not pay for its plan.
CREATE FUNCTION is_presence_outdated(open_day_id uuid, lat double precision, lon double precision)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN lat IS NOT NULL AND NOT EXISTS (
        SELECT FROM presences WHERE day_id = open_day_id AND cell = snap_to_grid(lat, lon)
    );
END
$$;

-- A day added from a GPX recording can follow its finished trip. Null while the trip is active.
-- Shares and passive points use trips.ended_at instead, so that adding a day exposes nothing more.
CREATE FUNCTION get_trip_end(trip_id uuid, finished_at timestamptz) RETURNS timestamptz
LANGUAGE sql STABLE STRICT
RETURN greatest(finished_at, (SELECT max(ended_at) FROM days WHERE days.trip_id = get_trip_end.trip_id));

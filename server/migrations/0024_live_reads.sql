-- The last point that the day's stored geometry covers. While it is null, the geometry cannot be
-- extended by later points and is recomputed instead.
ALTER TABLE days ADD geometry_highest_sequence integer;

-- With the id, a poll finds the latest day without sorting all of the trip's days.
CREATE INDEX ON days (trip_id, started_at, id);
DROP INDEX days_trip_id_started_at_idx;

-- The first whole millisecond that is not before the time, for comparison with a time_ms column.
CREATE FUNCTION ceil_to_ms(at_time timestamptz) RETURNS bigint LANGUAGE sql STABLE
RETURN ceil(extract(epoch FROM at_time) * 1000);

-- Selects the same points as before, by a bound on the primary key instead of a test of each row.
CREATE OR REPLACE VIEW entitled_passive_points AS
SELECT passive_points.*
FROM trips
JOIN users ON users.id = owner_id
JOIN passive_points ON trip_id = trips.id AND time_ms <= CASE
    WHEN free_trip_id = trips.id THEN 9223372036854775807 ELSE ceil_to_ms(pro_expires_at)
END;

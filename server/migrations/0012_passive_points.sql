-- The key includes the time, since two phones that record one trip each count from 1.
CREATE TABLE passive_points (
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    time_ms bigint NOT NULL,
    sequence integer NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    PRIMARY KEY (trip_id, time_ms, sequence)
);

-- Every point is stored, but only those of the free trip or from before Pro lapsed are shown.
CREATE VIEW entitled_passive_points AS
SELECT passive_points.*
FROM passive_points
JOIN trips ON trips.id = trip_id
JOIN users ON users.id = owner_id
WHERE free_trip_id = trip_id OR to_timestamp(time_ms / 1000.0) <= pro_expires_at;

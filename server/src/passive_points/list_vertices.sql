-- The vertices of trip $1's passive lines, in order. Gap N follows day N, and gap 0 precedes day 1.
WITH trip_days AS (
    SELECT id, started_at, ended_at, row_number() OVER (ORDER BY started_at, id) AS index
    FROM days WHERE trip_id = $1
),
-- width_bucket counts the days that started before the point, by binary search.
points AS (
    SELECT time_ms, sequence, lat, lon, time,
           width_bucket(time, ARRAY(SELECT started_at FROM trip_days ORDER BY index)) AS gap_index
    FROM entitled_passive_points, to_timestamp(time_ms / 1000.0) AS time
    WHERE trip_id = $1
),
-- Omits points that fall within a day, as after the day was resumed, or after the trip's end.
gap_points AS (
    SELECT points.*
    FROM points LEFT JOIN trip_days ON index = gap_index
    WHERE (gap_index = 0 OR time >= trip_days.ended_at)
      AND time <= (SELECT coalesce(ended_at, 'infinity') FROM trips WHERE id = $1)
),
vertices AS (
    SELECT index AS gap_index, 0 AS part, 0 AS time_ms, 0 AS sequence, lat, lon
    FROM trip_days, LATERAL (
        SELECT lat, lon FROM track_points WHERE day_id = id ORDER BY sequence DESC LIMIT 1
    ) AS last_point
    WHERE index IN (SELECT gap_index FROM gap_points)
    UNION ALL
    SELECT gap_index, 1, time_ms, sequence, lat, lon FROM gap_points
    UNION ALL
    SELECT index - 1, 2, 0, 0, lat, lon
    FROM trip_days, LATERAL (
        SELECT lat, lon FROM track_points WHERE day_id = id ORDER BY sequence LIMIT 1
    ) AS first_point
    WHERE index - 1 IN (SELECT gap_index FROM gap_points)
)
SELECT gap_index AS "gap_index!", lat AS "lat!", lon AS "lon!"
FROM vertices ORDER BY gap_index, part, time_ms, sequence

-- The gaps between trip $1's days that have passive points, in order. Each array holds the previous
-- day's last point, the passive points, and the next day's first point.
WITH boundaries AS (
    SELECT id, started_at, ended_at FROM days WHERE trip_id = $1
    UNION ALL
    -- Stands for the start of the gap before day 1.
    SELECT NULL, '-infinity', 'epoch'
),
-- An open day has no ended_at, so no point follows it. Points within a day are omitted too.
gaps AS MATERIALIZED (
    SELECT row_number() OVER in_order AS index,
           id AS previous_day_id, lead(id) OVER in_order AS next_day_id,
           ceil_to_ms(ended_at) AS start_ms,
           least(
               ceil_to_ms(lead(started_at) OVER in_order) - 1,
               (SELECT ceil_to_ms(ended_at) FROM trips WHERE id = $1),
               9223372036854775807
           ) AS end_ms
    FROM boundaries WINDOW in_order AS (ORDER BY started_at, id)
)
SELECT array_remove(last_point.lon || passive.lons || first_point.lon, NULL) AS "lons!",
       array_remove(last_point.lat || passive.lats || first_point.lat, NULL) AS "lats!"
FROM gaps
JOIN LATERAL (
    SELECT array_agg(lon) AS lons, array_agg(lat) AS lats
    FROM (
        SELECT lon, lat FROM entitled_passive_points
        WHERE trip_id = $1 AND time_ms BETWEEN start_ms AND end_ms ORDER BY time_ms, sequence
    ) AS ordered_points
) AS passive ON passive.lons IS NOT NULL
LEFT JOIN LATERAL (
    SELECT lon, lat FROM track_points WHERE day_id = previous_day_id ORDER BY sequence DESC LIMIT 1
) AS last_point ON true
LEFT JOIN LATERAL (
    SELECT lon, lat FROM track_points WHERE day_id = next_day_id ORDER BY sequence LIMIT 1
) AS first_point ON true
ORDER BY index

-- The end of each day and the start of the next, on the other trips with zones of the owner of trip
-- $1. The days of a reopened trip count up to its former end. A day's fix is not its end, since an
-- upload carries the newest fix of the whole trip.
SELECT previous_ended_at AS "ended_at!", last_point.lon AS end_lon, last_point.lat AS end_lat,
       started_at, first_point.lon AS start_lon, first_point.lat AS start_lat
FROM (
    SELECT days.id, days.started_at,
           lag(days.id) OVER in_order AS previous_id,
           lag(days.ended_at) OVER in_order AS previous_ended_at,
           trips.state = 'finished' OR days.started_at
               <= max(days.started_at) FILTER (WHERE trip_ended_at IS NOT NULL) OVER trip_days
               AS is_counted
    FROM trips JOIN days ON days.trip_id = trips.id
    LEFT JOIN public_pages ON public_pages.trip_id = trips.id
    WHERE trips.owner_id = (SELECT owner_id FROM trips WHERE id = $1) AND trips.id <> $1
        AND has_zones IS NOT false AND stored_point_count > 0
    WINDOW trip_days AS (PARTITION BY trips.id),
           in_order AS (trip_days ORDER BY days.started_at, days.id)
) AS owner_days,
LATERAL (
    SELECT lon, lat FROM track_points WHERE day_id = previous_id ORDER BY sequence DESC LIMIT 1
) AS last_point,
LATERAL (SELECT lon, lat FROM track_points WHERE day_id = id ORDER BY sequence LIMIT 1) AS first_point
WHERE is_counted AND previous_ended_at IS NOT NULL

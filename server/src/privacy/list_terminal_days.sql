SELECT id, is_first AS "is_first!", is_last AS "is_last!", is_stale AS "is_stale!"
FROM (
    SELECT days.id,
           trips.id <> $1 AND lag(days.id) OVER in_order IS NULL
               AND (trips.state = 'finished' OR count(trip_ended_at) OVER trip_days > 0)
               AS is_first,
           trips.id <> $1 AND lead(days.id) OVER in_order IS NULL AND trips.state = 'finished'
               OR trip_ended_at IS NOT NULL AS is_last,
           geometry_point_count < stored_point_count AS is_stale
    FROM trips JOIN days ON days.trip_id = trips.id
    LEFT JOIN public_pages ON public_pages.trip_id = trips.id
    WHERE trips.owner_id = (SELECT owner_id FROM trips WHERE id = $1)
        AND has_zones IS NOT false AND stored_point_count > 1
    WINDOW trip_days AS (PARTITION BY trips.id),
           in_order AS (trip_days ORDER BY days.started_at, days.id)
) AS owner_days
WHERE is_first OR is_last ORDER BY id

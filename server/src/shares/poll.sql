-- Everything that an incremental poll needs, for each token of $1 and sequence of $2. An unknown
-- token has no row. The points start with the one at that sequence, which joins the new line to the
-- viewer's. The limits on unique keys keep the planner from hashing a whole table.
SELECT ordinality AS "position!",
       trip_id AS "trip_id?",
       get_share_end(trip.ended_at) AS share_ends_at,
       revision AS "revision!",
       trip.ended_at IS NOT NULL AS "is_finished!",
       today.id AS "day_id?",
       today.state AS "day_state?: DayState",
       coalesce(highest_sequence, 0) AS "highest_sequence!",
       coalesce(stored_point_count, 0) AS "point_count!",
       coalesce(distance_m, 0) AS "distance_m!",
       coalesce(moving_time_s, 0) AS "moving_time_s!",
       coalesce(climb_m, 0) AS "climb_m!",
       max_alt_m, fix_lat, fix_lon, fix_alt_m, fix_time_ms, battery_percent,
       ARRAY(
           SELECT (sequence, segment_index, lon, lat) FROM track_points
           WHERE day_id = today.id AND sequence >= from_sequence AND highest_sequence > from_sequence
           ORDER BY sequence LIMIT $3
       ) AS "points!: Vec<PolledPoint>"
FROM unnest($1::text[], $2::int[]) WITH ORDINALITY AS request (token, from_sequence)
CROSS JOIN LATERAL (SELECT trip_id, revision FROM shares WHERE token = request.token LIMIT 1) AS share
LEFT JOIN LATERAL (SELECT ended_at FROM trips WHERE id = share.trip_id LIMIT 1) AS trip ON true
LEFT JOIN LATERAL (
    SELECT id, state, highest_sequence, stored_point_count, distance_m, moving_time_s, climb_m,
           max_alt_m
    FROM days WHERE trip_id = share.trip_id ORDER BY started_at DESC, id DESC LIMIT 1
) AS today ON true
-- A day that has just started has no fix yet, so the dot stays at the previous day's.
LEFT JOIN LATERAL (
    SELECT fix_lat, fix_lon, fix_alt_m, fix_time_ms, battery_percent
    FROM days WHERE trip_id = share.trip_id AND fix_time_ms IS NOT NULL
    ORDER BY started_at DESC LIMIT 1
) AS fix ON true

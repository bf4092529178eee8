-- Everything that an incremental poll needs, in one round trip. Returns no row for an unknown token.
-- The points start with the one at sequence $3, which joins the new line to the viewer's.
SELECT CASE WHEN coalesce(get_share_end(trips.ended_at) > $2, true) THEN trips.id END AS trip_id,
       revision,
       trips.ended_at IS NOT NULL AS "is_finished!",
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
           WHERE day_id = today.id AND sequence >= $3 AND highest_sequence > $3
           ORDER BY sequence LIMIT $4
       ) AS "points!: Vec<PolledPoint>"
FROM shares
LEFT JOIN trips ON trips.id = shares.trip_id
LEFT JOIN LATERAL (
    SELECT id, state, highest_sequence, stored_point_count, distance_m, moving_time_s, climb_m,
           max_alt_m
    FROM days WHERE trip_id = shares.trip_id ORDER BY started_at DESC, id DESC LIMIT 1
) AS today ON true
-- A day that has just started has no fix yet, so the dot stays at the previous day's.
LEFT JOIN LATERAL (
    SELECT fix_lat, fix_lon, fix_alt_m, fix_time_ms, battery_percent
    FROM days WHERE trip_id = shares.trip_id AND fix_time_ms IS NOT NULL
    ORDER BY started_at DESC LIMIT 1
) AS fix ON true
WHERE token = $1

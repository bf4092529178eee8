SELECT lat AS "lat!", lon AS "lon!", alt_m, accuracy_m,
       CASE WHEN time_ms IS NOT NULL THEN least(fixed_at, $2) END AS fixed_at
FROM alerts,
LATERAL (
    SELECT fix_lat, fix_lon, fix_alt_m, fix_accuracy_m, fix_time_ms, interval '0'
    UNION ALL
    SELECT fix_lat, fix_lon, fix_alt_m, fix_accuracy_m, fix_time_ms, interval '0'
    FROM days WHERE trip_id = alerts.trip_id AND owner_id = alerts.owner_id AND NOT is_imported
    UNION ALL
    -- A passive point may be 500 m out, so it outranks a fix only if it is clearly newer.
    (SELECT lat, lon, NULL, 500, time_ms, interval '10 minutes'
     FROM passive_points JOIN trips ON trips.id = trip_id
     WHERE trip_id = alerts.trip_id AND owner_id = alerts.owner_id
     ORDER BY time_ms DESC LIMIT 1)
) AS fix (lat, lon, alt_m, accuracy_m, time_ms, rank_offset),
-- A fix that the phone sent without a time ranks as taken when the alert occurred.
coalesce(to_timestamp((time_ms + clock_offset_ms) / 1000.0), occurred_at) AS fixed_at
WHERE id = $1 AND state = 'sent' AND lat IS NOT NULL
-- A time over a day ahead came from a wrong clock.
ORDER BY fixed_at > $2::timestamptz + interval '1 day', fixed_at - rank_offset DESC
LIMIT 1

-- Authenticates, inserts the points and updates the day in one round trip. Returns no row unless
-- the session is valid and its account owns the day.
WITH day AS (
    -- The lock serialises uploads and deletion of one day, so the values read here are current.
    SELECT days.id, days.highest_sequence, users.has_unread_messages,
           (days.totals_point_count, days.distance_m, days.moving_time_s, days.climb_m)
               <= ($11, $12, $13, $14) AS has_newer_totals,
           -- A stored fix from a clock that was over a day ahead yields to a plausible one.
           $20::float8 IS NOT NULL AND (
               days.fix_time_ms IS NULL
               OR days.fix_time_ms < $20::float8::bigint
               OR (days.fix_time_ms > $22::bigint AND $20::float8 <= $22::bigint)
           ) AS has_newer_fix,
           coalesce($20::float8::bigint < days.fix_time_ms, false) AS has_older_fix
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    JOIN days ON days.id = $2 AND days.owner_id = sessions.user_id
    WHERE sessions.id = $1 AND sessions.expires_at > $3
    FOR NO KEY UPDATE OF days
),
batch AS NOT MATERIALIZED (
    SELECT unnest($4::int[]) AS sequence, unnest($5::int[]) AS segment_index,
           unnest($6::float8[]) AS time_ms, unnest($7::float8[]) AS lat, unnest($8::float8[]) AS lon,
           unnest($9::float8[]) AS accuracy_m, unnest($10::float8[]) AS alt_m
),
-- Points above highest_sequence cannot conflict, so they skip the cost of ON CONFLICT.
appended AS (
    INSERT INTO track_points (day_id, sequence, segment_index, time_ms, lat, lon, accuracy_m, alt_m)
    SELECT day.id, batch.* FROM day, batch WHERE batch.sequence > day.highest_sequence
    RETURNING 1
),
backfilled AS (
    INSERT INTO track_points (day_id, sequence, segment_index, time_ms, lat, lon, accuracy_m, alt_m)
    SELECT day.id, batch.* FROM day, batch
    WHERE ($4::int[])[1] <= day.highest_sequence AND batch.sequence <= day.highest_sequence
    ON CONFLICT DO NOTHING
    RETURNING 1
)
UPDATE days SET
    stored_point_count = stored_point_count
        + (SELECT count(*) FROM appended) + (SELECT count(*) FROM backfilled),
    highest_sequence = greatest(day.highest_sequence, ($4::int[])[cardinality($4::int[])]),
    totals_point_count = greatest(totals_point_count, $11),
    distance_m = CASE WHEN has_newer_totals THEN $12 ELSE distance_m END,
    moving_time_s = CASE WHEN has_newer_totals THEN $13 ELSE moving_time_s END,
    climb_m = CASE WHEN has_newer_totals THEN $14 ELSE climb_m END,
    max_alt_m = CASE WHEN has_newer_totals THEN $15 ELSE max_alt_m END,
    fix_lat = CASE WHEN has_newer_fix THEN $16 ELSE fix_lat END,
    fix_lon = CASE WHEN has_newer_fix THEN $17 ELSE fix_lon END,
    fix_alt_m = CASE WHEN has_newer_fix THEN $18 ELSE fix_alt_m END,
    fix_accuracy_m = CASE WHEN has_newer_fix THEN $19 ELSE fix_accuracy_m END,
    fix_time_ms = CASE WHEN has_newer_fix THEN $20::float8::bigint ELSE fix_time_ms END,
    battery_percent = CASE WHEN has_newer_fix OR NOT has_older_fix
        THEN coalesce($21, battery_percent) ELSE battery_percent END,
    last_contact_at = greatest(last_contact_at, $3)
FROM day
WHERE days.id = day.id
RETURNING day.has_unread_messages AS "has_unread_messages!", days.is_fully_uploaded

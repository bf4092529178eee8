-- Authenticates, updates the day and inserts the points in one round trip. Returns no row unless
-- the session is valid, its account owns the day, and every point is above highest_sequence.
-- Such points cannot conflict, because the update's row lock serialises a day's uploads.
WITH day AS (
    UPDATE days SET
        stored_point_count = stored_point_count + cardinality($4::int[]),
        highest_sequence = coalesce(($4::int[])[cardinality($4::int[])], highest_sequence),
        totals_point_count = greatest(totals_point_count, $11),
        distance_m = CASE WHEN $11 >= totals_point_count THEN $12 ELSE distance_m END,
        moving_time_s = CASE WHEN $11 >= totals_point_count THEN $13 ELSE moving_time_s END,
        climb_m = CASE WHEN $11 >= totals_point_count THEN $14 ELSE climb_m END,
        max_alt_m = CASE WHEN $11 >= totals_point_count THEN $15 ELSE max_alt_m END,
        fix_lat = CASE WHEN is_current_fix($20, fix_time_ms, $22) THEN $16 ELSE fix_lat END,
        fix_lon = CASE WHEN is_current_fix($20, fix_time_ms, $22) THEN $17 ELSE fix_lon END,
        fix_alt_m = CASE WHEN is_current_fix($20, fix_time_ms, $22) THEN $18 ELSE fix_alt_m END,
        fix_accuracy_m = CASE WHEN is_current_fix($20, fix_time_ms, $22)
            THEN $19 ELSE fix_accuracy_m END,
        fix_time_ms = CASE WHEN is_current_fix($20, fix_time_ms, $22) THEN $20 ELSE fix_time_ms END,
        battery_percent = CASE WHEN $20 IS NULL OR is_current_fix($20, fix_time_ms, $22)
            THEN coalesce($21, battery_percent) ELSE battery_percent END,
        last_contact_at = greatest(last_contact_at, $3)
    WHERE id = $2
      AND owner_id = (SELECT user_id FROM sessions WHERE id = $1 AND expires_at > $3)
      AND coalesce(($4::int[])[1] > highest_sequence, true)
    RETURNING owner_id, state, fix_lat, fix_lon, is_fully_uploaded(days)
),
inserted AS (
    INSERT INTO track_points (day_id, sequence, segment_index, time_ms, lat, lon, accuracy_m, alt_m)
    SELECT $2, unnest($4::int[]), unnest($5::int[]), unnest($6::float8[]), unnest($7::float8[]),
           unnest($8::float8[]), unnest($9::float8[]), unnest($10::float8[])
    FROM day
)
SELECT has_unread_messages AS "has_unread_messages!", is_fully_uploaded AS "is_fully_uploaded!",
       CASE WHEN is_visible_to_pals AND state <> 'ended'
           THEN is_presence_outdated($2, fix_lat, fix_lon) ELSE false END AS "is_presence_outdated!"
FROM day JOIN users ON users.id = owner_id

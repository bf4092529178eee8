-- Authenticates each upload of $1, updates its day and inserts its points. An upload has no row in
-- the result, and changes nothing, if
--   * its session is invalid or does not own the day,
--   * another transaction has locked the day, since waiting would delay the other uploads,
--   * another upload of $1 updates the same day, or
--   * a point is not above highest_sequence, unless $2 says that none of the points is stored.
-- The inserted points cannot conflict, because the row lock serialises a day's uploads.
-- `= ANY (ARRAY[...])` and `LIMIT 1` keep the planner from hashing a whole table for a few rows.
WITH uploads AS MATERIALIZED (
    SELECT upload.*
    FROM unnest($1::point_upload[]) WITH ORDINALITY AS upload,
    LATERAL (
        SELECT FROM days
        WHERE id = day_id
          AND owner_id = (SELECT user_id FROM sessions WHERE id = session_id AND expires_at > received_at)
          AND ($2 OR coalesce(points[1].sequence > highest_sequence, true))
        FOR NO KEY UPDATE SKIP LOCKED
    ) AS locked_day
),
updated_days AS (
    UPDATE days SET
        stored_point_count = stored_point_count + cardinality(points),
        highest_sequence = greatest(highest_sequence, points[cardinality(points)].sequence),
        totals_point_count = greatest(totals_point_count, point_count),
        distance_m = CASE WHEN point_count >= totals_point_count
            THEN uploads.distance_m ELSE days.distance_m END,
        moving_time_s = CASE WHEN point_count >= totals_point_count
            THEN uploads.moving_time_s ELSE days.moving_time_s END,
        climb_m = CASE WHEN point_count >= totals_point_count
            THEN uploads.climb_m ELSE days.climb_m END,
        max_alt_m = CASE WHEN point_count >= totals_point_count
            THEN uploads.max_alt_m ELSE days.max_alt_m END,
        fix_lat = CASE WHEN is_current_fix(time_ms, fix_time_ms, horizon_ms)
            THEN lat ELSE fix_lat END,
        fix_lon = CASE WHEN is_current_fix(time_ms, fix_time_ms, horizon_ms)
            THEN lon ELSE fix_lon END,
        fix_alt_m = CASE WHEN is_current_fix(time_ms, fix_time_ms, horizon_ms)
            THEN alt_m ELSE fix_alt_m END,
        fix_accuracy_m = CASE WHEN is_current_fix(time_ms, fix_time_ms, horizon_ms)
            THEN accuracy_m ELSE fix_accuracy_m END,
        fix_time_ms = CASE WHEN is_current_fix(time_ms, fix_time_ms, horizon_ms)
            THEN time_ms ELSE fix_time_ms END,
        battery_percent = CASE WHEN time_ms IS NULL OR is_current_fix(time_ms, fix_time_ms, horizon_ms)
            THEN coalesce(uploads.battery_percent, days.battery_percent) ELSE days.battery_percent END,
        last_contact_at = greatest(last_contact_at, received_at)
    FROM uploads WHERE id = ANY (ARRAY[day_id])
    RETURNING ordinality, day_id, points, owner_id, state, fix_lat, fix_lon, fix_time_ms,
              last_contact_at, is_fully_uploaded(days)
),
-- A locked presence is skipped too, and reported as outdated.
updated_presences AS (
    UPDATE presences
    SET seen_at = last_contact_at, expires_at = get_presence_end(last_contact_at, fix_time_ms)
    FROM updated_days, LATERAL (
        SELECT user_id FROM presences WHERE day_id = updated_days.day_id FOR NO KEY UPDATE SKIP LOCKED
    ) AS locked_presence
    WHERE presences.user_id = ANY (ARRAY[locked_presence.user_id])
    RETURNING presences.day_id, cell = snap_to_grid(fix_lat, fix_lon) AS is_in_cell
),
inserted_points AS (
    INSERT INTO track_points (day_id, sequence, segment_index, time_ms, lat, lon, accuracy_m, alt_m)
    SELECT day_id, sequence, segment_index, time_ms, lat, lon, accuracy_m, alt_m
    FROM updated_days, unnest(points)
)
SELECT ordinality AS "position!", has_unread_messages AS "has_unread_messages!",
       is_fully_uploaded AS "is_fully_uploaded!",
       is_visible_to_pals IS TRUE AND state <> 'ended' AND fix_lat IS NOT NULL
           AND day_id <> ALL (ARRAY(SELECT day_id FROM updated_presences WHERE is_in_cell))
           AS "is_presence_outdated!"
FROM updated_days,
LATERAL (SELECT has_unread_messages, is_visible_to_pals FROM users WHERE id = owner_id LIMIT 1) AS owner

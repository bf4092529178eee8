-- Rows of the schema at migration 22. Two travellers are out; the third has ended their day.
WITH travellers AS (
    SELECT md5(index::text)::uuid AS id, index, timestamptz '2026-05-01 06:00Z' AS at_time
    FROM generate_series(1, 3) AS index
), new_users AS (
    INSERT INTO users (id, display_name, is_visible_to_pals, created_at)
    SELECT id, 'Walker' || index, true, at_time FROM travellers
), new_trips AS (
    INSERT INTO trips (id, owner_id, name, trip_mode, started_at, created_at)
    SELECT id, id, 'Camino', false, at_time, at_time FROM travellers
), new_days AS (
    INSERT INTO days (id, trip_id, owner_id, installation_id, started_at, time_zone, state, ended_at,
                      last_contact_at, fix_lat, fix_lon, fix_time_ms, stored_point_count,
                      highest_sequence, geometry_point_count)
    SELECT id, id, id, 'phone', at_time - interval '3 hours', 'Europe/Madrid',
           CASE WHEN index = 3 THEN 'ended' ELSE 'recording' END::day_state,
           CASE WHEN index = 3 THEN at_time END,
           at_time - interval '5 minutes', 43, -2, ceil_to_ms(at_time - index * interval '30 minutes'),
           3, 3, 2
    FROM travellers
), new_points AS (
    INSERT INTO track_points (day_id, sequence, segment_index, time_ms, lat, lon, accuracy_m)
    SELECT id, sequence, 0, sequence, 42 + sequence, -2, 5
    FROM travellers, generate_series(1, 3) AS sequence
)
INSERT INTO day_geometries SELECT id, 'fine', '{_mmeG~reK_ibE?}', '{}', '{}' FROM travellers;

INSERT INTO presences (user_id, day_id, cell) SELECT id, id, snap_to_grid(fix_lat, fix_lon) FROM days;

-- The list of each session of $1 at its time in $2. A cheer counts as sent for the interval $3.
-- There is no row for a session that is invalid, or whose account is not listed itself.
SELECT ordinality AS "position!", ARRAY(
    SELECT (
        pal_id, name, distance_m, day_number, updated_at,
        coalesce(route_id = library_route_id, false),
        pal_id = ANY (ARRAY(
            SELECT to_pal_id FROM cheers WHERE from_id = caller.user_id AND created_at > at_time - $3::interval
        ))
    )
    FROM (
        SELECT pal_id, name, day_number, updated_at, route_id, cell <-> caller.cell AS distance_m
        FROM current_pals(at_time)
        WHERE user_id <> ALL (ARRAY(SELECT * FROM unlisted_users(caller.user_id)))
        ORDER BY distance_m LIMIT 50
    ) AS nearest
) AS "pals!: Vec<NearbyPal>"
FROM unnest($1::uuid[], $2::timestamptz[]) WITH ORDINALITY AS request (session_id, at_time),
LATERAL (
    SELECT user_id, cell,
           (SELECT id FROM routes WHERE id = route_id AND owner_id IS NULL) AS library_route_id
    FROM current_pals(at_time)
    WHERE user_id = (SELECT user_id FROM sessions WHERE id = session_id AND expires_at > at_time)
    LIMIT 1
) AS caller

-- $1 is the caller, $2 the time, and $3 the time from which a cheer still counts as sent.
-- The caller's values are scalar subqueries, which are evaluated once and can drive the index scan.
WITH caller AS MATERIALIZED (
    SELECT cell, (SELECT id FROM routes WHERE id = route_id AND owner_id IS NULL) AS library_route_id
    FROM current_pals($2) WHERE user_id = $1
)
SELECT pal_id AS "id!", name, distance_m AS "distance_m!", day_number AS "day_number!",
       updated_at AS "updated_at!",
       coalesce(route_id = (SELECT library_route_id FROM caller), false) AS "is_same_route!",
       pal_id = ANY (ARRAY(
           SELECT to_pal_id FROM cheers WHERE from_id = $1 AND created_at > $3
       )) AS "is_cheered!"
FROM (
    SELECT pal_id, name, day_number, updated_at, route_id,
           cell <-> (SELECT cell FROM caller) AS distance_m
    FROM current_pals($2)
    WHERE EXISTS (SELECT FROM caller)
      AND user_id <> ALL (ARRAY(SELECT * FROM unlisted_users($1)))
    ORDER BY distance_m LIMIT 50
) AS nearest
ORDER BY distance_m, pal_id
